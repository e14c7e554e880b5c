/** The new keys come first: a project that has switched its legacy key off may still be handed it. */
export function secretKeyFrom(setting: (name: string) => string | undefined): string {
  const keysByName: Record<string, string> = JSON.parse(setting('SUPABASE_SECRET_KEYS') || '{}');
  const key = keysByName.default ?? Object.values(keysByName)[0] ?? setting('SUPABASE_SERVICE_ROLE_KEY');
  if (!key) throw new Error('Neither SUPABASE_SECRET_KEYS nor SUPABASE_SERVICE_ROLE_KEY holds a key.');
  return key;
}

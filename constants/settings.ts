// Expo inlines these when it bundles, and only where each name is spelled out in full.
export const settings = {
  url: (process.env.EXPO_PUBLIC_SUPABASE_URL ?? '').trim(),
  key: (process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '').trim(),
  townName: (process.env.EXPO_PUBLIC_TOWN_NAME ?? '').trim() || 'Your town',
  townCountry: (process.env.EXPO_PUBLIC_TOWN_COUNTRY ?? '').trim().toUpperCase(),
};

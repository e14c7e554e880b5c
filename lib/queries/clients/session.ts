import { createClient, type Session, type SupabaseClient } from '@supabase/supabase-js';
import { SECOND } from '@/constants/durations';
import { settings } from '@/constants/settings';
import { storage, storageKey } from '@/lib/device/storage';
import { refuse } from '@/lib/rules/failure';
import { withTimeout } from './timeout';

type Auth = SupabaseClient['auth'];

const SESSION_KEY = storageKey('session');

/** Longer than a read: mail takes time to hand over, and a code can be used only once. */
export const AUTH_TIME_LIMIT = 30 * SECOND;

// Every later call joins a renewal that is under way, so one whose reply stalls must end.
const sessionSafeFetch: typeof fetch = (input, init) =>
  withTimeout(async (signal) => {
    const response = await fetch(input, { ...init, signal });
    if (!String(input).includes('grant_type=refresh_token')) return response;
    const { status, headers } = response;
    // The SDK ends the session at any 4xx. A hotspot's error page, or a rate limit, must not sign anyone out.
    if (status === 429 || !headers.get('content-type')?.includes('json')) throw new Error('No reply from Auth.');
    return new Response(await response.text(), { status, headers });
  }, AUTH_TIME_LIMIT);

// No refresh timer: the token is renewed whenever a call finds it near its end.
const createAuth = (storageKey: string, disk: typeof storage): Auth =>
  createClient(settings.url, settings.key, {
    global: { fetch: sessionSafeFetch },
    auth: {
      storageKey,
      storage: {
        getItem: disk.read,
        setItem: (key, text) => disk.write(key, text).catch((error) => refuse('session_not_stored', error)),
        removeItem: disk.remove,
      },
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
  }).auth;

let current: Auth | undefined;

export const auth = (): Auth => (current ??= createAuth(SESSION_KEY, storage));

/** `waiting`: stored, but it cannot be renewed just now. `rejectedToken` is renewed whatever the phone's clock says of it. */
export async function currentSession(rejectedToken?: string): Promise<Session | 'waiting' | 'ended'> {
  const client = auth();
  const held = (await client.getSession()).data.session;
  const session = held && held.access_token === rejectedToken ? (await client.refreshSession()).data.session : held;
  if (session) return session;
  if (!(await storage.read(SESSION_KEY))) return 'ended';
  // A client does not try again for a minute after a failed renewal. A new one does at once.
  if (current === client) current = undefined;
  void client.dispose();
  return 'waiting';
}

/** Done once the phone has forgotten the session. The server is told in the background, by a copy that touches no disk. */
export async function endSession(): Promise<void> {
  const stored = await storage.read(SESSION_KEY);
  await storage.remove(SESSION_KEY);
  const ignore = async (): Promise<void> => undefined;
  const copy = createAuth(`${SESSION_KEY}:${Date.now()}`, { read: async () => stored, write: ignore, remove: ignore });
  void copy
    .signOut({ scope: 'local' })
    .catch(ignore)
    .then(() => copy.dispose());
}

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createClient } from '@supabase/supabase-js';
import { Pool } from 'pg';
import { lastCodeSentTo } from '../../scripts/lib/mailbox';
import { local } from './local';

export { local };

// Past the faults that a test puts in the app's way.
const directFetch = (url, init) => (globalThis.nodeWeb ?? globalThis).fetch(String(url), init);

const clientWith = (key, options) => createClient(local.url, key, { global: { fetch: directFetch }, ...options });

export const newAuth = () => clientWith(local.key, { auth: { persistSession: false, autoRefreshToken: false } }).auth;

export const anonymous = clientWith(local.key, { accessToken: async () => null });
export const service = clientWith(local.secretKey, { accessToken: async () => null });

let pool;
export const sql = async (text, ...values) =>
  (await (pool ??= new Pool({ connectionString: local.databaseUrl, idleTimeoutMillis: 0 })).query(text, values)).rows;
export const column = async (text, ...values) => (await sql(text, ...values)).map((row) => Object.values(row)[0]);
export const emptyTown = () => sql(readFileSync('scripts/sql/empty-town.sql', 'utf8'));

export async function closeTown() {
  await pool?.end();
  pool = undefined;
}

export async function person(role = 'resident', department = null) {
  const email = `${role}-${randomUUID()}@example.org`;
  const auth = newAuth();
  await auth.signInWithOtp({ email });
  const { session } = (await auth.verifyOtp({ email, token: await codeSentTo(email), type: 'email' })).data;
  await sql('select private.set_role($1, $2, $3)', email, role, department);
  const client = clientWith(local.key, { accessToken: async () => session.access_token });
  return {
    id: session.user.id,
    email,
    client,
    call: (name, parameters) => call(client, name, parameters),
  };
}

export const call = async (client, name, parameters) => (await client.rpc(name, parameters).throwOnError()).data;

export const codeSentTo = (email) => lastCodeSentTo(local, email, directFetch);

export const photoKeysOf = ({ id }) => call(service, 'photo_keys_of', { account: id });

export const storedPhoto = async (key) =>
  Buffer.from(await (await service.storage.from('report-photos').download(key)).data.arrayBuffer());

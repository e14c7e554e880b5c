import { spawnSync } from 'node:child_process';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { Client } from 'pg';
import type { Environment } from './commands';

export type LocalSupabase = {
  url: string;
  key: string;
  secretKey: string;
  databaseUrl: string;
  /** Where sign-in codes arrive: Mailpit's address, or a log file. */
  mailbox: string;
};

const NO_SUPABASE = `No Supabase: install the Supabase CLI so that "supabase" is on your PATH,
or, to run the app, set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY in .env.`;

function supabase(...parameters: string[]): string {
  const { error, status, stdout, stderr } = spawnSync('supabase', parameters, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw new Error(NO_SUPABASE);
  if (status !== 0) throw new Error(`"supabase ${parameters.join(' ')}" failed:\n${stderr}`);
  return stdout;
}

export const serviceClient = ({ url, secretKey }: LocalSupabase): SupabaseClient =>
  createClient(url, secretKey, { auth: { persistSession: false, autoRefreshToken: false } });

/** Asks the CLI for its addresses and never reads the settings, so nothing here can reach a hosted project. */
export async function startLocalSupabase({ reset, port }: { reset: boolean; port?: number }): Promise<LocalSupabase> {
  const instance = port ? ['--port', String(port)] : [];
  supabase('start', ...instance);
  supabase(...(reset ? ['db', 'reset'] : ['migration', 'up']), ...instance);
  const status = JSON.parse(supabase('status', '-o', 'json', ...instance));
  const local: LocalSupabase = {
    url: status.API_URL,
    key: status.PUBLISHABLE_KEY ?? status.ANON_KEY,
    secretKey: status.SECRET_KEY ?? status.SERVICE_ROLE_KEY,
    databaseUrl: status.DB_URL,
    mailbox: status.MAILPIT_URL ?? status.INBUCKET_URL ?? /codes: (.+)/.exec(supabase('status', ...instance))?.[1],
  };
  // The Docker-free build fails when its very first requests are concurrent.
  await serviceClient(local).from('departments').select('id').throwOnError();
  return local;
}

/** The Docker-free build can run several instances side by side, each on three ports. The official CLI cannot. */
export const sparePorts = ({ url }: LocalSupabase, count: number): number[] =>
  supabase('--help').includes('--port')
    ? Array.from({ length: count }, (_, index) => Number(new URL(url).port) + 3 * (index + 1))
    : [];

export const stopLocalSupabase = (port: number): void => void supabase('stop', '--port', String(port));

export async function runSql<Row>({ databaseUrl }: LocalSupabase, text: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export const demoSettings = ({ url, key }: Pick<LocalSupabase, 'url' | 'key'>): Environment => ({
  EXPO_PUBLIC_SUPABASE_URL: url,
  EXPO_PUBLIC_SUPABASE_KEY: key,
  EXPO_PUBLIC_TOWN_NAME: 'Riverton',
  EXPO_PUBLIC_TOWN_COUNTRY: 'GB',
});

/** One for each test worker. */
export const testEnvironment = (locals: LocalSupabase[]): Environment => ({ LOCAL_SUPABASES: JSON.stringify(locals) });

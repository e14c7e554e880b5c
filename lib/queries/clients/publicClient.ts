import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import type * as v from 'valibot';
import { settings } from '@/constants/settings';
import { fetchUntilSilent } from './timeout';
import { parseResult, type Query } from './reply';

/** Has no session of its own, so nothing it sends waits for a token to be refreshed. */
export const clientWithToken = (token: string | null, fetch = fetchUntilSilent()): SupabaseClient =>
  createClient(settings.url, settings.key, { accessToken: async () => token, db: { retry: false }, global: { fetch } });

let client: SupabaseClient | undefined;

export const publicClient = (): SupabaseClient => (client ??= clientWithToken(null));

export type RunQuery = <Reply>(schema: v.GenericSchema<unknown, Reply>, query: Query) => Promise<Reply>;

export const queryPublic: RunQuery = async (schema, query) => parseResult(schema, await query(publicClient()));

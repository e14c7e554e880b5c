import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import type * as v from 'valibot';
import { settings } from '@/constants/settings';
import { withinDeadline } from './deadline';
import { checkedReply, type Answer, type Query } from './reply';

/** Has no session of its own, so nothing it sends waits for a token to be refreshed. */
export const clientWithToken = (token: string | null): SupabaseClient =>
  createClient(settings.url, settings.key, { accessToken: async () => token, db: { retry: false } });

let client: SupabaseClient | undefined;

export const publicClient = (): SupabaseClient => (client ??= clientWithToken(null));

export const sendPublic = (query: Query): Promise<Answer> =>
  withinDeadline(async (signal) => query(publicClient()).abortSignal(signal));

export type Ask = <Reply>(schema: v.GenericSchema<unknown, Reply>, query: Query) => Promise<Reply>;

export const askPublic: Ask = async (schema, query) => checkedReply(schema, await sendPublic(query));

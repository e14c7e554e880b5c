import type { SupabaseClient } from '@supabase/supabase-js';
import { SECOND } from '@/constants/durations';
import { asFailure, Failure } from '@/lib/rules/failure';
import { withinDeadline } from './deadline';
import { clientWithToken, type Ask } from './publicClient';
import { checkedReply } from './reply';
import { currentSession } from './session';

const SESSION_WAIT = 8 * SECOND;

type Doubt = { userId: string; about: 'session' | 'rights' };

const watchers = new Set<(doubt: Doubt) => void>();
let bound: { token: string; client: SupabaseClient } | undefined;
let rejectedToken: string | undefined;

/** Tells of a call that found the session ended, or a right missing. */
export function watchDoubts(watcher: (doubt: Doubt) => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

async function tokenOf(userId: string): Promise<string> {
  const session = await withinDeadline(() => currentSession(rejectedToken), SESSION_WAIT).catch(
    () => 'waiting' as const,
  );
  if (session === 'ended') watchers.forEach((tell) => tell({ userId, about: 'session' }));
  if (typeof session === 'string' || session.user.id !== userId) throw new Failure('noSession');
  return session.access_token;
}

/** The client is bound to this user's token, so a call can go out neither as nobody nor as whoever signs in next. */
export const asUser = <Result>(
  userId: string,
  work: (client: SupabaseClient, signal: AbortSignal) => Promise<Result>,
  timeLimit?: number,
): Promise<Result> =>
  withinDeadline(async (signal) => {
    const token = await tokenOf(userId);
    if (bound?.token !== token) bound = { token, client: clientWithToken(token) };
    try {
      return await work(bound.client, signal);
    } catch (error) {
      const failure = asFailure(error);
      if (failure.kind === 'noSession') rejectedToken = token;
      if (failure.reason === 'not_allowed') watchers.forEach((tell) => tell({ userId, about: 'rights' }));
      throw failure;
    }
  }, timeLimit);

export const askAs =
  (userId: string): Ask =>
  (schema, query) =>
    asUser(userId, async (client, signal) => checkedReply(schema, await query(client).abortSignal(signal)));

import type { SupabaseClient } from '@supabase/supabase-js';
import { SECOND } from '@/constants/durations';
import { asFailure, Failure } from '@/lib/rules/failure';
import { withTimeout } from './timeout';
import { clientWithToken, type RunQuery } from './publicClient';
import { parseResult } from './reply';
import { currentSession } from './session';

const SESSION_WAIT = 8 * SECOND;

type AuthProblem = { userId: string; kind: 'session' | 'rights' };

const listeners = new Set<(problem: AuthProblem) => void>();
let bound: { token: string; client: SupabaseClient } | undefined;
let rejectedToken: string | undefined;

/** Reports a call that found the session ended, or a right missing. */
export function onAuthProblem(listener: (problem: AuthProblem) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function tokenOf(userId: string): Promise<string> {
  const session = await withTimeout(() => currentSession(rejectedToken), SESSION_WAIT).catch(() => 'waiting' as const);
  if (session === 'ended') listeners.forEach((listener) => listener({ userId, kind: 'session' }));
  if (typeof session === 'string' || session.user.id !== userId)
    throw new Failure('noSession', { reason: session === 'ended' ? 'session_ended' : '' });
  return session.access_token;
}

/** The client is bound to this user's token, so a call can go out neither as nobody nor as whoever signs in next. */
export async function asUser<Result>(
  userId: string,
  work: (client: SupabaseClient) => Promise<Result>,
  { fetch: ownFetch }: { fetch?: typeof fetch } = {},
): Promise<Result> {
  const token = await tokenOf(userId);
  if (bound?.token !== token) bound = { token, client: clientWithToken(token) };
  try {
    return await work(ownFetch ? clientWithToken(token, ownFetch) : bound.client);
  } catch (error) {
    const failure = asFailure(error);
    if (failure.kind === 'noSession') rejectedToken = token;
    // Any refusal, since a deleted account's writes break a foreign key rather than a policy.
    if (failure.kind === 'refused') listeners.forEach((listener) => listener({ userId, kind: 'rights' }));
    throw failure;
  }
}

export const queryAs =
  (userId: string): RunQuery =>
  (schema, query) =>
    asUser(userId, async (client) => parseResult(schema, await query(client)));

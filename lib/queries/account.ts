import type { AuthError } from '@supabase/supabase-js';
import * as v from 'valibot';
import { userSchema, type User } from '@/lib/rules/account/user';
import { asFailure, Failure } from '@/lib/rules/failure';
import { withTimeout } from './clients/timeout';
import { callFunction } from './clients/functions';
import { queryAs } from './clients/privateClient';
import { auth, AUTH_TIME_LIMIT } from './clients/session';

function authFailure(cause: AuthError, refusal: string): Failure {
  const { status } = cause;
  if (!status) return new Failure('unreachable', { cause });
  if (status >= 500) return new Failure('server', { cause });
  if (status !== 429) return new Failure('refused', { reason: refusal, cause });
  // Auth gives this code both for the project's hourly limit and for one address's wait, which names its seconds.
  const isMailLimit = cause.code === 'over_email_send_rate_limit' && !/\d+ seconds?/.test(cause.message);
  return new Failure('refused', { reason: isMailLimit ? 'mail_limit' : 'too_soon', cause });
}

export async function sendCode(email: string): Promise<void> {
  const { error } = await withTimeout(() => auth().signInWithOtp({ email }), AUTH_TIME_LIMIT);
  if (error) throw authFailure(error, 'bad_address');
}

/** Returns the user's id. */
export async function verifyCode(email: string, token: string): Promise<string> {
  const { data, error } = await withTimeout(() => auth().verifyOtp({ email, token, type: 'email' }), AUTH_TIME_LIMIT);
  if (error) throw authFailure(error, 'wrong_code');
  if (!data.session) throw new Failure('server');
  return data.session.user.id;
}

/** Empty when the account has been deleted. */
export const fetchUser = (userId: string): Promise<User[]> =>
  queryAs(userId)(v.array(userSchema), (client) =>
    client.from('users').select('id, email, role, department_id').eq('id', userId),
  );

export function requestAccountDeletion(userId: string): Promise<void> {
  const request = (): Promise<void> => callFunction('delete-account', userId);
  // After a rejected token, a second call either renews the session or finds that it has ended.
  return request().catch((error) => (asFailure(error).kind === 'noSession' ? request() : Promise.reject(error)));
}

import type { AuthError } from '@supabase/supabase-js';
import * as v from 'valibot';
import { userSchema, type User } from '@/lib/rules/account/user';
import { Failure } from '@/lib/rules/failure';
import { withinDeadline } from './clients/deadline';
import { callFunction } from './clients/functions';
import { askAs } from './clients/privateClient';
import { auth, AUTH_TIME_LIMIT } from './clients/session';

function authFailure({ status }: AuthError, refusal: string): Failure {
  if (!status) return new Failure('unreachable');
  if (status >= 500) return new Failure('server');
  return new Failure('refused', status === 429 ? 'too_soon' : refusal);
}

export async function sendCode(email: string): Promise<void> {
  const { error } = await withinDeadline(() => auth().signInWithOtp({ email }), AUTH_TIME_LIMIT);
  if (error) throw authFailure(error, 'bad_address');
}

/** Returns the user's id. */
export async function verifyCode(email: string, token: string): Promise<string> {
  const { data, error } = await withinDeadline(
    () => auth().verifyOtp({ email, token, type: 'email' }),
    AUTH_TIME_LIMIT,
  );
  if (error) throw authFailure(error, 'wrong_code');
  if (!data.session) throw new Failure('server');
  return data.session.user.id;
}

/** Empty when the account has been deleted. */
export const fetchUser = (userId: string): Promise<User[]> =>
  askAs(userId)(v.array(userSchema), (client) =>
    client.from('users').select('id, email, role, department_id').eq('id', userId),
  );

export const requestAccountDeletion = (userId: string): Promise<void> => callFunction('delete-account', userId);

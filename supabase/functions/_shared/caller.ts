import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { Refusal } from './serve.ts';
import { service } from './service.ts';

/** Who is calling is taken from the session alone. */
export async function callerOf(request: Request): Promise<{ id: string } | 'anonymous' | 'deleted'> {
  const token = request.headers.get('Authorization')?.replace(/^Bearer /i, '');
  // Without a session the SDK sends the project's key in its place.
  if (!token || token === request.headers.get('apikey')) return 'anonymous';
  const { data, error } = await service.auth.getUser(token);
  if (!error) return data.user;
  if (error.code === 'user_not_found') return 'deleted';
  throw isAuthRetryableFetchError(error) ? error : new Refusal(401, 'The session is not valid.');
}

import { FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import { SECOND } from '@/constants/durations';
import { Failure } from '@/lib/rules/failure';
import { fetchUntilSilent } from './timeout';
import { asUser } from './privateClient';
import { clientWithToken } from './publicClient';

// A function may have to start, and does its work before it answers.
const fetch = fetchUntilSilent(30 * SECOND);

export function callFunction(name: string, userId: string | null, body: Record<string, unknown> = {}): Promise<void> {
  async function call(client: SupabaseClient): Promise<void> {
    const { data, error } = await client.functions.invoke(name, { body });
    if (error instanceof FunctionsHttpError)
      throw new Failure(error.context.status === 401 ? 'noSession' : 'server', { cause: error });
    // A hotspot's page is a 200 too, so the body is checked.
    if (data?.done !== true) throw new Failure('unreachable', { cause: error });
  }
  return userId ? asUser(userId, call, { fetch }) : call(clientWithToken(null, fetch));
}

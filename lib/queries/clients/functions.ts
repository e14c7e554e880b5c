import { FunctionsHttpError, type SupabaseClient } from '@supabase/supabase-js';
import { SECOND } from '@/constants/durations';
import { Failure } from '@/lib/rules/failure';
import { withTimeout } from './timeout';
import { asUser } from './privateClient';
import { publicClient } from './publicClient';

const TIME_LIMIT = 30 * SECOND;

export function callFunction(name: string, userId: string | null, body: Record<string, unknown> = {}): Promise<void> {
  async function call(client: SupabaseClient, signal: AbortSignal): Promise<void> {
    const { data, error } = await client.functions.invoke(name, { body, signal });
    if (error instanceof FunctionsHttpError)
      throw new Failure(error.context.status === 401 ? 'noSession' : 'server', { cause: error });
    // A hotspot's page is a 200 too, so the body is checked.
    if (data?.done !== true) throw new Failure('unreachable', { cause: error });
  }
  return userId ? asUser(userId, call, TIME_LIMIT) : withTimeout((signal) => call(publicClient(), signal), TIME_LIMIT);
}

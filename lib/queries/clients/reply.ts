import type { SupabaseClient } from '@supabase/supabase-js';
import camelize from 'camelize-ts';
import * as v from 'valibot';
import { Failure } from '@/lib/rules/failure';

export type Answer = { data: unknown; error: { code?: string; hint?: string | null } | null; status: number };

export type Query = (client: SupabaseClient) => { abortSignal: (signal: AbortSignal) => PromiseLike<Answer> };

// Postgres's codes for bad data, a broken constraint and a missing right.
const REFUSALS: [RegExp, string][] = [
  [/^2[23]\w{3}$/, 'invalid'],
  [/^42501$/, 'not_allowed'],
];

function failureOf({ error, status }: Answer): Failure {
  // A success that is not JSON came from something in between, such as a hotspot's sign-in page.
  if (status < 300) return new Failure('unreachable');
  if (status === 401) return new Failure('noSession');
  if (error?.code === 'P0001') return new Failure('refused', error.hint ?? 'invalid');
  const reason = REFUSALS.find(([codes]) => codes.test(String(error?.code)))?.[1];
  return reason ? new Failure('refused', reason) : new Failure('server');
}

/** The one place where the database's snake_case becomes camelCase, and where replies are checked. */
export function checkedReply<Reply>(schema: v.GenericSchema<unknown, Reply>, answer: Answer): Reply {
  if (answer.error) throw failureOf(answer);
  // Wrapped, because a bare string would be taken for a key.
  const result = v.safeParse(schema, camelize({ data: answer.data }).data);
  if (!result.success) throw new Failure('server');
  return result.output;
}

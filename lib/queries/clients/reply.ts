import type { SupabaseClient } from '@supabase/supabase-js';
import camelize from 'camelize-ts';
import * as v from 'valibot';
import { Failure } from '@/lib/rules/failure';

type QueryResult = { data: unknown; error: { code?: string; hint?: string | null } | null; status: number };

export type Query = (client: SupabaseClient) => PromiseLike<QueryResult>;

// PostgREST's codes for a function and a table that it does not know, and Postgres's for a function just dropped.
const UNKNOWN_CALL = /^(PGRST20[25]|42883)$/;

// Postgres's codes for bad data, a broken constraint and a missing right.
const REFUSALS: [RegExp, string][] = [
  [/^2[23]\w{3}$/, 'invalid'],
  [/^42501$/, 'not_allowed'],
];

function failureOf({ error, status }: QueryResult): Failure {
  // A success that is not JSON came from something in between, such as a hotspot's sign-in page.
  if (status < 300) return new Failure('unreachable', { cause: error });
  if (status === 401) return new Failure('noSession', { cause: error });
  if (UNKNOWN_CALL.test(String(error?.code))) return new Failure('server', { reason: 'outdated', cause: error });
  if (error?.code === 'P0001') return new Failure('refused', { reason: error.hint ?? 'invalid', cause: error });
  const reason = REFUSALS.find(([codes]) => codes.test(String(error?.code)))?.[1];
  return new Failure(reason ? 'refused' : 'server', { reason, cause: error });
}

/** The one place where the database's snake_case becomes camelCase, and where replies are checked. */
export function parseResult<Reply>(schema: v.GenericSchema<unknown, Reply>, result: QueryResult): Reply {
  if (result.error) throw failureOf(result);
  // Wrapped, because a bare string would be taken for a key.
  const parsed = v.safeParse(schema, camelize({ data: result.data }).data);
  if (!parsed.success) throw new Failure('server', { cause: new v.ValiError(parsed.issues) });
  return parsed.output;
}

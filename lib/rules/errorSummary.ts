import * as v from 'valibot';
import { Failure } from './failure';

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/gm;

// Messages are left out: Postgres, valibot and JSON.parse all quote the values that they reject.
function summaryOf(error: unknown): string {
  if (error instanceof Failure) return `Failure ${error.message}`;
  if (v.isValiError(error)) return `invalid ${error.issues.map((issue) => v.getDotPath(issue) ?? 'value').join(', ')}`;
  const { name, code, statusCode, status, message, stack } = Object(error) as Record<string, unknown>;
  const frames =
    String(stack ?? '')
      .replace(String(message), '')
      .match(STACK_FRAME) ?? [];
  return [[name, code, statusCode ?? status].filter(Boolean).join(' ') || typeof error, ...frames.slice(0, 6)].join(
    '\n',
  );
}

/** An error and its causes, by name, code and place in the source. It holds nothing that a person typed. */
export const errorSummary = (error: unknown): string =>
  error instanceof Error && error.cause
    ? `${summaryOf(error)}, caused by ${errorSummary(error.cause)}`
    : summaryOf(error);

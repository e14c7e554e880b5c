import * as v from 'valibot';
import { MINUTE, SECOND } from '@/constants/durations';
import type { Failure } from '../failure';
import { reportFieldsSchema } from './report';

const FIRST_PAUSES = [30 * SECOND, 2 * MINUTE];
const LONGEST_PAUSE = 10 * MINUTE;
const WHILE_WAITING = 10 * SECOND;
const MOST_ATTEMPTS = 10;

/** Keeps the outbox's storage key far below its limit. */
export const OUTBOX_SIZE = 100;
export const GAVE_UP = 'gave_up';

export const outboxItemSchema = v.object({
  /** Becomes the report's id, so a retry cannot file twice. */
  id: v.string(),
  ownerId: v.string(),
  payload: reportFieldsSchema,
  /** By name, not by path: the app's folder moves when it is updated. */
  photos: v.array(v.string()),
  /** The draft that it came from, which a kill can leave behind. */
  draftId: v.optional(v.string()),
  attempts: v.number(),
  nextTryAt: v.number(),
  /** Why it is no longer tried: a refusal's reason, or GAVE_UP. */
  failure: v.nullable(v.string()),
  createdAt: v.number(),
});

export type OutboxItem = v.InferOutput<typeof outboxItemSchema>;

/** Work on the server that is written down before it can become necessary, so a kill cannot skip it. */
export const cleanupSchema = v.object({
  id: v.string(),
  ownerId: v.string(),
  reportId: v.string(),
  /** Photos to remove, unless the report names them by then. */
  photos: v.array(v.string()),
  deletesReport: v.boolean(),
});

export type Cleanup = v.InferOutput<typeof cleanupSchema>;

/** A wait longer than any pause means that the phone's clock was set back. */
export const timeUntilDue = ({ nextTryAt }: OutboxItem, now: number): number =>
  nextTryAt - now > LONGEST_PAUSE ? 0 : Math.max(0, nextTryAt - now);

/** Being offline, waiting for a session, or a try ahead of its time uses no attempt. */
export function afterFailure(
  item: OutboxItem,
  { kind, reason }: Failure,
  { isOffline, isEarly }: { isOffline: boolean; isEarly: boolean },
  now: number,
): Partial<OutboxItem> {
  if (kind === 'refused') return { failure: reason };
  if (isEarly) return {};
  if (kind === 'noSession' || (kind === 'unreachable' && isOffline)) return { nextTryAt: now + WHILE_WAITING };
  const attempts = item.attempts + 1;
  return {
    attempts,
    nextTryAt: now + (FIRST_PAUSES[item.attempts] ?? LONGEST_PAUSE),
    failure: attempts >= MOST_ATTEMPTS ? GAVE_UP : null,
  };
}

import * as v from 'valibot';
import type { Listing } from '../listing';

/** What the last dashboard reply said of one topic. It is stored with that topic's items, so the two cannot part. */
export const summarySchema = v.object({
  /** Null once the items are no longer exactly as that reply left them. */
  edition: v.nullable(v.string()),
  checkedAt: v.number(),
  /** When anything of this topic last changed on the server, on the dashboard or not. */
  changedAt: v.number(),
  /** The server's count. */
  total: v.number(),
  /** Whether every counted item is on the phone. */
  isComplete: v.boolean(),
  /** Whether the reply held a row that this app could not read. */
  hasUnreadable: v.boolean(),
  /** The most urgent first. */
  ids: v.array(v.string()),
});

export type Summary = v.InferOutput<typeof summarySchema>;

/** The server's count, carried forward by what the clock and later replies have done to the saved items. */
export function countNow<Item>(summary: Summary, counted: Listing<Item>, saved: Item[], now: number): number {
  const held = saved.filter((item) => counted.includes(item, now)).length;
  if (summary.isComplete) return held;
  const lapsed = saved.filter((item) => counted.includes(item, summary.checkedAt) && !counted.includes(item, now));
  // In a newest-first list, what was not sent is older still, and lapsed before these did.
  return counted.lapsesFromTheEnd && lapsed.length > 0 ? held : Math.max(held, summary.total - lapsed.length);
}

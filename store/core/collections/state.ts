import isEqual from 'fast-deep-equal';
import type { Summary } from '@/lib/rules/dashboard/summary';
import type { Identified } from '@/lib/rules/values';

/** A whole item beside its summary. `goodUntil` is set once the summary has moved on without it. */
export type Details<Whole> = { whole: Whole; goodUntil: number | null };

export type CollectionState<Item> = {
  items: Record<string, Item>;
  /** Only in a collection whose items are summaries. */
  details: Record<string, Details<Item>>;
  /** When the server last confirmed an item, by id, or a list, by key. An id without an item is gone. */
  checkedAt: Record<string, number>;
  /** By list: the row up to which that check found it complete, or null if it reached the end. */
  reach: Record<string, Item | null>;
  /** By list: the last row fetched since its first page was, or null at the end. Never stored. */
  cursors: Record<string, Item | null>;
  summary: Summary | null;
};

export type Delivery<Item> = {
  serverTime: number;
  items: Item[];
  /** No longer in a list that held them, though they may have moved to another. */
  withdrawnIds?: string[];
  /** Asked for by id, and not there. */
  goneId?: string;
  checkedLists?: string[];
  reach?: Record<string, Item | null>;
  cursors?: Record<string, Item | null>;
  summary?: Summary;
};

/** The server says that this edition of the dashboard is still current. */
export type Confirmation = { edition: string | null; serverTime: number; listKey: string };

/** Returns the item itself if it is already a summary. */
export type Summarise<Item> = (item: Item) => Item;

export const emptyCollection: CollectionState<never> = {
  items: {},
  details: {},
  checkedAt: {},
  reach: {},
  cursors: {},
  summary: null,
};

const stamped = (keys: string[], time: number): Record<string, number> =>
  Object.fromEntries(keys.map((key) => [key, time]));

/** The same record if nothing changes, so that what is drawn from it is not drawn again. */
function edited<Value>(
  record: Record<string, Value>,
  put: [string, Value][],
  removed: string[],
): Record<string, Value> {
  const changed = put.filter(([id, value]) => !isEqual(value, record[id]));
  if (changed.length === 0 && !removed.some((id) => id in record)) return record;
  const result = { ...record };
  for (const id of removed) delete result[id];
  return Object.assign(result, Object.fromEntries(changed));
}

function detailsAfter<Item extends Identified>(
  { items, details, checkedAt }: CollectionState<Item>,
  sent: Item,
  summary: Item,
): [string, Details<Item>][] {
  const { id } = sent;
  if (sent !== summary) return [[id, { whole: sent, goodUntil: null }]];
  const held = details[id];
  const isOvertaken = held?.goodUntil === null && !isEqual(summary, items[id]);
  return isOvertaken ? [[id, { ...held, goodUntil: checkedAt[id] ?? 0 }]] : [];
}

/** An item that has not changed keeps its identity, so its row is not drawn again. */
export function afterDelivery<Item extends Identified>(
  state: CollectionState<Item>,
  delivery: Delivery<Item>,
  summarise: Summarise<Item>,
): CollectionState<Item> {
  const { serverTime, withdrawnIds = [], goneId, checkedLists = [] } = delivery;
  const goneIds = goneId ? [goneId] : [];
  const removedIds = [...withdrawnIds, ...goneIds].filter((id) => id in state.items);
  const sent = delivery.items.map((item) => ({ item, summary: summarise(item) }));
  const items = edited(
    state.items,
    sent.map(({ summary }) => [summary.id, summary]),
    removedIds,
  );
  return {
    items,
    details: edited(
      state.details,
      sent.flatMap(({ item, summary }) => detailsAfter(state, item, summary)),
      removedIds,
    ),
    checkedAt: {
      ...edited(state.checkedAt, [], removedIds),
      ...stamped([...delivery.items.map(({ id }) => id), ...goneIds, ...checkedLists], serverTime),
    },
    reach: edited(
      state.reach,
      Object.entries(delivery.reach ?? {}).map(([key, last]) => [key, last && summarise(last)]),
      [],
    ),
    cursors: delivery.cursors ? { ...state.cursors, ...delivery.cursors } : state.cursors,
    summary:
      delivery.summary ??
      (items === state.items ? state.summary : state.summary && { ...state.summary, edition: null }),
  };
}

export function afterConfirmation<Item>(
  state: CollectionState<Item>,
  { edition, serverTime, listKey }: Confirmation,
): CollectionState<Item> {
  const { summary } = state;
  if (!summary || summary.edition !== edition) return state;
  const lists = listKey in state.checkedAt && !summary.hasUnreadable ? [listKey] : [];
  return {
    ...state,
    checkedAt: { ...state.checkedAt, ...stamped([...summary.ids, ...lists], serverTime) },
    summary: { ...summary, checkedAt: serverTime },
  };
}

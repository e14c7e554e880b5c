import isEqual from 'fast-deep-equal';
import type { Summary } from '@/lib/rules/dashboard/summary';
import type { Identified } from '@/lib/rules/values';

export type CollectionState<Item> = {
  items: Record<string, Item>;
  /** When the server last confirmed an item, by id, or a list, by key. An id without an item is gone. */
  checkedAt: Record<string, number>;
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
  cursors?: Record<string, Item | null>;
  summary?: Summary;
};

/** The server says that the dashboard with this hash is unchanged. */
export type Confirmation = { hash: string | null; serverTime: number; listKey: string };

export const emptyCollection: CollectionState<never> = { items: {}, checkedAt: {}, cursors: {}, summary: null };

const stamped = (keys: string[], time: number): Record<string, number> =>
  Object.fromEntries(keys.map((key) => [key, time]));

/** An item that has not changed keeps its identity, so its row is not drawn again. */
export function afterDelivery<Item extends Identified>(
  state: CollectionState<Item>,
  delivery: Delivery<Item>,
): CollectionState<Item> {
  const { serverTime, withdrawnIds = [], goneId, checkedLists = [] } = delivery;
  const goneIds = goneId ? [goneId] : [];
  const changed = delivery.items.filter((item) => !isEqual(item, state.items[item.id]));
  const removedIds = [...withdrawnIds, ...goneIds].filter((id) => id in state.items);
  const items = { ...state.items };
  const checkedAt = { ...state.checkedAt };
  for (const id of removedIds) {
    delete items[id];
    delete checkedAt[id];
  }
  for (const item of changed) items[item.id] = item;
  const isSame = changed.length + removedIds.length === 0;
  return {
    items: isSame ? state.items : items,
    checkedAt: Object.assign(
      checkedAt,
      stamped([...delivery.items.map(({ id }) => id), ...goneIds, ...checkedLists], serverTime),
    ),
    cursors: delivery.cursors ? { ...state.cursors, ...delivery.cursors } : state.cursors,
    summary: delivery.summary ?? (isSame ? state.summary : state.summary && { ...state.summary, hash: null }),
  };
}

export function afterConfirmation<Item>(
  state: CollectionState<Item>,
  { hash, serverTime, listKey }: Confirmation,
): CollectionState<Item> {
  const { summary } = state;
  if (!summary || summary.hash !== hash) return state;
  return {
    ...state,
    checkedAt: { ...state.checkedAt, ...stamped([...summary.ids, listKey], serverTime) },
    summary: { ...summary, checkedAt: serverTime },
  };
}

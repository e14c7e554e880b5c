import { withdrawnIds, type Listing, type Page, type Timed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import type { Read } from '../reads/load';
import type { RootState } from '../../types';
import type { Collection } from './createCollection';

export type ListSource<Item> = {
  collection: Collection<Item>;
  listing: Listing<Item>;
  ownerId?: string;
  fetch: (after?: Item) => Promise<Timed<Page<Item>>>;
};

export const pageRead = <Item extends Identified>(
  { collection, listing, ownerId, fetch }: ListSource<Item>,
  after?: Item,
): Read<Timed<Page<Item>>> => ({
  key: [listing.key, ownerId, after?.id].filter(Boolean).join('/'),
  ownerId,
  fetch: () => fetch(after),
  apply: (page) => (dispatch, getState) => {
    const { items, cursors } = collection.select(getState());
    // If the list was refreshed meanwhile, this page no longer joins on to the cursor.
    const isNext = !after || cursors[listing.key]?.id === after.id;
    dispatch(
      collection.delivered({
        serverTime: page.serverTime,
        items: page.items,
        withdrawnIds: withdrawnIds(Object.values(items), listing, page, after),
        checkedLists: after ? [] : [listing.key],
        cursors: isNext ? { [listing.key]: (page.more && page.items.at(-1)) || null } : undefined,
      }),
    );
  },
});

/** A list never opened can still show rows that came by another way, and is as old as the oldest of them. */
export function selectListCheckedAt<Item extends Identified>(
  state: RootState,
  { collection, listing }: ListSource<Item>,
  shown: Item[],
): number | null {
  const { checkedAt } = collection.select(state);
  const ownTime = checkedAt[listing.key];
  if (ownTime !== undefined) return ownTime;
  if (shown.length > 0) return Math.min(...shown.map(({ id }) => checkedAt[id] ?? 0));
  const isServerAway = state.connection.isOffline || !!state.requests[listing.key]?.failure;
  return (isServerAway && listing.parentKey && checkedAt[listing.parentKey]) || null;
}

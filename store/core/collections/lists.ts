import { withdrawnIds, type Listing, type Page, type Timed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import { selectProblem, type Read } from '../reads/load';
import type { RootState, Thunk } from '../../types';
import type { Collection } from './createCollection';

export type ListSource<Item, Row extends Item = Item> = {
  collection: Collection<Item>;
  listing: Listing<Item>;
  ownerId?: string;
  fetch(after?: Item): Promise<Timed<Page<Row>>>;
  /** For what a page brings for another collection. */
  alsoApply?(page: Timed<Page<Row>>): Thunk;
};

export const pageRead = <Item extends Identified>(
  { collection, listing, ownerId, fetch, alsoApply }: ListSource<Item>,
  after?: Item,
): Read<Timed<Page<Item>>> => ({
  key: [listing.key, ownerId, after?.id].filter(Boolean).join('/'),
  ownerId,
  fetch: () => fetch(after),
  apply: (page) => (dispatch, getState) => {
    if (alsoApply) dispatch(alsoApply(page));
    const { items, cursors } = collection.select(getState());
    // If the list was refreshed meanwhile, this page no longer joins on to the cursor.
    const isNext = !after || cursors[listing.key]?.id === after.id;
    const end = isNext ? { [listing.key]: (page.more && page.items.at(-1)) || null } : undefined;
    dispatch(
      collection.delivered({
        serverTime: page.serverTime,
        items: page.items,
        withdrawnIds: withdrawnIds(Object.values(items), listing, page, after),
        checkedLists: after ? [] : [listing.key],
        reach: end,
        cursors: end,
      }),
    );
  },
});

/** `wholeUpTo` counts the rows that are known to have none missing among them, and is null if that is all of the list. */
export type ListKnowledge = { checkedAt: number | null; wholeUpTo: number | null };

/** A filter that was never fetched counts as checked with its parent list. Failing that, its oldest row gives its age. */
export function selectListKnowledge<Item extends Identified>(
  state: RootState,
  source: ListSource<Item>,
  shown: Item[],
): ListKnowledge {
  const { collection, listing } = source;
  const { checkedAt, reach } = collection.select(state);
  const isOwn = listing.key in checkedAt;
  const key = isOwn ? listing.key : (listing.parentKey ?? '');
  const last = reach[key];
  const vouched = last ? shown.filter((item) => listing.compare(item, last) <= 0) : shown;
  const wholeUpTo = last === null ? null : vouched.length;
  if (shown.length === 0) {
    // While the server may yet answer, a filter waits for it rather than say that there is nothing.
    const isKnownEmpty = last === null && (isOwn || selectProblem(state, pageRead(source).key) !== null);
    return { checkedAt: (isKnownEmpty && checkedAt[key]) || null, wholeUpTo: null };
  }
  return { checkedAt: checkedAt[key] ?? Math.min(...shown.map(({ id }) => checkedAt[id] ?? 0)), wholeUpTo };
}

/** When its topic changed, if that may have touched rows which the dashboard's check does not cover. */
export function selectBehindSince<Item extends Identified>(
  state: RootState,
  { collection, listing }: ListSource<Item>,
): number | null {
  const { summary, checkedAt, reach, cursors } = collection.select(state);
  const { key } = listing;
  if (!summary || !(key in cursors)) return null;
  const isCutBack = !!reach[key] && reach[key].id !== cursors[key]?.id;
  return isCutBack || (checkedAt[key] ?? 0) < summary.changedAt ? summary.changedAt : null;
}

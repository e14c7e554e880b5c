import { shallowEqual } from 'react-redux';
import { listed } from '@/lib/rules/listing';
import type { Identified } from '@/lib/rules/values';
import { pageRead, selectBehindSince, selectListKnowledge, type ListSource } from '@/store/core/collections/lists';
import { load } from '@/store/core/reads/load';
import { useCollection } from './useCollection';
import { useRead, type Loadable } from './useRead';
import { useAppDispatch, useAppSelector } from './useStore';

export type PagedList<Item> = Loadable & {
  items: Item[];
  /** How many rows have none missing among them. Null if that is the whole list. */
  wholeUpTo: number | null;
  /** Null at the end of the list. Saved rows may follow `startsAt`; the page brings them up to date. */
  nextPage: { key: string; startsAt: number; hasFailed: boolean; load: () => void } | null;
};

export function useList<Item extends Identified>(source: ListSource<Item>): PagedList<Item> {
  const { collection, listing } = source;
  const dispatch = useAppDispatch();
  const items = useCollection(collection, (saved, now) => listed(listing, saved, now));
  const knowledge = useAppSelector((state) => selectListKnowledge(state, source, items), shallowEqual);
  const behindSince = useAppSelector((state) => selectBehindSince(state, source));
  const cursor = useAppSelector((state) => {
    const { cursors, reach } = collection.select(state);
    // The dashboard's check can bring all of a short list.
    return (reach[listing.key] && cursors[listing.key]) ?? null;
  });
  const nextRead = cursor && pageRead(source, cursor);
  const hasFailed = useAppSelector((state) => !!nextRead && state.requests[nextRead.key]?.isPending === false);

  return {
    ...useRead(pageRead(source), { behindSince }),
    ...knowledge,
    items,
    nextPage: nextRead && {
      key: nextRead.key,
      startsAt: items.findLastIndex((item) => listing.compare(item, cursor) <= 0) + 1,
      hasFailed,
      load: () => void dispatch(load(nextRead)),
    },
  };
}

/** One list followed by another, as open surveys are by closed ones. */
export function useChainedLists<Item extends Identified>(
  firstSource: ListSource<Item>,
  secondSource: ListSource<Item>,
): PagedList<Item> {
  const first = useList(firstSource);
  const second = useList(secondSource);
  const items = first.nextPage ? first.items : [...first.items, ...second.items];
  const times = [first.checkedAt, second.checkedAt].filter((time) => time !== null);
  const wholeOfSecond = second.checkedAt === null ? 0 : second.wholeUpTo;
  return {
    items,
    // It counts as empty only once both lists have been checked.
    checkedAt: items.length > 0 || times.length === 2 ? Math.min(...times) : null,
    wholeUpTo: first.wholeUpTo ?? (wholeOfSecond === null ? null : first.items.length + wholeOfSecond),
    problem: first.problem ?? second.problem,
    refresh: () => Promise.all([first.refresh(), second.refresh()]),
    nextPage:
      first.nextPage ??
      (second.nextPage && { ...second.nextPage, startsAt: first.items.length + second.nextPage.startsAt }),
  };
}

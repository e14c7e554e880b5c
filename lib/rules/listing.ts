import type { Identified } from './values';

/** One of the server's lists, restated so that saved items can be filtered and ordered offline. */
export type Listing<Item> = {
  key: string;
  /** The list that this one filters. */
  parentKey?: string;
  /** Whether time takes items off its end, oldest first. */
  lapsesFromTheEnd?: boolean;
  includes: (item: Item, now: number) => boolean;
  compare: (first: Item, second: Item) => number;
};

export type Page<Item> = {
  items: Item[];
  /** Of every row sent, readable or not. */
  ids: string[];
  rowCount: number;
  more: boolean;
};

export type Timed<Reply> = Reply & { serverTime: number };

/** Postgres orders ids as their lower-case text does. */
export const byId = (first: Identified, second: Identified): number =>
  Number(first.id > second.id) - Number(first.id < second.id);

export const earliestFirst =
  <Item extends Identified>(time: (item: Item) => number) =>
  (first: Item, second: Item): number =>
    time(first) - time(second) || byId(first, second);

export const latestFirst =
  <Item extends Identified>(time: (item: Item) => number) =>
  (first: Item, second: Item): number =>
    time(second) - time(first) || byId(second, first);

export const listed = <Item>(listing: Listing<NoInfer<Item>>, items: Item[], now: number): Item[] =>
  items.filter((item) => listing.includes(item, now)).sort(listing.compare);

/** The saved items that this page would have held if the server still listed them. */
export function withdrawnIds<Item extends Identified>(
  saved: Item[],
  listing: Listing<Item>,
  page: Timed<Page<Item>>,
  after?: Item,
): string[] {
  const sent = new Set(page.ids);
  const last = page.items.at(-1);
  const isInRange = (item: Item): boolean =>
    (!after || listing.compare(item, after) > 0) && (!page.more || (!!last && listing.compare(item, last) <= 0));
  return saved
    .filter((item) => !sent.has(item.id) && listing.includes(item, page.serverTime) && isInRange(item))
    .map((item) => item.id);
}

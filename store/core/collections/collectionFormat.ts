import * as v from 'valibot';
import { summarySchema } from '@/lib/rules/dashboard/summary';
import { listed, type Listing } from '@/lib/rules/listing';
import { BYTES_PER_KEY, storedSize, withinStorageBudget } from '@/lib/rules/storageBudget';
import { isId, type Identified } from '@/lib/rules/values';
import type { Migrations, StoredFormat } from '../storedFormat';
import type { CollectionState, Details } from './state';

const KEPT_PER_LIST = 100;
const SHORTENED_LENGTHS = [100, 20, 5, 1];

type DetailsOptions<Whole> = {
  schema: v.GenericSchema<unknown, Whole>;
  /** One that a whole item has and its summary lacks. */
  field: keyof Whole;
  /** Keeps the last few of whatever grows without limit. */
  shorten?: (whole: Whole, length: number) => Whole;
};

export type CollectionOptions<Item, Whole = Item> = {
  schema: v.GenericSchema<unknown, Item>;
  /** Given when the items are summaries. */
  details?: DetailsOptions<Whole>;
  /** The head of each is kept for offline use, the first list before the second. */
  keptLists: Listing<Item>[];
  version?: number;
  migrations?: Migrations;
};

const byKey = <Value>(record: Record<string, Value>, isKept: (key: string) => boolean): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).filter(([key]) => isKept(key)));

/** All are shortened before any is dropped. */
function detailsWithin<Whole>(
  room: number,
  all: Details<Whole>[],
  shorten: DetailsOptions<Whole>['shorten'],
): Details<Whole>[] {
  let fitted = all;
  for (const length of SHORTENED_LENGTHS) {
    if (shorten && storedSize(fitted) > room)
      fitted = all.map((held) => ({ ...held, whole: shorten(held.whole, length) }));
  }
  return withinStorageBudget(fitted, room);
}

/** A list that loses rows counts as complete only up to the first of them, and its filters count as never fetched. */
function listsAfterDropping<Item extends Identified>(
  { items, reach }: CollectionState<Item>,
  lists: [Listing<Item>, Item[]][],
  kept: Record<string, Item>,
): { reach: Record<string, Item | null>; isListKept: (key: string) => boolean } {
  const [lowered, cutKeys] = [{ ...reach }, [] as string[]];
  for (const [{ key, compare }, rows] of Object.keys(kept).length < Object.keys(items).length ? lists : []) {
    const firstLost = rows.findIndex(({ id }) => !(id in kept));
    if (firstLost < 0) continue;
    cutKeys.push(key);
    const [last, vouched] = [rows[firstLost - 1], reach[key]];
    if (!last) delete lowered[key];
    else if (vouched === null || (vouched && compare(last, vouched) < 0)) lowered[key] = last;
  }
  const isListKept = (key: string): boolean => !cutKeys.some((cut) => key.startsWith(`${cut}/`));
  return { reach: byKey(lowered, isListKept), isListKept };
}

export const collectionFormat = <Item extends Identified, Whole extends Item>({
  schema,
  details: detailsOptions,
  keptLists,
  version = 1,
  migrations,
}: CollectionOptions<Item, Whole>): StoredFormat<CollectionState<Item>> => ({
  version,
  migrations,
  kind: 'cache',
  schema: v.object({
    items: v.record(v.string(), schema),
    details: v.optional(
      v.record(v.string(), v.object({ whole: detailsOptions?.schema ?? schema, goodUntil: v.nullable(v.number()) })),
      {},
    ),
    checkedAt: v.record(v.string(), v.number()),
    reach: v.optional(v.record(v.string(), v.nullable(schema)), {}),
    summary: v.nullable(summarySchema),
  }) as StoredFormat<CollectionState<Item>>['schema'],
  pick: (state) => {
    const { items, details, checkedAt, summary } = state;
    const lastCheck = Object.values(checkedAt).reduce((latest, time) => Math.max(latest, time), 0);
    const onDashboard = summary?.ids.flatMap((id) => items[id] ?? []) ?? [];
    const lists = keptLists.map((list): [Listing<Item>, Item[]] => [
      list,
      listed(list, Object.values(items), lastCheck),
    ]);
    const keptItems = withinStorageBudget([
      ...new Set([...onDashboard, ...lists.flatMap(([, rows]) => rows.slice(0, KEPT_PER_LIST))]),
    ]);
    const kept = Object.fromEntries(keptItems.map((item) => [item.id, item]));
    const keptDetails = detailsWithin(
      BYTES_PER_KEY - storedSize(keptItems),
      keptItems.flatMap(({ id }) => (details[id] as Details<Whole> | undefined) ?? []),
      detailsOptions?.shorten,
    );
    const { reach, isListKept } = listsAfterDropping(state, lists, kept);
    return {
      items: kept,
      details: Object.fromEntries(keptDetails.map((held) => [held.whole.id, held])),
      checkedAt: byKey(checkedAt, (key) => (isId(key) ? key in kept : isListKept(key))),
      reach,
      summary: onDashboard.every(({ id }) => id in kept) ? summary : { ...summary, edition: null, isComplete: false },
    };
  },
});

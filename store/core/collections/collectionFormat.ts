import * as v from 'valibot';
import { summarySchema } from '@/lib/rules/dashboard/summary';
import { listed, type Listing } from '@/lib/rules/listing';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import { isId, type Identified } from '@/lib/rules/values';
import type { Migrations, StoredFormat } from '../storedFormat';
import type { CollectionState } from './state';

const KEPT_PER_LIST = 100;

export type CollectionOptions<Item> = {
  schema: v.GenericSchema<unknown, Item>;
  /** The head of each is kept for offline use, the first list before the second. */
  keptLists: Listing<Item>[];
  version?: number;
  migrations?: Migrations;
};

export const collectionFormat = <Item extends Identified>({
  schema,
  keptLists,
  version = 1,
  migrations,
}: CollectionOptions<Item>): StoredFormat<CollectionState<Item>> => ({
  version,
  migrations,
  kind: 'cache',
  schema: v.object({
    items: v.record(v.string(), schema),
    checkedAt: v.record(v.string(), v.number()),
    summary: v.nullable(summarySchema),
  }),
  pick: ({ items, checkedAt, summary }) => {
    const lastCheck = Object.values(checkedAt).reduce((latest, time) => Math.max(latest, time), 0);
    const onDashboard = summary?.ids.flatMap((id) => items[id] ?? []) ?? [];
    const inLists = keptLists.flatMap((list) => listed(list, Object.values(items), lastCheck).slice(0, KEPT_PER_LIST));
    const kept = Object.fromEntries(
      withinStorageBudget([...new Set([...onDashboard, ...inLists])]).map((item) => [item.id, item]),
    );
    const isDashboardKept = onDashboard.every(({ id }) => id in kept);
    return {
      items: kept,
      checkedAt: Object.fromEntries(Object.entries(checkedAt).filter(([key]) => key in kept || !isId(key))),
      summary: isDashboardKept ? summary : { ...summary, hash: null, isComplete: false },
    };
  },
});

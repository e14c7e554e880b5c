import * as v from 'valibot';
import { summarySchema } from '@/lib/rules/dashboard/summary';
import { listed, type Listing } from '@/lib/rules/listing';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import { isId, type Identified } from '@/lib/rules/values';
import type { SavedFormat } from '../persistence/persisted';
import type { CollectionState } from './state';

const KEPT_PER_LIST = 100;

export type CollectionOptions<Item> = {
  schema: v.GenericSchema<unknown, Item>;
  /** The head of each is kept for offline use, the first list before the second. */
  keptLists: Listing<Item>[];
};

/** The options are a function, so a topic's rules are not loaded until its items are read or written. */
export const collectionFormat = <Item extends Identified>(
  options: () => CollectionOptions<Item>,
): SavedFormat<CollectionState<Item>> => ({
  version: 1,
  kind: 'cache',
  schema: v.object({
    items: v.record(
      v.string(),
      v.lazy(() => options().schema),
    ),
    checkedAt: v.record(v.string(), v.number()),
    summary: v.nullable(summarySchema),
  }),
  pick: ({ items, checkedAt, summary }) => {
    const lastCheck = Object.values(checkedAt).reduce((latest, time) => Math.max(latest, time), 0);
    const onDashboard = summary?.ids.flatMap((id) => items[id] ?? []) ?? [];
    const inLists = options().keptLists.flatMap((list) =>
      listed(list, Object.values(items), lastCheck).slice(0, KEPT_PER_LIST),
    );
    const kept = Object.fromEntries(
      withinStorageBudget([...new Set([...onDashboard, ...inLists])]).map((item) => [item.id, item]),
    );
    const isDashboardWhole = onDashboard.every(({ id }) => id in kept);
    return {
      items: kept,
      checkedAt: Object.fromEntries(Object.entries(checkedAt).filter(([key]) => key in kept || !isId(key))),
      summary: isDashboardWhole ? summary : { ...summary, hash: null, isComplete: false },
    };
  },
});

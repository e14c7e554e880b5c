import type { Collection } from '@/store/core/collections/createCollection';
import { useClock } from './useClock';
import { useAppSelector } from './useStore';

/** What a rule makes of a topic's saved items at this moment. */
export function useCollection<Item, Result>(
  collection: Collection<Item>,
  rule: (items: Item[], now: number) => Result,
): Result {
  const items = useAppSelector((state) => collection.select(state).items);
  return useClock((now) => rule(Object.values(items), now));
}

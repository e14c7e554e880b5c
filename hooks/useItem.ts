import { useMemo, useState } from 'react';
import { isId, type Identified } from '@/lib/rules/values';
import { itemRead, type ItemSource } from '@/store/core/collections/items';
import { useRead, type Loadable } from './useRead';
import { useAppSelector } from './useStore';

/** `item` is the whole item. Where lists hold only summaries, `summary` can be there before it. */
export function useItem<Whole extends Item, Item extends Identified = Whole>(
  source: ItemSource<Whole, Item>,
  id: string,
  { trigger }: { trigger?: number | null } = {},
): Loadable & { item?: Whole; summary?: Item } {
  const { select, hasDetails } = source.collection;
  const isWanted = isId(id);
  const summary = useAppSelector((state) => (isWanted ? select(state).items[id] : undefined));
  const details = useAppSelector((state) => (isWanted ? select(state).details[id] : undefined));
  const checkedAt = useAppSelector((state) => (isWanted && select(state).checkedAt[id]) || null);
  const changedAt = useAppSelector((state) => select(state).summary?.changedAt ?? 0);
  const item = useMemo(
    () => (hasDetails ? summary && details && { ...details.whole, ...summary } : summary) as Whole | undefined,
    [hasDetails, summary, details],
  );
  // Details that a newer summary has overtaken are only as fresh as they were then.
  const wholeAt = summary && !item ? null : (details?.goodUntil ?? checkedAt);

  // An item that drops out of its list may only have moved to another, so it is asked for again.
  const [held, setHeld] = useState({ isHeld: !!summary, losses: 0 });
  if (held.isHeld !== !!summary) setHeld({ isHeld: !!summary, losses: held.losses + Number(checkedAt === null) });

  const isBehind = wholeAt !== null && (wholeAt !== checkedAt || wholeAt < changedAt);
  const read = useRead(itemRead(source, id), {
    isWanted,
    trigger: `${held.losses} ${trigger}`,
    behindSince: isBehind ? changedAt : null,
  });
  return { ...read, item, summary, checkedAt: wholeAt, isGone: !isWanted || (!summary && checkedAt !== null) };
}

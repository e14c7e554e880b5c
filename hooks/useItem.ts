import { useState } from 'react';
import { isId, type Identified } from '@/lib/rules/values';
import { itemRead, type ItemSource } from '@/store/core/collections/items';
import { useRead, type Loadable } from './useRead';
import { useAppSelector } from './useStore';

export function useItem<Item extends Identified>(
  source: ItemSource<Item>,
  id: string,
  { trigger }: { trigger?: number | null } = {},
): Loadable & { item?: Item } {
  const isWanted = isId(id);
  const item = useAppSelector((state) => (isWanted ? source.collection.select(state).items[id] : undefined));
  const checkedAt = useAppSelector((state) => (isWanted && source.collection.select(state).checkedAt[id]) || null);

  // An item that drops out of its list may only have moved to another, so it is asked for again.
  const [held, setHeld] = useState({ isHeld: !!item, losses: 0 });
  if (held.isHeld !== !!item) setHeld({ isHeld: !!item, losses: held.losses + Number(checkedAt === null) });

  const read = useRead(itemRead(source, id), { isWanted, trigger: `${held.losses} ${trigger}` });
  return { ...read, item, checkedAt, isGone: !isWanted || (!item && checkedAt !== null) };
}

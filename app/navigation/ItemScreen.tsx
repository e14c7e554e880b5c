import type { ReactElement, ReactNode } from 'react';
import { LoadState } from '@/components/ui/LoadState';
import { Scroll } from '@/components/ui/Scroll';
import { useItem } from '@/hooks/useItem';
import type { Identified } from '@/lib/rules/values';
import type { ItemSource } from '@/store/core/collections/items';
import { Screen } from './Screen';

type Props<Item> = {
  title: string;
  source: ItemSource<Item>;
  id: string;
  children: (item: Item) => ReactNode;
};

/** The frame of every detail: the saved copy at once, refreshed behind. */
export function ItemScreen<Item extends Identified>({ title, source, id, children }: Props<Item>): ReactElement {
  const state = useItem(source, id);
  return (
    <Screen title={title} onRefresh={state.isGone ? undefined : state.refresh}>
      <Scroll onRefresh={state.refresh}>
        <LoadState of={state} />
        {state.item && children(state.item)}
      </Scroll>
    </Screen>
  );
}

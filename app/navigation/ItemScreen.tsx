import type { ReactElement, ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { LoadState } from '@/components/ui/LoadState';
import { Scroll } from '@/components/ui/Scroll';
import { commonTexts } from '@/constants/texts/common';
import { useItem } from '@/hooks/useItem';
import type { Identified } from '@/lib/rules/values';
import type { ItemSource } from '@/store/core/collections/items';
import { Screen } from './Screen';

type Props<Whole, Item> = {
  title: string;
  source: ItemSource<Whole, Item>;
  id: string;
  /** For the header. */
  actions?: (item: Whole) => ReactNode;
  /** What is known of the item until the rest of it arrives. */
  preview?: (summary: Item) => ReactNode;
  children: (item: Whole) => ReactNode;
};

/** The frame of every detail: the saved copy at once, refreshed behind. */
export function ItemScreen<Whole extends Item, Item extends Identified = Whole>({
  title,
  source,
  id,
  actions,
  preview,
  children,
}: Props<Whole, Item>): ReactElement {
  const { item, summary, ...state } = useItem(source, id);
  const head = !item && summary && preview?.(summary);
  const isShortened = item && 'isShortened' in item && item.isShortened === true;
  return (
    <Screen title={title} actions={item && actions?.(item)} onRefresh={state.isGone ? undefined : state.refresh}>
      <Scroll onRefresh={state.refresh}>
        {head}
        <LoadState of={state} failedTitle={head ? commonTexts.couldNotLoadRest : undefined} />
        {item && children(item)}
        {isShortened && <Callout icon="clock" tone="warning" text={commonTexts.shortened} />}
      </Scroll>
    </Screen>
  );
}

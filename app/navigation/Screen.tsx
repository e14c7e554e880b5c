import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { LoadState } from '@/components/ui/LoadState';
import { Page, type PageProps } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { commonTexts } from '@/constants/texts/common';
import { useItem } from '@/hooks/useItem';
import type { Identified } from '@/lib/rules/values';
import type { ItemSource } from '@/store/collections/items';
import { isTab } from './routes';

/** A page with a way back, unless it is a tab's first. */
export function Screen(props: Omit<PageProps, 'leading'>): ReactElement {
  const navigation = useNavigation();
  const back = <Button look="round" icon="arrow-left" label={commonTexts.back} onPress={navigation.goBack} />;
  return <Page {...props} leading={!isTab(useRoute().name) && back} />;
}

type ItemScreenProps<Item> = {
  title: string;
  source: ItemSource<Item>;
  id: string;
  children: (item: Item) => ReactNode;
};

/** The frame of every detail: the saved copy at once, refreshed behind. */
export function ItemScreen<Item extends Identified>({
  title,
  source,
  id,
  children,
}: ItemScreenProps<Item>): ReactElement {
  const state = useItem(source, id);
  const onRefresh = state.isGone ? undefined : state.refresh;
  return (
    <Screen title={title} onRefresh={onRefresh}>
      <Scroll onRefresh={state.refresh}>
        <LoadState of={state} />
        {state.item && children(state.item)}
      </Scroll>
    </Screen>
  );
}

import { useCallback, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import type { PagedList } from '@/hooks/useList';
import type { Identified } from '@/lib/rules/values';
import { Button } from './Button';
import { Card } from './Card';
import { LoadState, type EmptyProps } from './LoadState';
import { useScrollProps } from './Scroll';
import { Spinner } from './Spinner';
import { Text } from './Text';

const LOOK_AHEAD = 5;

export type ListViewProps<Item> = {
  list: PagedList<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyProps | false;
  header?: ReactNode;
  failedTitle?: string;
};

export function ListView<Item extends Identified>({
  list,
  renderRow,
  empty,
  header,
  failedTitle,
}: ListViewProps<Item>): ReactElement {
  const { items, nextPage, checkedAt } = list;
  const [reached, setReached] = useState(0);
  const loadNextPage = useEffectEvent(() => nextPage?.load());
  const wantedPage = nextPage && reached + LOOK_AHEAD >= nextPage.startsAt && nextPage.key;

  // A later success of the list also retries a page that failed.
  useEffect(() => {
    if (wantedPage) loadNextPage();
  }, [wantedPage, checkedAt]);

  // In steps, so that scrolling does not draw the list again at every row.
  const noteReach = useCallback(({ viewableItems }: { viewableItems: { index?: number | null }[] }) => {
    setReached(Math.ceil((viewableItems.at(-1)?.index ?? 0) / LOOK_AHEAD) * LOOK_AHEAD);
  }, []);

  return (
    <FlatList
      {...useScrollProps(8, list.refresh)}
      testID="list"
      data={items}
      renderItem={({ item }) => <Card>{renderRow(item)}</Card>}
      windowSize={7}
      onViewableItemsChanged={noteReach}
      onEndReached={() => setReached(items.length)}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          <LoadState of={list} empty={items.length === 0 && empty} failedTitle={failedTitle} />
        </View>
      }
      ListFooterComponent={
        nextPage ? (
          <View className="items-center gap-2 py-4">
            {nextPage.hasFailed && <Text colour="muted">{commonTexts.couldNotLoadMore}</Text>}
            {nextPage.hasFailed ? (
              <Button look="outline" label={commonTexts.retry} onPress={nextPage.load} />
            ) : (
              <Spinner />
            )}
          </View>
        ) : undefined
      }
    />
  );
}

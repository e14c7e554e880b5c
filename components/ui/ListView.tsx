import { useCallback, useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { PagedList } from '@/hooks/useList';
import type { Identified } from '@/lib/rules/values';
import { Card } from './Card';
import { ListGap } from './ListGap';
import { LoadState, type EmptyProps } from './LoadState';
import { useScrollProps } from './Scroll';
import { Spinner } from './Spinner';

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
  const { items, nextPage, checkedAt, problem, wholeUpTo } = list;
  const failedPage = nextPage?.hasFailed ? nextPage : null;
  const gapAt = failedPage?.startsAt ?? (problem && items.length > 0 ? wholeUpTo : null);
  const gap = gapAt !== null && <ListGap hasRowsBelow={gapAt < items.length} onRetry={failedPage?.load} />;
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
      renderItem={({ item, index }) => (
        <>
          {index === gapAt && gap}
          <Card>{renderRow(item)}</Card>
        </>
      )}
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
        gap && gapAt >= items.length ? (
          gap
        ) : nextPage && !gap ? (
          <View className="items-center py-4">
            <Spinner />
          </View>
        ) : undefined
      }
    />
  );
}

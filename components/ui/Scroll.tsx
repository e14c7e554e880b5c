import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { useBusy } from '@/hooks/useBusy';
import { useBottomSpace } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

/** What every scrolling page shares: its column, the room under the tab bar, and pull to refresh. */
export function useScrollProps(gap: number, onRefresh?: () => Promise<unknown>): ScrollViewProps {
  const [isRefreshing, run] = useBusy();
  const { brand, card } = usePalette();
  const paddingBottom = useBottomSpace();
  return {
    contentContainerStyle: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: 16, paddingBottom, gap },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void run(onRefresh)}
        tintColor={brand}
        colors={[brand]}
        progressBackgroundColor={card}
      />
    ),
  };
}

export function Scroll({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactElement {
  return (
    <ScrollView {...useScrollProps(20, onRefresh)} automaticallyAdjustKeyboardInsets tabIndex={0}>
      {children}
    </ScrollView>
  );
}

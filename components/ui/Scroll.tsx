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
    tabIndex: 0,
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

// Except at the very top, where she must see what has arrived. A browser does all this by itself.
const ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 16 };

type Props = PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
  /** Whether what she is reading stays put when something arrives above it. */
  keepsPlace?: boolean;
}>;

export function Scroll({ onRefresh, keepsPlace, children }: Props): ReactElement {
  return (
    <ScrollView
      {...useScrollProps(20, onRefresh)}
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={keepsPlace ? ANCHOR : undefined}
    >
      {children}
    </ScrollView>
  );
}

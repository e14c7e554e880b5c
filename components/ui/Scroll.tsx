import { useScrollToTop } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { RefreshControl, ScrollView, type FlatList, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useBusy } from '@/hooks/useBusy';
import { useBottomSpace } from '@/hooks/useLayout';
import { usePalette } from '@/hooks/usePalette';

/** What every scrolling page shares: its column, the room under the tab bar, pull to refresh, and a tap on its tab. */
export function useScrollProps<Scroller extends ScrollViewInstance | FlatList = never>(
  gap: number,
  onRefresh?: () => Promise<unknown>,
): ScrollViewProps & { ref: RefObject<Scroller | null> } {
  const ref = useRef<Scroller>(null);
  useScrollToTop(ref);
  const [isRefreshing, run] = useBusy();
  const { brand, card } = usePalette();
  const paddingBottom = useBottomSpace();
  return {
    ref,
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
  ref?: Ref<ScrollViewInstance | null>;
  onRefresh?: () => Promise<unknown>;
  /** Whether what she is reading stays put when something arrives above it. */
  keepsPlace?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
}>;

export function Scroll({ ref, onRefresh, keepsPlace, onScroll, children }: Props): ReactElement {
  const scrollProps = useScrollProps<ScrollViewInstance>(20, onRefresh);
  useImperativeHandle<ScrollViewInstance | null, ScrollViewInstance | null>(ref, () => scrollProps.ref.current);
  return (
    <ScrollView
      {...scrollProps}
      onScroll={onScroll}
      scrollEventThrottle={100}
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={keepsPlace ? ANCHOR : undefined}
    >
      {children}
    </ScrollView>
  );
}

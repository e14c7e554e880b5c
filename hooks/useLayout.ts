import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '@/lib/device/textScale';

export const TAB_BAR_HEIGHT = 66;

/** From here on, decoration gives its room to the words. */
export const useIsLargeText = (): boolean => useTextScale() >= 1.3;

export const useTabBarLift = (): number => Math.max(useSafeAreaInsets().bottom, 12);

/** What a page leaves free at its end, so that the floating tab bar covers nothing. */
export const useBottomSpace = (): number => useTabBarLift() + TAB_BAR_HEIGHT + 20;

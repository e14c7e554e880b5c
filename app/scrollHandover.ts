import type { ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import type { ScrollTies } from '@/components/ui/Scroll';

let heir: ComponentRef<typeof ScrollView> | null = null;
let isGiverMounted = false;
let owed: number | null = null;

function handOver(): void {
  if (!heir || owed === null) return;
  heir.scrollTo({ y: owed, animated: false });
  owed = null;
}

/** She can scroll the launch's dashboard before the navigators' own covers it, and must not lose her place. */
export const scrollHandover: Record<'from' | 'to', ScrollTies> = {
  from: {
    ref: (view) => {
      isGiverMounted = view !== null;
    },
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      // On the web a last event comes 100 ms later, and a removed view then reports the top.
      if (!isGiverMounted) return;
      owed = nativeEvent.contentOffset.y;
      handOver();
    },
  },
  to: {
    ref: (view) => {
      heir = view;
      handOver();
    },
  },
};

import type { ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import type { ScrollTies } from '@/components/ui/Scroll';

let heir: ComponentRef<typeof ScrollView> | null = null;
let owed: number | null = null;

function handOver(): void {
  if (!heir || owed === null) return;
  heir.scrollTo({ y: owed, animated: false });
  owed = null;
}

/** She can scroll the launch's dashboard before the navigators' own covers it, and must not lose her place. */
export const scrollHandover: Record<'from' | 'to', ScrollTies> = {
  from: {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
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

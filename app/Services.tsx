import { useEffect, type ReactElement } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { keepAccount } from '@/store/listeners/keepAccount';
import { keepBodies } from '@/store/listeners/keepBodies';
import { keepReceiving } from '@/store/listeners/keepReceiving';
import { keepSending } from '@/store/listeners/keepSending';
import { keepTidy } from '@/store/listeners/keepTidy';
import { selectAreCachesRestored } from '@/store/rootReducer';
import { stopAll } from '@/store/watch';

const listeners = [keepBodies, keepAccount, keepSending, keepTidy, keepReceiving];

/** Whatever runs beside the screens but can wait until the first one is up. */
export function Services(): ReactElement {
  const store = useAppStore();
  const isRestored = useAppSelector(selectAreCachesRestored);
  useEffect(() => (isRestored ? stopAll(...listeners.map((start) => start(store))) : undefined), [store, isRestored]);
  return <Toast />;
}

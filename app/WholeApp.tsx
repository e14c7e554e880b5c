import { useEffect, type ReactElement } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { keepAccount } from '@/store/listeners/keepAccount';
import { keepBodies } from '@/store/listeners/keepBodies';
import { keepReceiving } from '@/store/listeners/keepReceiving';
import { keepSending } from '@/store/listeners/keepSending';
import { keepTidy } from '@/store/listeners/keepTidy';
import { selectAreCachesRestored } from '@/store/state';
import { stopAll } from '@/store/watch';
import { Navigation } from './navigation/Navigation';

export { laterSlices } from '@/store/laterSlices';

const listeners = [keepBodies, keepAccount, keepSending, keepTidy, keepReceiving];

export function WholeApp({ onReady }: { onReady: () => void }): ReactElement {
  const store = useAppStore();
  const isRestored = useAppSelector(selectAreCachesRestored);
  useEffect(() => (isRestored ? stopAll(...listeners.map((start) => start(store))) : undefined), [store, isRestored]);
  return (
    <>
      <Navigation onReady={onReady} />
      <Toast />
    </>
  );
}

import { useEffect, type ReactElement } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useAppStore } from '@/hooks/useStore';
import { keepBodies } from '@/store/listeners/keepBodies';
import { stopAll } from '@/store/watch';

/** Whatever runs beside the screens but can wait until the first one is up. */
export function Services(): ReactElement {
  const store = useAppStore();
  useEffect(() => stopAll(keepBodies(store)), [store]);
  return <Toast />;
}

import { unsubscribeAll } from './core/watch';
import { startAccountListener } from './listeners/account';
import { startClockListener } from './listeners/clock';
import { startMyReportsListener } from './listeners/myReports';
import { startOutboxListener } from './listeners/outbox';
import { startPhotoCleanupListener } from './listeners/photoCleanup';
import { startPrefetchListener } from './listeners/prefetch';
import { startPushListener } from './listeners/push';
import { startRefreshListener } from './listeners/refresh';
import type { AppStore, Unsubscribe } from './types';

export function startListeners(store: AppStore): Unsubscribe {
  const listeners = [
    startRefreshListener,
    startClockListener,
    startPrefetchListener,
    startAccountListener,
    startOutboxListener,
    startPhotoCleanupListener,
    startPushListener,
    startMyReportsListener,
  ];
  return unsubscribeAll(...listeners.map((start) => start(store)));
}

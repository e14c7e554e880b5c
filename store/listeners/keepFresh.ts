import { isInForeground, watchForeground } from '@/lib/device/foreground';
import { watchConnection } from '@/lib/device/network';
import { refreshDelay } from '@/lib/rules/freshness';
import { connectionReported, foregroundChanged, wokeUp } from '../activity';
import { dashboardRead } from '../content/dashboard';
import { load, loadOnWaking, type Read } from '../reads/load';
import type { AppStore, Stop } from '../types';
import { stopAll, watch } from '../watch';

/** Refreshes the dashboard at launch, on foreground and reconnect, and every minute or so. Never in the background. */
export function keepFresh(store: AppStore, firstRead: Read): Stop {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function wake(): void {
    if (!getState().activity.isInForeground) return;
    void dispatch(loadOnWaking(dashboardRead));
    dispatch(wokeUp());
  }

  function onForeground(isVisible: boolean): void {
    if (isVisible === getState().activity.isInForeground) return;
    dispatch(foregroundChanged(isVisible));
    clearTimeout(timer);
    // The system may end a background app without notice.
    if (!isVisible) void store.saveNow();
    wake();
  }

  function onConnection(isConnected: boolean): void {
    if (isConnected !== getState().activity.isReportedOffline) return;
    dispatch(connectionReported(isConnected));
    if (isConnected) wake();
    // Asking is the only way to learn that the system is wrong.
    else if (getState().activity.isInForeground) void dispatch(load(dashboardRead));
  }

  if (isInForeground()) void dispatch(load(firstRead));
  else dispatch(foregroundChanged(false));

  return stopAll(
    watchForeground(onForeground),
    watchConnection(onConnection),
    watch(
      store,
      (state) => state.requests[dashboardRead.key],
      (request, before) => {
        clearTimeout(timer);
        if (request?.isPending || !getState().activity.isInForeground) return;
        timer = setTimeout(
          () => dispatch(load(dashboardRead)),
          refreshDelay(request?.failuresInARow ?? 0, Math.random()),
        );
        // The server is back, so whatever else failed can try again.
        if (!request && before?.failure) dispatch(wokeUp());
      },
    ),
    () => clearTimeout(timer),
  );
}

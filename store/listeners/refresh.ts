import { isInForeground, watchForeground } from '@/lib/device/foreground';
import { watchConnection } from '@/lib/device/network';
import { refreshDelay } from '@/lib/rules/freshness';
import { connectionReported } from '../core/connection';
import { foregroundChanged, refetchRequested } from '../core/appState';
import { dashboardRead } from '../dashboard/read';
import { load, loadOrRetry } from '../core/reads/load';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Refreshes the dashboard at launch, on foreground and reconnect, and every 20 s or so. Never in the background. */
export function startRefreshListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failuresSeen = new Set<unknown>();

  // One lost request on a weak link must not leave its screen failed while the checks get through.
  async function checkOnTime(): Promise<void> {
    const { [dashboardRead.key]: ownFailure, ...others } = getState().requests;
    const hasNewFailure = Object.values(others).some((request) => request?.failure && !failuresSeen.has(request));
    failuresSeen = new Set(Object.values(others));
    if ((await dispatch(load(dashboardRead))) && hasNewFailure && !ownFailure) dispatch(refetchRequested());
  }

  function refetch(): void {
    if (!getState().appState.isInForeground) return;
    void dispatch(loadOrRetry(dashboardRead));
    dispatch(refetchRequested());
  }

  function onForeground(isVisible: boolean): void {
    if (isVisible === getState().appState.isInForeground) return;
    dispatch(foregroundChanged(isVisible));
    clearTimeout(timer);
    // The system may end a background app without notice.
    if (!isVisible) void store.saveNow();
    refetch();
  }

  function onConnection(isConnected: boolean): void {
    if (isConnected !== getState().connection.isReportedOffline) return;
    dispatch(connectionReported(isConnected));
    if (isConnected) refetch();
    // Asking is the only way to learn that the system is wrong.
    else if (getState().appState.isInForeground) void dispatch(load(dashboardRead));
  }

  if (isInForeground()) void dispatch(load(dashboardRead));
  else dispatch(foregroundChanged(false));

  return unsubscribeAll(
    watchForeground(onForeground),
    watchConnection(onConnection),
    watch(
      store,
      (state) => state.requests[dashboardRead.key],
      (request, before) => {
        clearTimeout(timer);
        if (request?.isPending || !getState().appState.isInForeground) return;
        timer = setTimeout(checkOnTime, refreshDelay(request?.failuresInARow ?? 0, Math.random()));
        // The server is back, so whatever else failed can try again.
        if (!request && before?.failure) dispatch(refetchRequested());
      },
    ),
    // Another read got through, so the check need not wait out its backoff.
    watch(
      store,
      (state) => state.connection.checkFailure,
      (failure) => {
        const { requests, appState } = getState();
        if (!failure && requests[dashboardRead.key]?.failure && appState.isInForeground)
          void dispatch(load(dashboardRead));
      },
    ),
    () => clearTimeout(timer),
  );
}

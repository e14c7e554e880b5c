import { selectUserId } from '../account/slice';
import { pageRead } from '../core/collections/lists';
import { loadOrRetry } from '../core/reads/load';
import { unsubscribeAll, watch } from '../core/watch';
import { myReportList } from '../reports/actions';
import type { AppStore, Unsubscribe } from '../types';

/** Reads the user's latest reports at launch, sign-in and return, for the dashboard. In between, the feed tells of changes. */
export function startMyReportsListener(store: AppStore): Unsubscribe {
  function refresh(): void {
    const userId = selectUserId(store.getState());
    if (userId) void store.dispatch(loadOrRetry(pageRead(myReportList(userId))));
  }

  refresh();
  return unsubscribeAll(
    watch(store, selectUserId, refresh),
    watch(store, (state) => state.appState.wakeUpCount, refresh),
  );
}

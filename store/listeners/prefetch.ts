import { watch } from '../core/watch';
import { fetchAhead } from '../dashboard/fetchAhead';
import { dashboardRead } from '../dashboard/read';
import type { AppStore, Unsubscribe } from '../types';

/** After each successful check, fetches what is missing for the dashboard's items to open offline. */
export const startPrefetchListener = (store: AppStore): Unsubscribe =>
  watch(
    store,
    (state) => dashboardRead.key in state.requests,
    (isUnfinished) => isUnfinished || void store.dispatch(fetchAhead()),
  );

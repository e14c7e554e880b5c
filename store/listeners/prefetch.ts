import { newsBodyRead, selectDashboardNewsIds, selectIsNewsBodyNeeded } from '../news/sources';
import { load } from '../core/reads/load';
import type { AppStore, Unsubscribe } from '../types';
import { watch } from '../core/watch';

/** Fetches the dashboard's articles ahead, so they open offline. */
export function startPrefetchListener(store: AppStore): Unsubscribe {
  function fetchMissing(): void {
    const state = store.getState();

    for (const id of selectDashboardNewsIds(state)) {
      if (selectIsNewsBodyNeeded(state, id)) void store.dispatch(load(newsBodyRead(id)));
    }
  }

  fetchMissing();
  return watch(store, (state) => state.news.checkedAt, fetchMissing);
}

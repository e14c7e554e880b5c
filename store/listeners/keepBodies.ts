import { newsBodyRead, selectDashboardNewsIds, selectIsNewsBodyNeeded } from '../content/bodyReads';
import { load } from '../reads/load';
import type { AppStore, Stop } from '../types';
import { watch } from '../watch';

/** Fetches the dashboard's articles ahead, so they open offline. */
export function keepBodies(store: AppStore): Stop {
  function fetchMissing(): void {
    const state = store.getState();

    for (const id of selectDashboardNewsIds(state)) {
      if (selectIsNewsBodyNeeded(state, id)) void store.dispatch(load(newsBodyRead(id)));
    }
  }

  fetchMissing();
  return watch(store, (state) => state.news.checkedAt, fetchMissing);
}

import { wasOpenedByLink } from '@/lib/device/links';
import { askForDashboard } from '@/lib/queries/dashboardRequest';
import { firstScreenShown } from './activity';
import { dashboardReadBy } from './content/dashboard';
import { createStore } from './createStore';
import type { HeadStart } from './headStart';
import { keepFresh } from './listeners/keepFresh';
import { keepTime } from './listeners/keepTime';
import type { AppStore, Stop } from './types';
import { stopAll } from './watch';

export type RunningStore = { store: AppStore; stop: Stop };

export function startStore({ readAhead, answer }: HeadStart): RunningStore {
  const store = createStore(readAhead);
  if (wasOpenedByLink()) store.dispatch(firstScreenShown());
  const firstRead = dashboardReadBy(async (knownHash) => (await answer) ?? askForDashboard(knownHash));
  return { store, stop: stopAll(keepFresh(store, firstRead), keepTime(store)) };
}

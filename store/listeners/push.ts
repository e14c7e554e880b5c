import { watchBannerTaps } from '@/lib/device/notifications';
import { pushService } from '@/lib/device/pushService';
import { fetchFeed } from '@/lib/queries/push';
import { linkRequested } from '../core/pendingLink';
import { reload } from '../core/reads/load';
import { unsubscribeAll, watch } from '../core/watch';
import { dashboardRead } from '../dashboard/read';
import { followUpFeed, selectFeedRequest, takeFeed } from '../push/feed';
import { receivePush } from '../push/receive';
import { selectWantsBackgroundChecks, syncBackgroundSchedule } from '../push/schedule';
import { selectIsPushRestored, selectRegistration, syncRegistration } from '../push/subscriptions';
import type { AppStore, Thunk, Unsubscribe } from '../types';

export const checkNow = (): Thunk<Promise<boolean>> => async (dispatch, getState) => {
  const request = selectFeedRequest(getState());
  const feed = request && (await fetchFeed(request).catch(() => false));
  if (feed === false || (feed && !(await dispatch(reload(dashboardRead))))) return false;
  await dispatch(takeFeed(request, feed));
  return true;
};

/** The feed comes with the dashboard's checks. This receives what it brings, and keeps the device registered. */
export function startPushListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let isFollowingUp = false;

  // A follow-up may check again, and that check must not start another.
  async function followUp(): Promise<void> {
    if (isFollowingUp) return;
    isFollowingUp = true;
    await dispatch(followUpFeed(checkNow()));
    isFollowingUp = false;
  }

  const poll = (): unknown => getState().appState.isInForeground && dispatch(checkNow());
  const timer = setInterval(poll, 20_000);
  poll();

  void dispatch(syncRegistration());
  void dispatch(syncBackgroundSchedule());
  return unsubscribeAll(
    () => clearInterval(timer),
    watch(store, (state) => state.appState.refetchCount, poll),
    pushService.onReceive((payload) => dispatch(receivePush(payload))),
    watchBannerTaps((link) => dispatch(linkRequested(link))),
    watch(store, (state) => state.push.lastCheck, followUp),
    watch(
      store,
      (state) => selectIsPushRestored(state) && selectRegistration(state),
      () => dispatch(syncRegistration()),
    ),
    watch(store, selectWantsBackgroundChecks, () => dispatch(syncBackgroundSchedule())),
  );
}

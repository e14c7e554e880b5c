import { watchBannerTaps } from '@/lib/device/notifications';
import { pushService } from '@/lib/device/pushService';
import { linkRequested } from '../core/pendingLink';
import { unsubscribeAll, watch } from '../core/watch';
import { checkNow } from '../dashboard/check';
import { followUpFeed } from '../push/feed';
import { receivePush } from '../push/receive';
import { selectWantsBackgroundChecks, syncBackgroundSchedule } from '../push/schedule';
import { selectIsPushRestored, selectRegistration, syncRegistration } from '../push/subscriptions';
import type { AppStore, Unsubscribe } from '../types';

/** The feed comes with the dashboard's checks. This receives what it brings, and keeps the device registered. */
export function startPushListener(store: AppStore): Unsubscribe {
  const { dispatch } = store;
  let isFollowingUp = false;

  // A follow-up may check again, and that check must not start another.
  async function followUp(): Promise<void> {
    if (isFollowingUp) return;
    isFollowingUp = true;
    await dispatch(followUpFeed(checkNow()));
    isFollowingUp = false;
  }

  void dispatch(syncRegistration());
  void dispatch(syncBackgroundSchedule());
  return unsubscribeAll(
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

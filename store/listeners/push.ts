import { SECOND } from '@/constants/durations';
import { logError } from '@/lib/device/log';
import { watchBannerTaps } from '@/lib/device/notifications';
import { pushService } from '@/lib/device/pushService';
import { sendDueNotifications } from '@/lib/queries/push';
import { jittered } from '@/lib/rules/freshness';
import { linkRequested } from '../core/pendingLink';
import { isRestored } from '../core/persistence';
import { readFeed } from '../push/readFeed';
import { receivePush } from '../push/receive';
import { selectRegistration, selectWantsPush, syncRegistration } from '../push/subscriptions';
import type { AppStore, RootState, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

const READ_EVERY = 20 * SECOND;

const selectIsListening = (state: RootState): boolean =>
  state.appState.isInForeground &&
  isRestored(state.account) &&
  isRestored(state.push) &&
  selectRegistration(state) !== null;

/** With no vendor to wake it, an open app reads the server's feed for itself. */
export function startPushListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let rounds = Promise.resolve();
  let isStopped = false;
  let hasMissedSome = true;

  async function round(): Promise<void> {
    clearTimeout(timer);
    const isReopening = hasMissedSome;
    hasMissedSome = true;
    if (isStopped || !selectIsListening(getState())) return;
    timer = setTimeout(poll, jittered(READ_EVERY, Math.random()));
    // A registration that fails is tried again next round; the old one still receives meanwhile.
    await Promise.allSettled([dispatch(syncRegistration())]);
    if (!selectWantsPush(getState())) return;
    const isOverdue = await dispatch(readFeed(isReopening));
    // What nobody sent on time may have waited long.
    if (isOverdue && (await sendDueNotifications())) await dispatch(readFeed(true));
    hasMissedSome = false;
  }

  // One round at a time, so no entry is read twice. A failed one is made up for by the next.
  function poll(): void {
    rounds = rounds.then(round).catch((error) => logError('read the push feed', error));
  }

  poll();
  return unsubscribeAll(
    pushService.onReceive((payload) => void dispatch(receivePush(payload))),
    watchBannerTaps((link) => dispatch(linkRequested(link))),
    watch(store, (state) => selectIsListening(state) && selectRegistration(state), poll),
    watch(store, (state) => state.connection.isReportedOffline, poll),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  );
}

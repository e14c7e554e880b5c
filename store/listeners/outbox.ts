import { timeUntilDue } from '@/lib/rules/reports/outbox';
import { selectUserId } from '../account/slice';
import { sendDueReports } from '../outbox/send';
import { backoffReset, selectOutboxOf } from '../outbox/slice';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Sends the signed-in user's queued reports, one at a time, each when it is due. */
export function startOutboxListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'sending' | 'stopped' = 'idle';

  async function send(): Promise<void> {
    phase = 'sending';
    await dispatch(sendDueReports());
    if (phase === 'sending') phase = 'idle';
    plan();
  }

  function plan(): void {
    clearTimeout(timer);
    const waits = selectOutboxOf(getState(), selectUserId(getState()))
      .filter(({ failure }) => failure === null)
      .map((item) => timeUntilDue(item, Date.now()));
    if (waits.length > 0 && phase === 'idle') timer = setTimeout(send, Math.min(...waits));
  }

  plan();
  return unsubscribeAll(
    watch(store, (state) => state.outbox.items, plan),
    watch(store, selectUserId, plan),
    watch(store, (state) => state.appState.refetchCount, plan),
    watch(
      store,
      (state) => state.connection.isReportedOffline,
      (isOffline) => isOffline || dispatch(backoffReset()),
    ),
    () => {
      phase = 'stopped';
      clearTimeout(timer);
    },
  );
}

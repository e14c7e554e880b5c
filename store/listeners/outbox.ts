import { timeUntilDue, type OutboxItem } from '@/lib/rules/reports/outbox';
import { selectUserId } from '../account/slice';
import { sendItem } from '../outbox/send';
import { backoffReset, selectOutboxOf } from '../outbox/slice';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Sends the signed-in user's queued reports, one at a time, each when it is due. */
export function startOutboxListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'sending' | 'stopped' = 'idle';

  async function send(item: OutboxItem): Promise<void> {
    phase = 'sending';
    await dispatch(sendItem(item));
    if (phase === 'sending') phase = 'idle';
    plan();
  }

  function plan(): void {
    clearTimeout(timer);
    const wait = (item: OutboxItem): number => timeUntilDue(item, Date.now());
    const [next] = selectOutboxOf(getState(), selectUserId(getState()))
      .filter(({ failure }) => failure === null)
      .sort((first, second) => wait(first) - wait(second) || first.nextTryAt - second.nextTryAt);
    if (next && phase === 'idle') timer = setTimeout(send, wait(next), next);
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

import { links } from '@/constants/links';
import { reportTexts } from '@/constants/texts/reports';
import { draftOf } from '@/lib/rules/reports/draft';
import { timeUntilDue } from '@/lib/rules/reports/outbox';
import { selectUserId, type EndedSession } from '../account/slice';
import { isRestored } from '../core/persistence';
import { unsubscribeAll, watch } from '../core/watch';
import { saveDraft } from '../drafts/actions';
import { draftDiscarded } from '../drafts/slice';
import { selectWaiting, sendDueReports } from '../outbox/send';
import { selectOutboxOf } from '../outbox/slice';
import { toastShown } from '../toasts/slice';
import type { AppStore, RootState, Unsubscribe } from '../types';

/** Sends each queued report when it is due, and at once on any sign that the server can be reached again. */
function startSending(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: 'idle' | 'sending' | 'stopped' = 'idle';
  let isHurried = true;
  let hasFailed = false;

  async function send(): Promise<void> {
    const isEarly = isHurried;
    isHurried = false;
    phase = 'sending';
    // An early try earns no other, or a photo that never gets through would be sent after every check.
    if (!(await dispatch(sendDueReports(isEarly))) && !isEarly) hasFailed = true;
    if (phase === 'sending') phase = 'idle';
    plan();
  }

  function plan(): void {
    clearTimeout(timer);
    const waits = selectWaiting(getState()).map((item) => (isHurried ? 0 : timeUntilDue(item, Date.now())));
    if (waits.length === 0) isHurried = false;
    else if (phase === 'idle') timer = setTimeout(send, Math.min(...waits));
  }

  function hurry(): void {
    isHurried = true;
    hasFailed = false;
    plan();
  }

  function onRequests(requests: RootState['requests'], before: RootState['requests']): void {
    if (Object.keys(requests).some((key) => before[key]?.isPending && !requests[key]?.isPending)) hasFailed = true;
    // A read that succeeds leaves no entry.
    else if (hasFailed && Object.keys(before).some((key) => !requests[key])) hurry();
  }

  plan();
  return unsubscribeAll(
    watch(store, (state) => state.outbox.items, plan),
    watch(store, selectUserId, hurry),
    watch(store, (state) => isRestored(state.outbox), hurry),
    watch(store, (state) => state.appState.refetchCount, hurry),
    watch(store, (state) => state.requests, onRequests),
    watch(
      store,
      (state) => state.connection.isReportedOffline,
      (isOffline) => isOffline || hurry(),
    ),
    () => {
      phase = 'stopped';
      clearTimeout(timer);
    },
  );
}

export function startOutboxListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;

  // Nothing can be filed under an account that was deleted elsewhere, so her text goes back into the form.
  function returnToForm(ended: EndedSession | null): void {
    if (ended?.reason !== 'deleted') return;
    const kept = selectOutboxOf(getState(), ended.userId).filter(({ createdAt }) => createdAt >= ended.keptSince);
    for (const { payload, photos } of kept)
      dispatch(saveDraft({ key: links.newReport, values: draftOf(payload, photos) }));
    if (kept.length > 0) dispatch(toastShown({ ...reportTexts.backInForm, tone: 'warning', link: links.newReport }));
  }

  // If the app was ended just as a report was queued, its draft must not be sent as a second one.
  const areBothRestored = (state: RootState): boolean => isRestored(state.outbox) && isRestored(state.drafts);
  function dropQueuedDrafts(): void {
    for (const { draftId } of getState().outbox.items) if (draftId) dispatch(draftDiscarded(draftId));
  }

  if (areBothRestored(getState())) dropQueuedDrafts();
  return unsubscribeAll(
    watch(store, areBothRestored, dropQueuedDrafts),
    watch(store, (state) => state.account.endedSession, returnToForm),
    startSending(store),
  );
}

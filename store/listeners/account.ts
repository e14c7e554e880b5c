import { accountTexts } from '@/constants/texts/account';
import { logError } from '@/lib/device/log';
import { onAuthProblem } from '@/lib/queries/clients/privateClient';
import { loseSession, resumeDeletion, userRead } from '../account/actions';
import { privateDataWiped, selectUserId, staffDataWiped, type EndedSession } from '../account/slice';
import { pageRead } from '../core/collections/lists';
import { loadOrRetry, reload } from '../core/reads/load';
import { unsubscribeAll, watch } from '../core/watch';
import { selectOutboxOf } from '../outbox/slice';
import { myResponseList } from '../responses/actions';
import { toastShown } from '../toasts/slice';
import type { AppStore, Unsubscribe } from '../types';

/** Keeps the user's role, and which surveys they have answered, in step with the server. */
export function startAccountListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;

  function refresh(): void {
    const userId = selectUserId(getState());
    if (!userId) return;
    dispatch(resumeDeletion()).catch((error) => logError('finish deleting the account', error));
    void dispatch(loadOrRetry(userRead(userId)));
    void dispatch(loadOrRetry(pageRead(myResponseList(userId))));
  }

  function tellOf({ reason, userId }: EndedSession): void {
    const unsent = selectOutboxOf(getState(), userId).length;
    const text = reason === 'deleted' ? accountTexts.deletedElsewhere : accountTexts.expired(unsent);
    dispatch(toastShown({ text, tone: 'warning' }));
  }

  refresh();
  return unsubscribeAll(
    watch(store, selectUserId, (_userId, before) => {
      // Also when she left in another browser tab.
      if (before) dispatch(privateDataWiped());
      refresh();
    }),
    watch(store, (state) => state.appState.refetchCount, refresh),
    watch(
      store,
      (state) => state.account,
      ({ user, endedSession }, before) => {
        if (before.user && before.user !== user && before.user.role !== 'resident') dispatch(staffDataWiped());
        if (before.user && endedSession) tellOf(endedSession);
      },
    ),
    onAuthProblem(({ userId, kind }) => {
      if (userId !== selectUserId(getState())) return;
      if (kind === 'session') void dispatch(loseSession(userId, 'expired'));
      else void dispatch(reload(userRead(userId)));
    }),
  );
}

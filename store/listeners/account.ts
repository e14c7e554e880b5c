import { accountTexts } from '@/constants/texts/account';
import { onAuthProblem } from '@/lib/queries/clients/privateClient';
import { signOut, userRead } from '../account/actions';
import { myResponseList } from '../responses/actions';
import { selectUserId, staffDataWiped } from '../account/slice';
import { pageRead } from '../core/collections/lists';
import { toastShown } from '../toasts/slice';
import { load, loadOrRetry } from '../core/reads/load';
import type { AppStore, Unsubscribe } from '../types';
import { unsubscribeAll, watch } from '../core/watch';

/** Keeps the user's role, and which surveys they have answered, in step with the server. */
export function startAccountListener(store: AppStore): Unsubscribe {
  const { dispatch, getState } = store;

  function refresh(): void {
    const userId = selectUserId(getState());
    if (!userId) return;
    void dispatch(loadOrRetry(userRead(userId)));
    void dispatch(loadOrRetry(pageRead(myResponseList(userId))));
  }

  refresh();
  return unsubscribeAll(
    watch(store, selectUserId, refresh),
    watch(store, (state) => state.appState.refetchCount, refresh),
    watch(
      store,
      (state) => state.account.user,
      (_user, before) => before && before.role !== 'resident' && dispatch(staffDataWiped()),
    ),
    onAuthProblem(({ userId, kind }) => {
      if (userId !== selectUserId(getState())) return;
      if (kind === 'rights') return void dispatch(load(userRead(userId)));
      void dispatch(signOut());
      dispatch(toastShown({ text: accountTexts.signedOut, tone: 'warning' }));
    }),
  );
}

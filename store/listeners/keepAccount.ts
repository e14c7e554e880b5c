import { accountTexts } from '@/constants/texts/account';
import { watchDoubts } from '@/lib/queries/clients/privateClient';
import { signOut, userRead } from '../account/actions';
import { myResponseList } from '../account/responses';
import { selectUserId, staffDataWiped } from '../account/slice';
import { pageRead } from '../collections/lists';
import { toastShown } from '../toasts';
import { load, loadOnWaking } from '../reads/load';
import type { AppStore, Stop } from '../types';
import { stopAll, watch } from '../watch';

/** Keeps the user's role, and which surveys they have answered, in step with the server. */
export function keepAccount(store: AppStore): Stop {
  const { dispatch, getState } = store;

  function refresh(): void {
    const userId = selectUserId(getState());
    if (!userId) return;
    void dispatch(loadOnWaking(userRead(userId)));
    void dispatch(loadOnWaking(pageRead(myResponseList(userId))));
  }

  refresh();
  return stopAll(
    watch(store, selectUserId, refresh),
    watch(store, (state) => state.activity.wakeUps, refresh),
    watch(
      store,
      (state) => state.account.user,
      (_user, before) => before && before.role !== 'resident' && dispatch(staffDataWiped()),
    ),
    watchDoubts(({ userId, about }) => {
      if (userId !== selectUserId(getState())) return;
      if (about === 'rights') return void dispatch(load(userRead(userId)));
      void dispatch(signOut());
      dispatch(toastShown({ text: accountTexts.signedOut, tone: 'warning' }));
    }),
  );
}

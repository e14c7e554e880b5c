import { scheduleBackgroundTask } from '@/lib/device/backgroundTask';
import { selectUserId } from '../account/slice';
import { isRestored } from '../core/persistence';
import { selectOutboxOf } from '../outbox/slice';
import { selectHasOpenReports } from '../reports/selectors';
import type { RootState, Thunk } from '../types';
import { inTurn } from './inTurn';
import { pushChanged } from './slice';

/** Null until all that decides it has been read from storage. */
export function selectWantsBackgroundChecks(state: RootState): boolean | null {
  if (![state.push, state.account, state.reports, state.outbox].every(isRestored)) return null;
  return (
    state.push.topics.length > 0 ||
    selectHasOpenReports(state) ||
    selectOutboxOf(state, selectUserId(state)).some(({ failure }) => failure === null)
  );
}

export const syncBackgroundSchedule = (): Thunk<Promise<boolean>> =>
  inTurn('schedule background checks', async (dispatch, getState) => {
    const isWanted = selectWantsBackgroundChecks(getState());
    // A wanted task is asked for at every launch, in case the system has dropped it.
    if (isWanted === null || (!isWanted && !getState().push.isTaskScheduled)) return;
    await scheduleBackgroundTask(isWanted);
    dispatch(pushChanged({ isTaskScheduled: isWanted }));
  });

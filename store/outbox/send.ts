import { logError } from '@/lib/device/log';
import { fileReport } from '@/lib/queries/reports';
import { asFailure, refuse, type Failure } from '@/lib/rules/failure';
import { afterFailure, timeUntilDue, type OutboxItem } from '@/lib/rules/reports/outbox';
import { selectUserId } from '../account/slice';
import { writeItem } from '../core/collections/items';
import { isRestored } from '../core/persistence';
import { myReportSource } from '../reports/actions';
import type { RootState, Thunk } from '../types';
import { inTurn } from './inTurn';
import { storePhotos } from './photos';
import { itemChanged, selectOutboxOf } from './slice';

const ROUND = 'outbox/send';

/** The signed-in user's reports that are still being tried. */
export const selectWaiting = (state: RootState): OutboxItem[] =>
  selectOutboxOf(state, selectUserId(state)).filter(({ failure }) => failure === null);

/** Every step is safe to repeat, so it can be cut off anywhere. */
const attempt =
  (id: string): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const item = selectWaiting(getState()).find((waiting) => waiting.id === id);
    if (!item) return;
    const isWanted = (): boolean => getState().outbox.items.some((queued) => queued.id === id);
    const isEarly = timeUntilDue(item, Date.now()) > 0;
    const wasOffline = getState().connection.isReportedOffline;
    try {
      await dispatch(
        writeItem(myReportSource(item.ownerId), id, async () => {
          const keys = await storePhotos(item.ownerId, id, item.photos, isWanted);
          return isWanted() ? fileReport(item.ownerId, id, item.payload, keys) : refuse('gone');
        }),
      );
    } catch (error) {
      logError('send a report', error);
      const isOffline = getState().connection.isReportedOffline;
      // If the connection came back during this attempt, the item stays due.
      if (isOffline || !wasOffline)
        dispatch(itemChanged({ id, ...afterFailure(item, asFailure(error), { isOffline, isEarly }, Date.now()) }));
      return isWanted() ? asFailure(error) : undefined;
    }
  };

/** One try, due or not. Resolves to why it failed, if it did. */
export const sendReport =
  (id: string): Thunk<Promise<Failure | undefined>> =>
  (dispatch) =>
    dispatch(inTurn(id, () => dispatch(attempt(id))));

const sendEachOnce =
  (isHurried: boolean): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { until }) => {
    await until((state) => isRestored(state.outbox) && isRestored(state.account));
    const tried = new Set<string>();
    const isNext = (item: OutboxItem): boolean =>
      !tried.has(item.id) && (isHurried || timeUntilDue(item, Date.now()) === 0);
    let wasReached = true;
    for (let item; (item = selectWaiting(getState()).find(isNext));) {
      tried.add(item.id);
      if ((await dispatch(sendReport(item.id)))?.kind === 'unreachable') wasReached = false;
    }
    return wasReached;
  };

/**
 * Tries each waiting report that is due, or with `isHurried` each one, one at a time. A second caller joins the round
 * under way. Resolves to whether the server was reached every time.
 */
export const sendDueReports =
  (isHurried = false): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { inFlight }) => {
    const round = inFlight.get(ROUND) ?? dispatch(sendEachOnce(isHurried)).finally(() => inFlight.delete(ROUND));
    inFlight.set(ROUND, round);
    return round;
  };

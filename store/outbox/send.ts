import { logError } from '@/lib/device/log';
import { readKeptPhoto } from '@/lib/device/photoFiles';
import { uploadReportPhoto } from '@/lib/queries/reportPhotos';
import { fileReport } from '@/lib/queries/reports';
import { asFailure, refuse } from '@/lib/rules/failure';
import { afterFailure, timeUntilDue, type OutboxItem } from '@/lib/rules/reports/outbox';
import { photoKey } from '@/lib/rules/reports/report';
import { selectUserId } from '../account/slice';
import { myReportSource } from '../reports/actions';
import { writeItem } from '../core/collections/items';
import { isRestored } from '../core/persistence';
import type { Thunk } from '../types';
import { itemChanged, photoKeysOf, selectOutboxOf } from './slice';

const ROUND = 'outbox/send';

const uploadPhotos =
  ({ id, ownerId, photos }: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch) => {
    for (const [index, { name, isUploaded }] of photos.entries()) {
      if (isUploaded) continue;
      const bytes = await readKeptPhoto(name).catch((error) => refuse('photo_missing', error));
      await uploadReportPhoto(ownerId, photoKey(ownerId, id, name), bytes);
      dispatch(itemChanged({ id, photos: photos.map((photo, other) => ({ ...photo, isUploaded: other <= index })) }));
    }
  };

/** One attempt. Every step is safe to repeat, so it can be cut off anywhere. */
const sendItem =
  (item: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch, getState, { inFlight }) => {
    const { id, ownerId } = item;
    const isStored = (await inFlight.get(id)) ?? true;
    if (!isStored) return;
    const wasOffline = getState().connection.isReportedOffline;
    try {
      await dispatch(
        writeItem(myReportSource(ownerId), id, async () => {
          await dispatch(uploadPhotos(item));
          return fileReport(ownerId, id, item.payload, photoKeysOf(item));
        }),
      );
    } catch (error) {
      logError('send a report', error);
      const isOffline = getState().connection.isReportedOffline;
      // If the connection came back during this attempt, the item stays due.
      if (wasOffline && !isOffline) return;
      dispatch(itemChanged({ id, ...afterFailure(item, asFailure(error), isOffline, Date.now()) }));
    }
  };

const sendEachOnce =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { until }) => {
    await until((state) => isRestored(state.outbox) && isRestored(state.account));
    const tried = new Set<string>();
    for (;;) {
      const item = selectOutboxOf(getState(), selectUserId(getState())).find(
        (queued) => queued.failure === null && !tried.has(queued.id) && timeUntilDue(queued, Date.now()) === 0,
      );
      if (!item) return true;
      tried.add(item.id);
      await dispatch(sendItem(item));
    }
  };

/** Tries each of the signed-in user's reports that is due, one at a time. A second caller joins the round under way. */
export const sendDueReports =
  (): Thunk<Promise<unknown>> =>
  (dispatch, _getState, { inFlight }) => {
    const round = inFlight.get(ROUND) ?? dispatch(sendEachOnce()).finally(() => inFlight.delete(ROUND));
    inFlight.set(ROUND, round);
    return round;
  };

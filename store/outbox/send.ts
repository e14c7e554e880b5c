import { readKeptPhoto } from '@/lib/device/photoFiles';
import { uploadReportPhoto } from '@/lib/queries/reportPhotos';
import { fileReport } from '@/lib/queries/reports';
import { asFailure, refuse } from '@/lib/rules/failure';
import { afterFailure, type OutboxItem } from '@/lib/rules/reports/outbox';
import { photoKey } from '@/lib/rules/reports/report';
import { myReportSource } from '../account/reports';
import { writeItem } from '../collections/items';
import type { Thunk } from '../types';
import { itemChanged, photoKeysOf } from './slice';

const uploadPhotos =
  ({ id, ownerId, photos }: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch) => {
    for (const [index, { name, isUploaded }] of photos.entries()) {
      if (isUploaded) continue;
      const bytes = await readKeptPhoto(name).catch(() => refuse('photo_missing'));
      await uploadReportPhoto(ownerId, photoKey(ownerId, id, name), bytes);
      dispatch(itemChanged({ id, photos: photos.map((photo, other) => ({ ...photo, isUploaded: other <= index })) }));
    }
  };

/** One attempt. Every step is safe to repeat, so it can be cut off anywhere. */
export const sendItem =
  (item: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch, getState, { flights }) => {
    const { id, ownerId } = item;
    const isStored = (await flights.get(id)) ?? true;
    if (!isStored) return;
    const wasOffline = getState().activity.isReportedOffline;
    try {
      await dispatch(
        writeItem(myReportSource(ownerId), id, async () => {
          await dispatch(uploadPhotos(item));
          return fileReport(ownerId, id, item.payload, photoKeysOf(item));
        }),
      );
    } catch (error) {
      const isOffline = getState().activity.isReportedOffline;
      // If the connection came back during this attempt, the item stays due.
      if (wasOffline && !isOffline) return;
      dispatch(itemChanged({ id, ...afterFailure(item, asFailure(error), isOffline, Date.now()) }));
    }
  };

import { newId } from '@/lib/device/ids';
import { dropKeptPhoto, keepPhoto } from '@/lib/device/photoFiles';
import { refuse } from '@/lib/rules/failure';
import { fieldsOf, type ReportDraft } from '@/lib/rules/reports/draft';
import { OUTBOX_SIZE, type OutboxItem } from '@/lib/rules/reports/outbox';
import { isRestored } from '../core/persistence';
import type { Thunk } from '../types';
import { itemDiscarded, itemQueued } from './slice';

/** Resolves to whether it was stored. The sender waits for the same answer, so a report turned down is never filed. */
const addToOutbox =
  (item: OutboxItem): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { saveNow, inFlight }) => {
    dispatch(itemQueued(item));
    const storing = saveNow().then((failed) => !failed.has('outbox'));
    inFlight.set(item.id, storing);
    const isStored = await storing;
    if (!isStored) dispatch(itemDiscarded(item));
    inFlight.delete(item.id);
    return isStored;
  };

/** Resolves only once the report and its photos are safely on the phone. */
export const queueReport =
  (id: string, ownerId: string, draft: ReportDraft): Thunk<Promise<void>> =>
  async (dispatch, getState, { until }) => {
    const files = draft.photos.flatMap((photo) => ('uri' in photo ? { name: newId(), uri: photo.uri } : []));
    const item: OutboxItem = {
      id,
      ownerId,
      payload: fieldsOf(draft),
      photos: files.map(({ name }) => ({ name, isUploaded: false })),
      attempts: 0,
      nextTryAt: 0,
      failure: null,
      createdAt: Date.now(),
    };

    await until((state) => isRestored(state.outbox));
    if (getState().outbox.items.length >= OUTBOX_SIZE) refuse('outbox_full');
    const copies = await Promise.allSettled(files.map(({ name, uri }) => keepPhoto(name, uri)));
    if (copies.every(({ status }) => status === 'fulfilled') && (await dispatch(addToOutbox(item)))) return;
    await Promise.allSettled(files.map(({ name }) => dropKeptPhoto(name)));
    refuse('not_stored');
  };

import { links } from '@/constants/links';
import { newId } from '@/lib/device/ids';
import { refuse } from '@/lib/rules/failure';
import { fieldsOf, type ReportDraft } from '@/lib/rules/reports/draft';
import { OUTBOX_SIZE, type OutboxItem } from '@/lib/rules/reports/outbox';
import { isRestored } from '../core/persistence';
import { selectDraft } from '../drafts/actions';
import type { RootState, Thunk } from '../types';
import { inTurn } from './inTurn';
import { readPhotoNamed } from './photos';
import { cleanupDone, itemDiscarded, itemQueued } from './slice';

/** The item that the form's draft has already become, if the app was ended just as it was queued. */
export function selectQueuedDraft(state: RootState): OutboxItem | undefined {
  const draft = selectDraft(state, links.newReport);
  return draft && state.outbox.items.find(({ draftId }) => draftId === draft.id);
}

/** Resolves to the report's id, and only once it is safely on the phone. */
export const queueReport =
  (ownerId: string, draft: ReportDraft): Thunk<Promise<string>> =>
  async (dispatch, getState, { until, saveNow }) => {
    const item: OutboxItem = {
      id: newId(),
      ownerId,
      payload: fieldsOf(draft),
      photos: draft.photos,
      draftId: selectDraft(getState(), links.newReport)?.id,
      attempts: 0,
      nextTryAt: 0,
      failure: null,
      createdAt: Date.now(),
    };
    await until((state) => isRestored(state.outbox));
    if (getState().outbox.items.length >= OUTBOX_SIZE) refuse('outbox_full');
    // A missing photo is found out now, while she can still take it off the form.
    for (const name of draft.photos) await readPhotoNamed(name);
    // So that the draft on disk is the one that the item names.
    await saveNow();

    // The sender waits for its turn, so a report that is turned down here is never filed.
    return dispatch(
      inTurn(item.id, async () => {
        dispatch(itemQueued(item));
        if (!(await saveNow()).has('outbox')) return item.id;
        dispatch(itemDiscarded(item));
        dispatch(cleanupDone(item.id));
        return refuse('not_stored');
      }),
    );
  };

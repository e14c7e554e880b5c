import { nanoid } from '@reduxjs/toolkit';
import { asStored, type StoredDraft } from '@/lib/rules/drafts/draft';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import { selectUserId } from '../account/slice';
import type { RootState, Thunk } from '../types';
import { draftSaved, selectDraftsOf } from './slice';

/** The latest draft of that form, of whoever is using the app. */
export const selectDraft = (state: RootState, key: string | undefined): StoredDraft | undefined =>
  selectDraftsOf(state, selectUserId(state))
    .filter((draft) => draft.key === key)
    .at(-1);

/** Returns the new draft's id, or null if there is no room. No other draft is ever dropped to make room. */
export const saveDraft =
  (content: Pick<StoredDraft, 'key' | 'values' | 'data'>, replacedId?: string): Thunk<string | null> =>
  (dispatch, getState) => {
    const { items } = getState().drafts;
    const ownerId = items.find(({ id }) => id === replacedId)?.ownerId ?? selectUserId(getState());
    const draft = { id: nanoid(), ...asStored(content), ownerId, savedAt: Date.now() };
    if (!withinStorageBudget([...items.filter(({ id }) => id !== replacedId), draft]).includes(draft)) return null;
    dispatch(draftSaved({ draft, replacedId }));
    return draft.id;
  };

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { draftSchema, needsNoAccount, type StoredDraft } from '@/lib/rules/drafts/draft';
import { accountDeleted, sessionEnded, signedOut, userChanged } from '../account/slice';
import type { StoredFormat } from '../core/storedFormat';

/** What has been typed into forms and not yet sent, the latest last. */
type DraftState = { items: StoredDraft[] };

const draftSlice = createSlice({
  name: 'drafts',
  initialState: { items: [] } as DraftState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ draft: StoredDraft; replacedId?: string }>) {
      state.items = [...state.items.filter(({ id }) => id !== payload.replacedId), payload.draft];
    },
    draftDiscarded(state, { payload: discardedId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== discardedId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, (state, { payload: user }) => {
        for (const draft of state.items) draft.ownerId ??= user?.id ?? null;
      })
      // After a session has merely expired, its drafts wait unseen for their owner.
      .addCase(sessionEnded, (state, { payload: ended }) => {
        if (ended.reason !== 'deleted') return;
        for (const draft of state.items)
          if (draft.ownerId === ended.userId && draft.savedAt >= ended.keptSince && needsNoAccount(draft))
            draft.ownerId = null;
      })
      .addMatcher(isAnyOf(signedOut, accountDeleted), (state, { payload: userId }) => {
        state.items = state.items.filter(({ ownerId }) => ownerId !== userId);
      }),
});

const format: StoredFormat<DraftState> = {
  version: 1,
  kind: 'record',
  schema: v.object({ items: v.array(draftSchema) }),
};

export const { draftSaved, draftDiscarded } = draftSlice.actions;

export const selectDraftsOf = ({ drafts }: { drafts: DraftState }, userId: string | null): StoredDraft[] =>
  drafts.items.filter(({ ownerId }) => ownerId === userId);

export const draftSlices = { drafts: { ...draftSlice, format } };

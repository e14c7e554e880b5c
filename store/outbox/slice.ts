import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { outboxItemSchema, type OutboxItem } from '@/lib/rules/reports/outbox';
import { photoKey } from '@/lib/rules/reports/report';
import { accountDeleted } from '../account/slice';
import { photosReleased, reports } from '../reports/slice';
import type { StoredFormat } from '../core/storedFormat';

type OutboxState = {
  items: OutboxItem[];
  /** Keys of files that may be left in Storage without a report, until their owner can remove them. */
  unusedPhotoKeys: string[];
};

const initialState: OutboxState = { items: [], unusedPhotoKeys: [] };

export const photoKeysOf = ({ id, ownerId, photos }: OutboxItem): string[] =>
  photos.map(({ name }) => photoKey(ownerId, id, name));

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<OutboxItem>) {
      state.items.push(payload);
    },
    itemChanged(state, { payload }: PayloadAction<Partial<OutboxItem> & { id: string }>) {
      Object.assign(state.items.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    itemDiscarded(state, { payload }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter(({ id }) => id !== payload.id);
      state.unusedPhotoKeys.push(...photoKeysOf(payload));
    },
    backoffReset(state) {
      for (const item of state.items) item.nextTryAt = 0;
    },
    unusedPhotosRemoved(state, { payload: keys }: PayloadAction<string[]>) {
      // One entry each: a key released again during its removal must be removed again.
      for (const key of keys)
        if (state.unusedPhotoKeys.includes(key)) state.unusedPhotoKeys.splice(state.unusedPhotoKeys.indexOf(key), 1);
    },
  },
  extraReducers: (builder) =>
    builder
      // A sent item leaves only this way: any read that shows the id proves that the report was filed.
      .addCase(reports.delivered, (state, { payload }) => {
        const unsent = state.items.filter((item) => !payload.items.some(({ id }) => id === item.id));
        if (unsent.length < state.items.length) state.items = unsent;
      })
      .addCase(photosReleased, (state, { payload: keys }) => {
        state.unusedPhotoKeys.push(...keys);
      })
      .addCase(accountDeleted, (state, { payload: userId }) => {
        state.items = state.items.filter(({ ownerId }) => ownerId !== userId);
        state.unusedPhotoKeys = state.unusedPhotoKeys.filter((key) => !key.startsWith(userId));
      }),
});

const format: StoredFormat<OutboxState> = {
  version: 2,
  kind: 'record',
  migrations: { 2: ({ items, litter }: { items: unknown; litter: unknown }) => ({ items, unusedPhotoKeys: litter }) },
  schema: v.object({ items: v.array(outboxItemSchema), unusedPhotoKeys: v.array(v.string()) }),
};

export const { itemQueued, itemChanged, itemDiscarded, backoffReset, unusedPhotosRemoved } = outboxSlice.actions;

export const itemRetried = (id: string): ReturnType<typeof itemChanged> =>
  itemChanged({ id, attempts: 0, nextTryAt: 0, failure: null });

export const selectOutboxOf = ({ outbox }: { outbox: OutboxState }, userId: string | null): OutboxItem[] =>
  outbox.items.filter(({ ownerId }) => ownerId === userId);

export const outboxSlices = { outbox: { ...outboxSlice, format } };

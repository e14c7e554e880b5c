import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { cleanupSchema, outboxItemSchema, type Cleanup, type OutboxItem } from '@/lib/rules/reports/outbox';
import { photoName } from '@/lib/rules/reports/report';
import { accountDeleted } from '../account/slice';
import type { StoredFormat } from '../core/storedFormat';
import { reports } from '../reports/slice';
import { pickerVisit } from './pickerVisit';

type OutboxState = { items: OutboxItem[]; cleanups: Cleanup[] };

const initialState: OutboxState = { items: [], cleanups: [] };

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
    itemDiscarded(state, { payload: { id, ownerId, photos } }: PayloadAction<OutboxItem>) {
      state.items = state.items.filter((item) => item.id !== id);
      // It may have been filed by a try whose reply was lost.
      state.cleanups.push({ id, ownerId, reportId: id, photos, deletesReport: true });
    },
    cleanupPlanned(state, { payload }: PayloadAction<Cleanup>) {
      state.cleanups = [...state.cleanups.filter(({ id }) => id !== payload.id), payload];
    },
    cleanupDone(state, { payload: doneId }: PayloadAction<string>) {
      state.cleanups = state.cleanups.filter(({ id }) => id !== doneId);
    },
  },
  extraReducers: (builder) =>
    builder
      // A sent item leaves only this way: any read that shows the id proves that the report was filed.
      .addCase(reports.delivered, (state, { payload }) => {
        const unsent = state.items.filter((item) => !payload.items.some(({ id }) => id === item.id));
        if (unsent.length < state.items.length) state.items = unsent;
      })
      .addCase(accountDeleted, (state, { payload: userId }) => {
        state.items = state.items.filter(({ ownerId }) => ownerId !== userId);
        state.cleanups = state.cleanups.filter(({ ownerId }) => ownerId !== userId);
      }),
});

type Version2 = { items: { photos: { name: string }[] }[]; unusedPhotoKeys: string[] };

const format: StoredFormat<OutboxState> = {
  version: 3,
  kind: 'record',
  migrations: {
    2: ({ items, litter }: { items: unknown; litter: unknown }) => ({ items, unusedPhotoKeys: litter }),
    3: ({ items, unusedPhotoKeys }: Version2) => ({
      items: items.map((item) => ({ ...item, photos: item.photos.map(({ name }) => name) })),
      cleanups: [...new Set(unusedPhotoKeys)].map((key) => {
        const [ownerId, reportId] = key.split('/');
        return { id: key, ownerId, reportId, photos: [photoName(key)], deletesReport: false };
      }),
    }),
  },
  schema: v.object({ items: v.array(outboxItemSchema), cleanups: v.array(cleanupSchema) }),
};

export const { itemQueued, itemChanged, itemDiscarded, cleanupPlanned, cleanupDone } = outboxSlice.actions;

export const itemRetried = (id: string): ReturnType<typeof itemChanged> =>
  itemChanged({ id, attempts: 0, nextTryAt: 0, failure: null });

export const selectOutboxOf = ({ outbox }: { outbox: OutboxState }, userId: string | null): OutboxItem[] =>
  outbox.items.filter(({ ownerId }) => ownerId === userId);

export const outboxSlices = { outbox: { ...outboxSlice, format }, pickerVisit };

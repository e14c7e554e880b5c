import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { outboxItemSchema, type OutboxItem } from '@/lib/rules/reports/outbox';
import { photoKey } from '@/lib/rules/reports/report';
import { reports } from '../account/collections';
import type { SavedFormat } from '../persistence/persisted';

export type OutboxState = {
  items: OutboxItem[];
  /** Keys of files that may be left in Storage without a report, until their owner can remove them. */
  litter: string[];
};

const initialState: OutboxState = { items: [], litter: [] };

export const photoKeysOf = ({ id, ownerId, photos }: OutboxItem): string[] =>
  photos.map(({ name }) => photoKey(ownerId, id, name));

export const outboxSlice = createSlice({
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
      state.litter.push(...photoKeysOf(payload));
    },
    pausesEnded(state) {
      for (const item of state.items) item.nextTryAt = 0;
    },
    photosAbandoned(state, { payload: keys }: PayloadAction<string[]>) {
      state.litter.push(...keys);
    },
    litterCleared(state, { payload: keys }: PayloadAction<string[]>) {
      // One entry each: a key abandoned again while it was being cleared needs another look.
      for (const key of keys) if (state.litter.includes(key)) state.litter.splice(state.litter.indexOf(key), 1);
    },
    ownerForgotten(state, { payload: userId }: PayloadAction<string>) {
      state.items = state.items.filter(({ ownerId }) => ownerId !== userId);
      state.litter = state.litter.filter((key) => !key.startsWith(userId));
    },
  },
  extraReducers: (builder) =>
    // The one way out by success: any read that shows the id proves that the report was filed.
    builder.addCase(reports.delivered, (state, { payload }) => {
      const unsent = state.items.filter((item) => !payload.items.some(({ id }) => id === item.id));
      if (unsent.length < state.items.length) state.items = unsent;
    }),
});

export const outboxFormat: SavedFormat<OutboxState> = {
  version: 1,
  kind: 'record',
  schema: v.object({ items: v.array(outboxItemSchema), litter: v.array(v.string()) }),
};

export const { itemQueued, itemChanged, itemDiscarded, pausesEnded, photosAbandoned, litterCleared, ownerForgotten } =
  outboxSlice.actions;

export const itemRetried = (id: string): ReturnType<typeof itemChanged> =>
  itemChanged({ id, attempts: 0, nextTryAt: 0, failure: null });

export const selectOutboxOf = ({ outbox }: { outbox: OutboxState }, userId: string | null): OutboxItem[] =>
  outbox.items.filter(({ ownerId }) => ownerId === userId);

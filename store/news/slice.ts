import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { allNews } from '@/lib/rules/news/listings';
import { newsItemSchema } from '@/lib/rules/news/newsItem';
import { bodySchema, type Body } from '@/lib/rules/richText/body';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import { createPersistedCollection } from '../core/collections/createCollection';
import { fromVersion1 } from '../core/collections/fromVersion1';
import type { StoredFormat } from '../core/storedFormat';

export const news = createPersistedCollection('news', {
  schema: newsItemSchema,
  keptLists: [allNews],
  version: 2,
  migrations: { 2: fromVersion1({}) },
});

type BodiesState = { bodies: Body[] };

// Long texts have a storage key of their own.
const bodiesSlice = createSlice({
  name: 'newsBodies',
  initialState: { bodies: [] } as BodiesState,
  reducers: {
    /** When storage is full, the least recently fetched are dropped, except those on the dashboard. */
    newsBodyArrived(state, { payload: { body, pinnedIds } }: PayloadAction<{ body: Body; pinnedIds: string[] }>) {
      const newestFirst = [body, ...state.bodies.filter(({ id }) => id !== body.id)];
      const pinned = newestFirst.filter(({ id }) => id === body.id || pinnedIds.includes(id));
      state.bodies = withinStorageBudget([...new Set([...pinned, ...newestFirst])]);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(news.delivered, (state, { payload: { withdrawnIds = [], goneId } }) => {
      const remaining = state.bodies.filter(({ id }) => id !== goneId && !withdrawnIds.includes(id));
      if (remaining.length < state.bodies.length) state.bodies = remaining;
    }),
});

const format: StoredFormat<BodiesState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({ bodies: v.array(bodySchema) }),
};

export const { newsBodyArrived } = bodiesSlice.actions;

export const newsSlices = { news, newsBodies: { ...bodiesSlice, format } };

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { bodySchema, type Body } from '@/lib/rules/richText/body';
import { withinStorageBudget } from '@/lib/rules/storageBudget';
import type { SavedFormat } from '../persistence/persisted';
import { news } from './collections';

/** Long texts have keys of their own, which are read after the first screen is up. */
export type BodiesState = { bodies: Body[]; checkedAt: number | null };

const initialState: BodiesState = { bodies: [], checkedAt: null };

export const newsBodiesSlice = createSlice({
  name: 'newsBodies',
  initialState,
  reducers: {
    /** The longest unfetched make room, but never those on the dashboard. */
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

export const declarationSlice = createSlice({
  name: 'declaration',
  initialState,
  reducers: { declarationArrived: (_state, { payload }: PayloadAction<BodiesState>) => payload },
});

export const bodiesFormat: SavedFormat<BodiesState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({ bodies: v.array(bodySchema), checkedAt: v.nullable(v.number()) }),
};

export const { newsBodyArrived } = newsBodiesSlice.actions;
export const { declarationArrived } = declarationSlice.actions;

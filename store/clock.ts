import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { SavedFormat } from './persistence/persisted';

/** `offset` is how far the server's clock is ahead of the phone's. */
export type ClockState = { phoneTime: number; offset: number };

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ phoneTime: Date.now(), offset: 0 }),
  reducers: {
    clockTicked(state, { payload: phoneTime }: PayloadAction<number>) {
      state.phoneTime = phoneTime;
    },
    clockCorrected(state, { payload }: PayloadAction<{ phoneTime: number; serverTime: number }>) {
      state.phoneTime = payload.phoneTime;
      state.offset = payload.serverTime - payload.phoneTime;
    },
  },
});

export const clockFormat: SavedFormat<ClockState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({ offset: v.number() }),
  pick: ({ offset }) => ({ offset }),
};

export const { clockTicked, clockCorrected } = clockSlice.actions;

export const selectNow = ({ clock }: { clock: ClockState }): number => clock.phoneTime + clock.offset;

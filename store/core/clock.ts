import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredFormat } from './storedFormat';

/** `offset` is how far the server's clock is ahead of the phone's. */
type ClockState = { phoneTime: number; offset: number };

const clockSlice = createSlice({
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

const format: StoredFormat<ClockState> = {
  version: 1,
  kind: 'cache',
  schema: v.object({ offset: v.number() }),
  pick: ({ offset }) => ({ offset }),
};

export const clock = { ...clockSlice, format };
export const { clockTicked, clockCorrected } = clockSlice.actions;

export const selectNow = (state: { clock: ClockState }): number => state.clock.phoneTime + state.clock.offset;

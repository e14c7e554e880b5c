import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { StoredFormat } from './storedFormat';

/** `offset` is how far the server's clock is ahead of the phone's. `serverTime` is the last time that it told. */
type ClockState = { phoneTime: number; offset: number; serverTime: number };

const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ phoneTime: Date.now(), offset: 0, serverTime: 0 }),
  reducers: {
    clockTicked(state, { payload: phoneTime }: PayloadAction<number>) {
      state.phoneTime = phoneTime;
    },
    clockCorrected(state, { payload }: PayloadAction<{ phoneTime: number; serverTime: number }>) {
      state.phoneTime = payload.phoneTime;
      state.serverTime = payload.serverTime;
      state.offset = payload.serverTime - payload.phoneTime;
    },
  },
});

const format: StoredFormat<ClockState> = {
  version: 2,
  kind: 'cache',
  schema: v.object({ offset: v.number(), serverTime: v.number() }),
  migrations: { 2: (previous: object) => ({ ...previous, serverTime: 0 }) },
  pick: ({ offset, serverTime }) => ({ offset, serverTime }),
};

export const clock = { ...clockSlice, format };
export const { clockTicked, clockCorrected } = clockSlice.actions;

/** Never before the server's last reply, however the phone's clock has been set since. */
export const selectNow = ({ clock }: { clock: ClockState }): number =>
  Math.max(clock.phoneTime + clock.offset, clock.serverTime);

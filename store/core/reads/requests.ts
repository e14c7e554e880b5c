import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadFailure } from '@/lib/rules/freshness';

type Request = { isPending: boolean; isSlow: boolean; failure: ReadFailure | null; failuresInARow: number };

/** Never stored. A read that succeeded leaves no entry. */
type RequestsState = Partial<Record<string, Request>>;

const initialState: RequestsState = {};

export const requestsSlice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    readStarted(state, { payload: key }: PayloadAction<string>) {
      state[key] = { failure: null, failuresInARow: 0, ...state[key], isPending: true, isSlow: false };
    },
    readSlowed(state, { payload: key }: PayloadAction<string>) {
      if (state[key]) state[key].isSlow = true;
    },
    readSucceeded(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
    readFailed(state, { payload: { key, failure } }: PayloadAction<{ key: string; failure: ReadFailure }>) {
      state[key] = { isPending: false, isSlow: false, failure, failuresInARow: (state[key]?.failuresInARow ?? 0) + 1 };
    },
  },
});

export const { readStarted, readSlowed, readSucceeded, readFailed } = requestsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadFailure } from '@/lib/rules/freshness';
import { readFailed, readSucceeded } from './reads/requests';

/** The key of the read that an open app repeats. It keeps every screen current, so its failure is theirs too. */
export const REGULAR_CHECK = 'dashboard';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What the system says. */
    isReportedOffline: false,
    /** What the system says, unless the server has responded since. */
    isOffline: false,
    /** How the regular check last failed, unless any read has succeeded since. */
    checkFailure: null as ReadFailure | null,
  },
  reducers: {
    connectionReported(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isOffline = state.isReportedOffline = !isConnected;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(readSucceeded, (state) => {
        state.isOffline = false;
        state.checkFailure = null;
      })
      .addCase(readFailed, (state, { payload }) => {
        state.isOffline = state.isReportedOffline && payload.failure === 'unreachable';
        if (payload.key === REGULAR_CHECK) state.checkFailure = payload.failure;
      }),
});

export const { connectionReported } = connectionSlice.actions;

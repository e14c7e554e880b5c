import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readFailed, readSucceeded } from './reads/requests';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What the system says. */
    isReportedOffline: false,
    /** What the system says, unless the server has responded since. */
    isOffline: false,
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
      })
      .addCase(readFailed, (state, { payload }) => {
        state.isOffline = state.isReportedOffline && payload.failure === 'unreachable';
      }),
});

export const { connectionReported } = connectionSlice.actions;

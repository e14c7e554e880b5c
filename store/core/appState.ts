import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const appStateSlice = createSlice({
  name: 'appState',
  initialState: {
    isInForeground: true,
    /** Raised on foreground and reconnect. Whatever is on screen then reads again. */
    wakeUpCount: 0,
    /** Raised then too, and by Refresh and Retry. A picture or a report that failed then tries again. */
    refetchCount: 0,
    /** Pictures wait meanwhile, or on a thin link they would take the texts' share. */
    isFetchingAhead: false,
  },
  reducers: {
    foregroundChanged(state, { payload: isInForeground }: PayloadAction<boolean>) {
      state.isInForeground = isInForeground;
    },
    refetchRequested(state) {
      state.wakeUpCount += 1;
      state.refetchCount += 1;
    },
    retryRequested(state) {
      state.refetchCount += 1;
    },
    fetchingAheadChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFetchingAhead = payload;
    },
  },
});

export const { foregroundChanged, refetchRequested, retryRequested, fetchingAheadChanged } = appStateSlice.actions;

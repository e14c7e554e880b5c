import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const appStateSlice = createSlice({
  name: 'appState',
  initialState: {
    isInForeground: true,
    /** Raised on foreground, reconnect and push. Whatever is on screen then reads again. */
    refetchCount: 0,
  },
  reducers: {
    foregroundChanged(state, { payload: isInForeground }: PayloadAction<boolean>) {
      state.isInForeground = isInForeground;
    },
    refetchRequested(state) {
      state.refetchCount += 1;
    },
  },
});

export const { foregroundChanged, refetchRequested } = appStateSlice.actions;

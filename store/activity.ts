import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readFailed, readSucceeded } from './reads/requests';

const initialState = {
  isFirstScreenUp: false,
  /** Here, since the dashboard is mounted anew when the navigators arrive. */
  areAlertsUnfolded: false,
  isInForeground: true,
  /** What the system says. */
  isReportedOffline: false,
  /** What the system says, unless the server has answered since. */
  isOffline: false,
  /** Counts the moments at which whatever is on screen should look again. */
  wakeUps: 0,
  /** Lower layers never navigate: they leave a link here for app/ to take. */
  pendingLink: null as string | null,
};

export type ActivityState = typeof initialState;

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    firstScreenShown(state) {
      state.isFirstScreenUp = true;
    },
    alertsFoldToggled(state) {
      state.areAlertsUnfolded = !state.areAlertsUnfolded;
    },
    foregroundChanged(state, { payload: isInForeground }: PayloadAction<boolean>) {
      state.isInForeground = isInForeground;
    },
    connectionReported(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isOffline = state.isReportedOffline = !isConnected;
    },
    linkRequested(state, { payload }: PayloadAction<string>) {
      state.pendingLink = payload;
      // She has seen enough to tap, so the rest of the app must not wait for the dashboard.
      state.isFirstScreenUp = true;
    },
    linkTaken(state) {
      state.pendingLink = null;
    },
    wokeUp(state) {
      state.wakeUps += 1;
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

export const {
  firstScreenShown,
  alertsFoldToggled,
  foregroundChanged,
  connectionReported,
  linkRequested,
  linkTaken,
  wokeUp,
} = activitySlice.actions;

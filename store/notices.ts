import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { privateDataWiped } from './account/slice';

export type ToastMessage = {
  text: string;
  tone: 'good' | 'warning' | 'critical' | 'info';
  title?: string;
  link?: string;
};

/** What lower layers leave for app/ to take. */
export type NoticesState = { toasts: ToastMessage[]; pendingLink: string | null };

const initialState: NoticesState = { toasts: [], pendingLink: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    /** One with a link is news, and waits its turn. Any other answers the last tap, and replaces the answer before it. */
    toastShown(state, { payload }: PayloadAction<ToastMessage>) {
      state.toasts = payload.link ? [...state.toasts, payload] : [payload, ...state.toasts.filter(({ link }) => link)];
    },
    toastClosed(state) {
      state.toasts.shift();
    },
    linkRequested(state, { payload }: PayloadAction<string>) {
      state.pendingLink = payload;
    },
    linkTaken(state) {
      state.pendingLink = null;
    },
  },
  // A waiting banner may quote a reply to the last user's report.
  extraReducers: (builder) => builder.addCase(privateDataWiped, () => initialState),
});

export const { toastShown, toastClosed, linkRequested, linkTaken } = noticesSlice.actions;

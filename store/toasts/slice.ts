import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { privateDataWiped } from '../account/slice';

export type ToastMessage = {
  text: string;
  tone: 'good' | 'warning' | 'critical' | 'info';
  title?: string;
  link?: string;
};

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as ToastMessage[],
  reducers: {
    /** One with a link is news, and waits its turn. Any other answers the last tap, and replaces the answer before it. */
    toastShown: (toasts, { payload }: PayloadAction<ToastMessage>) =>
      payload.link ? [...toasts, payload] : [payload, ...toasts.filter(({ link }) => link)],
    toastClosed: (toasts) => toasts.slice(1),
  },
  // A waiting banner may quote a reply to the last user's report.
  extraReducers: (builder) => builder.addCase(privateDataWiped, () => []),
});

export const { toastShown, toastClosed } = toastsSlice.actions;

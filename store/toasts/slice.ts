import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { privateDataWiped } from '../account/slice';

const URGENT_AT_ONCE = 3;

/** One with a link is news. Any other is feedback on the last tap. */
export type ToastMessage = {
  text: string;
  tone: 'good' | 'warning' | 'critical' | 'info';
  title?: string;
  /** Spoken, but not shown. */
  subtitle?: string;
  link?: string;
  isUrgent?: boolean;
};

const without = (toasts: ToastMessage[], link?: string): ToastMessage[] =>
  toasts.filter((toast) => toast.link !== link);

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as ToastMessage[],
  reducers: {
    /** Replaces the one with the same link, so there is one for each item and one for feedback. */
    toastShown: (toasts, { payload }: PayloadAction<ToastMessage>) => [...without(toasts, payload.link), payload],
    toastClosed: (toasts, { payload: link }: PayloadAction<string | undefined>) => without(toasts, link),
  },
  // A waiting banner may quote a reply to the last user's report.
  extraReducers: (builder) => builder.addCase(privateDataWiped, (toasts) => toasts.filter(({ isUrgent }) => isUrgent)),
});

/** The newest urgent ones, alarms before all-clears, and the feedback show at once. Other news waits, and takes turns. */
export const selectVisibleToasts = createSelector([(state: { toasts: ToastMessage[] }) => state.toasts], (toasts) => {
  const urgent = toasts
    .filter(({ isUrgent }) => isUrgent)
    .reverse()
    .sort((first, second) => Number(second.tone === 'critical') - Number(first.tone === 'critical'));
  const atOnce = [...urgent.slice(0, URGENT_AT_ONCE), ...toasts.filter(({ link }) => !link)];
  return atOnce.length > 0 ? atOnce : toasts.slice(0, 1);
});

export const { toastShown, toastClosed } = toastsSlice.actions;

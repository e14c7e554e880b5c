import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { links } from '@/constants/links';
import { notificationTexts } from '@/constants/texts/notifications';
import { dotted } from '@/lib/rules/phrases';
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

const isAlarm = ({ isUrgent, tone }: ToastMessage): boolean => !!isUrgent && tone === 'critical';

/** The older alarms, when there are too many for each to have a banner of its own. */
function crowdedOut(toasts: ToastMessage[]): ToastMessage[] {
  const alarms = toasts.filter(isAlarm).reverse();
  return alarms.length > URGENT_AT_ONCE ? alarms.slice(URGENT_AT_ONCE - 1) : [];
}

const sharedBanner = (alarms: ToastMessage[]): ToastMessage => ({
  title: notificationTexts.moreCritical(alarms.length),
  text: dotted(...alarms.map(({ title }) => title)),
  tone: 'critical',
  link: links.alerts,
});

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as ToastMessage[],
  reducers: {
    /** Replaces the one with the same link, so there is one for each item and one for feedback. */
    toastShown: (toasts, { payload }: PayloadAction<ToastMessage>) => [
      ...toasts.filter(({ link }) => link !== payload.link),
      payload,
    ],
    toastClosed(toasts, { payload: link }: PayloadAction<string | undefined>) {
      const closed = link === links.alerts ? crowdedOut(toasts).map((toast) => toast.link) : [link];
      return toasts.filter((toast) => !closed.includes(toast.link));
    },
  },
  // A waiting banner may quote a reply to the last user's report.
  extraReducers: (builder) => builder.addCase(privateDataWiped, (toasts) => toasts.filter(({ isUrgent }) => isUrgent)),
});

/** Every alarm and the feedback show at once, and all-clears as far as there is room. Other news waits, and takes turns. */
export const selectVisibleToasts = createSelector([(state: { toasts: ToastMessage[] }) => state.toasts], (toasts) => {
  const newest = toasts.filter(({ isUrgent }) => isUrgent).reverse();
  const crowd = crowdedOut(toasts);
  const urgent = [
    ...newest.filter((toast) => isAlarm(toast) && !crowd.includes(toast)),
    ...(crowd.length > 0 ? [sharedBanner(crowd)] : []),
    ...newest.filter((toast) => !isAlarm(toast)),
  ];
  const atOnce = [...urgent.slice(0, URGENT_AT_ONCE), ...toasts.filter(({ link }) => !link)];
  return atOnce.length > 0 ? atOnce : toasts.slice(0, 1);
});

export const { toastShown, toastClosed } = toastsSlice.actions;

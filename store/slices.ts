import { accountSlices } from './account/slice';
import { alertSlices } from './alerts/slice';
import { calendarSlices } from './calendar/slice';
import { coreSlices } from './core/slices';
import { draftSlices } from './drafts/slice';
import { eventSlices } from './events/slice';
import { newsSlices } from './news/slice';
import { outboxSlices } from './outbox/slice';
import { pageSlices } from './pages/slice';
import { pictureSlices } from './pictures/slice';
import { pushSlices } from './push/slice';
import { reportSlices } from './reports/slice';
import { responseSlices } from './responses/slice';
import { seenSlices } from './seen/slice';
import { staffSlices } from './staff/slice';
import { streetSlices } from './streets/slice';
import { surveySlices } from './surveys/slice';
import { toastsSlice } from './toasts/slice';
import { isRestored } from './core/persistence';

/** A slice that has a `format` is stored on the phone, under its name here. */
export const slices = {
  ...coreSlices,
  ...accountSlices,
  toasts: toastsSlice,
  ...draftSlices,
  ...alertSlices,
  ...eventSlices,
  ...newsSlices,
  ...calendarSlices,
  ...pageSlices,
  ...pictureSlices,
  ...surveySlices,
  ...responseSlices,
  ...reportSlices,
  ...outboxSlices,
  ...streetSlices,
  ...seenSlices,
  ...pushSlices,
  ...staffSlices,
};

export type RootState = { [Name in keyof typeof slices]: ReturnType<(typeof slices)[Name]['reducer']> };

const storedNames = (...kinds: string[]): (keyof RootState)[] =>
  Object.entries(slices).flatMap(([name, slice]) =>
    'format' in slice && kinds.includes(slice.format.kind) ? (name as keyof RootState) : [],
  );

const caches = storedNames('cache');
const stored = storedNames('cache', 'record');

export const selectAreCachesRestored = (state: RootState): boolean => caches.every((name) => isRestored(state[name]));

/** Can take long: a record whose read fails is read again until it succeeds. */
export const selectIsAllRestored = (state: RootState): boolean => stored.every((name) => isRestored(state[name]));

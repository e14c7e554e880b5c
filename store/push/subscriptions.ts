import { pushService } from '@/lib/device/pushService';
import { registerDevice } from '@/lib/queries/push';
import { topics, type Topic } from '@/lib/rules/topics';
import { selectUserId } from '../account/slice';
import { isRestored } from '../core/persistence';
import type { RootState, Thunk } from '../types';
import { pushChanged } from './slice';

export const selectWantsPush = (state: RootState): boolean =>
  state.push.topics.length > 0 || (state.push.wantsReportUpdates && selectUserId(state) !== null);

/** What the server should hold for this device. Null for one that has never wanted anything. */
export const selectRegistration = (state: RootState): string | null =>
  selectWantsPush(state) || state.push.registeredAs !== null
    ? [selectUserId(state), ...state.push.topics].join()
    : null;

export const syncRegistration = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState();
  const registeredAs = selectRegistration(state);
  pushService.subscribe(state.push.topics);
  if (registeredAs === state.push.registeredAs) return;
  await registerDevice(await pushService.getDeviceToken(), selectUserId(state), state.push.topics);
  dispatch(pushChanged({ registeredAs }));
};

/** Resolves to false when the permission is refused, which leaves the topic off. */
export const setTopic =
  (topic: Topic, isOn: boolean): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (isOn && !(await pushService.requestPermission())) return false;
    const before = getState().push.topics;
    dispatch(pushChanged({ topics: topics.filter((other) => (other === topic ? isOn : before.includes(other))) }));
    return true;
  };

export const followOwnReports =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { until }) => {
    await until((state) => isRestored(state.push));
    if (getState().push.wantsReportUpdates) return;
    dispatch(pushChanged({ wantsReportUpdates: true }));
    await pushService.requestPermission();
  };

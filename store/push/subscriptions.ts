import { DAY } from '@/constants/durations';
import { bannerRefusal } from '@/lib/device/notifications';
import type { Refusal } from '@/lib/device/permission';
import { pushService } from '@/lib/device/pushService';
import { registerDevice } from '@/lib/queries/push';
import { topics, type Topic } from '@/lib/rules/topics';
import { selectUserId } from '../account/slice';
import { isRestored } from '../core/persistence';
import type { RootState, Thunk } from '../types';
import { inTurn } from './inTurn';
import { pushChanged } from './slice';

// The server forgets a device after 90 days without this.
const RENEW_AFTER = 7 * DAY;

export const selectIsPushRestored = (state: RootState): boolean => isRestored(state.push) && isRestored(state.account);

/** What the server should hold for this device. Signing in is enough, since her reports may come from another phone. */
export const selectRegistration = (state: RootState): string | null =>
  [selectUserId(state), ...state.push.topics].join() || null;

/** One that fails is tried again after the next check, and the old registration still receives meanwhile. */
export const syncRegistration = (): Thunk<Promise<boolean>> =>
  inTurn('register the device', async (dispatch, getState) => {
    const state = getState();
    if (!selectIsPushRestored(state)) return;
    pushService.subscribe(state.push.topics);
    const registeredAs = selectRegistration(state);
    const isDue = registeredAs !== null && Math.abs(Date.now() - state.push.registeredAt) > RENEW_AFTER;
    if (registeredAs === state.push.registeredAs && !isDue) return;

    const deviceId = await pushService.getDeviceToken();
    const userId = selectUserId(state);
    await registerDevice(deviceId, userId, state.push.topics);
    dispatch(
      pushChanged({
        registeredAs,
        registeredAt: Date.now(),
        deviceId,
        // Entries may have come while this user was signed out.
        ...(userId && { personalWaitingAt: -1 }),
        ...(registeredAs === null && { topicsCursor: undefined }),
      }),
    );
  });

/** Resolves to the refusal, if the permission is refused. That leaves the topic off. */
export const setTopic =
  (topic: Topic, isOn: boolean): Thunk<Promise<Refusal | null>> =>
  async (dispatch, getState) => {
    const isRefused = isOn && !(await pushService.requestPermission());
    if (topic === 'alerts') dispatch(pushChanged({ isInvitationDismissed: true }));
    if (isRefused) return (await bannerRefusal()) ?? 'refused';
    const before = getState().push.topics;
    dispatch(pushChanged({ topics: topics.filter((other) => (other === topic ? isOn : before.includes(other))) }));
    return null;
  };

/** Asks for the permission, once on each phone. */
export const followOwnReports =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { until }) => {
    await until((state) => isRestored(state.push));
    if (getState().push.hasAskedForReports) return;
    dispatch(pushChanged({ hasAskedForReports: true }));
    await pushService.requestPermission();
  };

import { clearBanners } from '@/lib/device/notifications';
import { fetchUser, requestAccountDeletion, verifyCode } from '@/lib/queries/account';
import { endSession } from '@/lib/queries/clients/session';
import type { User } from '@/lib/rules/account/user';
import type { Read } from '../core/reads/load';
import type { Thunk } from '../types';
import { accountDeleted, privateDataWiped, userChanged } from './slice';

export const signIn =
  (email: string, code: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    const id = await verifyCode(email, code);
    // Stored before the new user is, so the phone never holds one person's lists beside another's name.
    dispatch(privateDataWiped());
    await saveNow();
    dispatch(userChanged({ id, email, role: 'resident', departmentId: null }));
    await saveNow();
  };

/** For this device only, and needs no network. Unsent reports wait for their owner. */
export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    await endSession();
    dispatch(userChanged(null));
    dispatch(privateDataWiped());
    // A reply to a report may still be in the notification tray.
    await Promise.all([saveNow(), clearBanners()]);
  };

const forgetAccount =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { allRestored }) => {
    await allRestored();
    dispatch(accountDeleted(userId));
    await dispatch(signOut());
  };

export const deleteAccount =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    await requestAccountDeletion(userId);
    await dispatch(forgetAccount(userId));
  };

export const userRead = (userId: string): Read<User[]> => ({
  key: `user/${userId}`,
  ownerId: userId,
  fetch: () => fetchUser(userId),
  apply:
    ([user]) =>
    (dispatch) => {
      if (user) dispatch(userChanged(user));
      else void dispatch(forgetAccount(userId));
    },
});

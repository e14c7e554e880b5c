import { MINUTE } from '@/constants/durations';
import { links } from '@/constants/links';
import { clearBanners } from '@/lib/device/notifications';
import { fetchUser, requestAccountDeletion, verifyCode } from '@/lib/queries/account';
import { endSession } from '@/lib/queries/clients/session';
import type { User } from '@/lib/rules/account/user';
import { linkRequested } from '../core/pendingLink';
import { isRestored } from '../core/persistence';
import type { Read } from '../core/reads/load';
import type { Thunk } from '../types';
import { signInStepChanged } from './signInStep';
import {
  accountDeleted,
  deletionChanged,
  privateDataWiped,
  selectUserId,
  sessionEnded,
  signedOut,
  userChanged,
  type EndedSession,
} from './slice';

// Text older than this may be on a phone that its owner no longer has.
const STILL_AT_THE_PHONE = 15 * MINUTE;

export const signIn =
  (email: string, code: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { saveNow }) => {
    const id = await verifyCode(email, code);
    const ended = getState().account.endedSession;
    dispatch(privateDataWiped());
    // Her address now has another id, so the session had ended because the account was deleted.
    if (ended?.reason === 'expired' && ended.email === email && ended.userId !== id) {
      dispatch(sessionEnded({ reason: 'deleted', userId: ended.userId, keptSince: 0 }));
      dispatch(accountDeleted(ended.userId));
    }
    // Stored before the new user is, so the phone never holds one person's lists beside another's name.
    await saveNow();
    dispatch(userChanged({ id, email, role: 'resident', departmentId: null }));
    dispatch(signInStepChanged({ email: '', isCodeSent: false }));
    await saveNow();
  };

/** For a launch that leads nowhere else. Returns her to the sign-in if a form was waiting for her code. */
export const resumeSignIn = (): Thunk => (dispatch, getState) => {
  const { signInStep, pendingLink } = getState();
  if (signInStep.waitingForm && signInStep.isCodeSent && pendingLink === null) dispatch(linkRequested(links.signIn));
};

const forgetUser =
  (ended?: EndedSession): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    await endSession();
    dispatch(privateDataWiped());
    dispatch(signInStepChanged({ resumedForm: null }));
    dispatch(ended ? sessionEnded(ended) : userChanged(null));
    if (ended?.reason === 'deleted') dispatch(accountDeleted(ended.userId));
    // A reply to a report may still be in the notification tray.
    await Promise.all([saveNow(), clearBanners()]);
  };

/** For this device only, and needs no network. Drafts go; unsent reports wait for their owner. */
export const signOut =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { until, saveNow }) => {
    await until((state) => isRestored(state.drafts));
    dispatch(signedOut(userId));
    // Stored while she is still the user, so that an interruption leaves nothing of hers behind.
    await saveNow();
    await dispatch(forgetUser());
  };

const forgetAccount =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { allRestored }) => {
    await allRestored();
    dispatch(accountDeleted(userId));
    await dispatch(signOut(userId));
  };

/** For when the server no longer knows the session, or the account. */
export const loseSession =
  (userId: string, reason: EndedSession['reason']): Thunk<Promise<void>> =>
  async (dispatch, getState, { allRestored }) => {
    if (reason === 'deleted' || getState().account.deletion) await allRestored();
    const { user, deletion } = getState().account;
    if (user?.id !== userId) return;
    if (deletion && reason === 'deleted') return dispatch(forgetAccount(userId));
    // Without a session there is no telling whether the deletion went through. This phone does its part.
    if (deletion) dispatch(accountDeleted(userId));
    await dispatch(
      forgetUser(
        reason === 'expired'
          ? { reason, userId, email: user.email }
          : { reason, userId, keptSince: Date.now() - STILL_AT_THE_PHONE },
      ),
    );
  };

const finishDeletion =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await requestAccountDeletion(userId);
    if (selectUserId(getState()) === userId) await dispatch(forgetAccount(userId));
  };

export const deleteAccount =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { saveNow }) => {
    dispatch(deletionChanged('underWay'));
    await saveNow();
    try {
      await dispatch(finishDeletion(userId));
    } catch (error) {
      // She is told that it failed, so it is not tried again behind her back.
      if (selectUserId(getState()) === userId) dispatch(deletionChanged('unconfirmed'));
      throw error;
    }
  };

/** Finishes a deletion that the end of the app cut short. */
export const resumeDeletion = (): Thunk<Promise<void>> => async (dispatch, getState) => {
  const { user, deletion } = getState().account;
  if (user && deletion === 'underWay') await dispatch(finishDeletion(user.id));
};

export const userRead = (userId: string): Read<User[]> => ({
  key: `user/${userId}`,
  ownerId: userId,
  fetch: () => fetchUser(userId),
  apply:
    ([user]) =>
    (dispatch, getState) => {
      if (!user) return void dispatch(loseSession(userId, 'deleted'));
      dispatch(userChanged(user));
      if (getState().account.deletion === 'unconfirmed') dispatch(deletionChanged(null));
    },
});

import { SECOND } from '@/constants/durations';
import { logError } from '@/lib/device/log';
import { readFailureOf, type Problem } from '@/lib/rules/freshness';
import { retryRequested } from '../appState';
import { clockCorrected } from '../clock';
import type { RootState, Thunk } from '../../types';
import { readFailed, readSlowed, readStarted, readSucceeded } from './requests';

const SLOW_AFTER = 3 * SECOND;

/** Anything the app reads from the server. Loading, failing and freshness work the same for all. */
export type Read<Reply extends object = object> = {
  key: string;
  /** A private reply counts only while this user is the one signed in. */
  ownerId?: string;
  fetch(state: RootState): Promise<Reply>;
  apply(reply: Reply): Thunk;
};

const applyReply =
  (read: Read, reply: object, requestId: number): Thunk =>
  (dispatch, _getState, { replyOrder, currentUserId }) => {
    const isNewest = replyOrder.settle(requestId, () => {
      if (!read.ownerId || read.ownerId === currentUserId()) dispatch(read.apply(reply));
    });
    if (isNewest && 'serverTime' in reply) {
      dispatch(clockCorrected({ serverTime: Number(reply.serverTime), phoneTime: Date.now() }));
    }
  };

/** Applies a write's result, so that no read sent earlier can undo it. */
export const applyNow =
  (read: Read, reply: object): Thunk =>
  (dispatch, _getState, { replyOrder }) =>
    dispatch(applyReply(read, reply, replyOrder.begin()));

const run =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { cachesRestored, inFlight, replyOrder }) => {
    const { key } = read;
    // Or what is read from storage would overwrite the reply.
    await cachesRestored();
    const requestId = replyOrder.begin();
    const slowTimer = setTimeout(() => dispatch(readSlowed(key)), SLOW_AFTER);
    dispatch(readStarted(key));
    try {
      dispatch(applyReply(read, await read.fetch(getState()), requestId));
      dispatch(readSucceeded(key));
      return true;
    } catch (error) {
      replyOrder.abandon(requestId);
      logError(`load ${key}`, error);
      dispatch(readFailed({ key, failure: readFailureOf(error) }));
      return false;
    } finally {
      clearTimeout(slowTimer);
      inFlight.delete(key);
    }
  };

/** Joins the same read if it is under way. Resolves to whether it succeeded. */
export const load =
  (read: Read): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { inFlight }) => {
    const request = inFlight.get(read.key) ?? dispatch(run(read));
    inFlight.set(read.key, request);
    return request;
  };

/** Reads again after any request under way, which may have been sent before the change. */
export const reload =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { inFlight }) => {
    if (getState().requests[read.key]?.isPending) await inFlight.get(read.key);
    return dispatch(load(read));
  };

/** Joins a request under way, and reads again if it fails: it may have been sent before the connection came back. */
export const loadOrRetry =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { inFlight }) =>
    (await inFlight.get(read.key)) || dispatch(load(read));

/** Someone asked for it, so whatever else waits or has failed tries again too. */
export const loadOnRequest =
  (read: Read): Thunk<Promise<boolean>> =>
  (dispatch) => {
    const request = dispatch(load(read));
    dispatch(retryRequested());
    return request;
  };

export function selectProblem(state: RootState, key: string): Problem | null {
  const request = state.requests[key];
  if (state.connection.isOffline) return 'offline';
  return request?.failure ?? state.connection.checkFailure ?? (request?.isSlow ? 'slow' : null);
}

import { SECOND } from '@/constants/durations';
import { asFailure } from '@/lib/rules/failure';
import type { Problem } from '@/lib/rules/freshness';
import { selectUserId } from '../account/slice';
import { clockCorrected } from '../clock';
import { selectAreCachesRestored } from '../state';
import type { RootState, Thunk } from '../types';
import { readFailed, readSlowed, readStarted, readSucceeded } from './requests';

const SLOW_AFTER = 3 * SECOND;

/** Anything the app reads from the server. Loading, failing and freshness work the same for all. */
export type Read<Reply extends object = object> = {
  key: string;
  /** A private reply counts only while this user is the one signed in. */
  ownerId?: string;
  /** What must be back from storage first, so that it cannot overwrite the reply. */
  isReady?: (state: RootState) => boolean;
  fetch(state: RootState): Promise<Reply>;
  apply(reply: Reply): Thunk;
};

const land =
  (read: Read, reply: object, ticket: number): Thunk =>
  (dispatch, getState, { replyOrder }) => {
    const isNewest = replyOrder.land(ticket, () => {
      if (!read.ownerId || read.ownerId === selectUserId(getState())) dispatch(read.apply(reply));
    });
    if (isNewest && 'serverTime' in reply) {
      dispatch(clockCorrected({ serverTime: Number(reply.serverTime), phoneTime: Date.now() }));
    }
  };

/** Takes a write's answer as the newest word, which no read that left earlier can undo. */
export const applyNow =
  (read: Read, reply: object): Thunk =>
  (dispatch, _getState, { replyOrder }) =>
    dispatch(land(read, reply, replyOrder.begin()));

const run =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { until, flights, replyOrder }) => {
    const { key } = read;
    await until(read.isReady ?? selectAreCachesRestored);
    const ticket = replyOrder.begin();
    const slowTimer = setTimeout(() => dispatch(readSlowed(key)), SLOW_AFTER);
    dispatch(readStarted(key));
    try {
      dispatch(land(read, await read.fetch(getState()), ticket));
      dispatch(readSucceeded(key));
      return true;
    } catch (error) {
      replyOrder.abandon(ticket);
      dispatch(readFailed({ key, failure: asFailure(error).wasAnswered ? 'server' : 'unreachable' }));
      return false;
    } finally {
      clearTimeout(slowTimer);
      flights.delete(key);
    }
  };

/** Joins the same read if it is under way. Resolves to whether it succeeded. */
export const load =
  (read: Read): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { flights }) => {
    const flight = flights.get(read.key) ?? dispatch(run(read));
    flights.set(read.key, flight);
    return flight;
  };

/** For when something is known to have changed, which a request that has already left could miss. */
export const loadAfresh =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { flights }) => {
    if (getState().requests[read.key]?.isPending) await flights.get(read.key);
    return dispatch(load(read));
  };

/** For when the connection is back, which a request that has already left may not live to see. */
export const loadOnWaking =
  (read: Read): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { flights }) =>
    (await flights.get(read.key)) || dispatch(load(read));

export function selectProblem(state: RootState, key: string): Problem | null {
  const request = state.requests[key];
  if (state.activity.isOffline) return 'offline';
  return request?.failure ?? (request?.isSlow ? 'slow' : null);
}

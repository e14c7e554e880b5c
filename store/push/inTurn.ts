import { logError } from '@/lib/device/log';
import type { Thunk } from '../types';

/** Runs after all earlier work of the same name, whoever started it. A failure is logged, and resolves to false. */
export const inTurn =
  (name: string, work: Thunk<Promise<unknown>>): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { inFlight }) => {
    const turn = Promise.resolve(inFlight.get(name))
      .then(async () => {
        await dispatch(work);
        return true;
      })
      .catch((error) => {
        logError(name, error);
        return false;
      });
    inFlight.set(name, turn);
    return turn;
  };

import { acrossTabs } from '@/lib/device/tabLock';
import type { Thunk } from '../types';

/** Work on one report takes turns, so that tidying up cannot take away a photo that a save is about to name. */
export const inTurn =
  <Result>(reportId: string, work: () => Promise<Result>): Thunk<Promise<Result>> =>
  (_dispatch, _getState, { inFlight }) => {
    const key = `turn/${reportId}`;
    const result = Promise.resolve(inFlight.get(key)).then(() => acrossTabs(key, work));
    const turn: Promise<boolean> = Promise.allSettled([result]).then(
      () => inFlight.get(key) === turn && inFlight.delete(key),
    );
    inFlight.set(key, turn);
    return result;
  };

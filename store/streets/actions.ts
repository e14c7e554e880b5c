import { Failure } from '@/lib/rules/failure';
import type { Thunk } from '../types';
import { streetRemoved, streetsAdded } from './slice';

/** Nothing else holds her streets, so they count as added only once they are stored. */
export const storeStreets =
  (names: string[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { saveNow }) => {
    dispatch(streetsAdded(names));
    if (!(await saveNow()).has('streets')) return;
    for (const name of names) dispatch(streetRemoved(name));
    throw new Failure('refused', { reason: 'not_stored' });
  };

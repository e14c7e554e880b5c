import { fetchDashboard } from '@/lib/queries/dashboard';
import { Failure } from '@/lib/rules/failure';
import { topics } from '@/lib/rules/topics';
import type { Read } from '../core/reads/load';
import { blocks, type Reply } from './blocks';
import { firstContentArrived } from '../seen/slice';
import type { RootState } from '../types';

// A topic whose saved copy was lost or has changed no longer has the hash, and all is fetched again.
function selectKnownHash(state: RootState): string | null {
  const hash = state.alerts.summary?.hash ?? null;
  return topics.every((topic) => state[topic].summary?.hash === hash) ? hash : null;
}

export const dashboardRead: Read<Reply> = {
  key: 'dashboard',
  fetch: async (state) => {
    const knownHash = selectKnownHash(state);
    const reply = await fetchDashboard(knownHash);
    if ('hash' in reply && topics.every((topic) => !reply[topic])) throw new Failure('server');
    return { ...reply, knownHash };
  },
  apply: (reply) => (dispatch) => {
    dispatch(firstContentArrived(reply.serverTime));
    for (const topic of topics) dispatch(blocks[topic].apply(reply));
  },
};

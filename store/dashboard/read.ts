import { fetchDashboard, type DashboardReply } from '@/lib/queries/dashboard';
import { Failure } from '@/lib/rules/failure';
import { topics } from '@/lib/rules/topics';
import { REGULAR_CHECK } from '../core/connection';
import type { Read } from '../core/reads/load';
import { selectFeedRequest, takeFeed } from '../push/feed';
import { firstContentArrived } from '../seen/slice';
import type { RootState } from '../types';
import { blocks } from './blocks';

// A topic whose saved copy was lost or has changed no longer has the edition, and the server compares row by row.
function selectEdition(state: RootState): string | null {
  const edition = state.alerts.summary?.edition ?? null;
  return topics.every((topic) => state[topic].summary?.edition === edition) ? edition : null;
}

/** One request for what changed on the dashboard and in the push feed. */
export const dashboardRead: Read<DashboardReply & { asked: RootState }> = {
  key: REGULAR_CHECK,
  fetch: async (asked) => {
    const reply = await fetchDashboard({
      edition: selectEdition(asked),
      held: topics.flatMap((topic) => blocks[topic].selectHeld(asked).map(({ digest }) => digest)),
      feed: selectFeedRequest(asked),
    });
    if ('edition' in reply && topics.every((topic) => !reply[topic])) throw new Failure('server');
    return { ...reply, asked };
  },
  apply: (reply) => (dispatch) => {
    dispatch(firstContentArrived(reply.serverTime));
    for (const topic of topics) dispatch(blocks[topic].apply(reply, reply.asked));
    void dispatch(takeFeed(selectFeedRequest(reply.asked), reply.feed));
  },
};

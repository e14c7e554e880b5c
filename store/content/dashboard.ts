import { checkedDashboard, type DashboardContent, type DashboardReply } from '@/lib/queries/dashboardReply';
import { askForDashboard } from '@/lib/queries/dashboardRequest';
import { currentAlerts, justResolvedAlerts } from '@/lib/rules/alerts/listings';
import { countNow } from '@/lib/rules/dashboard/summary';
import { longRunningEvents, startingEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { Failure } from '@/lib/rules/failure';
import type { Freshness } from '@/lib/rules/freshness';
import { withdrawnIds, type Listing, type Page } from '@/lib/rules/listing';
import { allNews, recentNews } from '@/lib/rules/news/listings';
import { openSurveys } from '@/lib/rules/surveys/listings';
import { topics, type Topic } from '@/lib/rules/topics';
import type { Identified } from '@/lib/rules/values';
import { selectNow } from '../clock';
import type { Collection } from '../collections/createCollection';
import { selectProblem, type Read } from '../reads/load';
import { selectAlertsHadTheirTurn, selectAreAlertsRestored, selectIsDashboardRestored } from '../state';
import type { RootState, Thunk } from '../types';
import { alerts, events, news, surveys } from './collections';
import { firstContentArrived } from './seen';

type Reply = DashboardReply & { knownHash: string | null };

type Block = { take: (reply: Reply) => Thunk; selectCount: (state: RootState) => number | null };

type Part<Item> = { total: number; pages: [Listing<Item>, Page<Item>][] };

/** `list` is the tab whose head the block holds, and `counted` what its tile counts. */
const block = <Item extends Identified>(
  collection: Collection<Item>,
  { list, counted = list }: { list: Listing<Item>; counted?: Listing<Item> },
  partOf: (content: DashboardContent) => Part<Item> | null,
): Block => ({
  selectCount: (state) => {
    const { summary, items } = collection.select(state);
    return summary && countNow(summary, counted, Object.values(items), selectNow(state));
  },
  take: (reply) => (dispatch, getState) => {
    const { serverTime } = reply;
    if (!('hash' in reply))
      return void dispatch(collection.confirmed({ hash: reply.knownHash, serverTime, listKey: list.key }));
    const part = partOf(reply);
    if (!part) return;
    const saved = Object.values(collection.select(getState()).items);
    const items = part.pages.flatMap(([, page]) => page.items);
    const ids = items.map(({ id }) => id);
    const isComplete = items.filter((item) => counted.includes(item, serverTime)).length >= part.total;
    dispatch(
      collection.delivered({
        serverTime,
        items,
        withdrawnIds: part.pages
          .flatMap(([listing, page]) => withdrawnIds(saved, listing, { ...page, serverTime }))
          .filter((id) => !ids.includes(id)),
        checkedLists: isComplete || items.length > 0 ? [list.key] : [],
        summary: { hash: reply.hash, checkedAt: serverTime, total: part.total, isComplete, ids },
      }),
    );
  },
});

// Functions, so that drawing the alerts loads no other topic's rules.
const blocks: Record<Topic, () => Block> = {
  alerts: () =>
    block(
      alerts,
      { list: currentAlerts },
      ({ alerts: part }) =>
        part && {
          ...part,
          pages: [
            [currentAlerts, part.current],
            [justResolvedAlerts, part.resolved],
          ],
        },
    ),
  events: () =>
    block(
      events,
      { list: upcomingEvents },
      ({ events: part }) =>
        part && {
          ...part,
          pages: [
            [longRunningEvents, part.running],
            [startingEvents, part.starting],
          ],
        },
    ),
  news: () =>
    block(
      news,
      { list: allNews, counted: recentNews },
      ({ news: part }) => part && { ...part, pages: [[allNews, part.latest]] },
    ),
  surveys: () =>
    block(
      surveys,
      { list: openSurveys },
      ({ surveys: part }) => part && { ...part, pages: [[openSurveys, part.open]] },
    ),
};

// A topic whose saved copy was lost or has changed no longer has the hash, and all is fetched again.
function selectKnownHash(state: RootState): string | null {
  const hash = state.alerts.summary?.hash ?? null;
  return topics.every((topic) => state[topic].summary?.hash === hash) ? hash : null;
}

export const dashboardReadBy = (ask: typeof askForDashboard): Read<Reply> => ({
  key: 'dashboard',
  // Saved alerts are drawn before the SDK is loaded.
  isReady: (state) => selectIsDashboardRestored(state) && selectAlertsHadTheirTurn(state),
  fetch: async (state) => {
    const knownHash = selectKnownHash(state);
    const reply = checkedDashboard(await ask(knownHash), knownHash);
    if ('hash' in reply && topics.every((topic) => !reply[topic])) throw new Failure('server');
    return { ...reply, knownHash };
  },
  apply: (reply) => (dispatch) => {
    dispatch(firstContentArrived(reply.serverTime));
    for (const topic of topics) dispatch(blocks[topic]().take(reply));
  },
});

export const dashboardRead = dashboardReadBy(askForDashboard);

/** Null until the server has said. */
export const selectCount = (state: RootState, topic: Topic): number | null => blocks[topic]().selectCount(state);

/** The dashboard is as old as its oldest block. Blocks differ in age only when a reply spoiled one. */
export function selectDashboardFreshness(state: RootState): Freshness {
  if (!selectAreAlertsRestored(state)) return { checkedAt: null, problem: null };
  const times = topics.flatMap((topic) => state[topic].summary?.checkedAt ?? []);
  const hashes = new Set(topics.flatMap((topic) => state[topic].summary?.hash ?? []));
  return {
    checkedAt: times.length > 0 ? Math.min(...times) : null,
    problem: selectProblem(state, dashboardRead.key) ?? (hashes.size > 1 ? 'server' : null),
  };
}

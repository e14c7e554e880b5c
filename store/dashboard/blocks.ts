import type { DashboardContent, DashboardReply } from '@/lib/queries/dashboard';
import { currentAlerts, justResolvedAlerts } from '@/lib/rules/alerts/listings';
import { countNow } from '@/lib/rules/dashboard/summary';
import { longRunningEvents, startingEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { withdrawnIds, type Listing, type Page } from '@/lib/rules/listing';
import { allNews, recentNews } from '@/lib/rules/news/listings';
import { openSurveys } from '@/lib/rules/surveys/listings';
import type { Topic } from '@/lib/rules/topics';
import type { Identified } from '@/lib/rules/values';
import { alerts } from '../alerts/slice';
import { events } from '../events/slice';
import { news } from '../news/slice';
import { surveys } from '../surveys/slice';
import { selectNow } from '../core/clock';
import type { Collection } from '../core/collections/createCollection';
import type { RootState, Thunk } from '../types';

export type Reply = DashboardReply & { knownHash: string | null };

type Block = { apply: (reply: Reply) => Thunk; selectCount: (state: RootState) => number | null };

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
  apply: (reply) => (dispatch, getState) => {
    const { serverTime } = reply;
    if (!('hash' in reply))
      return void dispatch(collection.confirmed({ hash: reply.knownHash, serverTime, listKey: list.key }));
    const part = partOf(reply);
    if (!part) return;
    const saved = Object.values(collection.select(getState()).items);
    const items = part.pages.flatMap(([, page]) => page.items);
    const ids = items.map(({ id }) => id);
    const hasUnreadable = part.pages.some(([, page]) => page.items.length < page.rowCount);
    const isComplete = items.filter((item) => counted.includes(item, serverTime)).length >= part.total;
    dispatch(
      collection.delivered({
        serverTime,
        items,
        withdrawnIds: part.pages
          .flatMap(([listing, page]) => withdrawnIds(saved, listing, { ...page, serverTime }))
          .filter((id) => !ids.includes(id)),
        checkedLists: isComplete || items.length > 0 ? [list.key] : [],
        summary: { hash: reply.hash, checkedAt: serverTime, total: part.total, isComplete, hasUnreadable, ids },
      }),
    );
  },
});

export const blocks: Record<Topic, Block> = {
  alerts: block(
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
  events: block(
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
  news: block(
    news,
    { list: allNews, counted: recentNews },
    ({ news: part }) => part && { ...part, pages: [[allNews, part.latest]] },
  ),
  surveys: block(
    surveys,
    { list: openSurveys },
    ({ surveys: part }) => part && { ...part, pages: [[openSurveys, part.open]] },
  ),
};

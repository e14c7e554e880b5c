import type { BlockChanges, DashboardChanges, DashboardReply } from '@/lib/queries/dashboard';
import { alertsByUrgency, currentAlerts, recentlyResolvedAlerts } from '@/lib/rules/alerts/listings';
import { countNow } from '@/lib/rules/dashboard/summary';
import { longRunningEvents, startingEvents, upcomingEvents } from '@/lib/rules/events/listings';
import { listed, withdrawnIds, type Listing } from '@/lib/rules/listing';
import { allNews, recentNews } from '@/lib/rules/news/listings';
import { openSurveys } from '@/lib/rules/surveys/listings';
import type { Topic } from '@/lib/rules/topics';
import { alerts } from '../alerts/slice';
import { events } from '../events/slice';
import { news } from '../news/slice';
import { surveys } from '../surveys/slice';
import { selectNow } from '../core/clock';
import type { Collection } from '../core/collections/createCollection';
import type { RootState, Thunk } from '../types';

type Digested = { id: string; digest: string };

type Block = {
  /** The last reply's items, as the phone now has them. */
  selectHeld: (state: RootState) => Digested[];
  /** A reply tells how the dashboard differs from what was held when it was `asked` for, whatever has arrived since. */
  apply: (reply: DashboardReply, asked: RootState) => Thunk;
  selectCount: (state: RootState) => number | null;
};

type Layout<Item> = {
  /** The tab's list, whose first rows the block shows. */
  list: Listing<Item>;
  /** What its tile counts. */
  counted?: Listing<Item>;
  /** The lists from whose heads the server picks, by its names for them. */
  parts: (now: number) => Record<string, Listing<Item>>;
  changesOf: (reply: DashboardChanges) => BlockChanges<Item> | null;
};

function block<Item extends Digested>(
  topic: Topic,
  collection: Collection<Item>,
  { list, counted = list, parts, changesOf }: Layout<Item>,
): Block {
  function selectHeld(state: RootState): Item[] {
    const { summary, items } = collection.select(state);
    return (summary?.ids.flatMap((id) => items[id] ?? []) ?? []).filter(({ digest }) => digest);
  }

  const deliver =
    ({ serverTime, edition, left, changedAt }: DashboardChanges, changes: BlockChanges<Item>, held: Item[]): Thunk =>
    (dispatch, getState) => {
      const { total, cut, changed, sentIds, hasUnreadable } = changes;
      const { items: saved, checkedAt } = collection.select(getState());
      const picked = [...held.filter(({ digest }) => !left.includes(digest)), ...changed];
      const known = { serverTime, ids: [...picked.map(({ id }) => id), ...sentIds], rowCount: picked.length };
      const pages = Object.entries(parts(serverTime)).map(([name, listing]) => ({
        ...known,
        listing,
        items: listed(listing, picked, serverTime),
        more: cut[name] ?? false,
      }));
      const firstCut = pages.find(({ more, listing }) => more && (listing.parentKey ?? listing.key) === list.key);
      // The tab may have fetched more rows than this reply has. They still count unless the topic has changed since.
      const isListBehind = !firstCut || (checkedAt[list.key] ?? 0) < changedAt[topic];
      dispatch(
        collection.delivered({
          serverTime,
          items: picked,
          withdrawnIds: pages.flatMap((page) => withdrawnIds(Object.values(saved), page.listing, page)),
          checkedLists: picked.length > 0 || !hasUnreadable ? [list.key] : [],
          reach: isListBehind
            ? { [list.key]: listed(list, firstCut?.items ?? [], serverTime).at(-1) ?? null }
            : undefined,
          summary: {
            edition,
            checkedAt: serverTime,
            changedAt: changedAt[topic],
            total,
            isComplete: picked.filter((item) => counted.includes(item, serverTime)).length >= total,
            hasUnreadable,
            ids: pages.flatMap(({ items }) => items.map(({ id }) => id)),
          },
        }),
      );
    };

  return {
    selectHeld,
    selectCount: (state) => {
      const { summary, items } = collection.select(state);
      return summary && countNow(summary, counted, Object.values(items), selectNow(state));
    },
    apply: (reply, asked) => (dispatch) => {
      const edition = collection.select(asked).summary?.edition ?? null;
      if (!('edition' in reply))
        return void dispatch(collection.confirmed({ edition, serverTime: reply.serverTime, listKey: list.key }));
      const changes = changesOf(reply);
      if (changes) dispatch(deliver(reply, changes, selectHeld(asked)));
    },
  };
}

export const blocks: Record<Topic, Block> = {
  alerts: block('alerts', alerts, {
    list: currentAlerts,
    parts: (now) => ({ current: alertsByUrgency(now), resolved: recentlyResolvedAlerts }),
    changesOf: (reply) => reply.alerts,
  }),
  events: block('events', events, {
    list: upcomingEvents,
    parts: () => ({ running: longRunningEvents, starting: startingEvents }),
    changesOf: (reply) => reply.events,
  }),
  news: block('news', news, {
    list: allNews,
    counted: recentNews,
    parts: () => ({ latest: allNews }),
    changesOf: (reply) => reply.news,
  }),
  surveys: block('surveys', surveys, {
    list: openSurveys,
    parts: () => ({ open: openSurveys }),
    changesOf: (reply) => reply.surveys,
  }),
};

import * as v from 'valibot';
import { alertSummarySchema } from '@/lib/rules/alerts/alert';
import { eventSummarySchema } from '@/lib/rules/events/event';
import { newsItemSchema } from '@/lib/rules/news/newsItem';
import { surveySummarySchema } from '@/lib/rules/surveys/survey';
import { instant } from '@/lib/rules/values';
import { queryPublic } from './clients/publicClient';
import { idsOf, readableRows } from './pages';

export type BlockChanges<Item> = {
  total: number;
  /** By part of the block: whether the server has more than it picked. */
  cut: Record<string, boolean>;
  changed: Item[];
  /** Of every row sent, readable or not. */
  sentIds: string[];
  hasUnreadable: boolean;
};

/** A block that cannot be read is null, and the others still count. */
const block = <Item>(schema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, BlockChanges<Item> | null> =>
  v.fallback(
    v.nullable(
      v.pipe(
        v.object({ total: v.number(), cut: v.record(v.string(), v.boolean()), rows: v.array(v.unknown()) }),
        v.transform(({ rows, ...rest }) => {
          const changed = readableRows(schema, rows);
          return { ...rest, changed, sentIds: idsOf(rows), hasUnreadable: changed.length < rows.length };
        }),
      ),
    ),
    null,
  );

const unchanged = v.strictObject({ serverTime: instant, feed: v.unknown() });

const changes = v.object({
  ...unchanged.entries,
  edition: v.string(),
  changedAt: v.object({ alerts: instant, events: instant, news: instant, surveys: instant }),
  /** The held digests that are no longer on the dashboard. */
  left: v.array(v.string()),
  alerts: block(alertSummarySchema),
  events: block(eventSummarySchema),
  news: block(newsItemSchema),
  surveys: block(surveySummarySchema),
});

export type DashboardChanges = v.InferOutput<typeof changes>;
export type DashboardReply = DashboardChanges | v.InferOutput<typeof unchanged>;

type Request = { edition: string | null; held: string[]; feed: object | null };

export const fetchDashboard = (request: Request): Promise<DashboardReply> =>
  queryPublic<DashboardReply>(request.edition ? v.union([unchanged, changes]) : changes, (client) =>
    client.rpc('dashboard', request),
  );

import * as v from 'valibot';
import { alertSchema } from '@/lib/rules/alerts/alert';
import { eventSchema } from '@/lib/rules/events/event';
import type { Page } from '@/lib/rules/listing';
import { newsItemSchema } from '@/lib/rules/news/newsItem';
import { surveySchema } from '@/lib/rules/surveys/survey';
import { instant } from '@/lib/rules/values';
import { queryPublic } from './clients/publicClient';
import { rawPage, readPage } from './pages';

const pageOf = <Item>(schema: v.GenericSchema<unknown, Item>): v.GenericSchema<unknown, Page<Item>> =>
  v.pipe(
    rawPage,
    v.transform((page) => readPage(schema, page)),
  );

/** A block that cannot be read is null, and the others still count. */
const block = <Block>(schema: v.GenericSchema<unknown, Block>): v.GenericSchema<unknown, Block | null> =>
  v.fallback(v.nullable(schema), null);

const total = v.number();

const content = v.object({
  serverTime: instant,
  hash: v.string(),
  alerts: block(v.object({ total, current: pageOf(alertSchema), resolved: pageOf(alertSchema) })),
  events: block(v.object({ total, running: pageOf(eventSchema), starting: pageOf(eventSchema) })),
  news: block(v.object({ total, latest: pageOf(newsItemSchema) })),
  surveys: block(v.object({ total, open: pageOf(surveySchema) })),
});

const unchanged = v.strictObject({ serverTime: instant });

export type DashboardContent = v.InferOutput<typeof content>;
export type DashboardReply = DashboardContent | v.InferOutput<typeof unchanged>;

export const fetchDashboard = (knownHash: string | null): Promise<DashboardReply> =>
  queryPublic<DashboardReply>(knownHash ? v.union([unchanged, content]) : content, (client) =>
    client.rpc('dashboard', knownHash ? { known_hash: knownHash } : {}),
  );

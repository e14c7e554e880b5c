import { fetchCurrentAlerts, fetchResolvedAlerts } from '@/lib/queries/alerts';
import { fetchEvents } from '@/lib/queries/events';
import { fetchNews } from '@/lib/queries/news';
import { fetchClosedSurveys, fetchOpenSurveys } from '@/lib/queries/surveys';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import { eventListing } from '@/lib/rules/events/listings';
import { listed } from '@/lib/rules/listing';
import { allNews } from '@/lib/rules/news/listings';
import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import { addAlert, addEvent, addNews, addSurvey, inDays, setStatus } from '../support/content';
import { anonymous, call, column, person, service, sql } from '../support/town';

test('the dashboard and its details hold nothing unpublished, even for an editor', async () => {
  const title = 'Hidden';
  for (const add of [addAlert, addEvent, addNews, addSurvey]) await add({ title, status: 'draft' });
  for (const add of [addEvent, addNews]) await add({ title, status: 'archived' });
  await addSurvey({ title, opens_at: inDays(1) });
  await addAlert({ title, status: 'resolved', updated_at: inDays(-31) });
  await addAlert({ title: 'Shown' });
  const wanted = await sql(`select 'alerts' topic, id from alerts union all select 'events', id from events
    union all select 'news', id from news_items union all select 'surveys', id from surveys`);
  for (const client of [anonymous, (await person('editor')).client, service]) {
    const replies = [await call(client, 'dashboard'), await call(client, 'content_details', { wanted })];
    expect(JSON.stringify(replies).match(/Hidden|Shown/g)).toEqual(['Shown', 'Shown']);
  }
});

// Many rows share each time, and half a day keeps them clear of the 30- and 90-day edges.
const daysAgo = (span) => `now() - make_interval(days => n % ${span}, hours => 12)`;
const alerts = (status) => `alerts (type, severity, title, area, starts_at, updated_at, status)
  select 'fault', (enum_range(null::alert_severity))[1 + n % 3], n, 'Here', ${daysAgo(7)}, ${daysAgo(60)}, '${status}'`;
const events = `events (title, category, venue, starts_at, ends_at, status)
  select n, (enum_range(null::event_category))[1 + n % 3], 'Hall', ${daysAgo(120)}, ${daysAgo(120)} + interval '12 days', 'published'`;
const surveys = `surveys (title, opens_at, closes_at, status) select n, '2000-01-01', ${daysAgo(6)} + interval '3 days', 'open'`;

test.each([
  ['current alerts', alerts('active'), 1200, 1200, currentAlerts, fetchCurrentAlerts],
  ['resolved alerts', alerts('resolved'), 120, 60, resolvedAlerts, fetchResolvedAlerts],
  [
    'upcoming events',
    events,
    1200,
    120,
    eventListing('upcoming', 'all'),
    (after) => fetchEvents('upcoming', 'all', after),
  ],
  [
    'past social events',
    events,
    240,
    60,
    eventListing('past', 'social'),
    (after) => fetchEvents('past', 'social', after),
  ],
  [
    'news',
    `news_items (kind, title, published_at, status) select 'news', n, ${daysAgo(9)}, 'published'`,
    1010,
    1010,
    allNews,
    fetchNews,
  ],
  ['open surveys', surveys, 60, 30, openSurveys, fetchOpenSurveys],
  ['closed surveys', surveys, 60, 30, closedSurveys, fetchClosedSurveys],
])(
  'paging through %s gives each row once, in the order the app restates',
  async (_name, insert, rows, visible, listing, fetchPage) => {
    await sql(`insert into ${insert} from generate_series(1, ${rows}) n`);
    const items = [];
    for (let page = { more: true }; page.more; items.push(...page.items)) page = await fetchPage(items.at(-1));
    expect([items.length, new Set(items.map(({ id }) => id)).size]).toEqual([visible, visible]);
    expect(listed(listing, items, Date.now())).toEqual(items);
  },
);

test('news is dated by its first publishing, and nothing later moves it', async () => {
  const item = await addNews({ status: 'draft' });
  expect(item.published_at).toBeNull();
  await setStatus('news_items', item, 'published');
  const first = await column('select published_at from news_items where published_at is not null');
  await sql(`update news_items set title = 'Edited', status = 'archived'`);
  await setStatus('news_items', item, 'published');
  expect(await column('select published_at from news_items')).toEqual(first);
});

test('an event or survey is dated by its first publishing, and a scheduled survey by its opening', async () => {
  const datesOf = async (topic, { id }) => {
    const [row] = (await call(anonymous, 'content_item', { topic, item_id: id })).rows;
    return [row.published_at, row.updated_at].map(Date.parse);
  };
  const event = await addEvent({ status: 'draft', updated_at: inDays(-5) });
  await setStatus('events', event, 'published');
  const [publishedAt] = await datesOf('events', event);
  expect(publishedAt).toBeGreaterThan(+inDays(-1));
  await sql(`update events set venue = 'Park'`);
  const [stillPublishedAt, updatedAt] = await datesOf('events', event);
  expect([stillPublishedAt, updatedAt > publishedAt]).toEqual([publishedAt, true]);

  const survey = await addSurvey({ updated_at: inDays(-20), opens_at: inDays(-1) });
  expect(await datesOf('surveys', survey)).toEqual([+survey.opens_at, +survey.opens_at]);
});

test('every public read states how it is to be planned', async () => {
  const settings = await sql(`select proname, proconfig from pg_proc
    where proname ~ '^(dashboard_changes|content_(item|details)|(current|resolved)_alerts|(upcoming|past)_events|latest_news|(open|closed)_surveys)$'`);
  expect(settings.filter(({ proconfig }) => /plan_cache_mode=force/.test(proconfig))).toHaveLength(10);
  expect(settings.find(({ proname }) => proname === 'dashboard_changes').proconfig).toContain('enable_seqscan=off');
});

test('an event cannot end before it starts', async () => {
  await expect(addEvent({ starts_at: inDays(2), ends_at: inDays(1) })).rejects.toThrow('event_ends_after_start');
});

import { randomUUID } from 'node:crypto';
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

test('the dashboard holds nothing unpublished, even for an editor', async () => {
  const title = 'Hidden';
  for (const add of [addAlert, addEvent, addNews, addSurvey]) await add({ title, status: 'draft' });
  for (const add of [addEvent, addNews]) await add({ title, status: 'archived' });
  await addSurvey({ title, opens_at: inDays(1) });
  await addAlert({ title: 'Shown' });
  for (const client of [anonymous, (await person('editor')).client, service]) {
    expect(JSON.stringify(await call(client, 'dashboard')).match(/Hidden|Shown/g)).toEqual(['Shown']);
  }
});

test('a caller with the current hash gets only the time, until even a note changes', async () => {
  const alert = await addAlert();
  const { hash } = await call(anonymous, 'dashboard');
  expect(Object.keys(await call(anonymous, 'dashboard', { known_hash: hash }))).toEqual(['server_time']);
  await sql(
    `insert into alert_status_changes (alert_id, status, note) values ($1, 'active', 'A tanker is coming')`,
    alert.id,
  );
  expect((await call(anonymous, 'dashboard', { known_hash: hash })).alerts.current.rows[0].timeline).toHaveLength(2);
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

test('an event cannot end before it starts', async () => {
  await expect(addEvent({ starts_at: inDays(2), ends_at: inDays(1) })).rejects.toThrow('event_ends_after_start');
});

describe('an editor’s save', () => {
  const fields = { title: 'Burst main', type: 'outage', severity: 'critical', area: 'Old Town', status: 'active' };

  test('makes one item, one history row and one notification, however often it is sent', async () => {
    const editor = await person('editor');
    const change = { topic: 'alerts', item_id: randomUUID(), fields };
    const [{ rows }] = await Promise.all([1, 2, 3].map(() => editor.call('save_content', change)));
    const update = {
      item_id: change.item_id,
      new_status: 'in_progress',
      new_note: ' Digging ',
      seen_version: rows[0].updated_at,
    };
    await Promise.all([1, 2, 3].map(() => editor.call('change_alert', update)));
    expect(await sql('select status, note from alert_status_changes order by position')).toEqual([
      { status: 'active', note: null },
      { status: 'in_progress', note: 'Digging' },
    ]);
    expect(await column(`select payload ->> 'status' from private.push_records order by due_at`)).toEqual([
      'active',
      'in_progress',
    ]);
  });

  test('can add a note to the timeline without a change of status, or a notification', async () => {
    const alert = await addAlert();
    await (
      await person('editor')
    ).call('change_alert', {
      item_id: alert.id,
      new_status: 'active',
      new_note: 'Tanker',
      seen_version: alert.updated_at,
    });
    expect(await column('select note from alert_status_changes order by position')).toEqual([null, 'Tanker']);
    expect(await sql('select from private.push_records')).toHaveLength(1);
  });

  test('cannot set what the server owns', async () => {
    const change = { topic: 'alerts', item_id: randomUUID(), fields: { ...fields, resolved_at: inDays(-40) } };
    await expect((await person('editor')).call('save_content', change)).rejects.toMatchObject({ code: '42501' });
  });

  const question = (options) => ({ id: randomUUID(), type: 'single', text: 'Which?', options, required: true });

  test.each([
    ['no_questions', { questions: [] }],
    ['too_few_options', { questions: [question(['Yes'])] }],
    ['too_few_options', { questions: [question(['Yes', 'Yes '])] }],
    ['too_many_questions', { questions: Array.from({ length: 51 }, () => question(['Yes', 'No'])) }],
    ['deadline_passed', { questions: [question(['Yes', 'No'])], closes_at: inDays(-1) }],
  ])('opens no survey with %s, and leaves nothing half saved', async (hint, flaw) => {
    const survey = { title: 'Poll', opens_at: inDays(-2), closes_at: inDays(1), status: 'open', ...flaw };
    await expect(
      (await person('editor')).call('save_content', { topic: 'surveys', item_id: randomUUID(), fields: survey }),
    ).rejects.toMatchObject({ hint });
    expect(await sql('select from surveys')).toEqual([]);
  });
});

import fc from 'fast-check';
import { currentAlerts, recentlyResolvedAlerts } from '@/lib/rules/alerts/listings';
import { nextEvents } from '@/lib/rules/events/nextEvents';
import { listed } from '@/lib/rules/listing';
import { latestNews } from '@/lib/rules/news/listings';
import { openSurveys } from '@/lib/rules/surveys/listings';
import { topics } from '@/lib/rules/topics';
import { alertLists, alertSource } from '@/store/alerts/sources';
import { selectNow } from '@/store/core/clock';
import { itemRead } from '@/store/core/collections/items';
import { pageRead } from '@/store/core/collections/lists';
import { load } from '@/store/core/reads/load';
import { createStore } from '@/store/createStore';
import { checkNow } from '@/store/dashboard/check';
import { fetchAhead } from '@/store/dashboard/fetchAhead';
import { dashboardRead } from '@/store/dashboard/read';
import { selectCount } from '@/store/dashboard/selectors';
import { eventList } from '@/store/events/sources';
import { newsList } from '@/store/news/sources';
import { surveyLists } from '@/store/surveys/sources';
import { settle } from '../support/app';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import { column, emptyTown, sql } from '../support/town';

// The database's clock cannot be set, so items are placed just short of an edge, and a step waits for it.
const EDGE = `now() + interval '150 milliseconds'`;
const crossEdges = () => sql('select pg_sleep(0.16)');

const alert = (
  n,
  startsAt,
  status = 'active',
  at = 'now()',
) => `insert into alerts (title, type, severity, area, starts_at, status, updated_at)
  values ('${n}', 'fault', (enum_range(null::alert_severity))[${1 + (n % 3)}], 'Here', ${startsAt}, '${status}', ${at})`;
const event = (startsAt, endsAt) => `insert into events (title, category, venue, starts_at, ends_at, status)
  select 'Event', 'social', 'Hall', ${startsAt}, ${endsAt}, 'published'`;
const article = (at) =>
  `insert into news_items (title, kind, published_at, status) select 'Article', 'news', ${at}, 'published'`;
const survey = (opensAt, closesAt) =>
  `insert into surveys (title, opens_at, closes_at, status) values ('Survey', ${opensAt}, ${closesAt}, 'open')`;
const inDays = (days) => `now() + make_interval(days => ${days})`;
const nth = (table, n) =>
  `(select id from ${table} order by ctid offset ${n} % greatest((select count(*) from ${table}), 1) limit 1)`;

// More events and articles than the dashboard takes, so that they move on and off it.
const TOWN = `${event(inDays('n'), inDays('n + 1'))} from generate_series(1, 13) n;
  ${article(inDays('-n'))} from generate_series(1, 7) n; ${alert(1, 'now()')}; ${alert(2, inDays(3))}; ${survey(inDays(-1), inDays(5))}`;

const edits = {
  publishAlert: (n) => alert(n, n % 2 ? EDGE : inDays(n - 5)),
  publishEvent: (n) => event(inDays(n - 3), inDays(n + 9)),
  publishArticle: (n) => article(inDays(-n)),
  addNote: (n) =>
    `insert into alert_status_changes (alert_id, status, note) select id, status, 'Note ${n}' from alerts where id = ${nth('alerts', n)}`,
  editAlert: (n) =>
    `update alerts set description = description || '${n}', severity = 'critical' where id = ${nth('alerts', n)}`,
  resolveAlert: (n) => `update alerts set status = 'resolved' where id = ${nth('alerts', n)}`,
  deleteAlert: (n) => `delete from alerts where id = ${nth('alerts', n)}`,
  moveEvent: (n) =>
    `update events set starts_at = ${inDays(2 * n)}, ends_at = ${inDays(30)} where id = ${nth('events', n)}`,
  toggleEvent: (n) =>
    `update events set status = case status when 'published' then 'archived' else 'published' end::publication_status where id = ${nth('events', n)}`,
  toggleArticle: (n) =>
    `update news_items set status = case status when 'published' then 'archived' else 'published' end::publication_status where id = ${nth('news_items', n)}`,
  closeSurvey: (n) => `update surveys set status = 'closed' where opens_at < now() and id = ${nth('surveys', n)}`,
  surveyAboutToOpen: () => survey(EDGE, inDays(2)),
  surveyAboutToClose: () => survey(inDays(-1), EDGE),
  eventAboutToEnd: () => event(inDays(-2), EDGE),
  eventAboutToRunADay: () => event(`${EDGE} - interval '24 hours'`, inDays(2)),
  articleAboutToAge: () => article(`${EDGE} - interval '168 hours'`),
  allClearAboutToAge: (n) => alert(n, inDays(-20), 'resolved', `${EDGE} - interval '336 hours'`),
};

const lists = [alertLists.current, alertLists.resolved, eventList('upcoming', 'all'), newsList, surveyLists.open];

const reads = {
  check: async () => load(dashboardRead),
  openList: async (n) => load(pageRead(lists[n % lists.length])),
  openAlert: async (n) =>
    load(itemRead(alertSource, (await column(`select coalesce(${nth('alerts', n)}, gen_random_uuid())`))[0])),
};

const number = fc.nat(9);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ edit: fc.constantFrom(...Object.keys(edits)), n: number }) },
  {
    weight: 4,
    arbitrary: fc.record({
      read: fc.constantFrom('check', ...Object.keys(reads)),
      n: number,
      fate: fc.constantFrom('arrives', 'lost', 'late', 'sentLate'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ other: fc.constantFrom('release', 'wait', 'setClock', 'restart', 'fetchAhead'), n: number }),
  },
);

// Too rare to leave to chance: the list is asked for later than the check, and answered before it.
const OVERTAKEN_CHECK = [
  { read: 'check', fate: 'sentLate' },
  { read: 'openList', n: lists.indexOf(newsList), fate: 'arrives' },
  { edit: 'publishArticle', n: 0 },
];

function dashboardOf(state, now) {
  const [alerts, events, news, surveys] = ['alerts', 'events', 'news', 'surveys'].map((topic) =>
    Object.values(state[topic].items),
  );
  const whole = (topic, items) => items.map((item) => [item, state[topic].details[item.id]]);
  return {
    alerts: whole(
      'alerts',
      [currentAlerts, recentlyResolvedAlerts].flatMap((listing) => listed(listing, alerts, now)),
    ),
    events: whole('events', nextEvents(events, now)),
    news: latestNews(news, now),
    surveys: whole('surveys', listed(openSurveys, surveys, now)),
    counts: topics.map((topic) => selectCount(state, topic)),
  };
}

async function install() {
  const store = createStore();
  await store.allRestored();
  return store;
}

async function checked(store) {
  expect([await store.dispatch(checkNow()), await store.dispatch(fetchAhead())]).toEqual([true, true]);
  await store.saveNow();
  return store.getState();
}

async function play(steps) {
  await emptyTown();
  await sql(TOWN);
  phone.storage = new Map();
  let store = await install();
  await checked(store);
  const waiting = [];
  const release = async (index = 0) => {
    const [{ resolve, done }] = waiting.splice(index, 1);
    resolve();
    await done;
  };
  const releaseAll = async () => {
    waiting.forEach(({ resolve }) => resolve());
    while (waiting.length > 0) await release();
  };
  const others = {
    release: (n) => waiting[n % waiting.length]?.resolve() ?? settle(),
    wait: crossEdges,
    setClock: (n) => jest.setSystemTime(Date.now() + (n - 5) * 40_000_000),
    fetchAhead: () => store.dispatch(fetchAhead()),
    async restart() {
      await releaseAll();
      await store.saveNow();
      store = await install();
    },
  };

  for (const { edit, read, other, n, fate } of steps) {
    if (edit) await sql(edits[edit](n));
    if (other) await others[other](n);
    if (!read) continue;
    const { promise: released, resolve } = Promise.withResolvers();
    const fault = {
      arrives: (send) => send(),
      lost: faults.loseReply,
      late: (send) => send().finally(() => released),
      sentLate: (send) => released.then(send),
    };
    network.spoil('/rpc/', fault[fate], 1);
    waiting.push({ resolve, done: store.dispatch(await reads[read](n)) });
    await settle();
    network.mend();
  }
  await releaseAll();
  if (steps.some(({ edit }) => /About|publishAlert/.test(edit))) await crossEdges();

  const state = await checked(store);
  phone.storage = new Map();
  const fresh = await checked(await install());
  expect(dashboardOf(state, selectNow(fresh))).toEqual(dashboardOf(fresh, selectNow(fresh)));
}

test('whatever is published, lost or overtaken, after the next check the dashboard equals a new install’s', async () => {
  expect.hasAssertions();
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 24, size: 'max' }), play), {
    seed: 20270106,
    numRuns: 20,
    examples: [[OVERTAKEN_CHECK]],
    endOnFailure: true,
  });
});

import { Client } from 'pg';
import { fetchAlert } from '@/lib/queries/alerts';
import { fetchDetails } from '@/lib/queries/details';
import { topics } from '@/lib/rules/topics';
import { addAlert, addEvent, addNews, addNote, addSurvey, inDays, setStatus } from '../support/content';
import { anonymous, call, local, sql } from '../support/town';

const rowsOf = (reply) => topics.flatMap((topic) => reply[topic]?.rows ?? []);
const titlesOf = (reply) => rowsOf(reply).map(({ title }) => title);
const first = () => call(anonymous, 'dashboard');
const after = (reply) =>
  call(anonymous, 'dashboard', { edition: reply.edition, held: rowsOf(reply).map(({ digest }) => digest) });

async function inTransaction(work) {
  const database = new Client(local.databaseUrl);
  await database.connect();
  await database.query('begin');
  return work(database).finally(() => database.end());
}

test('the first reply holds no long text, and a later one only what changed or left', async () => {
  const description = 'A long text';
  const alert = await addAlert({ description });
  await addAlert({ title: 'Untouched', description });
  const event = await addEvent({ description });
  await addNews({ body_html: description });
  await addSurvey({ description, questions: [{ type: 'text', text: description }] });
  const reply = await first();
  expect([rowsOf(reply).length, JSON.stringify(reply).includes(description)]).toEqual([5, false]);
  expect(await after(reply)).toEqual({ server_time: expect.any(String), feed: null });

  await addNote(alert, 'A tanker is coming');
  await setStatus('events', event, 'archived');
  const changes = await after(reply);
  expect(rowsOf(changes)).toMatchObject([{ id: alert.id, latest_note: { text: 'A tanker is coming' } }]);
  const changedRows = rowsOf(reply).filter(({ id }) => [alert.id, event.id].includes(id));
  expect(changes.left.sort()).toEqual(changedRows.map(({ digest }) => digest).sort());
});

test('an unchanged check touches no content table', async () => {
  await addAlert();
  const { edition } = await first();
  const locked = await inTransaction(async (database) => {
    await database.query('select dashboard($1)', [edition]);
    return database.query(`select relname from pg_locks join pg_class on oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace in ('public'::regnamespace, 'private'::regnamespace)`);
  });
  expect(locked.rows).toEqual([{ relname: 'content_version' }]);
});

test('a change that commits late is noticed, and holds up no other', async () => {
  const between = await inTransaction(async (database) => {
    await database.query(
      `insert into alerts (title, type, severity, area, status) values ('Late', 'fault', 'info', 'Here', 'active')`,
    );
    await addAlert({ title: 'Prompt' });
    const reply = await first();
    await database.query('commit');
    return reply;
  });
  expect([titlesOf(between), titlesOf(await after(between))]).toEqual([['Prompt'], ['Late']]);
});

const soon = (days = 0) => new Date(+inDays(days) + 600_000);

test.each([
  ['a survey opens', (at) => addSurvey({ opens_at: at() })],
  ['a survey closes', (at) => addSurvey({ closes_at: at() })],
  ['an event ends', (at) => addEvent({ starts_at: inDays(-3), ends_at: at() })],
  ['an event has run for a day', (at) => addEvent({ starts_at: at(-1), ends_at: inDays(3) })],
  ['an article turns a week old', (at) => addNews({ published_at: at(-7) })],
  ['an alert begins', (at) => addAlert({ starts_at: at() })],
  ['a critical alert is a day away', (at) => addAlert({ severity: 'critical', starts_at: at(1) })],
  ['an all-clear turns two weeks old', (at) => addAlert({ status: 'resolved', updated_at: at(-14) })],
])('an edition ends when %s', async (_name, add) => {
  await add(soon);
  const [version, until] = (await first()).edition.split(':');
  expect(Math.round((until - Date.now()) / 60_000)).toBe(10);
  expect(await call(anonymous, 'dashboard', { edition: `${version}:${Date.now() - 1}` })).toHaveProperty('edition');
});

test('of 397 planned warnings and one live, the live one is picked first', async () => {
  await addAlert({ title: 'Live', severity: 'info' });
  await sql(`insert into alerts (title, type, severity, area, starts_at, status)
    select n, 'other', 'warning', 'Here', now() + make_interval(days => n), 'active' from generate_series(1, 397) n`);
  const reply = await first();
  expect([titlesOf(reply).slice(0, 3), reply.alerts.total, reply.alerts.cut.current]).toEqual([
    ['Live', '1', '2'],
    398,
    true,
  ]);
});

test('a held alert is sent only its later entries, unless an earlier text was corrected', async () => {
  const alert = await addAlert({ description: 'Boil the water.' });
  await addNote(alert, 'First');
  const whole = async () => (await fetchAlert(alert.id)).items[0];
  const held = await whole();
  const caughtUp = async () => (await fetchDetails([{ topic: 'alerts', id: alert.id, held }])).alerts[0];

  await addNote(alert, 'Second');
  const sent = await call(anonymous, 'content_details', {
    wanted: [{ topic: 'alerts', id: alert.id, mark: held.textMark }],
  });
  expect(JSON.stringify(sent)).not.toMatch(/Boil|First/);
  expect(await caughtUp()).toEqual(await whole());

  await sql(`update alert_status_changes set note = 'Corrected' where note = 'First'`);
  expect((await caughtUp()).timeline.map(({ note }) => note)).toEqual([null, 'Corrected', 'Second']);
});

test('a request past its limits is refused', async () => {
  const { id } = await addAlert();
  await expect(call(anonymous, 'content_details', { wanted: Array(11).fill({ topic: 'alerts', id }) })).rejects.toThrow(
    'At most 10',
  );
  await expect(call(anonymous, 'dashboard', { held: Array(301).fill('digest') })).rejects.toThrow('at most 300');
});

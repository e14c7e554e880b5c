import { Client } from 'pg';
import { topics } from '@/lib/rules/topics';
import { addAlert, addEvent, addPicture, addSurvey } from '../support/content';
import { local, person, sql } from '../support/town';

const archiveOf = (size, reporter) => `
  set local session_replication_role = replica;
  create temp table past as
    select now() - make_interval(days => 100, mins => n * 7919 % 1000003) as at from generate_series(1, ${size}) n;
  insert into news_items (kind, title, published_at, status) select 'news', 'Old', at, 'published' from past;
  insert into events (title, category, venue, starts_at, ends_at, status)
    select 'Old', 'social', 'Hall', at, at, 'published' from past;
  insert into alerts (type, severity, title, area, starts_at, resolved_at, status)
    select 'fault', 'info', 'Old', 'Here', at, at, 'resolved' from past;
  insert into alert_status_changes (alert_id, status) select id, status from alerts;
  insert into surveys (title, opens_at, closes_at, status) select 'Old', at, at + interval '1 day', 'closed' from past;
  insert into questions (survey_id, "order", type, text) select id, 99, 'text', 'Why?' from surveys;
  insert into reports (number, user_id, category, department_id, description, address, created_at, status)
    select 'R-2000-' || lpad((row_number() over ())::text, 6, '0'), '${reporter.id}', 'road',
      private.department_for('road'), 'An old pothole', 'Mill Street', at, 'resolved' from past;
  insert into report_updates (report_id, status) select id, status from reports;
  insert into storage.objects (bucket_id, name) select 'report-photos', gen_random_uuid() || '/old.jpg' from past;
  analyze storage.objects, news_items, events, alerts, alert_status_changes, surveys, questions, reports, report_updates;`;

// Rows from table scans and entries from indexes, in this transaction.
const ROWS_READ = `select sum(pg_stat_get_xact_tuples_returned(oid))::int as count
  from pg_class where relnamespace in ('public'::regnamespace, 'storage'::regnamespace)`;

const CALLS = {
  anyone: [
    'dashboard()',
    'current_alerts()',
    'resolved_alerts()',
    'upcoming_events()',
    'past_events()',
    'latest_news()',
    'open_surveys()',
    'closed_surveys()',
  ],
  resident: ['my_reports()'],
  dispatcher: ['inbox()', `inbox('resolved')`, 'open_report_count()', 'my_reports()'],
  editor: [
    ...topics.flatMap((topic) => [`staff_items('${topic}')`, `staff_live_items('${topic}')`]),
    'pictures_to_remove()',
  ],
  trigger: [`private.check_report_photo(auth.uid() || '/' || gen_random_uuid() || '/photo.jpg', auth.uid())`],
};

// Postgres may choose another plan at each size.
test.each([1000, 5000, 30_000])('no call reads through an archive of %d items a topic', async (size) => {
  for (const add of [addAlert, addEvent, addSurvey]) await add();
  await sql('delete from events where id = $1', (await addEvent({ image_key: await addPicture() })).id);
  const people = {
    resident: await person(),
    dispatcher: await person('dispatcher', 'Roads'),
    editor: await person('editor'),
  };
  const database = new Client(local.databaseUrl);
  await database.connect();
  const rowsSoFar = async () => (await database.query(ROWS_READ)).rows[0].count;
  const rowsRead = {};
  try {
    await database.query(`begin; ${archiveOf(size, people.resident)} set local role anon`);
    for (const [role, calls] of Object.entries(CALLS)) {
      if (people[role])
        await database.query(`set local role authenticated; set local request.jwt.claim.sub = '${people[role].id}'`);
      if (role === 'trigger')
        await database.query(`reset role; set local request.jwt.claim.sub = '${people.resident.id}'`);
      for (const call of calls) {
        const before = await rowsSoFar();
        await database.query(`select ${call}`);
        rowsRead[`${role}: ${call}`] = (await rowsSoFar()) - before;
      }
    }
  } finally {
    await database.end();
  }
  expect(rowsRead['resident: my_reports()']).toBeGreaterThanOrEqual(20);
  expect(Object.entries(rowsRead).filter(([, rows]) => rows > 200)).toEqual([]);
});

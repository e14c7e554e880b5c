import { readdirSync, readFileSync } from 'node:fs';
import { Client } from 'pg';
import { local } from '../support/town';

const LAST_OF_FIRST_RELEASE = '20270109000200_photo_lookup.sql';

const migrations = readdirSync('supabase/migrations').sort();
const read = (name) => readFileSync(`supabase/migrations/${name}`, 'utf8');

// All in one transaction that is rolled back, so the database is as it was afterwards.
let database;
const rows = async (text) => (await database.query(text)).rows;

beforeEach(async () => {
  database = new Client(local.databaseUrl);
  await database.connect();
  await database.query(`begin; drop schema private, public cascade; create schema public;
    grant usage on schema public to anon, authenticated, service_role`);
  for (const { policyname } of await rows(`select policyname from pg_policies where schemaname = 'storage'`))
    await database.query(`drop policy "${policyname}" on storage.objects`);
  // The buckets are there already.
  for (const name of migrations.filter((name) => name <= LAST_OF_FIRST_RELEASE))
    await database.query(read(name).replace(/insert into storage\.buckets[^;]*;/, ''));
  await database.query(`${readFileSync('tests/fixtures/town-1.0.0.sql', 'utf8')}; set constraints all immediate`);
});

afterEach(() => database.query('rollback').finally(() => database.end()));

async function upgrade() {
  for (const name of migrations.filter((name) => name > LAST_OF_FIRST_RELEASE)) await database.query(read(name));
}

test('every row of every table of the first release is still there, with the same values', async () => {
  const tables = await rows(
    `select format('%I.%I', schemaname, tablename) name from pg_tables where schemaname in ('public', 'private')`,
  );
  const rowsOf = async (name) => (await rows(`select to_jsonb(item) item from ${name} item`)).map(({ item }) => item);
  const before = [];
  for (const { name } of tables) before.push([name, await rowsOf(name)]);
  expect(before.filter(([, items]) => items.length === 0)).toEqual([]);

  await upgrade();

  for (const [name, items] of before) {
    const after = await rowsOf(name);
    expect([name, after.length]).toEqual([name, items.length]);
    expect([name, after]).toEqual([name, expect.arrayContaining(items.map((item) => expect.objectContaining(item)))]);
  }
});

test('shapes that the first release accepted and the app cannot read are repaired, with their contents', async () => {
  const [{ photo_keys }] = await rows('select photo_keys from reports');
  await database.query(`update reports set photo_keys = array[photo_keys]; update devices set topics = array[topics];
    update questions set options = array[options] where text = 'What first?'`);
  await upgrade();
  expect(
    await rows(`select photo_keys, topics, options from reports, devices, questions where text = 'What first?'`),
  ).toEqual([{ photo_keys, topics: ['alerts'], options: ['Trees', 'Benches'] }]);
});

test('answers of an odd shape keep their words, and a reply keeps the department that wrote it', async () => {
  await database.query(`
    update responses set answers = '{"a": [["Trees"], null], "b": true, "c": null, "d": 3}' where survey_id = md5('open')::uuid;
    insert into reports (id, user_id, category, description, address)
    values (md5('moved')::uuid, md5('ann')::uuid, 'road', 'The lamp is dark all night.', '3 Quay Road');
    insert into report_updates (report_id, status, reply, author_id)
    values (md5('moved')::uuid, 'submitted', 'Is this a lamp?', md5('roads')::uuid);
    update reports set category = 'lighting' where id = md5('moved')::uuid`);
  await upgrade();
  expect(await rows(`select answers from responses where survey_id = md5('open')::uuid`)).toEqual([
    { answers: { a: ['Trees'], b: 'true', d: 3 } },
  ]);
  expect(await rows('select reply, signature from report_updates where reply is not null order by 1')).toEqual([
    { reply: 'A crew comes on Tuesday.', signature: 'Roads' },
    { reply: 'Is this a lamp?', signature: 'Roads' },
  ]);
});

test('after the upgrade residents read the same content, and every row can still be updated', async () => {
  await upgrade();
  for (const table of ['alerts', 'events', 'news_items', 'surveys', 'reports'])
    await database.query(`update ${table} set status = status`);
  await database.query(`set local role authenticated;
    select set_config('request.jwt.claim.sub', md5('ann')::uuid::text, true)`);

  const [reply] = await rows(`select dashboard()::text, my_reports()::text, survey_results(md5('closed')::uuid)::text`);
  for (const text of ['No water', 'A tanker stands by the school.', 'Winter concert', 'Budget adopted', 'The park'])
    expect(reply.dashboard).toContain(text);
  expect(reply.dashboard).not.toContain('Not yet published');
  expect(reply.my_reports).toContain('A crew comes on Tuesday.');
  expect(JSON.parse(reply.survey_results).rows[0].questions[0].options[0]).toMatchObject({ label: 'Daily', count: 1 });
});

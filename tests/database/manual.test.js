import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addSurvey, answerReport, fileReport, respond, uploadPhoto } from '../support/content';
import { codeSentTo, column, local, newAuth, person, service, sql } from '../support/town';

const manual = readFileSync('docs/going-live.md', 'utf8');
const blocks = (language) =>
  [...manual.matchAll(new RegExp(`\`{3}${language}\\n([^\`]+)`, 'g'))].map(([, text]) => text);
const blockWith = (words, language = 'sql') => blocks(language).find((block) => block.includes(words));

test('the SQL in the going-live manual does what it says', async () => {
  for (const email of ['ann@example.org', 'bob@example.org']) {
    await newAuth().signInWithOtp({ email });
    await newAuth().verifyOtp({ email, token: await codeSentTo(email), type: 'email' });
  }
  for (const block of blocks('sql')) await sql(block);

  expect(await column('select role from users order by email')).toEqual(['editor', 'resident']);
  expect(await column(`select name from departments where id = private.department_for('greenery')`)).toEqual(['Parks']);
  expect(await column('select title from news_items')).toEqual(['The mill at 100']);
  expect(await sql('select from private.push_records')).toEqual([]);
});

test('one person’s data has all of hers, and nothing of anyone else’s', async () => {
  const [ann, other, dispatcher] = [await person(), await person(), await person('dispatcher', 'Street lighting')];
  const survey = await addSurvey();
  await respond(ann, survey, { single: 'Trees', text: 'More benches' });
  await respond(other, survey, { single: 'Playground' });
  await fileReport(other, { photos: 1 });
  const report = await fileReport(ann, { photos: 1 });
  await answerReport(dispatcher, report, 'accepted', 'On Monday.');
  await sql(`insert into devices (id, user_id, topics) values ('her-phone', $1, '{news}')`, ann.id);

  const [text] = await column(blockWith('personal_data').replace('ann@example.org', ` ${ann.email.toUpperCase()}`));
  expect(JSON.parse(text)).toMatchObject({
    account: { email: ann.email },
    sessions: expect.arrayContaining([expect.objectContaining({ since: expect.any(String) })]),
    reports: [{ number: report.number, history: [{ status: 'submitted' }, { reply: 'On Monday.' }] }],
    photos: report.photo_keys,
    answers: expect.arrayContaining([expect.objectContaining({ question: 'Anything else?', answer: 'More benches' })]),
    devices: [{ id: 'her-phone', topics: ['news'] }],
  });
  expect([other.id, 'Playground', dispatcher.id].filter((foreign) => text.includes(foreign))).toEqual([]);
});

test('deleting old reports removes their files, and leaves open, recent and unsent ones', async () => {
  const [resident, dispatcher] = [await person(), await person('dispatcher', 'Street lighting')];
  const file = () => fileReport(resident, { photos: 1 });
  const [old, recent, stillOpen] = [await file(), await file(), await file()];
  for (const report of [old, recent]) await answerReport(dispatcher, report, 'rejected', 'Not ours.');
  await sql(`begin; set local session_replication_role = replica;
    update reports set updated_at = now() - interval '25 months' where id <> '${recent.id}';
    update storage.objects set created_at = now() - interval '25 months' where name like '${resident.id}/%'; commit`);
  const unsent = `${resident.id}/${randomUUID()}/a.jpg`;
  await uploadPhoto(resident.client, unsent);

  await sql(blockWith('delete from reports'));
  const [list] = await column(blockWith('unused_photos'));
  execSync(blockWith('curl', 'sh').replace('@photos.json', '@-'), {
    input: JSON.stringify(list),
    env: { ...process.env, SUPABASE_URL: local.url, SUPABASE_SECRET_KEY: local.secretKey },
    stdio: 'pipe',
  });

  expect(await column('select id from reports order by number')).toEqual([recent.id, stillOpen.id]);
  const isStored = async (key) => !(await service.storage.from('report-photos').download(key)).error;
  const keys = [...[old, recent, stillOpen].flatMap(({ photo_keys }) => photo_keys), unsent];
  expect(await Promise.all(keys.map(isStored))).toEqual([false, true, true, true]);
  expect(await column(blockWith('unused_photos'))).toEqual([{ prefixes: [] }]);
});

afterEach(() =>
  sql(`update private.town set time_zone = 'UTC';
       delete from departments where name = 'Parks';
       update departments set name = 'Waste and greenery', categories = '{waste,greenery}' where name = 'Waste'`),
);

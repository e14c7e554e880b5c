import { randomUUID } from 'node:crypto';
import { addAlert, addEvent, addNews, addSurvey, inDays } from '../support/content';
import { column, person, sql } from '../support/town';

const fields = { title: 'Burst main', type: 'outage', severity: 'critical', area: 'Old Town', status: 'active' };
const move = (editor, topic, { id, updated_at }, status) =>
  editor.call('save_content', { topic, item_id: id, fields: { status }, seen_version: updated_at });

test('a save makes one item, one timeline entry and one notification, however often it is sent', async () => {
  const editor = await person('editor');
  const item_id = randomUUID();
  const thrice = (...call) => Promise.all([1, 2, 3].map(() => editor.call(...call)));
  const [{ rows }] = await thrice('save_content', { topic: 'alerts', item_id, fields });
  const change = {
    item_id,
    change_id: randomUUID(),
    fields: { status: 'in_progress', area: 'Quay' },
    note: ' Digging ',
    seen_version: rows[0].updated_at,
  };
  await thrice('change_alert', change);
  await expect(editor.call('change_alert', { ...change, note: 'More' })).rejects.toMatchObject({
    hint: 'already_saved',
  });
  await expect(editor.call('change_alert', { ...change, change_id: randomUUID() })).rejects.toMatchObject({
    hint: 'conflict',
  });
  expect(await sql('select status, note, changes from alert_status_changes order by position')).toEqual([
    { status: 'active', note: null, changes: {} },
    { status: 'in_progress', note: 'Digging', changes: { area: { from: 'Old Town', to: 'Quay' } } },
  ]);
  expect(await sql('select from private.push_records')).toHaveLength(2);
});

test('a save that is refused in part stores nothing, and none can set what the server owns', async () => {
  const [editor, { id, updated_at }] = [await person('editor'), await addAlert({ status: 'in_progress' })];
  const change = { item_id: id, change_id: randomUUID(), fields, note: 'Tanker', seen_version: updated_at };
  await expect(editor.call('change_alert', change)).rejects.toMatchObject({ hint: 'illegal_move' });
  await expect(editor.call('change_alert', { ...change, fields: { resolved_at: inDays(-40) } })).rejects.toMatchObject({
    code: '42501',
  });
  expect(await sql('select title, note from alerts, alert_status_changes')).toEqual([
    { title: 'No water', note: null },
  ]);
});

const question = (options) => ({ id: randomUUID(), type: 'single', text: 'Which?', options, required: true });

test.each([
  ['no_questions', { questions: [] }],
  ['too_few_options', { questions: [question(['Yes'])] }],
  ['too_few_options', { questions: [question(['Yes', 'Yes '])] }],
  ['too_many_questions', { questions: Array.from({ length: 51 }, () => question(['Yes', 'No'])) }],
  ['deadline_passed', { questions: [question(['Yes', 'No'])], closes_at: inDays(-1) }],
])('no survey opens with %s, and nothing is left half saved', async (hint, flaw) => {
  const survey = { title: 'Poll', opens_at: inDays(-2), closes_at: inDays(1), status: 'open', ...flaw };
  await expect(
    (await person('editor')).call('save_content', { topic: 'surveys', item_id: randomUUID(), fields: survey }),
  ).rejects.toMatchObject({ hint });
  expect(await sql('select from surveys')).toEqual([]);
});

test('a survey goes back to draft only before it opens, is closed only after, and is announced once', async () => {
  const editor = await person('editor');
  const [open, scheduled] = [await addSurvey(), await addSurvey({ opens_at: inDays(1) })];
  await expect(move(editor, 'surveys', open, 'draft')).rejects.toMatchObject({ hint: 'illegal_move' });
  await expect(move(editor, 'surveys', scheduled, 'closed')).rejects.toMatchObject({ hint: 'illegal_move' });
  const waiting = () => sql(`select from private.push_records where payload ->> 'item_id' = $1`, scheduled.id);
  const { rows } = await move(editor, 'surveys', scheduled, 'draft');
  expect(await waiting()).toHaveLength(0);
  await move(editor, 'surveys', rows[0], 'open');
  expect(await waiting()).toHaveLength(1);
});

test('an editor publishes no empty text, and can still archive one that was imported', async () => {
  const editor = await person('editor');
  for (const html of ['', '<p> &nbsp;\u200B</p>\n<h2></h2>']) {
    const refusal = { hint: 'empty_body' };
    await expect(editor.call('save_page', { page_slug: 'privacy', source: null, html })).rejects.toMatchObject(refusal);
    const draft = await addNews({ status: 'draft', body_html: html });
    await expect(move(editor, 'news', draft, 'published')).rejects.toMatchObject(refusal);
  }
  await move(editor, 'news', await addNews({ body_html: '' }), 'archived');
  expect(await column('select status from news_items order by status')).toEqual(['draft', 'draft', 'archived']);
});

test.each([
  ['an import', { body_html: '<p>a</p>' }, { text: '<p>a</p>', is_html: true }],
  [
    'tags that were published as tags',
    { body_source: '<b>a</b>', body_html: '<p><b>a</b></p>' },
    { text: '<p><b>a</b></p>', is_html: true },
  ],
  [
    'tags that were published as text',
    { body_source: '</b>', body_html: '<p>&lt;/b&gt;</p>' },
    { text: '</b>', is_html: false },
  ],
  ['no text yet', { body_html: '' }, { text: '', is_html: false }],
])('the text to edit of %s', async (_name, columns, body) => {
  const item = { topic: 'news', item_id: (await addNews(columns)).id };
  expect((await (await person('editor')).call('staff_item', item)).rows[0].body).toEqual(body);
});

test('the two lists hold every item once, and the live one pages in order of start', async () => {
  const editor = await person('editor');
  const live = [];
  for (let day = 1; day <= 23; day += 1) live.push((await addEvent({ starts_at: inDays(day) })).id);
  const others = [await addEvent({ starts_at: inDays(-2) }), await addEvent({ status: 'draft' })];
  const first = await editor.call('staff_live_items', { topic: 'events' });
  const { live_order, id } = first.rows.at(-1);
  const second = await editor.call('staff_live_items', { topic: 'events', after_order: live_order, after_id: id });
  const rest = await editor.call('staff_items', { topic: 'events' });
  expect([first, second, rest].flatMap(({ rows }) => rows.map((row) => row.id))).toEqual([
    ...live,
    others[1].id,
    others[0].id,
  ]);
});

test('only the ten latest news items count as live, so drafts stay on the first page', async () => {
  const editor = await person('editor');
  for (let age = 0; age <= 10; age += 1) await addNews({ title: `Day ${age}`, published_at: inDays(-age) });
  await addNews({ title: 'Draft', status: 'draft' });
  const titles = async (list) => (await editor.call(list, { topic: 'news' })).rows.map(({ title }) => title);
  expect(await titles('staff_live_items')).toEqual(Array.from({ length: 10 }, (_, age) => `Day ${age}`));
  expect(await titles('staff_items')).toEqual(['Draft', 'Day 10']);
});

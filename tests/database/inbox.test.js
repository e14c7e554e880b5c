import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { answerReport, fileReport, setStatus } from '../support/content';
import { column, person, sql } from '../support/town';

let resident, roads, lighting;

beforeEach(async () => {
  [resident, roads, lighting] = [
    await person(),
    await person('dispatcher', 'Roads'),
    await person('dispatcher', 'Street lighting'),
  ];
});

const versionOf = async ({ id }) => (await column('select updated_at from reports where id = $1', id))[0];
const answerTo = async (report, fields) => ({
  item_id: report.id,
  update_id: randomUUID(),
  seen_version: await versionOf(report),
  ...fields,
});
const historyOf = async ({ id }) => (await resident.call('my_report', { item_id: id })).rows[0].history.slice(1);
const notifications = () => column(`select payload ->> 'detail' from private.push_records order by due_at`);

test('a retry is known by its id: the same words twice are two replies, and one call twice is one', async () => {
  const report = await fileReport(resident);
  await expect(answerReport(lighting, report, 'rejected', ' \u00A0\n')).rejects.toMatchObject({ hint: 'reply_needed' });

  const first = await answerTo(report, { new_reply: 'Still waiting for the part.' });
  await Promise.all([1, 2, 3].map(() => lighting.call('answer_report', first)));
  await lighting.call('answer_report', await answerTo(report, { new_reply: first.new_reply }));
  await lighting.call('answer_report', first);
  expect((await historyOf(report)).map(({ reply }) => reply)).toEqual([first.new_reply, first.new_reply]);
  expect(await notifications()).toHaveLength(2);

  for (const change of [{ new_reply: 'Other words.' }, { update_id: randomUUID() }])
    await expect(lighting.call('answer_report', { ...first, ...change })).rejects.toMatchObject({ hint: 'conflict' });
});

test('an open report is handed on with its number and history, and the resident is told once', async () => {
  const report = await fileReport(resident, { category: 'road' });
  await answerReport(roads, report, 'accepted', 'We will look.');
  const handOn = await answerTo(report, { new_category: 'lighting', new_reply: 'It is a lamp.' });
  for (const attempt of [handOn, handOn]) expect((await roads.call('answer_report', attempt)).rows).toEqual([]);

  expect((await lighting.call('inbox')).rows).toMatchObject([{ number: report.number, status: 'accepted' }]);
  expect(await historyOf(report)).toMatchObject([
    { reply: 'We will look.', signature: 'Roads', handed_to: null },
    { reply: 'It is a lamp.', signature: 'Roads', new_category: 'lighting', handed_to: 'Street lighting' },
  ]);
  expect(await notifications()).toEqual(['We will look.', 'Handed on to Street lighting. It is a lamp.']);
  await expect(answerReport(roads, report, 'in_progress')).rejects.toMatchObject({ hint: 'gone' });

  for (const status of ['in_progress', 'resolved']) await setStatus('reports', report, status);
  await expect(lighting.call('answer_report', await answerTo(report, { new_category: 'road' }))).rejects.toMatchObject({
    hint: 'illegal_move',
  });
});

test('a reply keeps its signature when the resident changes the category, and her edit tells nobody', async () => {
  const report = await fileReport(resident, { category: 'road' });
  await answerReport(roads, report, 'submitted', 'Is it a lamp?');
  await resident.call('edit_report', { item_id: report.id, fields: { category: 'lighting' } });
  expect(await historyOf(report)).toMatchObject([{ signature: 'Roads' }]);
  expect(await notifications()).toHaveLength(1);
});

test('a search finds a number, a street or words, as people type them, and only in its own department', async () => {
  await sql(`insert into private.report_counters values (extract(year from now()), 16)`);
  const { number } = await fileReport(resident, {
    description: 'The lamp by St Anne’s flickers.',
    address: '120 Žižkova',
  });
  await fileReport(resident, { description: 'Dark, 100% of the night & day!', address: '17 Mill Street' });
  await fileReport(resident, { category: 'road', description: 'The lamp fell on Mill Street.' });
  const found = async (search) =>
    (await lighting.call('inbox', { search })).rows.map((row) => Number(row.number.slice(-6)));

  const searches = {
    17: [
      number,
      number.toLowerCase(),
      ` ${number.replaceAll('-', '–')}\u00A0`,
      '17',
      '#17',
      '000017',
      '１７',
      'zizkova',
      'ŽIŽKOVA'.normalize('NFD'),
      "st anne's",
      'flicker lamp',
      '120',
    ],
    18: ['mill st.', '17 Mill', '100%', 'night & day!', "day':* | !("],
    '': ['R-1999-000017', '19', '12', 'pothole', 'mill | lamp', 'x'.repeat(5000)],
  };
  for (const [serial, typed] of Object.entries(searches))
    for (const search of typed) expect([search, (await found(search)).join()]).toEqual([search, serial]);
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme' }),
      async (search) => void expect(await found(search)).not.toContain(19),
    ),
    { numRuns: 50 },
  );
});

test('pages run through the open reports and then the closed ones, whatever the filter', async () => {
  await sql(
    `insert into reports (user_id, category, description, address, status, created_at)
     select $1, 'lighting', 'Lamp ' || case when n % 29 = 0 then 'flickers' else 'is dark' end, 'Mill Street',
       (enum_range(null::report_status))[1 + n % 5], now() - n / 3 * interval '1 hour' from generate_series(1, 800) n`,
    resident.id,
  );
  expect(await lighting.call('open_report_count')).toBe(480);
  for (const filter of [
    {},
    { only_status: 'rejected' },
    { only_status: 'accepted', search: 'dark' },
    { search: 'flick' },
  ]) {
    const ids = [];
    for (let page = { more: true }, after = {}; page.more;) {
      page = await lighting.call('inbox', { ...filter, ...after });
      const { id, created_at, status } = page.rows.at(-1) ?? {};
      after = { after_id: id, after_at: created_at, after_open: !['resolved', 'rejected'].includes(status) };
      ids.push(...page.rows.map((row) => row.id));
    }
    expect(ids).toEqual(
      await column(
        `select id from reports where status = coalesce($1, status) and description ~ $2
         order by status in ('resolved', 'rejected'), created_at desc, id desc`,
        filter.only_status,
        filter.search ?? '',
      ),
    );
  }
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { columnsOf } from '@/lib/queries/staffColumns';
import { reportDraftSchema } from '@/lib/rules/reports/draft';
import { draftSchemas } from '@/lib/rules/staff/drafts';
import { kinds } from '@/lib/rules/staff/kinds';
import { characterCount, trimmed } from '@/lib/rules/typedText';
import { addAlert, addSurvey, answerReport, fileReport, reportFields, respond } from '../support/content';
import { person, sql } from '../support/town';

const emoji = (count) => '💧'.repeat(count);
const isTaken = (write) =>
  write.then(
    () => true,
    (error) => (/^(23514|P0001)$/.test(error.code) ? false : Promise.reject(error)),
  );

test('form and database trim and count any text alike', async () => {
  const edge = fc.string({
    unit: fc.constantFrom(...' \t\n\r\v\f\u0085\u00A0\u1680\u2003\u200B\u200D\u2028\u2029\u202F\u205F\u3000\uFEFF'),
  });
  const texts = fc.sample(fc.tuple(edge, fc.string({ unit: 'grapheme' }), edge), 500).map((parts) => parts.join(''));
  expect(
    await sql(
      'select private.trimmed(value) as text, char_length(value) as length from unnest($1::text[]) value',
      texts,
    ),
  ).toEqual(texts.map((text) => ({ text: trimmed(text), length: characterCount(text) })));
});

test.each([
  ['a description of ten spaces', { description: ' '.repeat(10) }, false],
  ['a description of 9 characters', { description: emoji(9) }, false],
  ['a description of 10', { description: 'Ten chars!' }, true],
  ['a description of 1,000 emoji', { description: emoji(1000) }, true],
  ['a description of 1,001', { description: emoji(1001) }, false],
  ['latitude 0 and no address', { lat: 0, lng: 0, address: '' }, true],
  ['no place at all', { address: '' }, false],
  ['an address of 4', { address: 'Mill ' }, false],
  ['an address of 5', { address: 'Mill1' }, true],
  ['an address of 200', { address: emoji(200) }, true],
  ['an address of 201', { address: emoji(201) }, false],
])('a report with %s', async (_name, fields, isValid) => {
  const draft = { ...reportFields, ...fields, photos: [], position: 'lat' in fields ? fields : null };
  expect({ form: v.is(reportDraftSchema, draft), database: await isTaken(fileReport(await person(), fields)) }).toEqual(
    { form: isValid, database: isValid },
  );
});

const question = (fields) => ({
  id: randomUUID(),
  type: 'single',
  text: 'Which?',
  options: [],
  required: false,
  ...fields,
});
const text = (name) => (size) => ({ [name]: emoji(size) });

test.each([
  ...['alerts', 'events', 'news', 'surveys'].map((topic) => [topic, 'title', 120, text('title')]),
  ...['alerts', 'events', 'surveys'].map((topic) => [topic, 'description', 5000, text('description')]),
  ['alerts', 'area', 1000, text('area')],
  ['events', 'venue', 200, text('venue')],
  ['news', 'body', 50_000, (size) => ({ body: { text: emoji(size), isHtml: false } })],
  ['news', 'HTML body', 50_000, (size) => ({ body: { text: emoji(size), isHtml: true } })],
  ['surveys', 'question', 1000, (size) => ({ questions: [question({ text: emoji(size) })] })],
  ['surveys', 'option', 200, (size) => ({ questions: [question({ options: [emoji(size)] })] })],
  [
    'surveys',
    'options',
    20,
    (size) => ({ questions: [question({ options: Array.from({ length: size }, (_, n) => `No. ${n}`) })] }),
  ],
  ['surveys', 'questions', 50, (size) => ({ questions: Array.from({ length: size }, question) })],
])('%s: the limit on %s is %d, in form and database', async (topic, _name, limit, ofSize) => {
  const editor = await person('editor');
  const filled = Object.entries(kinds[topic].blank(Date.now())).map(([name, value]) => [
    name,
    value === '' ? 'x' : value,
  ]);
  for (const size of [limit, limit + 1]) {
    const draft = { ...Object.fromEntries(filled), ...ofSize(size) };
    const saved = editor.call('save_content', { topic, item_id: randomUUID(), fields: columnsOf(topic, draft) });
    expect([v.is(draftSchemas[topic], draft), await isTaken(saved)]).toEqual([size === limit, size === limit]);
  }
});

test.each([0, 1])('notes, replies and free text at their limit plus %d', async (excess) => {
  const [resident, editor, dispatcher] = [
    await person(),
    await person('editor'),
    await person('dispatcher', 'Street lighting'),
  ];
  const alert = await addAlert();
  const outcomes = [
    await isTaken(
      editor.call('change_alert', {
        item_id: alert.id,
        change_id: randomUUID(),
        note: emoji(limits.note + excess),
        seen_version: alert.updated_at,
      }),
    ),
    await isTaken(answerReport(dispatcher, await fileReport(resident), 'accepted', emoji(limits.note + excess))),
    await isTaken(respond(resident, await addSurvey(), { single: 'Trees', text: emoji(limits.answer + excess) })),
  ];
  expect(outcomes).toEqual(Array(3).fill(excess === 0));
});

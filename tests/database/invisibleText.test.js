import { trimmed } from '@/lib/rules/typedText';
import { addAlert, addEvent, addSurvey, fileReport, respond, setStatus } from '../support/content';
import { column, person, sql } from '../support/town';

const INVISIBLE = '\u2060\u200D\u3164\u2800\u00AD'.repeat(2);

test('form and database agree on which characters show, and none that Unicode calls ignorable does', async () => {
  const ranges = [
    [2, 0x3200],
    [0xfd00, 0x10000],
    [0x1bc00, 0x1d200],
    [0xdfff0, 0xe1010],
  ];
  const characters = ranges.flatMap(([from, to]) =>
    Array.from({ length: to - from }, (_, n) => String.fromCodePoint(from + n)),
  );
  const shown = characters.filter((character) => trimmed(character) !== '').join('');
  expect(
    await column(`select string_agg(private.trimmed(entry), '') from unnest($1::text[]) entry`, characters),
  ).toEqual([shown]);
  expect(shown).not.toMatch(/\p{DI}/u);
});

test('text of only invisible characters is refused wherever text is required', async () => {
  const [resident, survey] = [await person(), await addSurvey()];
  for (const write of [
    () => fileReport(resident, { description: INVISIBLE }),
    () => fileReport(resident, { address: INVISIBLE }),
    () => addAlert({ title: INVISIBLE }),
    () => addEvent({ venue: INVISIBLE }),
    () => addSurvey({ questions: [{ type: 'single', text: 'Which?', options: ['Trees', INVISIBLE] }] }),
  ])
    await expect(write()).rejects.toMatchObject({ code: '23514' });
  await expect(respond(resident, survey, { single: 'Trees', text: INVISIBLE })).rejects.toMatchObject({
    hint: 'invalid',
  });
  await respond(resident, survey, { single: 'Trees', text: '👨‍👩‍👧' });
});

test('a row that already holds such text can still be worked on', async () => {
  const report = await fileReport(await person());
  await sql(`begin; set local session_replication_role = replica;
    update reports set description = '${INVISIBLE}'; commit`);
  await sql(`update reports set description = description, address = 'Mill Street 3'`);
  await setStatus('reports', report, 'accepted');
  expect(await column('select status from reports')).toEqual(['accepted']);
});

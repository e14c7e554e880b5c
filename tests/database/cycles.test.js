import { addAlert, addNote, addSurvey, answerReport, fileReport, respond } from '../support/content';
import { anonymous, person, service, sql } from '../support/town';

// A request that can go from a row to its children and back can repeat that, and multiply its reply each time.
test('no foreign key can be followed there and back by anyone but staff', async () => {
  const resident = await person();
  await addNote(await addAlert(), 'A second entry');
  const survey = await addSurvey();
  for (const who of [resident, await person()]) await respond(who, survey, { single: 'Trees' });
  await respond(resident, await addSurvey(), { single: 'Trees' });
  const dispatcher = await person('dispatcher', 'Street lighting');
  for (const report of [await fileReport(resident), await fileReport(resident)])
    await answerReport(dispatcher, report, 'accepted');
  const keys =
    await sql(`select conname key, conrelid::regclass::text child, confrelid::regclass::text parent from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and confrelid::regclass::text !~ '[.]'`);

  async function cyclesFor(client) {
    const open = [];
    for (const { key, child, parent } of keys) {
      const { data } = await client.from(parent).select(`children:${child}!${key}(back:${parent}!${key}(id))`);
      if (data?.some(({ children }) => [children].flat().some((row) => row?.back))) open.push(key);
    }
    return open;
  }

  expect(await cyclesFor(service)).toEqual(
    expect.arrayContaining(['questions_survey_id_fkey', 'reports_user_id_fkey']),
  );
  expect([await cyclesFor(anonymous), await cyclesFor(resident.client)]).toEqual([[], []]);
});

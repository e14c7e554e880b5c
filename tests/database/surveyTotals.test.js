import { Client } from 'pg';
import { addSurvey, inDays } from '../support/content';
import { anonymous, call, local, sql } from '../support/town';

const RESPOND = 'insert into responses (survey_id, answers) values ($1, $2)';

const closedSurvey = (row) => addSurvey({ status: 'closed', closes_at: inDays(-1), results_public: true, ...row });
const respond = (survey, byType) => sql(RESPOND, survey.id, survey.answers(byType));
const resultsOf = async ({ id }) => (await call(anonymous, 'survey_results', { survey: id })).rows[0];
const countsOf = async (survey, index = 0) =>
  (await resultsOf(survey)).questions[index].options.map(({ count }) => count);
const listedResults = async () => (await call(anonymous, 'closed_surveys')).rows[0].results;

test('options that differ only by quotes, or look like JSON, are counted apart', async () => {
  const options = ['Mill', '"Mill"', '["Mill"]'];
  const survey = await closedSurvey({
    questions: ['single', 'multi'].map((type) => ({ type, text: 'Where?', options })),
  });
  await respond(survey, { single: 'Mill', multi: ['Mill'] });
  await respond(survey, { single: 'Mill', multi: ['Mill', '"Mill"'] });
  expect([await countsOf(survey), await countsOf(survey, 1)]).toEqual([
    [2, 0, 0],
    [2, 1, 0],
  ]);
});

test('totals are counted once, then come with the list, and only while they are public', async () => {
  const survey = await closedSurvey();
  await respond(survey, { single: 'Trees' });
  expect(await listedResults()).toBeNull();
  const counted = await resultsOf(survey);
  expect(await listedResults()).toEqual(counted);

  await sql(`update private.survey_totals set totals = totals || '{"responses": 99}'`);
  expect((await resultsOf(survey)).responses).toBe(99);

  await sql('update surveys set results_public = false');
  expect([await resultsOf(survey), await listedResults()]).toEqual([undefined, null]);
});

test('totals follow an import, a correction and a deletion, also one that commits after they were asked for', async () => {
  const survey = await closedSurvey();
  expect(await countsOf(survey)).toEqual([0, 0]);
  await respond(survey, { single: 'Trees' });
  expect(await countsOf(survey)).toEqual([1, 0]);
  await sql(`update questions set options = '{Playground,Trees}' where type = 'single'`);
  expect(await countsOf(survey)).toEqual([0, 1]);
  await sql('delete from responses');

  const importer = new Client(local.databaseUrl);
  await importer.connect();
  try {
    await importer.query('begin; set local session_replication_role = replica');
    await importer.query(RESPOND, [survey.id, survey.answers({ single: 'Playground' })]);
    expect(await countsOf(survey)).toEqual([0, 0]);
    await importer.query('commit');
  } finally {
    await importer.end();
  }
  expect(await countsOf(survey)).toEqual([1, 0]);
});

import fc from 'fast-check';
import { addSurvey, inDays, respond, setStatus } from '../support/content';
import { anonymous, call, column, person, sql } from '../support/town';

test('a second response changes nothing, and is answered with the first, even after the deadline', async () => {
  const [survey, resident] = [await addSurvey(), await person()];
  await Promise.all([1, 2, 3].map(() => respond(resident, survey, { single: 'Trees' })));
  await setStatus('surveys', survey, 'closed');
  const { rows } = await respond(resident, survey, { single: 'Playground' });
  expect([Object.fromEntries(rows[0].answers)]).toEqual([survey.answers({ single: 'Trees' })]);
  expect(await sql('select from responses')).toHaveLength(1);
});

test.each([{ closes_at: inDays(-0.001) }, { status: 'closed' }, { status: 'draft' }, { opens_at: inDays(1) }])(
  'a survey with %j takes no response',
  async (state) => {
    await expect(respond(await person(), await addSurvey(state), { single: 'Trees' })).rejects.toThrow(
      'This survey has closed.',
    );
  },
);

test('answers are checked against the questions', async () => {
  const [survey, resident] = [await addSurvey(), await person()];
  const flaws = [
    ...[undefined, null, 'Lake', ['Trees'], 1].map((single) => ({ single, scale: 1 })),
    ...[[], 'Mornings', ['Nights'], ['Mornings', 'Mornings'], [['Mornings']]].map((multi) => ({ multi })),
    ...[0, 6, 2.5, '3'].map((scale) => ({ scale })),
    ...['  ', 5, { a: 1 }].map((text) => ({ text })),
    { unknownQuestion: 'x' },
  ];
  for (const flaw of flaws)
    await expect(respond(resident, survey, { single: 'Trees', ...flaw })).rejects.toMatchObject({ hint: 'invalid' });
  const whole = {
    single: 'Trees',
    multi: ['Mornings', 'Weekends'],
    scale: 5,
    text: 'Café “U Mlýna” 💧 pressure < 2 bar',
  };
  await respond(resident, survey, whole);
  expect(await column('select answers from responses')).toEqual([survey.answers(whole)]);
});

test('a percentage is of those who answered that question', async () => {
  const options = { single: ['1', '"2"', 'Yes, {sure}'], multi: ['A', 'B', '3'], scale: [1, 2, 3, 4, 5] };
  const response = fc.record(
    {
      single: fc.constantFrom(...options.single),
      multi: fc.subarray(options.multi, { minLength: 1 }),
      scale: fc.constantFrom(...options.scale),
    },
    { requiredKeys: ['single'] },
  );
  const property = fc.asyncProperty(fc.array(response, { maxLength: 30, size: 'max' }), async (responses) => {
    const questions = Object.keys(options).map((type) => ({
      type,
      text: type,
      options: type === 'scale' ? [] : options[type],
    }));
    const survey = await addSurvey({ closes_at: inDays(-1), results_public: true, questions });
    await sql(
      'insert into responses (survey_id, answers) select $1, jsonb_array_elements($2)',
      survey.id,
      JSON.stringify(responses.map(survey.answers)),
    );
    const expected = Object.entries(options).map(([type, labels]) => {
      const given = responses.filter((answers) => type in answers).map((answers) => [answers[type]].flat());
      const counts = labels.map((label) => given.filter((chosen) => chosen.includes(label)).length);
      return {
        answered: given.length,
        options: counts.map((count) => ({ count, percent: Math.round((100 * count) / (given.length || 1)) })),
      };
    });
    expect((await call(anonymous, 'survey_results', { survey: survey.id })).rows).toMatchObject([
      { responses: responses.length, questions: expected },
    ]);
  });
  await fc.assert(property, { numRuns: 25 });
});

test('free text reaches editors without a name or a time, and the public not at all', async () => {
  const [survey, resident] = [await addSurvey({ results_public: true }), await person()];
  await respond(resident, survey, { single: 'Trees', text: 'My own words' });
  await setStatus('surveys', survey, 'closed');
  expect((await (await person('editor')).call('survey_comments', { survey: survey.id })).rows).toEqual([
    {
      id: expect.not.stringContaining(resident.id),
      survey_id: survey.id,
      texts: [{ number: 4, question: 'Anything else?', answer: 'My own words' }],
    },
  ]);
  expect(JSON.stringify(await call(anonymous, 'survey_results', { survey: survey.id }))).not.toContain('My own words');
});

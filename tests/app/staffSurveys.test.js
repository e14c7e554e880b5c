import { addSurvey, inDays, respond } from '../support/content';
import { openAsEditor, publish } from '../support/editor';
import { phone } from '../support/phone';
import { eventually, flip, labels, see, seeLabel, tap, type, typed } from '../support/resident';
import { column, person, sql } from '../support/town';

test('a survey is built as a draft, has a preview, needs two options to open, and then cannot be edited', async () => {
  await openAsEditor('/staff/surveys/new');
  await type('Title', 'Bus stop');
  await tap('Add a question');
  await type('Question 1', 'Why?');
  await tap('Free text');
  await flip('Question 1 is required');
  await tap('Add a question');
  await type('Question 2', 'Where?');
  await type('Options of question 2', 'School');
  await tap('Move question 2 up');
  await publish();
  await see('Give every choice question at least two different options before publishing.');

  await type('Options of question 1', ' School \r\n\r\nLibrary\r\n');
  await tap('Preview');
  await seeLabel('Library');
  expect(labels(/^(School|Library|Question 1)$/)).toEqual(['School', 'Library']);
  await publish();
  await tap(/^Bus stop, Open/);
  await seeLabel('Close survey');
  expect(labels('Title')).toEqual([]);
  expect(await sql('select type, text, options, required from questions order by "order"')).toEqual([
    { type: 'single', text: 'Where?', options: ['School', 'Library'], required: true },
    { type: 'text', text: 'Why?', options: [], required: false },
  ]);
});

test('a survey that opens later reads Scheduled, cannot be closed, and goes back to draft', async () => {
  await addSurvey({ opens_at: inDays(1) });
  await openAsEditor('/staff/surveys');
  await tap(/^The park, Scheduled/);
  await see('Rate the park');
  expect(labels('Close survey')).toEqual([]);
  await tap('Back to draft');
  await tap('Make it a draft');
  expect([await typed('Title'), await column('select status from surveys')]).toEqual(['The park', ['draft']]);
});

test('an editor reads a survey’s totals and free text, exports all of them, and closes it', async () => {
  const survey = await addSurvey();
  await respond(await person(), survey, { single: 'Trees', text: '=Více laviček' });
  await openAsEditor(`/staff/surveys/${survey.id}`);
  await see('100% (1)');
  await see('=Více laviček');

  const answers = survey.answers({ single: 'Playground', text: 'Swings' });
  await sql(
    'insert into responses (survey_id, answers) select $1, $2 from generate_series(1, 299)',
    survey.id,
    answers,
  );
  await tap('Export as CSV');
  await eventually(() => expect(phone.sharedFiles).toHaveLength(1));
  const lines = phone.sharedFiles[0].content.split('\r\n');
  expect(lines.slice(0, 4)).toEqual([
    '\uFEFFNo.,Question,Answer,Count,Percent,Answered by',
    ',Responses,,300,,',
    '1,What first?,Trees,1,0,300',
    '1,What first?,Playground,299,100,300',
  ]);
  expect(lines.filter((line) => line.startsWith('4,')).sort()).toEqual([
    `4,Anything else?,"'=Více laviček",,,`,
    ...Array(299).fill('4,Anything else?,Swings,,,'),
  ]);
  await eventually(() => expect([...phone.files.keys()]).toEqual([]));

  await tap('Close survey');
  await tap('Close now');
  await see(/^Closed /);
});

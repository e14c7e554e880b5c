import { openApp, pass, reopenApp } from '../support/app';
import { addSurvey, inDays, inHours, respond, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  labels,
  openAppAs,
  openTab,
  refresh,
  see,
  seeDashboard,
  seeLabel,
  seeListed,
  tap,
  type,
  typed,
} from '../support/resident';
import { column, person, sql } from '../support/town';

describe('a signed-in resident’s form', () => {
  let survey, resident;

  beforeEach(async () => {
    survey = await addSurvey();
    await openAppAs((resident = await person()));
    await openTab('Dashboard');
    await tap(/Take part$/);
  });

  test('checks required answers and the limit, and then sends all four types as they were given', async () => {
    await type('Anything else?', '💧'.repeat(1001));
    await tap('Submit');
    await see('Answer this question.');
    await see('Use at most 1,000 characters. This has 1,001.');

    for (const option of ['Playground', 'Trees', 'Weekends', 'Evenings', 'Mornings', 'Evenings', '4'])
      await tap(option);
    await type('Anything else?', ' Café “U Mlýna” 💧 pressure < 2 bar\n');
    await tap('Submit');
    await tap('Done');
    expect(await column('select answers from responses')).toEqual([
      survey.answers({
        single: 'Trees',
        multi: ['Mornings', 'Weekends'],
        scale: 4,
        text: 'Café “U Mlýna” 💧 pressure < 2 bar',
      }),
    ]);
    await reopenApp({ meanwhile: () => network.setAirplaneMode(true) });
    await seeLabel(/You have responded$/);
  });

  test('submitted twice on a slow link gives one response and one thank-you', async () => {
    await tap('Trees');
    const { answered, release } = network.hold('submit_response');
    await tap('Submit');
    await answered;
    await tap('Submit');
    expect(await seeLabel('Playground')).toBeDisabled();
    expect((await seeLabel('Anything else?')).props.readOnly).toBe(true);
    release();
    await see('Thank you');
    await pass(500);
    expect([network.count('submit_response'), (await sql('select from responses')).length]).toEqual([1, 1]);
    expect(phone.spoken.filter((text) => text.includes('counted'))).toHaveLength(1);
  });

  test('submitted again after a lost reply is thanked, not told off', async () => {
    await tap('Trees');
    network.spoil('submit_response', faults.loseReply, 1);
    await tap('Submit');
    await see(/^Couldn’t reach the town’s server/);
    await tap('Submit');
    await see('Thank you');
    expect(await sql('select from responses')).toHaveLength(1);
  });

  test('keeps her answers through a refresh that changes the survey', async () => {
    await tap('Trees');
    await type('Anything else?', 'Benches');
    await sql(`update surveys set title = 'The park, extended', closes_at = closes_at + interval '1 day'`);
    await refresh();
    await see('The park, extended');
    expect(await typed('Anything else?')).toBe('Benches');
  });

  test.each([
    ['Submit', () => tap('Submit')],
    ['a refresh of the dashboard', () => pass(25_000).then(refresh)],
  ])('keeps her text when %s finds the survey closed', async (_name, findOut) => {
    await tap('Trees');
    await type('Anything else?', 'Benches');
    await pass(100);
    await setStatus('surveys', survey, 'closed');
    await findOut();
    await see('This survey has closed.');
    await see(/^What you entered is still below/);
    expect(await typed('Anything else?')).toBe('Benches');
  });

  test('says so when she has responded on another phone, and shows the answers that count', async () => {
    await tap('Trees');
    await pass(100);
    await respond(resident, survey, { single: 'Playground' });
    await tap('Submit');
    await see('You have already responded.');
    await see(/^Below are the answers that you sent/);
    expect(await seeLabel('Playground')).toBeChecked();
    await tap('Back');
    await seeLabel(/You have responded$/);
  });
});

test('signed out, a missed question and a passed deadline are refused before any sign-in', async () => {
  const survey = await addSurvey({ description: 'Questions? Write to park@example.org.', closes_at: inHours(1) });
  await openApp(`/surveys/${survey.id}`);
  await see('park@example.org');
  await type('Anything else?', 'Benches');
  await tap('Submit');
  await see('Answer this question.');

  await tap('Trees');
  network.setAirplaneMode(true);
  await pass(100);
  jest.setSystemTime(inHours(2));
  await tap('Submit');
  await see('This survey has closed.');
  expect([labels('E-mail address'), await typed('Anything else?')]).toEqual([[], 'Benches']);
});

test('an open survey is marked New, then Updated, until she has seen it', async () => {
  await openApp();
  await seeDashboard();
  await addSurvey({ opens_at: (await column('select now()'))[0] });
  await refresh();
  await tap(/^New, The park/);
  await see('What first?');
  await tap('Back');
  await seeLabel(/^The park/);
  await sql(`update surveys set closes_at = closes_at + interval '1 day'`);
  await refresh();
  await seeLabel(/^Updated, The park/);
});

test('the list has open surveys first, then closed ones with their public results, offline too', async () => {
  const closed = await addSurvey({ title: 'Public', results_public: true });
  for (const single of ['Trees', 'Trees', 'Playground']) await respond(await person(), closed, { single });
  await setStatus('surveys', closed, 'closed');
  await addSurvey({ title: 'Past its deadline', closes_at: inDays(-1) });
  await addSurvey({ title: 'Open' });
  await openApp('/surveys');
  await see(/^3 responses/);
  await reopenApp({ link: '/surveys', meanwhile: () => network.setAirplaneMode(true) });

  await seeListed(['Open', 'Public', 'Past its deadline']);
  await see('The results are not public.');
  await tap(/3 responses, Most chosen for “What first\?”: Trees, 67% \(2\)$/);
  await see('33% (1)');
});

import { openApp, pass, reopenApp } from '../support/app';
import { addSurvey, inHours } from '../support/content';
import { phone } from '../support/phone';
import {
  enterCode,
  labels,
  openAppAs,
  openTab,
  see,
  seeLabel,
  seeNo,
  signInAs,
  tap,
  type,
  typed,
} from '../support/resident';
import { column, person, sql } from '../support/town';

const WORDS = 'Benches by my house, please';
const stored = () => [...phone.storage.values()].join();

let survey, link;

beforeEach(async () => {
  survey = await addSurvey();
  link = `/surveys/${survey.id}`;
});

async function fillIn() {
  await tap('Trees');
  await type('Anything else?', WORDS);
  await pass(100);
}

async function openSurvey() {
  await openTab('Dashboard');
  await tap(/Take part$/);
}

async function startAs(resident) {
  await openAppAs(resident);
  await openSurvey();
  await fillIn();
}

async function seeAnswers(text) {
  const isChosen = (await seeLabel('Trees')).props.accessibilityState.checked;
  expect([isChosen, await typed('Anything else?')]).toEqual([text !== '', text]);
}

test('her answers and her place outlive the app being ended while she fetches the code', async () => {
  const email = 'ann@example.org';
  await openApp(link);
  await fillIn();
  await reopenApp({ link });
  await seeAnswers(WORDS);
  await tap('Submit');
  await type('E-mail address', email);
  await tap('Send code');
  await seeLabel('Code');

  await reopenApp({ link: '/alerts' });
  await see('No current alerts');
  expect(labels('Code')).toEqual([]);
  await reopenApp();
  await enterCode({ email });
  await see('You are signed in. Press Submit to send your answers.');
  await seeAnswers(WORDS);
  await tap('Submit');
  await see('Thank you');
  await pass(100);
  expect(await column('select answers from responses')).toEqual([survey.answers({ single: 'Trees', text: WORDS })]);
  expect(phone.storage.get('resident:drafts')).not.toContain(WORDS);
});

test('signing out warns of a draft, and the next person finds neither it nor her thank-you', async () => {
  const [ann, bob] = [await person(), await person()];
  await startAs(ann);
  await openTab('More');
  await tap('Back');
  await tap('Sign out');
  await see('Signing out deletes what you entered in 1 unfinished form.');
  await tap('Sign out anyway');
  await see('You are signed out.');
  expect(stored()).not.toContain(WORDS);

  await tap('Sign in');
  await signInAs(bob);
  await openSurvey();
  await seeAnswers('');
  await fillIn();
  await tap('Submit');
  await see('Thank you');
  await openTab('More');
  await tap('Sign out');
  await tap('Sign in');
  await signInAs(ann);
  await openSurvey();
  await seeAnswers('');
});

test('after a session ends, her draft shows to nobody else and is there when she returns', async () => {
  const [ann, bob] = [await person(), await person()];
  await startAs(ann);
  await sql('delete from auth.refresh_tokens; delete from auth.sessions');
  jest.setSystemTime(inHours(2));
  await tap('Submit');
  await see('Sign in again to continue');
  expect(labels('Anything else?')).toEqual([]);

  await reopenApp({ link });
  await seeAnswers('');
  await reopenApp({ link: '/sign-in' });
  await signInAs(bob);
  await openSurvey();
  await seeAnswers('');
  await openTab('More');
  await tap('Sign out');
  await tap('Sign in');
  await signInAs(ann);
  await openSurvey();
  await seeAnswers(WORDS);
});

test('when the account was deleted elsewhere, she is told and keeps her text', async () => {
  const ann = await person();
  await startAs(ann);
  await ann.client.functions.invoke('delete-account');
  await tap('Submit');
  await see(/^Nothing was sent, because your account no longer exists/);
  await see('This account has been deleted, so you are signed out.');
  await seeAnswers(WORDS);
  await tap('Submit');
  await signInAs(ann);
  await tap('Submit');
  await see('Thank you');
});

test('text that cannot be stored is said to be at risk, and what was stored before stays', async () => {
  await openApp(link);
  await fillIn();
  await type('Anything else?', '€'.repeat(310_000));
  await pass(1500);
  await see(/^This is too long to keep on your phone/);
  await reopenApp({ link });
  await seeAnswers(WORDS);

  phone.beforeStorageWrite = () => Promise.reject(new Error('Disk full'));
  await type('Anything else?', 'More');
  await pass(1500);
  await see(/^Your phone has no space to keep this/);
  await seeNo(/too long/);
});

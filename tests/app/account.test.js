import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addSurvey, fileReport, inHours } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  enterCode,
  eventually,
  openAppAs,
  openTab,
  see,
  seeDashboard,
  seeLabel,
  signInAs,
  submitReport,
  tap,
  type,
  typed,
} from '../support/resident';
import { codeSentTo, column, person, sql } from '../support/town';

const stored = () => [...phone.storage.values()].join();

test('an address and a code work as people paste them, and each mistake is explained in place', async () => {
  await openApp('/sign-in');
  await type('E-mail address', 'ann@example');
  await tap('Send code');
  await see('Enter one e-mail address, such as name@example.org.');

  await type('E-mail address', ' Ann@Example.ORG\u00A0');
  await tap('Send code');
  await see('We sent a code to ann@example.org.');
  await type('Code', '0000000');
  await tap('Sign in');
  await see('That code is wrong or has expired. Check it, or send a new code.');

  await sql(`update auth.users set confirmation_sent_at = now() - interval '2 minutes'`);
  await tap('Send a new code');
  await see('A new code is on its way.');
  await type('Code', (await codeSentTo('ann@example.org')).replace(/.../, ' $& '));
  await tap('Sign in');
  await seeLabel('Account, ann@example.org');
});

test('each failure on the way keeps her place and names its cause', async () => {
  const email = 'ann@example.org';
  const limited = (msg) => async () =>
    Response.json({ error_code: 'over_email_send_rate_limit', msg }, { status: 429 });
  await openApp('/sign-in');
  await seeLabel('Privacy notice');
  network.spoil('/otp', faults.cutOff, 1);
  network.spoil('/otp', limited('email rate limit exceeded'), 1);
  network.spoil('/otp', limited('For security purposes, you can only request this after 41 seconds.'), 1);
  await type('E-mail address', email);
  await tap('Send code');
  await tap('Retry');
  await see(/all the e-mails that it may this hour/);
  await tap('Send code');
  await see(/Wait a minute/);
  expect(await typed('E-mail address')).toBe(email);
  await tap('Send code');
  await seeLabel('Code');

  await tap('Back');
  await tap('Sign in');
  await see(`We sent a code to ${email}.`);

  phone.beforeStorageWrite = () => Promise.reject(new Error('Disk full'));
  await type('Code', await codeSentTo(email));
  await tap('Sign in');
  await see(/^Your phone has no space to keep you signed in/);
  phone.beforeStorageWrite = async () => {};

  network.spoil('/otp', faults.cutOff, 1);
  await tap('Send a new code');
  await tap('Retry');
  await see('A new code is on its way.');
  await enterCode({ email });
  await seeLabel(`Account, ${email}`);
});

test('an offline start two hours after last use: the dashboard is there, she is signed in, and can queue a report', async () => {
  await addAlert();
  await openAppAs(await person());
  await reopenApp({
    meanwhile() {
      jest.setSystemTime(inHours(2));
      network.setAirplaneMode(true);
    },
  });
  await see('No water');
  await seeDashboard();
  await submitReport();
  await see('Your report is queued');

  await pass(60_000);
  network.setAirplaneMode(false);
  await pass(20_000);
  await see(/^Your report number is R-/);
});

test.each([
  ['a hotspot’s refusal', async () => new Response('<html>Pay first</html>', { status: 403 })],
  ['a rate limit', async () => Response.json({}, { status: 429 })],
])('%s while the session is renewed signs nobody out', async (_name, fault) => {
  const resident = await person();
  await openAppAs(resident);
  await fileReport(resident);
  network.spoil('refresh_token', fault);
  await reopenApp({ link: '/reports', meanwhile: () => jest.setSystemTime(inHours(2)) });
  await pass(60_000);
  await reopenApp({ link: '/reports', meanwhile: network.mend });
  await see('The lamp is dark all night.');
});

test.each([
  ['is never answered', faults.hang],
  ['stalls after its headers', faults.stall],
])('a renewal that %s does not hold up the next one', async (_name, fault) => {
  await openAppAs(await person());
  network.spoil('refresh_token', fault, 1);
  await reopenApp({ link: '/reports', meanwhile: () => jest.setSystemTime(inHours(2)) });
  await submitReport();
  await pass(60_000);
  expect(await sql('select from reports')).toHaveLength(1);
});

test('signing out works offline, and leaves nothing private on the phone', async () => {
  const resident = await person();
  await fileReport(resident);
  await openAppAs(resident);
  await pass(500);
  expect(stored()).toContain('The lamp is dark');

  network.setAirplaneMode(true);
  await tap('Back');
  await tap('Sign out');
  await see('You are signed out.');
  expect(stored()).not.toMatch(new RegExp(`The lamp is dark|${resident.email}|access_token`));
});

test('A queues a report and signs out offline: B sees and sends nothing of it, and it goes when A returns', async () => {
  const [ann, bob] = [await person(), await person()];
  await openAppAs(ann);
  network.setAirplaneMode(true);
  await submitReport();
  await see('Your report is queued');
  await openTab('More');
  await tap('Sign out');
  await see('1 report not sent yet');
  await tap('Sign out anyway');
  await see('You are signed out.');

  network.setAirplaneMode(false);
  await tap('Sign in');
  await signInAs(bob);
  await tap('My reports');
  await pass(60_000);
  await see('No reports yet');
  expect(await sql('select from reports')).toEqual([]);

  await tap('Back');
  await tap('Sign out');
  await tap('Sign in');
  await signInAs(ann);
  await pass(1000);
  expect(await column('select user_id from reports')).toEqual([ann.id]);
});

test('deleting the account asks first, can be repeated, and wipes its outbox and device link', async () => {
  await openAppAs(await person());
  network.spoil('file_report', faults.serverError);
  await submitReport({ photos: ['the lamp'] });
  await pass(1000);
  await openTab('More');
  await tap(/^Account/);
  await tap('Delete account');
  await tap('Cancel');
  await eventually(async () =>
    expect(await sql('select from users join devices on user_id = users.id')).toHaveLength(1),
  );

  network.spoil('delete-account', faults.loseReply, 1);
  for (const outcome of [/^Couldn’t reach .* may not have been done/, 'Your account has been deleted.']) {
    await tap('Delete account');
    await tap('Delete for good');
    await see(outcome);
  }
  await pass(1000);
  await seeLabel('Sign in');
  expect(await column('select id from users union all select user_id from devices')).toEqual([null]);
  expect(stored()).not.toContain('The lamp is dark');
  expect([...phone.files.keys()].filter((uri) => uri.startsWith(phone.documents))).toEqual([]);
});

test.each([
  ['before the server hears of it', faults.hang],
  ['before the reply', (send) => send().then(faults.hang)],
])('a deletion cut short %s is finished by the next launch', async (_when, fault) => {
  const survey = await addSurvey();
  await openAppAs(await person());
  await reopenApp({ link: `/surveys/${survey.id}` });
  await type('Anything else?', 'My own words');
  await reopenApp({ link: '/sign-in' });
  network.spoil('delete-account', fault, 1);
  await tap('Delete account');
  await tap('Delete for good');
  await reopenApp({ link: '/more' });
  await seeLabel('Sign in');
  await pass(500);
  expect(await sql('select from auth.users')).toEqual([]);
  expect(stored()).not.toMatch(/My own words|access_token/);
});

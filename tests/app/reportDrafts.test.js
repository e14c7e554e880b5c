import { closeApp, openApp, pass, reopenApp } from '../support/app';
import { network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  fillReport,
  labels,
  openAppAs,
  openTab,
  see,
  seeLabel,
  signInAs,
  submitReport,
  tap,
  typed,
} from '../support/resident';
import { column, person, sql, storedPhoto } from '../support/town';

const DESCRIPTION = 'The lamp is dark all night.';

async function seeFiled(...photos) {
  await see(/^Your report number is/);
  const reports = await sql('select description, photo_keys from reports');
  expect(reports).toMatchObject([{ description: DESCRIPTION }]);
  expect((await Promise.all(reports[0].photo_keys.map(storedPhoto))).map(String)).toEqual(
    photos.map((photo) => `jpeg of ${photo}`),
  );
}

test('nothing of her report is left for the next person', async () => {
  await openAppAs(await person());
  await openTab('Dashboard');
  await tap(/^Report an issue/);
  await fillReport({ photos: ['her house'] });
  await tap('Use my position');
  await see('Where you are');
  await openTab('More');
  await openTab('More');
  await tap(/^Sign out/);
  await tap(/^Sign out/);
  await tap(/^Sign in/);
  await signInAs(await person());

  await openTab('Dashboard');
  await tap(/^Report an issue/);
  expect([await typed('Description'), await typed('Address'), labels(/^(Photo \d|Remove)/)]).toEqual(['', '', []]);
  await pass(3000);
  expect([...phone.files.keys()]).toEqual([]);
  expect([...phone.storage.values()].join()).not.toMatch(/lamp|Mill Street|50\.08/);
});

test('the form outlives a kill with the camera open, and another while she fetches her code', async () => {
  const resident = { email: 'ann@example.org' };
  await openApp('/report');
  await fillReport({ photos: ['the lamp'] });
  await tap('Use my position');
  await see('Where you are');
  phone.cameraStaysOpen = true;
  await tap('Take a photo');
  await reopenApp({ meanwhile: () => phone.pendingPhotos.push('the post') });
  await seeLabel('Photo 2');
  await see('At the saved position');

  await tap('Submit');
  await seeLabel('E-mail address');
  await reopenApp({ link: '/report' });
  await pass(5000);
  await tap('Submit');
  await signInAs(resident);
  await seeFiled('the lamp', 'the post');
  expect(await column('select lat from reports')).toEqual([50.08]);
});

test('a kill just as it is queued leaves no draft to be sent again, and a launch removes stray files', async () => {
  await openAppAs(await person());
  await tap(/^Report an issue/);
  await fillReport();
  network.setAirplaneMode(true);
  phone.beforeStorageWrite = (key) =>
    key.endsWith('drafts') && phone.storage.get('resident:outbox').includes('lamp') && new Promise(() => {});
  await tap('Submit');
  await see('Your report is queued');
  await closeApp();
  expect(phone.storage.get('resident:drafts')).toContain('lamp');

  phone.beforeStorageWrite = () => {};
  for (const uri of ['file:///cache/ImagePicker/original.jpg', `${phone.documents}/outbox/stray.jpg`])
    phone.files.set(uri, 'old');
  await openApp('/report');
  await see('Your report is queued');
  await pass(5000);
  expect(phone.storage.get('resident:drafts')).not.toContain('lamp');
  expect([...phone.files.keys()]).toEqual([]);
});

test('with an ended session she is asked to sign in again, and then it is sent', async () => {
  const resident = await person();
  await openAppAs(resident);
  await tap(/^Report an issue/);
  await fillReport({ photos: ['the lamp'] });
  await sql('delete from auth.sessions');
  await sql('delete from auth.refresh_tokens');
  jest.setSystemTime(Date.now() + 2 * 3_600_000);
  await tap('Submit');
  await see(/^Sign in again to send your report/);

  jest.setSystemTime(Date.now() - 2 * 3_600_000);
  await tap('Sign in');
  await signInAs(resident);
  await seeFiled('the lamp');
});

test('if the account was deleted elsewhere she is told, and keeps her text and photo', async () => {
  const resident = await person();
  await openAppAs(resident);
  await tap(/^Report an issue/);
  await fillReport({ photos: ['the lamp'] });
  await pass(500);
  await resident.client.functions.invoke('delete-account');
  await tap('Submit');
  await see(/^Nothing was sent, because your account no longer exists/);
  await eventually(async () => expect(await typed('Description')).toBe(DESCRIPTION));

  await pass(3000);
  await tap('Submit');
  await signInAs(resident);
  await seeFiled('the lamp');
});

test('if a deletion elsewhere first looked like an ended session, signing in returns her report to the form', async () => {
  const resident = await person();
  await openAppAs(resident);
  await pass(500);
  network.setAirplaneMode(true);
  await resident.client.functions.invoke('delete-account');
  await submitReport({ photos: ['the lamp'] });
  await see('Your report is queued');
  await reopenApp({
    link: '/reports',
    meanwhile() {
      jest.setSystemTime(Date.now() + 2 * 3_600_000);
      network.setAirplaneMode(false);
    },
  });
  await see('Sign in again to send your report');

  jest.setSystemTime(Date.now() - 2 * 3_600_000);
  await tap('Sign in');
  await signInAs(resident);
  await pass(4000);
  await tap(/^Your report was not sent/);
  await tap('Submit');
  await seeFiled('the lamp');
});

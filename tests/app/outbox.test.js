import { closeApp, openApp, pass, reopenApp } from '../support/app';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  fillReport,
  openAppAs,
  see,
  seeLabel,
  seeLabels,
  submitReport,
  tap,
  texts,
  typed,
} from '../support/resident';
import { person, photoKeysOf, sql, storedPhoto } from '../support/town';

const photos = ['the lamp', 'the post'];
const keptFiles = () => [...phone.files.keys()];
let resident;

async function seeFiledOnce() {
  await eventually(() => pass(2000).then(() => expect(keptFiles()).toEqual([])));
  const reports = await sql('select number, photo_keys from reports');
  expect(reports).toMatchObject([{ number: expect.stringMatching(/-000001$/) }]);
  expect((await photoKeysOf(resident)).sort()).toEqual(reports[0].photo_keys.toSorted());
  const bytes = await Promise.all(reports[0].photo_keys.map(storedPhoto));
  expect(bytes.map(String)).toEqual(['jpeg of the lamp', 'jpeg of the post']);
}

async function queueOffline() {
  network.setAirplaneMode(true);
  await submitReport({ photos });
  await see('Your report is queued');
}

beforeEach(async () => {
  resident = await person();
  await openAppAs(resident);
  await see('No reports yet');
});

test('Submit tapped twice files one report', async () => {
  const disk = Promise.withResolvers();
  phone.beforeStorageWrite = () => disk.promise;
  await submitReport({ photos });
  await tap('Submit');
  disk.resolve();
  await see(/R-\d{4}-000001/);
  await seeFiledOnce();
});

test.each(['file_report', 'report-photos'])('a lost reply from %s doubles nothing', async (call) => {
  network.spoil(call, faults.loseReply, 1);
  await submitReport({ photos });
  await see('Your report is queued');
  await pass(32_000);
  await see(/^Your report number is/);
  await seeFiledOnce();
  expect(network.count('report-photos')).toBe(2);
});

test('photo 1 uploads, photo 2 fails, the app is killed: the launch resumes it at once', async () => {
  network.spoil('report-photos', (send) => send(), 1);
  network.spoil('report-photos', faults.cutOff, 1);
  await submitReport({ photos });
  await see('Your report is queued');
  await reopenApp();
  await seeFiledOnce();
});

test.each([
  ['takes 6 s to read', () => () => new Promise((resolve) => setTimeout(resolve, 6000))],
  [
    'throws once',
    (failed = new Set()) =>
      (key) =>
        failed.size < failed.add(key).size && Promise.reject(new Error('I/O')),
  ],
])('a queued report survives a kill at once, and storage that %s', async (_name, fault) => {
  await queueOffline();
  await closeApp();
  phone.beforeStorageRead = fault();
  await openApp();
  await pass(20_000);
  await closeApp();

  phone.beforeStorageRead = () => {};
  network.setAirplaneMode(false);
  await openApp();
  await pass(12_000);
  await seeFiledOnce();
});

test('queued photos upload after the app’s folder has moved', async () => {
  await queueOffline();
  await closeApp();
  phone.files = new Map(keptFiles().map((uri) => [uri.replace('app-1', 'app-2'), phone.files.get(uri)]));
  phone.documents = 'file:///app-2/documents';
  network.setAirplaneMode(false);
  await openApp();
  await pass(12_000);
  await seeFiledOnce();
});

test('a large photo on a thin link goes once, and one that has stopped moving is given up', async () => {
  phone.uploadBytesPerSecond = 0;
  await submitReport({ photos: ['x'.repeat(1_400_000)] });
  await pass(65_000);
  expect(phone.log).toContainEqual(expect.stringMatching(/^Could not send a report/));

  phone.uploadBytesPerSecond = 6250;
  await pass(330_000);
  await see(/^Your report number is/);
  expect(network.count('report-photos')).toBe(1);
});

test('after minutes of dead Wi-Fi it goes as soon as anything else gets through', async () => {
  await pass(500);
  network.isDown = true;
  await submitReport({ photos });
  await pass(160_000);
  network.isDown = false;
  await pass(75_000);
  await see(/^Your report number is/);
  await seeFiledOnce();
});

test('a queued card shows its photos; Refresh and Send now try at once, and use no attempt', async () => {
  network.spoil('file_report', faults.serverError);
  await submitReport({ photos });
  await tap('My reports');
  await seeLabels(/^Photo/, ['Photo 1', 'Photo 2']);
  await pass(500);
  for (let tries = 2; tries <= 12; tries += 1) {
    await tap(tries === 2 ? 'Refresh' : 'Send now');
    await pass(250);
    expect(network.count('file_report')).toBe(tries);
  }
  await see(/^The town’s server has a problem/);

  network.mend();
  await tap('Send now');
  await seeLabel(/Submitted/);
  await seeFiledOnce();
});

test('a queued report that is discarded does not stay filed, though its reply was lost', async () => {
  network.spoil('file_report', (send) => faults.loseReply(send).finally(() => network.setAirplaneMode(true)), 1);
  await submitReport({ photos });
  await eventually(() => expect(network.isDown).toBe(true));
  await tap('My reports');
  await tap('Discard');
  await tap('Discard report');
  await reopenApp({ link: '/reports', meanwhile: () => network.setAirplaneMode(false) });
  await eventually(async () =>
    expect([...(await sql('select from reports')), ...(await photoKeysOf(resident)), ...keptFiles()]).toEqual([]),
  );
  await see('No reports yet');
});

test('on a full phone it does not say "queued", and the form is kept', async () => {
  await tap('Report an issue');
  await fillReport({ photos });
  network.setAirplaneMode(true);
  phone.beforeStorageWrite = () => Promise.reject(new Error('Disk full'));
  await tap('Submit');
  await see('This could not be stored on your phone. Free some space and try again.');
  expect(await typed('Description')).toBe('The lamp is dark all night.');

  phone.beforeStorageWrite = () => {};
  network.setAirplaneMode(false);
  await tap('Submit');
  await see(/^Your report number is/);
  await seeFiledOnce();
});

test('after 10 attempts it is marked failed, and Retry sends it', async () => {
  network.spoil('file_report', faults.serverError);
  await submitReport({ photos });
  await tap('My reports');
  await pass(68 * 60_000);
  expect([network.count('file_report'), texts(/^(Queued|Failed)$/)]).toEqual([9, ['Queued']]);
  await pass(15 * 60_000);
  expect([network.count('file_report'), texts(/^(Queued|Failed)$/)]).toEqual([10, ['Failed']]);

  network.mend();
  await tap('Retry');
  await seeLabel(/Submitted/);
  await seeFiledOnce();
});

test('a refusal fails at once with its reason and keeps the text; Discard leads to My reports and leaves no file', async () => {
  await sql(`insert into private.report_allowances values ($1, now() at time zone 'UTC', 20)`, resident.id);
  await submitReport({ photos });
  await see('An account can file at most 20 reports a day. Try again tomorrow.');
  await see('The lamp is dark all night.');
  expect(await photoKeysOf(resident)).toHaveLength(2);

  await tap('Discard');
  await tap('Discard report');
  await see('No reports yet');
  await eventually(async () => expect([...keptFiles(), ...(await photoKeysOf(resident))]).toEqual([]));
});

import release from '../fixtures/saved-signed-in-1.0.0.json';
import { closeApp, openApp, pass } from '../support/app';
import { network } from '../support/network';
import { phone } from '../support/phone';
import { openAppAs, openTab, see, seeLabel, seeSwitch, tap, typed } from '../support/resident';
import { person, sql, storedPhoto } from '../support/town';

const REPORT = '0b6f1c1e-52c5-4d0b-9d55-3f1f6f3a7c01';

// As release 1.0.0 wrote them. A later format adds its own, and leaves these as they are.
const version1 = ({ id, email }) => ({
  account: { user: { id, email, role: 'resident', departmentId: null } },
  push: {
    topics: ['news'],
    hasQuietHours: true,
    wantsReportUpdates: true,
    registeredAs: null,
    topicsCursor: 3,
    personalCursors: { [id]: 3 },
  },
  outbox: {
    items: [
      {
        id: REPORT,
        ownerId: id,
        payload: { category: 'road', description: 'Queued long ago.', lat: 50.08, lng: 14.42, address: null },
        photos: [{ name: 'kept', isUploaded: false }],
        attempts: 2,
        nextTryAt: 1_700_000_120_000,
        failure: null,
        createdAt: 1_700_000_000_000,
      },
    ],
    litter: [],
  },
});

test('the account, outbox and notification settings of version 1 open whole', async () => {
  const resident = await person();
  await openAppAs(resident);
  await closeApp();
  for (const [slice, data] of Object.entries(version1(resident)))
    phone.storage.set(`resident:${slice}`, JSON.stringify({ version: 1, data }));
  phone.files.set(`${phone.documents}/outbox/kept.jpg`, 'an old photo');
  phone.askedFor.push('notifications');

  await openApp('/reports');
  await seeLabel(/Submitted, Queued long ago\.$/);
  const [report] = await sql('select id, lat, photo_keys from reports');
  expect([report.id, report.lat, String(await storedPhoto(report.photo_keys[0]))]).toEqual([
    REPORT,
    50.08,
    'an old photo',
  ]);

  await tap('Back');
  await see(resident.email);
  await tap('Notification settings');
  await pass(100);
  for (const name of ['News', /^Quiet hours/]) expect(await seeSwitch(name)).toBeChecked();
});

const expiredSession = (user) => JSON.stringify({ access_token: 'old', refresh_token: 'old', expires_at: 1, user });

test('a phone with something under every key of the first release upgrades offline, and shows all of it', async () => {
  jest.setSystemTime(release.savedAt);
  phone.storage = new Map(Object.entries(release.saved));
  phone.files = new Map(Object.entries(release.files));
  phone.storage.set('resident:session', expiredSession(JSON.parse(release.saved['resident:account']).data.user));
  network.setAirplaneMode(true);
  const html = async (label) => (await seeLabel(label)).props.source.html;

  await openApp();
  await tap(/No water/);
  for (const text of ['A main has burst.', 'A tanker stands by the school.']) await see(text);
  await tap('Back');
  await tap(/^Concert/);
  await see('Doors open at six.');
  await tap('Back');
  await tap(/^Budget adopted/);
  expect(await html('Budget adopted')).toContain('By 14 votes to 3.');
  await tap('Back');
  await tap(/You have responded$/);
  expect(await typed('Anything else?')).toBe('More benches');

  await openTab('More');
  await tap('Surveys');
  await see(/Playground/);
  await tap('Back');
  await tap('Accessibility declaration');
  expect(await html('Accessibility declaration')).toContain('We aim to serve everyone.');
  await tap('Back');
  await tap('Staff panel');
  await tap('Manage events');
  await see('Concert');
  await openTab('More');
  await tap('My reports');
  await see('A sofa has been dumped here.');
  await tap(/The lamp is dark/);
  await see('A crew comes on Tuesday.');

  await pass(500);
  expect(phone.log.filter((line) => line.includes('restore'))).toEqual([]);
  expect([...phone.files]).toEqual(Object.entries(release.files));
});

import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openApp, pass, reopenApp } from '../support/app';
import { answerReport, fileReport, setStatus } from '../support/content';
import { network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  fillReport,
  labels,
  openAppAs,
  see,
  seeLabel,
  signInAs,
  tap,
  type,
  typed,
} from '../support/resident';
import { column, person, photoKeysOf, sql, storedPhoto } from '../support/town';

test('anyone can fill the form; sign-in is asked on submit, and the form is kept', async () => {
  await openApp('/report');
  await see(/^This is not for emergencies/);
  await fillReport({ photos: ['one', 'two', 'three'] });
  expect(labels(/^(Take a photo|Choose photos)$/)).toEqual([]);
  await tap('Submit');
  await signInAs({ email: 'ann@example.org' });
  await tap('Submit');

  await see(/^Your report number is R-\d{4}-000001$/);
  await tap('My reports');
  await seeLabel(/Submitted, The lamp is dark all night\.$/);
  expect(await column('select cardinality(photo_keys) from reports')).toEqual([3]);
  expect(phone.askedFor).toEqual(['notifications']);
});

test('the pin starts at the device, moves by drag and by nudge, and needs no address', async () => {
  phone.position = { latitude: 0, longitude: 0 };
  await openAppAs(await person());
  await tap('Report an issue');
  await fillReport();
  await type('Address', '');
  await tap('Use my position');
  await see('Where you are');
  fireGestureHandler(getByGestureTestId('pin'), [{}, {}, { translationX: 0, translationY: -10 }]);
  await see('10 m north of you');
  await tap('Move the pin 5 m north');
  await see('15 m north of you');
  await tap('Submit');

  await see(/^Your report number/);
  expect(await sql('select lat, lng, address from reports')).toEqual([
    { lat: expect.closeTo(0.000135, 6), lng: 0, address: null },
  ]);
});

test('typed text is not lost without a question', async () => {
  await openApp('/report');
  await type('Description', 'Half a thought');
  await tap('Back');
  await tap('Cancel');
  expect(await typed('Description')).toBe('Half a thought');
  await tap('Back');
  await tap('Leave');
  await see('Notification settings');
});

test('someone else’s report is no longer available', async () => {
  const { id } = await fileReport(await person());
  await openAppAs(await person(), `/reports/${id}`);
  await see('No longer available');
});

describe('a submitted report', () => {
  let resident, report;

  beforeEach(async () => {
    resident = await person();
    report = await fileReport(resident, { photos: 2 });
    await openAppAs(resident, `/reports/${report.id}`);
  });

  test('can be edited, which routes it again and removes the dropped photo', async () => {
    await tap('Edit');
    await tap('Road damage');
    await tap('Remove photo 1');
    phone.nextPhotos = ['the hole'];
    await tap('Take a photo');
    await tap('Save');

    await see('Roads');
    const [keys] = await column('select photo_keys from reports');
    expect([keys[0], String(await storedPhoto(keys[1]))]).toEqual([report.photo_keys[1], 'jpeg of the hole']);
    await eventually(async () => expect((await photoKeysOf(resident)).sort()).toEqual(keys.toSorted()));
  });

  test.each([[[]], [['a new photo']]])(
    'accepted as an edit with %j is saved: locked, and the text is kept',
    async (added) => {
      await tap('Edit');
      await type('Description', 'Two lamps are dark now.');
      phone.nextPhotos = added;
      await tap('Choose photos');
      await pass(100);
      await setStatus('reports', report, 'accepted');
      await tap('Save');

      await see(/^This report is locked/);
      expect(await typed('Description')).toBe('Two lamps are dark now.');
      await pass(500);
      expect(await column('select description from reports')).toEqual([report.description]);
      expect(await photoKeysOf(resident)).toHaveLength(2);
    },
  );

  test('can be deleted, with its photos', async () => {
    await tap('Delete');
    await tap('Delete report');
    await see('No reports yet');
    await eventually(async () => expect(await photoKeysOf(resident)).toEqual([]));
  });

  test('shows a reply signed by the department, offline too', async () => {
    await answerReport(await person('dispatcher', 'Street lighting'), report, 'rejected', 'That lamp is private.');
    await tap('Back');
    await seeLabel(/Rejected/);
    await reopenApp({ link: '/reports', meanwhile: () => network.setAirplaneMode(true) });
    await tap(/Rejected/);
    await see('That lamp is private.');
    await see(/\d\d:\d\d · Street lighting$/);
  });
});

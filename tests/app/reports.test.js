import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { closeApp, openApp, pass, reopenApp } from '../support/app';
import { answerReport, fileReport, setStatus } from '../support/content';
import { faults, network } from '../support/network';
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

test('anyone can fill the form; sign-in is asked on submit, and then it is sent', async () => {
  await openApp('/report');
  await see(/^This is not for emergencies/);
  await seeLabel(/privacy/i);
  await fillReport({ photos: ['one', 'two', 'three'] });
  expect(labels(/^(Take a photo|Choose photos)$/)).toEqual([]);
  await tap('Submit');
  await signInAs({ email: 'ann@example.org' });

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
  // Android decides between a drag and a scroll only below the gestures' root.
  const around = [];
  for (let view = await see('Where you are'); view; view = view.parent) around.push(view.type);
  expect(around.filter((type) => /ScrollView|GestureHandlerRoot/.test(type))).toEqual([
    'RCTScrollView',
    'RNGestureHandlerRootView',
  ]);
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

test('a rough position, or none within 15 s, needs an address and says why', async () => {
  phone.position = { ...phone.position, accuracy: 3000 };
  await openApp('/report');
  await fillReport({ description: '\u200B\u2060\u3164\u00AD'.repeat(5) });
  await type('Address', '');
  await tap('Use my position');
  await see(/^Your position is known only to within 3,000 m/);
  await tap('Submit');
  await see(/^Enter an address/);
  await see(/^This holds only invisible characters/);

  phone.findsPosition = false;
  await tap('Use my position');
  await pass(15_500);
  await see(/^Your position could not be found/);
});

test('of a good, an unreadable and a good photo two are kept, she is told, and no other copy stays', async () => {
  await openApp('/report');
  phone.nextPhotos = ['one', 'unreadable', 'three'];
  await tap('Choose photos');
  await see('1 of the 3 pictures could not be read. The rest were added.');
  expect(labels(/^Photo \d/)).toEqual(['Photo 1', 'Photo 2']);
  expect([...phone.files.values()].map(String)).toEqual(['jpeg of one', 'jpeg of three']);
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

  test.each([
    ['before it reached the server', faults.hang],
    ['before the reply came', (send) => send().then(faults.hang)],
  ])('a deletion that was cut off %s is finished by the next launch', async (_when, fault) => {
    network.spoil('delete_report', fault, 1);
    await tap('Delete');
    await tap('Delete report');
    await reopenApp();
    await eventually(async () =>
      expect([...(await sql('select from reports')), ...(await photoKeysOf(resident))]).toEqual([]),
    );
  });

  test('an edit that was cut off leaves no stray photo, and can be taken up again', async () => {
    network.spoil('edit_report', faults.hang, 1);
    await tap('Edit');
    await tap('Remove photo 1');
    phone.nextPhotos = ['the hole'];
    await tap('Take a photo');
    await tap('Save');
    await eventually(() => expect(network.count('edit_report')).toBe(1));
    await closeApp();
    await openApp(`/reports/${report.id}`);
    await eventually(async () => expect((await photoKeysOf(resident)).sort()).toEqual(report.photo_keys.toSorted()));

    await tap('See your unsaved changes');
    await tap('Save');
    await seeLabel('Edit');
    expect(String(await storedPhoto((await column('select photo_keys[2] from reports'))[0]))).toBe('jpeg of the hole');
  });

  test('edited from two phones: the other’s address stays, and where both wrote she chooses', async () => {
    const editElsewhere = (fields) => resident.call('edit_report', { item_id: report.id, fields });
    await tap('Edit');
    await type('Description', 'Two lamps are dark now.');
    await pass(500);
    await editElsewhere({ address: '14 Mill Street', description: 'The whole street is dark.' });
    await tap('Save');
    await see('The whole street is dark.');
    expect(await typed('Address')).toBe('14 Mill Street');

    await tap(/^Keep yours/);
    await tap('Save');
    await see('Your changes are saved.');
    expect(await sql('select address, description, photo_keys from reports')).toEqual([
      { address: '14 Mill Street', description: 'Two lamps are dark now.', photo_keys: report.photo_keys },
    ]);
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

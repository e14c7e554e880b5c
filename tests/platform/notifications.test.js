import { Linking, Platform } from 'react-native';
import { closeApp, openApp, pass, reopenApp, setAppState, wakeClosedApp } from '../support/app';
import { addAlert, answerReport, fileReport, setStatus } from '../support/content';
import { notify } from '../support/feed';
import { subscribe, tray } from '../support/notifications';
import { emit, phone } from '../support/phone';
import { eventually, flip, openAppAs, see, seeDashboard, seeNo, seeSwitch, tap } from '../support/resident';
import { column, person, sql } from '../support/town';

const REFUSED = /^Notifications were refused/;
const REFUSED_FOR_GOOD = /^Notifications are not allowed for this app/;

function comeBack() {
  setAppState('background');
  setAppState('active');
}

test('a refused permission leaves the toggles off, is asked for again, and can be given in the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.refuses.add('notifications');
  await subscribe();
  await see(Platform.OS === 'ios' ? /only when iOS chooses, often just at night/ : /about every 15 minutes/);
  expect(phone.askedFor).toEqual([]);

  await flip('Alerts');
  await see(REFUSED);
  await seeNo('Open phone settings');
  phone.neverAsksAgain.add('notifications');
  await flip('News');
  await see(REFUSED_FOR_GOOD);
  for (const name of ['Alerts', 'Events', 'News', 'Surveys']) expect(await seeSwitch(name)).not.toBeChecked();
  expect([phone.askedFor.length, phone.scheduledTasks.size, await sql('select from devices')]).toEqual([2, 0, []]);

  // Refused for good, the system shows no prompt and only its settings are left.
  await tap('Open phone settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  phone.refuses.clear();
  comeBack();
  await seeNo(REFUSED_FOR_GOOD);
  await flip('Alerts');
  await eventually(async () => expect(await column('select topics from devices')).toEqual([['alerts']]));

  phone.refuses.add('notifications');
  comeBack();
  await see(REFUSED_FOR_GOOD);
  expect(await seeSwitch('Alerts')).not.toBeChecked();
});

test.each([
  ['granted', [], 'Alert notifications are on.', [['alerts']]],
  ['refused', ['refuses'], REFUSED, []],
  ['refused for good', ['refuses', 'neverAsksAgain'], REFUSED_FOR_GOOD, []],
])(
  'the dashboard’s invitation, with the permission %s, says so and makes way',
  async (_name, lists, message, topics) => {
    for (const list of lists) phone[list].add('notifications');
    await openApp();
    await tap(/^Turn on alert notifications/);
    await see(message);
    await see('Add your street');
    await pass(500);
    expect(await column('select topics from devices')).toEqual(topics);
  },
);

test('a tap that starts the app opens the detail once, and a later banner for that alert opens it again', async () => {
  await subscribe('Alerts');
  await closeApp();
  const alert = await addAlert({ description: 'Tankers are on their way.' });
  await notify();
  await wakeClosedApp();
  const lastTap = () => ({ notification: { request: phone.banners[0] } });
  phone.lastBannerTap = lastTap();
  await openApp();
  await see('Tankers are on their way.');
  await tap('Back');
  emit('bannerTap', lastTap());
  await seeDashboard();

  await setStatus('alerts', alert, 'resolved');
  await notify();
  comeBack();
  await eventually(() => expect(tray()).toEqual([['Resolved: No water', 'Mill Street']]));
  emit('bannerTap', lastTap());
  await see('Tankers are on their way.');

  await reopenApp();
  await pass(1000);
  await seeDashboard();
});

test('on a new phone she hears of an earlier report with no setting, and sign-out clears the tray', async () => {
  const owner = await person();
  const report = await fileReport(owner);
  await openAppAs(owner);
  await pass(1000);
  expect(phone.askedFor).toEqual(['notifications']);

  await answerReport(await person('dispatcher', 'Street lighting'), report, 'accepted', 'A crew comes on Friday.');
  await notify();
  comeBack();
  await eventually(() => expect(tray()).toEqual([[report.number, 'Your report · Accepted · A crew comes on Friday.']]));

  await tap('Back');
  await tap('Sign out');
  await see('You are signed out.');
  await pass(1000);
  expect([tray(), phone.scheduledTasks.size, await column('select user_id from devices')]).toEqual([[], 0, [null]]);
  expect(phone.storage.get('resident:push')).not.toContain(report.id);
});

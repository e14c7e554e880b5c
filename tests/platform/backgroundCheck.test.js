import { Platform } from 'react-native';
import { closeApp, openApp, pass, runBackgroundTask, setAppState, wakeClosedApp } from '../support/app';
import { addAlert, answerReport, fileReport, setStatus } from '../support/content';
import { BackgroundTaskResult } from '../support/fakes/backgroundTasks';
import { notify } from '../support/feed';
import { network } from '../support/network';
import { bannersEverShown, subscribe, tray } from '../support/notifications';
import { phone } from '../support/phone';
import { openAppAs, seeLabel, submitReport } from '../support/resident';
import { column, person, sql } from '../support/town';

jest.mock('@/global.css', () => ({}));

const { Success, Failed } = BackgroundTaskResult;
const GAS_LEAK = { title: 'Gas leak', severity: 'critical' };

async function queueReport() {
  network.setAirplaneMode(true);
  await submitReport({ description: 'Written with no signal.' });
  await pass(1000);
}

test('signed out: a critical alert that is still current sounds however old, and no other old word does', async () => {
  await subscribe('Alerts');
  expect([...phone.scheduledTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await closeApp();
  await addAlert(GAS_LEAK);
  await addAlert({ title: 'Old warning' });
  await setStatus('alerts', await addAlert({ title: 'Old fire', severity: 'critical' }), 'resolved');
  await sql(
    `update private.push_records set payload = payload || jsonb_build_object('at', now() - interval '9 hours')`,
  );
  await setStatus('alerts', await addAlert({ title: 'Flood', severity: 'critical' }), 'resolved');
  // Nobody has called notify.
  await sql(`update private.push_records set due_at = due_at - interval '10 seconds'`);

  expect(await wakeClosedApp(() => require('@/index'))).toEqual([Success]);
  const expected = [
    ['Gas leak', 'Critical alert · Mill Street'],
    ['Resolved: Flood', 'Mill Street'],
  ];
  expect(tray()).toEqual(expected);
  expect(phone.banners.map(({ trigger }) => trigger?.channelId)).toEqual(
    Platform.OS === 'android' ? ['critical', 'general'] : [undefined, undefined],
  );

  await wakeClosedApp();
  network.setAirplaneMode(true);
  await openApp();
  await seeLabel(/Gas leak/);
  network.setAirplaneMode(false);
  await pass(1000);
  expect(bannersEverShown()).toEqual(expected);
});

test('offline it loses nothing; with an expired token it then sends the outbox and shows her reply', async () => {
  const owner = await person();
  const earlier = await fileReport(owner);
  await openAppAs(owner);
  await pass(1000);
  await queueReport();
  await closeApp();
  await answerReport(await person('dispatcher', 'Street lighting'), earlier, 'rejected', 'It is a private lamp.');
  await notify();
  const session = { ...JSON.parse(phone.storage.get('resident:session')), expires_at: 1, access_token: 'expired' };
  phone.storage.set('resident:session', JSON.stringify(session));

  const outbox = phone.storage.get('resident:outbox');
  expect(await wakeClosedApp()).toEqual([Failed]);
  expect([phone.storage.get('resident:outbox'), tray()]).toEqual([outbox, []]);

  network.setAirplaneMode(false);
  expect(await wakeClosedApp()).toEqual([Success]);
  expect(tray()).toEqual([[earlier.number, 'Your report · Rejected · It is a private lamp.']]);
  const [sent] = await sql(`select id from reports where description = 'Written with no signal.'`);

  // With no topic, no open report and an empty outbox, it stops.
  await answerReport(await person('dispatcher', 'Street lighting'), sent, 'rejected', 'It is the same lamp.');
  await notify();
  await wakeClosedApp();
  expect([bannersEverShown().length, phone.scheduledTasks.size]).toEqual([2, 0]);
});

test('racing the open app, nothing is shown or sent twice', async () => {
  const owner = await person();
  const report = await fileReport(owner);
  await subscribe('Alerts');
  await closeApp();
  await openAppAs(owner);
  await pass(1000);
  await queueReport();
  setAppState('background');
  await Promise.all([addAlert(GAS_LEAK), addAlert(), setStatus('reports', report, 'accepted')]);
  await notify();

  network.setAirplaneMode(false);
  const results = runBackgroundTask();
  setAppState('active');
  expect(await results).toEqual([Success]);
  await pass(25_000);

  expect(bannersEverShown().map(([title]) => title)).toEqual(['Gas leak', 'No water', report.number]);
  expect(await column('select count(*)::int from reports')).toEqual([2]);
});

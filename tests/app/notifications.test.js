import { closeApp, openApp, pass, reopenApp, setAppState } from '../support/app';
import { addAlert, addEvent, addNews, fileReport, inDays, setStatus } from '../support/content';
import { notify } from '../support/feed';
import { faults, network } from '../support/network';
import { awaitDelivery, bannersEverShown, subscribe, tray } from '../support/notifications';
import { phone } from '../support/phone';
import { labels, openAppAs, openTab, see, seeDashboard, seeLabel, seeLabels, tap } from '../support/resident';
import { column, person, sql } from '../support/town';

const titles = () => bannersEverShown().map(([title]) => title);
const critical = (title, row) => addAlert({ title, severity: 'critical', ...row });

async function checkAgain() {
  setAppState('background');
  setAppState('active');
  await pass(1000);
}

test('a choice made offline is registered on reconnecting; only those topics arrive, and once', async () => {
  network.setAirplaneMode(true);
  await subscribe('Alerts', 'Events', 'News', 'Events');
  await see(/^Your choice is saved/);
  network.setAirplaneMode(false);
  await pass(1000);
  expect(await column('select topics from devices')).toEqual([['alerts', 'news']]);

  await Promise.all([addAlert(), addEvent(), addNews()]);
  await awaitDelivery();
  await seeLabel('Alerts, 1 current');
  await reopenApp();
  await pass(1000);
  expect(titles().sort()).toEqual(['Budget adopted', 'No water']);
});

test('an idle, subscribed and signed-in app asks only for the dashboard, three times a minute', async () => {
  await subscribe('Alerts');
  await closeApp();
  await openAppAs(await person());
  await pass(25_000);
  network.requests.length = 0;
  await pass(60_000);
  expect([...new Set(network.requests.map((url) => new URL(url).pathname))]).toEqual(['/rest/v1/rpc/dashboard']);
  expect(network.requests.length).toBeLessThanOrEqual(3);
});

test('without the permission, a reply to her report shows in the open app', async () => {
  phone.refuses.add('notifications');
  const owner = await person();
  const report = await fileReport(owner);
  await openAppAs(owner);
  await pass(4000);
  await setStatus('reports', report, 'accepted');
  await notify();
  await checkAgain();
  await seeLabel(`${report.number}, Your report, Accepted`);
  expect(bannersEverShown()).toEqual([]);
});

test('quiet hours let through only what is about a critical alert, its all-clear too', async () => {
  jest.setSystemTime(new Date().setHours(23, 0));
  await subscribe('Alerts', /^Quiet hours/);
  await addAlert({ title: 'Warning' });
  const fire = await critical('Fire');
  await notify();
  await checkAgain();
  await setStatus('alerts', fire, 'resolved');
  await notify();
  await checkAgain();
  expect(titles()).toEqual(['Fire', 'Resolved: Fire']);
});

test('a critical alert shows once while notify is down, and its banner goes when it is no longer true', async () => {
  await subscribe('Alerts');
  network.spoil('functions/v1/notify', faults.serverError);
  const fire = await critical('Fire');
  await checkAgain();
  expect(titles()).toEqual(['Fire']);
  await notify();
  await checkAgain();
  expect(tray()).toHaveLength(1);

  await sql(
    `select set_config('app.alert_notify', 'false', true); update alerts set severity = 'info' where id = '${fire.id}'`,
  );
  await checkAgain();
  expect([tray(), titles()]).toEqual([[], ['Fire']]);
});

test('a corrected title or area reaches a banner in the tray without a sound, and brings none back', async () => {
  await subscribe('Alerts');
  const fire = await critical('Fier');
  await addAlert({ area: 'Mill Steet' });
  await notify();
  await checkAgain();
  await sql(`update alerts set title = replace(title, 'Fier', 'Fire'), area = 'Mill Street'`);
  await checkAgain();
  expect(tray().sort()).toEqual([
    ['Fire', 'Critical alert · Mill Street'],
    ['No water', 'Alert · Mill Street'],
  ]);

  phone.banners = [];
  await sql(`update alerts set title = 'Large fire' where id = $1`, fire.id);
  await checkAgain();
  expect([tray(), titles()]).toEqual([[], ['Fier', 'No water']]);
});

test('a device that the server has forgotten registers again and misses nothing', async () => {
  await subscribe('News');
  await checkAgain();
  await closeApp();
  await sql('delete from devices');
  await addNews();
  await notify();
  await openApp();
  await pass(2000);
  expect(titles()).toEqual(['Budget adopted']);
});

test('with notifications off, a critical alert gets a banner unless she can see it, and never waits', async () => {
  const BANNER = /^[\w ]+, Critical alert, /;
  await critical('There before');
  await openApp();
  await seeDashboard();
  await critical('In view');
  await checkAgain();
  await openTab('News');
  await addAlert({ title: 'Only a warning' });
  await critical('Weeks away', { starts_at: inDays(20) });
  await checkAgain();
  expect(labels(BANNER)).toEqual([]);

  const fire = await critical('Fire');
  await critical('Flood', { description: 'Go upstairs.' });
  await checkAgain();
  expect(labels(BANNER)).toEqual(['Flood, Critical alert, Mill Street', 'Fire, Critical alert, Mill Street']);
  await setStatus('alerts', fire, 'resolved');
  await checkAgain();
  await seeLabels(BANNER, ['Flood, Critical alert, Mill Street']);
  await tap(BANNER);
  await see('Go upstairs.');

  await reopenApp({ link: '/news' });
  await pass(1000);
  expect([labels(BANNER), phone.askedFor, await sql('select from devices')]).toEqual([[], [], []]);
});

import { openApp, pass, reopenApp, setAppState } from '../support/app';
import { addAlert, addEvent, addNews, setStatus } from '../support/content';
import { network } from '../support/network';
import { emit, phone } from '../support/phone';
import { flip, see, seeDashboard, seeLabel, seeSwitch, tap } from '../support/resident';
import { column, sql } from '../support/town';

const bannerTitles = () => phone.banners.map(({ content }) => content.title);

// Nobody calls notify for these, and the server's clock cannot be moved on.
const makeOverdue = () => sql(`update private.push_records set due_at = due_at - interval '10 seconds'`);

async function subscribe(...switches) {
  await openApp('/notifications');
  for (const name of switches) await flip(name);
  await pass(500);
}

async function awaitDelivery() {
  await makeOverdue();
  await pass(25_000);
}

test('toggles start off, and a refused permission leaves them off with an explanation', async () => {
  phone.refuses.add('notifications');
  await subscribe('Alerts');
  await see(/^Notifications are not allowed for this app/);
  await see(/A closed app gets none/);
  for (const name of ['Alerts', 'Events', 'News', 'Surveys']) expect(await seeSwitch(name)).not.toBeChecked();
  expect(await sql('select from devices')).toEqual([]);
});

test('only the chosen topics arrive, once, and a push refreshes what it concerns', async () => {
  await subscribe('Alerts', 'Events', 'News', 'Events');
  await Promise.all([addAlert(), addEvent(), addNews()]);
  await awaitDelivery();
  await seeLabel('Alerts, 1 current');
  await reopenApp();
  await pass(45_000);
  expect(bannerTitles().sort()).toEqual(['Budget adopted', 'No water']);
});

test.each([
  [23, ['Critical']],
  [7, ['Warning', 'Critical']],
])('with quiet hours on, at %d o’clock these show: %j', async (hour, shown) => {
  jest.setSystemTime(new Date().setHours(hour, 0));
  await subscribe('Alerts', /^Quiet hours/);
  await addAlert({ title: 'Warning' });
  await addAlert({ title: 'Critical', severity: 'critical' });
  await awaitDelivery();
  expect(bannerTitles().sort()).toEqual(shown.toSorted());
  await seeLabel('Alerts, 2 current');
});

test('in the background nothing is read; on return only the last word on each fresh item shows', async () => {
  await subscribe('Alerts');
  setAppState('background');
  await addAlert({ title: 'Stale' });
  await sql(
    `update private.push_records set payload = payload || jsonb_build_object('at', now() - interval '61 minutes')`,
  );
  await setStatus('alerts', await addAlert(), 'resolved');
  const reads = network.count('read_push_feed');
  await awaitDelivery();
  expect(network.count('read_push_feed')).toBe(reads);

  setAppState('active');
  await pass(1000);
  expect(phone.banners.map(({ content }) => content.body)).toEqual(['Alert · Resolved · Mill Street']);
});

test('a choice made offline is registered on reconnecting', async () => {
  network.setAirplaneMode(true);
  await subscribe('News');
  await see(/^Your choice is saved/);
  network.setAirplaneMode(false);
  await pass(1000);
  expect(await column('select topics from devices')).toEqual([['news']]);
});

test('a tap that starts the app opens the detail once, and not again at the next launch', async () => {
  await subscribe('Alerts');
  await addAlert();
  await awaitDelivery();
  const bannerTap = { notification: { request: phone.banners[0] } };
  await reopenApp({ meanwhile: () => (phone.lastBannerTap = bannerTap) });
  await see('Status history');
  await tap('Back');

  emit('bannerTap', bannerTap);
  await seeDashboard();
  await reopenApp();
  await pass(1000);
  await seeDashboard();
});

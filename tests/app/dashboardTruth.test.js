import { dashboardTexts } from '@/constants/texts/dashboard';
import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, addSurvey, inDays, inHours } from '../support/content';
import { faults, network } from '../support/network';
import { emit, phone } from '../support/phone';
import { labels, refresh, see, seeDashboard, seeLabel, seeNo, seeTexts, tap, texts } from '../support/resident';

const LAST_UPDATED = /^Last updated (yesterday )?\d\d:\d\d$/;

test('with no data it says that it could not check, with Retry and no zeros', async () => {
  network.isDown = true;
  await openApp();
  await seeDashboard();
  await see('Couldn’t check for alerts');
  expect(texts(/^0$|^No /)).toEqual([]);

  network.isDown = false;
  await tap('Retry');
  await see('No current alerts');
});

test('an old empty result says how old it is, even before the refresh has failed', async () => {
  await openApp();
  await seeDashboard();
  network.spoil('dashboard', faults.hang);
  await reopenApp({ meanwhile: () => jest.setSystemTime(inDays(3)) });

  await see(/^No alerts as of \d+ \w{3} (\d{4} )?\d\d:\d\d$/);
  expect(texts('No current alerts')).toEqual([]);
});

test.each([
  ['a hotspot answers 200 with HTML', faults.hotspot, 'Can’t reach the town’s server'],
  ['a hotspot never answers', faults.hang, 'Can’t reach the town’s server'],
  ['the server fails', faults.serverError, 'The town’s server has a problem'],
  ['the reply is other JSON', async () => Response.json({ ok: true }), 'The town’s server has a problem'],
  ['the reply is empty', async () => new Response(''), 'The town’s server has a problem'],
])('when %s, content and time stay and the spinner ends within 10 s', async (_name, fault, reason) => {
  await addAlert();
  await openApp();
  await seeDashboard();
  network.spoil('dashboard', fault);
  await tap('Refresh');
  await pass(10_000);

  await see(reason);
  expect(await seeLabel('Refresh')).not.toBeBusy();
  const time = () => texts(LAST_UPDATED)[0].slice(-5);
  const before = time();
  jest.setSystemTime(inHours(0.5));
  await tap('Refresh');
  await pass(60_000);
  expect([time(), texts(/No water|raw/)]).toEqual([before, ['No water']]);

  network.mend();
  await pass(10_000);
  await refresh();
  await seeNo(LAST_UPDATED);
});

test('a refresh that runs past 3 s shows the age of what is on screen', async () => {
  await openApp();
  await seeDashboard();
  const { release } = network.hold('dashboard');
  await tap('Refresh');
  await pass(1000);
  expect(texts(LAST_UPDATED)).toEqual([]);
  await pass(2100);
  await see('Still checking for updates');
  await see(LAST_UPDATED);
  release();
  await seeNo(LAST_UPDATED);
});

test('when NetInfo says unreachable while the server answers, the refresh succeeds and the banner goes', async () => {
  await openApp();
  await seeDashboard();
  await addAlert();
  const { release } = network.hold('dashboard');
  phone.isConnected = false;
  emit('connection');
  await see('You are offline');
  release();
  await see('No water');
  await seeNo('You are offline');
});

test('offline, within a minute, an ended event and a closed survey leave and a spare event moves up', async () => {
  for (const hour of [1, 3, 30, 60]) await addEvent({ title: `In ${hour}`, starts_at: inHours(hour) });
  await addSurvey({ closes_at: inHours(2) });
  await openApp();
  await seeDashboard();
  await seeTexts(/^(In \d|On now|The park)/, ['In 1', 'In 3', 'In 30', 'The park']);

  network.setAirplaneMode(true);
  jest.setSystemTime(inHours(3.5));
  await pass(60_000);
  expect(texts(/^(In \d|On now|The park|No open)/)).toEqual(['On now', 'In 3', 'In 30', 'In 60', 'No open surveys']);
  expect(labels(/^\d+ (Upcoming|Open)/)).toEqual(['3 Upcoming events', '0 Open surveys']);
});

test.each([400, -400])(
  'a phone clock that is %d days wrong is corrected, also after an offline restart',
  async (days) => {
    await addAlert({ expected_end_at: inHours(2) });
    await addEvent({ starts_at: inHours(-1) });
    jest.setSystemTime(inDays(days));
    await openApp();
    await see('On now');
    await reopenApp({ meanwhile: () => network.setAirplaneMode(true) });
    for (const text of ['On now', /since .* · expected to end/i, LAST_UPDATED]) await see(text);
  },
);

test.each([-6, -72])(
  'offline, with the clock moved by %d hours, a live outage does not become a planned one',
  async (hours) => {
    await addAlert();
    await openApp();
    await seeDashboard();
    await reopenApp({
      meanwhile() {
        network.setAirplaneMode(true);
        jest.setSystemTime(inHours(hours));
      },
    });
    await see(/since \d/i);
    expect(texts(/Planned/)).toEqual([]);
  },
);

test.each([
  ['cut short', (text) => text.slice(0, -9)],
  ['of another version', (text) => text.replace(/"version":\d+/, '"version":99')],
  ['of another shape', (text) => text.replaceAll('"title"', '"name"')],
])('a saved copy that is %s is dropped and fetched again', async (_name, spoil) => {
  await addAlert();
  await addEvent();
  await openApp();
  await seeDashboard();
  await reopenApp({
    meanwhile() {
      phone.storage.set('resident:alerts', spoil(phone.storage.get('resident:alerts')));
      network.setAirplaneMode(true);
    },
  });
  await seeTexts(/No water|No .*alerts|^Couldn’t|Concert/, ['Couldn’t check for alerts', 'Concert']);

  network.setAirplaneMode(false);
  await see('No water');
});

test('an unknown alert type shows as "other", and a bad row or block takes nothing else down', async () => {
  await addAlert({ title: 'Flood', severity: 'critical' });
  await addAlert();
  await addEvent();
  await addNews();
  network.spoil(
    'dashboard',
    faults.rewrite((reply) => {
      reply.alerts.rows[0].type = 'weather';
      reply.alerts.rows[1].starts_at = 'soon';
      reply.events = 'broken';
    }),
  );
  await openApp();

  await seeLabel(/^Critical, Flood, .*, Other, Active$/);
  for (const text of [
    dashboardTexts.alerts.incomplete,
    '1 more alert in the full list',
    'Couldn’t check for events',
    'Budget adopted',
  ])
    await see(text);
});

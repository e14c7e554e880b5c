import { openApp, pass, reopenApp, setAppState } from '../support/app';
import { addAlert, addNote, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { emit, phone } from '../support/phone';
import { openTab, see, seeDashboard, seeLabel, seeTexts, tap, texts } from '../support/resident';
import { local } from '../support/town';

async function requestsDuring(work) {
  const before = network.count('dashboard');
  await work();
  await pass(100);
  return network.count('dashboard') - before;
}

let alert;

beforeEach(async () => {
  alert = await addAlert({ title: 'Alert: saved' });
  await openApp();
  await seeDashboard();
});

test('a launch makes one request for the dashboard, and then one for its details', () => {
  expect(network.requests.map((url) => url.split('/').at(-1))).toEqual(['dashboard', 'content_details']);
});

test('reopening shows saved content first, and then the new alert with no gesture', async () => {
  await addAlert({ title: 'Alert: new', severity: 'critical' });
  const { release } = network.hold('dashboard');
  await reopenApp();
  await seeTexts(/^Alert:/, ['Alert: saved']);
  release();
  await seeTexts(/^Alert:/, ['Alert: new', 'Alert: saved']);
});

test('it refreshes about every 20 s while visible, never in the background, and at once on return', async () => {
  await addNote(alert, 'A tanker is coming');
  expect(await requestsDuring(() => pass(10_000))).toBe(0);
  expect(await requestsDuring(() => pass(14_000))).toBe(1);
  await see(/A tanker is coming/);
  setAppState('background');
  expect(await requestsDuring(() => pass(130_000))).toBe(0);
  expect(await requestsDuring(() => [true, false].forEach(network.setAirplaneMode))).toBe(0);
  expect(await requestsDuring(() => setAppState('active'))).toBe(1);
});

test('a failing server is asked less often, and after a 3-minute outage is found within a minute', async () => {
  network.spoil('dashboard', faults.serverError);
  expect(await requestsDuring(() => pass(180_000))).toBeLessThanOrEqual(5);
  await see(/^Last updated/);
  network.mend();
  await pass(60_000);
  expect(texts(/^Last updated/)).toEqual([]);
});

test('a reply that keeps moving is waited for, and one that falls silent is not', async () => {
  await addAlert({ title: 'Alert: příval 💧' });
  network.spoil('dashboard', faults.trickle(4, 8000), 1);
  await tap('Refresh');
  await pass(33_000);
  expect(texts(/^Alert: př|^Can’t reach/)).toEqual(['Alert: příval 💧']);

  network.spoil('dashboard', faults.stall, 1);
  await tap('Refresh');
  await pass(10_500);
  await see('Can’t reach the town’s server');
});

test('an app whose call the server no longer knows says that it needs updating', async () => {
  network.spoil('dashboard', () =>
    globalThis.nodeWeb.fetch(`${local.url}/rest/v1/rpc/dashboard`, {
      method: 'POST',
      headers: { apikey: local.key, 'content-type': 'application/json' },
      body: JSON.stringify({ a_parameter_since_dropped: 1 }),
    }),
  );
  await tap('Refresh');
  await see('This app needs updating');
  await see('Alert: saved');
});

test('reconnecting refreshes at once', async () => {
  network.setAirplaneMode(true);
  await see('You are offline');
  await addAlert({ title: 'Alert: new' });
  network.setAirplaneMode(false);
  await see('Alert: new');
});

test('simultaneous triggers make one request', async () => {
  setAppState('background');
  network.setAirplaneMode(true);
  network.isDown = false;
  const { release } = network.hold('dashboard');
  const allAtOnce = async () => {
    setAppState('active');
    phone.isConnected = true;
    emit('connection');
    await tap('Refresh');
    release();
  };
  expect(await requestsDuring(allAtOnce)).toBe(1);
});

test('an older reply never replaces a newer, so the dashboard and the list agree', async () => {
  await addAlert({ status: 'resolved' });
  const { answered, release } = network.hold('dashboard');
  await tap('Refresh');
  await answered;
  await setStatus('alerts', alert, 'resolved');
  await openTab('Alerts');
  await see('No current alerts');

  release();
  await pass(500);
  expect(texts('Alert: saved')).toEqual([]);
  await openTab('Dashboard');
  await seeLabel('0 Current alerts');
});

test('what a detail learns, the dashboard shows without asking again', async () => {
  await setStatus('alerts', alert, 'in_progress');
  const visit = async () => {
    await tap(/Alert: saved/);
    await see('In progress');
    await tap('Back');
    await seeLabel(/Alert: saved.*In progress/);
  };
  expect(await requestsDuring(visit)).toBe(0);
});

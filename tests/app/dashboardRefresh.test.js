import { openApp, pass, reopenApp, setAppState } from '../support/app';
import { addAlert, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { emit, phone } from '../support/phone';
import { openTab, see, seeDashboard, seeLabel, seeNo, seeTexts, tap, texts } from '../support/resident';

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

test('a launch makes one request', () => {
  expect(network.requests).toEqual([expect.stringContaining('/rpc/dashboard')]);
});

test('reopening shows saved content first, and then the new alert with no gesture', async () => {
  await addAlert({ title: 'Alert: new', severity: 'critical' });
  const { release } = network.hold('dashboard');
  await reopenApp();
  await seeTexts(/^Alert:/, ['Alert: saved']);
  release();
  await seeTexts(/^Alert:/, ['Alert: new', 'Alert: saved']);
});

test('it refreshes about every minute while visible, never in the background, and at once on return', async () => {
  expect(await requestsDuring(() => pass(30_000))).toBe(0);
  expect(await requestsDuring(() => pass(40_000))).toBe(1);
  setAppState('background');
  expect(await requestsDuring(() => pass(600_000))).toBe(0);
  expect(await requestsDuring(() => [true, false].forEach(network.setAirplaneMode))).toBe(0);
  expect(await requestsDuring(() => setAppState('active'))).toBe(1);
});

test('a failing server is asked less often, and is found again', async () => {
  network.spoil('dashboard', faults.serverError);
  expect(await requestsDuring(() => pass(540_000))).toBe(3);
  network.mend();
  await pass(350_000);
  await seeNo(/^Last updated/);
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

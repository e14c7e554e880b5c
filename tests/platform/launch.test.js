import { closeApp, openApp, pass, setAppState } from '../support/app';
import { addAlert } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import { openTab, see, seeDashboard, seeLabel, texts } from '../support/resident';

async function visitOnce() {
  await openApp();
  await seeDashboard();
  await closeApp();
}

beforeEach(() => addAlert({ title: 'No water' }));

test('the splash screen stays until storage is read, and gives way to the whole saved dashboard', async () => {
  await visitOnce();
  network.spoil('', faults.hang);
  const disk = Promise.withResolvers();
  phone.beforeStorageRead = () => disk.promise;
  await openApp();
  expect([phone.isSplashUp, texts()]).toEqual([true, []]);
  disk.resolve();
  await see('Dashboard');
  expect(texts()).toEqual(expect.arrayContaining(['No water', 'No upcoming events', 'Report an issue']));
  await pass(100);
  expect(phone.isSplashUp).toBe(false);
});

test('a slow disk ends the splash screen after a second, and the dashboard follows', async () => {
  const disk = Promise.withResolvers();
  phone.beforeStorageRead = () => disk.promise;
  await openApp();
  await pass(1000);
  await seeLabel('Loading');
  await pass(100);
  expect(phone.isSplashUp).toBe(false);
  disk.resolve();
  await see('No water');
});

test('a launch reads each saved slice once', async () => {
  await visitOnce();
  const keys = [];
  phone.beforeStorageRead = async (key) => void keys.push(key);
  await openApp();
  await seeDashboard();
  expect(keys.filter((key) => /:(alerts|events|news|surveys|clock|seen)$/.test(key))).toHaveLength(6);
});

test('a new install that starts in the background asks when it comes forward', async () => {
  setAppState('background');
  await openApp();
  await pass(1000);
  expect(network.requests).toEqual([]);
  setAppState('active');
  await see('No water');
});

test('a disk that cannot be read does not keep the alerts away', async () => {
  phone.beforeStorageRead = () => Promise.reject(new Error('Disk I/O error'));
  await openApp();
  await see('No water');
});

test('several critical alerts are read out together, once', async () => {
  for (let count = 0; count < 4; count += 1) await addAlert({ title: 'Gas leak', severity: 'critical' });
  await openApp();
  await seeDashboard();
  expect(phone.spoken.map((text) => text.match(/Gas leak/g).length)).toEqual([4]);
});

test('the tabs work while the first request is unanswered', async () => {
  network.spoil('dashboard', faults.hang);
  await openApp();
  await pass(1000);
  await openTab('More');
  await see('Notification settings');
});

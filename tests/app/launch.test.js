import { launch } from '@/app/launch';
import { createStore } from '@/store/createStore';
import { takeHeadStart } from '@/store/headStart';
import { closeApp, openApp, pass, setAppState } from '../support/app';
import { addAlert } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import { openTab, see, seeDashboard, seeLabel } from '../support/resident';

async function requestsWithoutReact() {
  const before = network.count('dashboard');
  const { stop } = launch();
  await pass(100);
  stop();
  return network.count('dashboard') - before;
}

async function visitOnce() {
  await openApp();
  await seeDashboard();
  await closeApp();
}

beforeEach(() => addAlert({ title: 'No water' }));

test('a new install asks the server without waiting for React', async () => {
  expect(await requestsWithoutReact()).toBe(1);
});

test('a relaunch asks nothing until what was saved is drawn', async () => {
  await visitOnce();
  expect(await requestsWithoutReact()).toBe(0);
});

test('a launch reads each saved slice once', async () => {
  await visitOnce();
  const keys = [];
  phone.beforeStorageRead = async (key) => void keys.push(key);
  await openApp();
  await seeDashboard();
  expect(keys.filter((key) => /:(alerts|events|news|surveys|clock|seen)$/.test(key))).toHaveLength(6);
});

test('every slice that the launch’s store keeps is read before that store exists', async () => {
  const readAhead = [...takeHeadStart().readAhead.keys()];
  const kept = Object.entries(createStore(new Map()).getState()).filter(([, slice]) => '_persist' in slice);
  await pass(100);
  expect(readAhead.sort()).toEqual(kept.map(([name]) => name).sort());
});

test('a new install that starts in the background asks when it comes forward', async () => {
  setAppState('background');
  await openApp();
  await pass(1000);
  expect(network.requests).toEqual([]);
  setAppState('active');
  await see('No water');
});

test('a slow disk holds up neither the placeholder nor, once it answers, the one request', async () => {
  const disk = Promise.withResolvers();
  phone.beforeStorageRead = () => disk.promise;
  await openApp();
  await seeLabel('Loading');
  disk.resolve();
  await seeDashboard();
  await see('No water');
  expect(network.count('dashboard')).toBe(1);
});

test('a disk that cannot be read does not keep the alerts away', async () => {
  phone.beforeStorageRead = () => Promise.reject(new Error('Disk I/O error'));
  await openApp();
  await see('No water');
});

test('more critical alerts than the first frame holds are read out together, once', async () => {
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

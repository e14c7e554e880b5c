import { render } from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { launch } from '@/app/launch';
import { runScheduledTasks } from './fakes/backgroundTasks';
import { network } from './network';
import { emit, phone } from './phone';

let running;

export async function openApp(link) {
  phone.launchLink = link ? `resident:/${link}` : null;
  const { App } = launch();
  running = await render(<App />);
}

/** Waits until no request is on the wire, and what the replies set off has run. */
export async function settle() {
  do await globalThis.realPause(network.onTheWire > 0 ? 15 : 1);
  while (network.onTheWire > 0);
}

/** Moves the clock in steps, so that real requests get their answers before their deadlines. */
export async function pass(milliseconds) {
  const step = milliseconds > 120_000 ? 2500 : Math.min(500, milliseconds / 5);
  for (let left = milliseconds; left > 0; left -= step) {
    await settle();
    await jest.advanceTimersByTimeAsync(Math.min(step, left));
  }
  await settle();
}

/** As when the system kills the app: whatever it does from here on reaches neither disk nor server. */
export async function closeApp() {
  if (!running) return;
  const before = { storage: new Map(phone.storage), files: new Map(phone.files) };
  const wasDown = network.isDown;
  network.isDown = true;
  await running.unmount();
  running = undefined;
  await settle();
  await jest.advanceTimersByTimeAsync(0);
  const now = Date.now();
  await jest.advanceTimersByTimeAsync(200_000);
  jest.clearAllTimers();
  jest.setSystemTime(now);
  Object.assign(phone, before);
  network.isDown = wasDown;
}

export async function reopenApp({ link, meanwhile } = {}) {
  await pass(500);
  await closeApp();
  await meanwhile?.();
  await openApp(link);
}

/** As when the system wakes the app for its background task. Resolves to the results of the tasks that ran. */
export async function runBackgroundTask() {
  let results;
  const finished = runScheduledTasks().then((given) => (results = given));
  for (let waited = 0; !results && waited < 120_000; waited += 500) await pass(500);
  return results && finished;
}

/** The same from a cold start: the bundle loads, nothing is mounted, and the process ends with the task. */
export async function wakeClosedApp(loadBundle = launch) {
  await closeApp();
  phone.definedTasks.clear();
  AppState.currentState = 'background';
  loadBundle();
  running = { unmount() {} };
  const results = await runBackgroundTask();
  await closeApp();
  AppState.currentState = 'active';
  return results;
}

export function setAppState(state) {
  AppState.currentState = state;
  emit('appState', state);
}

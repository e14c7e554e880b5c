import { readFileSync } from 'node:fs';
import { AccessibilityInfo, AppState, Dimensions, Linking, Platform } from 'react-native';
import { closeApp } from './app';
import { Upload } from './fakes/xmlHttpRequest';
import { network } from './network';
import { listen, phone, resetPhone } from './phone';
import { closeTown, emptyTown } from './town';

// As in the bundles, which leave both out.
function mockLeftOut() {
  throw new Error('Not in the bundle.');
}
jest.mock('react-native-worklets', () => mockLeftOut());
jest.mock('react-native-reanimated', () => mockLeftOut());

expect.extend(require('@testing-library/react-native/matchers'));
Object.assign(globalThis, globalThis.nodeWeb, { fetch: network.fetch, XMLHttpRequest: Upload });

// Metro compiles Tailwind for the app; do the same here so className becomes real styles.
beforeAll(async () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const tailwind = require('tailwindcss')(require('@/tailwind.config').default);
  const { css } = await require('postcss')([tailwind]).process(readFileSync('global.css', 'utf8'), {
    from: undefined,
  });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');

  // NativeWind's list of components holds one that React Native warns of.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  require('react-native-css-interop/dist/runtime/components');
  require('react-native-css-interop/dist/runtime/native/styles').injectData(
    cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
  );
});

// The SDK's own line for a request that a test made fail.
const FAILED_REQUEST = /^AuthRetryableFetchError/;
let complaints;

beforeEach(async () => {
  // Replies from a real server arrive when they will, so React schedules its work as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await emptyTown();
  resetPhone();
  network.reset();
  jest.useFakeTimers({
    advanceTimers: 5,
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask', 'performance'],
  });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => listen('appState', listener);
  Linking.getInitialURL = async () => phone.launchLink;
  Linking.addEventListener = (_event, listener) => listen('link', listener);
  AccessibilityInfo.announceForAccessibilityWithOptions = (text) => phone.spoken.push(text);
  AccessibilityInfo.isReduceMotionEnabled = async () => true;
  jest.spyOn(console, 'info').mockImplementation((line) => phone.log.push(line));
  complaints = [];
  for (const level of ['error', 'warn'])
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => FAILED_REQUEST.test(words[0]) || complaints.push(words.join(' ')));
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
  if (complaints.length > 0) throw new Error(`The console is not clean:\n${[...new Set(complaints)].join('\n')}`);
});

afterAll(closeTown);

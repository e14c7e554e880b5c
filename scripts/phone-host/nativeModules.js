const permissive = require('./permissive');

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 24, right: 0, bottom: 24, left: 0 };
const VERSION = { major: 0, minor: 88, patch: 2 };
const PLATFORMS = {
  android: { Version: 35, uiMode: 'normal' },
  ios: { osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone', forceTouchAvailable: false },
};
// Libraries look for these to learn where they run, so they must be missing.
const ABSENT =
  /^(Expo|EXDevLauncher|NativeUnimodule|PlatformLocalStorage|RNC_AsyncSQLiteDBStorage|BlobModule|WorkletsModule|ReanimatedModule)/;
const ABSENT_FROM_EXPO = /^(ExpoUpdates|EXDevLauncher|ExpoGo|ExpoObserve)$/;

const nativeModule = (constants, methods) => permissive({ ...constants, getConstants: () => constants, ...methods });

/** A module that is not listed is made on first use. */
const registry = (known, absent, create) =>
  new Proxy(known, { get: (modules, name) => (modules[name] ??= absent.test(String(name)) ? null : create()) });

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
  removeListener() {}
  removeAllListeners() {}
  emit() {}
}

class MissingFile {
  exists = false;
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
}

// A capitalised member of an Expo module is a native class.
const expoModule = (members = {}) =>
  new Proxy(
    { addListener: () => ({ remove() {} }), ...members },
    {
      get: (target, key) =>
        /^[A-Z][a-z]/.test(String(key)) ? (target[key] ??= class extends EventEmitter {}) : permissive(target)[key],
    },
  );

/** Add to these when a library needs more than calls that do nothing. Returns the splash screen's state. */
module.exports = function installNativeModules({ platform, link, storage, elapsed, onError }) {
  const splash = { isUp: false };
  const url = link && `resident:/${link}`;
  const linking = nativeModule({}, { getInitialURL: async () => url });

  const modules = {
    PlatformConstants: nativeModule({ isTesting: false, reactNativeVersion: VERSION, ...PLATFORMS[platform] }),
    DeviceInfo: nativeModule({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    AppState: nativeModule({ initialAppState: 'active' }),
    SourceCode: nativeModule({ scriptURL: `file:///index.${platform}.bundle` }),
    I18nManager: nativeModule({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    Appearance: nativeModule({}, { getColorScheme: () => 'light' }),
    IntentAndroid: linking,
    LinkingManager: linking,
    RNCNetInfo: nativeModule({}, { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) }),
    RNCSafeAreaContext: nativeModule({ initialWindowMetrics: { frame: { x: 0, y: 0, ...SCREEN }, insets: INSETS } }),
    NativePerformanceCxx: nativeModule(
      {},
      { now: elapsed, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] },
    ),
    NativeMicrotasksCxx: { queueMicrotask: globalThis.HermesInternal.enqueueJob },
    ExceptionsManager: nativeModule({}, { reportException: onError }),
    RNCAsyncStorage: nativeModule(
      {},
      {
        multiGet: (keys, done) =>
          setTimeout(
            done,
            0,
            null,
            keys.map((key) => [key, storage.get(key) ?? null]),
          ),
        multiSet(pairs, done) {
          for (const [key, text] of pairs) storage.set(key, text);
          setTimeout(done);
        },
        multiRemove(keys, done) {
          for (const key of keys) storage.delete(key);
          setTimeout(done);
        },
      },
    ),
  };

  const expoModules = {
    ExponentConstants: {
      manifest: JSON.stringify({ name: 'Town', slug: 'town', scheme: 'resident' }),
      executionEnvironment: 'bare',
    },
    ExpoFontLoader: expoModule({ getLoadedFonts: () => [] }),
    ExpoAsset: expoModule({ downloadAsync: async (address) => `file:///${address}` }),
    ExpoTaskManager: expoModule({ EVENT_NAME: 'TaskManager.executeTask' }),
    FileSystem: expoModule({
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
      FileSystemDirectory: MissingFile,
      FileSystemFile: MissingFile,
    }),
    ExpoLinking: expoModule({ getLinkingURL: () => url }),
    ExpoCrypto: expoModule({ randomUUID }),
    ExpoNotificationPermissionsModule: expoModule({
      getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    }),
    ExpoSplashScreen: expoModule({
      preventAutoHideAsync: async () => (splash.isUp = true),
      hide: () => void (splash.isUp = false),
    }),
  };

  globalThis.nativeModuleProxy = registry(modules, ABSENT, () => nativeModule({}));
  globalThis.expo = {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: registry(expoModules, ABSENT_FROM_EXPO, expoModule),
  };
  return splash;
};

function randomUUID() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () => Math.floor(Math.random() * 16).toString(16));
}

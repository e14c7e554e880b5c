// A stand-in for the native side of a phone: enough for an exported bundle to start, read its storage and commit views.
const installNativeModules = require('./nativeModules');
const installTimers = require('./timers');
const installViews = require('./views');

const LOG_LEVELS = ['trace', 'info', 'warn', 'error'];

/** Returns the function that starts the app, to be called once the bundle has been evaluated. */
module.exports = function installHost({ platform, saved, link = null }, node) {
  const began = node.now();
  const elapsed = () => node.now() - began;
  const storage = new Map(Object.entries(saved));
  const log = [];
  const onError = (error) => log.push(`fatal: ${error.stack ?? error.message}`);

  Object.assign(globalThis, {
    global: globalThis,
    window: globalThis,
    self: globalThis,
    HermesInternal: { enqueueJob: node.queueMicrotask, hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeLoggingHook: (text, level) => log.push(`${LOG_LEVELS[level]}: ${text}`),
    nativePerformanceNow: elapsed,
  });
  const runTimers = installTimers(node.setImmediate, onError);
  const describeViews = installViews(elapsed);
  const splash = installNativeModules({ platform, link, storage, elapsed, onError });

  return function start() {
    // The network never responds.
    Object.defineProperty(globalThis, 'fetch', { value: () => new Promise(() => {}), configurable: true });
    setTimeout(() => globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }));
    runTimers(() =>
      node.finish({ ...describeViews(), log, isSplashUp: splash.isUp, saved: Object.fromEntries(storage) }),
    );
  };
};

// In the app's time. It ends before a pending request is reported as slow.
const RUN_FOR = 2500;

/** Timers run at once and in order, so a figure is work done and not time waited. Returns the function that runs them. */
module.exports = function installTimers(setImmediate, onError) {
  let timers = [];
  let lastId = 0;
  let now = 0;

  function schedule(run, delay = 0, ...parameters) {
    timers.push({ id: ++lastId, at: now + Number(delay), run: () => run(...parameters) });
    return lastId;
  }

  // Each repeat gets the first one's id, so that it can be cleared.
  function repeat(run, delay, id = ++lastId) {
    timers.push({ id, at: now + Math.max(delay, 1), run: () => (repeat(run, delay, id), run()) });
    return id;
  }

  const cancel = (id) => void (timers = timers.filter((timer) => timer.id !== id));

  Object.assign(globalThis, {
    setTimeout: schedule,
    setInterval: (run, delay = 0) => repeat(run, delay),
    requestAnimationFrame: (run) => schedule(run, 16, now),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
  });

  return function runTimers(onDone) {
    setImmediate(() => {
      const timer = timers.sort((first, second) => first.at - second.at || first.id - second.id).shift();
      if (!timer || timer.at > RUN_FOR) return onDone();
      now = timer.at;
      try {
        timer.run();
      } catch (error) {
        onError(error);
      }
      runTimers(onDone);
    });
  };
};

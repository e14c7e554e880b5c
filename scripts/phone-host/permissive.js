/** An object on which any method that is not listed can be called, and does nothing. */
module.exports = (known) =>
  new Proxy(known, {
    get(target, key) {
      if (key in target || typeof key === 'symbol' || key === 'then') return target[key];
      return key.endsWith('Async') ? () => Promise.resolve(null) : () => undefined;
    },
  });

/** One browser tab at a time does work of this name. Only pages on https or localhost have locks. */
export const acrossTabs = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
  window.isSecureContext ? navigator.locks.request(name, work) : work();

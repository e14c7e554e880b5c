import { useRef, useState } from 'react';

/** Runs one piece of work at a time: a second tap while it is under way does nothing. */
export function useBusy(): [isBusy: boolean, run: (work: () => unknown) => Promise<void>] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(work: () => unknown): Promise<void> {
    if (isRunning.current) return;
    const result = work();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    await result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return [isBusy, run];
}

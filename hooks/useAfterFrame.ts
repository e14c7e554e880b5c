import { useEffect, useEffectEvent } from 'react';

/** Does the work once the frame in which `isDue` became true is on screen. */
export function useAfterFrame(work: () => unknown, isDue = true): void {
  const run = useEffectEvent(work);
  useEffect(() => {
    if (!isDue) return;
    const frame = requestAnimationFrame(() => setTimeout(() => run()));
    return () => cancelAnimationFrame(frame);
  }, [isDue]);
}

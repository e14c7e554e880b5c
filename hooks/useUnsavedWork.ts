import { createContext, use, useEffect } from 'react';

/** Provided by the screen, which asks before it is left. `change` is +1 or -1. */
export const UnsavedWorkContext = createContext<(change: number) => void>(() => undefined);

export function useUnsavedWork(isUnsaved: boolean): void {
  const count = use(UnsavedWorkContext);
  useEffect(() => {
    if (!isUnsaved) return;
    count(1);
    return () => count(-1);
  }, [count, isUnsaved]);
}

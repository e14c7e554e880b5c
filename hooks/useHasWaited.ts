import { useEffect, useState } from 'react';

const QUICK_REPLY = 500;

/** False for as long as a quick reply takes, which should find the processor free. */
export function useHasWaited(): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), QUICK_REPLY);
    return () => clearTimeout(timer);
  }, []);
  return hasWaited;
}

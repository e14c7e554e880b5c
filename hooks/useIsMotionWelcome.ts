import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False until the system has said that motion is not reduced. */
export function useIsMotionWelcome(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return !isReduced;
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True until the system has said that motion is not reduced. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
}

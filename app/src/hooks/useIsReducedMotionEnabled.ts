import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useIsReducedMotionEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && setIsEnabled(true));
  }, []);

  return isEnabled;
}

import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useIsMotionWelcome } from '@/hooks/useIsMotionWelcome';

export function Placeholder(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionWelcome = useIsMotionWelcome();

  useEffect(() => {
    if (!isMotionWelcome) return;
    const fadeTo = (toValue: number, delay: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, delay, duration: 600, useNativeDriver: Platform.OS !== 'web' });
    // It rests first, so a quick reply finds the processor free.
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45, 500), fadeTo(1, 0)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionWelcome, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={commonTexts.loading} style={{ opacity, gap: 12 }}>
      <View className="h-20 rounded-card bg-field" />
      <View className="h-32 rounded-card bg-field" />
      <View className="h-20 rounded-card bg-field" />
    </Animated.View>
  );
}

import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useReducedMotion } from '@/hooks/useReducedMotion';

function Pulsing({ children }: PropsWithChildren): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}

export function Placeholder(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={commonTexts.loading}>
      <Pulsing>
        <View className="h-20 rounded-card bg-field" />
        <View className="my-3 h-32 rounded-card bg-field" />
        <View className="h-20 rounded-card bg-field" />
      </Pulsing>
    </View>
  );
}

import { Fragment, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useHasWaited } from '@/hooks/useHasWaited';
import { useIsMotionWelcome } from '@/hooks/useIsMotionWelcome';

function Pulsing({ children }: PropsWithChildren): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionWelcome = useIsMotionWelcome();

  useEffect(() => {
    if (!isMotionWelcome) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionWelcome, opacity]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}

export function Placeholder(): ReactElement {
  const Motion = useHasWaited() ? Pulsing : Fragment;
  return (
    <View accessible role="progressbar" aria-label={commonTexts.loading}>
      <Motion>
        <View className="h-20 rounded-card bg-field" />
        <View className="my-3 h-32 rounded-card bg-field" />
        <View className="h-20 rounded-card bg-field" />
      </Motion>
    </View>
  );
}

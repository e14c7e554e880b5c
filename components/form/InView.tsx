import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { FormScreenContext } from '@/hooks/useFormScreen';
import { announce } from '@/lib/device/announce';

/** For news that a long form must not hide: the screen scrolls to it when it appears, and `spoken` is read out. */
export function InView({ spoken, children }: PropsWithChildren<{ spoken?: string | false }>): ReactElement {
  const { scrollTo } = use(FormScreenContext);
  const place = useRef<ViewInstance>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    scrollTo(place);
    if (spoken) announce(spoken);
  }, [isFocused, scrollTo, spoken]);
  return (
    <View ref={place} collapsable={false} className="gap-2">
      {children}
    </View>
  );
}

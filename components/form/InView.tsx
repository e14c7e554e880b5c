import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { FormScreenContext } from '@/hooks/useFormScreen';

/** For news that a long form must not hide: the screen scrolls to it when it appears. */
export function InView({ children }: PropsWithChildren): ReactElement {
  const { scrollTo } = use(FormScreenContext);
  const place = useRef<ViewInstance>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) scrollTo(place);
  }, [isFocused, scrollTo]);
  return (
    <View ref={place} collapsable={false} className="gap-2">
      {children}
    </View>
  );
}

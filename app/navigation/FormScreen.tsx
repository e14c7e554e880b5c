import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useReducer, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useDialog } from '@/components/ui/Dialog';
import { Scroll } from '@/components/ui/Scroll';
import { formTexts } from '@/constants/texts/forms';
import { UnsavedWorkContext } from '@/hooks/useUnsavedWork';
import { Screen } from './Screen';

type Props = {
  title: string;
  onRefresh?: () => Promise<unknown>;
  /** `close` leaves without a question, for when the work is saved. */
  children: (close: () => void) => ReactNode;
};

/** A screen that makes room for the keyboard, and asks before typed text is lost. */
export function FormScreen({ title, onRefresh, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [dialog, confirm] = useDialog();
  const [unsaved, count] = useReducer((total: number, change: number) => total + change, 0);
  const [isClosing, setIsClosing] = useState(false);
  const isFocused = useIsFocused();

  usePreventRemove(unsaved > 0 && !isClosing, ({ data }) => {
    void confirm(formTexts.leave).then((isLeaving) => isLeaving && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isClosing && isFocused) navigation.goBack();
  }, [isClosing, isFocused, navigation]);

  return (
    // On iOS the scroll view makes the room by itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
      <Screen title={title} onRefresh={onRefresh}>
        <UnsavedWorkContext value={count}>
          <Scroll onRefresh={onRefresh}>
            {children(() => setIsClosing(true))}
            {/* Room for an error, which would otherwise push the last button under the tab bar. */}
            <View className="h-8" />
          </Scroll>
        </UnsavedWorkContext>
        {dialog}
      </Screen>
    </KeyboardAvoidingView>
  );
}

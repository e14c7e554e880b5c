import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { ForOnePerson } from '@/components/account/ForOnePerson';
import { useDialog } from '@/components/ui/Dialog';
import { Placeholder } from '@/components/ui/Placeholder';
import { Scroll } from '@/components/ui/Scroll';
import { formTexts } from '@/constants/texts/forms';
import { FormScreenContext, LockContext } from '@/hooks/useFormScreen';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { selectUserId } from '@/store/account/slice';
import { isRestored } from '@/store/core/persistence';
import { Screen } from './Screen';
import { useFormScreenControls } from './useFormScreenControls';

type Props = {
  title: string;
  onRefresh?: () => Promise<unknown>;
  /** For the sign-in, which stays as it is when a session ends. */
  isForAnyone?: boolean;
  /** `close` leaves without a question, for when the work is saved. */
  children: (close: () => void) => ReactNode;
};

/** A screen that makes room for the keyboard, locks while it saves, and asks before typed text is discarded. */
export function FormScreen({ title, onRefresh, isForAnyone, children }: Props): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const userId = useAppSelector(selectUserId);
  const [dialog, confirm] = useDialog();
  const { controls, scroll, content, unsavedWork, isLocked } = useFormScreenControls();
  const [isClosing, setIsClosing] = useState(false);
  const isFocused = useIsFocused();
  const areDraftsKnown = useAppSelector(({ account, drafts }) => isRestored(account) && isRestored(drafts));

  usePreventRemove(unsavedWork.length > 0 && !isClosing, async ({ data }) => {
    // A sign-out resets the stacks before this screen has drawn again, and has already asked.
    const hasOwnerLeft = selectUserId(store.getState()) !== userId;
    if (hasOwnerLeft) return navigation.dispatch(data.action);
    if (!(await confirm(formTexts.leave))) return;
    for (const discard of unsavedWork) discard();
    navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isClosing && isFocused) navigation.goBack();
  }, [isClosing, isFocused, navigation]);

  const forms = areDraftsKnown ? children(() => setIsClosing(true)) : <Placeholder />;
  return (
    // On iOS the scroll view makes the room by itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={{ flex: 1 }}>
      <Screen title={title} onRefresh={onRefresh}>
        <FormScreenContext value={controls}>
          <LockContext value={isLocked}>
            <Scroll ref={scroll} onRefresh={onRefresh}>
              {/* The padding is room for an error, which would otherwise push the last button under the tab bar. */}
              <View ref={content} collapsable={false} className="gap-5 pb-12">
                {isForAnyone ? forms : <ForOnePerson>{forms}</ForOnePerson>}
              </View>
            </Scroll>
          </LockContext>
        </FormScreenContext>
        {dialog}
      </Screen>
    </KeyboardAvoidingView>
  );
}

import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AccountDetail } from '@/components/account/AccountDetail';
import { SignInForm } from '@/components/account/SignInForm';
import { accountTexts } from '@/constants/texts/account';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppStore } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { signInStepChanged } from '@/store/account/signInStep';
import { FormScreen } from '../navigation/FormScreen';
import { linkOf, routeOf } from '../navigation/linking';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const showToast = useShowToast();
  const user = useUser();

  // The form waits only while this screen is in front, so a later sign-in by someone else does not send it.
  const [waitingForm] = useState(getState().signInStep.waitingForm);
  useFocusEffect(
    useCallback(() => {
      if (!waitingForm) return;
      dispatch(signInStepChanged({ waitingForm }));
      return () => void dispatch(signInStepChanged({ waitingForm: null }));
    }, [dispatch, waitingForm]),
  );

  function goOn(close: () => void): void {
    if (!waitingForm) {
      showToast(accountTexts.signedIn, 'good');
      return close();
    }
    dispatch(signInStepChanged({ resumedForm: waitingForm }));
    const previous = navigation.getState()?.routes.at(-2);
    if (previous && linkOf(previous) === waitingForm) return close();
    // After a restart or a reload, the form is no longer under this screen.
    const { name, params } = routeOf(waitingForm);
    navigation.dispatch(StackActions.replace(name, params));
  }

  return (
    <FormScreen isForAnyone title={user ? accountTexts.title : accountTexts.signIn}>
      {(close) => (user ? <AccountDetail user={user} /> : <SignInForm onSignedIn={() => goOn(close)} />)}
    </FormScreen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { links } from '@/constants/links';
import { signInStepChanged } from '@/store/account/signInStep';
import { useOpenLink } from './useOpenLink';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * For the form at `link`, which can be filled in signed out. Returns the function that opens the sign-in.
 * `onSignedIn` runs once she is back on the form, also if the app was restarted on the way.
 */
export function useSignInOnTheWay(link: string, onSignedIn: () => unknown): () => void {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const isFocused = useIsFocused();
  const isDue = useAppSelector(({ account, signInStep }) => account.user !== null && signInStep.resumedForm === link);
  const resume = useEffectEvent(onSignedIn);

  useEffect(() => {
    if (!isDue || !isFocused) return;
    dispatch(signInStepChanged({ resumedForm: null }));
    resume();
  }, [dispatch, isDue, isFocused]);

  return () => {
    dispatch(signInStepChanged({ waitingForm: link }));
    openLink(links.signIn);
  };
}

import { useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import * as v from 'valibot';
import { accountTexts } from '@/constants/texts/account';
import { commonTexts } from '@/constants/texts/common';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { sendCode } from '@/lib/queries/account';
import { codeSchema, emailSchema } from '@/lib/rules/account/signIn';
import { signIn } from '@/store/account/actions';
import { signInStepChanged } from '@/store/account/signInStep';
import { FormEnd } from '../form/FormEnd';
import { TextField } from '../form/TextField';
import { PrivacyLink } from '../pages/PrivacyLink';
import { Button } from '../ui/Button';
import { Headline } from '../ui/Headline';

const orRetry = (label: string, { root }: FieldErrors): string =>
  root && root.type !== 'refused' ? commonTexts.retry : label;

function EmailStep({ lastUsed, onSent }: { lastUsed: string; onSent: (email: string) => void }): ReactElement {
  const form = useCheckedForm(v.object({ email: emailSchema }), { defaultValues: { email: lastUsed } });
  const send = (): Promise<void> => form.submit(({ email }) => sendCode(email).then(() => onSent(email)));
  return (
    <FormProvider {...form}>
      <Headline title={accountTexts.heading} text={accountTexts.why} />
      <TextField
        name="email"
        label={accountTexts.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      <FormEnd>
        <Button icon="mail" label={orRetry(accountTexts.sendCode, form.formState.errors)} onPress={send} />
      </FormEnd>
    </FormProvider>
  );
}

function CodeStep({
  email,
  onSignedIn,
  onBack,
}: {
  email: string;
  onSignedIn: () => void;
  onBack: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const form = useCheckedForm(v.object({ code: codeSchema }), { defaultValues: { code: '' } });
  const [lastPressed, setLastPressed] = useState<string>();
  const labelOf = (label: string): string => (label === lastPressed ? orRetry(label, form.formState.errors) : label);

  function verify(): Promise<void> {
    setLastPressed(accountTexts.signIn);
    return form.submit(({ code }) => dispatch(signIn(email, code)).then(onSignedIn));
  }

  function resend(): Promise<void> {
    setLastPressed(accountTexts.resend);
    return form.attempt(async () => {
      await sendCode(email);
      // The step is kept for as long as the newest code is good.
      dispatch(signInStepChanged({ email, isCodeSent: true }));
      showToast(accountTexts.resent, 'good');
    });
  }

  return (
    <FormProvider {...form}>
      <Headline title={accountTexts.heading} text={accountTexts.codeSent(email)} />
      <TextField
        name="code"
        label={accountTexts.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verify}
      />
      <FormEnd>
        <Button icon="log-in" label={labelOf(accountTexts.signIn)} onPress={verify} />
        <Button look="outline" label={labelOf(accountTexts.resend)} onPress={resend} />
        <Button look="outline" label={accountTexts.otherAddress} onPress={onBack} />
      </FormEnd>
    </FormProvider>
  );
}

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { email, isCodeSent } = useAppSelector((state) => state.signInStep);
  return (
    <>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onSignedIn={onSignedIn}
          onBack={() => void dispatch(signInStepChanged({ email, isCodeSent: false }))}
        />
      ) : (
        <EmailStep
          lastUsed={email}
          onSent={(address) => dispatch(signInStepChanged({ email: address, isCodeSent: true }))}
        />
      )}
      <PrivacyLink />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import * as v from 'valibot';
import { accountTexts } from '@/constants/texts/account';
import { commonTexts } from '@/constants/texts/common';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useShowToast } from '@/hooks/useShowToast';
import { useAppDispatch } from '@/hooks/useStore';
import { sendCode } from '@/lib/queries/account';
import { codeSchema, emailSchema } from '@/lib/rules/account/signIn';
import { signIn } from '@/store/account/actions';
import { FormEnd } from '../form/FormEnd';
import { TextField } from '../form/TextField';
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
  const verify = (): Promise<void> => form.submit(({ code }) => dispatch(signIn(email, code)).then(onSignedIn));
  const resend = (): Promise<void> =>
    form.attempt(() => sendCode(email).then(() => showToast(accountTexts.resent, 'good')));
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
        <Button icon="log-in" label={orRetry(accountTexts.signIn, form.formState.errors)} onPress={verify} />
        <Button look="outline" label={accountTexts.resend} onPress={resend} />
        <Button look="outline" label={accountTexts.otherAddress} onPress={onBack} />
      </FormEnd>
    </FormProvider>
  );
}

export function SignInForm({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return isSent ? (
    <CodeStep email={email} onSignedIn={onSignedIn} onBack={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep lastUsed={email} onSent={(address) => setStep({ email: address, isSent: true })} />
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { links } from '@/constants/links';
import { surveyTexts } from '@/constants/texts/surveys';
import { useCheckedForm, type CheckedForm } from '@/hooks/useCheckedForm';
import { useIsLocked } from '@/hooks/useFormScreen';
import { useRead } from '@/hooks/useRead';
import { useSignInOnTheWay } from '@/hooks/useSignInOnTheWay';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { answersSchema, blankAnswers, type Answers } from '@/lib/rules/surveys/answers';
import { isOpen, type Survey } from '@/lib/rules/surveys/survey';
import { selectUserId } from '@/store/account/slice';
import { clockTicked, selectNow } from '@/store/core/clock';
import { itemRead } from '@/store/core/collections/items';
import { myResponseSource, respond } from '@/store/responses/actions';

type SurveyForm = {
  form: CheckedForm<Answers>;
  step: 'filling' | 'backFromSignIn' | 'thanked';
  /** The answers of hers that the server holds. */
  counted?: Answers;
  submit: () => unknown;
};

export function useSurveyForm(survey: Survey): SurveyForm {
  const { dispatch, getState } = useAppStore();
  const userId = useAppSelector(selectUserId);
  const link = links.survey(survey.id);
  const [step, setStep] = useState<SurveyForm['step']>('filling');
  const signInFirst = useSignInOnTheWay(link, () => setStep('backFromSignIn'));
  const form = useCheckedForm(answersSchema(survey.questions), {
    defaultValues: blankAnswers(survey.questions),
    draftKey: link,
  });

  useRead(itemRead(myResponseSource(userId ?? ''), survey.id), { isWanted: userId !== null });
  const response = useAppSelector((state) => state.responses.items[survey.id]);
  const hasResponded = response !== undefined;
  const discardDraft = useEffectEvent(form.discardDraft);
  useEffect(() => {
    if (hasResponded) discardDraft();
  }, [hasResponded]);

  async function send(answers: Answers): Promise<void> {
    if (Object.keys(answers).length === 0) return form.setError('root', { message: surveyTexts.nothingAnswered });
    if (!userId) return signInFirst();
    const isCounted = await dispatch(respond(userId, survey.id, answers));
    if (!isCounted) return;
    setStep('thanked');
    announce(surveyTexts.thanksHelp);
  }

  function submit(): unknown {
    // The deadline may have passed since the clock last ticked.
    dispatch(clockTicked(Date.now()));
    if (isOpen(survey, selectNow(getState()))) return form.submit(send);
    return form.attempt(() => form.setError('root', { message: surveyTexts.closed }));
  }

  // While a submit is under way, it is not yet known whether the response is this one or an earlier one.
  const isSending = useIsLocked();
  return { form, step, submit, counted: response && !isSending ? Object.fromEntries(response.answers) : undefined };
}

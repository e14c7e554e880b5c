import { useMemo, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { links } from '@/constants/links';
import { surveyTexts } from '@/constants/texts/surveys';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useClock } from '@/hooks/useClock';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useRead } from '@/hooks/useRead';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useUnsavedWork } from '@/hooks/useUnsavedWork';
import { useUser } from '@/hooks/useUser';
import { announce } from '@/lib/device/announce';
import { answersSchema, blankAnswers, type Answers } from '@/lib/rules/surveys/answers';
import { surveyCaption, surveyDeadline } from '@/lib/rules/surveys/labels';
import { isOpen, type Survey } from '@/lib/rules/surveys/survey';
import { myResponseSource, respond } from '@/store/responses/actions';
import { itemRead } from '@/store/core/collections/items';
import { resultsSource } from '@/store/surveys/sources';
import { FormEnd } from '../form/FormEnd';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { QuestionField } from './QuestionField';
import { SurveyResults } from './SurveyResults';

function Outcome({ survey }: { survey: Survey }): ReactElement {
  const asOf = useAppSelector((state) => state.surveys.checkedAt[survey.id]);
  return (
    <>
      <Callout icon="lock" tone="muted" text={surveyTexts.closed} />
      {survey.resultsPublic ? (
        <SurveyResults source={resultsSource} surveyId={survey.id} asOf={asOf} />
      ) : (
        <Callout icon="eye-off" tone="muted" text={surveyTexts.resultsPrivate} />
      )}
    </>
  );
}

export function SurveyDetail({ survey, onDone }: { survey: Survey; onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const user = useUser();
  const [isThanked, setIsThanked] = useState(false);
  const { deadline, isClosed } = useClock((now) => ({
    deadline: surveyDeadline(survey, now),
    isClosed: !isOpen(survey, now),
  }));

  useRead(itemRead(myResponseSource(user?.id ?? ''), survey.id), { isWanted: user !== null });
  const response = useAppSelector((state) => state.responses.items[survey.id]);
  const values = useMemo(
    () => ({ ...blankAnswers(survey.questions), ...Object.fromEntries(response?.answers ?? []) }),
    [survey, response],
  );
  const form = useCheckedForm(answersSchema(survey.questions), { values });
  // What she has typed does not vanish at the deadline.
  const isFillingIn = !response && (!isClosed || form.isDirty);
  useUnsavedWork(isFillingIn && form.isDirty);

  async function send(userId: string, answers: Answers): Promise<void> {
    if (Object.keys(answers).length === 0) return form.setError('root', { message: surveyTexts.nothingAnswered });
    const isCounted = await dispatch(respond(userId, survey.id, answers));
    setIsThanked(isCounted);
    announce(isCounted ? surveyTexts.thanksHelp : surveyTexts.alreadyResponded);
  }

  if (isThanked && response) {
    return (
      <Notice icon="check-circle" tone="good" title={surveyTexts.thanks} help={surveyTexts.thanksHelp}>
        <Button label={surveyTexts.done} onPress={onDone} />
      </Notice>
    );
  }
  return (
    <FormProvider {...form}>
      <Headline
        pills={<Pill text={deadline} fill={isClosed ? 'muted' : 'good'} />}
        title={survey.title}
        caption={surveyCaption(survey)}
        text={survey.description}
      />
      {isClosed && <Outcome survey={survey} />}
      {response && <Callout icon="check-circle" tone="good" text={surveyTexts.alreadyResponded} />}
      {(response || isFillingIn) &&
        survey.questions.map((question) => (
          <QuestionField key={question.id} question={question} isReadOnly={!isFillingIn} />
        ))}
      {isFillingIn && (
        <FormEnd isLong note={!user && surveyTexts.signInNote}>
          <Button
            label={surveyTexts.submit}
            onPress={() => (user ? form.submit((answers) => send(user.id, answers)) : openLink(links.signIn))}
          />
        </FormEnd>
      )}
    </FormProvider>
  );
}

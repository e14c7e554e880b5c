import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { surveyTexts } from '@/constants/texts/surveys';
import { useClearMark } from '@/hooks/useClearMark';
import { useClock } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { surveyRevision } from '@/lib/rules/revisions';
import { surveyCaption, surveyDeadline } from '@/lib/rules/surveys/labels';
import { isOpen, type Survey } from '@/lib/rules/surveys/survey';
import { resultsSource } from '@/store/surveys/sources';
import { FormEnd } from '../form/FormEnd';
import { InView } from '../form/InView';
import { PrivacyLink } from '../pages/PrivacyLink';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Caption } from '../ui/Caption';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { QuestionField } from './QuestionField';
import { SurveyPreview } from './SurveyPreview';
import { SurveyResults } from './SurveyResults';
import { useSurveyForm } from './useSurveyForm';

function Outcome({ survey }: { survey: Survey }): ReactElement {
  const asOf = useAppSelector((state) => state.surveys.checkedAt[survey.id]);
  return survey.resultsPublic ? (
    <SurveyResults source={resultsSource} surveyId={survey.id} asOf={asOf} />
  ) : (
    <Callout icon="eye-off" tone="muted" text={surveyTexts.resultsPrivate} />
  );
}

export function SurveyDetail({ survey, onDone }: { survey: Survey; onDone: () => void }): ReactElement {
  const user = useUser();
  const { form, step, counted, submit } = useSurveyForm(survey);
  const { deadline, isClosed } = useClock((now) => ({
    deadline: surveyDeadline(survey, now),
    isClosed: !isOpen(survey, now),
  }));
  useClearMark(surveyRevision(survey));
  // What she has typed does not vanish at the deadline, and comes before the results.
  const isFillingIn = !counted && (!isClosed || form.isDirty);

  if (step === 'thanked') {
    return (
      <Notice icon="check-circle" tone="good" title={surveyTexts.thanks} help={surveyTexts.thanksHelp}>
        <Button label={surveyTexts.done} onPress={onDone} />
      </Notice>
    );
  }
  return (
    <>
      {(isClosed || counted) && (
        <InView spoken={counted ? surveyTexts.alreadyResponded : isFillingIn && surveyTexts.closed}>
          {isClosed && <Callout icon="lock" tone={isFillingIn ? 'warning' : 'muted'} text={surveyTexts.closed} />}
          {counted && <Callout icon="check-circle" tone="good" text={surveyTexts.alreadyResponded} />}
          <Caption text={counted ? !isClosed && surveyTexts.earlierAnswers : isFillingIn && surveyTexts.notSent} />
        </InView>
      )}
      <Headline
        pills={<Pill text={deadline} fill={isClosed ? 'muted' : 'good'} />}
        title={survey.title}
        caption={surveyCaption(survey)}
        townText={survey.description}
      />
      {isFillingIn && (
        <FormProvider {...form}>
          {survey.questions.map((question) => (
            <QuestionField key={question.id} question={question} />
          ))}
          {step === 'backFromSignIn' && !isClosed && (
            <InView spoken={surveyTexts.pressSubmit}>
              <Callout icon="info" tone="info" text={surveyTexts.pressSubmit} />
            </InView>
          )}
          <FormEnd isLong note={!user && !isClosed && surveyTexts.signInNote}>
            <Button label={surveyTexts.submit} onPress={submit} />
          </FormEnd>
          <PrivacyLink />
        </FormProvider>
      )}
      {isClosed && <Outcome survey={survey} />}
      {counted && isClosed && <Section title={surveyTexts.yourAnswers} />}
      {counted && <SurveyPreview questions={survey.questions} answers={counted} />}
    </>
  );
}

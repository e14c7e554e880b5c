import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { blankAnswers, type Answers } from '@/lib/rules/surveys/answers';
import type { Question } from '@/lib/rules/surveys/survey';
import { QuestionField } from './QuestionField';

/** The questions as residents get them, read-only: blank, or with the answers that were given. */
export function SurveyPreview({ questions, answers }: { questions: Question[]; answers?: Answers }): ReactElement {
  const form = useForm({ values: { ...blankAnswers(questions), ...answers } });
  return (
    <FormProvider {...form}>
      {questions.map((question) => (
        <QuestionField key={question.id} question={question} isReadOnly />
      ))}
    </FormProvider>
  );
}

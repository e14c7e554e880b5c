import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { draftOf } from '@/lib/rules/staff/drafts';
import { blankAnswers } from '@/lib/rules/surveys/answers';
import type { Question } from '@/lib/rules/surveys/survey';
import { QuestionField } from '../surveys/QuestionField';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';

/** The residents' own fields, to try out. The answers go nowhere. */
export function QuestionsPreview({ questions }: { questions: Question[] }): ReactElement {
  const form = useForm({ values: blankAnswers(questions) });
  return (
    <FormProvider {...form}>
      {questions.map((question) => (
        <QuestionField key={question.id} question={question} isReadOnly={false} />
      ))}
    </FormProvider>
  );
}

/** The survey in the form around it, as residents will see it. */
export function SurveyPreview(): ReactElement {
  const { title, description, questions } = draftOf('surveys', useWatch());
  return (
    <Card className="gap-5 p-3.5">
      <Headline title={title} townText={description} />
      <QuestionsPreview questions={questions} />
    </Card>
  );
}

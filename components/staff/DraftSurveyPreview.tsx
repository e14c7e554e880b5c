import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { staffTexts } from '@/constants/texts/staff';
import { draftOf } from '@/lib/rules/staff/drafts';
import { SurveyPreview } from '../surveys/SurveyPreview';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';

/** The survey in the form around it, as residents will see it. */
export function DraftSurveyPreview(): ReactElement {
  const { title, description, questions } = draftOf('surveys', useWatch());
  return (
    <Card className="gap-5 p-3.5">
      <Headline title={title || staffTexts.views.preview} townText={description} />
      <SurveyPreview questions={questions} />
    </Card>
  );
}

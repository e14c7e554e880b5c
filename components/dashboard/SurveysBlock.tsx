import { memo, type ReactElement } from 'react';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { useCollection } from '@/hooks/useCollection';
import { listed } from '@/lib/rules/listing';
import { openSurveys } from '@/lib/rules/surveys/listings';
import { surveys } from '@/store/surveys/slice';
import { SurveyCard } from '../surveys/SurveyCard';
import { Card } from '../ui/Card';
import { Block } from './Block';

export const SurveysBlock = memo(function SurveysBlock(): ReactElement {
  const open = useCollection(surveys, (saved, now) => listed(openSurveys, saved, now));
  return (
    <Block
      topic="surveys"
      isEmpty={open.length === 0}
      title={open.length > 1 ? dashboardTexts.surveys.titleOfSeveral : undefined}
    >
      {open.map((survey) => (
        <Card key={survey.id}>
          <SurveyCard survey={survey} />
        </Card>
      ))}
    </Block>
  );
});

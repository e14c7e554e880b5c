import type { ReactElement } from 'react';
import { Headline } from '@/components/ui/Headline';
import { surveyTexts } from '@/constants/texts/surveys';
import { fullMoment } from '@/lib/rules/timeLabels';
import { surveySource } from '@/store/content/sources';
import type { RouteParams } from '../navigation/routes';
import { ItemScreen } from '../navigation/Screen';

export const SurveyScreen = ({ id }: RouteParams): ReactElement => (
  <ItemScreen title={surveyTexts.title} source={surveySource} id={id}>
    {(survey) => <Headline title={survey.title} caption={fullMoment(survey.closesAt)} text={survey.description} />}
  </ItemScreen>
);

import type { ReactElement } from 'react';
import { ListedSurvey } from '@/components/surveys/ListedSurvey';
import { surveyTexts } from '@/constants/texts/surveys';
import { useChainedLists } from '@/hooks/useList';
import { surveyLists } from '@/store/surveys/sources';
import { ListScreen } from '../navigation/ListScreen';

export function SurveysScreen(): ReactElement {
  const list = useChainedLists(surveyLists.open, surveyLists.closed);
  return (
    <ListScreen
      title={surveyTexts.listTitle}
      list={list}
      renderRow={(survey) => <ListedSurvey survey={survey} />}
      empty={{ icon: 'bar-chart-2', title: surveyTexts.none }}
    />
  );
}

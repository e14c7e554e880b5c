import type { ReactElement } from 'react';
import { SurveyCard } from '@/components/surveys/SurveyCard';
import { ListView } from '@/components/ui/ListView';
import { surveyTexts } from '@/constants/texts/surveys';
import { useChainedLists } from '@/hooks/useList';
import { surveyLists } from '@/store/content/sources';
import { Screen } from '../navigation/Screen';

export function SurveysScreen(): ReactElement {
  const list = useChainedLists(surveyLists.open, surveyLists.closed);
  return (
    <Screen title={surveyTexts.listTitle} onRefresh={list.refresh}>
      <ListView
        list={list}
        renderRow={(survey) => <SurveyCard survey={survey} />}
        empty={{ icon: 'bar-chart-2', title: surveyTexts.none }}
      />
    </Screen>
  );
}

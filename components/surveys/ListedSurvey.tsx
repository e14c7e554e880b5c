import type { ReactElement } from 'react';
import { surveyTexts } from '@/constants/texts/surveys';
import { useClock } from '@/hooks/useClock';
import { useRead } from '@/hooks/useRead';
import { useAppSelector } from '@/hooks/useStore';
import { resultsSummary } from '@/lib/rules/surveys/results';
import { isOpen, type SurveySummary } from '@/lib/rules/surveys/survey';
import { itemRead } from '@/store/core/collections/items';
import { resultsSource } from '@/store/surveys/sources';
import { SurveyCard } from './SurveyCard';

/** A closed survey's totals no longer change, so they are fetched once, and never hold up the list. */
export function ListedSurvey({ survey }: { survey: SurveySummary }): ReactElement {
  const isClosed = !useClock((now) => isOpen(survey, now));
  const results = useAppSelector((state) => state.results.items[survey.id]);
  const checkedAt = useAppSelector((state) => state.surveys.checkedAt[survey.id]);
  useRead(itemRead(resultsSource, survey.id), {
    isWanted: isClosed && survey.resultsPublic && !results,
    trigger: checkedAt,
  });
  const summary = survey.resultsPublic ? results && resultsSummary(results) : surveyTexts.resultsPrivate;
  return <SurveyCard survey={survey} summary={isClosed ? summary : undefined} />;
}

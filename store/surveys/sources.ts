import { fetchResults } from '@/lib/queries/responses';
import { fetchClosedSurveys, fetchOpenSurveys, fetchSurvey } from '@/lib/queries/surveys';
import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import { results, surveys } from './slice';

export const surveySource = { collection: surveys, fetch: fetchSurvey };

export const resultsSource = { collection: results, fetch: fetchResults };

export const surveyLists = {
  open: { collection: surveys, listing: openSurveys, fetch: fetchOpenSurveys },
  closed: { collection: surveys, listing: closedSurveys, fetch: fetchClosedSurveys },
};

import { fetchResults } from '@/lib/queries/responses';
import { fetchClosedSurveys, fetchOpenSurveys, fetchSurvey, type ClosedSurvey } from '@/lib/queries/surveys';
import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import type { SurveySummary } from '@/lib/rules/surveys/survey';
import type { ListSource } from '../core/collections/lists';
import { results, surveys } from './slice';

export const surveySource = { collection: surveys, fetch: fetchSurvey };

export const resultsSource = { collection: results, fetch: fetchResults };

const closed: ListSource<SurveySummary, ClosedSurvey> = {
  collection: surveys,
  listing: closedSurveys,
  fetch: fetchClosedSurveys,
  alsoApply:
    ({ serverTime, items }) =>
    (dispatch) => {
      dispatch(
        results.delivered({
          serverTime,
          items: items.flatMap((survey) => survey.results ?? []),
          // Totals that the server no longer has ready may have changed, or have been made private.
          withdrawnIds: items.filter((survey) => !survey.results).map(({ id }) => id),
        }),
      );
    },
};

export const surveyLists = { open: { collection: surveys, listing: openSurveys, fetch: fetchOpenSurveys }, closed };

import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import { allResults, resultsSchema } from '@/lib/rules/surveys/results';
import { surveySchema } from '@/lib/rules/surveys/survey';
import { createPersistedCollection } from '../core/collections/createCollection';

export const surveys = createPersistedCollection('surveys', {
  schema: surveySchema,
  keptLists: [openSurveys, closedSurveys],
});

export const results = createPersistedCollection('results', { schema: resultsSchema, keptLists: [allResults] });

export const surveySlices = { surveys, results };

import { closedSurveys, openSurveys } from '@/lib/rules/surveys/listings';
import { allResults, resultsSchema } from '@/lib/rules/surveys/results';
import { surveySchema, surveySummarySchema } from '@/lib/rules/surveys/survey';
import { createPersistedCollection } from '../core/collections/createCollection';
import { fromVersion1 } from '../core/collections/fromVersion1';

const addedFields = ({ questions }: { questions: unknown[] }): object => ({
  publishedAt: 0,
  updatedAt: 0,
  questionCount: questions.length,
});

export const surveys = createPersistedCollection('surveys', {
  schema: surveySummarySchema,
  details: { schema: surveySchema, field: 'questions' },
  keptLists: [openSurveys, closedSurveys],
  version: 2,
  migrations: { 2: fromVersion1({ addedFields, wholeListKey: openSurveys.key }) },
});

export const results = createPersistedCollection('results', { schema: resultsSchema, keptLists: [allResults] });

export const surveySlices = { surveys, results };

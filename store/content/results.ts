import { allResults, resultsSchema } from '@/lib/rules/surveys/results';
import { createSavedCollection } from '../collections/createCollection';

export const results = createSavedCollection('results', () => ({ schema: resultsSchema, keptLists: [allResults] }));

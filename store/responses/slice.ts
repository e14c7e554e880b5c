import { myResponses, responseSchema } from '@/lib/rules/surveys/answers';
import { privateDataWiped } from '../account/slice';
import { createPersistedCollection } from '../core/collections/createCollection';

export const responses = createPersistedCollection('responses', { schema: responseSchema, keptLists: [myResponses] }, [
  privateDataWiped.type,
]);

export const responseSlices = { responses };

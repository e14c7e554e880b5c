import { staffItemSchema, staffListing, type Editable } from '@/lib/rules/staff/staffItem';
import type { Comment, Results } from '@/lib/rules/surveys/results';
import { topics } from '@/lib/rules/topics';
import { privateDataWiped, staffDataWiped } from '../account/slice';
import { createCollection, createPersistedCollection } from '../core/collections/createCollection';

const emptiedBy = [privateDataWiped.type, staffDataWiped.type];

export const staffItems = createPersistedCollection(
  'staffItems',
  { schema: staffItemSchema, keptLists: topics.map(staffListing) },
  emptiedBy,
);

// Other people's data, and unpublished text, is held in memory only.
export const editables = createCollection<Editable>('editables', emptiedBy);
export const staffResults = createCollection<Results>('staffResults', emptiedBy);
export const comments = createCollection<Comment>('comments', emptiedBy);

export const staffSlices = { staffItems, editables, staffResults, comments };

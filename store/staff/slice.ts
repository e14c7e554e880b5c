import { liveStaffListing, otherStaffListing, staffItemSchema, type Editable } from '@/lib/rules/staff/staffItem';
import type { Comment, Results } from '@/lib/rules/surveys/results';
import { topics } from '@/lib/rules/topics';
import { privateDataWiped, staffDataWiped } from '../account/slice';
import { createCollection, createPersistedCollection } from '../core/collections/createCollection';

const emptiedBy = [privateDataWiped.type, staffDataWiped.type];

// Version 1 kept only a row's title, status and last change.
const withoutDetails = { severity: null, place: null, startsAt: null, endsAt: null, liveOrder: null };

const toVersion2 = (previous: { items: Record<string, object> }): object => ({
  ...previous,
  items: Object.fromEntries(Object.entries(previous.items).map(([id, item]) => [id, { ...withoutDetails, ...item }])),
});

export const staffItems = createPersistedCollection(
  'staffItems',
  {
    schema: staffItemSchema,
    keptLists: [...topics.map(liveStaffListing), ...topics.map(otherStaffListing)],
    version: 2,
    migrations: { 2: toVersion2 },
  },
  emptiedBy,
);

// Other people's data, and what colleagues have not published, is held in memory only.
export const editables = createCollection<Editable>('editables', emptiedBy);
export const staffResults = createCollection<Results>('staffResults', emptiedBy);
export const comments = createCollection<Comment>('comments', emptiedBy);

export const staffSlices = { staffItems, editables, staffResults, comments };

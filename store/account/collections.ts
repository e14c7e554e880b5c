import { myReports } from '@/lib/rules/reports/listings';
import { reportSchema, type Report } from '@/lib/rules/reports/report';
import { staffItemSchema, staffListing, type Editable, type StaffItem } from '@/lib/rules/staff/staffItem';
import { myResponses, responseSchema, type SurveyResponse } from '@/lib/rules/surveys/answers';
import type { Comment, Results } from '@/lib/rules/surveys/results';
import { topics } from '@/lib/rules/topics';
import { createCollection, createSavedCollection } from '../collections/createCollection';
import type { CollectionState } from '../collections/state';
import { privateDataWiped, staffDataWiped } from './slice';

export type PrivateState = {
  reports: CollectionState<Report>;
  responses: CollectionState<SurveyResponse>;
  inbox: CollectionState<Report>;
  staffItems: CollectionState<StaffItem>;
  editables: CollectionState<Editable>;
  staffResults: CollectionState<Results>;
  comments: CollectionState<Comment>;
};

const emptiedBy = [privateDataWiped.type];
const staffOnly = [...emptiedBy, staffDataWiped.type];

export const reports = createSavedCollection(
  'reports',
  () => ({ schema: reportSchema, keptLists: [myReports] }),
  emptiedBy,
);
export const responses = createSavedCollection(
  'responses',
  () => ({ schema: responseSchema, keptLists: [myResponses] }),
  emptiedBy,
);

export const staffItems = createSavedCollection(
  'staffItems',
  () => ({ schema: staffItemSchema, keptLists: topics.map(staffListing) }),
  staffOnly,
);

// Other people's data, and unpublished text, is held in memory only.
export const inbox = createCollection<Report>('inbox', staffOnly);
export const editables = createCollection<Editable>('editables', staffOnly);
export const staffResults = createCollection<Results>('staffResults', staffOnly);
export const comments = createCollection<Comment>('comments', staffOnly);

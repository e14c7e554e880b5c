import { logError } from '@/lib/device/log';
import { sendDueNotifications } from '@/lib/queries/push';
import { fetchComments, fetchResults } from '@/lib/queries/responses';
import {
  fetchEditable,
  fetchLiveStaffItems,
  fetchOtherStaffItems,
  removeDraft,
  sendChange,
  type Change,
} from '@/lib/queries/staff';
import { removeDroppedPictures } from '@/lib/queries/staffPictures';
import type { Page, Timed } from '@/lib/rules/listing';
import {
  liveStaffListing,
  otherStaffListing,
  type Editable,
  type StaffItem,
  type Subject,
} from '@/lib/rules/staff/staffItem';
import { commentListing, type Comment, type Results } from '@/lib/rules/surveys/results';
import type { Topic } from '@/lib/rules/topics';
import { comments, editables, staffItems, staffResults } from './slice';
import { writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import { dashboardRead } from '../dashboard/read';
import { reload } from '../core/reads/load';
import type { Thunk } from '../types';

/** The live items, and then all others. */
export const staffLists = (ownerId: string, topic: Topic): [ListSource<StaffItem>, ListSource<StaffItem>] => [
  {
    collection: staffItems,
    ownerId,
    listing: liveStaffListing(topic),
    fetch: (after) => fetchLiveStaffItems(ownerId, topic, after),
  },
  {
    collection: staffItems,
    ownerId,
    listing: otherStaffListing(topic),
    fetch: (after) => fetchOtherStaffItems(ownerId, topic, after),
  },
];

export const commentList = (ownerId: string, surveyId: string): ListSource<Comment> => ({
  collection: comments,
  listing: commentListing(surveyId),
  ownerId,
  fetch: (after) => fetchComments(ownerId, surveyId, after),
});

export const editableSource = (ownerId: string, subject: Subject): ItemSource<Editable> => ({
  collection: editables,
  ownerId,
  fetch: (id) => fetchEditable(ownerId, subject, id),
});

export const staffResultsSource = (ownerId: string): ItemSource<Results> => ({
  collection: staffResults,
  ownerId,
  fetch: (id) => fetchResults(id, ownerId),
});

type Written = Thunk<Promise<Editable | undefined>>;

const write =
  (userId: string, subject: Subject, id: string, send: () => Promise<Timed<Page<Editable>>>): Written =>
  async (dispatch) => {
    const saved = await dispatch(writeItem(editableSource(userId, subject), id, send));
    void sendDueNotifications();
    void dispatch(reload(dashboardRead));
    removeDroppedPictures(userId).catch((error) => logError('remove dropped pictures', error));
    return saved;
  };

export const saveContent = <Kind extends Subject>(userId: string, change: Change<Kind>): Written =>
  write(userId, change.subject, change.id, () => sendChange(userId, change));

export const deleteDraft = (userId: string, subject: Subject, seen: Editable): Written =>
  write(userId, subject, seen.id, () => removeDraft(userId, subject, seen));

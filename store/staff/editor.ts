import { sendDueNotifications } from '@/lib/queries/push';
import { fetchComments, fetchResults } from '@/lib/queries/responses';
import {
  fetchEditable,
  fetchStaffItems,
  removeDraft,
  sendAlertUpdate,
  sendChange,
  type Change,
} from '@/lib/queries/staff';
import { removeDroppedPictures } from '@/lib/queries/staffPictures';
import type { Page, Timed } from '@/lib/rules/listing';
import { staffListing, type Editable, type StaffItem, type Subject } from '@/lib/rules/staff/staffItem';
import { commentListing, type Comment, type Results } from '@/lib/rules/surveys/results';
import type { Topic } from '@/lib/rules/topics';
import { comments, editables, staffItems, staffResults } from './slice';
import { writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import { dashboardRead } from '../dashboard/read';
import { reload } from '../core/reads/load';
import type { Thunk } from '../types';

export const staffList = (ownerId: string, topic: Topic): ListSource<StaffItem> => ({
  collection: staffItems,
  listing: staffListing(topic),
  ownerId,
  fetch: (after) => fetchStaffItems(ownerId, topic, after),
});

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

const write =
  (userId: string, subject: Subject, id: string, send: () => Promise<Timed<Page<Editable>>>): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(writeItem(editableSource(userId, subject), id, send));
    void sendDueNotifications();
    void dispatch(reload(dashboardRead));
    void Promise.allSettled([removeDroppedPictures(userId)]);
  };

export const saveContent = (userId: string, change: Change): Thunk<Promise<void>> =>
  write(userId, change.subject, change.id, () => sendChange(userId, change));

export const updateAlert = (userId: string, alert: Editable, status: string, note: string): Thunk<Promise<void>> =>
  write(userId, 'alerts', alert.id, () => sendAlertUpdate(userId, alert, status, note));

export const deleteDraft = (userId: string, subject: Subject, id: string): Thunk<Promise<void>> =>
  write(userId, subject, id, () => removeDraft(userId, subject, id));

import { fetchMyReport, fetchMyReports } from '@/lib/queries/reports';
import { myReports } from '@/lib/rules/reports/listings';
import type { Report } from '@/lib/rules/reports/report';
import { selectUserId } from '../account/slice';
import type { ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import { draftDiscarded, selectDraftsOf } from '../drafts/slice';
import type { Thunk } from '../types';
import { reports } from './slice';

export const myReportList = (ownerId: string): ListSource<Report> => ({
  collection: reports,
  listing: myReports,
  ownerId,
  fetch: (after) => fetchMyReports(ownerId, after),
});

export const myReportSource = (ownerId: string): ItemSource<Report> => ({
  collection: reports,
  ownerId,
  fetch: (id) => fetchMyReport(ownerId, id),
});

/** For a form whose report is gone. Nothing could open its drafts again. */
export const discardDraftsOf =
  (form: string): Thunk =>
  (dispatch, getState) => {
    for (const { id, key } of selectDraftsOf(getState(), selectUserId(getState())))
      if (key === form) dispatch(draftDiscarded(id));
  };

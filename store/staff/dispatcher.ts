import { sendDueNotifications } from '@/lib/queries/push';
import { fetchInbox, fetchInboxReport, sendAnswer } from '@/lib/queries/reports';
import { closedReports, openReports } from '@/lib/rules/reports/listings';
import type { Report } from '@/lib/rules/reports/report';
import { inbox } from '../account/collections';
import { writeItem, type ItemSource } from '../collections/items';
import type { ListSource } from '../collections/lists';
import type { Thunk } from '../types';

export const inboxList = (ownerId: string, which: 'open' | 'closed'): ListSource<Report> => ({
  collection: inbox,
  listing: which === 'open' ? openReports : closedReports,
  ownerId,
  fetch: (after) => fetchInbox(ownerId, which === 'open', after),
});

export const inboxSource = (ownerId: string): ItemSource<Report> => ({
  collection: inbox,
  ownerId,
  fetch: (id) => fetchInboxReport(ownerId, id),
});

export const answerReport =
  (userId: string, report: Report, status: string, reply: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(writeItem(inboxSource(userId), report.id, () => sendAnswer(userId, report, status, reply)));
    void sendDueNotifications();
  };

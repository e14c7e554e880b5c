import { sendDueNotifications } from '@/lib/queries/push';
import { fetchInbox, fetchInboxReport, sendReply } from '@/lib/queries/reports';
import { closedReports, openReports } from '@/lib/rules/reports/listings';
import type { Report } from '@/lib/rules/reports/report';
import { inbox } from './slice';
import { writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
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

export const replyToReport =
  (userId: string, report: Report, status: string, reply: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(writeItem(inboxSource(userId), report.id, () => sendReply(userId, report, status, reply)));
    void sendDueNotifications();
  };

import { sendDueNotifications } from '@/lib/queries/push';
import { fetchInbox, fetchInboxReport, fetchOpenCount, sendUpdate } from '@/lib/queries/reports';
import type { NewUpdate } from '@/lib/rules/reports/update';
import { inboxListing, type InboxFilter, type InboxReport } from '@/lib/rules/reports/listings';
import type { Report } from '@/lib/rules/reports/report';
import { writeItem, type ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
import type { Read } from '../core/reads/load';
import type { Thunk } from '../types';
import { inbox, inboxMatches, openReportsCounted } from './slice';

export const inboxList = (ownerId: string, filter: InboxFilter): ListSource<InboxReport> => ({
  collection: filter.search ? inboxMatches : inbox,
  listing: inboxListing(filter),
  ownerId,
  async fetch(after) {
    const page = await fetchInbox(ownerId, filter, after);
    const searchId = filter.search?.id;
    return searchId ? { ...page, items: page.items.map((report) => ({ ...report, searchId })) } : page;
  },
});

export const inboxSource = (ownerId: string): ItemSource<InboxReport> => ({
  collection: inbox,
  ownerId,
  fetch: (id) => fetchInboxReport(ownerId, id),
});

export const openCountRead = (ownerId: string): Read<{ count: number }> => ({
  key: `inbox/count/${ownerId}`,
  ownerId,
  fetch: async () => ({ count: await fetchOpenCount(ownerId) }),
  apply:
    ({ count }) =>
    (dispatch) =>
      void dispatch(openReportsCounted(count)),
});

/** Resolves to whether the report has left this inbox. */
export const postUpdate =
  (userId: string, report: Report, update: NewUpdate): Thunk<Promise<boolean>> =>
  async (dispatch) => {
    const saved = await dispatch(writeItem(inboxSource(userId), report.id, () => sendUpdate(userId, report, update)));
    void sendDueNotifications();
    return saved === undefined;
  };

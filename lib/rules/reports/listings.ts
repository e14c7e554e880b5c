import { latestFirst, type Listing } from '../listing';
import type { Report } from './report';
import { isOpen } from './transitions';

/** `id` stands for the text wherever it could be logged. */
type InboxSearch = { id: string; text: string };
export type InboxFilter = { status?: Report['status']; search?: InboxSearch };

/** Only the server can tell what a search matches, so each row remembers which one found it. */
export type InboxReport = Report & { searchId?: string };

const newestFirst = latestFirst<Report>((report) => report.createdAt);

export const myReports: Listing<Report> = { key: 'reports/mine', includes: () => true, compare: newestFirst };

export const inboxListing = ({ status, search }: InboxFilter): Listing<InboxReport> => ({
  key: ['inbox', status ?? 'all', search?.id].filter(Boolean).join('/'),
  includes: (report) => (!status || report.status === status) && report.searchId === search?.id,
  compare: (first, second) => Number(isOpen(second)) - Number(isOpen(first)) || newestFirst(first, second),
});

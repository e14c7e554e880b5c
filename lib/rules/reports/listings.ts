import { latestFirst, type Listing } from '../listing';
import type { Report } from './report';
import { isOpen } from './transitions';

const compare = latestFirst<Report>((report) => report.createdAt);

export const myReports: Listing<Report> = { key: 'reports/mine', includes: () => true, compare };
export const openReports: Listing<Report> = { key: 'inbox/open', includes: isOpen, compare };
export const closedReports: Listing<Report> = { key: 'inbox/closed', includes: (report) => !isOpen(report), compare };

import { latestFirst, type Listing } from '../listing';
import type { Report } from './report';
import { reportMoves } from './transitions';

const compare = latestFirst<Report>((report) => report.createdAt);
const isOpen = (report: Report): boolean => reportMoves[report.status].length > 0;

export const myReports: Listing<Report> = { key: 'reports/mine', includes: () => true, compare };
export const openReports: Listing<Report> = { key: 'inbox/open', includes: isOpen, compare };
export const closedReports: Listing<Report> = { key: 'inbox/closed', includes: (report) => !isOpen(report), compare };

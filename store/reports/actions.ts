import { fetchMyReport, fetchMyReports } from '@/lib/queries/reports';
import { myReports } from '@/lib/rules/reports/listings';
import type { Report } from '@/lib/rules/reports/report';
import type { ItemSource } from '../core/collections/items';
import type { ListSource } from '../core/collections/lists';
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

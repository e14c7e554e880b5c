import type { Page, Timed } from '@/lib/rules/listing';
import { reportSchema, type Report, type ReportFields } from '@/lib/rules/reports/report';
import { queryAs } from './clients/privateClient';
import { cursor, fetchPage, isoTime } from './pages';

type Reports = Promise<Timed<Page<Report>>>;

const fetchReports = (userId: string, sqlFunction: string, parameters: object, after?: Report): Reports =>
  fetchPage(
    reportSchema,
    sqlFunction,
    { ...parameters, ...cursor(after, (report) => report.createdAt) },
    queryAs(userId),
  );

export const fetchMyReports = (userId: string, after?: Report): Reports =>
  fetchReports(userId, 'my_reports', {}, after);

export const fetchMyReport = (userId: string, id: string): Reports =>
  fetchReports(userId, 'my_report', { item_id: id });

export const fetchInbox = (userId: string, isOpen: boolean, after?: Report): Reports =>
  fetchReports(userId, 'inbox', { is_open: isOpen }, after);

export const fetchInboxReport = (userId: string, id: string): Reports =>
  fetchReports(userId, 'inbox_report', { item_id: id });

/** Safe to repeat: it returns the report that has this id. */
export const fileReport = (userId: string, id: string, fields: ReportFields, photoKeys: string[]): Reports =>
  fetchReports(userId, 'file_report', { item_id: id, fields: { ...fields, photo_keys: photoKeys } });

export const updateReport = (userId: string, id: string, fields: ReportFields, photoKeys: string[]): Reports =>
  fetchReports(userId, 'edit_report', { item_id: id, fields: { ...fields, photo_keys: photoKeys } });

export const removeReport = (userId: string, id: string): Reports =>
  fetchReports(userId, 'delete_report', { item_id: id });

export const sendReply = (userId: string, seen: Report, status: string, reply: string): Reports =>
  fetchReports(userId, 'answer_report', {
    item_id: seen.id,
    new_status: status,
    new_reply: reply,
    seen_version: isoTime(seen.updatedAt),
  });

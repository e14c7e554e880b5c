import * as v from 'valibot';
import type { Page, Timed } from '@/lib/rules/listing';
import type { NewUpdate } from '@/lib/rules/reports/update';
import type { InboxFilter } from '@/lib/rules/reports/listings';
import { reportSchema, type Report, type ReportFields } from '@/lib/rules/reports/report';
import { isOpen } from '@/lib/rules/reports/transitions';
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

export const fetchInbox = (userId: string, { status, search }: InboxFilter, after?: Report): Reports =>
  fetchReports(
    userId,
    'inbox',
    { only_status: status, search: search?.text, after_open: after && isOpen(after) },
    after,
  );

export const fetchOpenCount = (userId: string): Promise<number> =>
  queryAs(userId)(v.number(), (client) => client.rpc('open_report_count'));

export const fetchInboxReport = (userId: string, id: string): Reports =>
  fetchReports(userId, 'inbox_report', { item_id: id });

/** Safe to repeat: it returns the report that has this id. */
export const fileReport = (userId: string, id: string, fields: ReportFields, photoKeys: string[]): Reports =>
  fetchReports(userId, 'file_report', { item_id: id, fields: { ...fields, photo_keys: photoKeys } });

export const updateReport = (userId: string, seen: Report, fields: ReportFields, photoKeys: string[]): Reports =>
  fetchReports(userId, 'edit_report', {
    item_id: seen.id,
    fields: { ...fields, photo_keys: photoKeys },
    seen_version: isoTime(seen.updatedAt),
  });

export const removeReport = (userId: string, id: string): Reports =>
  fetchReports(userId, 'delete_report', { item_id: id });

/** Safe to repeat with the same update id. It returns no report once that is handed on. */
export const sendUpdate = (userId: string, seen: Report, { id, status, reply, category }: NewUpdate): Reports =>
  fetchReports(userId, 'answer_report', {
    item_id: seen.id,
    update_id: id,
    new_status: status,
    new_category: category,
    new_reply: reply,
    seen_version: isoTime(seen.updatedAt),
  });

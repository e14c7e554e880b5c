import snakify from 'snakify-ts';
import type { Page, Timed } from '@/lib/rules/listing';
import { htmlOfMarkdown } from '@/lib/rules/richText/markdown';
import type { Draft } from '@/lib/rules/staff/drafts';
import {
  editableSchema,
  staffItemSchema,
  type Editable,
  type StaffItem,
  type Subject,
} from '@/lib/rules/staff/staffItem';
import type { Topic } from '@/lib/rules/topics';
import { queryAs } from './clients/privateClient';
import { cursor, fetchPage, isoTime } from './pages';
import { pictureUrl } from './pictures';

type Saved = Promise<Timed<Page<Editable>>>;

export type Change = { subject: Subject; id: string; fields: Draft; seenVersion: number | undefined };

const callAsEditor = (userId: string, sqlFunction: string, parameters: object): Saved =>
  fetchPage(editableSchema, sqlFunction, parameters, queryAs(userId));

// Every number in a draft is a time.
const columnsOf = (fields: Draft): Draft =>
  snakify({
    ...Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [name, typeof value === 'number' ? isoTime(value) : value]),
    ),
    ...(typeof fields.bodySource === 'string' && { bodyHtml: htmlOfMarkdown(fields.bodySource, pictureUrl('')) }),
  });

export const fetchStaffItems = (userId: string, topic: Topic, after?: StaffItem): Promise<Timed<Page<StaffItem>>> =>
  fetchPage(staffItemSchema, 'staff_items', { topic, ...cursor(after, (item) => item.updatedAt) }, queryAs(userId));

export const fetchEditable = (userId: string, subject: Subject, id: string): Saved =>
  subject === 'pages'
    ? callAsEditor(userId, 'staff_page', { page_slug: id })
    : callAsEditor(userId, 'staff_item', { topic: subject, item_id: id });

export function sendChange(userId: string, { subject, id, fields, seenVersion }: Change): Saved {
  const columns = columnsOf(fields);
  const version = { seen_version: seenVersion && isoTime(seenVersion) };
  return subject === 'pages'
    ? callAsEditor(userId, 'save_page', {
        page_slug: id,
        source: columns.body_source,
        html: columns.body_html,
        ...version,
      })
    : callAsEditor(userId, 'save_content', { topic: subject, item_id: id, fields: columns, ...version });
}

export const sendAlertUpdate = (userId: string, seen: Editable, status: string, note: string): Saved =>
  callAsEditor(userId, 'change_alert', {
    item_id: seen.id,
    new_status: status,
    new_note: note,
    seen_version: isoTime(seen.updatedAt),
  });

export const removeDraft = (userId: string, subject: Subject, id: string): Saved =>
  callAsEditor(userId, 'delete_draft', { topic: subject, item_id: id });

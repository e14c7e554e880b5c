import type { Page, Timed } from '@/lib/rules/listing';
import { changedFields } from '@/lib/rules/merge';
import { draftOf, notifies, type Drafts } from '@/lib/rules/staff/drafts';
import {
  editableSchema,
  staffItemSchema,
  type Editable,
  type StaffItem,
  type Subject,
} from '@/lib/rules/staff/staffItem';
import { commentSchema, type Comment } from '@/lib/rules/surveys/results';
import type { Topic } from '@/lib/rules/topics';
import { queryAs } from './clients/privateClient';
import { cursor, fetchPage, isoTime } from './pages';
import { bodyColumns, columnsOf } from './staffColumns';

const EXPORT_PAGE_SIZE = 200;

type Saved = Promise<Timed<Page<Editable>>>;
type Rows = Promise<Timed<Page<StaffItem>>>;

export type Change<Kind extends Subject> = {
  subject: Kind;
  id: string;
  draft: Drafts[Kind];
  /** The version that the editor changed. A new item has none. */
  seen: Editable | undefined;
  /** The same on every try of one save. */
  changeId?: string;
};

const callAsEditor = (userId: string, sqlFunction: string, parameters: object): Saved =>
  fetchPage(editableSchema, sqlFunction, parameters, queryAs(userId));

export const fetchLiveStaffItems = (userId: string, topic: Topic, after?: StaffItem): Rows =>
  fetchPage(
    staffItemSchema,
    'staff_live_items',
    { topic, after_order: after?.liveOrder, after_id: after?.id },
    queryAs(userId),
  );

export const fetchOtherStaffItems = (userId: string, topic: Topic, after?: StaffItem): Rows =>
  fetchPage(staffItemSchema, 'staff_items', { topic, ...cursor(after, (item) => item.updatedAt) }, queryAs(userId));

export const fetchEditable = (userId: string, subject: Subject, id: string): Saved =>
  subject === 'pages'
    ? callAsEditor(userId, 'staff_page', { page_slug: id })
    : callAsEditor(userId, 'staff_item', { topic: subject, item_id: id });

// Only what changed is sent, so the rest stays as it was stored, to the letter.
const changedColumns = <Kind extends Subject>({ subject, draft, seen }: Change<Kind>): object =>
  columnsOf(subject, changedFields(seen && draftOf(subject, seen), draft));

const contentCall = <Kind extends Topic>(change: Change<Kind>): [string, object] => [
  'save_content',
  { topic: change.subject, item_id: change.id, fields: changedColumns(change) },
];

const saveCalls: { [Kind in Subject]: (change: Change<Kind>) => [sqlFunction: string, parameters: object] } = {
  alerts: (change) => [
    'change_alert',
    {
      item_id: change.id,
      change_id: change.changeId,
      fields: changedColumns(change),
      note: change.draft.note,
      notify: notifies(change.draft, change.seen && draftOf('alerts', change.seen)),
    },
  ],
  events: contentCall,
  news: contentCall,
  surveys: contentCall,
  pages: ({ id, draft }) => {
    const { bodySource, bodyHtml } = bodyColumns(draft.body);
    return ['save_page', { page_slug: id, source: bodySource, html: bodyHtml }];
  },
};

export function sendChange<Kind extends Subject>(userId: string, change: Change<Kind>): Saved {
  const [sqlFunction, parameters] = saveCalls[change.subject](change);
  return callAsEditor(userId, sqlFunction, {
    ...parameters,
    seen_version: change.seen && isoTime(change.seen.updatedAt),
  });
}

export const removeDraft = (userId: string, subject: Subject, seen: Editable): Saved =>
  callAsEditor(userId, 'delete_draft', { topic: subject, item_id: seen.id, seen_version: isoTime(seen.updatedAt) });

export async function fetchAllComments(userId: string, surveyId: string): Promise<Comment[]> {
  const comments: Comment[] = [];
  for (let lastId: string | undefined, more = true; more;) {
    const parameters = { survey: surveyId, after_id: lastId, page_size: EXPORT_PAGE_SIZE };
    const page: Page<Comment> = await fetchPage(commentSchema, 'survey_comments', parameters, queryAs(userId));
    comments.push(...page.items);
    [lastId, more] = [page.ids.at(-1), page.more];
  }
  return comments;
}

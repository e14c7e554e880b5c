import * as v from 'valibot';
import { severities } from '../alerts/alert';
import { earliestFirst, latestFirst, type Listing } from '../listing';
import { topics, type Topic } from '../topics';
import { instant } from '../values';

export const contentStatus = v.picklist([
  'draft',
  'published',
  'archived',
  'active',
  'in_progress',
  'resolved',
  'open',
  'closed',
]);

const versioned = { id: v.string(), status: contentStatus, updatedAt: instant };

/** `updatedAt` is the version against which a save is checked. The form's schema reads the other fields. */
export const editableSchema = v.looseObject({
  ...versioned,
  timeline: v.optional(v.array(v.looseObject({ id: v.string(), note: v.nullable(v.string()), notified: v.boolean() }))),
});

/** A row of the editor's lists. */
export const staffItemSchema = v.object({
  ...versioned,
  topic: v.picklist(topics),
  title: v.string(),
  severity: v.nullable(v.picklist(severities)),
  /** An alert's area or an event's venue. */
  place: v.nullable(v.string()),
  /** A survey's opening, or the date of a news item. */
  startsAt: v.nullable(instant),
  endsAt: v.nullable(instant),
  /** Its place among the live items, or null if it is not one. */
  liveOrder: v.nullable(v.number()),
});

export type Editable = v.InferOutput<typeof editableSchema>;
export type StaffItem = v.InferOutput<typeof staffItemSchema>;
export type ContentStatus = StaffItem['status'];
/** What an editor can edit: the four topics, and static pages. */
export type Subject = Topic | 'pages';

export const liveStaffListing = (topic: Topic): Listing<StaffItem> => ({
  key: `staff/${topic}/live`,
  includes: (item) => item.topic === topic && item.liveOrder !== null,
  compare: earliestFirst((item) => item.liveOrder ?? 0),
});

export const otherStaffListing = (topic: Topic): Listing<StaffItem> => ({
  key: `staff/${topic}`,
  includes: (item) => item.topic === topic && item.liveOrder === null,
  compare: latestFirst((item) => item.updatedAt),
});

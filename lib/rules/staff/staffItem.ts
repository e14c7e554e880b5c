import * as v from 'valibot';
import { latestFirst, type Listing } from '../listing';
import { topics, type Topic } from '../topics';
import { instant } from '../values';

const status = v.picklist(['draft', 'published', 'archived', 'active', 'in_progress', 'resolved', 'open', 'closed']);

/** `updatedAt` is the version against which a save is checked. The form's schema reads the other fields. */
export const editableSchema = v.looseObject({ id: v.string(), status, updatedAt: instant });

export const staffItemSchema = v.object({ ...editableSchema.entries, topic: v.picklist(topics), title: v.string() });

export type Editable = v.InferOutput<typeof editableSchema>;
export type StaffItem = v.InferOutput<typeof staffItemSchema>;
export type ContentStatus = StaffItem['status'];
/** What an editor can edit: the four topics, and static pages. */
export type Subject = Topic | 'pages';

export const staffListing = (topic: Topic): Listing<StaffItem> => ({
  key: `staff/${topic}`,
  includes: (item) => item.topic === topic,
  compare: latestFirst((item) => item.updatedAt),
});

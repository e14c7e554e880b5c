import * as v from 'valibot';
import { instant } from '../values';

export const reportCategories = ['road', 'lighting', 'waste', 'greenery', 'other'] as const;

export const reportStatuses = ['submitted', 'accepted', 'in_progress', 'resolved', 'rejected'] as const;

const status = v.picklist(reportStatuses);
const category = v.fallback(v.picklist(reportCategories), 'other');

const updateSchema = v.object({
  status,
  reply: v.nullable(v.string()),
  /** The department that wrote it. */
  signature: v.string(),
  /** Set when the town corrected the category, and `handedTo` too if that changed the department. */
  newCategory: v.nullable(category),
  handedTo: v.nullable(v.string()),
  at: instant,
});

/** The part that the resident writes. */
export const reportFieldsSchema = v.object({
  category,
  description: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  address: v.nullable(v.string()),
});

export const reportSchema = v.object({
  ...reportFieldsSchema.entries,
  id: v.string(),
  number: v.string(),
  photoKeys: v.array(v.string()),
  department: v.string(),
  status,
  createdAt: instant,
  updatedAt: instant,
  /** Oldest first. */
  history: v.array(updateSchema),
});

export type ReportFields = v.InferOutput<typeof reportFieldsSchema>;
export type Report = v.InferOutput<typeof reportSchema>;
export type ReportUpdate = v.InferOutput<typeof updateSchema>;

export const photoKey = (ownerId: string, reportId: string, name: string): string =>
  `${ownerId}/${reportId}/${name}.jpg`;

export const photoName = (key: string): string => key.replace(/^.*\/|\.jpg$/g, '');

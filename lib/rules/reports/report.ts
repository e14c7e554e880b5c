import * as v from 'valibot';
import { instant } from '../values';

export const reportCategories = ['road', 'lighting', 'waste', 'greenery', 'other'] as const;

const status = v.picklist(['submitted', 'accepted', 'in_progress', 'resolved', 'rejected']);

/** The part that the resident writes. */
export const reportFieldsSchema = v.object({
  category: v.fallback(v.picklist(reportCategories), 'other'),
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
  history: v.array(v.object({ status, reply: v.nullable(v.string()), at: instant })),
});

export type ReportFields = v.InferOutput<typeof reportFieldsSchema>;
export type Report = v.InferOutput<typeof reportSchema>;
export type ReportUpdate = Report['history'][number];

export const photoKey = (ownerId: string, reportId: string, name: string): string =>
  `${ownerId}/${reportId}/${name}.jpg`;

import * as v from 'valibot';
import type { Revision } from '../marks';
import { instant } from '../values';

export const alertTypes = ['outage', 'fault', 'disruption', 'other'] as const;
/** Least serious first. */
export const severities = ['info', 'warning', 'critical'] as const;

const status = v.picklist(['active', 'in_progress', 'resolved']);

export const alertSchema = v.object({
  id: v.string(),
  type: v.fallback(v.picklist(alertTypes), 'other'),
  severity: v.picklist(severities),
  title: v.string(),
  description: v.string(),
  area: v.string(),
  startsAt: instant,
  expectedEndAt: v.nullable(instant),
  status,
  resolvedAt: v.nullable(instant),
  updatedAt: instant,
  /** Oldest first. */
  timeline: v.array(v.object({ status, note: v.nullable(v.string()), at: instant })),
});

export type Alert = v.InferOutput<typeof alertSchema>;

export const alertRevision = ({ id, timeline, updatedAt }: Alert): Revision => ({
  id,
  appearedAt: timeline[0]?.at ?? updatedAt,
  changedAt: Math.max(updatedAt, timeline.at(-1)?.at ?? 0),
});

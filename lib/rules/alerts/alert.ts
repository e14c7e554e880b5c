import * as v from 'valibot';
import type { Revision } from '../marks';
import { instant } from '../values';

export const alertTypes = ['outage', 'fault', 'disruption', 'other'] as const;
/** Least serious first. */
export const severities = ['info', 'warning', 'critical'] as const;

const status = v.picklist(['active', 'in_progress', 'resolved']);
const severity = v.picklist(severities);

type Change<Value> = { from: Value; to: Value };

const change = <Value>(
  value: v.GenericSchema<unknown, Value>,
): v.OptionalSchema<v.GenericSchema<unknown, Change<Value>>, undefined> =>
  v.optional(v.object({ from: value, to: value }) as v.GenericSchema<unknown, Change<Value>>);

const timelineEntrySchema = v.object({
  status,
  note: v.nullable(v.string()),
  at: instant,
  changes: v.nullish(
    v.object({
      severity: change(severity),
      area: change(v.string()),
      startsAt: change(instant),
      expectedEndAt: change(v.nullable(instant)),
    }),
    {},
  ),
});

const sentAlertSchema = v.object({
  id: v.string(),
  type: v.fallback(v.picklist(alertTypes), 'other'),
  severity,
  title: v.string(),
  description: v.string(),
  area: v.string(),
  startsAt: instant,
  expectedEndAt: v.nullable(instant),
  status,
  resolvedAt: v.nullable(instant),
  updatedAt: instant,
  /** Oldest first. */
  timeline: v.array(timelineEntrySchema),
});

export const alertSchema = v.pipe(
  sentAlertSchema,
  v.transform((alert) => {
    const noted = alert.timeline.findLast(({ note }) => note);
    return {
      ...alert,
      publishedAt: alert.timeline[0]?.at ?? alert.updatedAt,
      updatedAt: Math.max(alert.updatedAt, alert.timeline.at(-1)?.at ?? 0),
      latestNote: noted?.note ? { text: noted.note, at: noted.at, status: noted.status } : null,
    };
  }),
);

export type Alert = v.InferOutput<typeof alertSchema>;
export type AlertSummary = Omit<Alert, 'description' | 'timeline'>;
export type TimelineEntry = v.InferOutput<typeof timelineEntrySchema>;

export const alertRevision = ({ id, publishedAt, updatedAt }: AlertSummary): Revision => ({
  id,
  appearedAt: publishedAt,
  changedAt: updatedAt,
});

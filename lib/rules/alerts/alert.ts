import * as v from 'valibot';
import { digest, instant } from '../values';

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

export const timelineEntrySchema = v.object({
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

export const alertSummarySchema = v.object({
  id: v.string(),
  digest,
  type: v.fallback(v.picklist(alertTypes), 'other'),
  severity,
  title: v.string(),
  area: v.string(),
  startsAt: instant,
  expectedEndAt: v.nullable(instant),
  status,
  resolvedAt: v.nullable(instant),
  publishedAt: instant,
  /** Moves with a note too. */
  updatedAt: instant,
  latestNote: v.nullable(v.object({ text: v.string(), at: instant, status })),
});

export const alertSchema = v.object({
  ...alertSummarySchema.entries,
  description: v.string(),
  /** Oldest first. */
  timeline: v.array(timelineEntrySchema),
  /** Tells the server which description and entries are held, so that it sends only later ones. */
  textMark: v.optional(v.string()),
  /** Whether older entries were left out to fit the phone's storage. */
  isShortened: v.optional(v.boolean()),
});

/** The latest note. Once the alert is over, an earlier "leave now" must not read as its last word. */
export const standingNote = ({ status, latestNote }: AlertSummary): AlertSummary['latestNote'] =>
  status === 'resolved' && latestNote?.status !== 'resolved' ? null : latestNote;

export const withLastEntries = (alert: Alert, count: number): Alert =>
  alert.timeline.length > count ? { ...alert, timeline: alert.timeline.slice(-count), isShortened: true } : alert;

export type Alert = v.InferOutput<typeof alertSchema>;
export type AlertSummary = v.InferOutput<typeof alertSummarySchema>;
export type TimelineEntry = v.InferOutput<typeof timelineEntrySchema>;

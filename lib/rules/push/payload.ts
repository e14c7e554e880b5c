import * as v from 'valibot';
import { severities, type AlertSummary } from '../alerts/alert';
import { topics } from '../topics';
import { instant } from '../values';

export const payloadSchema = v.pipe(
  v.object({
    topic: v.picklist([...topics, 'reports']),
    itemId: v.pipe(v.string(), v.uuid()),
    title: v.string(),
    detail: v.nullish(v.string()),
    status: v.optional(v.string(), ''),
    /** Also true of a critical alert's all-clear, and of its lowering. */
    isCritical: v.optional(v.boolean(), false),
    at: instant,
    /** When the item changed, where that differs from when the notification was made. */
    version: v.optional(instant),
    severity: v.optional(v.picklist(severities)),
    note: v.nullish(v.string()),
    startsAt: v.optional(instant),
    expectedEndAt: v.nullish(instant),
    /** The alert's columns that this update changed. */
    changed: v.optional(v.array(v.string()), []),
  }),
  v.transform(({ at, version = at, ...payload }) => ({ ...payload, version })),
);

export type PushPayload = v.InferOutput<typeof payloadSchema>;

/** From the dashboard's copy instead of the feed. It has the alert's latest note, unless that is older than `since`. */
export const payloadOfAlert = (alert: AlertSummary, since = alert.updatedAt): PushPayload => ({
  topic: 'alerts',
  itemId: alert.id,
  title: alert.title,
  detail: alert.area,
  status: alert.status,
  isCritical: alert.severity === 'critical',
  version: alert.updatedAt,
  severity: alert.severity,
  note: alert.latestNote && alert.latestNote.at >= since ? alert.latestNote.text : null,
  startsAt: alert.startsAt,
  expectedEndAt: alert.expectedEndAt,
  changed: [],
});

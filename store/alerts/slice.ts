import { alertSchema, alertSummarySchema, withLastEntries, type Alert } from '@/lib/rules/alerts/alert';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import { createPersistedCollection } from '../core/collections/createCollection';
import { fromVersion1 } from '../core/collections/fromVersion1';

function addedFields({ timeline, updatedAt }: Pick<Alert, 'timeline' | 'updatedAt'>): Partial<Alert> {
  const noted = timeline.findLast(({ note }) => note);
  return {
    publishedAt: timeline[0]?.at ?? updatedAt,
    updatedAt: Math.max(updatedAt, timeline.at(-1)?.at ?? 0),
    latestNote: noted?.note ? { text: noted.note, at: noted.at, status: noted.status } : null,
  };
}

export const alerts = createPersistedCollection('alerts', {
  schema: alertSummarySchema,
  details: { schema: alertSchema, field: 'timeline', shorten: withLastEntries },
  keptLists: [currentAlerts, resolvedAlerts],
  version: 2,
  migrations: { 2: fromVersion1({ addedFields, wholeListKey: currentAlerts.key }) },
});

export const alertSlices = { alerts };

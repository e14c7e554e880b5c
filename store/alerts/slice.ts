import { alertSchema } from '@/lib/rules/alerts/alert';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import { createPersistedCollection } from '../core/collections/createCollection';

export const alerts = createPersistedCollection('alerts', {
  schema: alertSchema,
  keptLists: [currentAlerts, resolvedAlerts],
});

export const alertSlices = { alerts };

import { fetchAlert, fetchCurrentAlerts, fetchResolvedAlerts } from '@/lib/queries/alerts';
import { currentAlerts, resolvedAlerts } from '@/lib/rules/alerts/listings';
import { alerts } from './slice';

export const alertSource = { collection: alerts, fetch: fetchAlert };

export const alertLists = {
  current: { collection: alerts, listing: currentAlerts, fetch: fetchCurrentAlerts },
  resolved: { collection: alerts, listing: resolvedAlerts, fetch: fetchResolvedAlerts },
};

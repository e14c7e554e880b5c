import { DAY } from '@/constants/durations';
import { byId, latestFirst, type Listing } from '../listing';
import { severities, type AlertSummary } from './alert';
import { isLive } from './ranking';

const mostSevereFirst = (first: AlertSummary, second: AlertSummary): number =>
  severities.indexOf(second.severity) - severities.indexOf(first.severity);

const newestFirst = latestFirst<AlertSummary>((alert) => alert.startsAt);

export const currentAlerts: Listing<AlertSummary> = {
  key: 'alerts/current',
  includes: (alert) => alert.status !== 'resolved',
  compare: (first, second) => mostSevereFirst(first, second) || newestFirst(first, second),
};

/** The order in which the server picks current alerts for the dashboard, at that moment. */
export const alertsByUrgency = (now: number): Listing<AlertSummary> => ({
  ...currentAlerts,
  compare: (first, second) =>
    Number(isLive(second, now)) - Number(isLive(first, now)) ||
    mostSevereFirst(first, second) ||
    (isLive(first, now) ? second.updatedAt - first.updatedAt : first.startsAt - second.startsAt) ||
    byId(first, second),
});

const resolvedWithin = (days: number): Listing<AlertSummary> => ({
  key: `alerts/resolved/${days}`,
  includes: ({ resolvedAt }, now) => resolvedAt !== null && resolvedAt >= now - days * DAY,
  compare: latestFirst((alert) => alert.resolvedAt ?? 0),
});

export const resolvedAlerts = resolvedWithin(30);
/** As far back as the dashboard's reply goes. */
export const recentlyResolvedAlerts = resolvedWithin(14);

import { DAY } from '@/constants/durations';
import { latestFirst, type Listing } from '../listing';
import { severities, type AlertSummary } from './alert';

const mostSevereFirst = (first: AlertSummary, second: AlertSummary): number =>
  severities.indexOf(second.severity) - severities.indexOf(first.severity);

const newestFirst = latestFirst<AlertSummary>((alert) => alert.startsAt);

export const currentAlerts: Listing<AlertSummary> = {
  key: 'alerts/current',
  includes: (alert) => alert.status !== 'resolved',
  compare: (first, second) => mostSevereFirst(first, second) || newestFirst(first, second),
};

const resolvedWithin = (days: number): Listing<AlertSummary> => ({
  key: `alerts/resolved/${days}`,
  includes: ({ resolvedAt }, now) => resolvedAt !== null && resolvedAt >= now - days * DAY,
  compare: latestFirst((alert) => alert.resolvedAt ?? 0),
});

export const resolvedAlerts = resolvedWithin(30);
/** As far back as the dashboard's reply goes. */
export const recentlyResolvedAlerts = resolvedWithin(14);
export const justResolvedAlerts = resolvedWithin(1);

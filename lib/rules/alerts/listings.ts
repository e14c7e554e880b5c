import { DAY } from '@/constants/durations';
import { latestFirst, type Listing } from '../listing';
import type { Alert } from './alert';
import { mostSevereFirst, newestFirst } from './ranking';

export const currentAlerts: Listing<Alert> = {
  key: 'alerts/current',
  includes: (alert) => alert.status !== 'resolved',
  compare: (first, second) => mostSevereFirst(first, second) || newestFirst(first, second),
};

const resolvedWithin = (days: number): Listing<Alert> => ({
  key: `alerts/resolved/${days}`,
  includes: ({ resolvedAt }, now) => resolvedAt !== null && resolvedAt >= now - days * DAY,
  compare: latestFirst((alert) => alert.resolvedAt ?? 0),
});

export const resolvedAlerts = resolvedWithin(30);
export const justResolvedAlerts = resolvedWithin(1);

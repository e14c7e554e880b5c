import { DAY } from '@/constants/durations';
import { latestFirst } from '../listing';
import { severities, type Alert, type AlertSummary } from './alert';

const OTHERS_SHOWN = 3;

export const mostSevereFirst = (first: Alert, second: Alert): number =>
  severities.indexOf(second.severity) - severities.indexOf(first.severity);

export const newestFirst = latestFirst<Alert>((alert) => alert.startsAt);

export const isPlanned = (alert: Alert, now: number): boolean => alert.startsAt > now;

/** By severity, then begun before planned, then the newest begun or the soonest planned. */
export const rankAlerts = (alerts: Alert[], now: number): Alert[] =>
  [...alerts].sort(
    (first, second) =>
      mostSevereFirst(first, second) ||
      Number(isPlanned(first, now)) - Number(isPlanned(second, now)) ||
      (isPlanned(first, now) ? newestFirst(second, first) : newestFirst(first, second)),
  );

/** A critical alert is never folded away. */
export function foldAlerts(ranked: Alert[]): { critical: Alert[]; others: Alert[]; folded: Alert[] } {
  const critical = ranked.filter((alert) => alert.severity === 'critical');
  const rest = ranked.slice(critical.length);
  return { critical, others: rest.slice(0, OTHERS_SHOWN), folded: rest.slice(OTHERS_SHOWN) };
}

/** A planned critical alert counts as live from a day before it starts. */
export const isUrgent = ({ severity, status, startsAt }: AlertSummary, now: number): boolean =>
  severity === 'critical' && status !== 'resolved' && startsAt <= now + DAY;

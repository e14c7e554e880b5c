import { DAY } from '@/constants/durations';
import { byId } from '../listing';
import { namesOwnStreet } from '../streets/matching';
import { severities, type AlertSummary } from './alert';

const LIVE_SHOWN = 3;
const PLANNED_SHOWN = 1;

export type Ranked = { alert: AlertSummary; isOwn: boolean };

/** Rows in their order. Those that are not `isFolded` show from the start. */
export type FoldedRow = { alert: AlertSummary; isFolded: boolean };

export const isPlanned = ({ status, startsAt }: AlertSummary, now: number): boolean =>
  status !== 'resolved' && startsAt > now;

/** A planned critical alert counts as live from a day before it starts. */
export const isUrgent = ({ severity, status, startsAt }: AlertSummary, now: number): boolean =>
  severity === 'critical' && status !== 'resolved' && startsAt <= now + DAY;

export const isLive = (alert: AlertSummary, now: number): boolean => !isPlanned(alert, now) || isUrgent(alert, now);

export const withOwnStreets = (alerts: AlertSummary[], streets: string[]): Ranked[] =>
  alerts.map((alert) => ({ alert, isOwn: streets.length > 0 && namesOwnStreet(alert.area, streets) }));

/** By severity, and within it her own streets first. */
export const mostImportantFirst = (first: Ranked, second: Ranked): number =>
  severities.indexOf(second.alert.severity) - severities.indexOf(first.alert.severity) ||
  Number(second.isOwn) - Number(first.isOwn);

function byTime(first: AlertSummary, second: AlertSummary, now: number): number {
  const isFirstPlanned = isPlanned(first, now);
  if (isFirstPlanned !== isPlanned(second, now)) return isFirstPlanned ? 1 : -1;
  return isFirstPlanned ? first.startsAt - second.startsAt : second.updatedAt - first.updatedAt;
}

const ranked = (alerts: AlertSummary[], streets: string[], now: number): Ranked[] =>
  withOwnStreets(alerts, streets).sort(
    (first, second) =>
      Number(isLive(second.alert, now)) - Number(isLive(first.alert, now)) ||
      mostImportantFirst(first, second) ||
      byTime(first.alert, second.alert, now) ||
      byId(first.alert, second.alert),
  );

/** Live before planned, then by importance, then the latest activity or the soonest start. */
export const rankAlerts = (current: AlertSummary[], streets: string[], now: number): AlertSummary[] =>
  ranked(current, streets, now).map(({ alert }) => alert);

// Critical and own-street alerts show on top of the allowance, so a street never pushes another alert out.
function fold(group: Ranked[], allowance: number): FoldedRow[] {
  const foldable = group.filter(({ alert, isOwn }) => !isOwn && alert.severity !== 'critical');
  const folded = new Set(foldable.slice(allowance));
  return group.map((row) => ({ alert: row.alert, isFolded: folded.has(row) }));
}

export type Arrangement = { urgent: AlertSummary[]; live: FoldedRow[]; planned: FoldedRow[] };

/** The current alerts as the dashboard groups them. */
export function arrangeAlerts(current: AlertSummary[], streets: string[], now: number): Arrangement {
  const all = ranked(current, streets, now);
  const lesser = all.filter(({ alert }) => isLive(alert, now) && !isUrgent(alert, now));
  const planned = all.filter(({ alert }) => !isLive(alert, now));
  return {
    urgent: all.map(({ alert }) => alert).filter((alert) => isUrgent(alert, now)),
    live: fold(lesser, LIVE_SHOWN),
    planned: fold(planned, PLANNED_SHOWN),
  };
}

const ROWS_ON_A_SCREEN = 5;

/** Whether what follows these alerts is out of sight until she scrolls. A critical card is as tall as two rows. */
export const fillsFirstScreen = ({ urgent, live, planned }: Arrangement): boolean =>
  2 * urgent.length + [...live, ...planned].filter(({ isFolded }) => !isFolded).length >= ROWS_ON_A_SCREEN;

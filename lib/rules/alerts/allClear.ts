import { DAY } from '@/constants/durations';
import { byId } from '../listing';
import type { AlertSummary } from './alert';
import { mostImportantFirst, withOwnStreets, type FoldedRow } from './ranking';

const SHOWN = 2;

type Memory = {
  /** When this phone first had content. */
  since: number | null;
  /** The alerts that it showed while they were current. */
  shownAlerts: string[];
  /** When she first saw each alert as resolved. */
  allClearsSeenAt: Record<string, number>;
};

/**
 * An alert that she knew of does not just vanish, nor does a critical or own-street one that came and went
 * while she was away. Each says that it is over, until a day after she first sees that.
 */
export function allClears(saved: AlertSummary[], memory: Memory, streets: string[], now: number): FoldedRow[] {
  const { since, shownAlerts, allClearsSeenAt } = memory;
  const due = saved.filter(({ id, status }) => status === 'resolved' && now - (allClearsSeenAt[id] ?? now) < DAY);
  return withOwnStreets(due, streets)
    .filter(({ alert: { id, severity, resolvedAt }, isOwn }) => {
      const wasMissed = (isOwn || severity === 'critical') && since !== null && (resolvedAt ?? 0) > since;
      return wasMissed || shownAlerts.includes(id);
    })
    .sort(
      (first, second) =>
        mostImportantFirst(first, second) ||
        (second.alert.resolvedAt ?? 0) - (first.alert.resolvedAt ?? 0) ||
        byId(first.alert, second.alert),
    )
    .map(({ alert }, index) => ({ alert, isFolded: index >= SHOWN }));
}

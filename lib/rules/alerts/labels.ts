import { alertTexts } from '@/constants/texts/alerts';
import { commonTexts } from '@/constants/texts/common';
import type { Mark } from '../marks';
import { dotted, spoken } from '../phrases';
import { momentLabel } from '../timeLabels';
import type { Alert } from './alert';
import { isPlanned } from './ranking';

/** Only an editor ends an alert: past its expected end it is overdue, not over. */
export function alertTiming(alert: Alert, now: number): string {
  const { startsAt, expectedEndAt, resolvedAt } = alert;
  if (resolvedAt !== null) return alertTexts.resolved(momentLabel(resolvedAt, now));
  const end = expectedEndAt !== null && momentLabel(expectedEndAt, now);
  if (isPlanned(alert, now)) {
    return dotted(alertTexts.plannedFrom(momentLabel(startsAt, now)), end && alertTexts.expectedToEnd(end));
  }
  if (!end) return alertTexts.endUnknown;
  if (expectedEndAt < now) return alertTexts.overdue(end);
  return dotted(alertTexts.since(momentLabel(startsAt, now)), alertTexts.expectedToEnd(end));
}

export function latestNote(alert: Alert, now: number): { when: string; text: string } | null {
  const entry = alert.timeline.findLast(({ note }) => note);
  return entry?.note ? { when: momentLabel(entry.at, now), text: entry.note } : null;
}

export const spokenAlert = (alert: Alert, timing: string, mark: Mark | null): string =>
  spoken(
    mark && commonTexts.marks[mark],
    alertTexts.severities[alert.severity],
    alert.title,
    alert.area,
    timing,
    alertTexts.types[alert.type],
    alert.status !== 'resolved' && alertTexts.statuses[alert.status],
  );

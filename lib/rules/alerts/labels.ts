import { MINUTE } from '@/constants/durations';
import { alertTexts } from '@/constants/texts/alerts';
import { commonTexts } from '@/constants/texts/common';
import type { Mark } from '../marks';
import { capitalised, dotted, spoken } from '../phrases';
import { momentLabel, rangeLabel } from '../timeLabels';
import { standingNote, type AlertSummary } from './alert';
import { areaLabels, type AreaLabels } from './area';
import { isPlanned } from './ranking';

export type Note = { when: string; text: string; isLastUpdate: boolean };

/** All that an alert's row, card or detail says at one moment. */
export type AlertLabels = {
  area: AreaLabels;
  isPlanned: boolean;
  /** "since 20:05", "Fri 08:00–16:00" or "resolved 06:40". */
  start: string;
  /** Null when it is not known, has been said with the start, or no longer matters. */
  end: string | null;
  /** Null when nothing has changed since it was published. */
  updated: string | null;
  note: Note | null;
  mark: Mark | null;
};

/** Only an editor ends an alert: past its expected end it is overdue, not over. */
function span(alert: AlertSummary, now: number): Pick<AlertLabels, 'start' | 'end'> {
  const { startsAt, expectedEndAt: endsAt, resolvedAt } = alert;
  if (resolvedAt !== null) return { start: alertTexts.resolved(momentLabel(resolvedAt, now)), end: null };
  if (isPlanned(alert, now)) {
    const start =
      endsAt === null ? alertTexts.plannedFrom(momentLabel(startsAt, now)) : rangeLabel(startsAt, endsAt, now);
    return { start, end: null };
  }
  const start = alertTexts.since(momentLabel(startsAt, now));
  if (endsAt === null) return { start, end: null };
  return { start, end: (endsAt < now ? alertTexts.overdue : alertTexts.expectedToEnd)(momentLabel(endsAt, now)) };
}

function noteOf(alert: AlertSummary, now: number): Note | null {
  const note = standingNote(alert);
  if (!note) return null;
  const when = capitalised(momentLabel(note.at, now));
  return { when, text: note.text, isLastUpdate: alert.updatedAt - note.at < MINUTE };
}

export function alertLabels(alert: AlertSummary, streets: string[], mark: Mark | null, now: number): AlertLabels {
  const wasUpdated = alert.status !== 'resolved' && alert.updatedAt > alert.publishedAt;
  return {
    ...span(alert, now),
    area: areaLabels(alert.area, streets),
    isPlanned: isPlanned(alert, now),
    updated: wasUpdated ? alertTexts.updated(momentLabel(alert.updatedAt, now)) : null,
    note: noteOf(alert, now),
    mark,
  };
}

/** "Since 21:40 · end not known · updated 22:25" */
export function fullTiming({ status }: AlertSummary, labels: AlertLabels): string {
  const isOpenEnded = status !== 'resolved' && !labels.isPlanned;
  return capitalised(dotted(labels.start, labels.end ?? (isOpenEnded && alertTexts.noEnd), labels.updated));
}

/** Beside an expected end there is no room for the last update, so a note that is that update gives its time. */
export const isNoteTimed = ({ end, note }: AlertLabels): boolean => end !== null || !note?.isLastUpdate;

function briefTiming({ start, end, updated, note }: AlertLabels): string {
  return capitalised(dotted(start, end, !(end && note?.isLastUpdate) && updated));
}

export const cardTiming = (alert: AlertSummary, labels: AlertLabels): string =>
  labels.updated === null ? fullTiming(alert, labels) : briefTiming(labels);

// About one line of a row.
const ROW_LINE = 38;

/** Times that do not fit beside the area get a line of their own, so that they do not break in the middle. */
export function rowCaption(labels: AlertLabels): string {
  const { area, start, end, updated } = labels;
  const line = dotted(area.short, start);
  return end || updated || line.length > ROW_LINE ? `${area.short}\n${briefTiming(labels)}` : line;
}

/** A clipped note spends none of its lines on line breaks. */
export const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Has the whole area and the whole note, which the screen clips. */
export const spokenAlert = (alert: AlertSummary, labels: AlertLabels): string =>
  spoken(
    labels.mark && commonTexts.marks[labels.mark],
    alertTexts.severities[alert.severity],
    labels.area.isOwn && alertTexts.yourStreet,
    alert.title,
    labels.area.whole,
    fullTiming(alert, labels),
    alertTexts.types[alert.type],
    alert.status !== 'resolved' && (labels.isPlanned ? alertTexts.planned : alertTexts.statuses[alert.status]),
    labels.note && alertTexts.latestNote(labels.note.when, labels.note.text),
  );

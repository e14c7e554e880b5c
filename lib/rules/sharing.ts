import { alertTexts } from '@/constants/texts/alerts';
import { newsTexts } from '@/constants/texts/news';
import { sharingTexts } from '@/constants/texts/sharing';
import { standingNote, type AlertSummary } from './alerts/alert';
import type { TownEvent } from './events/event';
import { fullEventTiming } from './events/labels';
import type { NewsItem } from './news/newsItem';
import { dotted } from './phrases';
import { fullDate, fullMoment } from './timeLabels';

/** It is read on another day, so its times are never "today". */
export type SharedMessage = { title: string; lines: (string | false | null | undefined)[] };

export function alertMessage(alert: AlertSummary): SharedMessage {
  const { resolvedAt, expectedEndAt } = alert;
  const note = standingNote(alert);
  const state = resolvedAt === null ? alertTexts.severities[alert.severity] : alertTexts.statuses.resolved;
  return {
    title: sharingTexts.alertTitle(state, alert.title),
    lines: [
      alert.area,
      sharingTexts.from(fullMoment(alert.startsAt)),
      resolvedAt === null
        ? expectedEndAt !== null && sharingTexts.expectedEnd(fullMoment(expectedEndAt))
        : sharingTexts.resolved(fullMoment(resolvedAt)),
      note && sharingTexts.note(fullMoment(note.at), note.text),
    ],
  };
}

export const eventMessage = (event: TownEvent): SharedMessage => ({
  title: event.title,
  lines: [event.venue, fullEventTiming(event)],
});

export const newsMessage = ({ title, kind, publishedAt }: NewsItem): SharedMessage => ({
  title,
  lines: [dotted(newsTexts.kinds[kind], fullDate(publishedAt))],
});

export const sharedText = ({ title, lines }: SharedMessage, townName: string): string =>
  [title, ...lines, sharingTexts.source(townName)].filter(Boolean).join('\n');

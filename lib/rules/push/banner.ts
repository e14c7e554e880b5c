import { links } from '@/constants/links';
import { alertTexts } from '@/constants/texts/alerts';
import { notificationTexts as texts } from '@/constants/texts/notifications';
import { reportTexts } from '@/constants/texts/reports';
import { capitalised, dotted } from '../phrases';
import { momentLabel } from '../timeLabels';
import { phaseOf, type Phase } from './delivery';
import type { PushPayload } from './payload';

export type Banner = {
  /** A newer banner with the same link replaces the older. */
  link: string;
  version: number;
  title: string;
  /** What kind of news it is, when the text does not say. */
  subtitle?: string;
  text: string;
  phase: Phase;
};

type Words = Pick<Banner, 'title' | 'subtitle' | 'text'>;

const reportStatuses: Partial<Record<string, string>> = reportTexts.statuses;

export const linkOf = ({ topic, itemId }: Pick<PushPayload, 'topic' | 'itemId'>): string => `${links[topic]}/${itemId}`;

function timingOf({ startsAt, expectedEndAt, changed }: PushPayload, now: number): string {
  const start = startsAt !== undefined && momentLabel(startsAt, now);
  const end = expectedEndAt ? alertTexts.expectedToEnd(momentLabel(expectedEndAt, now)) : alertTexts.endUnknown;
  return capitalised(
    dotted(
      start && (startsAt > now ? alertTexts.plannedFrom(start) : changed.includes('starts_at') && texts.since(start)),
      changed.includes('expected_end_at') && end,
    ),
  );
}

function alertWords(payload: PushPayload, now: number): Words {
  const { title, status, note, changed } = payload;
  const area = payload.detail?.replace(/[\s,]*[\r\n]\s*/g, ', ') ?? '';
  if (status === 'resolved') return { title: texts.resolved(title), text: note ?? area };
  const kind = dotted(
    texts.kinds[payload.severity === 'critical' ? 'critical' : 'alerts'],
    payload.isCritical && payload.severity !== 'critical' && texts.noLongerCritical,
    status === 'in_progress' && alertTexts.statuses.in_progress,
    timingOf(payload, now),
  );
  if (note) return { title, subtitle: kind, text: note };
  return { title, text: dotted(kind, changed.includes('area') ? texts.newArea(area) : area) };
}

export function bannerOf(payload: PushPayload, now: number): Banner {
  const { topic, title, status, detail, version } = payload;
  const words =
    topic === 'alerts'
      ? alertWords(payload, now)
      : { title, text: dotted(texts.kinds[topic], reportStatuses[status], detail) };
  return { ...words, link: linkOf(payload), version, phase: topic === 'alerts' ? phaseOf(payload) : 'live' };
}

import { alertTexts } from '@/constants/texts/alerts';
import { staffTexts } from '@/constants/texts/staff';
import { eventTiming } from '../events/labels';
import { capitalised, dotted } from '../phrases';
import { ageLabel, dateLabel, datedMoment, momentLabel } from '../timeLabels';
import type { ContentStatus, StaffItem } from './staffItem';

export const zoneHelp = (): string => staffTexts.zone(new Intl.DateTimeFormat().resolvedOptions().timeZone);

export const isScheduled = (status: ContentStatus, opensAt: number | null, now: number): boolean =>
  status === 'open' && opensAt !== null && opensAt > now;

export const shownStatus = ({ status, startsAt }: StaffItem, now: number): keyof typeof staffTexts.statuses =>
  isScheduled(status, startsAt, now) ? 'scheduled' : status;

export const isOverdue = ({ status, endsAt }: StaffItem, now: number): boolean =>
  (status === 'active' || status === 'in_progress') && endsAt !== null && endsAt < now;

function timing({ topic, startsAt, endsAt }: StaffItem, now: number): string | null {
  if (startsAt === null) return null;
  if (topic === 'news') return dateLabel(startsAt, now);
  if (topic === 'alerts')
    return (startsAt > now ? alertTexts.plannedFrom : alertTexts.since)(momentLabel(startsAt, now));
  if (endsAt === null) return null;
  return topic === 'events'
    ? eventTiming({ startsAt, endsAt }, now)
    : `${datedMoment(startsAt, now)} – ${datedMoment(endsAt, now)}`;
}

/** What tells a row from its neighbours. The place is last, since a long one is clipped. */
export const staffCaption = (item: StaffItem, now: number): string =>
  dotted(
    capitalised((item.status !== 'resolved' && timing(item, now)) || staffTexts.changed(ageLabel(item.updatedAt, now))),
    item.place?.replace(/\s*\n\s*/g, ', '),
  );

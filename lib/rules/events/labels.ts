import { DAY } from '@/constants/durations';
import { eventTexts } from '@/constants/texts/events';
import { capitalised, dotted } from '../phrases';
import {
  dateLabel,
  dayLabel,
  daysFromToday,
  fullDay,
  fullMoment,
  fullRange,
  momentLabel,
  rangeLabel,
} from '../timeLabels';
import { wholeDaysOf, type Span, type WholeDays } from './wholeDays';

export const isOver = (event: Span, now: number): boolean => event.endsAt < now;

export const isOnNow = (event: Span, now: number): boolean => event.startsAt <= now && !isOver(event, now);

const daysLabel = ({ firstDay, lastDay }: WholeDays, one: (day: number) => string, several = one): string =>
  firstDay === lastDay
    ? dotted(one(firstDay), eventTexts.allDay)
    : eventTexts.days(several(firstDay), several(lastDay));

export function eventTiming(event: Span, now: number): string {
  const days = wholeDaysOf(event);
  const dateOf = (day: number): string => dateLabel(day, now);
  if (days) return capitalised(daysLabel(days, (day) => dayLabel(day, now), dateOf));
  if (!isOnNow(event, now)) return capitalised(rangeLabel(event.startsAt, event.endsAt, now));
  const isDateEnough = event.startsAt < now - DAY && daysFromToday(event.endsAt, now) > 1;
  return eventTexts.until(isDateEnough ? dateLabel(event.endsAt, now, 'MMMM') : momentLabel(event.endsAt, now));
}

/** With weekday and year, so it holds on whichever day it is read. */
export function fullEventTiming(event: Span): string {
  const days = wholeDaysOf(event);
  return days ? daysLabel(days, fullDay) : fullRange(event.startsAt, event.endsAt);
}

export function eventTimeFacts(event: Span): { name: string; text: string }[] {
  const { facts } = eventTexts;
  const days = wholeDaysOf(event);
  if (days && days.firstDay === days.lastDay) return [{ name: facts.day, text: fullEventTiming(event) }];
  return [
    days
      ? { name: facts.firstDay, text: fullDay(days.firstDay) }
      : { name: facts.start, text: fullMoment(event.startsAt) },
    days ? { name: facts.lastDay, text: fullDay(days.lastDay) } : { name: facts.end, text: fullMoment(event.endsAt) },
  ];
}

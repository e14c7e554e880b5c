import dayjs from 'dayjs';
import { createEvent, type DateArray } from 'ics';
import { MINUTE } from '@/constants/durations';
import type { TownEvent } from './event';
import { spanOfDays, wholeDaysOf } from './wholeDays';

// The library escapes only LF and CRLF. Any other line end would end the property.
const withPlainLineEnds = (text: string): string => text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n');

const dateOf = (time: number): DateArray => [dayjs(time).year(), dayjs(time).month() + 1, dayjs(time).date()];

/** The text of an .ics file. */
export function calendarFile(event: TownEvent): string {
  const days = wholeDaysOf(event);
  const span = days && spanOfDays(days);
  const { error, value } = createEvent({
    // With these two, a calendar that has the event already updates it.
    uid: event.id,
    sequence: Math.floor(event.updatedAt / MINUTE),
    title: withPlainLineEnds(event.title),
    location: withPlainLineEnds(event.venue),
    description: withPlainLineEnds(event.description),
    start: span ? dateOf(span.startsAt) : event.startsAt,
    end: span ? dateOf(span.endsAt) : event.endsAt,
  });
  if (!value) throw error;
  return value;
}

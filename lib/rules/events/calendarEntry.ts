import dayjs from 'dayjs';
import { SECOND } from '@/constants/durations';
import { spanOfDays, wholeDaysOf, type Span } from './wholeDays';

type EntryTimes = { startDate: Date; endDate: Date; allDay?: true; timeZone?: string; endTimeZone?: string };

/** What an event was when it was put in the calendar, by which its entry is found again. */
export type AddedEvent = Span & { title: string };

const midnightInUtc = (time: number): Date => new Date(dayjs(time).format('YYYY-MM-DD'));

/** Android keeps whole days as UTC midnights, and ends them on the next day. iOS ends them within the last one. */
export function entryTimes(event: Span, platform: string): EntryTimes {
  const days = wholeDaysOf(event);
  if (!days) return { startDate: new Date(event.startsAt), endDate: new Date(event.endsAt) };
  const { startsAt, endsAt } = spanOfDays(days);
  if (platform === 'ios') return { allDay: true, startDate: new Date(startsAt), endDate: new Date(endsAt - SECOND) };
  const [startDate, endDate] = [midnightInUtc(startsAt), midnightInUtc(endsAt)];
  return { allDay: true, startDate, endDate, timeZone: 'UTC', endTimeZone: 'UTC' };
}

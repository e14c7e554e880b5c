import dayjs from 'dayjs';
import { DAY, HOUR, MINUTE } from '@/constants/durations';
import { timeTexts } from '@/constants/texts/time';

const clockTime = (time: number): string => dayjs(time).format('HH:mm');

/** Calendar days in the phone's zone. Rounded, because a day can have 23 or 25 hours. */
export const daysFromToday = (time: number, now: number): number =>
  Math.round((dayjs(time).startOf('day').valueOf() - dayjs(now).startOf('day').valueOf()) / DAY);

export const dateLabel = (time: number, now: number, month: 'MMM' | 'MMMM' = 'MMM'): string =>
  dayjs(time).format(dayjs(time).year() === dayjs(now).year() ? `D ${month}` : `D ${month} YYYY`);

export const weekdayAndDate = (time: number, now: number): string =>
  `${dayjs(time).format('ddd')} ${dateLabel(time, now)}`;

export const datedMoment = (time: number, now: number): string => `${weekdayAndDate(time, now)} ${clockTime(time)}`;

export const fullDate = (time: number): string => dayjs(time).format('D MMMM YYYY');

export const fullDay = (time: number): string => dayjs(time).format('dddd D MMMM YYYY');

export const fullMoment = (time: number): string => `${fullDay(time)}, ${clockTime(time)}`;

export function fullRange(start: number, end: number): string {
  if (start === end) return fullMoment(start);
  return `${fullMoment(start)}${daysFromToday(end, start) === 0 ? `–${clockTime(end)}` : ` – ${fullMoment(end)}`}`;
}

export const monthAndDay = (time: number): { month: string; day: number } => ({
  month: dayjs(time).format('MMM'),
  day: dayjs(time).date(),
});

// A bare weekday always means the coming one.
export function dayLabel(time: number, now: number): string {
  const days = daysFromToday(time, now);
  if (days === -1) return timeTexts.yesterday;
  if (days === 0) return timeTexts.today;
  if (days === 1) return timeTexts.tomorrow;
  return days > 0 && days < 7 ? dayjs(time).format('ddd') : dateLabel(time, now);
}

const dayAndTime = (time: number, now: number): string => `${dayLabel(time, now)} ${clockTime(time)}`;

/** "18:05" today; otherwise "yesterday 18:05", "Fri 08:00" or "2 Jan 18:05". */
export const momentLabel = (time: number, now: number): string =>
  daysFromToday(time, now) === 0 ? clockTime(time) : dayAndTime(time, now);

export const rangeLabel = (start: number, end: number, now: number): string => {
  if (start === end) return dayAndTime(start, now);
  return daysFromToday(end, start) === 0
    ? `${dayAndTime(start, now)}–${clockTime(end)}`
    : `${dayAndTime(start, now)} – ${dayAndTime(end, now)}`;
};

const shortSpan = (length: number): string =>
  length < HOUR
    ? timeTexts.minutes(Math.max(1, Math.floor(length / MINUTE)))
    : timeTexts.hours(Math.floor(length / HOUR));

export function ageLabel(time: number, now: number): string {
  const age = now - time;
  if (Math.abs(age) < MINUTE) return timeTexts.justNow;
  const isRecent = age > 0 && (age < HOUR || daysFromToday(time, now) === 0);
  return isRecent ? timeTexts.ago(shortSpan(age)) : dayLabel(time, now);
}

export const timeLeftLabel = (deadline: number, now: number): string =>
  deadline - now < DAY ? shortSpan(deadline - now) : timeTexts.days(Math.max(1, daysFromToday(deadline, now)));

import dayjs from 'dayjs';
import { dashboardTexts } from '@/constants/texts/dashboard';
import { dotted } from '../phrases';
import { weekdayAndDate } from '../timeLabels';

function partOfDay(hour: number): keyof typeof dashboardTexts.greetings {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export const greetingLine = (now: number): string =>
  dotted(dashboardTexts.greetings[partOfDay(dayjs(now).hour())], weekdayAndDate(now, now));

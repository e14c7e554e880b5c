import { eventTexts } from '@/constants/texts/events';
import { capitalised } from '../phrases';
import { dateLabel, daysFromToday, momentLabel, rangeLabel } from '../timeLabels';
import type { TownEvent } from './event';
import { longRunningEvents } from './listings';

export const isOnNow = (event: TownEvent, now: number): boolean => event.startsAt <= now && now <= event.endsAt;

export function eventTiming(event: TownEvent, now: number): string {
  if (!isOnNow(event, now)) return capitalised(rangeLabel(event.startsAt, event.endsAt, now));
  const isDateEnough = longRunningEvents.includes(event, now) && daysFromToday(event.endsAt, now) > 1;
  return eventTexts.until(isDateEnough ? dateLabel(event.endsAt, now, 'MMMM') : momentLabel(event.endsAt, now));
}

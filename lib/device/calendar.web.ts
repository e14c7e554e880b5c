import { calendarFile } from '@/lib/rules/events/calendarFile';
import type { TownEvent } from '@/lib/rules/events/event';
import type { CalendarOutcome } from './calendar';

export async function addToCalendar(event: TownEvent): Promise<CalendarOutcome> {
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendarFile(event))}`;
  Object.assign(document.createElement('a'), { href, download: 'event.ics' }).click();
  return 'downloaded';
}

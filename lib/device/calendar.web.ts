import { createEvent } from 'ics';
import type { TownEvent } from '@/lib/rules/events/event';
import type { CalendarOutcome } from './calendar';

export async function addToCalendar(event: TownEvent): Promise<CalendarOutcome> {
  const { error, value } = createEvent({
    uid: event.id,
    title: event.title,
    location: event.venue,
    description: event.description,
    start: event.startsAt,
    end: event.endsAt,
  });
  if (!value) throw error;
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(value)}`;
  Object.assign(document.createElement('a'), { href, download: 'event.ics' }).click();
  return 'downloaded';
}

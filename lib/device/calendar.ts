import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { TownEvent } from '@/lib/rules/events/event';

export type CalendarOutcome = 'added' | 'downloaded' | 'refused' | 'noCalendar';

async function writableCalendar(): Promise<Calendar.Calendar | undefined> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writable = calendars.filter((calendar) => calendar.allowsModifications);
  const visible = writable.filter((calendar) => calendar.isVisible !== false);
  // Android has no default calendar, and iOS rejects when none is set.
  const chosen = Platform.OS === 'ios' ? await Calendar.getDefaultCalendarAsync().catch(() => null) : null;
  return visible.find((calendar) => calendar.id === chosen?.id || calendar.isPrimary) ?? visible[0] ?? writable[0];
}

export async function addToCalendar(event: TownEvent): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return 'refused';
  const calendar = await writableCalendar();
  if (!calendar) return 'noCalendar';
  await Calendar.createEventAsync(calendar.id, {
    title: event.title,
    location: event.venue,
    notes: event.description,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
  });
  return 'added';
}

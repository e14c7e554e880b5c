import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { DAY, MINUTE } from '@/constants/durations';
import { entryTimes, type AddedEvent } from '@/lib/rules/events/calendarEntry';
import type { TownEvent } from '@/lib/rules/events/event';

export type CalendarOutcome = 'added' | 'updated' | 'present' | 'downloaded' | 'refused' | 'noCalendar';

// Calendars drop seconds as they sync.
const isSameTime = (stored: string | Date, wanted: Date): boolean => Math.abs(+new Date(stored) - +wanted) < MINUTE;

async function preferred(writable: Calendar.Calendar[]): Promise<Calendar.Calendar | undefined> {
  const visible = writable.filter((calendar) => calendar.isVisible !== false);
  // Android has no default calendar, and iOS rejects when none is set.
  const chosen = Platform.OS === 'ios' ? await Calendar.getDefaultCalendarAsync().catch(() => null) : null;
  return visible.find((calendar) => calendar.id === chosen?.id || calendar.isPrimary) ?? visible[0] ?? writable[0];
}

/** By title and start, because an entry's id can come to mean another entry, as on a new phone. */
async function entryOf(event: AddedEvent, calendars: Calendar.Calendar[]): Promise<Calendar.Event | undefined> {
  const { startDate, endDate } = entryTimes(event, Platform.OS);
  // Android gives only entries that lie wholly within the range.
  const [from, until] = [new Date(+startDate - DAY), new Date(+endDate + DAY)];
  const ids = calendars.map(({ id }) => id);
  const entries = await Calendar.getEventsAsync(ids, from, until);
  return entries.find((entry) => entry.title === event.title && isSameTime(entry.startDate, startDate));
}

/** Makes no second entry. If the event has changed since it was added, as `earlier`, its entry follows. */
export async function addToCalendar(event: TownEvent, earlier?: AddedEvent): Promise<CalendarOutcome> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return 'refused';
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writable = calendars.filter(({ allowsModifications }) => allowsModifications);
  const calendar = await preferred(writable);
  if (!calendar) return 'noCalendar';

  const times = entryTimes(event, Platform.OS);
  const details = { title: event.title, location: event.venue, notes: event.description, ...times };
  const current = await entryOf(event, writable);
  if (current?.location === event.venue && isSameTime(current.endDate, times.endDate)) return 'present';
  const outdated = current ?? (earlier && (await entryOf(earlier, writable)));
  if (outdated) {
    // iOS removes the reminders that an update does not repeat.
    await Calendar.updateEventAsync(outdated.id, { allDay: false, alarms: outdated.alarms, ...details });
    return 'updated';
  }
  await Calendar.createEventAsync(calendar.id, details);
  return 'added';
}

import { Platform } from 'react-native';
import { askFor, phone } from '../phone';

export const EntityTypes = { EVENT: 'event' };
export const requestCalendarPermissionsAsync = () => askFor('calendar');
export const getCalendarsAsync = async () => phone.calendars;

export async function getDefaultCalendarAsync() {
  const calendar = Platform.OS === 'ios' && phone.calendars.find(({ isDefault }) => isDefault);
  if (!calendar) throw new Error('No default calendar');
  return calendar;
}

export async function createEventAsync(calendarId, event) {
  if (!phone.calendars.find(({ id }) => id === calendarId).allowsModifications) throw new Error('Read-only calendar');
  phone.calendarEvents.push({ calendarId, ...event });
}

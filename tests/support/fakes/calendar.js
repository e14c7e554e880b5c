import { Platform } from 'react-native';
import { phone } from '../phone';
import { askWithChoice } from './permissions';

export const EntityTypes = { EVENT: 'event' };
export const requestCalendarPermissionsAsync = () => askWithChoice('calendar');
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

export async function getEventsAsync(calendarIds, from, until) {
  const isInRange = ({ startDate, endDate }) =>
    Platform.OS === 'android' ? startDate >= from && endDate <= until : startDate <= until && endDate >= from;
  return phone.calendarEvents
    .map((event, id) => ({ ...event, id }))
    .filter((event) => calendarIds.includes(event.calendarId) && isInRange(event))
    .map((event) => ({ ...event, startDate: event.startDate.toISOString(), endDate: event.endDate.toISOString() }));
}

export async function updateEventAsync(id, event) {
  Object.assign(phone.calendarEvents[id], Platform.OS === 'ios' && { alarms: [] }, event);
}

import { Platform } from 'react-native';
import { openApp, pass, reopenApp } from '../support/app';
import { addEvent } from '../support/content';
import { phone } from '../support/phone';
import { refresh, see, tap } from '../support/resident';
import { sql } from '../support/town';

const holidays = { id: 'holidays', allowsModifications: false, isPrimary: true };
const REFUSED =
  /^The event was not added, because calendar access was refused. You can allow it in your phone’s settings/;

async function addAndSee(answer) {
  await tap('Add to calendar');
  await see(answer);
  await tap('Dismiss');
}

test('refused, refused for good, or with no writable calendar, nothing is added; once granted it is', async () => {
  const event = await addEvent({ description: 'Free' });
  await openApp(`/events/${event.id}`);
  phone.refuses.add('calendar');
  await addAndSee(REFUSED);
  phone.neverAsksAgain.add('calendar');
  await addAndSee(REFUSED);
  expect(phone.askedFor).toEqual(['calendar', 'calendar']);

  Object.assign(phone, { refuses: new Set(), calendars: [holidays] });
  await addAndSee(/^The event was not added, because this phone has no calendar/);
  await pass(100);
  expect([phone.calendarEvents, phone.spoken.at(-1)]).toEqual([[], expect.stringContaining('no calendar')]);

  phone.calendars.push({ id: 'work', allowsModifications: true });
  await addAndSee('The event was added to your calendar.');
  const [startDate, endDate] = [event.starts_at, event.ends_at];
  expect(phone.calendarEvents).toEqual([
    { calendarId: 'work', title: 'Concert', location: 'Town hall', notes: 'Free', startDate, endDate },
  ]);
});

test('a whole day is one all-day entry, however often it is added, and it follows when the event moves', async () => {
  // A day of 23 hours.
  const event = await addEvent({ starts_at: new Date(2090, 2, 26), ends_at: new Date(2090, 2, 27) });
  await openApp(`/events/${event.id}`);
  await see('Sunday 26 March 2090 · all day');
  await addAndSee('The event was added to your calendar.');
  await addAndSee('This event is already in your calendar.');
  const day = Platform.select({
    android: { startDate: new Date('2090-03-26T00:00Z'), endDate: new Date('2090-03-27T00:00Z'), timeZone: 'UTC' },
    ios: { startDate: new Date(2090, 2, 26), endDate: new Date(2090, 2, 26, 23, 59, 59) },
  });
  expect(phone.calendarEvents).toMatchObject([{ allDay: true, ...day }]);

  const alarms = (phone.calendarEvents[0].alarms = [{ relativeOffset: -60 }]);
  const [startDate, endDate] = [new Date(2090, 5, 1, 18), new Date(2090, 5, 1, 20)];
  await sql(`update events set title = 'Gala', venue = 'Mill', starts_at = $1, ends_at = $2`, startDate, endDate);
  await reopenApp({ link: `/events/${event.id}` });
  await see('Thursday 1 June 2090, 18:00');
  await addAndSee('The entry in your calendar was brought up to date.');
  expect(phone.calendarEvents).toMatchObject([
    { title: 'Gala', location: 'Mill', allDay: false, startDate, endDate, alarms },
  ]);

  phone.calendarEvents.pop();
  await refresh();
  await addAndSee('The event was added to your calendar.');
});

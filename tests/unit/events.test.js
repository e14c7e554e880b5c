import fc from 'fast-check';
import { entryTimes } from '@/lib/rules/events/calendarEntry';
import { calendarFile } from '@/lib/rules/events/calendarFile';
import { eventTiming } from '@/lib/rules/events/labels';
import { nextEvents } from '@/lib/rules/events/nextEvents';
import { spanOfDays, wholeDaysOf } from '@/lib/rules/events/wholeDays';
import { HOUR, listOf, nearNow, NOW } from '../support/arbitraries';

const events = listOf({ startsAt: nearNow(72), hours: fc.nat(100) }).map((all) =>
  all.map((event) => ({ ...event, endsAt: event.startsAt + event.hours * HOUR })),
);
const starts = (some) => some.map(({ startsAt }) => startsAt);

test('the next events fill three slots in start order, and long-running ones take one unless others are lacking', () => {
  const isRecent = ({ startsAt }) => startsAt >= NOW - 24 * HOUR;
  fc.assert(
    fc.property(events, (given) => {
      const upcoming = given.filter(({ endsAt }) => endsAt >= NOW);
      const shown = nextEvents(given, NOW);
      expect(shown).toHaveLength(Math.min(3, upcoming.length));
      expect(upcoming).toEqual(expect.arrayContaining(shown));
      expect(starts(shown)).toEqual(starts(shown).sort());
      const slotsForRecent = upcoming.every(isRecent) ? 3 : 2;
      expect(starts(shown.filter(isRecent))).toEqual(starts(upcoming.filter(isRecent)).sort().slice(0, slotsForRecent));
    }),
  );
});

test.each([
  ['Until 21:00', '01-06T18:00', '01-06T21:00'],
  ['Today 19:00–21:00', '01-06T19:00', '01-06T21:00'],
  ['Tomorrow 10:00–12:00', '01-07T10:00', '01-07T12:00'],
  ['Sat 22:00 – Sun 02:00', '01-09T22:00', '01-10T02:00'],
  ['13 Jan 09:30', '01-13T09:30', '01-13T09:30'],
  ['Until 30 June', '01-02T10:00', '06-30T17:00'],
  ['Until tomorrow 17:00', '01-02T10:00', '01-07T17:00'],
  ['Today · all day', '01-06T00:00', '01-07T00:00'],
  ['Sat · all day', '01-09T00:00', '01-10T00:00'],
  ['Sat · all day', '01-09T00:00', '01-09T23:59'],
  ['Sat · all day', '01-09T00:00', '01-09T23:59:59'],
  ['28 Mar · all day', '03-28T00:00', '03-29T00:00'],
  ['9 Jan to 11 Jan', '01-09T00:00', '01-12T00:00'],
  ['2 Jan to 11 Jan', '01-02T00:00', '01-11T23:59'],
  ['Sat 00:00', '01-09T00:00', '01-09T00:00'],
  ['Sat 00:00–23:00', '01-09T00:00', '01-09T23:00'],
  ['Sat 20:00 – Sun 00:00', '01-09T20:00', '01-10T00:00'],
])('%s', (expected, start, end) => {
  expect(eventTiming({ startsAt: Date.parse(`2027-${start}`), endsAt: Date.parse(`2027-${end}`) }, NOW)).toBe(expected);
});

// The clocks go forward on 28 March and back on 31 October.
const dayNear = fc
  .tuple(fc.constantFrom(2, 9), fc.integer({ min: 24, max: 34 }))
  .map(([month, day]) => ({ at: (later, hour = 0) => new Date(2027, month, day + later, hour), month, day }));
const fair = { id: 'a', title: 'Fair', venue: 'Green', description: '', updatedAt: NOW };

test('whole days stay the same dates in the editor, both calendars and the file, across daylight saving', () => {
  fc.assert(
    fc.property(dayNear, fc.nat(5), fc.nat(23), ({ at, month, day }, more, hour) => {
      const span = spanOfDays({ firstDay: +at(0, hour), lastDay: +at(more, hour) });
      const [first, after] = [0, more + 1].map((later) => new Date(Date.UTC(2027, month, day + later)));
      const compact = (date) => date.toISOString().slice(0, 10).replaceAll('-', '');

      for (const event of [span, { ...span, endsAt: span.endsAt - 60_000 }]) {
        expect(wholeDaysOf(event)).toEqual({ firstDay: +at(0), lastDay: +at(more) });
        expect(entryTimes(event, 'android')).toMatchObject({
          allDay: true,
          startDate: first,
          endDate: after,
          timeZone: 'UTC',
        });
        expect(entryTimes(event, 'ios')).toEqual({
          allDay: true,
          startDate: at(0),
          endDate: new Date(at(more + 1) - 1000),
        });
        expect(calendarFile({ ...fair, ...event })).toContain(
          `DTSTART;VALUE=DATE:${compact(first)}\r\nDTEND;VALUE=DATE:${compact(after)}\r\n`,
        );
      }
    }),
  );
});

test.each(['\r', '\r\n', '\n', '\v', '\u2028'])(
  '%j in an event’s text adds no line to the calendar file',
  (lineEnd) => {
    const text = `One${lineEnd}END:VEVENT`;
    const file = calendarFile({ ...fair, title: text, venue: text, description: text, startsAt: NOW, endsAt: NOW });
    expect(file.split(/\r\n?|[\n\v\u2028]/).filter((line) => /One|END:VEVENT/.test(line))).toEqual([
      ...['SUMMARY', 'DESCRIPTION', 'LOCATION'].map((name) => `${name}:One\\nEND:VEVENT`),
      'END:VEVENT',
    ]);
  },
);

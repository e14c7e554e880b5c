import fc from 'fast-check';
import { eventTiming } from '@/lib/rules/events/labels';
import { nextEvents } from '@/lib/rules/events/nextEvents';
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
])('%s', (expected, start, end) => {
  expect(eventTiming({ startsAt: Date.parse(`2027-${start}`), endsAt: Date.parse(`2027-${end}`) }, NOW)).toBe(expected);
});

import fc from 'fast-check';
import { greetingLine } from '@/lib/rules/dashboard/greeting';
import { isRecent, refreshDelay } from '@/lib/rules/freshness';
import { ageLabel, daysFromToday, momentLabel, timeLeftLabel } from '@/lib/rules/timeLabels';
import { NOW } from '../support/arbitraries';

test('days are calendar days at any hour, across daylight saving and new year', () => {
  const minuteOfDay = fc.nat(24 * 60 - 1);
  fc.assert(
    fc.property(fc.nat(365), fc.integer({ min: -200, max: 200 }), minuteOfDay, minuteOfDay, (day, apart, from, to) => {
      expect(daysFromToday(+new Date(2027, 0, day + apart, 0, to), +new Date(2027, 0, day, 0, from))).toBe(apart);
    }),
  );
});

test.each([
  ['18:05', momentLabel, '2027-01-06T18:05'],
  ['yesterday 23:59', momentLabel, '2027-01-05T23:59'],
  ['4 Jan 18:05', momentLabel, '2027-01-04T18:05'],
  ['31 Dec 2026 00:00', momentLabel, '2026-12-31T00:00'],
  ['Tue 08:00', momentLabel, '2027-01-12T08:00'],
  ['13 Jan 08:00', momentLabel, '2027-01-13T08:00'],
  ['just now', ageLabel, '2027-01-06T18:05:20'],
  ['1 minute ago', ageLabel, '2027-01-06T18:04'],
  ['2 hours ago', ageLabel, '2027-01-06T15:30'],
  ['yesterday', ageLabel, '2027-01-05T23:00'],
  ['2 Jan', ageLabel, '2027-01-02T12:00'],
  ['1 minute', timeLeftLabel, '2027-01-06T18:05:10'],
  ['5 hours', timeLeftLabel, '2027-01-06T23:59'],
  ['2 days', timeLeftLabel, '2027-01-08T23:59'],
  ['Good evening · Wed 6 Jan', greetingLine, '2027-01-06T18:05'],
  ['Good morning · Thu 7 Jan', greetingLine, '2027-01-07T11:59'],
])('%s', (expected, label, time) => {
  expect(label(Date.parse(time), NOW)).toBe(expected);
});

test('refreshes back off from about 20 s to a minute at most, and a healthy one is due while the last is recent', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.double({ min: 0, max: 1, noNaN: true }), (failures, chance) => {
      expect(refreshDelay(failures, chance)).toBeGreaterThanOrEqual(18_000);
      expect(refreshDelay(failures, chance)).toBeLessThanOrEqual(Math.min(60_000, refreshDelay(failures + 1, chance)));
      expect(isRecent({ checkedAt: NOW, problem: null }, NOW + refreshDelay(0, chance) + 3000)).toBe(true);
    }),
  );
});

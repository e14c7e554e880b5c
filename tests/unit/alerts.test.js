import fc from 'fast-check';
import { alertTiming } from '@/lib/rules/alerts/labels';
import { foldAlerts, rankAlerts } from '@/lib/rules/alerts/ranking';
import { listOf, nearNow, NOW } from '../support/arbitraries';

const mostSevereFirst = ['critical', 'warning', 'info'];
const alerts = listOf({ severity: fc.constantFrom(...mostSevereFirst), startsAt: nearNow(5) });

test('alerts rank by severity, then begun before planned, then nearest to now, in whatever order they came', () => {
  const place = ({ severity, startsAt }) =>
    mostSevereFirst.indexOf(severity) * 1e12 + (startsAt > NOW) * 1e10 + Math.abs(startsAt - NOW);
  fc.assert(
    fc.property(alerts, (given) => {
      const ranked = rankAlerts(given, NOW);
      expect(ranked.map(place)).toEqual(given.map(place).sort((first, second) => first - second));
      expect(rankAlerts(given.toReversed(), NOW)).toEqual(ranked);
    }),
  );
});

test('folding loses no alert, hides no critical one, and shows up to three others', () => {
  fc.assert(
    fc.property(alerts, (given) => {
      const ranked = rankAlerts(given, NOW);
      const { critical, others, folded } = foldAlerts(ranked);
      expect([...critical, ...others, ...folded]).toEqual(ranked);
      expect(critical).toEqual(ranked.filter(({ severity }) => severity === 'critical'));
      expect(others).toHaveLength(Math.min(3, given.length - critical.length));
    }),
  );
});

const at = (time) => (time ? Date.parse(`2027-01-${time}`) : null);

test.each([
  ['Since 16:10 · expected to end 21:00', '06T16:10', '06T21:00', null],
  ['Since yesterday 23:30 · expected to end tomorrow 06:00', '05T23:30', '07T06:00', null],
  ['Planned from Fri 08:00', '08T08:00', null, null],
  ['Planned from Fri 08:00 · expected to end 20 Jan 16:00', '08T08:00', '20T16:00', null],
  ['Was expected to end 14:00', '06T09:00', '06T14:00', null],
  ['End time not known', '06T09:00', null, null],
  ['Resolved 14:20', '06T09:00', '06T21:00', '06T14:20'],
])('%s', (expected, start, end, resolved) => {
  expect(alertTiming({ startsAt: at(start), expectedEndAt: at(end), resolvedAt: at(resolved) }, NOW)).toBe(expected);
});

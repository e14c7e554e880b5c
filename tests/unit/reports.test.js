import fc from 'fast-check';
import { Failure } from '@/lib/rules/failure';
import { afterFailure, timeUntilDue } from '@/lib/rules/reports/outbox';
import { positionAt } from '@/lib/rules/reports/pin';
import { HOUR, NOW } from '../support/arbitraries';

test('the pauses are 30 s, 2 min and then 10 min for 10 attempts, however often the phone is offline between them', () => {
  const waiting = fc.array(fc.constantFrom(['unreachable', true], ['noSession', true], ['noSession', false]));
  const attempt = fc.tuple(waiting, fc.constantFrom('unreachable', 'server'));
  fc.assert(
    fc.property(fc.array(attempt, { minLength: 10, maxLength: 10 }), (attempts) => {
      const item = { attempts: 0, failure: null };
      const pauses = attempts.map(([waits, kind]) => {
        for (const [why, isOffline] of [...waits, [kind, false]])
          Object.assign(item, afterFailure(item, new Failure(why), isOffline, NOW));
        return item.failure ?? timeUntilDue(item, NOW) / 1000;
      });
      expect(pauses).toEqual([30, 120, 600, 600, 600, 600, 600, 600, 600, 'gave_up']);
    }),
  );
});

test('a clock that is set back does not strand a report', () => {
  expect(timeUntilDue({ nextTryAt: NOW + 30_000 }, NOW - 24 * HOUR)).toBe(0);
});

function metresBetween(from, to) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const sideways = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine(to.lat - from.lat) + sideways));
}

test('anywhere that people live, the pin lands within a metre of where it was put', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(within(80), within(180), within(100), within(100), (lat, lng, north, east) => {
      const pin = positionAt({ lat, lng }, { north, east });
      expect(metresBetween({ lat, lng }, pin)).toBeCloseTo(Math.hypot(north, east), 0);
      expect(Math.abs(pin.lng)).toBeLessThanOrEqual(180);
    }),
  );
});

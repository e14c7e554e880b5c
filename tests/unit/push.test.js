import fc from 'fast-check';
import { isSilenced, missedToShow } from '@/lib/rules/push/delivery';
import { HOUR, listOf, nearNow, NOW } from '../support/arbitraries';

test('quiet hours silence all but critical alerts from 22:00 to 07:00, on any day of the year', () => {
  const night = [22, 23, 0, 1, 2, 3, 4, 5, 6];
  fc.assert(
    fc.property(fc.nat(365), fc.nat(23), fc.nat(59), (day, hour, minute) => {
      const time = +new Date(2027, 0, day, hour, minute);
      expect(isSilenced({ isCritical: false }, true, time)).toBe(night.includes(hour));
      expect(isSilenced({ isCritical: true }, true, time) || isSilenced({ isCritical: false }, false, time)).toBe(
        false,
      );
    }),
  );
});

test('on reopening, each item shows its last word, unless that is public and over an hour old', () => {
  const items = ['alerts', 'news', 'reports'];
  fc.assert(
    fc.property(listOf({ topic: fc.constantFrom(...items), at: nearNow(3) }), (entries) => {
      const now = NOW + 3 * HOUR;
      const shown = missedToShow(
        entries.map((entry) => ({ ...entry, itemId: entry.topic })),
        now,
      );
      for (const item of items) {
        const times = (some) => some.filter(({ topic }) => topic === item).map(({ at }) => at);
        const last = times(entries).sort().slice(-1);
        expect(times(shown)).toEqual(last.filter((at) => item === 'reports' || at >= now - HOUR));
      }
    }),
  );
});

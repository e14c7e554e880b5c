import fc from 'fast-check';
import * as v from 'valibot';
import { deserialize, serialize } from '@/store/core/storedFormat';
import { slices } from '@/store/slices';

const formatAt = (version) => ({
  version,
  kind: 'record',
  schema: v.object({ steps: v.array(v.number()) }),
  migrations: Object.fromEntries(
    [2, 3, 4, 5].filter((next) => next <= version).map((next) => [next, ({ steps }) => ({ steps: [...steps, next] })]),
  ),
});

test('each migration between the stored version and this one runs once, in order; a later version is refused', () => {
  const version = fc.integer({ min: 1, max: 5 });
  fc.assert(
    fc.property(version, version, (stored, current) => {
      let steps;
      try {
        ({ steps } = deserialize(formatAt(current), serialize(formatAt(stored), { steps: [] })));
      } catch (error) {
        steps = error.name;
      }
      expect(steps).toEqual(
        stored > current ? 'RangeError' : [2, 3, 4, 5].filter((next) => next > stored && next <= current),
      );
    }),
  );
});

test.each(Object.entries(slices).filter(([, slice]) => slice.format))(
  '%s has a migration from every earlier version',
  (_name, { format }) => {
    expect(Object.keys(format.migrations ?? {}).map(Number)).toEqual(
      Array.from({ length: format.version - 1 }, (_, index) => index + 2),
    );
  },
);

import fc from 'fast-check';
import sharp from 'sharp';
import { Failure } from '@/lib/rules/failure';
import { afterFailure, timeUntilDue } from '@/lib/rules/reports/outbox';
import { positionAt } from '@/lib/rules/reports/pin';
import { onWhite } from '@/lib/rules/transparency';
import { deserialize } from '@/store/core/storedFormat';
import { outboxSlices } from '@/store/outbox/slice';
import { reports } from '@/store/reports/slice';
import { HOUR, NOW } from '../support/arbitraries';

test('the pauses are 30 s, 2 min and then 10 min for 10 attempts, whatever is tried offline or early between them', () => {
  const waiting = fc.array(
    fc.constantFrom(['unreachable', true], ['noSession', true], ['noSession', false], ['server', false, true]),
  );
  const attempt = fc.tuple(waiting, fc.constantFrom('unreachable', 'server'));
  fc.assert(
    fc.property(fc.array(attempt, { minLength: 10, maxLength: 10 }), (attempts) => {
      const item = { attempts: 0, failure: null };
      const pauses = attempts.map(([waits, kind]) => {
        for (const [why, isOffline, isEarly] of [...waits, [kind, false]])
          Object.assign(item, afterFailure(item, new Failure(why), { isOffline, isEarly }, NOW));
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

test('any picture comes out as it looks on white paper', async () => {
  const raw = { width: 16, height: 16, channels: 4 };
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1024, maxLength: 1024 }), async (pixels) => {
      const png = await sharp(Buffer.from(pixels), { raw }).png().toBuffer();
      const ours = await sharp(Buffer.from(onWhite(Uint8Array.from(png).buffer)))
        .removeAlpha()
        .raw()
        .toBuffer();
      const expected = await sharp(png).flatten({ background: 'white' }).raw().toBuffer();
      expect(Math.max(...expected.map((value, index) => Math.abs(value - ours[index])))).toBeLessThanOrEqual(1);
    }),
    { numRuns: 20 },
  );
});

test('the first release’s outbox and reports open whole', () => {
  const open = ({ format }, data) => deserialize(format, JSON.stringify({ version: 1, data }));
  const payload = { category: 'road', description: 'A deep pothole', lat: null, lng: null, address: 'Mill Street' };
  const item = { id: 'r1', ownerId: 'ann', payload, attempts: 2, nextTryAt: 5, failure: null, createdAt: 1 };
  expect(
    open(outboxSlices.outbox, {
      items: [{ ...item, photos: [{ name: 'p1', isUploaded: true }] }],
      litter: ['ann/r0/p0.jpg'],
    }),
  ).toMatchObject({
    items: [{ ...item, photos: ['p1'] }],
    cleanups: [{ ownerId: 'ann', reportId: 'r0', photos: ['p0'], deletesReport: false }],
  });

  const report = {
    ...payload,
    id: 'r2',
    number: 'R-2027-000002',
    photoKeys: [],
    department: 'Roads',
    status: 'accepted',
    createdAt: 1,
    updatedAt: 2,
  };
  const history = [{ status: 'accepted', reply: 'On Tuesday.', at: 2 }];
  expect(
    open(reports, { items: { r2: { ...report, history } }, checkedAt: { r2: 3 }, summary: null }).items.r2,
  ).toMatchObject({
    ...report,
    history: [{ ...history[0], signature: 'Roads' }],
  });
});

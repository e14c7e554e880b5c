import fc from 'fast-check';
import { afterOpening, markOf } from '@/lib/rules/marks';
import { surveyRevision } from '@/lib/rules/revisions';
import { deserialize } from '@/store/core/storedFormat';
import { seenFormat } from '@/store/seen/format';
import { firstContentArrived, seenSlices } from '@/store/seen/slice';
import { HOUR, nearNow, NOW } from '../support/arbitraries';

const markIn = (reading, revision) => markOf({ kind: 'news', ...revision }, { readings: { news: reading } });

test('opening clears a mark, and only a later change brings one back', () => {
  fc.assert(
    fc.property(nearNow(5), fc.nat(5), (appearedAt, hours) => {
      const item = { id: 'a', appearedAt, changedAt: appearedAt + hours * HOUR };
      const unopened = { since: NOW, opened: {} };
      const opened = afterOpening(unopened, item);
      const changed = { ...item, changedAt: Math.max(NOW, item.changedAt) + 1 };
      expect(markIn(unopened, item) === 'new').toBe(appearedAt > NOW);
      expect([markIn(opened, item), markIn(opened, changed)]).toEqual([null, 'updated']);
    }),
  );
});

test('the memory of opened items is bounded, and a forgotten one is not marked again', () => {
  const items = Array.from({ length: 600 }, (_, at) => ({ id: `${at}`, appearedAt: at + 1, changedAt: at + 1 }));
  const reading = items.reduce(afterOpening, { since: 0, opened: {} });
  expect(Object.keys(reading.opened)).toHaveLength(500);
  expect(items.filter((item) => markIn(reading, item))).toEqual([]);
});

test('a survey published long ago is new on the day it opens', () => {
  const revision = surveyRevision({ id: 'a', publishedAt: 1, updatedAt: 1, opensAt: 9 });
  expect(markOf(revision, { readings: { surveys: { since: 5, opened: {} } } })).toBe('new');
});

test('version 1 keeps its marks and dismissals, and the kinds that it did not mark start unmarked', () => {
  const data = { since: 10, opened: { read: 20 }, shownAlerts: ['a'], announcedAlerts: ['a', 'dismissed'] };
  const upgraded = deserialize(seenFormat, JSON.stringify({ version: 1, data }));
  const seen = seenSlices.seen.reducer(upgraded, firstContentArrived(30));
  const mark = (kind, id, time) => markOf({ kind, id, appearedAt: time, changedAt: time }, seen);

  expect([mark('alerts', 'read', 20), mark('alerts', 'x', 20), mark('news', 'x', 20)]).toEqual([null, 'new', 'new']);
  expect([mark('events', 'x', 20), mark('reports', 'x', 20), mark('surveys', 'x', 31)]).toEqual([null, null, 'new']);
  expect(seen).toMatchObject({ shownAlerts: ['a'], announcedAlerts: data.announcedAlerts });
  expect(seen.allClearsSeenAt).toEqual({ dismissed: 0 });
});

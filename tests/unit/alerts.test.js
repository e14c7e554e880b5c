import fc from 'fast-check';
import { allClears } from '@/lib/rules/alerts/allClear';
import { areaLabels } from '@/lib/rules/alerts/area';
import { changesText } from '@/lib/rules/alerts/changes';
import { alertLabels, cardTiming, fullTiming } from '@/lib/rules/alerts/labels';
import { arrangeAlerts, rankAlerts } from '@/lib/rules/alerts/ranking';
import { HOUR, listOf, nearNow, NOW } from '../support/arbitraries';

const mostSevereFirst = ['critical', 'warning', 'info'];
const PLACES = ['Mill Street', 'Weir Lane', 'Old Town', 'Quayside', 'Hill Road'];
const fields = {
  severity: fc.constantFrom(...mostSevereFirst),
  area: fc.subarray(PLACES, { minLength: 1, maxLength: 2 }).map((places) => places.join(', ')),
};
const alerts = listOf({ ...fields, status: fc.constant('active'), startsAt: nearNow(30), updatedAt: nearNow(3) });
const streets = fc.subarray(PLACES, { maxLength: 2 });

const isOwn = ({ area }, names) => names.some((name) => area.includes(name));
const isLive = ({ severity, startsAt }) => startsAt <= NOW + (severity === 'critical' ? 24 * HOUR : 0);

function arranged(given, names) {
  const { urgent, live, planned } = arrangeAlerts(given, names, NOW);
  const rows = [...urgent.map((alert) => ({ alert })), ...live, ...planned];
  const alertsOf = (some) => some.map(({ alert }) => alert);
  return { all: alertsOf(rows), shown: alertsOf(rows.filter(({ isFolded }) => !isFolded)), urgent };
}

test('live alerts rank before planned ones, then by severity, her streets and time, in whatever order they came', () => {
  fc.assert(
    fc.property(alerts, streets, (given, names) => {
      const place = (alert) =>
        !isLive(alert) * 1e14 +
        mostSevereFirst.indexOf(alert.severity) * 1e13 +
        !isOwn(alert, names) * 1e12 +
        (alert.startsAt > NOW ? 1e11 + alert.startsAt - NOW : 1e10 + NOW - alert.updatedAt);
      const ranked = rankAlerts(given, names, NOW);
      expect(ranked.map(place)).toEqual(given.map(place).sort((first, second) => first - second));
      expect(rankAlerts(given.toReversed(), names, NOW)).toEqual(ranked);
    }),
  );
});

test('folding loses no alert and hides no critical or own-street one; three other live ones and one planned one show', () => {
  fc.assert(
    fc.property(alerts, streets, (given, names) => {
      const { all, shown, urgent } = arranged(given, names);
      const isPinned = (alert) => alert.severity === 'critical' || isOwn(alert, names);
      const others = all.filter((alert) => !isPinned(alert));
      expect(all).toEqual(rankAlerts(given, names, NOW));
      expect(urgent).toEqual(all.filter((alert) => alert.severity === 'critical' && isLive(alert)));
      expect(shown.filter(isPinned)).toEqual(all.filter(isPinned));
      expect(shown.filter((alert) => !isPinned(alert))).toEqual([
        ...others.filter(isLive).slice(0, 3),
        ...others.filter((alert) => !isLive(alert)).slice(0, 1),
      ]);
    }),
  );
});

test('adding a street never removes or hides an alert', () => {
  const added = fc.oneof(fc.constantFrom(...PLACES), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(alerts, streets, added, (given, names, name) => {
      const [before, after] = [arranged(given, names), arranged(given, [...names, name])];
      expect(new Set(after.all)).toEqual(new Set(given));
      expect(after.shown).toEqual(expect.arrayContaining(before.shown));
    }),
  );
});

test('an all-clear is due for what she was shown or missed, until a day after she first saw it', () => {
  const resolved = listOf({
    ...fields,
    status: fc.constant('resolved'),
    resolvedAt: nearNow(50).map((time) => time - 50 * HOUR),
    wasShown: fc.boolean(),
    seenAt: fc.option(fc.constantFrom(NOW - HOUR, NOW - 25 * HOUR, 0), { nil: undefined, freq: 2 }),
  });
  const since = NOW - 70 * HOUR;
  fc.assert(
    fc.property(resolved, streets, (given, names) => {
      const shownAlerts = given.filter(({ wasShown }) => wasShown).map(({ id }) => id);
      const allClearsSeenAt = Object.fromEntries(given.map(({ id, seenAt }) => [id, seenAt]));
      const rows = allClears(given, { since, shownAlerts, allClearsSeenAt }, names, NOW);
      const due = given
        .filter(({ seenAt }) => seenAt === undefined || seenAt === NOW - HOUR)
        .filter(
          (one) => one.wasShown || (one.resolvedAt > since && (one.severity === 'critical' || isOwn(one, names))),
        );
      expect(new Set(rows.map(({ alert }) => alert))).toEqual(new Set(due));
      expect(rows.map(({ isFolded }) => isFolded)).toEqual(rows.map((_, index) => index >= 2));
    }),
  );
});

const at = (time) => (time ? Date.parse(`2027-01-${time}`) : null);

function described({ start = '06T16:10', end, resolved, updated = start, noted }) {
  const alert = {
    area: 'Mill Street',
    status: resolved ? 'resolved' : 'active',
    startsAt: at(start),
    expectedEndAt: at(end),
    resolvedAt: at(resolved),
    publishedAt: at(start),
    updatedAt: at(updated),
    latestNote: noted ? { text: 'Leave now.', at: at(noted), status: 'active' } : null,
  };
  return [alert, alertLabels(alert, [], null, NOW)];
}

test.each([
  ['Since 16:10 · expected to end 21:00', { end: '06T21:00' }],
  ['Since yesterday 23:30 · expected to end tomorrow 06:00', { start: '05T23:30', end: '07T06:00' }],
  ['Since 16:10 · end not known', {}],
  ['Since 16:10 · end not known · updated 17:40', { updated: '06T17:40' }],
  ['Since 09:00 · was expected to end 14:00', { start: '06T09:00', end: '06T14:00' }],
  ['Planned from Fri 08:00', { start: '08T08:00' }],
  ['Fri 08:00–16:00', { start: '08T08:00', end: '08T16:00' }],
  ['Resolved 17:20', { end: '06T21:00', resolved: '06T17:20', updated: '06T17:20' }],
])('%s', (expected, times) => {
  expect(fullTiming(...described(times))).toBe(expected);
});

test('a card leaves the time of its last update to the note only when the note is that update', () => {
  const times = { end: '06T21:00', updated: '06T17:40' };
  expect(cardTiming(...described({ ...times, noted: '06T17:40' }))).toBe('Since 16:10 · expected to end 21:00');
  expect(cardTiming(...described({ ...times, noted: '06T17:00' }))).toMatch(/ · updated 17:40$/);
});

test('a warning written before the end is not a resolved alert’s last word', () => {
  expect(described({ noted: '06T17:00', resolved: '06T17:20' })[1].note).toBeNull();
});

const MANY = 'Mill Lane, Weir Street 1–47, Tanners Row, Ferry Road\nOsier Close; Brewery Yard, and Lock Cottages';

test.each([
  ['Mill Lane, Weir Street', ['weir st'], 'Weir Street, Mill Lane'],
  [MANY, ['weir st'], 'Weir Street 1–47 and 6 more places'],
  [MANY, [], 'Mill Lane, Weir Street 1–47 and 5 more places'],
  ['Mill Street 1, 3, 5a\nOld Town', ['old town'], 'Old Town, Mill Street 1, 3, 5a'],
  ['Every home between the station and the far end of Weir Street', [], 'Every home between the station and the far…'],
  [
    'Every home between the station and the far end of Weir Street',
    ['weir st'],
    'Weir Street: Every home between the station…',
  ],
  ['Weir Street 1–47 (odd numbers only)', ['weir st'], 'Weir Street 1–47 (odd numbers only)'],
])('a row shortens %j, with streets %j, to "%s"', (area, names, expected) => {
  expect(areaLabels(area, names).short).toBe(expected);
});

test.each([
  ['Raised from Warning to Critical.', { severity: { from: 'warning', to: 'critical' } }],
  ['Lowered from Critical to Info.', { severity: { from: 'critical', to: 'info' } }],
  ['Area extended to Old Town.', { area: { from: 'Mill Street', to: 'Old Town\nMill Street' } }],
  ['Area changed from “Mill Street” to “Old Town”.', { area: { from: 'Mill Street', to: 'Old Town' } }],
  ['Start moved from Fri 08:00 to Sat 09:00.', { startsAt: { from: at('08T08:00'), to: at('09T09:00') } }],
  ['Expected end moved from 21:00 to tomorrow 09:00.', { expectedEndAt: { from: at('06T21:00'), to: at('07T09:00') } }],
  ['Now expected to end 21:00.', { expectedEndAt: { from: null, to: at('06T21:00') } }],
  ['The end is no longer known; it was expected 21:00.', { expectedEndAt: { from: at('06T21:00'), to: null } }],
])('%s', (expected, changes) => {
  expect(changesText(changes, NOW)).toBe(expected);
});

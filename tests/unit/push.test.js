import fc from 'fast-check';
import { bannerOf } from '@/lib/rules/push/banner';
import { isSilenced, remembering } from '@/lib/rules/push/delivery';
import { selectVisibleToasts, toastClosed, toastShown, toastsSlice } from '@/store/toasts/slice';
import { secretKeyFrom } from '../../supabase/functions/_shared/secretKey';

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

test.each([
  [{}, 'Alert · Mill Street, Old Town'],
  [{ status: 'in_progress' }, 'Alert · In progress · Mill Street, Old Town'],
  [{ changed: ['area'] }, 'Alert · Area now: Mill Street, Old Town'],
  [{ changed: ['expected_end_at'] }, 'Alert · Expected to end 18:00 · Mill Street, Old Town'],
  [{ changed: ['expected_end_at'], expectedEndAt: null }, 'Alert · End time not known · Mill Street, Old Town'],
  [{ changed: ['starts_at'] }, 'Alert · Since 09:00 · Mill Street, Old Town'],
  [{ startsAt: +new Date(2027, 0, 11, 8) }, 'Alert · Planned from tomorrow 08:00 · Mill Street, Old Town'],
  [{ changed: ['severity'], isCritical: true }, 'Alert · No longer critical · Mill Street, Old Town'],
  [{ changed: ['area'], note: 'Tankers are out.' }, 'Tankers are out.'],
])('the banner of an alert with %j reads "%s"', (update, text) => {
  const at = (hour) => +new Date(2027, 0, 10, hour);
  const alert = { topic: 'alerts', status: 'active', severity: 'warning', detail: 'Mill Street,\r\n\nOld Town' };
  expect(bannerOf({ ...alert, startsAt: at(9), expectedEndAt: at(18), changed: [], ...update }, at(12)).text).toBe(
    text,
  );
});

test('whatever waits, the newest alarm shows first, feedback shows, and no item has two', () => {
  const toast = fc.record({
    link: fc.constantFrom(undefined, ...'abcdef'),
    tone: fc.constantFrom('critical', 'good', 'info'),
  });
  fc.assert(
    fc.property(fc.array(toast, { minLength: 1, maxLength: 20 }), (drawn) => {
      const sent = drawn.map(({ link, tone }) => ({ link, tone, isUrgent: tone !== 'info' && !!link }));
      const toasts = sent.map(toastShown).reduce(toastsSlice.reducer, []);
      const visible = selectVisibleToasts({ toasts });
      const last = sent.at(-1);
      expect(new Set(toasts.map(({ link }) => link)).size).toBe(toasts.length);
      expect(visible.length).toBeLessThanOrEqual(4);
      const alarm = toasts.findLast(({ isUrgent, tone }) => isUrgent && tone === 'critical');
      expect(!alarm || visible[0] === alarm).toBe(true);
      expect(!!last.link || visible.includes(last)).toBe(true);
    }),
  );
});

test('a fourth alarm does not wait: the older ones share a banner, and go with it', () => {
  const alarm = (title) => ({ title, link: `/alerts/${title}`, tone: 'critical', isUrgent: true });
  const toasts = ['Fire', 'Flood', 'Gas', 'Ice'].map(alarm).map(toastShown).reduce(toastsSlice.reducer, []);
  const visible = selectVisibleToasts({ toasts });
  expect(visible).toMatchObject([
    alarm('Ice'),
    alarm('Gas'),
    { title: '2 more critical alerts', text: 'Flood · Fire' },
  ]);
  expect(toastsSlice.reducer(toasts, toastClosed(visible[2].link))).toEqual([alarm('Gas'), alarm('Ice')]);
});

test('the record of what she was told stays bounded, and keeps an old alarm', () => {
  const news = Array.from({ length: 600 }, (_, index) => [`/news/${index}`, { version: index + 2, phase: 'live' }]);
  const told = remembering({ '/alerts/old': { version: 1, phase: 'alarm' } }, Object.fromEntries(news));
  expect([Object.keys(told).length, '/alerts/old' in told, '/news/599' in told]).toEqual([500, true, true]);
});

test.each([
  ['{"billing":"other","default":"new"}', 'new'],
  ['{"renamed":"new"}', 'new'],
  ['{}', 'legacy'],
  [undefined, 'legacy'],
])('with SUPABASE_SECRET_KEYS as %s, the functions use the %s key', (keys, expected) => {
  const settings = { SUPABASE_SECRET_KEYS: keys, SUPABASE_SERVICE_ROLE_KEY: 'legacy' };
  expect(secretKeyFrom((name) => settings[name])).toBe(expected);
});

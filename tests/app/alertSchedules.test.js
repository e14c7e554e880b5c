import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { launch } from '@/app/launch';
import { closeApp } from '../support/app';
import { addAlert } from '../support/content';
import { runScheduledTasks } from '../support/fakes/backgroundTasks';
import { notify } from '../support/feed';
import { subscribe } from '../support/notifications';
import { phone } from '../support/phone';
import { column, person, sql } from '../support/town';

const SEVERITIES = ['info', 'warning', 'critical'];
const STATUSES = ['active', 'in_progress', 'resolved'];
const RECORDED = ['area', 'expected_end_at', 'severity', 'starts_at'];

const sometimes = (...values) => fc.oneof(fc.constant(undefined), fc.constantFrom(...values));
const rarely = (...values) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, fc.constantFrom(...values));

const saves = fc.record({
  fields: fc.record({
    severity: sometimes(...SEVERITIES),
    status: rarely('in_progress', 'in_progress', 'resolved'),
    title: rarely('No water', 'No water at all'),
    area: rarely('Mill Street', 'Old Town'),
    starts_at: rarely('2020-01-01T08:00:00Z', '2020-01-01T09:00:00Z'),
    expected_end_at: rarely(null, '2099-01-01T08:00:00Z', '2099-01-02T08:00:00Z'),
  }),
  note: sometimes('Still no water', 'Go to the Leisure Centre'),
  isNotifyOn: fc.boolean(),
  retries: fc.nat(2),
  check: fc.constantFrom('none', 'before notify', 'after notify', 'after notify'),
});

/** The rules, written apart from the trigger. Null when the save leaves no trace in the timeline. */
function expectedEntry(before, after, { note = null, isNotifyOn }) {
  const changed = RECORDED.filter((field) => before[field] !== after[field]);
  const hasMoved = before.status !== after.status;
  const hasRisen = SEVERITIES.indexOf(after.severity) > SEVERITIES.indexOf(before.severity);
  if (!hasMoved && !note && changed.length === 0) return null;
  const notified = hasMoved || (hasRisen && after.status !== 'resolved') || isNotifyOn;
  return { status: after.status, note, changed, notified };
}

test('after any edits, notes and retries, the timeline and notifications follow the rules, and no banner is false', async () => {
  const editor = await person('editor');
  await subscribe('Alerts');
  await closeApp();
  launch();

  async function play(severity, steps) {
    let alert = { title: 'No water', severity, status: 'active', area: 'Mill Street', expected_end_at: null };
    alert.starts_at = '2020-01-01T08:00:00Z';
    const { id } = await addAlert(alert);
    const timeline = [{ status: 'active', note: null, changed: [], notified: true }];
    const ofAlert = (banners) => banners.filter(({ identifier }) => identifier.endsWith(id));
    const notifications = () => timeline.filter(({ notified }) => notified).length;

    async function check() {
      const shownBefore = ofAlert(phone.bannersEverShown).length;
      await runScheduledTasks();
      const shown = ofAlert(phone.bannersEverShown);
      const claims = ofAlert(phone.banners).map(({ content, trigger }) => ({
        isResolved: content.title.startsWith('Resolved: '),
        isAlarm: trigger.channelId === 'critical',
      }));
      const isResolved = alert.status === 'resolved';
      const truth = { isResolved, isAlarm: !isResolved && alert.severity === 'critical' };
      expect(claims).toEqual(truth.isAlarm || claims.length > 0 ? [truth] : []);
      expect(shown.length).toBeLessThanOrEqual(Math.min(shownBefore + 1, notifications()));
      return shown;
    }

    for (const step of steps) {
      const fields = JSON.parse(JSON.stringify(step.fields));
      if (STATUSES.indexOf(fields.status) < STATUSES.indexOf(alert.status)) delete fields.status;
      const [version] = await column('select updated_at from alerts where id = $1', id);
      const save = { item_id: id, change_id: randomUUID(), fields, note: step.note, notify: step.isNotifyOn };
      for (let tries = 0; tries <= step.retries; tries += 1)
        await editor.call('change_alert', { ...save, seen_version: version });

      const entry = expectedEntry(alert, { ...alert, ...fields }, step);
      alert = { ...alert, ...fields };
      if (entry) timeline.push(entry);
      if (step.check === 'before notify') await check();
      if (step.check === 'none') continue;
      await notify();
      const last = (await check()).at(-1).content;
      const isTold = entry?.notified && entry.note;
      expect(isTold ? last.body : null).toBe(isTold || null);
    }

    await notify();
    await check();
    const recorded = await sql(
      `select status, note, array(select jsonb_object_keys(changes) order by 1) changed, notified
      from alert_status_changes where alert_id = $1 order by position`,
      id,
    );
    expect(recorded).toEqual(timeline);
    expect(await sql(`select from private.push_feed where payload ->> 'item_id' = $1`, id)).toHaveLength(
      notifications(),
    );
  }

  const story = fc.array(saves, { minLength: 3, maxLength: 8 });
  await fc.assert(fc.asyncProperty(fc.constantFrom(...SEVERITIES), story, play), {
    seed: 20270110,
    numRuns: 12,
    endOnFailure: true,
  });
});

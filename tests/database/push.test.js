import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { addAlert, addEvent, addNews, addSurvey, fileReport, inDays, setStatus } from '../support/content';
import { device, notify } from '../support/feed';
import { anonymous, call, column, person, service, sql } from '../support/town';

test.each([
  ['each calls notify', true],
  ['none ever calls notify', false],
])('300 notifications from 20 concurrent publishers arrive once each, when %s', async (_name, callsNotify) => {
  const editor = await person('editor');
  const readers = [await device(['alerts']), await device(['alerts']), await device(['alerts'])];
  const titles = Array.from({ length: 300 }, (_, index) => `Alert ${index}`);

  const waiting = [...titles];
  async function publish() {
    while (waiting.length > 0) {
      const fields = { title: waiting.pop(), type: 'outage', severity: 'info', area: 'Here', status: 'active' };
      await editor.call('save_content', { topic: 'alerts', item_id: randomUUID(), fields });
      if (callsNotify) await notify();
    }
  }
  async function listen({ read }) {
    const received = [];
    for (let round = 0; round < 500 && received.length < titles.length; round += 1) {
      const feed = await read();
      received.push(...feed.entries);
      await (feed.is_overdue ? notify() : setTimeout(50));
    }
    return [...received, ...(await read()).entries].map(({ title }) => title).sort();
  }

  const [received] = await Promise.all([Promise.all(readers.map(listen)), ...Array.from({ length: 20 }, publish)]);
  expect(received).toEqual(readers.map(() => [...titles].sort()));
});

test('a device gets its own topics, from the moment it subscribed', async () => {
  await addNews({ title: 'Before' });
  await notify();
  const phone = await device(['news', 'surveys']);
  await addNews({ title: 'News' });
  await addEvent({ title: 'Event' });
  await addSurvey({ title: 'Survey' });
  expect(await phone.titles()).toEqual(['News', 'Survey']);
  expect(await phone.titles()).toEqual([]);
});

test('only first publishing notifies: no draft, edit, return from the archive or imported history', async () => {
  const phone = await device(['alerts', 'events', 'news', 'surveys']);
  const event = await addEvent({ status: 'draft' });
  await addAlert({ status: 'draft' });
  await addAlert({ status: 'resolved' });
  await addNews({ published_at: inDays(-400) });
  await addEvent({ starts_at: inDays(-9) });
  await addSurvey({ opens_at: inDays(1) });
  expect(await phone.titles()).toEqual([]);
  await setStatus('events', event, 'published');
  expect(await phone.titles()).toEqual(['Concert']);
  for (const status of ['published', 'archived', 'published']) await setStatus('events', event, status);
  expect(await phone.titles()).toEqual([]);
});

test('a scheduled survey that is withdrawn or moved is announced once, when it really opens', async () => {
  const phone = await device(['surveys']);
  const survey = await addSurvey({ opens_at: inDays(1) });
  await setStatus('surveys', survey, 'draft');
  expect(await sql('select from private.push_records')).toEqual([]);
  await setStatus('surveys', survey, 'open');
  expect(await phone.titles()).toEqual([]);
  await sql(`update surveys set opens_at = now() - interval '1 second'`);
  expect(await phone.titles()).toEqual(['The park']);
  await sql(`update surveys set title = 'The new park'`);
  expect([await phone.titles(), await sql('select from private.push_records')]).toEqual([[], []]);
});

test('a change in SQL joins the timeline, and notifies if the alert is critical or the manual’s settings say so', async () => {
  await addAlert({ title: 'Fire', severity: 'critical' });
  await addAlert();
  await notify();
  const phone = await device(['alerts']);
  await sql(`update alerts set area = 'Old Town'`);
  expect(await phone.titles()).toEqual(['Fire']);
  const moved = { area: { from: 'Mill Street', to: 'Old Town' } };
  expect(await column(`select changes from alert_status_changes where changes <> '{}'`)).toEqual([moved, moved]);

  await sql(readFileSync('docs/notifications.md', 'utf8').match(/```sql\n([^`]+)```/)[1]);
  await notify();
  expect((await phone.read()).entries).toMatchObject([{ title: 'No water', note: 'Tankers are at the market.' }]);
});

test('a table with no topic is not announced as a survey', async () => {
  await expect(
    sql(`create temporary table notices (id uuid, title text, status text);
      create trigger announce after insert on notices for each row execute function private.announce_content();
      insert into notices values (gen_random_uuid(), 'Notice', 'published')`),
  ).rejects.toThrow('The table notices has no notification topic.');
});

test('10,000 missed entries take one read, with the last word on each item', async () => {
  const ids = await Promise.all([0, 1, 2].map(async () => (await addNews({ published_at: inDays(-9) })).id));
  const phone = await device(['news']);
  await sql(
    `insert into private.push_feed (record_id, topic, payload)
    select gen_random_uuid(), 'news', jsonb_build_object('item_id', ($1::uuid[])[n % 3 + 1], 'n', n, 'at', now())
    from generate_series(1, 10000) n`,
    ids,
  );
  expect((await phone.read()).entries.map(({ n }) => n)).toEqual([9998, 9999, 10000]);
  expect(await phone.titles()).toEqual([]);
});

test('a phone that reads late gets corrected titles, and nothing of what was withdrawn', async () => {
  const phone = await device(['events', 'news', 'surveys']);
  const [event, survey] = [await addEvent(), await addSurvey()];
  await addNews({ title: 'Bugdet adopted' });
  await notify();
  await setStatus('events', event, 'archived');
  await setStatus('surveys', survey, 'closed');
  await sql(`update news_items set title = 'Budget adopted'`);
  expect(await phone.titles()).toEqual(['Budget adopted']);
});

test('after an hour, only a critical alert that is still current is news', async () => {
  const phone = await device(['alerts']);
  await addAlert({ title: 'Fire', severity: 'critical' });
  await addAlert({ title: 'Old warning' });
  await setStatus('alerts', await addAlert({ title: 'Over', severity: 'critical' }), 'resolved');
  await notify();
  await sql(`update private.push_feed
    set created_at = now() - interval '61 minutes', payload = payload || jsonb_build_object('at', now() - interval '61 minutes')`);
  await addAlert({ title: 'New warning' });
  expect(await phone.titles()).toEqual(['Fire', 'New warning']);
});

test('unused registrations expire, and the oldest make room in a full table', async () => {
  const ids = () => column('select id from devices order by registration_number');
  const [unused, oldest, renewed] = [await device(['news']), await device(['news']), await device(['news'])];
  await sql(`update devices set registered_at = now() - interval '91 days' where id <> $1`, oldest.id);
  await renewed.register();
  expect(await ids()).toEqual([oldest.id, renewed.id]);
  expect(await unused.read()).toMatchObject({ is_registered: false });

  await sql(
    `select setval(pg_get_serial_sequence('devices', 'registration_number'), max(registration_number) + 249998) from devices`,
  );
  const newcomer = await device(['news']);
  expect(await ids()).toEqual([renewed.id, newcomer.id]);
});

test('a personal entry waits for its owner’s session', async () => {
  const owner = await person();
  const phone = await device(['alerts'], owner.client);
  const report = await fileReport(owner);
  await setStatus('reports', report, 'accepted');
  await addAlert();
  await notify();
  expect(await phone.read()).toMatchObject({ entries: [{ title: 'No water' }], has_personal: true });
  expect(await phone.readPersonal(await person())).toBeNull();
  expect((await phone.readPersonal(owner)).entries).toMatchObject([{ title: report.number }]);
});

test('a sender that dies halfway loses nothing and doubles nothing', async () => {
  const phone = await device(['alerts']);
  await addAlert({ title: 'Sent, not finished' });
  await addAlert({ title: 'Claimed, not sent' });
  const [first] = await call(service, 'claim_push_records');
  await call(service, 'append_to_push_feed', { message: first.payload, to_topic: 'alerts' });
  await sql('update private.push_records set due_at = now()');
  expect((await phone.titles()).sort()).toEqual(['Claimed, not sent', 'Sent, not finished']);
});

test('entries go after 7 days', async () => {
  const phone = await device(['alerts']);
  await addAlert({ title: 'Old' });
  await notify();
  await sql(`update private.push_feed set created_at = now() - interval '169 hours'`);
  await addAlert({ title: 'New' });
  expect(await phone.titles()).toEqual(['New']);
  expect(await sql('select from private.push_feed')).toHaveLength(1);
});

test('the functions take neither text nor a user from their caller', async () => {
  const victim = await person();
  await notify({ topic: 'alerts', payload: { id: randomUUID(), title: 'Forged' } });
  await anonymous.functions.invoke('register-device', {
    body: { id: randomUUID(), topics: [], user_id: victim.id, userId: victim.id },
  });
  expect(await sql('select from private.push_feed')).toEqual([]);
  expect(await column('select user_id from devices')).toEqual([null]);
});

test.each([{ id: 'short', topics: [] }, { id: randomUUID(), topics: ['reports'] }, 'not JSON'])(
  'register-device refuses %j',
  async (body) => {
    expect((await anonymous.functions.invoke('register-device', { body })).error.context.status).toBe(400);
  },
);

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { addAlert, addEvent, addNews, addSurvey, fileReport, inDays, setStatus } from '../support/content';
import { anonymous, call, column, person, service, sql } from '../support/town';

const notify = (body) => anonymous.functions.invoke('notify', { body });

async function device(topics, client = anonymous) {
  const id = randomUUID();
  await client.functions.invoke('register-device', { body: { id, topics } });
  const cursors = {};
  async function read(as = client) {
    const feed = await call(as, 'read_push_feed', { device_id: id, ...cursors });
    Object.assign(cursors, {
      after_topics: feed.topics_cursor,
      after_personal: feed.personal_cursor ?? cursors.after_personal,
    });
    return feed;
  }
  return { read, titles: async (as) => (await notify().then(() => read(as))).entries.map(({ title }) => title) };
}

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

test('a personal entry waits for its owner’s session', async () => {
  const owner = await person();
  const phone = await device(['alerts'], owner.client);
  const report = await fileReport(owner);
  await setStatus('reports', report, 'accepted');
  await addAlert();
  expect(await phone.titles(anonymous)).toEqual(['No water']);
  expect(await phone.titles((await person()).client)).toEqual([]);
  expect(await phone.titles()).toEqual([report.number]);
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

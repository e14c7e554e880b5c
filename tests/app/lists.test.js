import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, inDays, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { emit, phone } from '../support/phone';
import { labels, openTab, refresh, scrollToEnd, see, seeDashboard, seeListed, seeNo, tap } from '../support/resident';

const stories = (count) => Array.from({ length: count }, (_, index) => `Story ${index}`);
const addStories = (count) =>
  Promise.all(stories(count).map((title, index) => addNews({ title, published_at: inDays(-index - 1) })));

test('news comes 20 at a time, and one published meanwhile neither repeats nor hides a row', async () => {
  await addStories(45);
  await openApp('/news');
  await seeListed(stories(20));
  await addNews({ title: 'Latest' });
  await scrollToEnd();
  await seeListed(stories(40));
  await scrollToEnd();
  await seeListed(stories(45));
  await refresh();
  await seeListed(['Latest', ...stories(45)]);
  expect(labels(/^Story/).length).toBeLessThan(45);
});

test('a page that fails removes nothing, and can be tried again', async () => {
  await addStories(25);
  await openApp('/news');
  await seeListed(stories(20));
  network.spoil('latest_news', faults.serverError, 1);
  await scrollToEnd();
  await see('Couldn’t load more');
  await seeListed(stories(20));
  await tap('Retry');
  await seeListed(stories(25));
});

test('after an offline restart the filters work on the saved events, and Past ends at 90 days', async () => {
  await addEvent({ title: 'Run', category: 'sporting', starts_at: inDays(5) });
  await addEvent({ title: 'Concert' });
  for (const days of [91, 89, 2]) await addEvent({ title: `${days} ago`, starts_at: inDays(-days) });
  await openApp('/events');
  await tap('Past');
  await seeListed(['2 ago', '89 ago']);

  await reopenApp({ link: '/events', meanwhile: () => network.setAirplaneMode(true) });
  await seeListed(['Concert', 'Run']);
  await see('You are offline');
  await tap('Sporting');
  await seeListed(['Run']);
  await tap('Past');
  await see('No events in the last 90 days in this category');
  await tap('Cultural');
  await seeListed(['2 ago', '89 ago']);
});

test('loading, failed and empty are three different states', async () => {
  network.spoil('resolved_alerts', faults.hang, 1);
  await addAlert({ status: 'resolved', updated_at: inDays(-31) });
  await openApp('/alerts');
  await tap('Resolved');
  await pass(500);
  expect(labels('Loading')).toHaveLength(1);
  await pass(10_000);
  await see('Couldn’t check for alerts');
  await tap('Retry');
  await see('No alerts were resolved in the last 30 days');
});

test('a list whose one request was lost is read again after the next check', async () => {
  network.spoil('resolved_alerts', faults.cutOff, 1);
  await openApp('/alerts');
  await tap('Resolved');
  await see('Couldn’t check for alerts');
  await pass(23_000);
  await see('No alerts were resolved in the last 30 days');
});

test.each([
  ['events', addEvent, 'Concert'],
  ['news_items', addNews, 'Budget adopted'],
])(
  'one of the %s that was withdrawn opens as no longer available, and its saved copy goes',
  async (table, add, title) => {
    const item = await add();
    await openApp();
    await seeDashboard();
    await setStatus(table, item, 'archived');
    await tap(new RegExp(`^${title}`));
    await see('No longer available');
    await tap('Back');
    await seeDashboard();
    await seeNo(title);
    expect([...phone.storage.values()].join()).not.toMatch(/Concert|Budget adopted|14 votes/);
  },
);

test.each(['/alerts/42', '/alerts/%E0%A4%A', '/nowhere', '/news/constructor'])(
  'the link %s is no longer available, and has a way back',
  async (link) => {
    await openApp(link);
    await see('No longer available');
    await tap('Back');
    await seeNo('No longer available');
  },
);

test('a link opened cold leads back to its list, and one that arrives later to where she was', async () => {
  const [event, alert] = [await addEvent(), await addAlert()];
  await openApp(`/events/${event.id}`);
  await see('Add to calendar');
  await tap('Back');
  await see('Upcoming');

  await openTab('More');
  emit('link', { url: `resident://alerts/${alert.id}` });
  await see('Status history');
  await tap('Back');
  await see('Notification settings');
});

import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, inDays } from '../support/content';
import { network } from '../support/network';
import { emit, phone } from '../support/phone';
import { see, seeDashboard, seeLabel, tap } from '../support/resident';

test('an article runs no script, and only its safe links open, once, outside the app', async () => {
  const body_html = '<script>alert(1)</script><a href="https://example.org/" target="_blank">More</a>';
  await openApp(`/news/${(await addNews({ body_html })).id}`);
  const webView = (await seeLabel('Budget adopted')).props;

  expect(webView.javaScriptEnabled).toBe(false);
  expect(webView.source.html).toContain('</header>\n<a href="https://example.org/">More</a></main>');
  const urls = ['about:blank', 'https://example.org/', 'tel:112', 'javascript:alert(1)', 'file:///data', 'intent://x'];
  expect(urls.filter((url) => webView.onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
  expect(phone.openedOutside).toEqual(['https://example.org/', 'tel:112']);
});

test('after 60 articles of 45 KB and an offline restart, the dashboard is there and no key is over 1 MB', async () => {
  await addAlert();
  const articles = [];
  for (let index = 0; index < 60; index += 1) {
    const body_html = `<p>${index} ${'ř'.repeat(22_500)}</p>`;
    articles.push(await addNews({ title: `Story ${index}`, body_html, published_at: inDays(-index) }));
  }
  await openApp();
  await seeDashboard();
  for (const { id, title } of articles) {
    emit('link', { url: `resident://news/${id}` });
    await seeLabel(title);
    await tap('Back');
  }
  await reopenApp({ meanwhile: () => network.setAirplaneMode(true) });

  await seeDashboard();
  await see('No water');
  await tap(/^Story 0/);
  expect((await seeLabel('Story 0')).props.source.html).toContain('<p>0 ř');
  const largest = Math.max(...[...phone.storage.values()].map((text) => Buffer.byteLength(text)));
  expect(largest).toBeGreaterThan(500_000);
  expect(largest).toBeLessThan(1_000_000);
});

test('until the town has written its declaration, the screen says so', async () => {
  await openApp('/accessibility');
  await see('The town has not published its accessibility declaration yet');
});

const holidays = { id: 'holidays', allowsModifications: false, isPrimary: true };

test('with two calendar accounts and no default, the event goes to a writable one', async () => {
  phone.calendars = [holidays, { id: 'work', allowsModifications: true }];
  const event = await addEvent({ description: 'Free' });
  await openApp(`/events/${event.id}`);
  await tap('Add to calendar');

  await see('The event was added to your calendar.');
  const [startDate, endDate] = [event.starts_at, event.ends_at];
  expect(phone.calendarEvents).toEqual([
    { calendarId: 'work', title: 'Concert', location: 'Town hall', notes: 'Free', startDate, endDate },
  ]);
});

test('with no writable calendar, the toast says that the event was not added', async () => {
  phone.calendars = [holidays];
  await openApp(`/events/${(await addEvent()).id}`);
  await tap('Add to calendar');
  await see(/^The event was not added, because this phone has no calendar/);
  await pass(100);
  expect(phone.spoken).toEqual([expect.stringContaining('was not added')]);
});

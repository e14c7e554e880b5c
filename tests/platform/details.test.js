import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, addPicture, inDays } from '../support/content';
import { network } from '../support/network';
import { emit, phone } from '../support/phone';
import { eventually, refresh, see, seeDashboard, seeLabel, tap } from '../support/resident';
import { sql } from '../support/town';

const documentOf = async (title) => (await seeLabel(title)).props;

test('an article runs no script, and only its safe links open, once, outside the app', async () => {
  const body_html = '<script>alert(1)</script><a href="https://example.org/" target="_self">More</a>';
  await openApp(`/news/${(await addNews({ body_html })).id}`);
  const webView = await documentOf('Budget adopted');

  expect(webView.javaScriptEnabled).toBe(false);
  expect(webView.source.html).toContain('</header>\n<a href="https://example.org/">More</a></main>');
  // So no link waits for an answer from JavaScript, which Android would give up on.
  expect(webView.source.html).toContain('<base target="_blank">');
  const urls = ['about:blank', 'https://example.org/', 'tel:112', 'javascript:alert(1)', 'file:///data', 'intent://x'];
  for (const targetUrl of urls) webView.onOpenWindow({ nativeEvent: { targetUrl } });
  expect(phone.openedOutside).toEqual(['https://example.org/', 'tel:112']);
  expect(urls.filter((url) => webView.onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
});

test('an article comes back when its process ends, and Refresh fetches its cover again without losing the place', async () => {
  await openApp(`/news/${(await addNews({ cover_key: await addPicture() })).id}`);
  const first = await seeLabel('Budget adopted');
  await fireEvent(first, Platform.select({ android: 'renderProcessGone', ios: 'contentProcessDidTerminate' }));
  const second = await seeLabel('Budget adopted');
  expect(first).not.toBeOnTheScreen();
  const { html } = second.props.source;
  expect(html).toContain('By 14 votes to 3.');

  const scrollTo = (y) => fireEvent.scroll(second, { nativeEvent: { contentOffset: { y } } });
  await scrollTo(900);
  await refresh();
  expect((await documentOf('Budget adopted')).source.html).toBe(html);
  await scrollTo(0);
  expect((await documentOf('Budget adopted')).source.html).not.toBe(html);
});

test('a pull refreshes an event; offline its picture gives way to the placeholder, and returns with the connection', async () => {
  const event = await addEvent({ image_key: await addPicture() });
  const pictures = () => screen.container.queryAll(({ props }) => props.cachePolicy);
  const pull = () => screen.container.queryAll(({ props }) => props.refreshControl).at(-1).props.refreshControl.props;
  await openApp(`/events/${event.id}`);
  await see('Add to calendar');
  await pass(100);
  await sql(`update events set venue = 'The green'`);
  pull().onRefresh();
  await see('The green');
  await eventually(() => expect(pull().refreshing).toBe(false));

  await reopenApp({ link: `/events/${event.id}`, meanwhile: () => network.setAirplaneMode(true) });
  await see('Add to calendar');
  expect(new Set(pictures().map(({ props }) => props.cachePolicy))).toEqual(new Set(['memory-disk']));
  for (const picture of pictures()) picture.props.onError({ nativeEvent: { error: 'offline' } });
  await eventually(() => expect(pictures().length).toBe(0));
  await see('The green');
  network.setAirplaneMode(false);
  await eventually(() => expect(pictures().length).toBeGreaterThan(0));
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

import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native/pure';
import { commonTexts } from '@/constants/texts/common';
import { openApp, pass, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, addNote, addPicture, addSurvey, inDays } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  openTab,
  scrollToEnd,
  see,
  seeDashboard,
  seeListed,
  seeNo,
  seeTexts,
  tap,
  texts,
} from '../support/resident';
import { sql } from '../support/town';

const UNREACHABLE = 'Can’t reach the town’s server';
const goOffline = () => network.setAirplaneMode(true);
const numbered = (name, count) => Array.from({ length: count }, (_, index) => `${name} ${index}`);

async function open(label, text) {
  await tap(label);
  await see(text);
  await tap('Back');
}

// A list draws only as many rows as it believes fit.
async function drawAllRows() {
  const list = screen.getByTestId('list');
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 5000 } } });
  await fireEvent(list, 'contentSizeChange', 390, 5000);
  await pass(1000);
}

test('details follow the dashboard, the critical first and ahead of pictures, and then all of it opens offline', async () => {
  await addAlert({ title: 'Lamps', severity: 'info', description: 'A cable is cut.' });
  await addAlert({ title: 'Flood', severity: 'critical', description: 'Go upstairs.' });
  await addEvent({ description: 'Bring a cushion.' });
  await addSurvey();
  await addNews({ cover_key: await addPicture() });
  const pictures = () => screen.container.queryAll(({ type }) => /ExpoImage/.test(type));
  const asked = [];
  const { answered, release } = network.hold('news_items');
  network.spoil(
    'content_details',
    faults.rewrite(({ rows }) => asked.push(rows.map(({ title }) => title).sort())),
  );
  await openApp();
  await answered;
  await see('Budget adopted');
  expect([asked, pictures()]).toEqual([[['Flood'], ['Concert', 'Lamps', 'The park']], []]);
  release();
  await eventually(() => expect(pictures()).toHaveLength(1));

  await reopenApp({ meanwhile: goOffline });
  await open(/Flood/, 'Go upstairs.');
  await open(/Lamps/, 'A cable is cut.');
  await open(/^Concert/, 'Bring a cushion.');
  await open(/^The park/, /What first/);
});

test('the Alerts tab and an open alert follow the server, and say so when it stops answering', async () => {
  const alert = await addAlert();
  await openApp('/alerts');
  await see('No water');
  await pass(500);
  network.isDown = true;
  await pass(24_000);
  await see(UNREACHABLE);
  await see(/^Last updated/);

  network.isDown = false;
  await tap(/No water/);
  await seeNo(UNREACHABLE);
  await addNote(alert, 'First note');
  await sql(`insert into alert_status_changes (alert_id, status, note) values ($1, 'active', 'Second note')`, alert.id);
  await pass(24_000);
  await see('First note');
  network.isDown = true;
  await pass(24_000);
  await see(UNREACHABLE);
});

test('offline, a filter of a partly saved list does not say that there is nothing', async () => {
  for (const [index, title] of numbered('Play', 12).entries()) await addEvent({ title, starts_at: inDays(index + 1) });
  await addEvent({ title: 'Run', category: 'sporting', starts_at: inDays(20) });
  await openApp();
  await seeDashboard();
  goOffline();
  await openTab('Events');
  await see(commonTexts.listEndsEarly);
  await tap('Sporting');
  await see('Couldn’t load this');
  expect(texts(/^No upcoming/)).toEqual([]);

  network.setAirplaneMode(false);
  await seeListed(['Run']);
  await seeNo(commonTexts.listEndsEarly);
});

test('the gap between new articles and older saved ones shows, with Retry', async () => {
  const publish = (titles, daysAgo) =>
    Promise.all(titles.map((title, index) => addNews({ title, published_at: inDays(-daysAgo - index) })));
  const [older, newer] = [numbered('Old', 3), numbered('New', 30)];
  await publish(older, 40);
  await openApp('/news');
  await seeListed(older);
  await reopenApp({ link: '/news', meanwhile: () => publish(newer, 1) });
  await seeListed([...newer.slice(0, 20), ...older]);

  network.spoil('latest_news', faults.cutOff);
  await scrollToEnd();
  await drawAllRows();
  await seeTexts(/^(New 19|Old 0|Some may)/, ['New 19', commonTexts.listHasGap, 'Old 0']);
  network.mend();
  await tap('Retry');
  await seeListed([...newer, ...older]);
  await seeNo(commonTexts.listHasGap);
});

test('an unreadable row that is alone on the last page does not block the list', async () => {
  const titles = numbered('Article', 21);
  await Promise.all(titles.map((title, index) => addNews({ title, published_at: inDays(-1 - index) })));
  await openApp('/news');
  await seeListed(titles.slice(0, 20));
  network.spoil(
    'latest_news',
    faults.rewrite(({ rows }) => (rows[0].title = null)),
  );
  await scrollToEnd();
  await pass(500);
  await drawAllRows();
  expect(network.count('latest_news')).toBe(2);
  await seeNo(/^(Retry|There may be more)/);
});

test('with 500 long notes each, old notes are left out of storage, and never a current alert', async () => {
  for (const title of ['Flood', 'Gas leak'])
    await addAlert({ title, severity: 'critical', description: `About: ${title}` });
  await sql(`insert into alert_status_changes (alert_id, status, note, at)
    select id, status, n || repeat(' ř', 490), now() + n * interval '1 millisecond' from alerts, generate_series(1, 500) n`);
  await openApp();
  await seeDashboard();
  await reopenApp({ meanwhile: goOffline });
  expect(Buffer.byteLength(phone.storage.get('resident:alerts'))).toBeLessThan(1_000_000);
  await open(/Flood/, 'About: Flood');
  await tap(/Gas leak/);
  for (const text of ['About: Gas leak', /^499 ř/, commonTexts.shortened]) await see(text);
});

test('what release 1.0.0 saved opens offline, and is replaced once connected', async () => {
  const { savedAt, saved } = JSON.parse(readFileSync('tests/fixtures/saved-1.0.0.json', 'utf8'));
  for (const [key, text] of Object.entries(saved)) phone.storage.set(key, text);
  const itemsOf = (topic) => Object.values(JSON.parse(saved[`resident:${topic}`]).data.items);
  const [[event], [article], [survey]] = ['events', 'news', 'surveys'].map(itemsOf);
  jest.setSystemTime(savedAt);
  goOffline();
  await openApp();
  for (const text of [/^Last updated/, /A water tanker stands/, event.title, article.title, survey.title])
    await see(text);
  expect(phone.log.filter((line) => line.includes('restore'))).toEqual([]);
  await open(/No water in the Old Town/, 'A repair crew is on its way.');
  await open(new RegExp(event.title), event.description);
  await open(new RegExp(survey.title), new RegExp(survey.questions[0].text));

  await addAlert({ title: 'Flood' });
  network.setAirplaneMode(false);
  await see('Flood');
  expect(texts(/No water in the Old Town/)).toEqual([]);
});

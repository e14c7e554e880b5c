import { screen } from '@testing-library/react-native/pure';
import { colorScheme } from 'nativewind';
import { Dimensions } from 'react-native';
import { openApp, reopenApp } from '../support/app';
import { addAlert, addEvent, addNews, addNote, addSurvey, inDays, inHours } from '../support/content';
import { network } from '../support/network';
import {
  openTab,
  refresh,
  see,
  seeDashboard,
  seeLabel,
  seeLabels,
  seeNo,
  seeTexts,
  tap,
  texts,
} from '../support/resident';
import { sql } from '../support/town';

test('an alert says what, where and until when, in one spoken sentence under a heading', async () => {
  await addNote(await addAlert({ severity: 'critical', expected_end_at: inHours(3) }), 'A tanker is at the school.');
  await openApp();
  await seeDashboard();

  await seeLabel(
    /^Critical, No water, Mill Street, Since .*\d\d:\d\d, expected to end .*\d\d:\d\d, updated .*, Outage, Active, Update .*: A tanker is at the school\.$/,
  );
  await seeLabel('Alerts, 1 current');
  expect(screen.getAllByRole('heading').flatMap(({ children }) => children)).toEqual([
    'Riverton',
    '1 alert · 1 critical',
    'Next events',
    'Latest news',
    'Open survey',
  ]);
});

test('it follows the phone’s dark mode, and at large text the tiles give way to the alerts', async () => {
  await addAlert({ severity: 'critical', starts_at: inDays(5) });
  await openApp();
  await seeDashboard();
  await seeTexts(/^(No water|Recent news)/, ['Recent\nnews', 'No water']);
  expect(await see('Critical')).toHaveStyle({ backgroundColor: '#991b1b' });

  colorScheme.set('dark');
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  await seeTexts(/^(No water|Recent news)/, ['No water', 'Recent news']);
  expect(await see('Critical')).toHaveStyle({ backgroundColor: '#fca5a5' });
  colorScheme.set('light');
});

test('an alert published by SQL appears after a pull to refresh', async () => {
  await openApp();
  await seeDashboard();
  await addAlert();
  const [page] = screen.container.queryAll(({ props }) => props.refreshControl);
  page.props.refreshControl.props.onRefresh();
  await see('No water');
  await seeNo('No current alerts');
});

test('three exhibitions do not crowd out tonight’s concert', async () => {
  for (const day of [3, 4, 5])
    await addEvent({ title: `Show: exhibition ${day}`, starts_at: inDays(-day), ends_at: inDays(170) });
  await addEvent({ title: 'Show: concert', starts_at: inHours(2) });
  await openApp();
  await seeTexts(/^Show:/, ['Show: exhibition 5', 'Show: exhibition 4', 'Show: concert']);

  await addEvent({ title: 'Show: play' });
  await refresh();
  await seeTexts(/^Show:/, ['Show: exhibition 5', 'Show: concert', 'Show: play']);
  await see(/^Until \d+ [A-Z][a-z]+( \d{4})? · Town hall$/);
});

test('of 40 alerts all 6 critical ones show, the count says 40, and the rest unfold in place', async () => {
  for (let index = 0; index < 40; index += 1)
    await addAlert(index % 7 === 0 ? { title: 'Grave', severity: 'critical' } : { title: 'Lesser' });
  await openApp();
  await seeDashboard();

  await seeLabel('40 Current alerts');
  expect([texts('Grave').length, texts('Lesser').length]).toEqual([6, 3]);
  await tap('Show 31 more');
  await seeTexts('Lesser', Array(34).fill('Lesser'));
});

test('the tiles count beyond what is shown, and each leads to its list', async () => {
  for (let day = 0; day < 15; day += 1) {
    await addEvent({ starts_at: inDays(day + 1) });
    await addNews({ title: `Story ${day}`, published_at: inDays(-day - 0.5) });
  }
  await addSurvey({ title: 'Poll: later', closes_at: inDays(9) });
  await addSurvey({ title: 'Poll: sooner' });
  await openApp();
  await seeDashboard();
  await seeTexts(/^(Story|Poll)/, ['Story 0', 'Story 1', 'Story 2', 'Poll: sooner', 'Poll: later']);

  const lists = {
    '0 Current alerts': 'Alerts',
    '15 Upcoming events': 'Events',
    '7 Recent news': 'News',
    '2 Open surveys': 'Surveys',
  };
  for (const [tile, title] of Object.entries(lists)) {
    await tap(tile);
    await seeLabels(tile, []);
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
    await openTab('Dashboard');
  }

  await openTab('Alerts');
  await tap('Resolved');
  await see('No alerts were resolved in the last 30 days');
  await openTab('Dashboard');
  await tap('0 Current alerts');
  await see('No current alerts');
  await seeNo('No alerts were resolved in the last 30 days');
});

test('everything on the dashboard opens offline without an earlier visit', async () => {
  await addNote(await addAlert({ description: 'A main has burst.' }), 'Digging.');
  await addEvent({ description: 'Entry is free.' });
  await addNews();
  await addSurvey();
  await openApp();
  await seeDashboard();
  await reopenApp({ meanwhile: () => network.setAirplaneMode(true) });
  await seeDashboard();

  for (const [row, ...expected] of [
    [/No water/, 'A main has burst.', 'Digging.'],
    [/^Concert/, 'Entry is free.'],
    [/^The park/, 'What first?', 'Anything else?'],
  ]) {
    await tap(row);
    for (const text of [...expected, 'You are offline']) await see(text);
    await tap('Back');
  }
  await tap(/^Budget adopted/);
  expect((await seeLabel('Budget adopted')).props.source.html).toContain('By 14 votes to 3.');
});

test('a long body is fetched once, and again only when it has changed', async () => {
  await addNews();
  await openApp();
  await seeDashboard();
  await addAlert();
  await reopenApp();
  await seeDashboard();
  expect(network.count('news_items')).toBe(1);

  await sql(`update news_items set body_html = '<p>By 15 votes.</p>'`);
  await refresh();
  expect(network.count('news_items')).toBe(2);
});

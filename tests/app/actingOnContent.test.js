import { fireEvent, screen } from '@testing-library/react-native/pure';
import { Share } from 'react-native';
import { openApp, pass } from '../support/app';
import { addAlert, addEvent, addNews, addNote, addSurvey, answerReport, fileReport, inHours } from '../support/content';
import { faults, network } from '../support/network';
import { emit, phone } from '../support/phone';
import { openAppAs, refresh, see, seeDashboard, seeLabel, seeNo, tap } from '../support/resident';
import { person, sql } from '../support/town';

const open = (link) => emit('link', { url: `resident:/${link}` });
const isHiddenBy = (view) => !!view && ((view.type === 'View' && view.props.accessible) || isHiddenBy(view.parent));

/** Taps every link in front, each of which a screen reader must be able to reach, and returns where they led. */
async function followLinks(lastText) {
  await see(lastText);
  const links = screen.queryAllByRole('link');
  expect(links.filter(isHiddenBy)).toEqual([]);
  for (const link of links) await fireEvent.press(link, { preventDefault() {} });
  return [...new Set(phone.openedOutside.splice(0))].sort();
}

test('numbers and addresses can be tapped wherever the town wrote them, and not where a resident did', async () => {
  const [resident, dispatcher] = [await person(), await person('dispatcher', 'Street lighting')];
  const alert = await addAlert({ description: 'Call 0800 555 0142.' });
  await addNote(alert, 'Map: riverton.example/tankers');
  const event = await addEvent({ description: 'Ask hall@riverton.example', venue: 'Live at riverton.example/live' });
  const survey = await addSurvey({ description: 'Plans: www.riverton.example/park' });
  const report = await fileReport(resident, { description: 'Cheap lamps at spam.example, 020 7946 0123' });
  await answerReport(dispatcher, report, 'accepted', 'Quote R-2027-000017 on 0800 555 0143.');

  await openAppAs(resident);
  open(`/reports/${report.id}`);
  expect(await followLinks(/^Quote/)).toEqual(['tel:+448005550143']);
  open(`/alerts/${alert.id}`);
  expect(await followLinks(/^Call/)).toEqual(['https://riverton.example/tankers', 'tel:+448005550142']);
  open(`/events/${event.id}`);
  expect(await followLinks(/^Ask/)).toEqual(['https://riverton.example/live', 'mailto:hall@riverton.example']);
  open(`/surveys/${survey.id}`);
  expect(await followLinks(/^Plans/)).toEqual(['https://www.riverton.example/park']);
});

test('Share gives the title, place, dated time and latest note, and no old instruction once it is over', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const alert = await addAlert({ starts_at: new Date(2020, 0, 6, 18, 5) });
  await addNote(alert, 'Go to St Anne’s.');
  await addNote(alert, 'Go to the school instead.');
  const event = await addEvent({ starts_at: new Date(2090, 5, 1, 18) });
  const item = await addNews({ published_at: new Date(2020, 0, 6, 12) });
  await openApp();
  await seeDashboard();
  for (const link of [`/alerts/${alert.id}`, `/events/${event.id}`, `/news/${item.id}`]) {
    open(link);
    await tap('Share');
    await tap('Back');
  }

  const source = 'From the Riverton app';
  const note = expect.stringMatching(/^Update, \w+day .+: Go to the school instead\.$/);
  expect(share.mock.calls.map(([{ message }]) => message.split('\n'))).toEqual([
    ['Warning: No water', 'Mill Street', 'From Monday 6 January 2020, 18:05', note, source],
    ['Concert', 'Town hall', 'Thursday 1 June 2090, 18:00–20:00', source],
    ['Budget adopted', 'News · 6 January 2020', source],
  ]);

  await sql(`update alerts set status = 'resolved'`);
  open(`/alerts/${alert.id}`);
  await see(/^Resolved \d/);
  await tap('Share');
  expect(share.mock.lastCall[0].message).toMatch(/^Resolved: No water/);
  expect(share.mock.lastCall[0].message).not.toContain('Go to the school');
});

test('an event that ends while it is open says so, and no longer offers the calendar', async () => {
  await openApp(`/events/${(await addEvent({ starts_at: inHours(-1), ends_at: inHours(1 / 120) })).id}`);
  await see('Add to calendar');
  await seeNo('This event is over.');
  network.setAirplaneMode(true);
  await pass(95_000);
  await see('This event is over.');
  await seeNo('Add to calendar');
});

test('a moved event and a news item stay marked until their text was shown', async () => {
  await addEvent();
  await openApp();
  await seeDashboard();
  await sql(`update events set venue = 'The green', description = 'Moved outdoors.'`);
  await addNews();
  for (const part of ['body_html', 'content_details', 'content_item']) network.spoil(part, faults.serverError);
  await refresh();

  const marked = [/^Updated, Concert, .*The green/, /^New, Budget adopted/];
  await tap(marked[0]);
  await see('The green');
  await seeNo('Moved outdoors.');
  await tap('Back');
  await tap(marked[1]);
  await see('Couldn’t load this');
  await tap('Back');

  network.mend();
  await tap(marked[0]);
  await see('Moved outdoors.');
  await tap('Back');
  await tap(marked[1]);
  await seeLabel('Budget adopted');
  await tap('Back');
  await seeLabel(/^Concert, /);
  await seeLabel(/^Budget adopted, /);
});

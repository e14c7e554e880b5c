import { readFileSync } from 'node:fs';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { fireEvent, screen, within } from '@testing-library/react-native/pure';
import { openApp, pass, reopenApp, setAppState } from '../support/app';
import { addAlert, addEvent, addNews, addNote, addSurvey, inDays, inHours, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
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
  type,
} from '../support/resident';
import { sql } from '../support/town';

const load = (part) => sql(readFileSync(`scripts/sql/storm-${part}.sql`, 'utf8'));
const headings = () => screen.getAllByRole('heading').flatMap(({ children }) => children);
const iconsIn = (element) =>
  Object.keys(glyphs).filter(
    (name) => within(element).queryAllByText(String.fromCodePoint(glyphs[name]), { hidden: true }).length > 0,
  );

function scrollTo(y) {
  const [page] = screen.container.queryAll(({ props }) => props.refreshControl);
  return fireEvent.scroll(page, { nativeEvent: { contentOffset: { y } } });
}

/** Offline, so that the server's own clock does not correct it. */
const reopenOfflineIn = (hours) =>
  reopenApp({
    meanwhile: () => {
      network.setAirplaneMode(true);
      jest.setSystemTime(inHours(hours));
    },
  });

test('a storm night: what matters comes first, and each row says what changed', async () => {
  await load('night');
  await openApp();
  await seeDashboard();

  expect(headings().slice(1, 4)).toEqual(['16 alerts · 3 critical', 'Planned', 'Next events']);
  await seeTexts(
    /^(Evacuate|Power cut|Boil|All schools|Railway|North bridge|Buses|Show \d|Water off|Current\salerts)/,
    [
      'Evacuate now: the river has topped the flood wall at Millbrook',
      'Power cut: about 4,200 homes',
      'Boil all tap water before drinking',
      'All schools and nurseries closed for the next school day',
      'Railway underpass flooded',
      'North bridge closed to all traffic after a barge struck a pier',
      'Show 9 more',
      'Water off for a new main',
      'Current\nalerts',
    ],
  );
  await seeTexts(/^(Active|In progress|Planned)$/, ['In progress', 'Planned', 'Planned']);
  await see(/^Since .*\d\d:\d\d · end not known$/);
  await see(/^Station Road\sSince .*\d\d:\d\d · updated .*\d\d:\d\d$/);
  await see('St Anne’s stays shut the day after too, while it is a rest centre.');
  await seeLabel(/Evacuate now.*Brewery Yard, Lock Cottages.*For a lift, call 0808 157 0142\.$/);
  await seeLabel('Alerts, 16 current');
  expect(within(await seeLabel('16 Current alerts')).getByText('16').props.style).toEqual(
    within(await seeLabel('0 Open surveys')).getByText('0').props.style,
  );

  await tap(/Evacuate now/);
  await seeTexts(/^(St Anne’s is full|Leave now)/, [
    expect.stringMatching(/^St Anne’s is full/),
    expect.stringMatching(/^Leave now/),
    expect.stringMatching(/^St Anne’s is full/),
  ]);
  await see('Raised from Warning to Critical. Area extended to Osier Close, Brewery Yard, Lock Cottages.');
  await tap('Back');

  await addAlert({ title: 'Library shut', severity: 'info' });
  await addAlert({ title: 'Pool shut', severity: 'info' });
  const [bins] = await sql(`select * from alerts where title like 'No bin%'`);
  await addNote(bins, 'Collections start again on Friday.');
  await refresh();
  await see('Show 11 more · 2 new, 1 updated');
  await tap(/^Show 11 more/);
  await see('Collections start again on Friday.');

  await openTab('Alerts');
  await see('Active');
  expect(iconsIn(await seeLabel(/Boil all tap water/))).toEqual(['alert-octagon', 'chevron-right']);
  expect(iconsIn(await seeLabel(/Evacuate now/))).toEqual(['alert-triangle', 'chevron-right']);
});

test('a shut-off 20 days away waits below a live power cut, and joins the live alerts a day before', async () => {
  await addAlert({ title: 'Works: shut-off', severity: 'critical', starts_at: inDays(20) });
  await addAlert({ title: 'Works: power cut', expected_end_at: inHours(1) });
  await openApp();
  await seeDashboard();
  await seeTexts(/^(Works|Current\salerts|Planned$|Active)/, [
    'Current\nalerts',
    'Works: power cut',
    'Planned',
    'Planned',
    'Works: shut-off',
  ]);

  await reopenOfflineIn(19.5 * 24);
  await seeTexts(/^(Works|Current\salerts)/, ['Works: shut-off', 'Works: power cut', 'Current\nalerts']);
  await see(/^Mill Street\sSince .* · was expected to end /);
});

test('the morning after: one card of all-clears, for a day from when she first sees it', async () => {
  await load('night');
  await addAlert({ title: 'Over before she came', severity: 'critical', status: 'resolved' });
  await openApp();
  await seeDashboard();
  await reopenApp({
    meanwhile: async () => {
      await load('morning');
      await setStatus('alerts', await addAlert({ title: 'Came and went: a fault' }), 'resolved');
    },
  });

  await see('15 resolved');
  await seeTexts(/^(You can go home|Power is back|Tests are clear|Show \d|Came and|Over before)/, [
    expect.stringMatching(/^You can go home/),
    'Power is back in every home.',
    'Show 13 more',
  ]);
  await seeLabel('Alerts, 1 current');
  await tap(/^Resolved .*Power cut/);
  await seeTexts(/^(Power is back|Falling trees|Expected end$)/, [
    'Power is back in every home.',
    expect.stringMatching(/^Falling trees/),
    'Power is back in every home.',
  ]);

  await reopenOfflineIn(23);
  await see('15 resolved');
  await reopenOfflineIn(2);
  await seeDashboard();
  await seeNo(/resolved/i);
});

test('an all-clear below three critical alerts waits until she has scrolled', async () => {
  await load('night');
  await openApp();
  await seeDashboard();
  await sql(`update alerts set status = 'resolved' where title like 'Railway%'`);
  await refresh();
  await see('1 resolved');

  await reopenOfflineIn(25);
  await see('1 resolved');
  await scrollTo(900);
  await reopenOfflineIn(25);
  await seeDashboard();
  await seeNo('1 resolved');
});

test('back after a weekend she learns what ended, and of a critical alert that came and went; Dismiss all lasts', async () => {
  const water = await addAlert({ title: 'Boil water' });
  await openApp();
  await seeDashboard();
  await reopenApp({
    meanwhile: async () => {
      await setStatus('alerts', water, 'resolved');
      await addNote({ ...water, status: 'resolved' }, 'The water is safe.');
      const gas = await addAlert({ title: 'Gas leak', severity: 'critical' });
      await addNote(gas, 'Leave now.');
      await setStatus('alerts', gas, 'resolved');
      // The server's clock cannot be moved, so the install and the two ends are moved back.
      await sql(`update alerts set resolved_at = now() - interval '60 hours'`);
      const seen = JSON.parse(phone.storage.get('resident:seen'));
      seen.data.readings.alerts.since = +inDays(-3);
      phone.storage.set('resident:seen', JSON.stringify(seen));
    },
  });
  await seeTexts(/^(Gas leak|Boil water|Leave now|The water)/, ['Gas leak', 'Boil water', 'The water is safe.']);

  await tap('Dismiss all');
  await reopenApp();
  await seeDashboard();
  await seeNo(/Gas leak|Boil water/);
});

test('a first install marks nothing; after that all four kinds are marked until their content is shown', async () => {
  const alert = await addAlert();
  await addEvent();
  await openApp();
  await seeDashboard();
  await seeNo(/^(New|Updated)$/);

  await addNote(alert, 'Digging.');
  await sql(`update events set venue = 'Library'`);
  await addNews();
  await addSurvey();
  network.spoil('content_details', faults.serverError);
  network.spoil('news_items', faults.serverError);
  await refresh();
  await seeTexts(/^(New|Updated|Digging\.)$/, ['Updated', 'Digging.', 'Updated', 'New', 'New']);

  await tap(/^New, Budget adopted/);
  await seeLabel('Retry');
  await tap('Back');
  network.mend();
  await seeLabel(/^New, Budget adopted/);

  for (const [row, content] of [
    [/^Updated, Warning, No water/, 'Status history'],
    [/^Updated, .*Concert/, 'Add to calendar'],
    [/^New, .*The park/, 'What first?'],
  ]) {
    await tap(row);
    await see(content);
    // The saved text shows first, and the mark waits for the new one.
    await pass(100);
    await tap('Back');
  }
  await reopenApp();
  await seeDashboard();
  await seeTexts(/^(New|Updated)$/, ['New']);
});

test('a note that arrives while the app is put away on that alert stays marked', async () => {
  const alert = await addAlert();
  await openApp();
  await tap(/No water/);
  await see('Status history');
  await pass(500);
  await addNote(alert, 'Digging.');
  const reply = network.hold('content_item');
  await tap('Refresh');
  await reply.answered;
  setAppState('background');
  reply.release();
  await see('Digging.');
  await reopenApp({ meanwhile: () => setAppState('active') });
  await seeLabel(/^Updated, Warning, No water/);
});

test('a critical alert is read out at the top of the dashboard, and is a banner anywhere else, once', async () => {
  await addAlert({ title: 'Gas leak', severity: 'critical' });
  await openApp();
  await seeDashboard();
  expect(phone.spoken).toEqual(['Critical alert: Gas leak, Mill Street.']);
  await seeLabels('Dismiss', []);

  await scrollTo(900);
  await addAlert({ title: 'Flood', severity: 'critical' });
  await refresh();
  await tap('Dismiss');
  await scrollTo(0);

  await openTab('More');
  await addAlert({ title: 'Fire', severity: 'critical' });
  await pass(25_000);
  await see(/Fire/);
  await reopenApp();
  await seeDashboard();
  expect(phone.spoken).toEqual([/Gas leak/, /Flood/, /Fire/].map((title) => expect.stringMatching(title)));
});

test('the invitations come one at a time, and her streets promote alerts without leaving the phone', async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  await load('night');
  await openApp();
  await seeDashboard();
  await seeNo('Add your street');
  await tap(/^Turn on alert notifications/);
  await tap(/^Add your street/);
  expect(phone.askedFor).toEqual(['notifications']);

  await type('Street or district', '14');
  await tap('Add');
  await see(/^Give the name of a street/);
  await type('Street or district', "12 mill st.\r\nking's meadow\nZebedee Row");
  await tap('Add');
  await seeTexts(/^Named in/, ['Named in 1 current alert', 'Named in 1 current alert']);

  await reopenApp();
  await seeDashboard();
  await seeLabels(/Your street/, [
    expect.stringMatching(/^Critical, Your street, Boil all tap water before drinking, King’s Meadow, Eastfield/),
    expect.stringMatching(/^Warning, Your street, Sewers are overflowing/),
  ]);
  expect(texts(/^(Evacuate|Boil|Sewers|All schools)/).map((title) => title.slice(0, 4))).toEqual([
    'Boil',
    'Evac',
    'Sewe',
    'All ',
  ]);
  await see('King’s Meadow and 10 more places');
  await see('Show 8 more');
  await seeNo(/^(Add your street|Turn on alert)/);
  expect(requests).toHaveBeenCalled();
  expect(JSON.stringify(requests.mock.calls)).not.toMatch(/zebedee/i);

  await openTab('More');
  await tap(/^My streets/);
  await tap('Remove 12 mill st.');
  await openTab('Dashboard');
  await see('Show 9 more');
});

test('a street that cannot be stored is not added, and stays in the field', async () => {
  await openApp('/my-streets');
  await type('Street or district', 'Mill Street');
  phone.beforeStorageWrite = () => Promise.reject(new Error('The disk is full.'));
  await tap('Add');
  await see(/could not be stored/);
  await see('No streets yet');
  expect((await seeLabel('Street or district')).props.value).toBe('Mill Street');
});

test('dismissed invitations stay away, and a week-old empty town is not green until it is checked', async () => {
  const tileColour = async () =>
    within(await seeLabel('0 Current alerts')).getByText(String.fromCodePoint(glyphs['alert-triangle']), {
      hidden: true,
    });
  await openApp();
  await tap('Dismiss: Turn on alert notifications');
  await tap('Dismiss: Add your street');
  await eventually(async () => expect(await tileColour()).toHaveStyle({ color: '#065f46' }));

  await reopenOfflineIn(7 * 24);
  await see(/^No alerts as of /);
  expect(await tileColour()).toHaveStyle({ color: '#566579' });
  await seeNo(/^(Add your street|Turn on alert)/);
  expect(phone.askedFor).toEqual([]);

  network.setAirplaneMode(false);
  await eventually(async () => expect(await tileColour()).toHaveStyle({ color: '#065f46' }));
});

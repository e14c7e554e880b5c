import { fireEvent } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { pass } from '../support/app';
import { addAlert, addEvent, addNews, addPicture, addSurvey, fileReport, respond, setStatus } from '../support/content';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  flip,
  labels,
  openAppAs,
  openTab,
  scrollToEnd,
  see,
  seeLabel,
  seeLabels,
  seeListed,
  seeNo,
  seeTexts,
  tap,
  type,
  typed,
} from '../support/resident';
import { column, person, service, sql } from '../support/town';

const openAsEditor = async (link) => openAppAs(await person('editor'), link);

async function pickTime(label, time) {
  phone.pickerAnswer = new Date(time);
  if (Platform.OS === 'android') await tap(new RegExp(`^${label},`));
  else await fireEvent(await seeLabel(label), 'valueChange', {}, phone.pickerAnswer);
}

async function publish() {
  await tap('Publish');
  await tap('Publish now');
}

test('an event is confirmed with its dates spelled out, reaches the editor’s dashboard, and can be archived', async () => {
  await openAsEditor('/staff/events/new');
  await type('Title', 'Fête d’été 🎉');
  await type('Venue', 'The green');
  await pickTime('Starts', '2031-07-01T18:05');
  await tap('Publish');
  await see('This cannot be before the start.');

  await pickTime('Ends', '2031-07-01T21:00');
  phone.nextPhotos = ['bunting'];
  await tap('Choose a picture');
  await tap('Publish');
  await see(/Starts: Tuesday 1 July 2031, 18:05/);
  expect(await sql('select from events')).toEqual([]);
  await tap('Publish now');
  await seeLabel(/^Fête d’été 🎉, Published/);

  const [event] = await sql('select starts_at, image_key from events');
  const picture = await service.storage.from('content-pictures').download(event.image_key);
  expect([event.starts_at, await picture.data.text()]).toEqual([new Date('2031-07-01T16:05Z'), 'jpeg of bunting']);
  await openTab('Dashboard');
  await seeLabel('1 Upcoming event');

  await openTab('More');
  for (const label of [/^Fête.*Published/, 'Archive', 'Archive now']) await tap(label);
  await seeLabel(/Archived/);
  await openTab('Dashboard');
  await see('No upcoming events');
});

test('a picture taken off an item stops being served, at the next save if the connection fails', async () => {
  const event = await addEvent({ image_key: await addPicture() });
  const isServed = async () => !(await service.storage.from('content-pictures').download(event.image_key)).error;
  await openAsEditor(`/staff/events/${event.id}`);
  await tap('Remove picture');
  network.spoil('content-pictures', faults.cutOff, 1);
  await tap('Save');
  await tap(/^Concert, Published/);
  await pass(100);
  expect(await isServed()).toBe(true);

  await type('Venue', 'The green');
  await tap('Save');
  await eventually(async () => expect(await isServed()).toBe(false));
});

test('a draft that a colleague deleted is made anew, but not with its picture silently missing', async () => {
  const draft = await addEvent({ image_key: await addPicture(), status: 'draft' });
  await openAsEditor(`/staff/events/${draft.id}`);
  await type('Venue', 'The green');
  await sql('delete from events');
  await service.storage.from('content-pictures').remove([draft.image_key]);
  await tap('Save draft');
  await see('This is no longer available.');
  await tap('Save draft');
  await see(/^The picture was deleted after you opened this/);

  await tap('Remove picture');
  await tap('Save draft');
  await seeLabel(/^Concert, Draft/);
  expect(await sql('select venue, image_key from events')).toEqual([{ venue: 'The green', image_key: null }]);
});

test('a publish that is retried after a lost reply makes one alert, one history row and one notification', async () => {
  await openAsEditor('/staff/alerts/new');
  await type('Title', 'Burst main');
  await type('Area', 'Old Town');
  network.spoil('save_content', faults.loseReply, 1);
  await publish();
  await see(/^Couldn’t reach the town’s server/);
  expect(await typed('Title')).toBe('Burst main');
  await publish();
  await see('Published.');
  await pass(500);

  const tables = ['alerts', 'alert_status_changes', 'private.push_feed', 'private.push_records'];
  expect(await column(tables.map((table) => `select count(*)::int from ${table}`).join(' union all '))).toEqual([
    1, 1, 1, 0,
  ]);
});

test('the status control offers only legal moves, and its note joins the timeline', async () => {
  const MOVES = /^(Keep: .*|Draft|Active|In progress|Resolved)$/;
  await openAsEditor(`/staff/alerts/${(await addAlert()).id}`);
  await seeLabels(MOVES, ['Keep: Active', 'In progress', 'Resolved']);
  await type('Area', 'Mill Street, Quay Road');
  await tap('In progress');
  await type('Note', 'Digging.');
  await tap('Post update');
  await seeLabels(MOVES, ['Keep: In progress', 'Resolved']);

  await tap('Save');
  await see('Manage alerts');
  expect(await column('select note from alert_status_changes order by position')).toEqual([null, 'Digging.']);
  expect(await sql('select area, status from alerts')).toEqual([
    { area: 'Mill Street, Quay Road', status: 'in_progress' },
  ]);
});

test('of two people saving the same item, the second is told and keeps their text', async () => {
  await openAsEditor(`/staff/events/${(await addEvent()).id}`);
  await type('Title', 'My title');
  await sql(`update events set venue = 'Their venue'`);
  await tap('Save');
  await see(/^This was changed after you opened it/);
  expect([await typed('Title'), await column('select title from events')]).toEqual(['My title', ['Concert']]);

  await tap('Save');
  await see('Saved.');
  expect(await sql('select title, venue from events')).toEqual([{ title: 'My title', venue: 'Their venue' }]);
});

test('news is written as Markdown with a preview, and a draft can be deleted', async () => {
  const [source, html] = ['**Low** pressure < 2 bar', '<p><strong>Low</strong> pressure &lt; 2 bar</p>\n'];
  await openAsEditor('/staff/news/new');
  await type('Title', 'Water');
  await type('Text', source);
  await tap('Preview');
  expect((await seeLabel('Water')).props.source.html).toContain(html);
  await tap('Save draft');
  await tap(/^Water, Draft/);
  expect([await typed('Text'), await column('select body_html from news_items')]).toEqual([source, [html]]);

  await tap('Delete draft');
  await tap('Delete for good');
  await see('Nothing here yet');
});

test('the declaration that an editor writes is what residents read', async () => {
  await openAsEditor('/staff/accessibility');
  await type('Text', '## Our aim');
  await publish();
  await see('Manage news');
  await tap('Back');
  await see('Notification settings');
  await tap('Accessibility declaration');
  await pass(500);
  expect((await seeLabel('Accessibility declaration')).props.source.html).toContain('<h2>Our aim</h2>');
});

test('a survey is built as a draft, needs two options to open, and then cannot be edited', async () => {
  await openAsEditor('/staff/surveys/new');
  await type('Title', 'Bus stop');
  await tap('Add a question');
  await type('Question 1', 'Why?');
  await tap('Free text');
  await flip('Question 1 is required');
  await tap('Add a question');
  await type('Question 2', 'Where?');
  await type('Options of question 2', 'School');
  await tap('Move question 2 up');
  await publish();
  await see('Give every choice question at least two different options before publishing.');

  await type('Options of question 1', ' School \r\n\r\nLibrary\r\n');
  await publish();
  await tap(/^Bus stop, Open/);
  await seeLabel('Close survey');
  expect(labels('Title')).toEqual([]);
  expect(await sql('select type, text, options, required from questions order by "order"')).toEqual([
    { type: 'single', text: 'Where?', options: ['School', 'Library'], required: true },
    { type: 'text', text: 'Why?', options: [], required: false },
  ]);
});

test('an editor reads a survey’s totals and free text, and closes it', async () => {
  const survey = await addSurvey();
  await respond(await person(), survey, { single: 'Trees', text: 'More benches' });
  await openAsEditor(`/staff/surveys/${survey.id}`);
  await see('100% (1)');
  await see('More benches');
  await tap('Close survey');
  await tap('Close now');
  await see(/^Closed /);
});

test('the staff lists come in pages', async () => {
  const titles = Array.from({ length: 25 }, (_, index) => `Story ${index}`);
  for (const [age, title] of titles.entries())
    await addNews({ title, updated_at: new Date(Date.now() - age * 60_000) });
  await openAsEditor('/staff/news');
  await seeListed(titles.slice(0, 20));
  await scrollToEnd();
  await seeListed(titles);
});

test('the inbox has open reports first, a rejection needs a reply, and none of it is stored on the phone', async () => {
  const resident = await person();
  await fileReport(resident, { description: 'Lamp: older, open', photos: 1, lat: 50.08, lng: 14.42 });
  const closed = await fileReport(resident, { description: 'Lamp: newer, closed' });
  for (const status of ['accepted', 'in_progress', 'resolved']) await setStatus('reports', closed, status);
  await openAppAs(await person('dispatcher', 'Street lighting'), '/staff/inbox');
  await seeTexts(/^Lamp/, ['Lamp: older, open', 'Lamp: newer, closed']);

  await tap(/older/);
  await see('50.08000, 14.42000');
  await seeLabel('Photo 1');
  await tap('Rejected');
  await tap('Post update');
  await see('A rejection needs a reply.');
  await type('Public reply', 'That lamp is private.');
  await tap('Post update');
  await see('Keep: Rejected');
  await pass(500);
  expect([...phone.storage.values()].join()).not.toMatch(/lamp/i);
});

test('a revoked editor’s next request is refused, and the panel goes', async () => {
  const editor = await person('editor');
  await addEvent({ title: 'Secret draft', status: 'draft' });
  await openAppAs(editor, '/staff/events');
  await see('Secret draft');
  await pass(500);
  await sql(`select private.set_role($1, 'resident')`, editor.email);
  await tap('Refresh');

  await see('Your account has no access to this');
  await openTab('More');
  await see('Notification settings');
  await seeNo('Staff panel');
  await pass(500);
  expect([...phone.storage.values()].join()).not.toContain('Secret draft');
});

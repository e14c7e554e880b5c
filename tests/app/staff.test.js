import { pass, reopenApp } from '../support/app';
import { addAlert, addDeclaration, addEvent, addNews, addPicture, inDays, inHours } from '../support/content';
import { openAsEditor, publish } from '../support/editor';
import { faults, network } from '../support/network';
import { phone } from '../support/phone';
import {
  eventually,
  openAppAs,
  openTab,
  scrollToEnd,
  see,
  seeLabel,
  seeListed,
  seeNo,
  seeTexts,
  tap,
  type,
  typed,
} from '../support/resident';
import { column, person, service, sql } from '../support/town';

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

test('a save waits for its picture and stops if that fails, and nothing can be typed while it runs', async () => {
  await openAsEditor(`/staff/events/${(await addEvent()).id}`);
  await type('Venue', 'The green');
  const upload = Promise.withResolvers();
  network.spoil('content-pictures', () => upload.promise.then(faults.cutOff), 1);
  phone.nextPhotos = ['bunting'];
  await tap('Choose a picture');
  await tap('Save');
  upload.resolve();
  await see(/^The picture was not added/);
  await pass(100);
  expect([await typed('Venue'), await column('select venue from events')]).toEqual(['The green', ['Town hall']]);

  const save = network.hold('save_content');
  await tap('Save');
  await save.answered;
  await type('Venue', 'Typed too late');
  expect(await typed('Venue')).toBe('The green');
  save.release();
  await seeLabel(/^Concert, Published.*The green/);
});

test('news needs a title and a text that can be seen, has a preview, and is deleted only as a draft', async () => {
  const [source, html] = ['**Low** pressure < 2 bar', '<p><strong>Low</strong> pressure &lt; 2 bar</p>\n'];
  await openAsEditor('/staff/news/new');
  await type('Title', '\u2060\u200E\u3164');
  await tap('Publish');
  await see(/^This holds only invisible characters/);
  await type('Title', 'Low\r\nwater');
  expect(await typed('Title')).toBe('Low water');
  await type('Title', 'Water');
  await publish();
  await see('Write the text before publishing.');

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

test('a text that was imported as HTML stays as it was, apart from the edit', async () => {
  const html = '<ol start="3">\n    <li><i>Glass</i> &amp; *tins*</li>\n</ol>\n';
  await openAsEditor(`/staff/news/${(await addNews({ body_html: html })).id}`);
  await type('Title', 'Bins');
  await tap('Save');
  await tap(/^Bins, Published/);
  expect(await sql('select body_html, body_source from news_items')).toEqual([{ body_html: html, body_source: null }]);

  await see(/^This text was imported as HTML/);
  const edited = (await typed('Text')).replace('Glass', 'Paper');
  await type('Text', edited);
  await tap('Save');
  await see('Manage news');
  expect(await sql('select body_html, body_source from news_items')).toEqual([
    { body_html: edited, body_source: null },
  ]);
});

test('each page that an editor writes is what residents read, and an empty one is refused', async () => {
  await addDeclaration('<p>Our aim</p>');
  await openAsEditor('/staff');
  await see(/A closed app checks by itself/);
  await tap('Accessibility declaration');
  await type('Text', ' \u200B');
  await tap('Publish');
  await see('Fill this in.');
  for (const label of ['Back', 'Leave', 'Privacy notice']) await tap(label);
  await type('Text', '## Your data');
  await publish();
  await see('Manage news');
  await tap('Back');
  await see('Notification settings');
  await tap('Privacy notice');
  await pass(500);
  expect((await seeLabel('Privacy notice')).props.source.html).toContain('<h2>Your data</h2>');
  expect(await column(`select body_html from static_pages where slug = 'accessibility'`)).toEqual(['<p>Our aim</p>']);
});

test('lists put live items first, tell rows apart, come in pages, and open offline', async () => {
  const titles = Array.from({ length: 25 }, (_, index) => `Old ${index}`);
  for (const [age, title] of titles.entries())
    await addAlert({ title, status: 'resolved', updated_at: inHours(-1 - age) });
  const longAgo = { starts_at: inDays(-9), updated_at: inDays(-9) };
  await addAlert({
    title: 'Gas leak',
    severity: 'critical',
    area: 'Quay\nMill',
    expected_end_at: inDays(-1),
    ...longAgo,
  });
  await addAlert({ title: 'Low pressure' });
  await addAlert({ title: 'New main', severity: 'critical', starts_at: inDays(6) });
  for (const day of [14, 7]) await addEvent({ title: 'Market', starts_at: new Date(2031, 0, day, 8) });
  await openAsEditor('/staff/alerts');
  await seeListed(['Gas leak', 'Low pressure', 'New main', ...titles.slice(0, 20)]);
  await seeLabel(/^Gas leak, Active, Critical, Overdue, Since .*, Quay, Mill$/);
  await scrollToEnd();
  await seeListed(['Gas leak', 'Low pressure', 'New main', ...titles]);

  await tap('Back');
  await tap('Manage events');
  const markets = ['7 Jan 2031 08:00–10:00 · Town hall', '14 Jan 2031 08:00–10:00 · Town hall'];
  await seeTexts(/Town hall/, markets);
  await reopenApp({ link: '/staff/events', meanwhile: () => network.setAirplaneMode(true) });
  await seeTexts(/Town hall/, markets);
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

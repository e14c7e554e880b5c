import { pass, reopenApp } from '../support/app';
import { addEvent, addNews, addPicture, addSurvey } from '../support/content';
import { openAsEditor, publish } from '../support/editor';
import { network } from '../support/network';
import { see, seeLabel, seeNo, tap, type, typed } from '../support/resident';
import { column, person, service, sql } from '../support/town';

const CONFLICT = /^This was changed after you opened it/;

test('a draft outlives a restart, also offline, and then takes in a colleague’s change to another field', async () => {
  const link = `/staff/events/${(await addEvent()).id}`;
  await openAsEditor(link);
  await type('Title', 'My title');
  await reopenApp({ link, meanwhile: () => void (network.isDown = true) });
  expect(await typed('Title')).toBe('My title');
  await sql(`update events set venue = 'Their venue', status = 'archived'`);
  network.isDown = false;
  await tap('Save');
  await see(CONFLICT);
  await see(/now shown above: Status, Venue\.$/);
  await see('Archived');
  expect([await typed('Title'), await typed('Venue')]).toEqual(['My title', 'Their venue']);
  expect(await column('select title from events')).toEqual(['Concert']);

  await tap('Save');
  await see('Saved.');
  expect(await sql('select title, venue from events')).toEqual([{ title: 'My title', venue: 'Their venue' }]);
});

test('when both add a paragraph, the second sees both versions and must choose, also after a restart', async () => {
  const colleague = await person('editor');
  const write = async (source, seen_version) =>
    (await colleague.call('save_page', { page_slug: 'accessibility', source, html: source, seen_version })).rows[0];
  const first = await write('Our aim.');
  await openAsEditor('/staff/accessibility');
  await type('Text', 'Our aim. Ramps.');
  await write('Our aim. Lifts.', first.updated_at);
  await publish();
  await see(CONFLICT);
  await see('Our aim. Lifts.');

  await reopenApp({ link: '/staff/accessibility' });
  await see('Our aim. Lifts.');
  await see('Our aim. Ramps.');
  await tap('Publish');
  await see(/^Choose which version to keep/);
  await type('Text', 'Our aim. Lifts. Ramps.');
  await tap('Keep yours: Text');
  await seeNo('Saved elsewhere');
  await publish();
  await see('Published.');
  expect(await column('select body_source from static_pages')).toEqual(['Our aim. Lifts. Ramps.']);
});

test('a question that a colleague added is kept, and is shown before the survey opens', async () => {
  const survey = await addSurvey({ status: 'draft', questions: [{ type: 'text', text: 'Why?' }] });
  await openAsEditor(`/staff/surveys/${survey.id}`);
  await type('Question 1', 'Why not?');
  await sql(`insert into questions (survey_id, "order", type, text) values ($1, 1, 'scale', 'How much?')`, survey.id);
  await publish();
  await see(CONFLICT);
  expect([await typed('Question 2'), await column('select status from surveys')]).toEqual(['How much?', ['draft']]);

  await tap('Publish');
  await see(/1\. Why not\?\s2\. How much\?$/);
  await tap('Publish now');
  await see('Published.');
  expect(await column('select text from questions order by "order"')).toEqual(['Why not?', 'How much?']);
});

test('Delete draft stops at a colleague’s later work, and shows it; the other version can be chosen', async () => {
  await openAsEditor(`/staff/news/${(await addNews({ status: 'draft', body_html: '' })).id}`);
  await type('Title', 'My title');
  await sql(`update news_items set title = 'Their title', body_source = 'Two hours’ work', body_html = 'x'`);
  await tap('Delete draft');
  await tap('Delete for good');
  await see(CONFLICT);
  expect([await typed('Text'), await sql('select from news_items')]).toEqual(['Two hours’ work', [{}]]);

  await tap('Use the other version: Title');
  expect(await typed('Title')).toBe('Their title');
  await pass(100);
  await tap('Back');
  await seeLabel(/^Their title, Draft/);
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

import { openAsEditor, pickTime } from '../support/editor';
import { phone } from '../support/phone';
import { flip, openTab, see, seeLabel, seeSwitch, tap, type } from '../support/resident';
import { service, sql } from '../support/town';

test('an event’s times and whole days are picked, confirmed in words, and reach the dashboard', async () => {
  const times = async () => Object.values((await sql('select starts_at, ends_at from events'))[0]);
  await openAsEditor('/staff/events/new');
  await type('Title', 'Fête d’été 🎉');
  await type('Venue', 'The green');
  await pickTime('Starts', '2021-07-01T18:05');
  await pickTime('Ends', '2021-07-01T21:00');
  await tap('Publish');
  await see(/^This event is already over/);
  await tap('Cancel');

  await pickTime('Starts', '2031-07-01T18:05');
  await tap('Publish');
  await see('This cannot be before the start.');
  await pickTime('Ends', '2031-07-01T21:00');
  phone.nextPhotos = ['bunting'];
  await tap('Choose a picture');
  await tap('Publish');
  await see(/^Fête d’été 🎉 · The green\sTuesday 1 July 2031, 18:05–21:00$/);
  expect(await sql('select from events')).toEqual([]);
  await tap('Publish now');
  await seeLabel(/^Fête d’été 🎉, Published/);
  const [{ image_key }] = await sql('select image_key from events');
  const picture = await service.storage.from('content-pictures').download(image_key);
  expect(await picture.data.text()).toBe('jpeg of bunting');
  expect(await times()).toEqual([new Date('2031-07-01T16:05Z'), new Date('2031-07-01T19:00Z')]);

  await tap(/^Fête.*Published/);
  await flip('All day');
  await pickTime('First day', '2031-10-25T09:00');
  await pickTime('Last day', '2031-10-24T09:00');
  await tap('Save');
  await see('This cannot be before the start.');
  // The clocks go back on the 26th.
  await pickTime('Last day', '2031-10-26T09:00');
  await tap('Save');
  await see(/^25 Oct 2031 to 26 Oct 2031 · The green/);
  expect(await times()).toEqual([new Date('2031-10-24T22:00Z'), new Date('2031-10-26T23:00Z')]);
  await openTab('Dashboard');
  await seeLabel('1 Upcoming event');

  await openTab('More');
  await tap(/^Fête.*Published/);
  expect(await seeSwitch('All day')).toBeChecked();
  for (const label of ['Archive', 'Archive now']) await tap(label);
  await seeLabel(/Archived/);
  await openTab('Dashboard');
  await see('No upcoming events');
});

import { readFileSync } from 'node:fs';
import { button, expect, field, openDashboard, shown, signIn, test } from '../support/browser/fixtures';
import { addEvent } from '../support/content';
import { column, person } from '../support/town';

test('Back returns to where a detail was opened, and a link opened cold leads back to its list', async ({ page }) => {
  const { id } = await addEvent();
  await openDashboard(page);
  for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await button(page, /^Concert/).click();
    await expect(page).toHaveURL(`/events/${id}`);
    await goBack();
    await expect(page).toHaveURL('/');
    await expect(page.getByRole('heading', { name: 'Riverton' })).toBeVisible();
  }

  await page.goto(`/events/${id.toUpperCase()}/?utm_source=newsletter`);
  await shown(page, 'Town hall').waitFor();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/events');
});

test('the calendar file holds the event’s text as text', async ({ page }) => {
  const event = { title: 'Tea, cake; chat', description: 'One\nEND:VEVENT', starts_at: new Date('2090-06-01T16:00Z') };
  await page.goto(`/events/${(await addEvent(event)).id}`);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Add to calendar').click()]);

  expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toEqual(
    expect.arrayContaining(['SUMMARY:Tea\\, cake\\; chat', 'DESCRIPTION:One\\nEND:VEVENT', 'DTSTART:20900601T160000Z']),
  );
});

test('a link in the town’s text follows the keyboard, and with no share sheet Share copies', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  const { id } = await addEvent({ description: 'Book at riverton.example/tickets.' });
  await page.goto(`/events/${id}`);
  await button(page, 'Share').click();
  await shown(page, /^Copied/).waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Concert\nTown hall\n/);

  const [opened] = await Promise.all([context.waitForEvent('page'), page.getByRole('link').press('Enter')]);
  await expect(opened).toHaveURL('https://riverton.example/tickets');
  await expect(page).toHaveURL(`/events/${id}`);
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an editor’s times are in the zone that the form names, and half a date is refused', async ({ page }) => {
    await signIn(page, await person('editor'));
    await page.goto('/staff/events/new');
    await expect(shown(page, 'America/New_York')).toBeVisible();
    await field(page, 'Title').fill('Fair');
    await field(page, 'Venue').fill('Green');
    await page.getByLabel('Starts').fill('2031-07-01T18:05');
    await page.getByLabel('Ends').fill('');
    await button(page, 'Save draft').click();
    await shown(page, 'Enter a whole date and time.').waitFor();

    await page.getByLabel('Ends').fill('2031-07-01T20:00');
    await button(page, 'Save draft').click();
    await expect.poll(() => column('select starts_at from events')).toEqual([new Date('2031-07-01T22:05Z')]);
  });
});

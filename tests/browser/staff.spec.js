import { readFile } from 'node:fs/promises';
import { loadDemoTown } from '../../scripts/lib/demoTown';
import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { inEveryLook, inspect } from '../support/browser/inspection';
import { addSurvey, inDays } from '../support/content';
import { column, local, sql } from '../support/town';

const open = async (page, topic, rest) => page.goto(`/staff/${topic}/${(await column(`select id from ${rest}`))[0]}`);

async function check(page, name, text) {
  await expect(shown(page, text)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, name);
}

test.beforeEach(async ({ page }) => {
  await loadDemoTown(local);
  await signIn(page, { email: 'editor@riverton.example' });
});

inEveryLook(() => {
  test('the editor’s panel', async ({ page }) => {
    await page.goto('/staff');
    await check(page, 'staff', 'Manage alerts');
    await button(page, 'Manage alerts').click();
    await check(page, 'staff-list', 'Power cut');
    await button(page, /^No water/).click();
    await field(page, 'Area').fill('Old Town\nMill Street 1–47');
    await sql(`update alerts set area = 'Old Town and Quay Road', type = 'fault' where title like 'No water%'`);
    await button(page, 'Save').click();
    await check(page, 'staff-alert', 'Saved elsewhere');

    await open(page, 'events', `events where title = 'Winter concert'`);
    await page.getByRole('switch', { name: 'All day' }).click();
    await check(page, 'staff-event', 'First day');
    await open(page, 'surveys', `surveys where status = 'closed'`);
    await check(page, 'staff-results', 'By bicycle');
    await page.goto(`/staff/surveys/${(await addSurvey({ opens_at: inDays(1) })).id}`);
    await check(page, 'staff-scheduled', 'Back to draft');

    await page.goto('/staff/news/new');
    await field(page, 'Text').fill('## From Monday\n\n- Bins out by **06:30**');
    await choice(page, 'Preview').click();
    await page.frameLocator('iframe').getByText('From Monday').waitFor();
    await check(page, 'staff-news', 'Save draft');

    await page.goto('/staff/surveys/new');
    await field(page, 'Title').fill('The new bus stop');
    await button(page, 'Add a question').click();
    await field(page, 'Question 1').fill('Where should it go?');
    await field(page, 'Options of question 1').fill('By the school\nBy the library');
    await check(page, 'staff-survey', 'One on each line.');
    await choice(page, 'Preview').click();
    await choice(page, 'By the library').waitFor();
    await button(page, 'Publish').click();
    await check(page, 'staff-confirm', 'Publish to all residents?');
  });
});

test('in a browser, whole days are typed as dates, and results download as a file', async ({ page }) => {
  await open(page, 'events', `events where title = 'Winter concert'`);
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByLabel('First day').fill('2031-07-01');
  await page.getByLabel('Last day').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a whole date and time.')).toBeVisible();
  await page.getByLabel('Last day').fill('2031-07-03');
  await button(page, 'Save').click();
  await expect(shown(page, '1 Jul 2031 to 3 Jul 2031')).toBeVisible();

  await open(page, 'surveys', `surveys where status = 'closed'`);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()]);
  expect(download.suggestedFilename()).toBe('survey-results.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFNo\.,Question,Answer.*,By bicycle,\d+,\d+,\d+/s,
  );
});

import { button, expect, openDashboard, shown, test } from '../support/browser/fixtures';
import { addAlert, addEvent, addNews, addSurvey } from '../support/content';
import { local } from '../support/town';

/** Relaunches with a silent server. The navigators' code arrives when the returned function is called. */
async function relaunchWithoutNavigators(page) {
  await addAlert({ description: 'A main has burst.' });
  for (const add of [addEvent, addNews, addSurvey]) await add({ title: 'Saved' });
  await openDashboard(page);
  await page.waitForFunction(() =>
    ['alerts', 'events', 'news', 'surveys'].every((topic) => localStorage[`resident:${topic}`]?.includes('title')),
  );

  await page.route(`${local.url}/**`, () => {});
  const laterCode = new Promise((resolve) => page.route('**/WholeApp-*.js', resolve));
  await page.reload({ waitUntil: 'commit' });
  return async () => (await laterCode).continue();
}

test('a relaunch shows all four blocks before any reply or other code, and keeps a tap made then', async ({ page }) => {
  const sendNavigators = await relaunchWithoutNavigators(page);
  await expect(button(page, /^Saved/)).toHaveCount(3);
  // Whether she has responded is not known yet.
  await expect(page.getByText('Take part')).toHaveCount(0);
  await button(page, /No water/).click();
  await sendNavigators();

  await expect(shown(page, 'A main has burst.')).toBeVisible();
});

test('a dashboard scrolled before the navigators arrive stays where it is', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  const sendNavigators = await relaunchWithoutNavigators(page);
  await shown(page, /^Last updated/).waitFor();
  const heading = page.getByRole('heading', { name: 'Latest news' });
  await heading.evaluate((element) => element.scrollIntoView());
  const before = await heading.boundingBox();
  await sendNavigators();
  await button(page, /^Report an issue/).waitFor();
  await expect(page.locator('main')).toHaveCount(1);
  // Past the removed dashboard's last scroll event.
  await page.waitForTimeout(200);

  expect(await heading.boundingBox()).toEqual(before);
  await expect(heading).toBeInViewport();
});

test('alerts unfolded before the navigators arrive stay unfolded', async ({ page }) => {
  for (let count = 0; count < 5; count += 1) await addAlert();
  const sendNavigators = await relaunchWithoutNavigators(page);
  await button(page, /^Show \d more/).click();
  await sendNavigators();
  await button(page, /^Report an issue/).waitFor();
  await expect(page.locator('main')).toHaveCount(1);

  await expect(button(page, /No water/)).toHaveCount(6);
});

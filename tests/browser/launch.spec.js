import { button, expect, openDashboard, shown, test } from '../support/browser/fixtures';
import { addAlert, addEvent, addNews, addSurvey } from '../support/content';
import { local } from '../support/town';

const INSETS = { top: 47, bottom: 34 };

test.beforeEach(async () => {
  await addAlert({ description: 'A main has burst.' });
  for (const add of [addEvent, addNews, addSurvey]) await add({ title: 'Saved' });
});

test('a relaunch shows all four blocks, with working links, before any reply', async ({ page }) => {
  await openDashboard(page);
  await page.waitForFunction(() =>
    ['alerts', 'events', 'news', 'surveys'].every((topic) => localStorage[`resident:${topic}`]?.includes('title')),
  );
  await page.route(`${local.url}/**`, () => {});
  await page.reload({ waitUntil: 'commit' });
  await expect(button(page, /^Saved/)).toHaveCount(3);
  await button(page, /No water/).click();
  await expect(page.getByRole('heading', { name: 'No water' })).toBeVisible();
});

test('nothing lies under a notch or the home bar', async ({ page, context }) => {
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  const bottomEdge = page.viewportSize().height - INSETS.bottom;
  const bottomOf = async (locator) => locator.boundingBox().then(({ y, height }) => y + height);

  for (const [link, last] of [
    ['/', /^Report an issue/],
    ['/alerts', /No water/],
    ['/report', 'Submit'],
  ]) {
    await page.goto(link);
    await button(page, last).waitFor();
    for (const inHeader of await page
      .locator('h1:visible, [aria-label=Back]:visible, [aria-label=Refresh]:visible')
      .all())
      expect((await inHeader.boundingBox()).y).toBeGreaterThanOrEqual(INSETS.top);
    const tabBar = page.getByRole('tablist');
    expect(await bottomOf(tabBar)).toBeLessThanOrEqual(bottomEdge);
    await page.evaluate(() =>
      document.querySelectorAll('main div').forEach((one) => (one.scrollTop = one.scrollHeight)),
    );
    expect(await bottomOf(button(page, last))).toBeLessThanOrEqual((await tabBar.boundingBox()).y);
  }

  await page.goto('/events');
  await button(page, /^Saved/).click();
  await button(page, 'Add to calendar').click();
  await shown(page, /downloaded file/).waitFor();
  expect((await page.getByRole('status').boundingBox()).y).toBeGreaterThanOrEqual(INSETS.top);
});

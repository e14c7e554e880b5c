import { button, expect, openDashboard, shown, test } from '../support/browser/fixtures';
import { inEveryLook, inspect } from '../support/browser/inspection';
import { addAlert, addNews, addNote, inDays } from '../support/content';

const publish = (count, daysAgo) =>
  Promise.all(
    Array.from({ length: count }, (_, n) =>
      addNews({ title: `Minutes of ${daysAgo + n} days ago`, published_at: inDays(-daysAgo - n) }),
    ),
  );

inEveryLook(() => {
  test('an alert without its details, and a list with a gap', async ({ page }) => {
    await addNote(await addAlert({ severity: 'critical' }), 'A tanker stands by the school gate.');
    await publish(3, 40);
    await page.route(/content_(details|item)/, (route) => route.abort());
    await openDashboard(page);
    await button(page, /^Critical, No water/).click();
    await shown(page, /^Couldn’t load/).waitFor();
    await inspect(page, 'alert-without-details');

    await publish(30, 1);
    await page.route('**/rpc/latest_news', (route) =>
      route.request().postData()?.includes('after_id') ? route.abort() : route.continue(),
    );
    await page.getByRole('tab', { name: 'News' }).click();
    await shown(page, 'Minutes of 1 days ago').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(button(page, 'Retry')).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0] });
    await button(page, 'Retry').scrollIntoViewIfNeeded();
    await inspect(page, 'list-with-gap');
  });
});

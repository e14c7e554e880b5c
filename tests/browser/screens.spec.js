import { loadDemoTown } from '../../scripts/lib/demoTown';
import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { inEveryLook, inspect } from '../support/browser/inspection';
import { addDeclaration } from '../support/content';
import { column, local, sql } from '../support/town';

const demo = (name) => ({ email: `${name}@riverton.example` });
const idOf = async (rest) => (await column(`select id from ${rest}`))[0];

async function check(page, name, text) {
  await expect(shown(page, text)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, name);
}

async function visit(page, link, name, text) {
  await page.goto(link);
  await check(page, name, text);
}

test.use({ geolocation: { latitude: 50.08, longitude: 14.42 }, permissions: ['geolocation'] });
test.beforeEach(() => loadDemoTown(local));

inEveryLook(() => {
  test('what anyone reads', async ({ page }) => {
    await visit(page, '/events', 'events', 'Winter concert');
    await button(page, /^Winter concert/).click();
    await check(page, 'event', 'Add to calendar');
    await visit(page, '/alerts', 'alerts', 'No water in the Old Town');
    await choice(page, 'Resolved').click();
    await check(page, 'alerts-resolved', 'Power cut');
    await visit(page, `/alerts/${await idOf(`alerts where severity = 'critical'`)}`, 'alert', 'Status history');
    await visit(page, '/news', 'news', 'Council adopts');
    await button(page, /^New waste collection/).click();
    await page.frameLocator('iframe').getByText('Your new day').waitFor();
    await check(page, 'news-item', 'News');
    await visit(page, '/more', 'more', 'Notification settings');
    await visit(page, '/notifications', 'notifications', 'Quiet hours');
    await sql('delete from static_pages');
    await visit(page, '/accessibility', 'declaration-missing', 'has not published');
    await addDeclaration('<h2>Our aim</h2><p>Everyone should be able to use this app.</p>');
    await button(page, 'Refresh').click();
    await page.frameLocator('iframe').getByText('Our aim').waitFor();
    await check(page, 'declaration', 'Accessibility');
    await visit(page, '/alerts/nothing', 'gone', 'No longer available');
  });

  test('surveys and signing in', async ({ page }) => {
    await visit(page, '/surveys', 'surveys', 'Most chosen');
    await button(page, /^How do you get around/).click();
    await check(page, 'survey-results', 'By bicycle');
    await visit(page, '/reports', 'sign-in-needed', 'Sign in to see this');
    await button(page, 'Sign in').click();
    await button(page, 'Send code').click();
    await check(page, 'sign-in', 'Enter one e-mail address');
    await field(page, 'E-mail address').fill('a.newcomer.with.a.long.name@example.org');
    await button(page, 'Send code').click();
    await check(page, 'sign-in-code', 'We sent a code');
    await signIn(page, demo('resident'));
    await visit(page, '/sign-in', 'account', 'Signed in as');
    await button(page, 'Delete account').click();
    await check(page, 'dialog', 'Delete your account?');
    await page.goto(`/surveys/${await idOf(`surveys where status = 'open'`)}`);
    await choice(page, 'More trees').click();
    await button(page, 'Submit').click();
    await check(page, 'survey', 'Answer this question.');
    await choice(page, '4').click();
    await button(page, 'Submit').click();
    await check(page, 'survey-thanks', 'Thank you');
  });

  test('reports', async ({ page, context }) => {
    await signIn(page, demo('resident'));
    await visit(page, `/reports/${await idOf(`reports where category = 'road'`)}`, 'report', 'A crew is booked');
    await page.goto('/reports');
    await button(page, /flickers/).click();
    await button(page, 'Edit').click();
    await check(page, 'report-edit', 'Edit report');
    await page.goto('/report');
    await button(page, 'Use my position').click();
    await button(page, 'Move the pin 5 m north').click();
    page.once('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));
    await button(page, 'Choose photos').click();
    await button(page, 'Submit').click();
    await check(page, 'report-new', 'Choose a category.');
    await choice(page, 'Waste').click();
    await field(page, 'Description').fill('A sofa has been dumped by the bottle bank.');
    await context.setOffline(true);
    await button(page, 'Submit').click();
    await check(page, 'report-queued', 'It is stored on this phone');
    await button(page, 'My reports').click();
    await check(page, 'reports', 'You are offline');
  });

  test('the dispatcher’s inbox', async ({ page }) => {
    await signIn(page, demo('lighting'));
    await visit(page, '/staff/inbox', 'inbox', 'flickers');
    await button(page, /flickers/).click();
    await choice(page, 'Rejected').click();
    await button(page, 'Post update').click();
    await check(page, 'inbox-report', 'A rejection needs a reply.');
  });
});

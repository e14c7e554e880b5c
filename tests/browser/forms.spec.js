import { button, choice, enterCode, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { inspect } from '../support/browser/inspection';
import { addEvent, addSurvey, fileReport, setStatus } from '../support/content';
import { column, person } from '../support/town';

async function fillReport(page, description) {
  await choice(page, 'Street lighting').click();
  await field(page, 'Description').fill(description);
  await field(page, 'Address').fill('12 Mill Street');
}

test('two tabs, offline, with one report submitted in each: both are filed', async ({ page, context }) => {
  const descriptions = ['The first lamp is dark.', 'The second lamp is dark.'];
  await signIn(page, await person());
  const tabs = [page, await context.newPage()];
  for (const tab of tabs) {
    await tab.goto('/report');
    await field(tab, 'Description').waitFor();
  }
  await context.setOffline(true);
  for (const [index, tab] of tabs.entries()) await fillReport(tab, descriptions[index]);
  for (const tab of tabs) {
    await button(tab, 'Submit').click();
    await shown(tab, 'Your report is queued').waitFor();
  }
  for (const tab of tabs) await tab.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/reports');
  await expect.poll(() => column('select description from reports order by 1')).toEqual(descriptions);
});

test('a tab follows a sign-out and a sign-in in another', async ({ page, context }) => {
  const [ann, bob] = [await person(), await person()];
  await fileReport(ann, { description: 'A report of Ann’s.' });
  await fileReport(bob, { description: 'A report of Bob’s.' });
  await signIn(page, ann);
  const other = await context.newPage();
  await other.goto('/reports');
  await shown(other, 'A report of Ann’s.').waitFor();

  await button(page, 'Sign out').click();
  await expect(button(other, 'Sign in')).toBeVisible();
  expect(await other.evaluate(() => JSON.stringify(localStorage))).not.toContain(ann.email);
  await signIn(page, bob);
  await button(other, 'My reports').click();
  await shown(other, 'A report of Bob’s.').waitFor();
  await expect(other.getByText('Ann’s')).toHaveCount(0);
  expect(await other.evaluate(() => JSON.stringify(localStorage))).not.toContain('Ann’s');
});

test('a long survey shows each piece of news in view, and comes back from a reload during sign-in', async ({
  page,
}) => {
  const email = 'ann@example.org';
  const rating = (number) => ({ type: 'scale', text: `How safe do you feel at crossing ${number}?` });
  const survey = await addSurvey({
    title: 'Crossings on the way to school',
    questions: [
      rating(1),
      { type: 'single', text: 'What first?', options: ['Lights', 'A bridge'], required: true },
      ...Array.from({ length: 12 }, (_, index) => rating(index + 2)),
      { type: 'text', text: 'Anything else?' },
    ],
  });
  const words = 'The crossing by the mill is dark after four.\n'.repeat(20).trim();
  await page.goto(`/surveys/${survey.id}`);
  const comment = field(page, 'Anything else?');
  await comment.fill(words);
  expect(await comment.evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThanOrEqual(1);

  await button(page, 'Submit').click();
  await expect(shown(page, 'Answer this question.')).toBeInViewport();
  await choice(page, 'Lights').click();
  await button(page, 'Submit').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await page.waitForFunction(() => localStorage['resident:signInStep'].includes('ann@'));

  await page.reload();
  await enterCode(page, { email });
  await expect(shown(page, 'Press Submit to send your answers.')).toBeInViewport();
  await expect(comment).toHaveValue(words);
  await inspect(page, 'survey-after-sign-in');

  await setStatus('surveys', survey, 'closed');
  await button(page, 'Submit').click();
  await expect(shown(page, 'What you entered is still below')).toBeInViewport();
  await expect(comment).toHaveValue(words);
  await inspect(page, 'survey-closed-meanwhile');
});

test('tapping the open tab scrolls a page or a list to its top', async ({ page }) => {
  for (let number = 1; number <= 15; number += 1) await addEvent({ title: `Concert ${number}` });
  await page.setViewportSize({ width: 390, height: 500 });
  for (const [tab, first] of [
    ['Dashboard', 'No current alerts'],
    ['Events', 'Cultural'],
  ]) {
    await page.goto(tab === 'Events' ? '/events' : '/');
    await shown(page, /^Concert/).waitFor();
    const top = page.getByText(first).first();
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 900);
    await expect(top).not.toBeInViewport();
    await page.getByRole('tab', { name: tab }).click();
    await expect(top).toBeInViewport();
  }
});

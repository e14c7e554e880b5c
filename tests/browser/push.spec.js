import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { inspect } from '../support/browser/inspection';
import { addAlert } from '../support/content';
import { column, person } from '../support/town';

const WITHIN_A_MINUTE = { timeout: 60_000 };
// Waiting behind the others would take 50 s more.
const AT_THE_NEXT_CHECK = { timeout: 40_000 };
const banner = (page) => page.getByRole('status').getByRole('button').first();

test('2. Publishing an alert, which goes ahead of five lesser ones', async ({ page: resident, otherPage: editor }) => {
  await resident.goto('/notifications');
  await resident.getByRole('switch', { name: 'Alerts', exact: true }).click();
  await expect.poll(() => column('select topics from devices')).toEqual([['alerts']]);

  await signIn(editor, await person('editor'));
  for (const name of ['Staff panel', 'Manage alerts', 'New alert']) await button(editor, name).click();
  await field(editor, 'Title').fill('Burst main');
  await field(editor, 'Area').fill(`Old Town${', Mill Street 1–47'.repeat(50)}`);
  await field(editor, 'Description').fill('The supply is off.');
  for (const name of ['Critical', 'Outage']) await choice(editor, name).click();
  for (let count = 1; count <= 5; count += 1) await addAlert({ title: `Road works ${count}`, severity: 'info' });
  for (const name of ['Publish', 'Publish now']) await button(editor, name).click();

  await expect(banner(resident)).toHaveAccessibleName(/^Burst main, Critical alert, Old Town/, AT_THE_NEXT_CHECK);
  await inspect(resident, 'critical-banner');
  // The area is long, and the banner still leaves most of the screen free.
  expect((await banner(resident).boundingBox()).height).toBeLessThan(130);
  await banner(resident).click();
  await expect(shown(resident, 'The supply is off.')).toBeVisible();
  await expect(resident).toHaveURL(`/alerts/${await column("select id from alerts where severity = 'critical'")}`);
});

test('9. Report routing and notification', async ({ page: resident, otherPage: office }) => {
  const owner = await person();
  await signIn(resident, owner);
  await button(resident, /^Report an issue/).click();
  await choice(resident, 'Street lighting').click();
  await field(resident, 'Description').fill('The lamp is dark all night.');
  await field(resident, 'Address').fill('12 Mill Street');
  await button(resident, 'Submit').click();
  await shown(resident, 'It has gone to: Street lighting.').waitFor();
  await expect.poll(() => column('select user_id from devices')).toEqual([owner.id]);

  await signIn(office, await person('dispatcher', 'Roads'));
  await office.goto('/staff/inbox');
  await expect(shown(office, 'No reports for your department')).toBeVisible();
  await office.goto('/more');
  await button(office, 'Sign out').click();
  await button(office, 'You are signed out.').waitFor();

  await signIn(office, await person('dispatcher', 'Street lighting'));
  for (const name of ['Staff panel', 'Report inbox', /The lamp is dark/]) await button(office, name).click();
  await choice(office, 'Accepted').click();
  await field(office, 'Public reply').fill('A crew comes on Friday.');
  await button(office, 'Post update').click();

  await expect(banner(resident)).toHaveAccessibleName(/Your report, Accepted, A crew comes/, WITHIN_A_MINUTE);
  await banner(resident).click();
  await expect(shown(resident.getByRole('main'), 'A crew comes on Friday.')).toBeVisible();
});

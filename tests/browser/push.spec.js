import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { column, person } from '../support/town';

const WITHIN_A_MINUTE = { timeout: 60_000 };
const banner = (page) => page.getByRole('status').getByRole('button').first();

test('2. Publishing an alert', async ({ page: resident, otherPage: editor }) => {
  await resident.goto('/notifications');
  await resident.getByRole('switch', { name: 'Alerts', exact: true }).click();
  await expect.poll(() => column('select topics from devices')).toEqual([['alerts']]);

  await signIn(editor, await person('editor'));
  for (const name of ['Staff panel', 'Manage alerts', 'New alert']) await button(editor, name).click();
  await field(editor, 'Title').fill('Burst main');
  await field(editor, 'Area').fill('Old Town');
  await field(editor, 'Description').fill('The supply is off.');
  for (const name of ['Critical', 'Outage']) await choice(editor, name).click();
  for (const name of ['Publish', 'Publish now']) await button(editor, name).click();

  await expect(banner(resident)).toHaveAccessibleName('Burst main, Critical alert, Active, Old Town', WITHIN_A_MINUTE);
  await banner(resident).click();
  await expect(shown(resident, 'The supply is off.')).toBeVisible();
  await expect(resident).toHaveURL(`/alerts/${await column('select id from alerts')}`);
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

import sharp from 'sharp';
import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { inspect } from '../support/browser/inspection';
import { fileReport, uploadPhoto } from '../support/content';
import { person } from '../support/town';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a dispatcher finds a report, sees its photo, copies its position and hands it on', async ({
  page,
  otherPage,
}) => {
  const [resident, id] = [await person(), crypto.randomUUID()];
  const key = `${resident.id}/${id}/lamp.jpg`;
  await uploadPhoto(resident.client, key, await sharp('supabase/demo-pictures/park.svg').jpeg().toBuffer());
  await fileReport(resident, { id, category: 'road', photo_keys: [key], lat: 50.08, lng: 14.42 });
  await fileReport(resident, { category: 'road', description: 'A deep pothole by the school gate.' });
  await signIn(otherPage, resident);
  await signIn(page, await person('dispatcher', 'Roads'));

  await page.goto('/staff/inbox');
  await page.getByRole('searchbox').pressSequentially('dark lamp');
  await expect(button(page, /^R-/)).toHaveText([/The lamp is dark/]);
  await button(page, /^R-/).click();
  await button(page, 'Photo 1').click();
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Copy position').click();
  await shown(page, 'The position is copied.').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('50.08000, 14.42000');

  await choice(page, 'Street lighting').click();
  await field(page, 'Public reply').fill(
    'This is a lamp, so our colleagues will see to it. Urgent? Write to lamps@riverton.example.',
  );
  await button(page, 'Post update').click();
  await shown(page, '1 open report').waitFor();

  await otherPage.goto('/');
  await shown(otherPage, /^Roads: “This is a lamp/).waitFor();
  await inspect(otherPage, 'your-reports');
  await button(otherPage, /^New reply/).click();
  await shown(otherPage, 'Category corrected to Street lighting. Handed on to Street lighting.').waitFor();
  await inspect(otherPage, 'report-handed-on');
});

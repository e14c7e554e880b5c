import sharp from 'sharp';
import { button, choice, expect, field, shown, signIn, test } from '../support/browser/fixtures';
import { column, local, person, sql, storedPhoto } from '../support/town';

test.use({ geolocation: { latitude: 0, longitude: 14 }, permissions: ['geolocation'] });

test.beforeEach(async ({ page }) => {
  await signIn(page, await person());
  await button(page, /^Report an issue/).click();
  await choice(page, 'Road damage').click();
  await field(page, 'Description').fill('A deep pothole in the cycle lane.');
  await field(page, 'Address').fill('14 Station Road');
});

async function attach(page, buffer, mimeType = 'image/jpeg') {
  page.once('filechooser', (chooser) => chooser.setFiles({ name: 'photo', mimeType, buffer }));
  await button(page, 'Choose photos').click();
}

async function submit(page) {
  await button(page, 'Submit').click();
  await shown(page, 'It has gone to: Roads.').waitFor();
  return (await sql('select * from reports'))[0];
}

/** Noise, which compresses badly, with a red top left corner. The tag says to turn it clockwise. */
const sidewaysPhoto = (width, height) =>
  sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } } })
    .composite([{ input: { create: { width: 200, height: 200, channels: 3, background: 'red' } }, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 4/1 48/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();

for (const [given, expected] of [
  [[4000, 3000], { width: 1200, height: 1600 }],
  [[800, 600], { width: 600, height: 800 }],
]) {
  test(`a ${given.join(' x ')} photo with a rotation tag and GPS data arrives upright and bare`, async ({ page }) => {
    const original = await sidewaysPhoto(...given);
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
    await attach(page, original);
    const photo = await storedPhoto((await submit(page)).photo_keys[0]);

    const { format, width, height, exif } = await sharp(photo).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', ...expected, exif: undefined });
    expect(photo.length).toBeLessThanOrEqual(1_500_000);
    const topRight = { left: width - 20, top: 20, width: 1, height: 1 };
    const [red, green] = await sharp(photo).extract(topRight).raw().toBuffer();
    expect(red - green).toBeGreaterThan(200);
  });
}

test('a file that is no picture is turned down, and the report still goes', async ({ page }) => {
  await attach(page, Buffer.from('not a picture'));
  await shown(page, 'That picture could not be read. Try another.').waitFor();
  expect((await submit(page)).photo_keys).toEqual([]);
});

test('a dark logo on a transparent PNG outlives a reload with its form, and arrives on white', async ({ page }) => {
  const logo = { input: { create: { width: 100, height: 100, channels: 3, background: 'black' } } };
  const clear = { width: 300, height: 300, channels: 4, background: 'transparent' };
  await attach(page, await sharp({ create: clear }).composite([logo]).png().toBuffer(), 'image/png');
  await button(page, 'Photo 1').waitFor();
  await page.waitForFunction(() => /"photos":\["/.test(localStorage.getItem('resident:drafts')));
  await page.reload();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 300);

  const grey = await sharp(await storedPhoto((await submit(page)).photo_keys[0]))
    .greyscale()
    .raw()
    .toBuffer();
  expect([grey[0], grey[150 * 300 + 150]]).toEqual([255, 0]);
});

test('the pin can be dragged and nudged, and is stored where it was left', async ({ page }) => {
  await button(page, 'Use my position').click();
  await button(page, 'Move the pin 5 m north').click();
  await page.getByTestId('pin').hover();
  const { x, y, width, height } = await page.getByTestId('pin').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 40, y + height / 2, { steps: 40 });
  await page.mouse.up();

  await expect(shown(page, /^5 m north and (39|40) m west of you$/)).toBeVisible();
  const { lat, lng } = await submit(page);
  expect([lat * 111_320, (lng - 14) * 111_320]).toEqual([expect.closeTo(5), expect.closeTo(-40, -0.5)]);
});

test('two tabs queue a report with a photo each; after one closes and another opens, each is filed once', async ({
  page,
  context,
}) => {
  await attach(page, await sidewaysPhoto(800, 600));
  await button(page, 'Photo 1').waitFor();
  await context.route(`${local.url}/**`, (route) => route.abort());
  await button(page, 'Submit').click();
  await shown(page, 'It is stored on this phone').waitFor();

  const second = await context.newPage();
  await second.goto('/report');
  await choice(second, 'Waste').click();
  await field(second, 'Description').fill('A sofa by the bottle bank.');
  await field(second, 'Address').fill('Quay Road');
  await attach(second, await sidewaysPhoto(400, 300));
  await button(second, 'Submit').click();
  await shown(second, 'It is stored on this phone').waitFor();
  await page.close();

  await context.unroute(`${local.url}/**`);
  const third = await context.newPage();
  await third.goto('/reports');
  await expect(button(third, /^R-\d{4}/)).toHaveCount(2);
  await shown(second, 'It has gone to: Waste and greenery.').waitFor();
  const keys = await column('select unnest(photo_keys) from reports order by category');
  const heights = await Promise.all(keys.map(async (key) => (await sharp(await storedPhoto(key)).metadata()).height));
  expect(heights).toEqual([800, 400]);
});

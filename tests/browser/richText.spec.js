import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, test } from '../support/browser/fixtures';
import { scaleText } from '../support/browser/inspection';
import { addNews, addPicture } from '../support/content';

async function openArticle(page, body_html, row) {
  await page.goto(`/news/${(await addNews({ body_html, ...row })).id}`, { waitUntil: 'networkidle' });
  const article = page.frameLocator('iframe');
  await article.getByRole('heading', { level: 1 }).waitFor();
  return article;
}

test('the end of a long article can be reached, and its link opens once, outside the app', async ({
  page,
  context,
}) => {
  const body = `${'<p>A paragraph of the long read.</p>'.repeat(120)}<a href="https://example.org/more" target="_blank">Read on</a>`;
  const article = await openArticle(page, body, { cover_key: 'demo/park.jpg' });
  const link = article.getByRole('link', { name: 'Read on' });

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 50_000);
  await expect(link).toBeInViewport();
  const [opened] = await Promise.all([context.waitForEvent('page'), link.click()]);

  await expect(opened).toHaveURL('https://example.org/more');
  expect(context.pages()).toHaveLength(2);
  const [end, tabBar] = [await link.boundingBox(), await page.getByRole('tablist').boundingBox()];
  expect(end.y + end.height).toBeLessThan(tabBar.y);
});

test('no script, handler, frame or foreign picture in a body runs or loads', async ({ page }) => {
  const foreign = [];
  page.on('request', (request) => request.url().includes('example.org') && foreign.push(request.url()));
  const article = await openArticle(
    page,
    `<p>Before</p><script>top.hasRun = true</script><img src="x" onerror="top.hasRun = true">
     <a href="javascript:top.hasRun = true">Tap here</a><iframe src="https://example.org/frame"></iframe>
     <img src="https://example.org/pixel.png"><p style="background: url(https://example.org/b.png)">After</p>`,
  );
  await article.getByText('Tap here').click();

  await expect(article.locator('main')).toContainText(/Before\s*Tap here\s*After/);
  await expect(article.locator('script, iframe, img, [onerror], [href], [src]')).toHaveCount(0);
  expect([await page.evaluate(() => window.hasRun), foreign]).toEqual([undefined, []]);
});

test('a cover that failed once is fetched again by Refresh, and the reader keeps her place', async ({ page }) => {
  const cover_key = await addPicture();
  await page.route(`**/${cover_key}`, (route) => route.abort());
  const article = await openArticle(page, '<p>A paragraph.</p>'.repeat(120), { cover_key });
  await article.locator('html').evaluate((html) => html.scrollTo(0, 100));
  await page.unroute(`**/${cover_key}`);

  const isCover = (reply) => reply.url().includes(cover_key) && reply.frame() !== page.mainFrame();
  const [cover] = await Promise.all([page.waitForResponse(isCover), button(page, 'Refresh').click()]);
  expect([cover.status(), await article.locator('html').evaluate(({ scrollTop }) => scrollTop)]).toEqual([200, 100]);
});

const PASTED = `<p class="MsoNormal"><span style="color: black; font-size: 9pt"><font color="#000000" size="1">Pasted words</font></span><o:p></o:p></p>
  <table width="1400" style="width: 1400px"><tr>${'<td nowrap>Collection district</td>'.repeat(12)}</tr></table>
  <p>https://example.org/${'long'.repeat(40)}</p><pre>${'wide '.repeat(60)}</pre>`;

test('text from a word processor follows dark mode and large text, and nothing scrolls sideways', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await scaleText(page, 2);
  const article = await openArticle(page, PASTED);

  await expect(article.getByText('Pasted words')).toHaveCSS('color', 'rgb(229, 229, 229)');
  await expect(article.getByText('Pasted words')).toHaveCSS('font-size', '30px');
  const overflow = ({ scrollWidth, clientWidth }) => scrollWidth - clientWidth;
  expect(await article.locator('html').evaluate(overflow)).toBe(0);
  expect(await article.locator('table').evaluate(overflow)).toBeGreaterThan(0);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing inside an article, ${colorScheme}`, async ({ page, otherPage }) => {
    await page.emulateMedia({ colorScheme });
    const body = `<h2>Days</h2>${PASTED}<p>See <a href="tel:123">us</a><img src="https://example.org/a.png"></p>`;
    await openArticle(page, body, { cover_key: 'demo/park.jpg' });
    await otherPage.setContent(await page.locator('iframe').getAttribute('srcdoc'));
    expect((await new AxeBuilder({ page: otherPage }).analyze()).violations.map(({ id }) => id)).toEqual([]);
  });
}

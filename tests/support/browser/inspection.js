import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';

/** As the browser's own text size setting does. */
export const scaleText = (page, scale) =>
  page.addInitScript((percent) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${percent}% }`);
    if (window === top) document.adoptedStyleSheets = [sheet];
  }, scale * 100);

// Runs in the page.
function layoutFaults() {
  const inView = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility() && !one.closest('[aria-hidden=true]'),
    );
  const box = (element) => element.getBoundingClientRect();
  const named = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`;
  const isCut = (text) => text.scrollWidth > text.clientWidth + 1 || box(text).right > innerWidth || box(text).left < 0;
  const [tabBar] = inView('[role=tablist]');
  const endsUnderTabBar = (scroller) => {
    const last = scroller.firstElementChild.lastElementChild;
    const stillToScroll = scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
    return tabBar && last && box(last).bottom - stillToScroll > box(tabBar).top;
  };
  return [
    ...inView('[dir=auto]:not(input, textarea)').filter(isCut).map(named('Cut off')),
    ...inView('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]')
      .filter((target) => Math.min(box(target).width, box(target).height) < 43.5)
      .map(named('Too small to tap')),
    ...inView('main div[tabindex]')
      .filter((one) => getComputedStyle(one).overflowY === 'auto' && endsUnderTabBar(one))
      .map(named('Ends under the tab bar')),
  ];
}

async function photograph(page, name) {
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(0, ...[...document.querySelectorAll('main div')].map((one) => one.scrollHeight - one.clientHeight)),
  );
  await page.setViewportSize({ ...size, height: size.height + Math.min(hidden, 1000) });
  await page.screenshot({ path: `.cache/screens/${test.info().titlePath[1]}/${name}.png` });
  await page.setViewportSize(size);
}

/** Checks what is on screen with axe and against the layout rules, and leaves a picture of it in .cache/screens. */
export async function inspect(page, name) {
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(await page.getByRole('dialog').count());
  await page.waitForFunction(() => document.fonts.size > 0 && document.fonts.status === 'loaded');
  await page.mouse.move(0, 0);
  // No script runs in an article's frame, so richText.spec.js gives axe that document by itself.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft([...findings, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
  await photograph(page, name);
}

/** Declares the same tests for each way in which a screen must hold up. */
export function inEveryLook(declare) {
  for (const [colorScheme, width, textScale] of [
    ['light', 390, 1],
    ['dark', 390, 1],
    ['dark', 320, 1],
    ['light', 320, 2],
  ]) {
    test.describe(`${colorScheme}-${width}-${textScale}x`, () => {
      test.use({ colorScheme, viewport: { width, height: width === 320 ? 640 : 844 } });
      test.beforeEach(({ page }) => (textScale > 1 ? scaleText(page, textScale) : undefined));
      declare();
    });
  }
}

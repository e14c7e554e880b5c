import { test as base, expect } from '@playwright/test';
import { closeTown, codeSentTo, emptyTown } from '../town';

export { expect };

// The browser's own line for a request that a test made fail.
const FAILED_REQUEST = /^Failed to load resource/;

function watch(context, complaints) {
  context.on('weberror', (error) => complaints.push(String(error.error())));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST.test(message.text()))
      complaints.push(message.text());
  });
  // Nothing leaves this computer: a link gets a blank page, and anything else is a fault.
  return context.route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => {
      if (!route.request().isNavigationRequest()) complaints.push(`Asked for ${route.request().url()}`);
      return route.fulfill({ contentType: 'text/html', body: '' });
    },
  );
}

/** Every test starts in an empty town, and ends with a clean console. */
export const test = base.extend({
  complaints: [
    async ({ context }, provide) => {
      const complaints = [];
      await emptyTown();
      await watch(context, complaints);
      await provide(complaints);
      await closeTown();
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
  /** Someone else's browser, which shares only Supabase with the first. */
  otherPage: async ({ browser, complaints }, provide) => {
    const context = await browser.newContext();
    await watch(context, complaints);
    await provide(await context.newPage());
    await context.close();
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const choice = (page, name) => page.getByRole('radio', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).last();

export async function signIn(page, { email }) {
  await page.goto('/sign-in');
  await field(page, /^(E-mail address|Code)$/).waitFor();
  if (await field(page, 'Code').isVisible()) await button(page, 'Use another address').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  await enterCode(page, { email });
  await button(page, 'Dismiss').click();
}

export async function enterCode(page, { email }) {
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(await codeSentTo(email));
  await button(page, 'Sign in').click();
}

export async function openDashboard(page) {
  await page.goto('/');
  await button(page, /^Report an issue/).waitFor();
}

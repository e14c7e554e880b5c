import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: '.cache/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.APP_URLS?.split(',')[Number(process.env.TEST_PARALLEL_INDEX)],
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});

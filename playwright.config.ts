// Browser tests run in both layouts against the services at PORT_OFFSET.
import { defineConfig } from '@playwright/test';
import { APP_URL, getLaunchOptions, VIEWPORTS } from './test/support/browser';

const ACCEPTANCE_TITLE = /acceptance \d+/;
/** For the emulator faults that docs/testing.md lists. Acceptance checks are never retried. */
const RETRY_COUNT = 1;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { baseURL: APP_URL, locale: 'en-US', launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
  // Every test runs on desktop. Acceptance checks and tests tagged @phone run in the phone layout too.
  projects: [
    { name: 'desktop', use: { viewport: VIEWPORTS.desktop }, grep: ACCEPTANCE_TITLE },
    { name: 'phone', use: { viewport: VIEWPORTS.phone }, grep: ACCEPTANCE_TITLE },
    { name: 'desktop', use: { viewport: VIEWPORTS.desktop }, grepInvert: ACCEPTANCE_TITLE, retries: RETRY_COUNT },
    {
      name: 'phone',
      use: { viewport: VIEWPORTS.phone },
      grep: /@phone/,
      grepInvert: ACCEPTANCE_TITLE,
      retries: RETRY_COUNT,
    },
  ],
});

// Browser tests run in both layouts against the services at PORT_OFFSET.
import { defineConfig } from '@playwright/test';
import { APP_URL, getLaunchOptions, VIEWPORTS } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { baseURL: APP_URL, locale: 'en-US', launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
  projects: [
    // Every test runs on desktop. Acceptance checks and tests tagged @phone run in the phone layout too.
    { name: 'desktop', use: { viewport: VIEWPORTS.desktop } },
    { name: 'phone', use: { viewport: VIEWPORTS.phone }, grep: /acceptance \d+|@phone/ },
  ],
});

// The relay test needs a TURN server, so it is not among the browser tests of `npm test`.
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { VIEWPORTS } from '../support/browser';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  projects: [{ name: 'desktop', use: { viewport: VIEWPORTS.desktop }, retries: 1 }],
});

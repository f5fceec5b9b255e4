// The `openDevice` fixture: one browser profile per device. A page error or an outside request fails the test.
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { closeDevice, createDeviceContext, setOnline, signIn } from '../support/browser';
import { addresses } from '../support/emulatorEnvironment';

/** The Firestore SDK requests this when a stream fails. Chromium's resolver rules block it. */
const CONNECTIVITY_PROBE_PATH = '/images/cleardot.gif';

type OpenDevice = (account?: { email: string }, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ openDevice: OpenDevice }>({
  openDevice: async ({ browser }, provideFixture, testInfo) => {
    const pages: Page[] = [];
    const violations: string[] = [];
    // Precaching the app takes a quarter of a short test's CPU time, so only tagged tests do it.
    const serviceWorkers = testInfo.tags.includes('@serviceWorker') ? 'allow' : 'block';

    await provideFixture(async (account, options) => {
      const context = await createDeviceContext(browser, { serviceWorkers, ...options });
      context.on('weberror', (error) => violations.push(`Page error: ${error.error().stack}`));
      context.on('request', (request) => {
        const { protocol, hostname, pathname } = new URL(request.url());
        if (pathname === CONNECTIVITY_PROBE_PATH) return;
        if (protocol.startsWith('http') && hostname !== addresses.host) violations.push(`Request to ${request.url()}`);
      });
      const page = await context.newPage();
      pages.push(page);
      await setOnline(page, true);
      await page.goto('/');
      if (account) {
        await signIn(page, account.email);
        await page.getByRole('tab').first().waitFor();
      }
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      await closeDevice(page.context());
    }
    expect(violations).toEqual([]);
  },
});

export { expect };

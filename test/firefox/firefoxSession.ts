// One session in the system's Firefox, which Playwright cannot drive: sign in, chat, send a photo and edit a note.
import { createContactPair, database, fetchSignInCode, seedMessage } from '../support/accounts';
import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import puppeteer, { type Page } from 'puppeteer-core';
import { APP_URL, VIEWPORTS } from '../support/browser';
import { generatePng } from '../support/generatedImages';
import { readServerBodies } from '../support/noteActions';
import { waitUntil } from '../support/waitUntil';

const clickLabel = (page: Page, label: string, scope = '') => page.locator(`${scope} [aria-label="${label}"]`).click();
const waitForText = (page: Page, selector: string, text: string) =>
  page.waitForSelector(`${selector} ::-p-text(${text})`);

async function typeText(page: Page, label: string, text: string) {
  await clickLabel(page, label);
  await page.keyboard.type(text);
}

/** Headless Firefox cancels every file picker. */
async function dropPhoto(page: Page) {
  await page.$eval(
    '[data-testid=message-list]',
    (list, bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(bytes)], 'photo.png', { type: 'image/png' }));
      list.dispatchEvent(new DragEvent('drop', { bubbles: true, cancelable: true, dataTransfer }));
    },
    [...generatePng({ width: 400, height: 300 })],
  );
}

async function runSession(page: Page) {
  const { alice, bob, conversationId } = await createContactPair();
  const readSentKinds = async () =>
    (await database.collection(`conversations/${conversationId}/messages`).where('senderId', '==', alice.id).get()).docs
      .map((message) => message.get('kind'))
      .sort();

  await page.goto(`${APP_URL}/chats/${conversationId}`);
  await typeText(page, 'E-mail address', `${alice.email}\n`);
  await page.waitForSelector('[aria-label="Code"]');
  await typeText(page, 'Code', await fetchSignInCode(alice.email));

  await typeText(page, 'Message', 'Sent from Firefox\n');
  await seedMessage(conversationId, bob, 'Received in Firefox');
  await waitForText(page, '[data-testid=message-row]', 'Received in Firefox');

  await dropPhoto(page);
  await clickLabel(page, 'Send', '[role=dialog]');
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=message-row] img')].some((image) => image.naturalWidth === 400),
  );
  await waitUntil(async () => assert.deepEqual(await readSentKinds(), ['image', 'text']));

  await page.locator('[role=tab] ::-p-text(Favorites)').click();
  await clickLabel(page, 'New note');
  await typeText(page, 'Note', 'Shop\n');
  await clickLabel(page, 'To-do item');
  await page.keyboard.type('Milk');
  await page.locator('.cm-content [role=checkbox]').click();
  await waitUntil(async () => assert.deepEqual(await readServerBodies(alice), ['Shop\n- [x] Milk']));
  await page.reload();
  await waitForText(page, '.cm-content', 'Milk');
}

export async function testFirefoxSession(executablePath: string): Promise<void> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath,
    defaultViewport: VIEWPORTS.desktop,
    // Keeps `navigator.onLine` independent of the machine's network interfaces.
    extraPrefsFirefox: { 'network.manage-offline-status': false },
  });
  try {
    const page = await browser.newPage();
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runSession(page).catch(async (error) => {
      await mkdir('test-results', { recursive: true });
      await page.screenshot({ path: 'test-results/firefox.png' });
      throw error;
    });
    assert.deepEqual(pageErrors, []);
    console.log(`${await browser.version()}: signed in, exchanged messages, sent a photo and edited a note`);
  } finally {
    await browser.close();
  }
}

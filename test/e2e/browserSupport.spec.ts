// Chromium under the limits of other browsers, and of a host that answers a missing script with index.html.
import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createAccount, createContactPair } from '../support/accounts';
import { getButton, getMessageRow, openDirectChat, openTab, sendText } from '../support/browser';
import { attachFiles, pickFiles } from '../support/mediaBrowser';
import { expect, test } from './fixtures';

test('files work without createWritable, and a window without a file system shows an error', async ({ openDevice }) => {
  const { alice, bob } = await createContactPair();
  const [alicePage, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  for (const page of [alicePage, bobPage]) await page.evaluate('delete FileSystemFileHandle.prototype.createWritable');
  await Promise.all([openDirectChat(alicePage, bob.displayName), openDirectChat(bobPage, alice.displayName)]);
  const file = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: randomBytes(5_000_000) };
  await attachFiles(alicePage, 'File', [file]);
  const row = getMessageRow(bobPage, 'scan.pdf');
  await row.getByText('Tap to download').click();
  const [download] = await Promise.all([bobPage.waitForEvent('download'), getButton(row, 'Save').click()]);
  expect(file.buffer.equals(await readFile(await download.path()))).toBe(true);

  await alicePage.evaluate(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('Private window', 'SecurityError'));
  });
  await pickFiles(alicePage, 'File', [{ ...file, buffer: randomBytes(10) }]);
  await expect(alicePage.getByText('This window can’t store photos or files.')).toBeVisible();
  await alicePage.keyboard.press('Escape');
  await sendText(alicePage, 'Text still works');
  await expect(getMessageRow(bobPage, 'Text still works')).toBeVisible();
});

test('Try again recovers a screen whose script was answered with HTML', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const chunkPattern = '**/StorageScreen-*.js';
  // A comment is valid in both languages, so the script loads without a page error and defines nothing.
  await page.route(chunkPattern, (route) => route.fulfill({ contentType: 'text/html', body: '<!-- index.html -->' }));
  await page.reload();
  await openTab(page, 'Me');
  await getButton(page, 'Storage').click();
  await getButton(page, 'Try again').waitFor();
  await page.unroute(chunkPattern);
  await getButton(page, 'Try again').click();
  await expect(page.getByTestId('storage-images')).toBeVisible();
});

test('every precached file has the integrity hash of its content', async ({ request }) => {
  const source = await (await request.get('/service-worker.js')).text();
  const entries = [...source.matchAll(/\{[^{}]*revision:("\w+"|null)[^{}]*\}/g)].map(([text]) => text);
  expect(entries.length).toBeGreaterThan(10);
  for (const entry of entries) {
    const content = await (await request.get(/url:"([^"]+)"/.exec(entry)[1])).body();
    expect(entry).toContain(`integrity:"sha256-${createHash('sha256').update(content).digest('base64')}"`);
  }
});

import { createAccount } from '../support/accounts';
import { readFile } from 'node:fs/promises';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { chooseMenuItem, getButton, getTextbox } from '../support/browser';
import { generatePng } from '../support/generatedImages';
import { chooseFiles } from '../support/mediaBrowser';
import { getFavoriteRow, getNoteBody, openFavorite, readServerBodies, transferData } from '../support/noteActions';
import { expect, test } from './fixtures';

const getDialogButton = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

async function openMenuItem(page, menuName, name) {
  await getButton(page, menuName).click();
  return page.getByRole('menuitem', { name, exact: true });
}

test('favorites are searched, tagged, pinned, deleted together and restored, and a version is restored @phone', async ({
  openDevice,
}) => {
  const account = await createAccount();
  for (const [index, [title, bodyMarkdown]] of Object.entries({
    Soup: 'Leeks #food',
    Café: 'Beans #Food',
    Trip: 'Tent',
  }).entries())
    await seedFavorite(account.id, buildNote({ title, bodyMarkdown }, index + 1));
  const page = await openDevice(account);
  const rows = page.getByTestId('favorite-row').filter({ visible: true });
  await openFavorite(page, 'Trip');
  await getNoteBody(page).fill('Erased');
  await (await openMenuItem(page, 'Note options', 'Version history')).click();
  await page.getByTestId('version-row').filter({ hasText: 'Tent' }).click();
  await getDialogButton(page, 'Restore').click();
  await expect(getNoteBody(page)).toHaveText('Tent');
  await getButton(page, 'Back').click();

  await chooseMenuItem(getFavoriteRow(page, 'Soup'), 'Pin');
  await getButton(page, '#food').click();
  await expect(rows).toHaveText([/Soup/, /Café/]);
  await getTextbox(page, 'Search favorites').fill('CAFE');
  await expect(rows).toHaveText([/Café/]);
  await getButton(page, 'Clear').click();
  await chooseMenuItem(getFavoriteRow(page, 'Soup'), 'Select');
  await getFavoriteRow(page, 'Café').check();
  await getButton(page, 'Delete').click();
  await getDialogButton(page, 'Delete').click();
  await expect(rows).toHaveText([/Trip/]);

  await getButton(page, 'Recently deleted').click();
  await expect(getFavoriteRow(page, 'Days left: 30')).toHaveCount(2);
  await chooseMenuItem(getFavoriteRow(page, 'Café'), 'Delete forever');
  await getDialogButton(page, 'Delete forever').click();
  await getFavoriteRow(page, 'Soup').click();
  await getDialogButton(page, 'Restore').click();
  await expect(getFavoriteRow(page, 'Days left')).toHaveCount(0);
  await expect.poll(() => readServerBodies(account)).toEqual(['Leeks #food', 'Tent']);
});

test('Favorites takes files, imports a ZIP with its image, and saves a note as Markdown', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const image = generatePng();
  await page.goto('/favorites');
  await transferData(page.getByText('Nothing saved yet.'), 'drop', {
    'ticket.pdf': { type: 'application/pdf', bytes: [1] },
  });
  await chooseFiles(await openMenuItem(page, 'Favorites options', 'Add image'), [
    { name: 'pier.png', mimeType: 'image/png', buffer: image },
  ]);
  await expect(getFavoriteRow(page, 'pier.png').locator('img')).toBeVisible();
  await expect(getFavoriteRow(page, 'ticket.pdf')).toContainText('1 B');

  const markdown = '# Soup\n\n| Item | Price |\n|---|--:|\n| Leek | 2 |\n\n![pot.png](files/pot.png)';
  const archive = zipSync({ 'Soup.MD': strToU8(markdown), 'files/pot.png': image, 'old.txt': new Uint8Array([0xe9]) });
  await (await openMenuItem(page, 'Favorites options', 'Import notes')).click();
  await chooseFiles(getButton(page, 'Choose files'), [
    { name: 'notes.zip', mimeType: 'application/zip', buffer: Buffer.from(archive) },
  ]);
  await expect(page.getByText('Notes imported: 1. Files skipped: 1.')).toBeVisible();
  await expect(page.getByTestId('skipped-file')).toHaveText(/old\.txt.*isn’t UTF-8/);
  await getFavoriteRow(page, 'Leek · 2').click();
  await getButton(page, 'Preview').click();
  await expect(page.getByTestId('note-preview').getByText('Price')).toHaveCSS('text-align', 'right');
  await expect(page.getByTestId('note-preview').locator('img')).toBeVisible();
  await expect(page.getByLabel('Not synced yet')).toHaveCount(0);

  const download = page.waitForEvent('download');
  await (await openMenuItem(page, 'Note options', 'Save as Markdown')).click();
  const savedFiles = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(savedFiles['Soup.md'])).toBe(markdown);
  expect(Buffer.from(savedFiles['files/pot.png'])).toEqual(image);
});

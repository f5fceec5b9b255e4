import { createAccount, createContactPair, seedMessage } from '../support/accounts';
import AxeBuilder from '@axe-core/playwright';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import {
  chooseMenuItem,
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openTab,
  setOnline,
  waitForServiceWorker,
} from '../support/browser';
import {
  getFavoriteRow,
  getNoteBody,
  openFavorite,
  openNewNote,
  readServerBodies,
  waitUntilSaved,
} from '../support/noteActions';
import { expect, test } from './fixtures';

test('acceptance 8: a formatted note renders, and a tapped to-do is checked and saved', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await openTab(page, 'Favorites');
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
  await openNewNote(page);
  for (const [buttonName, text] of [
    ['Bullet list', 'Apples'],
    ['Numbered list', 'Wash'],
    ['To-do item', 'Bake'],
  ]) {
    await getButton(page, buttonName).click();
    await page.keyboard.type(`${text}\n\n`);
  }
  await getButton(page, 'Horizontal rule').click();
  await getButton(page, 'Preview').click();

  const preview = page.getByTestId('note-preview');
  await expect(preview).toHaveText('•Apples1.WashBake');
  await expect(preview.getByRole('separator')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bake' }).check();
  await waitUntilSaved(page);
  expect(await readServerBodies(account)).toEqual(['- Apples\n1. Wash\n- [x] Bake\n---\n']);
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  await page.reload();
  await getButton(page, 'Back').click();
  await expect(getFavoriteRow(page, 'Apples')).toContainText('1 of 1 done');
});

test('acceptance 9: an edit reaches a second device, and a conflict keeps both texts @serviceWorker', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedFavorite(account.id, buildNote({ title: 'Plan', bodyMarkdown: 'Draft' }));
  const [firstPage, secondPage] = [await openDevice(account), await openDevice(account)];
  await Promise.all([openFavorite(firstPage, 'Plan'), openFavorite(secondPage, 'Plan')]);
  await getNoteBody(secondPage).press('End');
  await getNoteBody(firstPage).fill('Edited Draft');
  await expect(getNoteBody(secondPage)).toHaveText('Edited Draft');
  expect(await secondPage.evaluate(() => getSelection().anchorOffset)).toBe('Edited Draft'.length);

  await waitForServiceWorker(secondPage);
  await setOnline(secondPage, false);
  await getNoteBody(secondPage).fill('Older');
  await secondPage.keyboard.type(' text');
  await secondPage.reload();
  await expect(getNoteBody(secondPage)).toHaveText('Older text');
  await setOnline(secondPage, false);
  await expect(secondPage.getByTestId('note-save-status')).toHaveText('Offline – saved on this device');
  await getNoteBody(firstPage).fill('Newer text');
  await waitUntilSaved(firstPage);
  await setOnline(secondPage, true);

  await expect(getNoteBody(secondPage)).toHaveText('Newer text');
  await secondPage.getByText('A note was changed on two devices').click();
  await expect(getNoteBody(secondPage)).toHaveText('Older text');
  await expect(getFavoriteRow(firstPage, 'Plan (conflicted copy)')).toContainText('Older text');
  expect(await readServerBodies(account)).toEqual(['Newer text', 'Older text']);

  await expect(firstPage.getByText('This note was changed on two devices at once.')).toBeVisible();
  await secondPage.setViewportSize({ width: 320, height: 400 });
  await expect(getButton(secondPage, 'Merge')).toBeHidden();
  await expect(getNoteBody(secondPage).getByText('Older text')).toBeInViewport({ ratio: 1 });
  await getButton(secondPage.getByRole('status'), 'More actions').click();
  await getButton(secondPage, 'Merge').click();
  await expect(secondPage.getByRole('dialog').getByRole('checkbox', { checked: true })).toContainText([
    'Newer text',
    'Older text',
  ]);
  await secondPage.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  for (const page of [firstPage, secondPage]) {
    await expect(getNoteBody(page).locator('.cm-line')).toHaveText(['Newer text', 'Older text']);
    await expect(getButton(page, 'Merge')).toBeHidden();
  }
});

test('a reload keeps text that was typed during an unfinished local write', async ({ openDevice }) => {
  const account = await createAccount();
  await seedFavorite(account.id, buildNote({ title: 'Plan', bodyMarkdown: 'Draft' }));
  const page = await openDevice(account);
  // These listeners run before the app's own.
  await page.addInitScript(() => {
    for (const text of [' one', ' two'])
      addEventListener('pagehide', () => document.execCommand('insertText', false, text), { capture: true });
  });
  await page.reload();
  await openFavorite(page, 'Plan');
  await getNoteBody(page).press('End');
  await page.reload();
  await expect(getNoteBody(page)).toHaveText('Draft one two');
  await expect.poll(() => readServerBodies(account)).toEqual(['Draft one two']);
  expect(await page.evaluate(() => localStorage.getItem('tern/exitJournal'))).toBeNull();
});

test('shortcuts format, undo and preview; switching notes saves; Delete requests confirmation', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const otherBody = '![map](https://example.test/map.png) [call](tel:123)\n(c) -- "x"';
  await seedFavorite(account.id, buildNote({ title: 'Other', bodyMarkdown: otherBody }));
  const page = await openDevice(account);
  const preview = page.getByTestId('note-preview');
  const pressKeys = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key.replace('Mod', 'ControlOrMeta'));
  };
  await openNewNote(page);
  await getTextbox(page, 'Title').fill('Shortcuts');
  await pressKeys('Enter');
  await page.keyboard.insertText('「重要」です');
  await pressKeys('ArrowLeft', 'ArrowLeft', 'Shift+Home', 'Mod+b', 'Mod+Shift+Digit9');
  await expect(getNoteBody(page)).toHaveText('**「重要」**です');
  await expect(getNoteBody(page).getByRole('checkbox', { name: '「重要」です' })).toBeVisible();
  await pressKeys('Mod+z', 'Mod+z');
  await expect(getNoteBody(page)).toHaveText('「重要」です');
  await pressKeys('Mod+Shift+z', 'Mod+y', 'Mod+e');
  await expect(preview).toHaveText('「重要」です');
  await expect(preview.getByText('「重要」', { exact: true })).toHaveCSS('font-family', /Bold/);
  await page.getByRole('checkbox').press('Space');
  await expect(page.getByRole('checkbox', { checked: true })).toBeFocused();

  await pressKeys('Mod+e', 'End');
  await page.keyboard.type('\nnext');
  await getFavoriteRow(page, 'Other').click();
  await expect.poll(() => readServerBodies(account)).toEqual([otherBody, '- [x] **「重要」**です\n- [ ] next']);
  await getButton(page, 'Preview').click();
  expect(await preview.innerText()).toBe('map call\n(c) -- "x"');
  await expect(preview.getByRole('link')).toHaveText(['map']);

  await getButton(page, 'Delete').click();
  await page.getByLabel('Delete this note?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('favorite-row')).toHaveText([/Shortcuts/]);
  await expect(getNoteBody(page)).toBeHidden();
});

test('a saved message is filtered by kind and opens after its chat is deleted', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'Gate code **4711**');
  const page = await openDevice(alice);
  await getChatRow(page, bob.displayName).click();
  for (const expectedToast of ['Added to Favorites', 'Already in Favorites']) {
    await chooseMenuItem(getMessageRow(page, 'Gate code'), 'Add to Favorites');
    await expect(page.getByText(expectedToast)).toBeVisible();
  }
  await chooseMenuItem(getChatRow(page, bob.displayName), 'Delete locally');
  await getButton(page, 'Delete').click();

  await openTab(page, 'Favorites');
  for (const [filterName, expectedCount] of Object.entries({ All: 1, Notes: 0, Files: 0, Messages: 1 })) {
    await getButton(page, filterName).click();
    await expect(getFavoriteRow(page, bob.displayName)).toHaveCount(expectedCount);
  }
  await getFavoriteRow(page, 'Gate code').click();
  await expect(page.getByTestId('saved-item')).toContainText('Gate code **4711**');
  await chooseMenuItem(getFavoriteRow(page, 'Gate code'), 'Delete');
  await page.getByLabel('Delete from Favorites?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Nothing saved yet.')).toBeVisible();
});

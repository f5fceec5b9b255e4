import { createContactPair, createGroup } from '../support/accounts';
import AxeBuilder from '@axe-core/playwright';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import {
  chooseMenuItem,
  getButton,
  getChatRow,
  getMessageRow,
  getScreens,
  getTextbox,
  openTab,
  sendText,
  setOnline,
  VIEWPORTS,
  waitForServiceWorker,
} from '../support/browser';
import { generatePng } from '../support/generatedImages';
import { chooseFiles } from '../support/mediaBrowser';
import { composeText, getNoteBody, openFavorite, readServerBodies, waitUntilSaved } from '../support/noteActions';
import { expect, test } from './fixtures';

const getCard = (page) => page.getByTestId('shared-note-card');
const getCardTodo = (page, name) => getCard(page).getByRole('checkbox', { name, exact: true });
const openCard = (page) => getCard(page).getByRole('button').click();

async function chooseNoteAction(page, name) {
  await getScreens(page).last().getByRole('button', { name: 'Note options' }).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

test(
  'three members in both layouts edit and tick one note, one of them offline',
  { tag: '@serviceWorker' },
  async ({ openDevice }) => {
    const { alice, bob, carol } = await createGroup();
    const [alicePage, bobPage, carolPage] = await Promise.all([
      openDevice(alice),
      openDevice(bob, { viewport: VIEWPORTS.phone, serviceWorkers: 'block' }),
      openDevice(carol, { viewport: VIEWPORTS.phone }),
    ]);
    for (const page of [alicePage, bobPage]) await getChatRow(page, 'Hiking').click();
    await getButton(alicePage, 'Attach').click();
    await getButton(alicePage, 'Shared note').click();
    await getTextbox(alicePage, 'Title').fill('Packing');
    await getNoteBody(alicePage).click();
    await getButton(alicePage, 'To-do item').click();
    await alicePage.keyboard.type('Tent\nStove\nMap');
    await expect(getTextbox(alicePage, 'Message')).toBeVisible();

    await expect(getCard(bobPage).getByRole('checkbox')).toHaveText([/Tent/, /Stove/, /Map/]);
    await expect(getCard(bobPage).getByLabel('New changes')).toBeVisible();
    await getCardTodo(bobPage, 'Tent').click();
    await expect(getNoteBody(alicePage)).toContainText(/Tent\s*Bob Tanaka/);
    expect(
      (await new AxeBuilder({ page: bobPage }).include('[data-testid=shared-note-card]').analyze()).violations,
    ).toEqual([]);

    // Carol has never opened the chat or the note.
    await openTab(carolPage, 'Favorites');
    await getButton(carolPage, 'Shared').click();
    await expect(carolPage.getByTestId('favorite-row')).toContainText('1 of 3 done');
    await waitForServiceWorker(carolPage);
    await setOnline(carolPage, false);
    await carolPage.getByTestId('favorite-row').click();
    await getNoteBody(carolPage).getByRole('checkbox', { name: 'Stove' }).click();
    await getNoteBody(carolPage).press('Control+End');
    await carolPage.keyboard.type('\nMatches');
    await expect(carolPage.getByTestId('note-save-status')).toHaveText('Offline – saved on this device');
    await carolPage.reload();
    await expect(getNoteBody(carolPage)).toContainText('Matches');

    // Bob's typing above Alice's composition neither ends it nor moves her caret, and her Undo leaves his text.
    await getCardTodo(bobPage, 'Stove').click();
    await openCard(bobPage);
    await getNoteBody(alicePage).press('Control+End');
    const commitComposition = await composeText(alicePage, ['ち', 'ちず', '地図']);
    await getNoteBody(bobPage).press('Control+Home');
    await bobPage.keyboard.press('End');
    await bobPage.keyboard.type(' pegs');
    await waitUntilSaved(bobPage);
    await commitComposition();
    await expect(getNoteBody(alicePage)).toContainText(/Tent pegs.*Map地図$/);
    await expect(getNoteBody(bobPage)).toContainText(/Map地図$/);
    await getButton(alicePage, 'Undo').click();
    await expect(getNoteBody(bobPage)).toContainText(/Tent pegs.*Map$/);

    await setOnline(carolPage, true);
    for (const page of [alicePage, bobPage, carolPage]) {
      await expect(getNoteBody(page)).toContainText(/Tent pegs.*Stove.*Map.*Matches$/);
      await expect(getNoteBody(page).getByRole('checkbox', { checked: true })).toHaveCount(2);
    }

    await chooseFiles(getButton(alicePage, 'Add image'), [
      { name: 'route.png', mimeType: 'image/png', buffer: generatePng() },
    ]);
    await expect(getNoteBody(bobPage).getByRole('img', { name: 'route.png' })).toBeVisible();
    await getNoteBody(bobPage).press('Control+a');
    await bobPage.keyboard.press('Delete');
    await expect(getNoteBody(carolPage)).not.toContainText('Matches');
    await chooseNoteAction(carolPage, 'Version history');
    await carolPage.getByText('Before Bob Tanaka’s change').click();
    await getButton(carolPage, 'Restore').click();
    await expect(getNoteBody(alicePage)).toContainText(/Tent pegs.*Stove.*Map.*Matches/);
    await expect(getNoteBody(alicePage).getByRole('img', { name: 'route.png' })).toBeVisible();
  },
);

test('a private note is shared live, collects a message, is found, deleted and restored, and ends read-only', async ({
  openDevice,
}) => {
  const { alice, bob } = await createContactPair();
  await seedFavorite(alice.id, buildNote({ title: 'Cabin', bodyMarkdown: '- [ ] Firewood' }));
  const [alicePage, bobPage] = await Promise.all([openDevice(alice, { viewport: VIEWPORTS.phone }), openDevice(bob)]);
  await openFavorite(alicePage, 'Cabin');
  await getButton(alicePage, 'Send to chat').click();
  await alicePage.getByRole('radio', { name: 'Live note' }).click();
  await alicePage.getByRole('checkbox', { name: 'Bob Tanaka' }).click();
  await getButton(alicePage, 'Send').click();

  await getChatRow(bobPage, 'Shared note: Cabin').click();
  await expect(getCardTodo(bobPage, 'Firewood')).toBeVisible();
  await sendText(bobPage, 'Door code 4711');
  await chooseMenuItem(getMessageRow(bobPage, 'Door code 4711'), 'Add to note');
  await bobPage.getByRole('dialog').getByRole('button', { name: 'Cabin' }).click();
  await expect(getCardTodo(bobPage, 'Door code 4711')).toBeVisible();

  await openTab(alicePage, 'Chats');
  await getTextbox(alicePage, 'Search').fill('firewood 4711');
  await alicePage.getByTestId('search-result').click();
  await expect(getNoteBody(alicePage)).toContainText('Door code 4711');
  expect(await readServerBodies(alice)).toEqual(['- [ ] Firewood']);

  await chooseNoteAction(alicePage, 'Delete');
  await getButton(alicePage, 'Delete').click();
  await expect(getCard(bobPage)).toContainText('This note was deleted.');
  await getButton(alicePage, 'Restore').click();
  await getNoteBody(alicePage).getByLabel('Open chat').click();
  await expect(getMessageRow(alicePage, 'Door code 4711').last()).toBeVisible();

  await getButton(bobPage, 'Shared notes').click();
  await bobPage.getByTestId('favorite-row').click();
  await waitUntilSaved(bobPage);
  await setOnline(bobPage, false);
  await getNoteBody(bobPage).press('Control+End');
  await bobPage.keyboard.type('\nCandles');
  await applyContactAction(alice.id, bob.id, 'block');
  await setOnline(bobPage, true);
  await expect(bobPage.getByText('Your changes couldn’t be shared')).toBeVisible();
  await expect(bobPage.getByText('You can read this note, but not change it.')).toBeVisible();
  await expect.poll(() => readServerBodies(bob)).toEqual([expect.stringMatching(/Firewood[^]*Candles$/)]);
  await expect(getCard(alicePage)).not.toContainText('Candles');
});

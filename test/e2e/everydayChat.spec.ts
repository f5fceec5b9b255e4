import { createGroup, seedMessage } from '../support/accounts';
import {
  chooseMenuItem,
  closeScreen,
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openTab,
  sendText,
  setOnline,
} from '../support/browser';
import { expect, test } from './fixtures';

const CLIPBOARD_OPTIONS = { permissions: ['clipboard-read', 'clipboard-write'] };
const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);
const pollClipboard = (page) => expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
const closeToast = (page) => getButton(page, 'Close').click();

async function sendByKeyboard(page, text) {
  await getTextbox(page, 'Message').fill(text);
  await page.keyboard.press('Enter');
}

test('formatting, edits, emoji, pins and selections reach the other user @phone', async ({ openDevice }) => {
  const { alice, bob } = await createGroup();
  const [page, bobPage] = await Promise.all([openDevice(alice, CLIPBOARD_OPTIONS), openDevice(bob, CLIPBOARD_OPTIONS)]);
  const composer = getTextbox(page, 'Message');
  await getButton(page, 'New chat').click();
  await page.getByRole('dialog').getByRole('button', { name: bob.displayName }).click();
  await getChatRow(bobPage, `@${alice.handle}`).click();

  await test.step('formatting', async () => {
    await composer.fill('Run this\n```sh\nnpm ci\n```\n2*3*4 is _not_ ~~42~~ today');
    await composer.press('ControlOrMeta+Shift+ArrowLeft');
    await getButton(page, 'Bold').click();
    await composer.press('Enter');
    const row = getMessageRow(bobPage, '2*3*4 is not 42 today');
    await expect(row.getByText('today', { exact: true })).toHaveCSS('font-weight', '700');
    await expect(row.getByText('not', { exact: true })).toHaveCSS('font-style', 'italic');
    await getButton(row, 'Copy code').click();
    await pollClipboard(bobPage).toBe('npm ci');
    await closeToast(bobPage);
  });

  await test.step('an edit, its quote and its pin', async () => {
    await sendByKeyboard(page, 'Meet at **teh** pier');
    await chooseMenuItem(getMessageRow(bobPage, 'pier'), 'Pin');
    await expect(page.getByTestId('pinned-bar')).toContainText('Meet at teh pier');
    await chooseMenuItem(getMessageRow(bobPage, 'pier'), 'Reply');
    await sendByKeyboard(bobPage, 'Agreed');
    await composer.press('ArrowUp');
    await expect(composer).toHaveValue('Meet at **teh** pier');
    await sendByKeyboard(page, 'Meet at the quay');
    await expect(getMessageRow(bobPage, 'edited')).toContainText('Meet at the quay');
    for (const testId of ['message-quote', 'pinned-bar'])
      await expect(bobPage.getByTestId(testId)).toContainText('the quay');
  });

  await test.step('the menu leaves its message visible', async () => {
    const bubble = getMessageRow(page, 'edited').getByTestId('message-bubble');
    await bubble.click({ button: 'right' });
    const [menu, message] = await Promise.all([page.getByRole('menu').boundingBox(), bubble.boundingBox()]);
    const hasOverlap = (start, size) =>
      menu[start] < message[start] + message[size] && message[start] < menu[start] + menu[size];
    expect(hasOverlap('x', 'width') && hasOverlap('y', 'height')).toBe(false);
    await page.getByRole('menuitem', { name: 'Recall' }).click();
    await getButton(page, 'Edit and resend').click();
    await expect(composer).toHaveValue('Meet at the quay');
    await expect(bobPage.getByTestId('pinned-bar')).toHaveCount(0);
  });

  await test.step('emoji', async () => {
    await composer.fill('');
    for (const name of ['Emoji', 'Skin tone', 'Medium skin tone']) await getButton(page, name).click();
    await getTextbox(page, 'Search emoji').fill('hand wave');
    await getButton(page, 'waving hand').click();
    await page.getByTestId('message-list').click({ position: { x: 4, y: 4 } });
    await expect(page.getByTestId('emoji-picker')).toHaveCount(0);
    await composer.press('Enter');
    await expect(bobPage.getByTestId('large-emoji')).toHaveText('👋🏽');
    await chooseMenuItem(getMessageRow(page, 'Agreed'), 'More reactions');
    await page.getByTestId('emoji-grid').getByText('👋🏽').click();
    await expect(bobPage.getByRole('checkbox', { name: '👋🏽 1 reaction' })).toBeVisible();
  });

  await test.step('a selection', async () => {
    async function applyToSelection(actionName) {
      await chooseMenuItem(getMessageRow(page, 'Agreed'), 'Select');
      await page.getByRole('checkbox', { name: '👋🏽', exact: true }).click();
      await getButton(page.getByTestId('selection-bar').filter({ hasText: '2 selected' }), actionName).click();
    }
    await applyToSelection('Copy');
    await pollClipboard(page).toMatch(/Bob Tanaka: Agreed\n.*Alice Moreau: 👋🏽$/);
    await applyToSelection('Add to Favorites');
    await expect(page.getByText('Added to Favorites')).toBeVisible();
    await applyToSelection('Add to note');
    await getDialogButton(page, 'New note').click();
    await applyToSelection('Forward');
    await page.getByRole('dialog').getByRole('checkbox', { name: bob.displayName }).click();
    await getDialogButton(page, 'Send').press('Enter');
    await expect(getMessageRow(bobPage, 'Forwarded')).toHaveCount(2);

    await chooseMenuItem(getMessageRow(bobPage, 'Forwarded').filter({ hasText: '👋🏽' }), 'Select');
    await bobPage.getByRole('checkbox', { name: 'Run this' }).click({ modifiers: ['Shift'] });
    await getButton(bobPage, 'Delete for me').click();
    await getDialogButton(bobPage, 'Delete').click();
    await expect(bobPage.getByTestId('message-row')).toHaveCount(0);
  });

  await test.step('a long paste', async () => {
    for (const name of ['Send as several messages', 'Send as a file']) {
      await composer.fill(`${'word '.repeat(800)}ending`);
      await getButton(page, name).click();
      await expect(composer).toHaveValue('');
    }
    await expect(getMessageRow(page, 'message.txt')).toBeVisible();
    await expect(getMessageRow(bobPage, 'ending')).not.toContainText('word');
    await expect(getMessageRow(bobPage, 'message.txt')).toBeVisible();
  });

  await test.step('a long paste offline in a small window', async () => {
    await page.setViewportSize({ width: 320, height: 340 });
    await setOnline(page, false);
    await composer.fill('word '.repeat(900));
    await page.getByRole('alert').getByRole('button', { name: 'More actions', expanded: false }).click();
    await getButton(page, 'Send as a file').click({ trial: true });
    await expect(composer).toBeInViewport({ ratio: 1 });
  });
});

test('mentions, search, and the chat list with its marks and drafts on a second device @phone', async ({
  openDevice,
}) => {
  const { alice, bob, carol, groupId, directId } = await createGroup();
  await seedMessage(directId, bob, 'buy oats and brown rice');
  await seedMessage(groupId, carol, `I don’t have rice or oats: example.com${'\nline'.repeat(50)}`);
  const [page, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  const bobLaptop = await openDevice(bob);
  const groupRow = getChatRow(bobPage, 'Hiking');

  await test.step('a mention', async () => {
    await getChatRow(page, 'Hiking').click();
    await getTextbox(page, 'Message').pressSequentially('Ask @tan');
    await page.getByRole('menuitem', { name: bob.displayName }).waitFor();
    for (const key of ['Enter', 'Enter']) await page.keyboard.press(key);
    await expect(groupRow.getByLabel('You were mentioned')).toBeVisible();
    await expect(groupRow.getByText('Hiking')).toHaveCSS('font-weight', '700');
    await groupRow.click();
    await getButton(bobPage, 'Jump to mention').click();
    await expect(getMessageRow(bobPage, `Ask @${bob.handle}`)).toBeInViewport();
    await expect(getButton(bobPage, 'Jump to mention')).toHaveCount(0);
    await expect(bobPage).toHaveTitle('Tern');
  });

  await test.step('a draft and the marks', async () => {
    await getTextbox(bobPage, 'Message').fill('On my way');
    await closeScreen(bobPage);
    await expect(groupRow.getByText('Hiking')).toHaveCSS('font-weight', '400');
    await chooseMenuItem(groupRow, 'Mute for…');
    await getDialogButton(bobPage, '1 hour').click();
    await chooseMenuItem(groupRow, 'Mark as unread');
    await getButton(bobLaptop, 'Unread').click();
    await expect(bobLaptop.getByTestId('chat-row')).toHaveText([/Hiking.*Draft: On my way/]);
    await expect(bobLaptop.getByLabel('Muted')).toBeVisible();
    await chooseMenuItem(groupRow, 'Archive');
    await getButton(bobLaptop, 'Archived').click();
    await getChatRow(bobLaptop, 'Hiking').click();
    await sendText(bobLaptop, `${await getTextbox(bobLaptop, 'Message').inputValue()} now`);
    await expect(getMessageRow(page, 'On my way now')).toBeVisible();
    await expect(groupRow).toHaveCount(0);
    await getButton(bobPage, 'Archived').click();
    await expect(groupRow).toContainText('You: On my way now');
    await expect(groupRow.getByLabel('Marked as unread')).toHaveCount(0);
  });

  await test.step('search', async () => {
    const results = page.getByTestId('search-result').filter({ visible: true });
    await closeScreen(page);
    await getTextbox(page, 'Search').fill(carol.handle);
    await expect(results).toHaveText([/Carol Singh/]);
    await getTextbox(page, 'Search').fill('rice oats');
    await expect(results).toHaveCount(2);
    for (const [filterName, optionName, expectedText] of [
      ['Chat', 'Bob Tanaka', /brown rice/],
      ['Sender', 'Carol Singh', /don’t have/],
    ]) {
      await getButton(page, filterName).click();
      await getDialogButton(page, optionName).click();
      await expect(results).toHaveText([expectedText]);
      await getButton(page, optionName).click();
    }
    await getTextbox(page, 'Search').fill('');
    await getButton(page, 'Links').click();
    await expect(results).toHaveText([/example\.com/]);
    await getButton(page, 'Date').click();
    for (const label of ['First day', 'Last day']) await page.getByLabel(label).fill('2020-02-03');
    await getDialogButton(page, 'Search these days').click();
    await expect(page.getByText('No messages match these filters.')).toBeVisible();
  });

  await test.step('the text size', async () => {
    await openTab(bobPage, 'Me');
    await getButton(bobPage, 'Appearance').click();
    await bobPage.getByRole('radio', { name: 'Extra large' }).click();
    await openTab(bobPage, 'Chats');
    await groupRow.click();
    await expect(bobPage.getByText('On my way now', { exact: true })).toHaveCSS('font-size', '20px');
  });
});

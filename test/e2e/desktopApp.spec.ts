// Installation, offline start, updates and keyboard shortcuts.
import { createAccount, createContactPair, createGroup, seedMessage } from '../support/accounts';
import {
  chooseMenuItem,
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openDirectChat,
  openTab,
  sendText,
  setOnline,
  waitForServiceWorker,
} from '../support/browser';
import { getFavoriteRow, getNoteBody, waitUntilSaved } from '../support/noteActions';
import { expect, test } from './fixtures';

/** "Pepperoni" is a keyword of the pizza emoji, and not part of its name. */
async function findEmojiByKeyword(page) {
  await getButton(page, 'Emoji').click();
  await getTextbox(page, 'Search emoji').fill('pepperoni');
  await expect(page.getByTestId('emoji-row').filter({ hasText: '🍕' })).toBeVisible();
  await page.keyboard.press('Escape');
}

test('an offline reload shows chats, notes and emoji keywords, and queues a message @serviceWorker', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'See you at the pier');
  const page = await openDevice(alice);
  await getChatRow(page, 'Bob Tanaka').click();
  await chooseMenuItem(getMessageRow(page, 'See you at the pier'), 'Add to Favorites');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await findEmojiByKeyword(page);
  await openTab(page, 'Favorites');
  await getButton(page, 'New note').first().click();
  await getNoteBody(page).fill('Ferry at 8');
  await waitUntilSaved(page);
  // Leaves the service worker's caches as the only source.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await setOnline(page, false);
  await page.reload();
  await expect(getFavoriteRow(page, 'Ferry at 8')).toBeVisible();
  await getFavoriteRow(page, 'See you at the pier').click();
  await getButton(page, 'Open chat').click();
  await expect(getMessageRow(page, 'See you at the pier')).toBeVisible();
  await findEmojiByKeyword(page);
  await sendText(page, 'On my way');
  const messageState = getMessageRow(page, 'On my way').getByTestId('message-state');
  await expect(messageState).toHaveAccessibleName('Sending');
  await setOnline(page, true);
  await expect(messageState).toHaveAccessibleName('Sent');
});

test('an update restarts the app and keeps a chat draft and an unsaved note @serviceWorker', async ({ openDevice }) => {
  const { alice } = await createContactPair();
  const page = await openDevice(alice);
  await waitForServiceWorker(page);
  await openDirectChat(page, 'Bob Tanaka');
  await getTextbox(page, 'Message').fill('Half a thought');
  // The browser treats another script URL as a new version.
  await page.evaluate(() => navigator.serviceWorker.register('/service-worker.js?version=2').then(() => undefined));
  await getButton(page, 'Update').waitFor();
  await openTab(page, 'Favorites');
  await getButton(page, 'New note').first().click();
  await getNoteBody(page).pressSequentially('Unsaved');
  await Promise.all([page.waitForEvent('load'), getButton(page, 'Update').click()]);

  await expect(getNoteBody(page)).toHaveText('Unsaved');
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toContain('version=2');
  await openDirectChat(page, 'Bob Tanaka');
  await expect(getTextbox(page, 'Message')).toHaveValue('Half a thought');
});

test('the app is installable, and Install Tern opens the browser’s dialog', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src, sizes } of JSON.parse(data).icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }

  await openTab(page, 'Me');
  // Chromium sends no install event in the private profiles that tests use.
  await page.evaluate(`dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {
    prompt: async () => dispatchEvent(new Event('appinstalled')),
  }))`);
  await getButton(page, 'Install Tern').click();
  await expect(page.getByText('Install Tern')).toHaveCount(0);
});

test('shortcuts reach chats, tabs, the search and the help, and Tab follows a reordered list', async ({
  openDevice,
}) => {
  const { alice, bob, groupId, directId } = await createGroup();
  await seedMessage(directId, bob, 'Newest');
  const page = await openDevice(alice);
  await getChatRow(page, 'Newest').waitFor();
  for (const [keys, expectedPath] of [
    ['Alt+ArrowDown', `/chats/${directId}`],
    ['Alt+ArrowDown', `/chats/${groupId}`],
    ['Alt+ArrowUp', `/chats/${directId}`],
    ['ControlOrMeta+2', '/contacts'],
  ]) {
    await page.keyboard.press(keys);
    await expect(page).toHaveURL(expectedPath);
  }
  await page.keyboard.press('ControlOrMeta+k');
  await expect(getTextbox(page, 'Search')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+/');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText('Next chat');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('ControlOrMeta+4');
  await expect(page.locator(':focus').getByRole('heading')).toHaveText('Me');
  await page.keyboard.press('ControlOrMeta+k');

  await seedMessage(groupId, bob, 'Moved to the top');
  await getChatRow(page, 'Moved to the top').waitFor();
  await getButton(page, 'Date').press('Tab');
  await expect(getChatRow(page, 'Moved to the top')).toBeFocused();
  await expect(getButton(page, 'Groups')).toBeVisible();
});

import { Timestamp } from 'firebase-admin/firestore';
import { createGroup, database, seedMessage } from '../support/accounts';
import {
  chooseMenuItem,
  closeScreen,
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
import { generatePng } from '../support/generatedImages';
import { attachFiles } from '../support/mediaBrowser';
import { getFavoriteRow, getNoteBody, openFavorite } from '../support/noteActions';
import { expect, test } from './fixtures';

const getQuote = (page, replyText) => getMessageRow(page, replyText).getByTestId('message-quote');
const getOriginalRow = (page, text) => getMessageRow(page, text).filter({ hasNot: page.getByTestId('message-quote') });
const getReaction = (page, name) => page.getByRole('checkbox', { name });
const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

async function openChatOnBothSides(openDevice, options?) {
  const accounts = await createGroup();
  const [alicePage, bobPage] = await Promise.all([openDevice(accounts.alice, options), openDevice(accounts.bob)]);
  await Promise.all([openDirectChat(alicePage, 'Bob Tanaka'), openDirectChat(bobPage, 'Alice Moreau')]);
  return { ...accounts, alicePage, bobPage };
}

async function disconnectDevice(page) {
  await waitForServiceWorker(page);
  await setOnline(page, false);
  await page.reload();
}

async function sendToChats(page, titles) {
  for (const name of titles) await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await getDialogButton(page, 'Send').click();
  await expect(page.getByText(/^Sending to \d chats?$/)).toBeVisible();
  await getButton(page, 'Close').click();
}

async function clearHistory(page) {
  await page.getByRole('button', { name: /(Contact|Group) Info$/ }).click();
  await getButton(page, 'Clear chat history').click();
  await getButton(page, 'Clear').click();
  await closeScreen(page);
  await expect(page.getByTestId('message-row')).toHaveCount(0);
}

test('typing status, replies and reactions reach the other user, after an offline restart too @phone @serviceWorker', async ({
  openDevice,
}) => {
  const { alicePage, bobPage, directId } = await openChatOnBothSides(openDevice);
  await expect(async () => {
    await getTextbox(bobPage, 'Message').press('a');
    await expect(alicePage.getByText('typing…')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await sendText(bobPage, 'Lunch at the pier?');
  await expect(getMessageRow(alicePage, 'pier')).toBeVisible();
  expect(await alicePage.getByText('typing…').count()).toBe(0);

  await disconnectDevice(alicePage);
  await chooseMenuItem(getOriginalRow(alicePage, 'pier'), '👍');
  await chooseMenuItem(getOriginalRow(alicePage, 'pier'), 'Reply');
  await expect(alicePage.getByTestId('reply-bar')).toContainText('Replying to Bob Tanaka');
  await expect(getTextbox(alicePage, 'Message')).toBeFocused();
  await sendText(alicePage, 'Count me in');
  await expect(alicePage.getByTestId('reply-bar')).toHaveCount(0);
  await alicePage.reload();
  await expect(getReaction(alicePage, '👍 1 reaction')).toBeChecked();
  await setOnline(alicePage, true);
  await expect(getQuote(bobPage, 'Count me in')).toContainText('Lunch at the pier?');

  await getReaction(bobPage, '👍 1 reaction').click();
  await getReaction(alicePage, '👍 2 reactions').click();
  await chooseMenuItem(getOriginalRow(bobPage, 'pier'), 'More reactions');
  await getTextbox(bobPage, 'Search emoji').fill('tada');
  await getDialogButton(bobPage, 'party popper').click();
  for (const page of [alicePage, bobPage]) await expect(getReaction(page, 'reaction')).toHaveText(['🎉 1']);

  await chooseMenuItem(getOriginalRow(bobPage, 'pier'), 'Recall');
  for (const page of [alicePage, bobPage]) {
    await expect(getQuote(page, 'Count me in')).toContainText('Message recalled');
    await expect(getReaction(page, 'reaction')).toHaveCount(0);
  }
  const { docs } = await database.collection(`conversations/${directId}/messages`).get();
  expect(JSON.stringify(docs.map((document) => document.data()))).not.toContain('pier');
});

test('a quote opens an original that is not on the device, and omits a hidden or cleared one', async ({
  openDevice,
}) => {
  const { alice, bob, directId } = await createGroup();
  const getTime = (index) => Timestamp.fromMillis(1_700_000_000_000 + index * 60_000);
  await database
    .doc(`conversations/${directId}/members/${alice.id}`)
    .update({ joinedAt: getTime(0), lastReadAt: getTime(130) });
  const messageIds = await Promise.all(
    Array.from({ length: 130 }, (_, index) =>
      seedMessage(directId, bob, `#${index}#`, { serverAt: getTime(index), serverUpdatedAt: getTime(index) }),
    ),
  );
  await seedMessage(directId, bob, 'First reply', { replyToMessageId: messageIds[12] });
  const page = await openDevice(alice);
  await openDirectChat(page, bob.displayName);
  await expect(getQuote(page, 'First reply')).toContainText('#12#');
  await getQuote(page, 'First reply').click();
  await expect(getOriginalRow(page, '#12#')).toBeInViewport();

  await chooseMenuItem(getOriginalRow(page, '#12#'), 'Delete for me');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Jump to newest').click();
  await expect(getQuote(page, 'First reply')).toHaveText('This message isn’t available.');
  await clearHistory(page);
  await seedMessage(directId, bob, 'Second reply', { replyToMessageId: messageIds[129] });
  await expect(getQuote(page, 'Second reply')).toHaveText('This message isn’t available.');
});

test('an image is forwarded offline without an upload, and its favorite outlives the cleared chat @serviceWorker', async ({
  openDevice,
}) => {
  const { alicePage, bobPage } = await openChatOnBothSides(openDevice);
  const uploadUrls = [];
  alicePage.on('request', (request) => request.method() === 'PUT' && uploadUrls.push(request.url()));
  await attachFiles(alicePage, 'Image', { name: 'pier.png', mimeType: 'image/png', buffer: generatePng() });
  await expect(alicePage.getByTestId('message-state')).toHaveAccessibleName(/Sent|Read/);
  await disconnectDevice(alicePage);
  await chooseMenuItem(alicePage.getByTestId('message-row'), 'Forward');
  await sendToChats(alicePage, ['Hiking', 'Carol Singh']);
  await chooseMenuItem(alicePage.getByTestId('message-row'), 'Add to Favorites');
  await getButton(alicePage, 'Close').click();
  await alicePage.reload();
  await setOnline(alicePage, true);

  await openTab(bobPage, 'Chats');
  await getChatRow(bobPage, 'Hiking').click();
  await expect(getMessageRow(bobPage, 'Forwarded').locator('img')).toBeVisible();
  await openDirectChat(alicePage, 'Carol Singh');
  await expect(getMessageRow(alicePage, 'Forwarded').getByTestId('message-state')).toHaveAccessibleName('Sent');
  expect(uploadUrls).toHaveLength(1);

  // With all three chats cleared and no connection, only the favorite's own reference can keep the file.
  await disconnectDevice(alicePage);
  await openTab(alicePage, 'Chats');
  for (const title of ['Hiking', 'Carol Singh', 'Bob Tanaka']) {
    await getChatRow(alicePage, title).click();
    await clearHistory(alicePage);
  }
  await alicePage.reload();
  await openFavorite(alicePage, 'pier.png');
  await alicePage.getByTestId('saved-item').locator('img').click();
  await expect(getButton(alicePage, 'Zoom in')).toBeVisible();
  await expect(alicePage.locator('img[src^="blob:"]:visible')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a voice message is cancelled, recorded offline, played and repositioned @serviceWorker', async ({
  openDevice,
}) => {
  const { alicePage, bobPage, directId } = await openChatOnBothSides(openDevice, { permissions: ['microphone'] });
  await bobPage.context().grantPermissions([]);
  await getButton(bobPage, 'Record voice message').click();
  await expect(bobPage.getByText('Voice messages need your microphone')).toBeVisible();
  await getButton(bobPage, 'Cancel').click();

  await disconnectDevice(alicePage);
  await getButton(alicePage, 'Record voice message').click();
  await expect(alicePage.getByTestId('recording-bar')).toContainText('Recording');
  await getButton(alicePage, 'Cancel').click();
  await getButton(alicePage, 'Record voice message').click();
  await expect(getButton(alicePage, 'Send')).toBeEnabled();
  for (const goBack of [() => closeScreen(alicePage), () => alicePage.evaluate(() => history.back())]) {
    await goBack();
    await expect(alicePage.getByText('Discard this recording?')).toBeVisible();
    await alicePage.keyboard.press('Escape');
  }
  await expect(alicePage.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await getButton(alicePage, 'Send').click();
  await expect(getMessageRow(alicePage, 'Waiting')).toBeVisible();
  await alicePage.reload();
  await setOnline(alicePage, true);

  const slider = bobPage.getByRole('slider', { name: 'Playback position' });
  const readPercent = async () => Number(await slider.getAttribute('aria-valuenow'));
  await getButton(bobPage, 'Play').click();
  await expect.poll(readPercent, { intervals: [50] }).toBeGreaterThan(0);
  await slider.press('End');
  await expect(getButton(bobPage, 'Play')).toBeVisible();
  await slider.click();
  expect(Math.abs((await readPercent()) - 50)).toBeLessThan(3);
  await getButton(bobPage, 'Play').click();
  await expect.poll(readPercent).toBe(0);
  await slider.click({ delay: 800 });
  await expect(bobPage.getByRole('menuitem', { name: 'Reply' })).toBeVisible();

  const { docs } = await database.collection(`conversations/${directId}/messages`).get();
  expect(docs.map((document) => document.get('attachment'))).toMatchObject([
    { mime: 'audio/wav', waveform: expect.stringMatching(/^[0-9a-f]{32}$/) },
  ]);
});

test('messages become to-dos of a note, and the note is sent to a chat', async ({ openDevice }) => {
  const { alicePage, bobPage } = await openChatOnBothSides(openDevice);
  await sendText(bobPage, 'Bring the tent');
  await sendText(bobPage, 'Buy milk\n2*3*4 eggs [large]');
  for (const [text, noteName] of [
    ['tent', 'New note'],
    ['milk', 'Bring the tent'],
  ]) {
    await chooseMenuItem(getMessageRow(alicePage, text), 'Add to note');
    await alicePage.getByRole('dialog').getByRole('button', { name: noteName }).click();
    await expect(alicePage.getByText('Added as a to-do')).toBeVisible();
    await getButton(alicePage, 'Close').click();
  }
  await openTab(alicePage, 'Favorites');
  await chooseMenuItem(getFavoriteRow(alicePage, '0 of 2 done'), 'Send to chat');
  await sendToChats(alicePage, ['Bob Tanaka']);
  await expect(getMessageRow(bobPage, '☐ Buy milk 2*3*4 eggs [large]')).not.toContainText('message:');

  await openFavorite(alicePage, 'Bring the tent');
  await expect(getNoteBody(alicePage).locator('[data-kind=todo]')).toContainText([
    'Bring the tent',
    'Buy milk 2*3*4 eggs [large]',
  ]);
  await getTextbox(alicePage, 'Title').fill('Camping');
  await getButton(alicePage, 'Send to chat').click();
  await sendToChats(alicePage, ['Bob Tanaka']);
  await expect(getMessageRow(bobPage, 'Camping')).toContainText('Bring the tent');
  await getNoteBody(alicePage).press('ControlOrMeta+a');
  await alicePage.keyboard.press('ControlOrMeta+c');
  await alicePage.getByRole('link', { name: 'Open chat' }).first().click();
  await expect(alicePage).toHaveURL(/messageId=/);
  await getTextbox(alicePage, 'Message').press('ControlOrMeta+v');
  await expect(getTextbox(alicePage, 'Message')).toHaveValue('- [ ] Bring the tent\n- [ ] Buy milk 2*3*4 eggs [large]');
});

test('a chat that fits on the screen shows every row and is read, at its unread divider and after a quote jump', async ({
  openDevice,
}) => {
  const { alice, bob, directId } = await createGroup();
  const messageIds = [];
  for (let index = 0; index < 8; index++) messageIds.push(await seedMessage(directId, alice, `#${index}#`));
  await seedMessage(directId, bob, 'Answer', { replyToMessageId: messageIds[6] });
  const page = await openDevice(alice);
  await expect(page).toHaveTitle('(1) Tern');
  await getChatRow(page, bob.displayName).click();
  await expect(page).toHaveTitle('Tern');
  await expect(page.getByTestId('message-row')).toHaveCount(9);
  await getQuote(page, 'Answer').click();
  await expect(page.getByText('Unread messages')).toHaveCount(0);
  await expect(page.getByTestId('message-row')).toHaveCount(9);
});

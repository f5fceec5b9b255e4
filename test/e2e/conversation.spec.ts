import { createContactPair, database, readDocument, seedMessage } from '../support/accounts';
import { Timestamp } from 'firebase-admin/firestore';
import {
  chooseMenuItem,
  closeScreen,
  getButton,
  getChatRow,
  getMessageRow,
  getTextbox,
  openDirectChat,
} from '../support/browser';
import { expect, test } from './fixtures';

async function backdateMemberships(conversationId) {
  const members = await database.collection(`conversations/${conversationId}/members`).get();
  await Promise.all(members.docs.map(({ ref }) => ref.update({ joinedAt: Timestamp.fromMillis(1) })));
}

test('acceptance 5: Recall is absent at 3 minutes and works at 1 minute', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  await backdateMemberships(conversationId);
  const [alicePage, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  await Promise.all([openDirectChat(alicePage, bob.displayName), openDirectChat(bobPage, alice.displayName)]);
  await seedMessage(conversationId, alice, 'three minutes old', {
    serverAt: Timestamp.fromMillis(Date.now() - 180_000),
  });
  await seedMessage(conversationId, alice, 'one minute old', { serverAt: Timestamp.fromMillis(Date.now() - 60_000) });

  await getMessageRow(alicePage, 'three minutes old').getByTestId('message-bubble').click({ delay: 800 });
  await expect(alicePage.getByRole('menuitem', { name: 'Delete for me' })).toBeVisible();
  await expect(alicePage.getByRole('menuitem', { name: 'Recall' })).toHaveCount(0);
  await alicePage.keyboard.press('Escape');
  await chooseMenuItem(getMessageRow(alicePage, 'one minute old'), 'Recall');
  for (const page of [alicePage, bobPage]) {
    await expect(getMessageRow(page, 'Message recalled')).toBeVisible();
    await expect(page.getByText('one minute old')).toHaveCount(0);
  }
});

test('the composer handles IME, Shift+Enter, markup, links and drafts', async ({ openDevice }) => {
  const { alice, bob } = await createContactPair();
  const page = await openDevice(alice, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openDirectChat(page, bob.displayName);
  const composer = getTextbox(page, 'Message');
  await composer.fill('<b>会議</b> javascript:alert(1)');
  await composer.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await composer.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await composer.press('Shift+Enter');
  await composer.pressSequentially('https://example.com/a?b=1.');
  await composer.press('Enter');

  const row = page.getByTestId('message-row');
  await expect(row.getByRole('link')).toHaveAttribute('href', 'https://example.com/a?b=1');
  await row.getByTestId('message-bubble').hover();
  await row.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Copy' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('<b>会議</b> javascript:alert(1)\nhttps://example.com/a?b=1.');

  await composer.fill('unfinished');
  await page.reload();
  await expect(composer).toHaveValue('unfinished');
  await expect(row).toHaveCount(1);
});

test('a message stays unread while the window is unfocused', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  const page = await openDevice(alice);
  await openDirectChat(page, bob.displayName);
  const setWindowFocus = (isFocused) =>
    page.evaluate((hasFocus) => {
      document.hasFocus = () => hasFocus;
      dispatchEvent(new Event(hasFocus ? 'focus' : 'blur'));
    }, isFocused);
  const readMarker = async () =>
    (await readDocument(`conversations/${conversationId}/members/${alice.id}`)).lastReadMessageId;

  await setWindowFocus(false);
  await seedMessage(conversationId, bob, 'first');
  await expect(page).toHaveTitle('(1) Tern');
  const messageId = await seedMessage(conversationId, bob, 'second');
  await expect(page).toHaveTitle('(2) Tern');
  expect(await readMarker()).toBeNull();
  await setWindowFocus(true);
  await expect.poll(readMarker).toBe(messageId);
  await expect(page).toHaveTitle('Tern');
});

test('history opens at the unread divider, pages back, and keeps its position when a message arrives', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  await backdateMemberships(conversationId);
  const getTime = (index) => Timestamp.fromMillis(1_700_000_000_000 + index * 3_600_000);
  await Promise.all(
    Array.from({ length: 300 }, (_, index) =>
      seedMessage(conversationId, bob, `#${index}#${'\nline'.repeat((index * 7) % 5)}`, {
        serverAt: getTime(index),
        serverUpdatedAt: getTime(index),
      }),
    ),
  );
  await database.doc(`conversations/${conversationId}/members/${alice.id}`).update({ lastReadAt: getTime(229) });
  const page = await openDevice(alice);
  await expect(getChatRow(page, bob.displayName).getByLabel('70 unread')).toBeVisible();
  await getChatRow(page, bob.displayName).click();
  await expect(page.getByText('Unread messages')).toBeInViewport();
  await expect(getMessageRow(page, '#230#')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  const scrollUpTo = (row, distance) =>
    expect(async () => {
      await page.mouse.wheel(0, -distance);
      await expect(row).toBeInViewport({ timeout: 60 });
    }).toPass({ intervals: [0] });
  const anchorRow = getMessageRow(page, '#180#');
  await scrollUpTo(anchorRow, 200);
  const expectedBox = await anchorRow.boundingBox();
  await seedMessage(conversationId, bob, 'newest');
  await expect(getChatRow(page, 'newest')).toBeVisible();
  expect(await anchorRow.boundingBox()).toEqual(expectedBox);

  await scrollUpTo(getMessageRow(page, '#0#'), 2_000);
  await getButton(page, 'Jump to newest').click();
  await expect(getMessageRow(page, 'newest')).toBeInViewport();
  await expect(page).toHaveTitle('Tern');
});

/** Opens the chat, and counts its message rows before any other task has run. */
function countRowsInFirstRender(chatRow) {
  return chatRow.evaluate(async (row) => {
    row.click();
    await Promise.resolve();
    return document.querySelectorAll('[data-testid=message-row]').length;
  });
}

test('a closed chat reads nothing, and opens at its unread divider or where it was left', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, `first${'\nline'.repeat(60)}`);
  const page = await openDevice(alice);
  const chatRow = getChatRow(page, bob.displayName);
  const messageList = page.getByTestId('message-list');
  const composer = getTextbox(page, 'Message');
  const divider = page.getByText('Unread messages');

  await expect(page).toHaveTitle('(1) Tern');
  await chatRow.hover();
  await expect(page.getByTestId('message-row')).toHaveCount(0);
  await seedMessage(conversationId, bob, 'second');
  await expect(page).toHaveTitle('(2) Tern');
  await chatRow.click();
  await expect(divider).toBeInViewport();
  await expect(page).toHaveTitle('(1) Tern');
  await getButton(page, 'Jump to newest').click();
  await expect(page).toHaveTitle('Tern');

  await closeScreen(page);
  await expect(chatRow).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(composer).toBeFocused();
  await expect(divider).toHaveCount(0);
  await expect(getMessageRow(page, 'second')).toBeInViewport();

  await messageList.hover();
  await page.mouse.wheel(0, -600);
  await expect(getButton(page, 'Jump to newest')).toBeVisible();
  const readRowTop = async () => (await getMessageRow(page, 'first').boundingBox()).y;
  await getMessageRow(page, 'first')
    .elementHandle()
    .then((row) => row.waitForElementState('stable'));
  const expectedRowTop = await readRowTop();
  await closeScreen(page);
  expect(await countRowsInFirstRender(chatRow)).toBeGreaterThan(0);
  await expect.poll(readRowTop).toBeCloseTo(expectedRowTop, -1);

  await closeScreen(page);
  await seedMessage(conversationId, bob, 'third');
  await expect(page).toHaveTitle('(1) Tern');
  await chatRow.click();
  await expect(divider).toBeInViewport();
  await expect(page).toHaveTitle('Tern');

  await composer.fill('draft');
  await closeScreen(page);
  await chooseMenuItem(chatRow, 'Delete locally');
  await getButton(page, 'Delete').click();
  await openDirectChat(page, bob.displayName);
  await expect(composer).toHaveValue('');
  await expect(page.getByTestId('message-row')).toHaveCount(0);
});

test('a message that is sent in the frame after the divider appears stays in view', async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  const page = await openDevice(alice);
  await getChatRow(page, bob.displayName).click();
  await getTextbox(page, 'Message').fill('reply');
  await closeScreen(page);
  for (const body of ['first', 'second']) await seedMessage(conversationId, bob, body + '\nline'.repeat(60));
  await expect(page).toHaveTitle('(2) Tern');
  await getChatRow(page, bob.displayName).evaluate(async (row) => {
    row.click();
    while (!document.querySelector('[data-testid=message-row]')) await new Promise(requestAnimationFrame);
    document.querySelector('[aria-label=Send]').click();
  });
  await expect(page).toHaveTitle('Tern');
  await expect(getMessageRow(page, 'reply')).toBeInViewport();
});

test("the browser's Back closes a chat and Forward opens it again", async ({ openDevice }) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'first');
  const page = await openDevice(alice);
  await getChatRow(page, bob.displayName).click();
  await page.getByRole('button', { name: /Contact Info/ }).click();
  await expect(page).toHaveURL(`/chats/${conversationId}/info`);

  await page.goBack();
  await expect(getMessageRow(page, 'first')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(getMessageRow(page, 'first')).toHaveCount(0);
  await page.goForward();
  await expect(getMessageRow(page, 'first')).toBeVisible();
});

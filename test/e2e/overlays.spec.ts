// Sheets, menus, drops and calls act on the screen that the user sees.
import { createGroup, seedMessage } from '../support/accounts';
import { getButton, getChatRow, getMessageRow, getTextbox } from '../support/browser';
import { dropFile, isMessageRead, ringDevice } from '../support/navigationActions';
import { expect, test } from './fixtures';

async function openChat(openDevice, options = {}) {
  const group = await createGroup();
  const messageId = await seedMessage(group.directId, group.bob, 'Saturday?');
  const page = await openDevice(group.alice, { permissions: ['microphone'], ...options });
  await getChatRow(page, 'Saturday?').click();
  await getMessageRow(page, 'Saturday?').waitFor();
  return { ...group, page, messageId, composer: getTextbox(page, 'Message') };
}

test('a dropped file goes to the chat under the pointer, and nowhere else', async ({ openDevice }) => {
  const { page, alice, carol, groupId } = await openChat(openDevice);
  const sheet = page.getByRole('dialog', { name: /^Send to/, includeHidden: true });
  expect(await dropFile(page.getByRole('tablist'))).toBe(true);
  await expect(sheet).toHaveCount(0);

  await dropFile(getChatRow(page, 'Hiking'));
  await expect(sheet).toHaveAccessibleName('Send to Hiking?');
  await expect(page).toHaveURL(`/chats/${groupId}`);
  await page.goBack();
  await expect(sheet).toHaveCount(0);

  await dropFile(getMessageRow(page, 'Saturday?'));
  await expect(sheet).toContainText('plan.txt');
  await ringDevice(page, carol, alice);
  await expect(sheet).toBeHidden();
  expect(await dropFile(page.getByTestId('call-phase'), 'secret.txt')).toBe(true);
  await getButton(page, 'Accept').click();
  await expect(sheet).not.toContainText('secret.txt');
  await getButton(page, 'Hang up').click();
  await expect(getButton(page, 'Carol Singh, Contact Info')).toBeVisible();
  await expect(sheet).toHaveCount(0);
});

test('a call covers the chat, ignores a second tap, and takes its menu with it', async ({ openDevice }) => {
  const { page, composer, alice, bob, carol, directId } = await openChat(openDevice);
  await composer.fill('Once');
  await getButton(page, 'Send').dblclick();
  await expect(getMessageRow(page, 'Once')).toHaveCount(1);
  await expect(composer).toBeVisible();

  const hangUp = await ringDevice(page, bob, alice);
  await getButton(page, 'Accept').dblclick({ delay: 100, position: { x: 90, y: 50 } });
  const messageId = await seedMessage(directId, bob, 'Behind the call');
  await page.getByTestId('toast').getByText('Behind the call').click({ trial: true });
  await getButton(page, 'Speaker').click();
  await page.getByRole('menu').waitFor();
  expect(await isMessageRead(directId, messageId, alice)).toBe(false);
  await hangUp();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(composer).toBeFocused();
  await expect.poll(() => isMessageRead(directId, messageId, alice)).toBe(true);

  await ringDevice(page, carol, alice);
  for (const name of ['Accept', 'Minimize', 'Hang up']) await getButton(page, name).click();
  await expect(getButton(page, 'Return to call')).toHaveCount(0);
  await expect(page).toHaveURL(`/chats/${directId}`);
  await expect(composer).toBeFocused();
});

test('a menu survives the release of its long press, and a second right-click replaces it', async ({ openDevice }) => {
  const { page } = await openChat(openDevice, { hasTouch: true });
  const session = await page.context().newCDPSession(page);
  const bubble = await page.getByTestId('message-bubble').boundingBox();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: bubble.x + 30, y: bubble.y + 15 }],
  });
  await page.getByRole('menu').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('menuitem', { name: 'Reply' }).click({ trial: true });

  const row = await getChatRow(page, 'Hiking').boundingBox();
  await page.mouse.click(row.x + 80, row.y + 20, { button: 'right' });
  await expect(page.getByRole('menuitem')).toHaveText([/Pin/, /Mute/, /Delete locally/]);
});

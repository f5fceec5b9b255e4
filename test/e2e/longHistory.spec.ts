import { createContactPair, database, readDocument, seedMessage } from '../support/accounts';
import { getButton, getChatRow, getMessageRow, sendText } from '../support/browser';
import { seedHistory } from '../support/messageHistory';
import { expect, test } from './fixtures';

test('a long unread history opens at its first message, and jumps reach both of its ends @phone', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedHistory(
    conversationId,
    bob,
    Array.from({ length: 180 }, (_, index) => `Line ${index}.`),
  );
  const { docs } = await database.collection(`conversations/${conversationId}/messages`).get();
  const replyToMessageId = docs.find((message) => message.get('body') === 'Line 60.').id;
  await seedMessage(conversationId, bob, 'Newest', { replyToMessageId });
  const readMarker = async () =>
    (await readDocument(`conversations/${conversationId}/members/${alice.id}`)).lastReadSequence;
  const page = await openDevice(alice);

  await getChatRow(page, '99+').click();
  await expect(getMessageRow(page, 'Line 0.')).toBeInViewport();
  await expect(page.getByText('Unread messages')).toBeInViewport();
  await expect.poll(readMarker).toBeDefined();
  expect(await readMarker()).toBeLessThan(30);

  await getButton(page, 'Jump to newest').click();
  await expect(getMessageRow(page, 'Newest')).toBeInViewport();
  await page.getByTestId('message-quote').filter({ hasText: 'Line 60.' }).click();
  await expect(getMessageRow(page, 'Line 61.')).toBeInViewport();
  await sendText(page, 'Caught up');
  await expect(getMessageRow(page, 'Caught up')).toBeInViewport();
});

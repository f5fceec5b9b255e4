import { createContactPair, database } from '../support/accounts';
import { compareMessages } from '../../src/domain/message/messageRules';
import { decodeDocument } from '../../src/utils/timestamps';
import {
  getChatRow,
  getMessageRow,
  openDirectChat,
  sendText,
  setOnline,
  waitForServiceWorker,
} from '../support/browser';
import { expect, test } from './fixtures';

const getMessageState = (page, text) => getMessageRow(page, text).getByTestId('message-state');

test('acceptance 3: a message shows sending, sent, then read once it is viewed', async ({ openDevice }) => {
  const { alice, bob } = await createContactPair();
  const [alicePage, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  await openDirectChat(alicePage, bob.displayName);
  const observedStates = await alicePage.evaluateHandle(() => {
    const states = new Set();
    new MutationObserver(() => {
      for (const marker of document.querySelectorAll('[data-testid=message-state]')) states.add(marker.ariaLabel);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return states;
  });

  await sendText(alicePage, 'hi');
  await expect(getMessageState(alicePage, 'hi')).toHaveAccessibleName('Sent');
  await expect(getChatRow(bobPage, alice.displayName).getByLabel('1 unread')).toBeVisible();
  await getChatRow(bobPage, alice.displayName).click();

  await expect(getMessageState(alicePage, 'hi')).toHaveAccessibleName('Read');
  expect(await observedStates.evaluate((states) => [...states])).toEqual(['Sending', 'Sent', 'Read']);
});

test('acceptance 4: messages queued offline survive a restart and arrive once, in order @serviceWorker', async ({
  openDevice,
}) => {
  const { alice, bob, conversationId } = await createContactPair();
  const [alicePage, bobPage] = await Promise.all([openDevice(alice), openDevice(bob)]);
  await Promise.all([openDirectChat(alicePage, bob.displayName), openDirectChat(bobPage, alice.displayName)]);
  await waitForServiceWorker(alicePage);

  await setOnline(alicePage, false);
  await expect(alicePage.getByText('Offline – messages will send when connected.')).toBeVisible();
  await sendText(alicePage, 'first');
  await sendText(alicePage, 'second');
  await alicePage.reload();
  await expect(getMessageState(alicePage, 'second')).toHaveAccessibleName('Sending');
  await setOnline(alicePage, true);
  await alicePage.reload();

  await expect(bobPage.getByTestId('message-row')).toHaveCount(2);
  await expect(getMessageState(alicePage, 'second')).toHaveAccessibleName('Read');
  const stored = await database.collection(`conversations/${conversationId}/messages`).get();
  expect(stored.docs.map(decodeDocument).sort(compareMessages)).toMatchObject([{ body: 'first' }, { body: 'second' }]);
  const [firstBox, secondBox] = await Promise.all(
    ['first', 'second'].map((text) => getMessageRow(bobPage, text).boundingBox()),
  );
  expect(firstBox.y).toBeLessThan(secondBox.y);
});

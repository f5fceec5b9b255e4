import { createContactPair, readDocument, seedMessage } from '../support/accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { canRecallMessage } from '../../src/domain/message/messageRules';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const getBodies = (messages) => messages.map(({ body }) => body);

test('recalling the only unread message clears the count, the preview and the stored text on every device', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const [sender, ...receivers] = await Promise.all([alice, bob, bob].map((account) => startDevice(account)));
  const message = sender.client.messaging.sendText(conversationId, 'confidential');
  for (const device of receivers) await waitUntil(() => expect(device.getChat(conversationId).unreadCount).toBe(1));

  await sender.client.messaging.recallMessage(message);
  for (const device of [sender, ...receivers]) {
    await waitUntil(() =>
      expect(device.getChat(conversationId)).toMatchObject({ unreadCount: 0, lastMessage: { state: 'recalled' } }),
    );
    await waitUntil(() => expect(device.adapters.keyValueStore.dumpRows()).not.toContain('confidential'));
  }
  expect(JSON.stringify(await readDocument(`conversations/${conversationId}`))).not.toContain('confidential');
});

test('the function refuses a late recall and another user’s recall, and the client an offline one', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const lateId = await seedMessage(conversationId, alice, 'late', {
    serverAt: Timestamp.fromMillis(Date.now() - 121_000),
  });
  const peerId = await seedMessage(conversationId, bob, 'from Bob');
  const device = await startDevice(alice);
  const recallById = (id) => device.client.messaging.recallMessage({ conversationId, id });
  await expect(recallById(lateId)).rejects.toMatchObject({ reason: 'chats.errors.recallExpired' });
  await expect(recallById(peerId)).rejects.toMatchObject({ reason: 'chats.errors.recallDenied' });
  device.setOnline(false);
  await expect(recallById(lateId)).rejects.toMatchObject({ reason: 'common.errors.offline' });
  for (const id of [lateId, peerId])
    expect(await readDocument(`conversations/${conversationId}/messages/${id}`)).toMatchObject({ state: 'sent' });
});

test('a clock that is 3 h fast changes neither the order nor the recall window', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const device = await startDevice(alice, { adapters: { getDeviceTime: () => Date.now() + 3 * 3_600_000 } });
  const getMessages = device.openConversation(conversationId);
  device.client.messaging.sendText(conversationId, 'question');
  await waitUntil(() => expect(getMessages()).toHaveLength(1));
  await seedMessage(conversationId, bob, 'answer');
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['question', 'answer']));
  const serverTime = device.client.clock.getServerTime();
  expect(canRecallMessage(getMessages()[0], alice.id, serverTime)).toBe(true);
  expect(canRecallMessage(getMessages()[0], alice.id, serverTime + 130_000)).toBe(false);
});

test('Delete for me is queued offline, reaches the user’s other device and does not affect the peer', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'kept');
  const id = await seedMessage(conversationId, bob, 'hidden');
  const [first, second, peer] = await Promise.all([alice, alice, bob].map((account) => startDevice(account)));
  await waitUntil(() => expect(second.getChat(conversationId).unreadCount).toBe(2));
  first.setOnline(false);
  first.client.messaging.hideMessage({ id, conversationId });
  await first.restartApp();
  first.setOnline(true);

  await waitUntil(() =>
    expect(second.getChat(conversationId)).toMatchObject({ unreadCount: 1, lastMessage: { body: 'kept' } }),
  );
  const getPeerMessages = peer.openConversation(conversationId);
  await waitUntil(() => expect(getBodies(getPeerMessages())).toEqual(['kept', 'hidden']));
});

test('Mute syncs between devices and Pin does not', async () => {
  const { alice, conversationId } = await createContactPair();
  const [first, second] = await Promise.all([startDevice(alice), startDevice(alice)]);
  first.client.messaging.setPinned(conversationId, true);
  first.client.messaging.setMuted(conversationId, true);
  await waitUntil(() => expect(second.getChat(conversationId)).toMatchObject({ isMuted: true, isPinned: false }));
  await waitUntil(() => expect(first.getChat(conversationId)).toMatchObject({ isMuted: true, isPinned: true }));
});

test('Delete locally frees the rows, survives sync, and hides the chat until its next message', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'old');
  const device = await startDevice(alice);
  await waitUntil(() => expect(device.getChat(conversationId).unreadCount).toBe(1));
  await device.client.messaging.deleteChatLocally(conversationId);
  await device.restartApp();
  expect(device.getChat(conversationId)).toMatchObject({ isListed: false, unreadCount: 0 });
  expect((await device.adapters.keyValueStore.getKeys()).filter((key) => key.includes('/pages/'))).toEqual([]);

  await seedMessage(conversationId, bob, 'new');
  await waitUntil(() => expect(device.getChat(conversationId)).toMatchObject({ isListed: true, unreadCount: 1 }));
  expect(getBodies(await device.client.messaging.repository.readStoredMessages(conversationId))).toEqual(['new']);
});

import {
  createAccount,
  createContactPair,
  database,
  readDocument,
  seedContactLink,
  seedMessage,
} from '../support/accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { createDeviceSession } from '../../functions/src/auth/deviceSessions';
import { refreshPreview } from '../../functions/src/messaging/conversationPreview';
import { RECENT_CHAT_COUNT } from '../../src/services/messaging/recentChats';
import { SERVER_TIMESTAMP } from '../../src/domain/common/timestampValue';
import { createOperationCounter } from '../support/operationCounter';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { getDeliveryState } from '../../src/domain/message/keyRanges';
import { seedHistory } from '../support/messageHistory';
import { SYNC_OVERLAP_MS } from '../../src/services/sync/checkpointedListener';

afterEach(stopAllDevices);

const getBodies = (messages) => messages.map(({ body }) => body);

test('reading on one device clears the count on the other and marks the message read for the sender', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const [sender, first, second] = await Promise.all([alice, bob, bob].map((account) => startDevice(account)));
  const sentWindow = sender.openWindow(conversationId);
  sender.client.messaging.sendText(conversationId, 'hi');
  const getMessages = first.openConversation(conversationId);
  await waitUntil(() =>
    expect([first, second, sender].map((device) => device.getChat(conversationId).unreadCount)).toEqual([1, 1, 0]),
  );
  first.client.messaging.markMessageRead(getMessages()[0]);
  await waitUntil(() => expect(second.getChat(conversationId).unreadCount).toBe(0));
  await waitUntil(() => expect(getDeliveryState(getMessages()[0], sentWindow.getState().readRanges)).toBe('read'));
});

test('a message that commits after a newer one is still synced after a restart', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  const requestTime = Timestamp.now();
  await seedMessage(conversationId, bob, 'committed first');
  await waitUntil(() => expect(device.getChat(conversationId).unreadCount).toBe(1));
  await device.stopApp();
  await seedMessage(conversationId, bob, 'committed late', {
    serverAt: requestTime,
    serverUpdatedAt: requestTime,
    clientSequence: 0,
  });
  await device.restartApp();
  await waitUntil(async () =>
    expect(getBodies(await device.client.messaging.repository.readStoredMessages(conversationId))).toEqual([
      'committed late',
      'committed first',
    ]),
  );
});

test('a profile change reaches a device that started without a profile listener', async () => {
  const alice = await createAccount();
  const [first, second] = await Promise.all([startDevice(alice), startDevice(alice)]);
  await waitUntil(() => expect(second.adapters.keyValueStore.dumpRows()).toContain('profileRevision'));
  await second.restartApp();
  first.client.profile.updateProfile({ language: 'it' });
  await waitUntil(() => expect(second.client.profile.store.getState().user.language).toBe('it'));
});

test('resuming replaces a stalled connection', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  const getMessages = device.openConversation(conversationId);
  device.adapters.deviceStatus.setState({ isForeground: false });
  await device.client.backend.setNetworkEnabled(false);
  await seedMessage(conversationId, bob, 'while suspended');
  device.adapters.deviceStatus.setState({ isForeground: true });
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['while suspended']));
});

test('a write that precedes the start of sync does not break the connection', async () => {
  const { alice, conversationId } = await createContactPair();
  const { customToken } = await createDeviceSession(alice.email, { name: 'Test device', platform: 'desktop' });
  const backend = createNodeBackend();
  await backend.signIn(customToken);
  const path = `conversations/${conversationId}/typingStates/${alice.id}`;
  await Promise.all([
    backend.commitWrites([{ path, fields: { userId: alice.id, serverUpdatedAt: SERVER_TIMESTAMP } }]),
    backend.setNetworkEnabled(true),
  ]);
  expect(await backend.getDocument(path)).toMatchObject({ userId: alice.id });
  await backend.signOut();
}, 15_000);

test('a stream that does not deliver the previewed message is replaced', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  let deferredUpdates;
  const device = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      subscribeToQuery: (query, onUpdate) =>
        backend.subscribeToQuery(query, (update) =>
          deferredUpdates && query.path.endsWith('/messages')
            ? deferredUpdates.push(() => onUpdate(update))
            : onUpdate(update),
        ),
      setNetworkEnabled(isEnabled) {
        deferredUpdates?.splice(0).forEach((deliverUpdate) => deliverUpdate());
        return backend.setNetworkEnabled(isEnabled);
      },
    }),
  });
  const messageWindow = device.openWindow(conversationId);
  await messageWindow.loadAnchor();
  deferredUpdates = [];
  await seedMessage(conversationId, bob, 'undelivered');
  await waitUntil(() => expect(getBodies(messageWindow.getState().messages)).toEqual(['undelivered']));
});

test('60 stored messages whose clientSequence is not a safe integer are paged through', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'oldest');
  await seedHistory(conversationId, bob, Array(60).fill('unsafe'), { clientSequence: 9007199254740995n });
  const device = await startDevice(alice);
  await waitUntil(() => expect(device.getChat(conversationId).unreadCount).toBe(61));
  expect(getBodies(await device.scrollThroughHistory(conversationId))).toEqual(['oldest', ...Array(60).fill('unsafe')]);
});

test('concurrent and repeated preview triggers leave the newest message', async () => {
  const { bob, conversationId } = await createContactPair();
  const refreshes = [];
  for (let index = 0; index < 10; index++) {
    await seedMessage(conversationId, bob, `message ${index}`);
    refreshes.push(
      refreshPreview(conversationId, Timestamp.now()),
      refreshPreview(conversationId, Timestamp.fromMillis(0)),
    );
  }
  await Promise.all(refreshes);
  await waitUntil(async () =>
    expect((await readDocument(`conversations/${conversationId}`)).lastMessage.body).toBe('message 9'),
  );
});

test('with 12 chats and 60 older messages, a warm start reads at most 20 documents, and opening a chat at most 2', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const contacts = await Promise.all(Array.from({ length: RECENT_CHAT_COUNT - 1 }, () => createAccount()));
  const chatIds = [conversationId, ...(await Promise.all(contacts.map((contact) => seedContactLink(alice, contact))))];
  // Documents within the sync overlap are read again by design.
  const serverUpdatedAt = Timestamp.fromMillis(Date.now() - 2 * SYNC_OVERLAP_MS);
  await seedHistory(conversationId, bob, Array(60).fill('old'), { serverAt: serverUpdatedAt, serverUpdatedAt });
  const batch = database.batch();
  for (const id of chatIds) {
    for (const path of [`contactLinks/${id}`, `conversations/${id}`])
      batch.update(database.doc(path), { serverUpdatedAt });
    batch.update(database.doc(`conversations/${id}/members/${alice.id}`), {
      serverUpdatedAt,
      joinedAt: serverUpdatedAt,
    });
  }
  await batch.commit();
  const { counts, wrapBackend } = createOperationCounter();
  const device = await startDevice(alice, { wrapBackend });
  await waitUntil(() => expect(device.getChat(conversationId).unreadCount).toBe(60));
  await waitUntil(() => expect(device.adapters.keyValueStore.dumpRows()).not.toContain('revision\\":-1'));
  expect(device.adapters.reportedErrors).toEqual([]);

  counts.readCount = 0;
  await device.restartApp();
  await waitUntil(() => expect(device.client.isCurrent()).toBe(true));
  await device.client.backend.getDocument(`users/${alice.id}`);
  expect(counts.readCount).toBeLessThanOrEqual(20);

  counts.readCount = 0;
  const getMessages = device.openConversation(conversationId);
  await waitUntil(() => expect([getMessages().length, counts.readCount >= 1]).toEqual([60, true]));
  expect(counts.readCount).toBeLessThanOrEqual(2);
});

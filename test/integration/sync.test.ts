import {
  createAccount,
  createContactPair,
  createGroup,
  readDocument,
  seedContactLink,
  seedMessage,
} from '../support/accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { createDeviceSession } from '../../functions/src/auth/deviceSessions';
import { refreshPreview } from '../../functions/src/messaging/conversationPreview';
import { fetchRecentChats, RECENT_CHAT_COUNT } from '../../src/services/messaging/recentChats';
import { SERVER_TIMESTAMP } from '../../src/domain/common/timestampValue';
import { createOperationCounter } from '../support/operationCounter';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const getBodies = (messages) => messages.map(({ body }) => body);

test('reading on one device clears the count on the other and marks the message read for the sender', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const [sender, first, second] = await Promise.all([alice, bob, bob].map((account) => startDevice(account)));
  sender.client.addCleanup(sender.client.messaging.subscribeToPeerMarkers(conversationId));
  sender.client.messaging.sendText(conversationId, 'hi');
  const getMessages = first.openConversation(conversationId);
  await waitUntil(() =>
    expect([first, second, sender].map((device) => device.getChat(conversationId).unreadCount)).toEqual([1, 1, 0]),
  );
  first.client.messaging.markMessageRead(getMessages()[0]);
  await waitUntil(() => expect(second.getChat(conversationId).unreadCount).toBe(0));
  await waitUntil(() =>
    expect(sender.client.messaging.tables.peerReadMarkers.getRecord(conversationId).lastReadAt).toBe(
      getMessages()[0].serverAt,
    ),
  );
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
    expect(getBodies(await device.client.messaging.readStoredMessages(conversationId))).toEqual([
      'committed late',
      'committed first',
    ]),
  );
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

test('a listener that does not deliver the previewed message is replaced', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  let listenerCount = 0;
  const device = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      subscribeToQuery: (query, onUpdate) =>
        query.path.endsWith('/messages') && ++listenerCount === 1
          ? () => {}
          : backend.subscribeToQuery(query, onUpdate),
    }),
  });
  const getMessages = device.openConversation(conversationId);
  await waitUntil(() => expect(listenerCount).toBe(1));
  await seedMessage(conversationId, bob, 'undelivered');
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['undelivered']));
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

test('a warm start reads at most 20 documents, and opening a synced chat at most 5', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'hi');
  const { counts, wrapBackend } = createOperationCounter();
  const device = await startDevice(alice, { wrapBackend });
  await waitUntil(() => expect(device.client.messaging.tables.summaries.getRecord(conversationId).revision).toBe(1));

  counts.readCount = 0;
  await device.restartApp();
  const { tables } = device.client.messaging;
  await waitUntil(() =>
    expect(Object.values(tables).every((table) => table.syncStatus?.getState().isCurrent ?? true)).toBe(true),
  );
  await device.client.backend.getDocument(`users/${alice.id}`);
  expect(counts.readCount).toBeLessThanOrEqual(20);

  counts.readCount = 0;
  const getMessages = device.openConversation(conversationId);
  await waitUntil(() => expect([getMessages().length, counts.readCount > 0]).toEqual([1, true]));
  expect(counts.readCount).toBeLessThanOrEqual(5);
});

test('the rules allow a device to fetch its recent chats with their profiles', async () => {
  const { alice } = await createGroup();
  const contacts = await Promise.all(Array.from({ length: RECENT_CHAT_COUNT - 1 }, () => createAccount()));
  await Promise.all(contacts.map((contact) => seedContactLink(alice, contact)));
  const { client } = await startDevice(alice);

  await waitUntil(async () => {
    const { links, rosters, memberships } = await fetchRecentChats(client);
    expect([links.length, rosters.length, memberships.length]).toEqual([RECENT_CHAT_COUNT - 1, 1, RECENT_CHAT_COUNT]);
  });
});

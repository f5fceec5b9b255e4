import { HISTORY_PAGE_SIZE } from '../../src/services/messaging/history/chatHistory';
import { getDeliveryState } from '../../src/domain/message/keyRanges';
import { createContactPair, database } from '../support/accounts';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { SERVER_TIME } from '../../functions/src/common/database';

afterEach(stopAllDevices);

const getBodies = (messages) => messages.map(({ body }) => body);
const getOutbox = (device) => device.listUnsentMessages();
const isMessageWrite = (writes) => writes[0].path.includes('/messages/');

test('sends messages queued offline once and in order, across two restarts', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const [sender, receiver] = await Promise.all([startDevice(alice), startDevice(bob)]);
  const getReceived = receiver.openConversation(conversationId);
  sender.setOnline(false);
  sender.client.messaging.sendText(conversationId, 'a');
  sender.client.messaging.sendText(conversationId, 'b');
  await sender.restartApp();
  expect(getOutbox(sender).map(({ state }) => state)).toEqual(['sending', 'sending']);
  sender.setOnline(true);
  await sender.restartApp();

  await waitUntil(() => expect(getOutbox(sender)).toEqual([]));
  await waitUntil(() => expect(getBodies(getReceived())).toEqual(['a', 'b']));
});

test('keeps the order of 20 messages when the connection drops at the eighth', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const devices = await Promise.all([startDevice(alice), startDevice(alice), startDevice(bob)]);
  const expectedBodies = Array.from({ length: 20 }, (_, index) => String(index + 1));
  for (const body of expectedBodies) {
    devices[0].client.messaging.sendText(conversationId, body);
    await new Promise(setImmediate);
    if (body === '8') devices[0].setOnline(false);
  }
  devices[0].setOnline(true);
  for (const device of devices) {
    const getMessages = device.openConversation(conversationId);
    await waitUntil(() => expect(getBodies(getMessages())).toEqual(expectedBodies));
  }
});

test('sends a backlog in one commit, whose messages are paged and read one by one', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const sender = await startDevice(alice);
  const { messaging } = sender.client;
  const expectedBodies = Array.from({ length: HISTORY_PAGE_SIZE + 5 }, (_, index) => String(index));
  const getSent = sender.openConversation(conversationId);
  await sender.scrollThroughHistory(conversationId);
  sender.setOnline(false);
  for (const body of expectedBodies) messaging.sendText(conversationId, body);
  await new Promise(setImmediate);
  sender.setOnline(true);
  await waitUntil(() => expect(getBodies(getSent())).toEqual(expectedBodies));
  expect(new Set(getSent().map(({ serverAt }) => serverAt)).size).toBe(1);

  const receiver = await startDevice(bob);
  await waitUntil(() => expect(receiver.getChat(conversationId).unreadCount).toBe(expectedBodies.length));
  receiver.client.messaging.markMessageRead(getSent().at(-3));
  const sentWindow = sender.openWindow(conversationId);
  await waitUntil(() => {
    const states = getSent().map((message) => getDeliveryState(message, sentWindow.getState().readRanges));
    expect(states.slice(-4)).toEqual(['read', 'read', 'sent', 'sent']);
  });
  expect(await Promise.all(getSent().slice(-3, -1).map(messaging.fetchReaderIds))).toEqual([[bob.id], []]);

  const newDevice = await startDevice(bob);
  const getReceived = newDevice.openConversation(conversationId);
  await waitUntil(() => expect(getBodies(getReceived())).toEqual(expectedBodies.slice(-HISTORY_PAGE_SIZE)));
  await waitUntil(() => expect(newDevice.getChat(conversationId).unreadCount).toBe(2));
  expect(getBodies(await newDevice.scrollThroughHistory(conversationId))).toEqual(expectedBodies);
});

test('keeps the order of a backlog of several commits whose first message is already on the server', async () => {
  const { alice, conversationId } = await createContactPair();
  const sender = await startDevice(alice);
  const getMessages = sender.openConversation(conversationId);
  const { messaging } = sender.client;
  sender.setOnline(false);
  const duplicate = messaging.sendText(conversationId, 'duplicate');
  const longBodies = Array.from({ length: 14 }, (_, index) => String(index).padEnd(4_000, 'x'));
  for (const body of longBodies) messaging.sendText(conversationId, body);
  await database
    .doc(`conversations/${conversationId}/messages/${duplicate.id}`)
    .create({ ...duplicate, state: 'sent', serverAt: SERVER_TIME, serverUpdatedAt: SERVER_TIME });
  sender.setOnline(true);

  await waitUntil(() => expect(getOutbox(sender)).toEqual([]));
  expect(getBodies(getMessages())).toEqual(['duplicate', ...longBodies]);
});

test('keeps one document and its serverAt when the acknowledgement is lost', async () => {
  const { alice, conversationId } = await createContactPair();
  let dropsAcknowledgements = true;
  const sender = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      commitWrites: (writes) =>
        backend
          .commitWrites(writes)
          .then(() => (dropsAcknowledgements && isMessageWrite(writes) ? new Promise(() => {}) : undefined)),
      // Without message sync, only the read-back can resolve the send.
      subscribeToQuery: (query, onUpdate) =>
        query.path.endsWith('/messages') ? () => {} : backend.subscribeToQuery(query, onUpdate),
      getDocuments: () => new Promise(() => {}),
    }),
  });
  const messages = database.collection(`conversations/${conversationId}/messages`);
  sender.client.messaging.sendText(conversationId, 'once');
  const expectedServerAt = await waitUntil(async () => (await messages.get()).docs[0].get('serverAt'));
  dropsAcknowledgements = false;
  await sender.restartApp();

  await waitUntil(() => expect(getOutbox(sender)).toMatchObject([{ state: 'sent' }]));
  expect((await messages.get()).docs.map((message) => message.get('serverAt'))).toEqual([expectedServerAt]);
});

test('reports a store that rejects writes, and persists the queue once it accepts them', async () => {
  const { alice, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  device.setOnline(false);
  device.adapters.keyValueStore.limits.rejectsWrites = true;
  device.client.messaging.sendText(conversationId, 'queued');
  device.client.messaging.saveDraft(conversationId, 'typed');
  await waitUntil(() => expect(device.client.storage.status.getState().isWriteFailing).toBe(true));
  device.adapters.keyValueStore.limits.rejectsWrites = false;
  await waitUntil(() => expect(device.client.storage.status.getState().isWriteFailing).toBe(false));

  await device.restartApp();
  expect(getBodies(getOutbox(device))).toEqual(['queued']);
  expect(device.getChat(conversationId).draftText).toBe('typed');
});

test('a denied message whose read-back fails keeps its queue position, after a restart too', async () => {
  const { alice, conversationId } = await createContactPair();
  const faults = { isActive: true, deniedWriteCount: 0 };
  function denyWrite() {
    faults.deniedWriteCount++;
    return Promise.reject({ code: 'permission-denied' });
  }
  const sender = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      commitWrites: (writes) =>
        isMessageWrite(writes) && faults.isActive ? denyWrite() : backend.commitWrites(writes),
      getDocument: (path) =>
        path.includes('/messages/') && faults.isActive
          ? Promise.reject({ code: 'unavailable' })
          : backend.getDocument(path),
    }),
  });
  sender.client.messaging.sendText(conversationId, 'denied');
  await waitUntil(() => expect(faults.deniedWriteCount).toBeGreaterThan(0));
  sender.client.messaging.sendText(conversationId, 'later');
  await sender.stopApp();
  faults.isActive = false;
  await sender.restartApp();
  const getMessages = sender.openConversation(conversationId);
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['denied', 'later']));
});

import { HISTORY_PAGE_SIZE } from '../../src/services/messaging/messageHistory';
import { SEND_TIMEOUT_MS } from '../../src/domain/message/messageLimits';
import { getDeliveryState } from '../../src/domain/message/messageRules';
import { createContactPair, database } from '../support/accounts';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const getBodies = (messages) => messages.map(({ body }) => body);
const getOutbox = (device) => device.client.messaging.tables.outbox.listRecords();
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
  sender.setOnline(false);
  for (const body of expectedBodies) messaging.sendText(conversationId, body);
  await new Promise(setImmediate);
  sender.setOnline(true);
  const getSent = sender.openConversation(conversationId);
  await waitUntil(() => expect(getBodies(getSent())).toEqual(expectedBodies));
  expect(new Set(getSent().map(({ serverAt }) => serverAt)).size).toBe(1);

  const receiver = await startDevice(bob);
  await waitUntil(() => expect(receiver.getChat(conversationId).unreadCount).toBe(expectedBodies.length));
  receiver.client.messaging.markMessageRead(getSent().at(-3));
  sender.client.addCleanup(messaging.subscribeToPeerMarkers(conversationId));
  await waitUntil(() => {
    const marker = messaging.tables.peerReadMarkers.getRecord(conversationId);
    const states = getSent().map((message) => getDeliveryState(message, marker));
    expect(states.slice(-4)).toEqual(['read', 'read', 'sent', 'sent']);
  });
  expect(await Promise.all(getSent().slice(-3, -1).map(messaging.fetchReaderIds))).toEqual([[bob.id], []]);

  const newDevice = await startDevice(bob);
  const getReceived = newDevice.openConversation(conversationId);
  await waitUntil(() => expect(getBodies(getReceived())).toEqual(expectedBodies.slice(-HISTORY_PAGE_SIZE)));
  await waitUntil(() => expect(newDevice.getChat(conversationId).unreadCount).toBe(2));
  await newDevice.client.messaging.getHistory(conversationId).loadOlderMessages();
  expect(getBodies(getReceived())).toEqual(expectedBodies);
});

test('keeps the order of a backlog of several commits whose first message is already on the server', async () => {
  const { alice, conversationId } = await createContactPair();
  const sender = await startDevice(alice);
  const getMessages = sender.openConversation(conversationId);
  const { messaging } = sender.client;
  const duplicate = messaging.sendText(conversationId, 'duplicate');
  await waitUntil(() => expect(getOutbox(sender)).toEqual([]));
  await waitUntil(() => expect(messaging.outbox.canDiscardMessage(duplicate.id)).toBe(true));
  sender.setOnline(false);
  const longBodies = Array.from({ length: 14 }, (_, index) => String(index).padEnd(4_000, 'x'));
  for (const body of longBodies) messaging.sendText(conversationId, body);
  await messaging.tables.outbox.putRecords([duplicate]);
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

test('fails a message after the timeout, lets later ones pass, and sends it on Retry', async () => {
  const { alice, conversationId } = await createContactPair();
  let releaseWrite;
  const writeGate = new Promise((resolve) => (releaseWrite = resolve));
  const sender = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      commitWrites: (writes) =>
        writes[0].fields.body === 'stalled'
          ? writeGate.then(() => backend.commitWrites(writes))
          : backend.commitWrites(writes),
    }),
  });
  const getMessages = sender.openConversation(conversationId);
  const { id } = sender.client.messaging.sendText(conversationId, 'stalled');
  await waitUntil(
    () => expect(getOutbox(sender)).toMatchObject([{ state: 'failed', failure: 'timeout' }]),
    2 * SEND_TIMEOUT_MS,
  );
  sender.client.messaging.sendText(conversationId, 'later');
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['later']));

  sender.client.messaging.outbox.retryMessage(id);
  expect(getOutbox(sender)).toMatchObject([{ state: 'sending' }]);
  releaseWrite();
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['later', 'stalled']));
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

test('a denied message whose read-back fails is written again only on Retry, after a restart too', async () => {
  const { alice, conversationId } = await createContactPair();
  const faults = { deniedWriteCount: 1, rejectsReads: true };
  const sender = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      commitWrites: (writes) =>
        isMessageWrite(writes) && faults.deniedWriteCount-- > 0
          ? Promise.reject({ code: 'permission-denied' })
          : backend.commitWrites(writes),
      getDocument: (path) =>
        path.includes('/messages/') && faults.rejectsReads
          ? Promise.reject({ code: 'unavailable' })
          : backend.getDocument(path),
    }),
  });
  sender.client.messaging.sendText(conversationId, 'denied');
  await waitUntil(() => expect(faults.deniedWriteCount).toBeLessThan(1));
  sender.client.messaging.sendText(conversationId, 'later');
  await waitUntil(() => expect(getBodies(getOutbox(sender))).toEqual(['denied']));
  await sender.stopApp();
  faults.rejectsReads = false;
  await sender.restartApp();
  const getMessages = sender.openConversation(conversationId);

  await waitUntil(() => expect(getOutbox(sender)).toMatchObject([{ body: 'denied', failure: 'rejected' }]));
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['later']));
  sender.client.messaging.outbox.retryMessage(getOutbox(sender)[0].id);
  await waitUntil(() => expect(getBodies(getMessages())).toEqual(['later', 'denied']));
});

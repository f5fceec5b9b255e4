import { range } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { ALICE, BOB, createTestServer, SESSION } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createAccountClient } from '../../account/accountClient';
import { RECENT_CHAT_COUNT } from '../recentChats';

const CHAT_COUNT = 40;

/** `Peer 0` has the newest chat. */
function seedChats() {
  const server = createTestServer();
  const messages = range(CHAT_COUNT).map((index) => {
    const peer = { ...BOB, id: `peer${index}`, displayName: `Peer ${index}` };
    return server.seedMessage(server.seedContact(peer), peer, { body: `<${index}>`, serverAt: 1_000 - index });
  });
  return { server, messages };
}

test('a new device lists the most recent chats before its first sync ends, without a deleted preview', async () => {
  const { server, messages } = seedChats();
  server.setDocument(`users/${ALICE.id}/hiddenMessages/${messages[0].id}`, {
    conversationId: messages[0].conversationId,
  });
  const subscribeToQuery = (query, onUpdate) =>
    query.path.startsWith('users/') ? server.subscribeToQuery(query, onUpdate) : () => {};
  const client = await createAccountClient(
    { ...createFakeAdapters(), backend: { ...server, subscribeToQuery } },
    SESSION,
  );
  const getList = client.messaging.chatList.getState;
  client.startSync();
  await waitUntil(() => expect(getList().listedChats).toHaveLength(RECENT_CHAT_COUNT));
  await client.disposeClient();

  expect(getList().hasSynced).toBe(false);
  expect(getList().listedChats.map(({ title }) => title)).toEqual(
    range(RECENT_CHAT_COUNT).map((index) => `Peer ${index}`),
  );
  expect(getList().listedChats.slice(0, 2)).toMatchObject([{ lastMessage: null }, { lastMessage: { body: '<1>' } }]);
});

test('a slow device decodes a page of chats in several tasks, and an exit between them loses none', async () => {
  const { server } = seedChats();
  const adapters = createFakeAdapters();
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
  const client = await createAccountClient({ ...adapters, backend: { ...server, subscribeToQuery } }, SESSION);
  const conversations = client.tables.find(({ table }) => table.name === 'conversations').table;
  let reportDelivery;
  function subscribeToQuery(query, onUpdate) {
    return server.subscribeToQuery(query, (update) => {
      onUpdate(update);
      if (query.path === 'conversations') setTimeout(reportDelivery);
    });
  }
  client.startSync();
  await new Promise((resolve) => (reportDelivery = resolve));
  await client.disposeClient();
  jest.restoreAllMocks();
  expect(conversations.listRecords()).toHaveLength(RECENT_CHAT_COUNT);

  const device = await startMemoryDevice(server, adapters);
  expect(device.client.messaging.chatList.getState().listedChats).toHaveLength(CHAT_COUNT);
});

test('a request for the recent chats that hangs delays neither the call listener nor the sync', async () => {
  const { server } = seedChats();
  const subscribeToQuery = jest.fn(server.subscribeToQuery);
  const device = await startMemoryDevice({ ...server, subscribeToQuery, getDocuments: () => new Promise(() => {}) });
  expect(subscribeToQuery.mock.calls[0][0].path).toBe('calls');
  expect(device.client.messaging.chatList.getState().listedChats).toHaveLength(CHAT_COUNT);
});

test("a new device's favorites do not precede its chat list on the stream", async () => {
  const { server } = seedChats();
  const subscribeToQuery = jest.fn(server.subscribeToQuery);
  const getDocuments = (query) => delay(20).then(() => server.getDocuments(query));
  await startMemoryDevice({ ...server, subscribeToQuery, getDocuments });
  const paths = subscribeToQuery.mock.calls.map(([{ path }]) => path);
  for (const path of ['contactLinks', 'conversations', 'members'])
    expect(paths.slice(0, paths.indexOf('favorites') + 1)).toContain(path);
});

test('chats whose requests hang do not stop the others from syncing', async () => {
  const { server, messages } = seedChats();
  const isHanging = ({ path }) =>
    messages.slice(0, 4).some(({ conversationId }) => path.includes(`${conversationId}/`));
  const getDocuments = (query) => (isHanging(query) ? new Promise(() => {}) : server.getDocuments(query));
  const device = await startMemoryDevice({ ...server, getDocuments });
  await waitUntil(() => expect(device.getChat(messages.at(-1).conversationId).unreadCount).toBe(1));
});

test("a send changes a closed chat's row in the next task, and an open chat's after its frame", async () => {
  const { server, messages } = seedChats();
  const device = await startMemoryDevice(server);
  const [closedId, openId] = messages.map(({ conversationId }) => conversationId);
  device.setOnline(false);
  device.openWindow(openId);
  await waitUntil(() => expect(device.getChat(openId).lastMessage.body).toBe('<1>'));
  jest.useFakeTimers();
  const sendAndReadPreview = async (id, elapsedMs) => {
    device.client.messaging.sendText(id, `after ${elapsedMs} ms`);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return device.getChat(id).lastMessage.body;
  };
  const previews = [
    await sendAndReadPreview(openId, 17),
    await sendAndReadPreview(openId, 50),
    await sendAndReadPreview(closedId, 1),
  ];
  jest.useRealTimers();
  expect(previews).toEqual(['<1>', 'after 50 ms', 'after 1 ms']);
});

test('a restart directly after a deletion has the whole list, without the deleted preview', async () => {
  const { server, messages } = seedChats();
  const device = await startMemoryDevice(server);
  device.setOnline(false);
  device.client.messaging.hideMessage(messages[0]);
  await device.restartApp();
  const { listedChats } = device.client.messaging.chatList.getState();
  expect([listedChats.length, listedChats[0].lastMessage]).toEqual([CHAT_COUNT, null]);
});

test('a listener error is reported with its cause', async () => {
  const { server } = seedChats();
  const cause = new Error('failed-precondition');
  const subscribeToQuery = (query, onUpdate, onError) => {
    if (query.path === 'calls') onError(cause);
    return server.subscribeToQuery(query, onUpdate);
  };
  const { adapters } = await startMemoryDevice({ ...server, subscribeToQuery });
  expect(adapters.reportedErrors).toContainEqual({ operation: 'Listening to calls', cause });
});

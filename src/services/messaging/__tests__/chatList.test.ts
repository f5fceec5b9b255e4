import { range } from 'es-toolkit/math';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createAccountClient } from '../../account/accountClient';
import { SYNC_OVERLAP_MS, SYNC_PAGE_SIZE } from '../../sync/checkpointedListener';
import { SNAPSHOT_CHAT_COUNT } from '../chatListSnapshot';
import { RECENT_CHAT_COUNT } from '../recentChats';

const SESSION = { userId: 'user', deviceId: 'device', email: 'user@example.test', signedInAt: 1e12 };
const CHAT_COUNT = SYNC_PAGE_SIZE + 10;
const clients = [];

afterEach(() => Promise.all(clients.splice(0).map((client) => client.disposeClient())));

/** Chat `0` is the newest. */
function createAdapters() {
  const backend = createMemoryBackend('user');
  for (const index of range(CHAT_COUNT)) {
    const serverUpdatedAt = (CHAT_COUNT - index) * SYNC_OVERLAP_MS;
    const userIds = ['user', 'peer'];
    const profiles = { peer: { id: 'peer', displayName: `Peer ${index}` } };
    backend.setDocument(`contactLinks/${index}`, {
      userIds,
      requesterId: 'user',
      addresseeId: 'peer',
      profiles,
      serverUpdatedAt,
    });
    backend.setDocument(`conversations/${index}`, {
      kind: 'direct',
      memberIds: userIds,
      lastMessage: {
        id: `m${index}`,
        conversationId: `${index}`,
        senderId: 'peer',
        body: `<${index}>`,
        serverAt: serverUpdatedAt,
      },
      lastMessageAt: serverUpdatedAt,
      serverUpdatedAt,
    });
  }
  return { ...createFakeAdapters(), backend };
}

async function startClient(adapters) {
  const client = await createAccountClient(adapters, SESSION);
  clients.push(client);
  return { ...client, getList: client.messaging.chatList.getState };
}

async function startSyncedClient(adapters) {
  const client = await startClient(adapters);
  await client.startSync();
  await waitUntil(() => expect(client.getList().listedChats).toHaveLength(CHAT_COUNT));
  return client;
}

test('a new device lists the most recent chats first, without a deleted preview, and then all at once', async () => {
  const adapters = createAdapters();
  adapters.backend.setDocument('users/user/hiddenMessages/m0', { conversationId: '0' });
  const { messaging, startSync, getList } = await startClient(adapters);
  const lists = [];
  messaging.chatList.subscribe(({ listedChats }) => listedChats.length > 0 && lists.push(listedChats));
  messaging.tables.conversations.subscribe(messaging.chatList.rebuildList);
  await startSync();
  await waitUntil(() => expect(getList().hasSynced).toBe(true));

  expect([...new Set(lists.map(({ length }) => length))]).toEqual([RECENT_CHAT_COUNT, CHAT_COUNT]);
  expect(lists[0].map(({ title }) => title)).toEqual(range(RECENT_CHAT_COUNT).map((index) => `Peer ${index}`));
  expect(lists[0].slice(0, 2)).toMatchObject([{ lastMessage: null }, { lastMessage: { body: '<1>' } }]);
});

test('the first sync completes when the request for the recent chats fails', async () => {
  const adapters = createAdapters();
  adapters.backend.getDocuments = () => Promise.reject(new Error('unavailable'));

  expect((await startSyncedClient(adapters)).getList().hasSynced).toBe(true);
});

test('a restart lists the top chats before it reads any table', async () => {
  const adapters = createAdapters();
  const previousClient = await startSyncedClient(adapters);
  const expectedChats = previousClient.getList().listedChats;
  await previousClient.disposeClient();
  const getEntries = jest.spyOn(adapters.keyValueStore, 'getEntries');

  const { getList, loadLocalState } = await startClient(adapters);
  expect(getEntries).not.toHaveBeenCalled();
  expect(getList().listedChats).toEqual(expectedChats.slice(0, SNAPSHOT_CHAT_COUNT));
  await loadLocalState();
  expect(getList().listedChats).toEqual(expectedChats);
});

test('a restart directly after a deletion does not show the deleted preview', async () => {
  const adapters = createAdapters();
  const { messaging, getList, disposeClient } = await startSyncedClient(adapters);
  messaging.hideMessage(getList().listedChats[0].lastMessage);
  await disposeClient();

  expect((await startClient(adapters)).getList().listedChats[0]).toMatchObject({ id: '0', lastMessage: null });
});

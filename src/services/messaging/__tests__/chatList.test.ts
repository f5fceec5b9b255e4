import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createAccountClient } from '../../account/accountClient';
import { SYNC_OVERLAP_MS, SYNC_PAGE_SIZE } from '../../sync/checkpointedListener';

test('a new device shows no chats until every page of the first sync has arrived', async () => {
  const backend = createMemoryBackend('user');
  const chatCount = SYNC_PAGE_SIZE + 10;
  for (let index = 1; index <= chatCount; index++) {
    backend.setDocument(`conversations/${index}`, { memberIds: ['user'], serverUpdatedAt: index * SYNC_OVERLAP_MS });
  }
  const session = { userId: 'user', deviceId: 'device', email: 'user@example.test', signedInAt: 1 };
  const client = await createAccountClient({ ...createFakeAdapters(), backend }, session);
  const { chatList, tables } = client.messaging;
  const shownChatCounts = new Set();
  for (const table of [tables.conversations, tables.hiddenMessages]) {
    table.syncStatus.subscribe(() => {
      chatList.rebuildList();
      shownChatCounts.add(chatList.getState().chats.size);
    });
  }
  client.contacts.startSync();
  client.messaging.startSync();

  await waitUntil(() => expect(chatList.getState().chats.size).toBe(chatCount));
  await client.disposeClient();
  expect([...shownChatCounts]).toEqual([0, chatCount]);
});

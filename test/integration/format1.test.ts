import { database } from '../support/accounts';
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { loadFormat1Fixture } from '../support/format1Fixture';
import { listFilePaths, listOutbox } from '../support/mediaDevices';
import { waitUntil } from '../support/waitUntil';

let device;
afterEach(() => device?.stopApp());

const listIds = (records) => records.map(({ id }) => id);
const listUnsentMessages = (id) =>
  listOutbox(device)
    .filter(({ conversationId }) => conversationId === id)
    .sort((left, right) => left.clientSequence - right.clientSequence);

/** Scrolls back until `assertMessages` passes. */
function waitForMessages(conversationId, assertMessages) {
  const listMessages = device.openConversation(conversationId);
  return waitUntil(async () => {
    await Promise.allSettled([device.client.messaging.getHistory(conversationId).loadOlderMessages()]);
    assertMessages(listMessages());
  });
}

test('a device of release 1.0.0 opens whole while offline', async () => {
  const { expected, adapters, startApp } = await loadFormat1Fixture();
  const expectedPaths = listFilePaths({ adapters });
  device = await startApp({ isOnline: false });

  for (const { id, chat, draft, messages, unsentMessages } of Object.values(expected.chats)) {
    await waitUntil(() => expect(device.getChat(id)).toMatchObject(chat));
    await waitForMessages(id, (shownMessages) => expect(shownMessages).toMatchObject(messages));
    expect(listUnsentMessages(id)).toMatchObject(unsentMessages);
    if (draft) expect(device.client.messaging.takeReplyTarget(id)).toBe(draft.replyToMessageId);
  }
  await device.client.favorites.loadFavorites();
  expect(device.client.favorites.listFavorites()).toMatchObject(expected.favorites);
  await (await device.client.media.loadLibrary()).removeUnreferencedFiles();
  expect(listFilePaths(device)).toEqual(expectedPaths);
});

test('its queued work reaches the server once, and it receives what it lacks', async () => {
  const { expected, startApp } = await loadFormat1Fixture();
  device = await startApp();
  device.client.messaging.outbox.retryMessage(expected.chats.cleared.unsentMessages[0].id);

  for (const { id, afterSync } of Object.values(expected.chats)) {
    await waitForMessages(id, (shownMessages) => expect(listIds(shownMessages)).toEqual(afterSync.messageIds));
    await waitUntil(() => {
      expect(device.getChat(id).unreadCount).toBe(afterSync.unreadCount);
      expect(listUnsentMessages(id)).toMatchObject(
        afterSync.rejectedMessageIds.map((messageId) => ({ id: messageId, failure: 'rejected' })),
      );
    });
    const { docs } = await database.collection(`conversations/${id}/messages`).get();
    expect(listIds(docs)).toEqual([...afterSync.serverMessageIds].sort());
  }
  for (const [path, fields] of Object.entries(expected.afterSync.documents)) {
    await waitUntil(async () => expect((await database.doc(path).get()).data()).toMatchObject(fields));
  }
  expect([...memoryObjects.keys()]).toEqual(expect.arrayContaining(expected.afterSync.objectKeys));
});

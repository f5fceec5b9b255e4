import fc from 'fast-check';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { BOB, CAROL, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { MAX_WINDOW_MESSAGE_COUNT } from '../history/windowState';

const listIds = (messages) => messages.map(({ id }) => id);

async function startWithHistory(messageCount, options?) {
  const server = createTestServer();
  const chatId = server.seedContact(BOB);
  const history = server.seedHistory(chatId, messageCount, options);
  const device = await startMemoryDevice(server);
  await waitUntil(async () =>
    expect(await device.client.messaging.repository.readStoredMessages(chatId)).not.toEqual([]),
  );
  return { server, chatId, history, device };
}

test('a chat with 1,500 unread messages opens at the first, and the rest stay unread', async () => {
  const { chatId, history, device } = await startWithHistory(2_000, { unreadCount: 1_500 });
  await waitUntil(() => expect(device.getChat(chatId).unreadCount).toBe(100));
  const messageWindow = device.openWindow(chatId, { kind: 'unread' });
  await messageWindow.loadAnchor();
  expect(messageWindow.getState()).toMatchObject({ firstUnreadId: history[500].id, hasOlder: true, hasNewer: true });
  expect(device.counts.readCount).toBeLessThan(300);

  while (messageWindow.getState().hasNewer) await messageWindow.extendWindow('newer');
  const { messages } = messageWindow.getState();
  expect(messages.length).toBeLessThanOrEqual(MAX_WINDOW_MESSAGE_COUNT);
  expect(listIds(messages)).toEqual(listIds(history.slice(-messages.length)));
});

test('offline, the stored part of a longer unread range is shown as provisional', async () => {
  const { chatId, history, device } = await startWithHistory(400, { unreadCount: 300 });
  await waitUntil(() => expect(device.getChat(chatId).unreadCount).toBe(100));
  device.setOnline(false);
  const messageWindow = device.openWindow(chatId, { kind: 'unread' });
  await waitUntil(() => expect(messageWindow.getState().messages).toHaveLength(100));
  expect(messageWindow.getState().status).toBe('downloading');
  device.setOnline(true);
  await waitUntil(() =>
    expect(messageWindow.getState()).toMatchObject({ status: 'ready', firstUnreadId: history[100].id }),
  );
});

test('a backlog that arrives in an open chat gets the divider, and a single message does not', async () => {
  const { server, chatId, device } = await startWithHistory(40);
  const messageWindow = device.openWindow(chatId, { kind: 'unread' });
  await messageWindow.loadAnchor();
  const liveMessage = server.seedMessage(chatId, BOB, { body: 'live', serverAt: Date.now() + 1_000 });
  await waitUntil(() => expect(messageWindow.getState().messages.at(-1).body).toBe('live'));
  expect(messageWindow.getState().firstUnreadId).toBeUndefined();
  device.client.messaging.markMessageRead(liveMessage);
  const backlog = Array.from({ length: 20 }, () =>
    server.seedMessage(chatId, BOB, { body: 'backlog', serverAt: Date.now() + 2_000 }),
  );
  await waitUntil(() => expect(messageWindow.getState().firstUnreadId).toBe(backlog[0].id));
});

test.each(['unread', 'message'])('a send while the %s anchor loads moves the window to the end', async (kind) => {
  const { chatId, history, device } = await startWithHistory(400, { unreadCount: 300 });
  await waitUntil(() => expect(device.getChat(chatId).unreadCount).toBe(100));
  const messageWindow = device.openWindow(chatId, { kind, messageId: history[10].id });
  const { id } = device.client.messaging.sendText(chatId, 'reply');
  await messageWindow.loadAnchor();
  expect(messageWindow.getState()).toMatchObject({ status: 'ready', hasNewer: false, firstUnreadId: undefined });
  expect(listIds(messageWindow.getState().messages.slice(-2))).toEqual([history.at(-1).id, id]);
});

test('a quote 10,000 messages back opens one window in under 150 reads', async () => {
  const { chatId, history, device } = await startWithHistory(10_100);
  device.counts.readCount = 0;
  const messageWindow = device.openWindow(chatId, { kind: 'message', messageId: history[100].id });
  await messageWindow.loadAnchor();
  expect(listIds(messageWindow.getState().messages)).toEqual(listIds(history.slice(50, 151)));
  expect(device.counts.readCount).toBeLessThan(150);
});

test.each([0, 90])('a preloaded chat with %d unread messages opens before any read', async (unreadCount) => {
  const { chatId, history, device } = await startWithHistory(180, { unreadCount });
  await device.scrollThroughHistory(chatId);
  await device.restartApp();
  const { repository } = device.client.messaging;
  await repository.preloadChat(chatId);
  const { status, messages, firstUnreadId } = repository.openWindow(chatId, { kind: 'unread' }).getState();
  expect([status, firstUnreadId]).toEqual(['ready', history[180 - unreadCount]?.id]);
  expect(listIds(messages)).toContain(history.at(-(unreadCount || 1)).id);
});

test('a chat reopens around a message before any read', async () => {
  const { chatId, history, device } = await startWithHistory(300);
  const anchor = { kind: 'message', messageId: history[100].id };
  await device.openWindow(chatId, anchor).loadAnchor();
  const { status, messages } = device.client.messaging.repository.openWindow(chatId, anchor).getState();
  expect(status).toBe('ready');
  expect(listIds(messages)).toEqual(expect.arrayContaining(listIds(history.slice(70, 130))));
});

test('a message of an unknown kind is one unsupported row, which keeps its fields for a later release', async () => {
  const { server, chatId, device } = await startWithHistory(1);
  server.seedMessage(chatId, BOB, { kind: 'hologram', attachment: { depth: 3 } });
  server.seedMessage(chatId, BOB, { kind: 'image', attachment: 'not an object' });
  const getMessages = device.openConversation(chatId);
  await waitUntil(() => expect(getMessages().map(({ kind }) => kind)).toEqual(['text', 'unsupported', 'unsupported']));
  await device.restartApp();
  expect((await device.scrollThroughHistory(chatId))[1].rawFields).toMatchObject({
    kind: 'hologram',
    attachment: { depth: 3 },
  });
});

test('an invalid conversation document is reported and kept, and the other chats sync', async () => {
  const server = createTestServer();
  const [invalidId, validId] = [BOB, CAROL].map((peer) => server.seedContact(peer));
  server.setDocument(`conversations/${invalidId}`, { kind: 'channel' });
  const device = await startMemoryDevice(server);
  expect([...device.client.messaging.chatList.getState().chats.keys()]).toEqual([validId]);
  expect(device.adapters.reportedErrors).toMatchObject([{ operation: `Decoding conversations/${invalidId}` }]);
  expect(device.adapters.keyValueStore.dumpRows()).toContain('channel');
});

test('after any jumps, restarts, damaged rows and evictions, a window is consecutive and history is whole', async () => {
  const step = fc.tuple(
    fc.constantFrom('jump', 'jump', 'damage', 'evict'),
    fc.nat(299),
    fc.constantFrom('older', 'newer'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
      const { chatId, history, device } = await startWithHistory(300, {
        getBody: (index) => String(index).padEnd(1_500),
      });
      const { keyValueStore } = device.adapters;
      for (const [action, index, direction] of steps) {
        if (action === 'damage')
          await device.restartApp(() => keyValueStore.truncateRow(/messages\/|summaries\//, index));
        if (action === 'evict') {
          keyValueStore.limits.maxTotalBytes = keyValueStore.measureBytes();
          await device.client.storage.writeValue(`filler/${index}`, 'x');
          keyValueStore.limits.maxTotalBytes = Infinity;
        }
        const messageWindow = device.openWindow(chatId, { kind: 'message', messageId: history[index].id });
        await messageWindow.loadAnchor();
        await messageWindow.extendWindow(direction);
        const ids = listIds(messageWindow.getState().messages);
        const startIndex = index - ids.indexOf(history[index].id);
        expect(ids).toEqual(listIds(history.slice(startIndex, startIndex + ids.length)));
      }
      expect(listIds(await device.scrollThroughHistory(chatId))).toEqual(listIds(history));
      expect(listIds(await device.client.messaging.repository.readStoredMessages(chatId))).toEqual(listIds(history));
      await device.client.disposeClient();
    }),
    { numRuns: 25 },
  );
});

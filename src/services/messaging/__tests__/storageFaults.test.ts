import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { ALICE, BOB, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createTranslator } from '../../../i18n/translator';
import { buildExportArchive } from '../../export/accountExport';
import { readExport } from '../../../../test/support/archives';

const countStored = async (device, chatId) =>
  (await device.client.messaging.repository.readStoredMessages(chatId)).length;
const downloadHistory = ({ client }, chatId) => client.messaging.repository.downloadHistory(chatId, client.signal);
const exportAccount = ({ client }) =>
  buildExportArchive(client, { t: createTranslator().t, signal: client.signal, onProgress() {} });

async function startWithStoredChat(messageCount) {
  const server = createTestServer();
  const chatId = server.seedContact(BOB);
  server.seedHistory(chatId, messageCount);
  const device = await startMemoryDevice(server);
  await downloadHistory(device, chatId);
  return { server, chatId, device, store: device.adapters.keyValueStore };
}

describe('eviction', () => {
  test('never takes the 901 messages of a group that the user has left, and takes one page where one is enough', async () => {
    const { server, chatId, device, store } = await startWithStoredChat(500);
    server.seedConversation('group', { kind: 'group', title: 'Left', memberIds: [ALICE.id] });
    await device.restartApp(() => server.seedHistory('group', 901));
    await waitUntil(() => expect(device.getChat('group').isMember && device.client.isCurrent()).toBe(true));
    await downloadHistory(device, 'group');
    server.setDocument(`users/${ALICE.id}/conversationStates/group`, {
      removedAt: Date.now(),
      hasAllPeriods: true,
      isGroupRemoved: true,
    });
    await waitUntil(() => expect(device.getChat('group').isRemovedGroup).toBe(true));

    store.limits.maxTotalBytes = store.measureBytes();
    expect(await device.client.storage.writeValue('small', 'x'.repeat(1_000))).toBe(true);
    expect(await countStored(device, chatId)).toBeGreaterThan(350);
    expect(await device.client.storage.writeValue('large', 'x'.repeat(1_000_000))).toBe(false);
    expect(await countStored(device, 'group')).toBe(901);
  });

  test.each([
    ['an error other than the quota', 'UnknownError: I/O failure', 500],
    ['a disk that rejects even removals', 'QuotaExceededError', 350],
  ])('does not empty the store after %s', async (_, errorMessage, minStoredCount) => {
    const { chatId, device, store } = await startWithStoredChat(500);
    Object.assign(store.limits, { rejectsWrites: true, errorMessage });
    for (let index = 0; index < 10; index++) expect(await device.client.storage.writeValue('row', index)).toBe(false);
    store.limits.rejectsWrites = false;
    await device.restartApp();
    expect(await countStored(device, chatId)).toBeGreaterThanOrEqual(minStoredCount);
  });

  test('1,000 messages of 4,000 Thai characters in a 6 MB store: the chat opens after a restart, with its unsent message', async () => {
    const server = createTestServer();
    const chatId = server.seedContact(BOB);
    const history = server.seedHistory(chatId, 1_000, { getBody: () => 'ก'.repeat(4_000) });
    const adapters = createFakeAdapters();
    Object.assign(adapters.keyValueStore.limits, { maxRowBytes: 2 * 1_048_576, maxTotalBytes: 6 * 1_048_576 });
    const device = await startMemoryDevice(server, adapters);
    expect(await device.scrollThroughHistory(chatId)).toHaveLength(1_000);
    device.setOnline(false);
    device.client.messaging.sendText(chatId, 'unsent');
    expect(await device.client.storage.writeValue('flushMarker', 1)).toBe(true);

    await device.restartApp();
    expect((await device.scrollThroughHistory(chatId)).at(-1).id).toBe(history.at(-1).id);
    expect(device.listUnsentMessages()).toMatchObject([{ body: 'unsent', state: 'sending' }]);
  });
});

describe('a truncated row', () => {
  test.each([
    'summaries/',
    'conversations/',
    'memberships/',
    'contactLinks/',
    'checkpoints/',
    'messages/.*/pages/',
    'messages/.*/index',
    'pageStatistics/',
    'serverClock',
  ])('under %s is fetched again', async (keyPattern) => {
    const { chatId, device, store } = await startWithStoredChat(300);
    await device.restartApp(() => expect(store.truncateRow(new RegExp(`accounts/[^/]+/${keyPattern}`))).toBeDefined());
    await waitUntil(() =>
      expect(device.getChat(chatId)).toMatchObject({ isListed: true, lastMessage: { body: '299' } }),
    );
    await waitUntil(async () => expect((await exportAccount(device)).totals.messageCount).toBe(300));
    expect(await device.scrollThroughHistory(chatId)).toHaveLength(300);
    expect((await (await device.client.media.loadLibrary()).measureUsage()).chats).toHaveLength(1);
    expect(device.client.storage.status.getState().hasUnreadableWork).toBe(false);
  });

  test('of an unsent message is quarantined, reported and exported, and the other messages are sent', async () => {
    const { chatId, device, store } = await startWithStoredChat(1);
    device.setOnline(false);
    const { id } = device.client.messaging.sendText(chatId, `damaged ${'.'.repeat(2_000)}`);
    device.client.messaging.sendText(chatId, 'intact');
    await device.restartApp(() => store.truncateRow(new RegExp(id)));
    device.setOnline(true);

    await waitUntil(() => expect(device.getChat(chatId).lastMessage).toMatchObject({ body: 'intact', state: 'sent' }));
    expect(device.client.storage.status.getState().hasUnreadableWork).toBe(true);
    expect(device.adapters.reportedErrors).toMatchObject([{ operation: `Reading row jobs/sendMessage/${id}` }]);
    const files = Object.entries(await readExport(device.client, await exportAccount(device)));
    expect(files.flatMap(([path, text]) => (path.startsWith('unreadable/') ? text : []))).toEqual([
      expect.stringContaining('damaged'),
    ]);
  });
});

test('the exit journal stays until its rows are stored, and they are readable meanwhile', async () => {
  const { chatId, device, store } = await startWithStoredChat(1);
  let journal = [];
  store.exitJournal = { readEntries: () => journal, recordEntries: (entries) => (journal = entries) };
  await device.restartApp();
  device.setOnline(false);
  store.limits.rejectsWrites = true;
  device.client.messaging.sendText(chatId, 'journaled');
  device.adapters.deviceStatus.setState({ isForeground: false });
  await device.restartApp();
  expect(device.listUnsentMessages()).toMatchObject([{ body: 'journaled' }]);
  expect(JSON.stringify(journal)).toContain('journaled');

  store.limits.rejectsWrites = false;
  await waitUntil(() => expect(journal).toEqual([]));
  expect(store.dumpRows()).toContain('journaled');
});

test('a run of draft keystrokes is one write', async () => {
  const { chatId, device, store } = await startWithStoredChat(1);
  device.setOnline(false);
  const writeEntries = jest.spyOn(store, 'writeEntries');
  for (const text of ['d', 'dr', 'draft text']) {
    device.client.messaging.saveDraft(chatId, text);
    await new Promise(setImmediate);
  }
  await waitUntil(() => expect(store.dumpRows()).toContain('draft text'));
  expect(writeEntries.mock.calls.filter((call) => JSON.stringify(call).includes('drafts/'))).toHaveLength(1);
});

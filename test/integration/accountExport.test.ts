import { createGroup, seedMessage } from '../support/accounts';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { createTranslator } from '../../src/i18n/translator';
import { buildExportArchive } from '../../src/services/export/accountExport';
import { createFile, startMediaPair } from '../support/mediaDevices';
import { readExport } from '../support/archives';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { BOB, createTestServer } from '../support/memoryServer';
import { startMemoryDevice } from '../support/memoryDevice';
import { SYNC_PAGE_SIZE } from '../../src/services/sync/checkpointedListener';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';

afterEach(stopAllDevices);

async function exportAccount(client, options = {}) {
  const defaults = { t: createTranslator().t, signal: new AbortController().signal, onProgress: () => undefined };
  const archive = await buildExportArchive(client, { ...defaults, ...options });
  return archive && { ...archive, files: await readExport(client, archive) };
}
const listTexts = (json) => JSON.parse(json).messages.map(({ text, attachment }) => text ?? attachment.fileName);

test('exports chats, notes and saved copies, without recalled, hidden and cleared messages', async () => {
  const { alice, sender, receiver, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  const { messaging, favorites } = receiver.client;
  for (const body of ['recalled text', 'hidden text', '渋谷\nline two'])
    sender.client.messaging.sendText(conversationId, body);
  await sendFiles(createFile('scan.pdf'));
  const [recalledMessage, hiddenMessage, , fileMessage] = await waitForMessages(4);
  await favorites.saveMessage(recalledMessage, { chatTitle: 'Alice', senderName: 'Alice Moreau' });
  await favorites.createNote({ title: 'a/b *', bodyMarkdown: '- [x] Milk' });
  messaging.hideMessage(hiddenMessage);
  await applyRecall(alice.id, conversationId, recalledMessage.id);

  const onProgress = jest.fn();
  const { files, totals } = await waitUntil(async () => {
    const result = await exportAccount(receiver.client, { onProgress: onProgress.mockClear() });
    expect(result).toMatchObject({ gaps: [], totals: { messageCount: 2 } });
    return result;
  });
  expect(onProgress.mock.calls.flat()).toEqual([10, 75, 99, 100]);
  expect(totals).toEqual({ chatCount: 1, messageCount: 2, favoriteCount: 2 });
  expect(files['chats/Alice Moreau.txt'].replace(/^\[[\d-]{10} [\d:]{8}\] /gm, '')).toBe(
    'Alice Moreau: 渋谷\n    line two\nAlice Moreau: <File> files/Alice Moreau/scan.pdf\n',
  );
  expect(listTexts(files['chats/Alice Moreau.json'])).toEqual(['渋谷\nline two', 'scan.pdf']);
  expect(files['notes/a_b _.md']).toBe('# a/b \\*\n\n- [x] Milk');
  expect(listTexts(files['saved-messages.json'])).toEqual(['recalled text']);
  expect(JSON.stringify(files)).not.toContain(fileMessage.attachment.objectKey);

  await messaging.clearHistory(conversationId);
  expect(Object.keys((await exportAccount(receiver.client)).files)).toEqual([
    'notes/a_b _.md',
    'saved-messages.txt',
    'saved-messages.json',
    'README.txt',
  ]);
});

test('pages through history that only the server has, and stops when it is aborted', async () => {
  // In the emulator, each of these messages would run a trigger.
  const server = createTestServer();
  const history = server.seedHistory(server.seedContact(BOB), 3 * SYNC_PAGE_SIZE);
  const { client } = await startMemoryDevice(server);
  const { files } = await exportAccount(client);
  expect(listTexts(files['chats/Bob Tanaka.json'])).toEqual(history.map(({ body }) => body));

  const abortController = new AbortController();
  const options = { signal: abortController.signal, onProgress: () => abortController.abort() };
  expect(await exportAccount(client, options)).toBeNull();
});

test('names the chats that an offline export or a removed group leaves incomplete', async () => {
  const { alice, bob, carol, groupId, directId } = await createGroup();
  await seedMessage(groupId, alice, 'in the group');
  const device = await startDevice(bob);
  const getMessages = device.openConversation(groupId);
  await waitUntil(() => expect(getMessages()).toHaveLength(2));
  for (const { id } of [alice, carol, bob]) await applyGroupChange(id, groupId, { action: 'leave' });
  await waitUntil(() => expect(device.getChat(groupId).isRemovedGroup).toBe(true));
  device.setOnline(false);
  device.client.messaging.sendText(directId, 'queued');

  const { files, gaps } = await exportAccount(device.client);
  expect(gaps).toEqual([
    { reason: 'notSynced', chatTitles: [] },
    { reason: 'unreachable', chatTitles: ['Alice Moreau'] },
    { reason: 'removedGroup', chatTitles: ['Hiking'] },
  ]);
  expect(files['README.txt']).toContain('only the messages on this device:\n- Alice Moreau');
  expect(files['chats/Alice Moreau.txt']).toContain('Bob Tanaka: queued <Sending>');
  expect(files['chats/Hiking.txt']).toContain('in the group');
  expect(JSON.parse(files['chats/Hiking.json']).isComplete).toBe(false);
});

test('names a chat that was deleted locally', async () => {
  const server = createTestServer();
  const { conversationId } = server.seedMessage(server.seedContact(BOB), BOB, { body: 'deleted' });
  const { client } = await startMemoryDevice(server);
  await client.messaging.deleteChatLocally(conversationId);
  const { files } = await exportAccount(client);
  expect(Object.keys(files)).toEqual(['README.txt']);
  expect(files['README.txt']).toContain('earlier messages are left out:\n- Bob Tanaka');
});

test('exports each nickname with the contact’s own name', async () => {
  const server = createTestServer();
  server.seedContact(BOB);
  const { client } = await startMemoryDevice(server);
  client.messaging.nicknames.setNickname(BOB.id, 'Dad');
  expect(JSON.parse((await exportAccount(client)).files['nicknames.json']).nicknames).toEqual([
    { id: BOB.id, handle: 'bob', displayName: 'Bob Tanaka', nickname: 'Dad' },
  ]);
});

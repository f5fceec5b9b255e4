import { sumBy } from 'es-toolkit/math';
import { ACCOUNTS_KEY_PREFIX } from '../../src/services/storage/accountStorage';
import { createAccount, seedContactLink } from '../support/accounts';
import {
  createFile,
  createImage,
  listFilePaths,
  listOutbox,
  loadLibrary,
  startMediaPair,
  startStalledDownload,
} from '../support/mediaDevices';
import { stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

/** Retries until no write is pending, then resolves to the usage. */
function expectUsageToMatchDisk(device) {
  const prefix = `${ACCOUNTS_KEY_PREFIX}${device.client.userId}/`;
  return waitUntil(async () => {
    const usage = await (await loadLibrary(device)).measureUsage();
    const rows = await device.adapters.keyValueStore.getEntries(prefix);
    const rowBytes = sumBy(rows, ([key, value]) => Buffer.byteLength(key.slice(prefix.length) + value));
    expect(usage.totalBytes).toBe(rowBytes + sumBy([...device.adapters.fileStore.files.values()], ({ size }) => size));
    expect(usage.otherBytes).toBeGreaterThan(0);
    return usage;
  });
}

test('three downloads and a cancelled fourth leave no file after clearing history and cache', async () => {
  const { receiver, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles(createImage(), createFile('見積.pdf'), createFile(), createFile());
  const messages = await waitForMessages(4);
  const library = await loadLibrary(receiver);
  await Promise.all(messages.slice(0, 3).map(library.downloadAttachment));
  jest.spyOn(library.device, 'pickFiles').mockResolvedValue([createImage()]);
  await library.pickAvatar();
  const { completion } = await startStalledDownload(receiver, messages[3]);

  const { categoryBytes, clearableCacheBytes } = await expectUsageToMatchDisk(receiver);
  expect(categoryBytes).toMatchObject({
    images: messages[0].attachment.bytes,
    files: 2_000,
    cache: clearableCacheBytes + 500,
  });
  library.cancelDownload(messages[3]);
  await completion;
  await receiver.client.messaging.clearHistory(conversationId);
  expect(listFilePaths(receiver)).toEqual([expect.stringContaining('/avatars/')]);
  await library.clearCacheFiles();

  expect(listFilePaths(receiver)).toEqual([]);
  expect((await expectUsageToMatchDisk(receiver)).chats).toEqual([]);
});

test('Clear media frees the stated bytes, and only newer images download automatically after a restart', async () => {
  const { receiver, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles(createImage());
  const [{ attachment }] = await waitForMessages(1);
  let library = await loadLibrary(receiver);
  await library.downloadAttachment({ kind: 'image', attachment });
  expect((await library.measureUsage()).chats).toMatchObject([
    { conversationId, clearableMediaBytes: attachment.bytes },
  ]);
  await library.clearMedia([conversationId]);
  await sendFiles(createImage());
  const messages = await waitForMessages(2);

  await receiver.restartApp();
  library = await loadLibrary(receiver);
  await Promise.all(messages.map(library.loadAttachment));
  expect(messages.map((message) => library.getAttachmentState(message).status)).toEqual(['missing', 'stored']);
});

test("no clearing action removes a pending upload, a favorite's file or another chat's file", async () => {
  const { alice, sender, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  const library = await loadLibrary(sender);
  const otherChatId = await seedContactLink(alice, await createAccount());
  await library.sendFiles(otherChatId, [createFile('other.pdf', Buffer.alloc(9_000))]);
  await sendFiles(createFile('favorite.pdf'), createFile('cleared.pdf'));
  const [favorite] = await waitForMessages(2);
  await waitUntil(() => expect(listOutbox(sender)).toEqual([]));
  jest.spyOn(sender.client.favorites, 'listAttachments').mockResolvedValue([favorite.attachment]);
  sender.setOnline(false);
  await sendFiles(createFile('pending.pdf'));
  expect((await library.measureUsage()).chats).toMatchObject([
    { conversationId: otherChatId, clearableMediaBytes: 9_000 },
    { conversationId, clearableMediaBytes: 1_000 },
  ]);

  await library.clearMedia([conversationId]);
  await sender.client.messaging.clearHistory(conversationId);
  await library.clearCacheFiles();
  expect(listFilePaths(sender)).toHaveLength(3);
  expect(library.getAttachmentState(favorite).status).toBe('stored');
  sender.setOnline(true);
  expect((await waitForMessages(3))[2].attachment.fileName).toBe('pending.pdf');
});

test('the file of a recalled or hidden message is removed, in a closed chat too', async () => {
  const { sender, receiver, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles(createImage(), createFile(), createFile());
  const messages = await waitForMessages(3);
  await Promise.all(messages.map((await loadLibrary(receiver)).downloadAttachment));
  const getFileCounts = () => [sender, receiver].map((device) => listFilePaths(device).length);

  await sender.client.messaging.recallMessage(messages[0]);
  await waitUntil(() => expect(getFileCounts()).toEqual([2, 2]), 10_000);
  receiver.client.messaging.hideMessage(messages[1]);
  await waitUntil(() => expect(getFileCounts()).toEqual([2, 1]));
});

test('a cleanup keeps a file whose message arrives while it runs', async () => {
  const { receiver, sendFiles, waitForMessages } = await startMediaPair();
  const library = await loadLibrary(receiver);
  jest.spyOn(receiver.adapters.fileStore, 'listNames').mockImplementationOnce(async (directory) => {
    await sendFiles(createImage());
    await library.downloadAttachment((await waitForMessages(1))[0]);
    return receiver.adapters.fileStore.listNames(directory);
  });
  await library.removeUnreferencedFiles();
  expect(listFilePaths(receiver)).toHaveLength(1);
});

import { memoryObjects } from '../../../../test/fakes/fakeMediaAdapters';
import { readExport } from '../../../../test/support/archives';
import { BOB, createTestServer } from '../../../../test/support/memoryServer';
import { startDeviceWithMessages, uploadImage } from '../../../../test/support/storedMedia';
import { formatAttachmentLink } from '../../../domain/favorite/noteReferences';
import { createTranslator } from '../../../i18n/translator';
import { buildExportArchive } from '../accountExport';

/** Only the first image is on the device. */
async function startExporter(fileNames) {
  const server = createTestServer();
  const conversationId = server.seedContact(BOB);
  const messages = fileNames.map((fileName) =>
    server.seedMessage(conversationId, BOB, { kind: 'image', attachment: uploadImage(fileName) }),
  );
  const { device, library } = await startDeviceWithMessages(server, messages);
  await library.downloadAttachment(messages[0]);
  const { client } = device;
  return {
    device,
    messages,
    runExport: (options) =>
      buildExportArchive(client, { t: createTranslator().t, signal: client.signal, onProgress() {}, ...options }),
    listDirectories: () => [...device.adapters.fileStore.files.keys()].map((path) => path.split('/')[1]),
  };
}

test('includes stored and downloaded files and note images, in parts, and lists what the server lacks', async () => {
  const { device, messages, runExport, listDirectories } = await startExporter([
    'a.png',
    'A.png',
    '../up.png',
    'lost.png',
  ]);
  memoryObjects.delete(messages[3].attachment.objectKey);
  const attachment = uploadImage('pot (1).png');
  await device.client.favorites.createNote({
    title: 'Soup',
    bodyMarkdown: formatAttachmentLink(attachment),
    attachments: [attachment],
  });

  const archive = await runExport({ capacity: { maxBytes: 6_000, maxFileCount: 100 } });
  const files = await readExport(device.client, archive);
  expect(
    Object.keys(files)
      .filter((path) => path.endsWith('.png'))
      .sort(),
  ).toEqual([
    'chats/files/Bob Tanaka/A (2).png',
    'chats/files/Bob Tanaka/_up.png',
    'chats/files/Bob Tanaka/a.png',
    'notes/files/pot (1).png',
  ]);
  expect(files['notes/files/pot (1).png']).toBe(await memoryObjects.get(attachment.objectKey).text());
  expect(files['notes/Soup.md']).toContain('](files/pot%20%281%29.png)');
  expect(files['README.txt']).toContain('so they are missing:\n- chats/files/Bob Tanaka/lost.png\n');
  expect(listDirectories()).toEqual(['images', 'archives', 'archives']);
});

test('stops requesting from a failing server, and still includes the stored files', async () => {
  const { device, runExport } = await startExporter(Array(40).fill('a.png'));
  const downloadUrl = jest
    .spyOn(device.adapters.mediaStore, 'downloadUrl')
    .mockRejectedValue(new Error('Connection reset'));
  const { attachmentTotals, missingPaths } = await runExport();
  expect([attachmentTotals.fileCount, missingPaths.length]).toEqual([1, 39]);
  expect(downloadUrl.mock.calls.length).toBeLessThan(12);
});

test('Cancel during the attachments, and a full disk, leave no file', async () => {
  const { device, runExport, listDirectories } = await startExporter(Array(9).fill('a.png'));
  const controller = new AbortController();
  expect(
    await runExport({ signal: controller.signal, onProgress: (percent) => percent > 40 && controller.abort() }),
  ).toBeNull();
  const exhaustDiskSpace = (percent) => (device.adapters.fileStore.faults.isFull = percent > 40);
  await expect(runExport({ onProgress: exhaustDiskSpace })).rejects.toMatchObject({
    reason: 'media.errors.storageFull',
  });
  expect(listDirectories()).toEqual(['images']);
});

import { randomBytes } from 'node:crypto';
import { MEGABYTE } from '../../src/domain/media/mediaLimits';
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { encodePngChunk, generatePng, LOCATION_MARKER } from '../support/generatedImages';
import {
  createFile,
  createImage,
  listFilePaths,
  listOutbox,
  loadLibrary,
  startMediaPair,
  startStalledDownload,
  waitForAbort,
} from '../support/mediaDevices';
import { stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const readContent = async (content) => Buffer.from(await content.arrayBuffer());

test('files queued offline survive a restart, and arrive in order with their names and bytes', async () => {
  const { sender, receiver, sendFiles, waitForMessages } = await startMediaPair();
  const files = ['見積 #3 50%.pdf', 'scan.pdf', 'scan.pdf', '../../up/scan.pdf'].map((name) => createFile(name));
  files.push(createFile('empty.txt', Buffer.alloc(0)));
  sender.setOnline(false);
  expect(await sendFiles(...files)).toEqual([]);
  await sender.restartApp();
  sender.setOnline(true);

  const library = await loadLibrary(receiver);
  for (const [index, message] of (await waitForMessages(files.length)).entries()) {
    const exportFile = jest.fn();
    await library.downloadAttachment(message);
    await library.exportAttachment(message, exportFile);
    const [{ fileName, content }] = exportFile.mock.lastCall;
    expect([fileName, await readContent(content)]).toEqual([
      files[index].fileName,
      await readContent(files[index].content),
    ]);
  }
  expect([sender, receiver].flatMap(listFilePaths).join()).not.toMatch(/scan|\.\./);
});

test('refuses what is too large, undecodable or unstorable, and sends the rest without its location', async () => {
  const { sender, sendFiles, waitForMessages } = await startMediaPair();
  const png = generatePng({ extraChunks: [encodePngChunk('eXIf', LOCATION_MARKER)] });
  const refusals = await sendFiles(
    createFile('large.zip', Buffer.alloc(100 * MEGABYTE + 1)),
    createImage(Buffer.concat([png], 20 * MEGABYTE + 1)),
    createImage(randomBytes(100)),
    createImage(Buffer.concat([png], 20 * MEGABYTE)),
  );
  sender.adapters.fileStore.faults.isFull = true;
  refusals.push(...(await sendFiles(createFile())));

  expect(refusals.map(({ error, canSendAsFile }) => [error.reason, canSendAsFile])).toEqual([
    ['media.errors.fileTooLarge', false],
    ['media.errors.imageTooLarge', true],
    ['media.errors.undecodable', true],
    ['media.errors.storageFull', false],
  ]);
  const [{ attachment }] = await waitForMessages(1);
  const uploadedBytes = await readContent(memoryObjects.get(attachment.objectKey));
  expect(attachment).toMatchObject({ width: 40, height: 30, bytes: uploadedBytes.length });
  expect(uploadedBytes.includes(LOCATION_MARKER)).toBe(false);
  expect(listFilePaths(sender)).toHaveLength(1);
});

test('Cancel aborts an upload and removes its file; a failed upload is sent by Retry', async () => {
  const { sender, sendFiles, waitForMessages } = await startMediaPair();
  const library = await loadLibrary(sender);
  jest
    .spyOn(sender.adapters.mediaStore, 'upload')
    .mockImplementationOnce(async (_, onProgress, signal) => {
      onProgress(250);
      throw await waitForAbort(signal);
    })
    .mockRejectedValueOnce(new Error('Connection reset'));
  await sendFiles(createFile('cancelled.pdf'), createFile('retried.pdf'));
  const [cancelled, retried] = listOutbox(sender);
  await waitUntil(() => expect(library.uploadPercents.getState().records.get(cancelled.id)).toBe(25));

  await library.cancelUpload(cancelled.id);
  await waitUntil(() => expect(listOutbox(sender)).toMatchObject([{ state: 'failed', failure: 'upload' }]));
  expect(listFilePaths(sender)).toHaveLength(1);
  sender.client.messaging.retryMessage(retried.id);
  expect(await waitForMessages(1)).toMatchObject([{ id: retried.id }]);
});

test('sends a voice message, which its receiver forwards with no local file and no upload', async () => {
  const { receiver, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles({ ...createFile('voice.m4a'), kind: 'voice', mime: 'audio/mp4', durationMs: 1_500.4 });
  const [{ kind, attachment }] = await waitForMessages(1);
  const uploadSpy = jest.spyOn(receiver.adapters.mediaStore, 'upload');
  receiver.client.messaging.enqueueMessage(conversationId, { kind, attachment, isForwarded: true });
  expect((await waitForMessages(2))[1]).toMatchObject({
    kind: 'voice',
    attachment: { ...attachment, durationMs: 1_500 },
  });
  expect(uploadSpy).not.toHaveBeenCalled();
});

test('downloads only images automatically, only on Wi-Fi, and only at their stated size', async () => {
  const { receiver, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles(createImage(), createFile(), createImage(), createImage());
  const messages = await waitForMessages(4);
  memoryObjects.set(messages[2].attachment.objectKey, new Blob([randomBytes(MEGABYTE)]));
  memoryObjects.delete(messages[3].attachment.objectKey);
  const library = await loadLibrary(receiver);
  async function loadOutcomes(isOnWifi) {
    library.device.networkStatus.setState({ isOnWifi });
    await Promise.all(messages.map(library.loadAttachment));
    return messages.map(library.getAttachmentState).map(({ status, error }) => error?.reason ?? status);
  }

  expect(await loadOutcomes(false)).toEqual(['missing', 'missing', 'missing', 'missing']);
  expect(await loadOutcomes(true)).toEqual([
    'stored',
    'missing',
    'media.errors.downloadFailed',
    'media.errors.notFound',
  ]);
  expect(listFilePaths(receiver)).toHaveLength(1);
});

test('sign-out during a download leaves no file', async () => {
  const { receiver, sendFiles, waitForMessages } = await startMediaPair();
  await sendFiles(createImage(), createFile());
  const [image, file] = await waitForMessages(2);
  await (await loadLibrary(receiver)).downloadAttachment(image);
  const { completion } = await startStalledDownload(receiver, file);
  await receiver.session.signOut();
  await completion;
  expect(listFilePaths(receiver)).toEqual([]);
});

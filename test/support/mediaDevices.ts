// Two devices that exchange attachments, for the integration tests.
import { randomBytes } from 'node:crypto';
import { createContactPair } from './accounts';
import { generatePng } from './generatedImages';
import { startDevice } from './testDevice';
import { waitUntil } from './waitUntil';

export const createFile = (fileName = 'scan.pdf', bytes = randomBytes(1_000)) => ({
  kind: 'file',
  fileName,
  mime: 'application/pdf',
  content: new Blob([bytes]),
});
export const createImage = (bytes = generatePng()) => ({
  kind: 'image',
  fileName: 'photo.png',
  mime: 'image/png',
  content: new Blob([bytes]),
});

export const loadLibrary = (device) => device.client.media.loadLibrary();
export const listFilePaths = (device) => [...device.adapters.fileStore.files.keys()];
export const listOutbox = (device) => device.listUnsentMessages();
export const waitForAbort = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));

export async function startMediaPair() {
  const pair = await createContactPair();
  const [sender, receiver] = await Promise.all([startDevice(pair.alice), startDevice(pair.bob)]);
  const getReceived = receiver.openConversation(pair.conversationId);
  return {
    ...pair,
    sender,
    receiver,
    sendFiles: async (...files) => (await loadLibrary(sender)).sendFiles(pair.conversationId, files),
    async waitForMessages(messageCount: number) {
      await waitUntil(() => expect(getReceived()).toHaveLength(messageCount));
      return getReceived();
    },
  };
}

/** Starts a download and resolves once half of it is on disk. It stays there until it is aborted. */
export async function startStalledDownload(device, item) {
  const library = await loadLibrary(device);
  device.adapters.fileStore.faults.holdDownload = waitForAbort;
  const completion = library.downloadAttachment(item);
  await waitUntil(() => expect(library.getAttachmentState(item)).toEqual({ status: 'downloading', percent: 50 }));
  return { completion };
}

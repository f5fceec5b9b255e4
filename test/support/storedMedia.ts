// A device on a server in memory, with files that Bob has sent.
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { buildImageAttachment } from './attachmentFixture';
import { generatePng } from './generatedImages';
import { startMemoryDevice } from './memoryDevice';
import { BOB } from './memoryServer';
import { waitUntil } from './waitUntil';

export const DAY_MS = 86_400_000;

export function uploadImage(fileName = 'pier.png', bytes = 2_000) {
  const attachment = { ...buildImageAttachment(BOB.id), fileName, bytes };
  memoryObjects.set(attachment.objectKey, new Blob([Buffer.concat([generatePng({ width: 2, height: 2 })], bytes)]));
  return attachment;
}

/** Resolves once the device has stored `messages`, without their files. */
export async function startDeviceWithMessages(server, messages) {
  const device = await startMemoryDevice(server);
  for (const chatId of new Set(messages.map(({ conversationId }) => conversationId))) {
    const getMessages = device.openConversation(chatId);
    const expectedCount = messages.filter(({ conversationId }) => conversationId === chatId).length;
    await waitUntil(async () =>
      expect([
        getMessages().length,
        (await device.client.messaging.repository.readStoredMessages(chatId)).length,
      ]).toEqual([expectedCount, expectedCount]),
    );
  }
  const hasFile = ({ objectKey }) =>
    [...device.adapters.fileStore.files.keys()].some((path) => path.includes(objectKey.split('/')[1]));
  return { device, hasFile, library: await device.client.media.loadLibrary() };
}

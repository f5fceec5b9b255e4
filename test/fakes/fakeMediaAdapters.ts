// Media adapters in memory. Every device in a test file shares `memoryObjects`.
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../src/domain/common/errors';
import type { MediaDevice, MediaStore } from '../../src/types/media';
import { generatePng } from '../support/generatedImages';
import { createMemoryFileStore } from './memoryFileStore';

export const memoryObjects = new Map<string, Blob>();

function createMemoryMediaStore(): MediaStore {
  return {
    async upload({ objectKey, content }, onProgress) {
      if (!memoryObjects.has(objectKey)) memoryObjects.set(objectKey, content);
      onProgress(content.size);
    },
    async downloadUrl(objectKey) {
      if (memoryObjects.has(objectKey)) return objectKey;
      throw new AppError('media.errors.notFound', `objectKey ${objectKey} is not in memory`);
    },
    remove: async (objectKey) => void memoryObjects.delete(objectKey),
  };
}

/** Decodes only the header of a PNG file. */
function createFakeMediaDevice(): MediaDevice {
  return {
    networkStatus: createStore(() => ({ isOnWifi: true })),
    pickFiles: async () => [],
    releasePickedFile: () => undefined,
    async measureImage(content) {
      const header = Buffer.from(await content.slice(0, 24).arrayBuffer());
      if (!header.includes('IHDR')) throw new Error('content is not a PNG file');
      return { width: header.readUInt32BE(16), height: header.readUInt32BE(20) };
    },
    encodeImage: async (_, { outputSize }) => generatePng(outputSize),
    readVideo: async () => ({ durationMs: 65_000, frame: new Blob([generatePng()]) }),
    readRecording: async (uri) => ({ content: new Blob([uri]), fileName: 'voice.m4a', mime: 'audio/mp4' }),
    releaseRecording: () => undefined,
    putContent: async (url, body, { headers, signal }) =>
      (await fetch(url, { method: 'PUT', body, headers, signal })).status,
    exporters: { save: async () => undefined, openPdf: async () => undefined, share: async () => undefined },
  };
}

export function createFakeMediaAdapters() {
  const mediaDevice = createFakeMediaDevice();
  const mediaStore = createMemoryMediaStore();
  return {
    mediaDevice,
    mediaStore,
    fileStore: createMemoryFileStore(async (objectKey) => memoryObjects.get(objectKey)),
    loadMediaDevice: async () => mediaDevice,
    loadMediaStore: async () => mediaStore,
  };
}

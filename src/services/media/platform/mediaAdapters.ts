// The platform's media adapters, with the MediaStore that an entry point chooses.
import type { MediaAdapters } from '../../../types/media';
import { createFileStore } from './fileStore';

export function createMediaAdapters(loadMediaStore: MediaAdapters['loadMediaStore']): MediaAdapters {
  return {
    loadMediaStore,
    fileStore: createFileStore(),
    loadMediaDevice: async () => (await import('./mediaDevice')).createMediaDevice(),
  };
}

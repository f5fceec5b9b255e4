// Composes sending, downloads, avatars and storage management for one account.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { MediaDevice, VoicePlaybackState } from '../../types/media';
import { createSerialQueue, rejectOnAbort } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { createAttachmentFiles, type AttachmentFiles } from './attachmentFiles';
import { createAttachmentSender, type AttachmentSender } from './attachmentSender';
import { createAvatars, type Avatars } from './avatars';
import { createDownloads } from './downloads';
import { createLocalFiles } from './localFiles';
import type { MediaContext, MediaDependencies } from './mediaContext';
import { createNoteAttachments, type NoteAttachments } from './noteAttachments';
import { createStorageManager, type StorageManager } from './storageManager';
import { superviseTransfer } from './transfers';

export interface MediaLibrary extends AttachmentSender, AttachmentFiles, Avatars, NoteAttachments, StorageManager {
  device: MediaDevice;
  voicePlayback: StoreApi<VoicePlaybackState>;
}

export function createMediaLibrary(
  core: AccountCore,
  dependencies: MediaDependencies & Pick<MediaContext, 'attachmentSources'>,
  device: MediaDevice,
): MediaLibrary {
  const { adapters } = core;
  const context: MediaContext = {
    ...dependencies,
    core,
    device,
    files: createLocalFiles(core),
    runExclusively: createSerialQueue(),
    generateObjectKey: () => `${core.userId}/${adapters.generateId()}`,
    uploadObject: (upload, options) =>
      superviseTransfer(core.connection, options, async ({ onProgress, signal }) =>
        (await rejectOnAbort(context.connectToStore(), signal)).upload(upload, onProgress, signal),
      ),
    async connectToStore() {
      if (core.connection.isOnline()) return adapters.loadMediaStore(device.putContent);
      throw new AppError('common.errors.offline', 'A media transfer needs a connection');
    },
  };
  const downloads = createDownloads(context);
  return {
    device,
    voicePlayback: createStore<VoicePlaybackState>(() => ({ positionMs: 0 })),
    ...createAttachmentSender(context),
    ...createAttachmentFiles(context, downloads),
    ...createNoteAttachments(context),
    ...createAvatars(context, downloads),
    ...createStorageManager(context, downloads),
  };
}

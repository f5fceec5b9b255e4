// Composes sending, downloads, avatars and storage management for one account.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { MediaDevice, VoicePlaybackState } from '../../types/media';
import { createSerialQueue, rejectOnAbort } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { createArchiveFiles, type ArchiveFiles } from './archiveFiles';
import { createAttachmentFiles, type AttachmentFiles } from './attachmentFiles';
import { createAttachmentSender, type AttachmentSender } from './attachmentSender';
import { createAvatars, type Avatars } from './avatars';
import { createDownloads } from './downloads';
import { createLocalFiles } from './localFiles';
import type { MediaContext, MediaDependencies } from './mediaContext';
import { createMediaDraftFactory, type MediaDraft } from './mediaDraft';
import { loadMediaPreferences, type MediaPreferences } from './mediaPreferences';
import { createNoteAttachments, type NoteAttachments } from './noteAttachments';
import { startStorageLimits } from './storageLimits';
import { createStorageManager, type StorageManager } from './storageManager';
import { superviseTransfer } from './transfers';

export interface MediaLibrary
  extends AttachmentSender, AttachmentFiles, Avatars, NoteAttachments, StorageManager, ArchiveFiles {
  preferences: MediaPreferences;
  createMediaDraft(canReadVideo: () => boolean): MediaDraft;
  /** Applies the storage settings now. It also runs by itself. */
  enforceStorageLimits(): Promise<void>;
  device: MediaDevice;
  voicePlayback: StoreApi<VoicePlaybackState>;
}

export async function createMediaLibrary(
  core: AccountCore,
  dependencies: MediaDependencies & Pick<MediaContext, 'attachmentSources'>,
  device: MediaDevice,
): Promise<MediaLibrary> {
  const { adapters } = core;
  const context: MediaContext = {
    ...dependencies,
    core,
    device,
    files: createLocalFiles(core),
    preferences: await loadMediaPreferences(core),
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
  const sender = createAttachmentSender(context);
  const storageManager = createStorageManager(context, downloads);
  return {
    device,
    preferences: context.preferences,
    createMediaDraft: createMediaDraftFactory(context, sender),
    enforceStorageLimits: startStorageLimits(context, storageManager),
    voicePlayback: createStore<VoicePlaybackState>(() => ({ positionMs: 0 })),
    ...sender,
    ...createArchiveFiles(context, downloads),
    ...createAttachmentFiles(context, downloads),
    ...createNoteAttachments(context),
    ...createAvatars(context, downloads),
    ...storageManager,
  };
}

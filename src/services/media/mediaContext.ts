// What the parts of the MediaLibrary share.
import type { Attachment } from '../../domain/message/message';
import type { AttachmentSource, MediaDevice, MediaStore, MediaUpload, TransferOptions } from '../../types/media';
import type { AccountCore } from '../account/accountCore';
import type { ProfileService } from '../account/profileService';
import type { ContactService } from '../contacts/contactService';
import type { FavoriteService } from '../favorites/favoriteService';
import type { MessagingService } from '../messaging/messagingService';
import type { LocalFiles } from './localFiles';
import type { MediaPreferences } from './mediaPreferences';

export interface MediaDependencies {
  profile: ProfileService;
  contacts: ContactService;
  messaging: MessagingService;
  favorites: FavoriteService;
}

export interface MediaContext extends MediaDependencies {
  core: AccountCore;
  device: MediaDevice;
  files: LocalFiles;
  preferences: MediaPreferences;
  attachmentSources: AttachmentSource[];
  /** Rejects at once while offline. */
  connectToStore(): Promise<MediaStore>;
  /** Rejects if the upload stalls, and as soon as `options.signal` aborts. */
  uploadObject(upload: MediaUpload, options: TransferOptions): Promise<void>;
  generateObjectKey(): string;
  /** Keeps a cleanup from running between the write of an outgoing file and the enqueueing of its message. */
  runExclusively<T>(task: () => Promise<T> | T): Promise<T>;
}

/** The attachments of favorites and notes. */
export async function listRetainedAttachments({
  attachmentSources,
}: Pick<MediaContext, 'attachmentSources'>): Promise<Attachment[]> {
  return (await Promise.all(attachmentSources.map((listAttachments) => listAttachments()))).flat();
}

// The local copies of attachments: automatic and requested downloads, thumbnails, Save and Share.
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { AppError } from '../../domain/common/errors';
import { hasAttachment, isPreviewCropped, toMediaItem } from '../../domain/media/mediaItems';
import type { RecordState } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { FileExporter, FileState, MediaItem } from '../../types/media';
import { sanitizeFileName } from '../../utils/fileNames';
import type { Downloads } from './downloads';
import { getAttachmentPath, getExportPath, getMediaClearedKey, getThumbnailPath } from './filePaths';
import { createThumbnailImage, needsThumbnail, toInlinePreviewUri } from './imageProcessing';
import { listRetainedAttachments, type MediaContext } from './mediaContext';

export interface AttachmentFiles {
  /** A conversation's stored and unsent attachments, oldest first; without `conversationId`, those of Favorites. */
  listMediaItems(conversationId: string | undefined): Promise<MediaItem[]>;
  /** Notifies of changes to the results of `getAttachmentState` and `getPreviewUri`. */
  fileStates: ReadonlyStore<RecordState<FileState>>;
  /** `undefined` until `loadAttachment` has looked at the disk. */
  getAttachmentState(item: MediaItem): FileState | undefined;
  /** Finds the local file. On Wi-Fi, also downloads an image that the user has not cleared. Never rejects. */
  loadAttachment(item: MediaItem): Promise<void>;
  /** Finds the local file, but neither downloads it nor counts as a use. Never rejects. */
  findAttachment(item: MediaItem): Promise<unknown>;
  downloadAttachment(item: MediaItem): Promise<void>;
  cancelDownload(item: MediaItem): void;
  /** The image for a list: the thumbnail of a large photo, once `loadPreview` has made it, or else the file itself. */
  getPreviewUri(item: MediaItem): string | undefined;
  /** Like `getPreviewUri`, but never a cropped thumbnail. */
  getUncroppedUri(item: MediaItem): string | undefined;
  /** The placeholder or poster that the message carries. */
  getInlinePreviewUri(item: MediaItem): string | undefined;
  loadPreview(item: MediaItem): Promise<void>;
  exportAttachment(item: MediaItem, exportFile: FileExporter): Promise<void>;
}

function usesThumbnail(state: FileState | undefined): boolean {
  return state?.status === 'stored' && state.imageHeader !== undefined && needsThumbnail(state.imageHeader);
}

export function createAttachmentFiles(context: MediaContext, downloads: Downloads): AttachmentFiles {
  const { core, device, files, messaging, preferences, runExclusively } = context;
  const getAttachmentState = (item: MediaItem): FileState | undefined => files.getFileState(getAttachmentPath(item));

  function downloadAttachment(item: MediaItem): Promise<void> {
    const { objectKey, bytes } = item.attachment;
    preferences.recordUse(objectKey);
    return downloads.downloadObject({ objectKey, path: getAttachmentPath(item), minBytes: bytes, maxBytes: bytes });
  }

  async function shouldDownloadAutomatically(item: MediaItem): Promise<boolean> {
    const { kind, conversationId, serverAt } = item;
    const isOnWifi = core.connection.isOnline() && device.networkStatus.getState().isOnWifi;
    if (kind !== 'image' || !isOnWifi || getAttachmentState(item)?.status === 'cleared') return false;
    if (!preferences.storageSettings.getState().downloadsAutomatically) return false;
    if (!conversationId || !serverAt) return true;
    if (preferences.wasCleared(item.attachment.objectKey)) return false;
    return serverAt > ((await core.storage.readValue<number>(getMediaClearedKey(conversationId))) ?? 0);
  }

  async function storeThumbnail(item: MediaItem): Promise<void> {
    if (await files.openFile(getThumbnailPath(item))) return;
    const content = await files.openFile(getAttachmentPath(item));
    const thumbnail = content && (await createThumbnailImage(device, content, item.attachment.mime));
    if (thumbnail) await files.writeFile(getThumbnailPath(item), thumbnail.bytes);
  }

  function getPreviewUri(item: MediaItem, allowsThumbnail = true): string | undefined {
    const original = getAttachmentState(item);
    if (original?.status !== 'stored' || !original.imageHeader) return undefined;
    const preview = allowsThumbnail && usesThumbnail(original) ? files.getFileState(getThumbnailPath(item)) : original;
    return preview && (preview.status === 'stored' ? preview : original).uri;
  }

  async function listMediaItems(conversationId: string | undefined): Promise<MediaItem[]> {
    if (!conversationId) return uniqBy(await listRetainedAttachments(context), ({ id }) => id).map(toMediaItem);
    return (await messaging.repository.readStoredMessages(conversationId)).filter(hasAttachment);
  }

  return {
    listMediaItems,
    fileStates: files.states,
    getAttachmentState,
    downloadAttachment,
    cancelDownload: (item) => downloads.cancelDownloads((path) => path === getAttachmentPath(item)),
    async loadAttachment(item) {
      const path = getAttachmentPath(item);
      try {
        if (getAttachmentState(item)?.status === 'downloading') return;
        // A file or a video is used when it is opened, and not when its card is shown.
        if (await files.openFile(path))
          return item.kind === 'file' ? undefined : preferences.recordUse(item.attachment.objectKey);
        if (await shouldDownloadAutomatically(item)) await downloadAttachment(item);
        else if (!getAttachmentState(item)) files.setFileState(path, { status: 'missing' });
      } catch (error) {
        files.setFileState(path, { status: 'failed', error });
      }
    },
    findAttachment: (item) =>
      files.openFile(getAttachmentPath(item)).catch((error: unknown) => core.reportError('Opening a file', error)),
    getPreviewUri: (item) => getPreviewUri(item),
    getUncroppedUri: (item) => getPreviewUri(item, !isPreviewCropped(item.attachment)),
    getInlinePreviewUri: ({ attachment }) => toInlinePreviewUri(attachment.preview),
    async loadPreview(item) {
      const path = getThumbnailPath(item);
      if (!usesThumbnail(getAttachmentState(item)) || (await files.openFile(path))) return;
      await runExclusively(() => storeThumbnail(item)).catch((error: unknown) =>
        files.setFileState(path, { status: 'failed', error }),
      );
    },
    async exportAttachment(item, exportFile) {
      const { mime, objectKey } = item.attachment;
      const fileName = sanitizeFileName(item.attachment.fileName);
      const content = await files.openFile(getAttachmentPath(item));
      if (!content) throw new AppError('media.errors.notFound', `objectKey ${objectKey} has no local file`);
      preferences.recordUse(objectKey);
      // The receiving app may read a copy after the share sheet closes, so each copy stays until the next export.
      await files.removeFiles(['exports']);
      await exportFile({ content, fileName, mime }, files.toStorePath(getExportPath(fileName)));
    },
  };
}

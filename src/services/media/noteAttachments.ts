// Stores and uploads the attachments that belong to no message: those of notes, and files added to Favorites.
import { hasErrorReason } from '../../domain/common/errors';
import { toMediaItem } from '../../domain/media/mediaItems';
import { isObjectOwner } from '../../domain/media/mediaLimits';
import type { Attachment } from '../../domain/message/message';
import type { AttachmentListUploader, IncomingFile } from '../../types/media';
import { getAttachmentPath } from './filePaths';
import type { MediaContext } from './mediaContext';
import { detectOutgoingKind, storeOutgoingFile } from './outgoingFiles';
import { toAppError } from './transfers';

/** Covers the time until a note refers to a new file, and a cut and paste of it. */
const NEW_FILE_RETENTION_MS = 600_000;

export interface NoteAttachments {
  /** Copies a file into the account's directory. An image that the device can decode loses its metadata and gets dimensions. */
  storeAttachment(file: IncomingFile): Promise<Attachment>;
  uploadAttachments: AttachmentListUploader;
}

export function createNoteAttachments(context: MediaContext): NoteAttachments {
  const { core, device, files, runExclusively } = context;
  const uploadedKeys = new Set<string>();
  const expiryTimes = new Map<Attachment, number>();
  context.attachmentSources.push(async () =>
    [...expiryTimes].flatMap(([attachment, time]) => (time > performance.now() ? attachment : [])),
  );

  async function storeBlob(file: IncomingFile & { content: Blob }): Promise<Attachment> {
    const kind = detectOutgoingKind(file) === 'image' ? 'image' : 'file';
    // Every save of a note writes all its attachments, so they carry no preview.
    const { preview, ...attachment } = await storeOutgoingFile(context, { ...file, kind }).catch((error: unknown) => {
      const isRefusedImage =
        hasErrorReason(error, 'media.errors.imageTooLarge') || hasErrorReason(error, 'media.errors.undecodable');
      if (isRefusedImage && file.acceptsOriginal) return storeOutgoingFile(context, { ...file, kind: 'file' });
      throw toAppError(error, 'media.errors.unreadable');
    });
    expiryTimes.set(attachment, performance.now() + NEW_FILE_RETENTION_MS);
    return attachment;
  }

  return {
    storeAttachment: ({ content, ...file }) =>
      runExclusively(async () => {
        if ('size' in content) return storeBlob({ ...file, content }).finally(() => device.releasePickedFile(content));
        return files.withTemporaryFile({ bytes: content, mime: file.mime }, (copy) =>
          storeBlob({ ...file, content: copy }),
        );
      }),
    async uploadAttachments(attachments, signal) {
      for (const item of attachments.map(toMediaItem)) {
        const { objectKey } = item.attachment;
        if (uploadedKeys.has(objectKey) || !isObjectOwner(core.userId, objectKey)) continue;
        // Without a local file, another of the user's devices has uploaded it.
        const content = await files.openFile(getAttachmentPath(item));
        if (content)
          await context.uploadObject({ objectKey, kind: item.kind, content }, { signal, onProgress: () => undefined });
        uploadedKeys.add(objectKey);
      }
    },
  };
}

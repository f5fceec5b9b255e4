// Checks a file against the limits and copies it into the account's directory as a new attachment.
import { AppError } from '../../domain/common/errors';
import { assertMediaSize } from '../../domain/media/mediaLimits';
import type { Attachment, AttachmentKind } from '../../domain/message/message';
import type { NamedFile } from '../../types/media';
import { parseImageHeader } from '../../utils/imageHeader';
import { applyBytePatches, planVideoCleanup } from '../../utils/videoMetadata';
import { getAttachmentPath, getExtension, getThumbnailPath } from './filePaths';
import {
  createInlinePreview,
  createThumbnailImage,
  needsThumbnail,
  PLACEHOLDER_SIDE,
  POSTER_SIDE,
  prepareImage,
} from './imageProcessing';
import type { MediaContext } from './mediaContext';

/** firestore.rules has the same cap. */
const MAX_DURATION_MS = 86_400_000;

/** A `video` becomes a message of kind `file`. */
export type OutgoingKind = AttachmentKind | 'video';

type FileStorer = (context: MediaContext, file: NamedFile, attachment: Attachment) => Promise<Attachment>;

/** SVG is a document format that can hold scripts, so it is always a file. Windows gives a HEIC file no type. */
export function detectOutgoingKind({ mime, fileName }: Omit<NamedFile, 'content'>): 'image' | 'video' | 'file' {
  if (/^image\/(?!svg)/.test(mime) || /\.hei[cf]$/i.test(fileName)) return 'image';
  return /^video\/(?!mp2t|vnd)/.test(mime) ? 'video' : 'file';
}

function rejectAsUnplayable(cause: unknown): never {
  throw new AppError('media.errors.unplayable', `Reading the video failed: ${cause}`);
}

/** Describes the stored copy, since that is what recipients get. Removes it if `describeCopy` rejects. */
async function inspectStoredCopy(
  { files }: MediaContext,
  path: string,
  describeCopy: (content: Blob) => Promise<Attachment>,
): Promise<Attachment> {
  try {
    return await describeCopy((await files.openFile(path))!);
  } catch (error) {
    await files.removeFiles([path]);
    throw error;
  }
}

const storeImage: FileStorer = async (context, file, source) => {
  const { device, files } = context;
  assertMediaSize('image', source.bytes);
  const { bytes, mime } = await prepareImage(device, file, files.withTemporaryFile);
  // A converted image can be larger than its source.
  assertMediaSize('image', bytes.length);
  const fileName = mime === file.mime ? file.fileName : file.fileName.replace(/\.\w+$/, '') + getExtension(mime);
  const attachment = { ...source, fileName, mime, bytes: bytes.length };
  const path = getAttachmentPath({ kind: 'image', attachment });
  const header = parseImageHeader(bytes);
  const createPlaceholder = (content: Blob) => createInlinePreview(device, content, PLACEHOLDER_SIDE);
  await files.writeFile(path, bytes);
  return inspectStoredCopy(context, path, async (content) => {
    const thumbnail = header && needsThumbnail(header) ? await createThumbnailImage(device, content, mime) : undefined;
    const placeholder = await (thumbnail
      ? files.withTemporaryFile(thumbnail, createPlaceholder)
      : createPlaceholder(content));
    const image = { ...attachment, ...(thumbnail ?? placeholder).sourceSize, preview: placeholder.preview };
    if (thumbnail) await files.writeFile(getThumbnailPath({ attachment: image }), thumbnail.bytes);
    return image;
  });
};

const storeVideo: FileStorer = async (context, { content }, source) => {
  const { core, device, files } = context;
  const { fileStore } = core.adapters;
  const readRange = (offset: number, length: number) => fileStore.readRange(content, offset, length);
  const { mime, patches } = await planVideoCleanup(readRange, content.size).catch(rejectAsUnplayable);
  // The path depends only on the presence of `video`.
  const attachment = { ...source, mime, video: { width: 1, height: 1 } };
  const path = getAttachmentPath({ kind: 'file', attachment });
  let copiedBytes = 0;
  await files.createFile(path, (storePath) =>
    fileStore.writeChunks(storePath, (writeChunk) =>
      fileStore.readChunks(content, (chunk) => {
        applyBytePatches(chunk, copiedBytes, patches);
        copiedBytes += chunk.length;
        return writeChunk(chunk);
      }),
    ),
  );
  return inspectStoredCopy(context, path, async (copy) => {
    const { durationMs, frame } = await device.readVideo(copy).catch(rejectAsUnplayable);
    const { preview, sourceSize } = await createInlinePreview(device, frame, POSTER_SIDE)
      .catch(rejectAsUnplayable)
      .finally(() => device.releasePickedFile(frame));
    return {
      ...attachment,
      video: sourceSize,
      preview,
      durationMs: Math.min(MAX_DURATION_MS, Math.round(durationMs) || 0),
    };
  });
};

/** Must run under `runExclusively`, together with what makes the attachment referenced. */
export async function storeOutgoingFile(
  context: MediaContext,
  file: NamedFile & { kind: OutgoingKind },
): Promise<Attachment> {
  const { kind, content, fileName, mime } = file;
  assertMediaSize('file', content.size);
  const attachment: Attachment = {
    id: context.core.adapters.generateId(),
    objectKey: context.generateObjectKey(),
    fileName,
    mime: mime || 'application/octet-stream',
    bytes: content.size,
  };
  if (kind === 'image') return storeImage(context, file, attachment);
  if (kind === 'video') return storeVideo(context, file, attachment);
  await context.files.writeFile(getAttachmentPath({ kind, attachment }), content);
  return attachment;
}

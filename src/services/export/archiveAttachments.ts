// The attachments of an export: their paths, and copying each into an archive from the device or the server.
import { hasErrorReason } from '../../domain/common/errors';
import type { MediaItem, ProgressListener } from '../../types/media';
import { sanitizeFileName } from '../../utils/fileNames';
import { runWorkerPool } from '../../utils/scheduling';
import type { AccountClient } from '../account/accountClient';
import type { ArchiveFiles, OpenedAttachment } from '../media/archiveFiles';
import { allocateFileName, createNameAllocator } from './entryNames';
import type { AttachmentLinker } from './exportFormat';
import type { ZipWriter } from './zipArchive';

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** Each attempt at a silent server takes 30 s, so after this many failures in a row only local files are read. */
const MAX_FAILURE_COUNT = 8;

export interface ArchiveCapacity {
  maxBytes: number;
  maxFileCount: number;
}

export interface ArchiveAttachments {
  /** For the files in `sourceDirectory`. An attachment that several of them show is stored once, with the first. */
  createLinker(sourceDirectory: string, attachmentDirectory: string): AttachmentLinker;
  hasPendingFiles(): boolean;
  /** Writes pending attachments until `capacity` is used, and at least one. */
  writePendingFiles(zip: ZipWriter, capacity: ArchiveCapacity): Promise<void>;
  missingPaths: string[];
  totals: { fileCount: number; bytes: number };
}

/** `onProgress` gets a fraction from 0 to 1. */
export function createArchiveAttachments(
  { adapters: { fileStore }, reportError }: AccountClient,
  library: ArchiveFiles,
  signal: AbortSignal,
  onProgress: ProgressListener,
): ArchiveAttachments {
  const pathsByKey = new Map<string, string>();
  const pendingFiles: { path: string; item: MediaItem }[] = [];
  const missingPaths: string[] = [];
  const totals = { fileCount: 0, bytes: 0 };
  const progress = { expectedBytes: 1, handledBytes: 0 };
  let failureCount = 0;
  const addProgress = (bytes: number): void => onProgress((progress.handledBytes += bytes) / progress.expectedBytes);

  async function openFile(item: MediaItem): Promise<OpenedAttachment | null> {
    const localFile = await library.openStoredAttachment(item);
    if (localFile || failureCount >= MAX_FAILURE_COUNT || signal.aborted) return localFile;
    try {
      const file = await library.downloadTemporaryCopy(item, signal);
      failureCount = 0;
      return file;
    } catch (error) {
      if (signal.aborted || hasErrorReason(error, 'media.errors.storageFull')) throw error;
      if (hasErrorReason(error, 'media.errors.notFound')) return null;
      if (failureCount++ === 0) reportError('Downloading an attachment for an export', error);
      return null;
    }
  }

  async function writeFile(zip: ZipWriter, path: string, item: MediaItem): Promise<void> {
    const file = await openFile(item);
    if (!file) {
      missingPaths.push(path);
      return addProgress(item.attachment.bytes);
    }
    totals.fileCount++;
    totals.bytes += file.content.size;
    await zip
      .addStream(path, (writeChunk) =>
        fileStore.readChunks(file.content, (chunk) => {
          addProgress(chunk.length);
          return writeChunk(chunk);
        }),
      )
      .finally(file.releaseContent);
  }

  return {
    missingPaths,
    totals,
    hasPendingFiles: () => pendingFiles.length > 0,
    createLinker(sourceDirectory, attachmentDirectory) {
      const allocateName = createNameAllocator();
      return ({ id, kind, attachment: { preview, ...attachment } }) => {
        let path = pathsByKey.get(attachment.objectKey);
        if (!path) {
          const fileName = allocateFileName(allocateName, sanitizeFileName(attachment.fileName));
          path = `${sourceDirectory}${attachmentDirectory}${fileName}`;
          pathsByKey.set(attachment.objectKey, path);
          pendingFiles.push({ path, item: { id, kind, attachment } });
          progress.expectedBytes += attachment.bytes;
        }
        if (path.startsWith(sourceDirectory)) return path.slice(sourceDirectory.length);
        return sourceDirectory.replace(/[^/]+/g, '..') + path;
      };
    },
    async writePendingFiles(zip, { maxBytes, maxFileCount }) {
      let byteCount = 0;
      const overflowIndex = pendingFiles.findIndex(
        ({ item }, index) => (byteCount += item.attachment.bytes) > maxBytes || index === maxFileCount,
      );
      const files = pendingFiles.splice(0, overflowIndex < 0 ? Infinity : overflowIndex || 1);
      await runWorkerPool(files, CONCURRENT_DOWNLOAD_COUNT, ({ path, item }) => writeFile(zip, path, item), signal);
    },
  };
}

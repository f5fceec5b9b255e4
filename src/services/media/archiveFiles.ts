// The files of an account export: its archives, and the attachments that it reads.
import { AppError } from '../../domain/common/errors';
import type { ChunkProducer, FileExporter, MediaItem } from '../../types/media';
import type { Downloads } from './downloads';
import { getAttachmentPath, getExportPath } from './filePaths';
import type { MediaContext } from './mediaContext';

export interface OpenedAttachment {
  content: Blob;
  /** Removes the content if it was downloaded for this read. */
  releaseContent(): Promise<void>;
}

export interface ArchiveFiles {
  openStoredAttachment(item: MediaItem): Promise<OpenedAttachment | null>;
  /** No chat shows this copy. */
  downloadTemporaryCopy(item: MediaItem, signal: AbortSignal): Promise<OpenedAttachment>;
  writeArchive(fileName: string, produceChunks: ChunkProducer): Promise<void>;
  exportArchive(fileName: string, exportFile: FileExporter): Promise<void>;
  removeArchives(): Promise<void>;
}

export function createArchiveFiles({ core, files, runExclusively }: MediaContext, downloads: Downloads): ArchiveFiles {
  const { fileStore, generateId } = core.adapters;
  const removeArchives = (): Promise<void> => runExclusively(() => files.removeFiles(['archives']));
  core.runInBackground('Removing the archives of an earlier run', removeArchives());

  return {
    removeArchives,
    async openStoredAttachment(item) {
      const content = await fileStore.openFile(files.toStorePath(getAttachmentPath(item)));
      return content && { content, releaseContent: async () => undefined };
    },
    async downloadTemporaryCopy({ attachment: { objectKey, bytes } }, signal) {
      const path = `archives/${generateId()}`;
      await downloads.transferObject(
        { objectKey, path, minBytes: bytes, maxBytes: bytes },
        { signal, onProgress: () => undefined },
      );
      return { content: (await files.openFile(path))!, releaseContent: () => files.removeFiles([path]) };
    },
    writeArchive: (fileName, produceChunks) =>
      files.createFile(`archives/${fileName}`, (storePath) => fileStore.writeChunks(storePath, produceChunks)),
    async exportArchive(fileName, exportFile) {
      const content = await files.openFile(`archives/${fileName}`);
      if (!content) throw new AppError('media.errors.notFound', `Archive ${fileName} has been removed`);
      await files.removeFiles(['exports']);
      await exportFile({ content, fileName, mime: 'application/zip' }, files.toStorePath(getExportPath(fileName)));
    },
  };
}

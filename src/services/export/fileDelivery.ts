// Passes a file that the app has generated to the system.
import { AppError } from '../../domain/common/errors';
import type { FileExporter } from '../../types/media';
import type { AccountCore } from '../account/accountCore';
import { trackFileOperation } from '../media/fileOperations';
import type { DirectoryName } from '../media/filePaths';

const EXPORT_DIRECTORY: DirectoryName = 'exports';

/** The stored copy is cache: the next export, Clear cache and sign-out each remove it. */
export async function deliverFile(
  { adapters: { fileStore }, userId }: AccountCore,
  { fileName, bytes }: { fileName: string; bytes: Uint8Array<ArrayBuffer> },
  exportFile: FileExporter,
  mime = 'application/zip',
): Promise<void> {
  const directory = `${userId}/${EXPORT_DIRECTORY}`;
  const path = `${directory}/content.bin`;
  async function storeContent(): Promise<Blob> {
    await fileStore.removeEntry(directory);
    await fileStore.writeFile(path, bytes);
    return (await fileStore.openFile(path))!;
  }
  const content = await trackFileOperation(fileStore, storeContent()).catch((error: unknown) => {
    if (error instanceof AppError) throw error;
    throw new AppError('account.errors.exportNotStored', `Writing ${path} failed: ${error}`);
  });
  await exportFile({ content, fileName, mime }, `${directory}/${fileName}`);
}

// The running writes of each FileStore. A wipe waits for them, since one that ended later would leave an orphaned file.
import type { Adapters } from '../../types/adapters';
import type { FileStore } from '../../types/media';

const pendingOperations = new WeakMap<FileStore, Promise<unknown>>();

export function trackFileOperation<T>(fileStore: FileStore, operation: Promise<T>): Promise<T> {
  const allSettled = Promise.allSettled([pendingOperations.get(fileStore), operation]);
  pendingOperations.set(
    fileStore,
    allSettled.then(() => undefined),
  );
  return operation;
}

/** Private windows of Firefox and Safari deny the file system; they hold no files, and text chat must still work. */
export function listEntryNames({ fileStore }: Adapters, directory: string): Promise<string[]> {
  return fileStore.listNames(directory).catch(() => []);
}

export async function wipeAccountFiles(adapters: Adapters, retainedUserId: string | null): Promise<void> {
  await pendingOperations.get(adapters.fileStore);
  const userIds = (await listEntryNames(adapters, '')).filter((userId) => userId !== retainedUserId);
  await Promise.all(userIds.map(adapters.fileStore.removeEntry));
  adapters.fileStore.removeTemporaryFiles?.();
}

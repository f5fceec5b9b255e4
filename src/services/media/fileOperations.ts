// The running writes of each FileStore. A wipe waits for them, since one that ended later would leave an orphaned file.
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

export async function waitForFileOperations(fileStore: FileStore): Promise<void> {
  await pendingOperations.get(fileStore);
}

// Measures local storage and removes files: on request, and when nothing references them any more.
import { partition } from 'es-toolkit/array/partition';
import { hasAttachment } from '../../domain/media/mediaItems';
import { isObjectOwner } from '../../domain/media/mediaLimits';
import { isClearedWithChats } from '../../domain/media/storedMedia';
import type { Unsubscribe } from '../../types/backend';
import type { StorageUsage } from '../../types/media';
import type { Downloads } from './downloads';
import { getMediaClearedKey, getObjectName, isAttachmentPath, parseObjectName } from './filePaths';
import type { StoredFile } from './fileSizes';
import type { MediaContext } from './mediaContext';
import { measureOtherRows, readInventory, type ObjectReferences, type StorageInventory } from './storageInventory';
import { getFileReferences, isClearableCache, summarizeUsage } from './storageUsage';

export interface StorageManager {
  /** Sums the stored rows and files. */
  measureUsage(): Promise<StorageUsage>;
  /** Starts the next `measureUsage` early, while its screen loads. A change meanwhile discards the result. */
  preloadUsage(): void;
  /** Reports that the result of `measureUsage` may have changed. */
  subscribeToUsage(listener: () => void): Unsubscribe;
  /** `isClearedWithChats` selects the files. */
  clearMedia(conversationIds: string[], includesShared?: boolean): Promise<void>;
  /** The images among them no longer download automatically. */
  clearObjects(objectKeys: string[]): Promise<void>;
  /** Every removal of a referenced file goes through this, which skips those with a `retentionReason`. Resolves to the matching keys. */
  removeDownloads(matchesObject: (references: ObjectReferences) => boolean): Promise<string[]>;
  clearCacheFiles(): Promise<void>;
  removeUnreferencedFiles(): Promise<unknown>;
  /** Withdraws an unsent message, and removes its file and its object. */
  cancelUpload(messageId: string): Promise<void>;
}

export function createStorageManager(context: MediaContext, downloads: Downloads): StorageManager {
  const { core, files, messaging, favorites, preferences, runExclusively } = context;

  /** Resolves to the inventory of what remains. */
  async function removeMatchingFiles(
    inventory: StorageInventory,
    matchesFile: (file: StoredFile) => boolean,
  ): Promise<StorageInventory> {
    if (!inventory.files.some(matchesFile)) return inventory;
    // An export copy does not name its source, so it is removed with any other file.
    const [removedFiles, remainingFiles] = partition(
      inventory.files,
      (file) => matchesFile(file) || file.directory === 'exports',
    );
    await files.removeFiles(removedFiles.map(({ path }) => path));
    return { ...inventory, files: remainingFiles };
  }

  /** Runs `task` on a current inventory, after removing the unreferenced files from it. */
  function withInventory<T>(task: (inventory: StorageInventory) => T | Promise<T>): Promise<T> {
    return runExclusively(async () => {
      const initialStates = files.states.getState().records;
      const inventory = await readInventory(context);
      function isUnreferenced(path: string): boolean {
        if (path.startsWith('partial/')) return !files.isBeingWritten(path);
        // A path that came into use during the read may belong to a message that the read missed.
        const isNewlyUsed = !initialStates.has(path) && files.getFileState(path) !== undefined;
        return isAttachmentPath(path) && !isNewlyUsed && !inventory.references.has(parseObjectName(path));
      }
      downloads.cancelDownloads(isUnreferenced);
      return task(await removeMatchingFiles(inventory, ({ path }) => isUnreferenced(path)));
    });
  }

  const removeDownloads: StorageManager['removeDownloads'] = (matchesObject) =>
    withInventory(async (inventory) => {
      const matches = new Set(
        [...inventory.references.values()].filter((entry) => !entry.retentionReason && matchesObject(entry)),
      );
      const matchesPath = (path: string): boolean => matches.has(getFileReferences(inventory, { path })!);
      downloads.cancelDownloads(matchesPath);
      await removeMatchingFiles(inventory, ({ path }) => matchesPath(path));
      return [...matches].map(({ objectKey }) => objectKey);
    });

  function subscribeToUsage(listener: () => void): Unsubscribe {
    const subscriptions = [
      files.subscribeToChanges(listener),
      messaging.repository.subscribeToMessages(listener),
      favorites.documents.subscribe(listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  let preload: { usage: Promise<StorageUsage>; unsubscribe: Unsubscribe } | undefined;

  function takePreloadedUsage(): Promise<StorageUsage> | undefined {
    const usage = preload?.usage;
    preload?.unsubscribe();
    preload = undefined;
    return usage;
  }

  async function computeUsage(): Promise<StorageUsage> {
    const inventory = withInventory((result) => result);
    // Opening a directory takes a round trip, which would wait behind the parsing of rows. So the rows start
    // once a small directory is listed, and are parsed while the system lists the large ones.
    const otherRowBytes = files.listFiles(['partial']).then(() => measureOtherRows(context));
    return summarizeUsage(...(await Promise.all([inventory, otherRowBytes])));
  }

  return {
    removeDownloads,
    subscribeToUsage,
    measureUsage: () => takePreloadedUsage() ?? computeUsage(),
    preloadUsage() {
      void takePreloadedUsage();
      preload = { usage: computeUsage(), unsubscribe: subscribeToUsage(takePreloadedUsage) };
      core.runInBackground('Measuring storage', preload.usage);
    },
    removeUnreferencedFiles: () =>
      withInventory(({ references }) =>
        preferences.removeUseRecords((objectKey) => !references.has(getObjectName(objectKey))),
      ),
    async clearCacheFiles() {
      await withInventory((inventory) => removeMatchingFiles(inventory, isClearableCache));
    },
    async clearMedia(conversationIds, includesShared) {
      void core.storage.writeRows(
        conversationIds.map((id) => [getMediaClearedKey(id), messaging.getNewestMessage(id)?.serverAt ?? 0]),
      );
      preferences.recordClearing(
        await removeDownloads((entry) => isClearedWithChats(entry, conversationIds, includesShared)),
      );
    },
    async clearObjects(objectKeys) {
      const clearedKeys = new Set(objectKeys);
      preferences.recordClearing(await removeDownloads(({ objectKey }) => clearedKeys.has(objectKey)));
    },
    async cancelUpload(messageId) {
      const message = messaging.repository.listUnsentMessages().find(({ id }) => id === messageId);
      if (!message || message.state === 'sent' || !hasAttachment(message)) return;
      const { objectKey } = message.attachment;
      messaging.hideMessage(message);
      const isReferenced = await withInventory(({ references }) => references.has(getObjectName(objectKey)));
      if (isReferenced || !isObjectOwner(core.userId, objectKey)) return;
      // If this fails, the server's scheduled cleanup deletes the object.
      await context
        .connectToStore()
        .then((store) => store.remove(objectKey))
        .catch(() => undefined);
    },
  };
}

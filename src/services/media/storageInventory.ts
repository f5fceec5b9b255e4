// Measures what an account stores on the device, and finds which chats and favorites use each file.
import { partition } from 'es-toolkit/array/partition';
import { hasAttachment } from '../../domain/media/mediaItems';
import type { StoredMedia } from '../../domain/media/storedMedia';
import { isPageRow } from '../messaging/history/pageRows';
import { measureRowBytes } from '../storage/accountStorage';
import { DIRECTORY_CATEGORIES, getObjectName, type DirectoryName } from './filePaths';
import type { StoredFile } from './fileSizes';
import { listRetainedAttachments, type MediaContext } from './mediaContext';

export type ObjectReferences = Omit<StoredMedia, 'bytes'>;

export interface StorageInventory {
  files: StoredFile[];
  /** By object name. */
  references: Map<string, ObjectReferences>;
  /** The size of the message pages, by conversation id. */
  pageBytes: Map<string, number>;
}

/** Must run under `runExclusively`. */
export async function readInventory({
  files,
  messaging: { repository, chatList },
  attachmentSources,
}: MediaContext): Promise<StorageInventory> {
  const references = new Map<string, ObjectReferences>();
  const pageBytes = new Map<string, number>();

  function addReference(objectKey: string, conversationId?: string): ObjectReferences {
    const objectName = getObjectName(objectKey);
    const entry = references.get(objectName) ?? { objectKey, conversationIds: [] };
    references.set(objectName, entry);
    if (conversationId && !entry.conversationIds.includes(conversationId)) entry.conversationIds.push(conversationId);
    return entry;
  }

  // A reference moves from the outbox to a page to a favorite. Reading in that order cannot miss one that is moving.
  for (const { attachment, conversationId, state } of repository.listUnsentMessages().filter(hasAttachment))
    addReference(attachment.objectKey, conversationId).retentionReason ??= state === 'sent' ? undefined : 'unsent';
  const [storedFiles, pages] = await Promise.all([
    files.listFiles(Object.keys(DIRECTORY_CATEGORIES) as DirectoryName[]),
    repository.readStatistics(),
  ]);
  const { chats } = chatList.getState();
  for (const { conversationId, bytes, attachments } of pages) {
    pageBytes.set(conversationId, (pageBytes.get(conversationId) ?? 0) + bytes);
    for (const { objectKey, id, serverAt } of attachments) {
      const entry = addReference(objectKey, conversationId);
      if (!entry.message || serverAt > entry.message.serverAt) entry.message = { conversationId, id, serverAt };
      // The list lacks a chat until its tables have synced.
      if (chats.get(conversationId)?.isRemovedGroup ?? true) entry.retentionReason ??= 'onlyCopy';
    }
  }
  for (const { objectKey } of await listRetainedAttachments({ attachmentSources }))
    addReference(objectKey).retentionReason = 'favorite';
  return { files: storedFiles, references, pageBytes };
}

/** The size of the rows that `StorageInventory.pageBytes` does not count. */
export async function measureOtherRows({
  core: { storage, tables: registeredTables },
  favorites,
}: MediaContext): Promise<number> {
  const [keys] = await Promise.all([storage.listKeys(), favorites.loadFavorites()]);
  const loadedTables = registeredTables.map(({ table }) => table);
  const getRows = async (keyPrefix: string): Promise<Iterable<[string, string]>> =>
    loadedTables.find(({ name }) => name === keyPrefix)?.serializeRows() ?? storage.readRows(keyPrefix);
  // A chat's index shares its key prefix with its pages, so it is read singly.
  const [indexKeys, tableKeys] = partition(
    [...keys].filter((key) => !isPageRow(key)),
    (key) => key.endsWith('/index'),
  );
  const keyPrefixes = new Set(tableKeys.map((key) => key.split('/', 1)[0]!));
  const [indexRows, tables] = await Promise.all([
    Promise.all(indexKeys.map(async (key) => [key, await storage.readRow(key)] as const)),
    Promise.all([...keyPrefixes].map(getRows)),
  ]);
  return measureRowBytes([...new Map([...indexRows, ...tables.flatMap((rows) => [...rows])])]);
}

// Reads everything that an account stores on the device, and finds which chats and favorites use each file.
import { sumBy } from 'es-toolkit/math';
import type { ServerMessage } from '../../types/message';
import { isMessageVisible } from '../messaging/chatTables';
import { getPageKeyPrefix } from '../messaging/messagePageStore';
import { DIRECTORY_CATEGORIES, getObjectName, type DirectoryName } from './filePaths';
import type { StoredFile } from './localFiles';
import type { MediaContext } from './mediaContext';

export interface ObjectReferences {
  /** The chats that show the object. It counts towards the first, unless it is a favorite. */
  conversationIds: Set<string>;
  isUnsent?: boolean;
  isFavorite?: boolean;
}

export interface StorageInventory {
  files: StoredFile[];
  /** By object name. */
  references: Map<string, ObjectReferences>;
  rowBytes: number;
  /** The part of `rowBytes` in message pages, by conversation id. */
  pageBytes: Map<string, number>;
}

/** Must run under `runExclusively`. */
export async function readInventory({ core, files, messaging, favorites }: MediaContext): Promise<StorageInventory> {
  const encoder = new TextEncoder();
  const references = new Map<string, ObjectReferences>();
  const pageBytes = new Map<string, number>();

  function addReference(objectKey: string, conversationId?: string): ObjectReferences {
    const objectName = getObjectName(objectKey);
    const entry = references.get(objectName) ?? { conversationIds: new Set() };
    references.set(objectName, entry);
    if (conversationId) entry.conversationIds.add(conversationId);
    return entry;
  }

  function addRow([key, json]: [string, string]): number {
    const bytes = key.length + encoder.encode(json).length;
    const conversationId = key.split('/')[1] ?? '';
    if (!key.startsWith(getPageKeyPrefix(conversationId))) return bytes;
    pageBytes.set(conversationId, (pageBytes.get(conversationId) ?? 0) + bytes);
    const messages = json.includes('"objectKey"') ? (JSON.parse(json) as ServerMessage[]) : [];
    for (const message of messages) {
      if (message.attachment && isMessageVisible(messaging.tables, message))
        addReference(message.attachment.objectKey, conversationId);
    }
    return bytes;
  }

  // A reference moves from the outbox to a page to a favorite. Reading in that order cannot miss one that is moving.
  for (const { attachment, conversationId, state } of messaging.tables.outbox.listRecords()) {
    if (attachment) addReference(attachment.objectKey, conversationId).isUnsent ||= state !== 'sent';
  }
  const [storedFiles, rowBytes] = await Promise.all([
    files.listFiles(Object.keys(DIRECTORY_CATEGORIES) as DirectoryName[]),
    core.storage.readRows('').then((rows) => sumBy([...rows], addRow)),
  ]);
  for (const { objectKey } of await favorites.listAttachments()) addReference(objectKey).isFavorite = true;
  return { files: storedFiles, references, rowBytes, pageBytes };
}

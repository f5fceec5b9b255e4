// Sums an inventory by category and by chat, and selects the files that each clearing action removes.
import { sum, sumBy } from 'es-toolkit/math';
import type { ChatUsage, StorageUsage } from '../../types/media';
import { DIRECTORY_CATEGORIES, isAttachmentPath, parseObjectName } from './filePaths';
import type { StoredFile } from './localFiles';
import type { ObjectReferences, StorageInventory } from './storageInventory';

export function getFileReferences({ references }: StorageInventory, file: StoredFile): ObjectReferences | undefined {
  return isAttachmentPath(file.path) ? references.get(parseObjectName(file.path)) : undefined;
}

function getOwningChatId(references: ObjectReferences | undefined): string | undefined {
  return references && !references.isFavorite ? [...references.conversationIds][0] : undefined;
}

export function isClearableMedia(references: ObjectReferences | undefined, conversationId: string): boolean {
  return getOwningChatId(references) === conversationId && !references!.isUnsent;
}

/** Every cleanup removes the abandoned partial files, so those that remain belong to running transfers. */
export function isClearableCache({ directory }: StoredFile): boolean {
  return DIRECTORY_CATEGORIES[directory] === 'cache' && directory !== 'partial';
}

export function summarizeUsage(inventory: StorageInventory, otherRowBytes: number): StorageUsage {
  const rowBytes = otherRowBytes + sum([...inventory.pageBytes.values()]);
  const categoryBytes = { messages: rowBytes, images: 0, files: 0, cache: 0 };
  const chats = new Map<string, ChatUsage>();

  function getChatUsage(conversationId: string): ChatUsage {
    if (!chats.has(conversationId)) {
      const bytes = inventory.pageBytes.get(conversationId) ?? 0;
      chats.set(conversationId, { conversationId, bytes, clearableHistoryBytes: bytes, clearableMediaBytes: 0 });
    }
    return chats.get(conversationId)!;
  }

  for (const conversationId of inventory.pageBytes.keys()) getChatUsage(conversationId);
  for (const file of inventory.files) {
    categoryBytes[DIRECTORY_CATEGORIES[file.directory]] += file.bytes;
    const references = getFileReferences(inventory, file);
    const conversationId = getOwningChatId(references);
    if (!conversationId) continue;
    const chat = getChatUsage(conversationId);
    chat.bytes += file.bytes;
    if (!isClearableMedia(references, conversationId)) continue;
    chat.clearableMediaBytes += file.bytes;
    if (references!.conversationIds.size === 1) chat.clearableHistoryBytes += file.bytes;
  }

  const totalBytes = sum(Object.values(categoryBytes));
  const chatList = [...chats.values()].sort((left, right) => right.bytes - left.bytes);
  return {
    totalBytes,
    categoryBytes,
    chats: chatList,
    otherBytes: totalBytes - sumBy(chatList, ({ bytes }) => bytes),
    clearableCacheBytes: sumBy(inventory.files.filter(isClearableCache), ({ bytes }) => bytes),
  };
}

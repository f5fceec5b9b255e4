// Sums an inventory by category and by chat.
import { sum } from 'es-toolkit/math/sum';
import { sumBytes, type StoredMedia } from '../../domain/media/storedMedia';
import type { ChatUsage, StorageUsage } from '../../types/media';
import { DIRECTORY_CATEGORIES, isAttachmentPath, parseObjectName } from './filePaths';
import type { StoredFile } from './fileSizes';
import type { ObjectReferences, StorageInventory } from './storageInventory';

export function getFileReferences(
  { references }: StorageInventory,
  file: { path: string },
): ObjectReferences | undefined {
  return isAttachmentPath(file.path) ? references.get(parseObjectName(file.path)) : undefined;
}

function listStoredMedia(inventory: StorageInventory): StoredMedia[] {
  const sizes = new Map<ObjectReferences, number>();
  for (const file of inventory.files) {
    const references = getFileReferences(inventory, file);
    if (references) sizes.set(references, (sizes.get(references) ?? 0) + file.bytes);
  }
  return [...sizes].map(([references, bytes]) => ({ ...references, bytes }));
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
      chats.set(conversationId, {
        conversationId,
        bytes,
        sharedBytes: 0,
        clearableHistoryBytes: bytes,
        clearableMediaBytes: 0,
      });
    }
    return chats.get(conversationId)!;
  }

  for (const conversationId of inventory.pageBytes.keys()) getChatUsage(conversationId);
  for (const { directory, bytes } of inventory.files) categoryBytes[DIRECTORY_CATEGORIES[directory]] += bytes;
  const media = listStoredMedia(inventory);
  let sharedBytes = 0;
  for (const { conversationIds, retentionReason, bytes } of media) {
    if (retentionReason === 'favorite') continue;
    if (conversationIds.length > 1) {
      sharedBytes += bytes;
      for (const conversationId of conversationIds) getChatUsage(conversationId).sharedBytes += bytes;
      continue;
    }
    const chat = getChatUsage(conversationIds[0]!);
    chat.bytes += bytes;
    if (!retentionReason) chat.clearableMediaBytes += bytes;
    if (retentionReason !== 'unsent') chat.clearableHistoryBytes += bytes;
  }

  const totalBytes = sum(Object.values(categoryBytes));
  const chatList = [...chats.values()].sort(
    (left, right) => right.bytes + right.sharedBytes - left.bytes - left.sharedBytes,
  );
  return {
    totalBytes,
    categoryBytes,
    chats: chatList,
    sharedBytes,
    otherBytes: totalBytes - sumBytes(chatList) - sharedBytes,
    media,
    clearableCacheBytes: sumBytes(inventory.files.filter(isClearableCache)),
    transientBytes: sumBytes(inventory.files.filter(({ directory }) => /partial|exports|archives/.test(directory))),
  };
}

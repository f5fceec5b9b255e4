// The attachments on a device, and which of them each clearing action may remove.
import { sumBy } from 'es-toolkit/math/sumBy';
import type { MessageReference } from '../message/message';

/** Why no clearing action removes a file. `onlyCopy`: the server no longer has its message. */
export type RetentionReason = 'unsent' | 'favorite' | 'onlyCopy';

export interface StoredMedia {
  objectKey: string;
  /** The file and its thumbnail. */
  bytes: number;
  conversationIds: string[];
  retentionReason?: RetentionReason;
  /** The newest of the server's messages that show it. */
  message?: MessageReference & { serverAt: number };
}

/** A `null` limit is off. */
export interface StorageSettings {
  maxBytes: number | null;
  maxUnusedDays: number | null;
  downloadsAutomatically: boolean;
}

export function sumBytes(items: { bytes: number }[]): number {
  return sumBy(items, ({ bytes }) => bytes);
}

/** A file that another chat also shows is removed only with `includesShared`. */
export function isClearedWithChats(
  { conversationIds, retentionReason }: Pick<StoredMedia, 'conversationIds' | 'retentionReason'>,
  clearedIds: string[],
  includesShared = false,
): boolean {
  const isCleared = (id: string): boolean => clearedIds.includes(id);
  return !retentionReason && conversationIds.some(isCleared) && (includesShared || conversationIds.every(isCleared));
}

// The rows of a chat's history. Storage totals and file cleanup read a small statistics row instead of each page.
import { hasAttachment } from '../../../domain/media/mediaItems';
import type { KeyRange } from '../../../domain/message/keyRanges';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import { decodeMessage } from '../../../domain/message/messageDecoder';
import { measureRowBytes, type AccountStorage, type RowChange } from '../../storage/accountStorage';

const STATISTICS_KEY_PREFIX = 'pageStatistics/';

export interface PageReference {
  id: number;
  firstKey: MessageOrderKey;
}

export interface ChatIndex {
  /** Oldest first. A page holds the stored messages from its `firstKey` to that of the next page. */
  pages: PageReference[];
  /** Where the server may have messages that the pages lack. */
  gaps: KeyRange[];
  /** By the `joinedAt` of a period: the pages have every change before this time. A period without one is a gap. */
  checkpoints: Record<string, number>;
}

export interface PageStatistics {
  conversationId: string;
  bytes: number;
  attachments: { id: string; serverAt: number; objectKey: string }[];
}

export const getIndexKey = (conversationId: string): string => `messages/${conversationId}/index`;
export const getPageKeyPrefix = (conversationId: string): string => `messages/${conversationId}/pages/`;
export const getPageRowKeys = (pageKey: string): string[] => [pageKey, STATISTICS_KEY_PREFIX + pageKey];

/** Whether `key` is that of a page or of its statistics. */
export const isPageRow = (key: string): boolean => key.includes('/pages/');

export function listStoredConversationIds(keys: Set<string>): string[] {
  return [...keys].flatMap((key) => /^messages\/(.+)\/index$/.exec(key)?.[1] ?? []);
}

function buildStatistics(pageKey: string, messages: ServerMessage[]): PageStatistics {
  return {
    conversationId: messages[0]!.conversationId,
    bytes: measureRowBytes([[pageKey, JSON.stringify(messages)]]),
    attachments: messages
      .filter(hasAttachment)
      .map(({ id, serverAt, attachment: { objectKey } }) => ({ id, serverAt, objectKey })),
  };
}

export function buildPageRows(pageKey: string, messages: ServerMessage[]): RowChange[] {
  return [
    [pageKey, messages],
    [STATISTICS_KEY_PREFIX + pageKey, buildStatistics(pageKey, messages)],
  ];
}

/** Returns `null` unless `value` is a page. This release may decode what an earlier one stored as `unsupported`. */
export function decodePage(value: unknown): ServerMessage[] | null {
  if (!Array.isArray(value) || value.length === 0 || !value.every((message) => message?.kind && message.id))
    return null;
  return value.map((message: ServerMessage) =>
    message.kind === 'unsupported' ? decodeMessage(message.rawFields) : message,
  );
}

/** Each result's `bytes` includes the statistics row. */
export async function readPageStatistics(storage: AccountStorage): Promise<PageStatistics[]> {
  const results: PageStatistics[] = [];
  for (const [key, json] of await storage.readRows(STATISTICS_KEY_PREFIX)) {
    let statistics = storage.parseRow<PageStatistics>(key, json);
    if (!statistics) {
      // Without the statistics, file cleanup would take the page's attachments for unreferenced.
      const pageKey = key.slice(STATISTICS_KEY_PREFIX.length);
      const messages = decodePage(await storage.readValue(pageKey));
      statistics = messages && buildStatistics(pageKey, messages);
    }
    if (statistics) results.push({ ...statistics, bytes: statistics.bytes + measureRowBytes([[key, json]]) });
  }
  return results;
}

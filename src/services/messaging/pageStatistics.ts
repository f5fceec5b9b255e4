// A small row beside each message page, so that storage totals and file cleanup need not read the messages.
import type { ServerMessage } from '../../domain/message/message';
import { measureRowBytes, type AccountStorage } from '../storage/accountStorage';

const KEY_PREFIX = 'pageStatistics/';

export interface PageStatistics {
  conversationId: string;
  bytes: number;
  attachments: { id: string; serverAt: number; objectKey: string }[];
}

function buildStatistics(pageKey: string, messages: ServerMessage[]): PageStatistics {
  return {
    conversationId: messages[0]!.conversationId,
    bytes: measureRowBytes([[pageKey, JSON.stringify(messages)]]),
    attachments: messages.flatMap(({ id, serverAt, attachment }) =>
      attachment ? { id, serverAt, objectKey: attachment.objectKey } : [],
    ),
  };
}

/** Whether `key` is that of a message page or of its statistics. */
export function isPageRow(key: string): boolean {
  return key.includes('/pages/');
}

/** `null` removes the page. */
export function writePage(storage: AccountStorage, pageKey: string, messages: ServerMessage[] | null): void {
  void storage.writeValue(pageKey, messages);
  void storage.writeValue(KEY_PREFIX + pageKey, messages && buildStatistics(pageKey, messages));
}

/** `keys` are all of the account's. Each result's `bytes` includes the statistics row. */
export async function readPageStatistics(storage: AccountStorage, keys: Set<string>): Promise<PageStatistics[]> {
  const statisticsByPageKey = new Map<string, PageStatistics>();
  // A stored page need not have statistics. Those are read first: a page that changes meanwhile gets them.
  for (const key of keys) {
    if (!isPageRow(key) || key.startsWith(KEY_PREFIX) || keys.has(KEY_PREFIX + key)) continue;
    const messages = await storage.readValue<ServerMessage[]>(key);
    if (messages) statisticsByPageKey.set(key, buildStatistics(key, messages));
  }
  for (const [key, json] of await storage.readRows(KEY_PREFIX)) {
    const statistics = JSON.parse(json) as PageStatistics;
    statistics.bytes += measureRowBytes([[key, json]]);
    statisticsByPageKey.set(key.slice(KEY_PREFIX.length), statistics);
  }
  return [...statisticsByPageKey.values()];
}

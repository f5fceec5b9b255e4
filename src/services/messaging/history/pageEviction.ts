// Chooses the stored messages to discard when the device is out of space.
import { maxBy } from 'es-toolkit/array/maxBy';
import { getCurrentMembership, type ChatTables } from '../chatTables';
import type { ChatHistory } from './chatHistory';
import type { PageReference } from './pageRows';
import type { PageStore } from './pageStore';

/**
 * Discards the oldest page of the longest history. Only the current period of a chat is
 * considered: a group that the user has left can be removed at any time, which makes the device's copy the only one.
 */
export async function evictOnePage(
  tables: ChatTables,
  getHistory: (conversationId: string) => ChatHistory,
): Promise<void> {
  function listEvictablePages(conversationId: string, { index }: PageStore): PageReference[] {
    const joinedAt = getCurrentMembership(tables, conversationId)?.joinedAt ?? Infinity;
    return index.pages.slice(0, -1).filter(({ firstKey }) => firstKey.serverAt >= joinedAt);
  }

  const candidates = await Promise.all(
    tables.summaries
      .listRecords()
      .map(({ id }) => getHistory(id).withPages((pages) => ({ id, pageCount: listEvictablePages(id, pages).length }))),
  );
  const candidate = maxBy(candidates, ({ pageCount }) => pageCount);
  if (!candidate) return;
  return getHistory(candidate.id).withPages((pages) => {
    const [page] = listEvictablePages(candidate.id, pages);
    if (page) pages.evictPage(page);
  });
}

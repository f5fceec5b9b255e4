// One conversation's stored messages: a contiguous range up to the checkpoint, in size-bounded pages.
// Operations must not overlap; MessageHistory serializes them.
import type { MessageOrderKey, ServerMessage } from '../../domain/message/message';
import { mergeMessages, splitIntoPages } from '../../domain/message/messagePages';
import { compareMessages, getOrderKey } from '../../domain/message/messageRules';
import type { AccountStorage } from '../storage/accountStorage';
import { writePage } from './pageStatistics';

/** A cursor with these fields sorts after every message of its `serverAt`. */
const MAX_ORDER_FIELDS = { clientSequence: Number.MAX_SAFE_INTEGER, id: '~' };

export interface StoredRange {
  /** `null` until the newest page has been fetched. */
  checkpoint: number | null;
  /** The server cursor for older messages; `null` when the range reaches the start of the conversation. */
  olderCursor: MessageOrderKey | null;
}

interface Page {
  id: number;
  firstKey: MessageOrderKey;
  /** Set while the page is in memory. The pages in memory are always the newest ones. */
  messages?: ServerMessage[];
  /** Evicted from the local store but still on screen. */
  isMemoryOnly?: boolean;
}

interface PageIndex extends StoredRange {
  pages: Page[];
}

export interface MessagePageStore {
  getRange(): StoredRange;
  getLoadedMessages(): ServerMessage[];
  hasUnloadedPages(): boolean;
  loadOlderPage(): Promise<void>;
  unloadPages(retainedPageCount: number): void;
  /** Resolves to whether any message changed. */
  upsertMessages(messages: ServerMessage[], rangeUpdate: Partial<StoredRange>): Promise<boolean>;
  /** Removes the older half of the stored pages. Returns whether there were any to remove. */
  evictPages(): boolean;
  removeAllPages(): void;
  removeMessagesAfter(time: number): Promise<void>;
}

export function getMessageKeyPrefix(conversationId: string): string {
  return `messages/${conversationId}/`;
}

export function getPageKeyPrefix(conversationId: string): string {
  return `${getMessageKeyPrefix(conversationId)}pages/`;
}

export async function openMessagePageStore(storage: AccountStorage, conversationId: string): Promise<MessagePageStore> {
  const indexKey = `${getMessageKeyPrefix(conversationId)}index`;
  const getPageKey = (page: Page): string => getPageKeyPrefix(conversationId) + page.id;
  const index = (await storage.readValue<PageIndex>(indexKey)) ?? { pages: [], checkpoint: null, olderCursor: null };
  // A stored cursor need not have a `clientSequence`.
  index.olderCursor &&= { ...MAX_ORDER_FIELDS, ...index.olderCursor };
  let nextPageId = Math.max(0, ...index.pages.map((page) => page.id)) + 1;

  function writeIndex(): void {
    const storedPages = index.pages.filter((page) => !page.isMemoryOnly);
    void storage.writeValue(indexKey, {
      checkpoint: index.checkpoint,
      olderCursor: storedPages.length < index.pages.length ? storedPages[0]!.firstKey : index.olderCursor,
      pages: storedPages.map(({ id, firstKey }) => ({ id, firstKey })),
    } satisfies PageIndex);
  }

  function removeOldestPages(pageCount: number): void {
    if (pageCount === 0) return;
    for (const page of index.pages.splice(0, pageCount)) writePage(storage, getPageKey(page), null);
    index.olderCursor = index.pages[0]?.firstKey ?? { serverAt: index.checkpoint!, ...MAX_ORDER_FIELDS };
  }

  /** A page is missing if the app ended during an eviction; the range then starts after it. */
  async function readPage(page: Page): Promise<ServerMessage[] | null> {
    const messages = page.messages ?? (await storage.readValue<ServerMessage[]>(getPageKey(page)));
    if (!messages) removeOldestPages(index.pages.indexOf(page) + 1);
    return messages;
  }

  function replacePage(page: Page | undefined, messages: ServerMessage[]): void {
    const newPages = splitIntoPages(messages).map((pageMessages, offset) => {
      const newPage: Page = {
        id: page && offset === 0 ? page.id : nextPageId++,
        firstKey: getOrderKey(pageMessages[0]!),
        messages: !page || page.messages ? pageMessages : undefined,
        isMemoryOnly: page?.isMemoryOnly,
      };
      if (!newPage.isMemoryOnly) writePage(storage, getPageKey(newPage), pageMessages);
      return newPage;
    });
    index.pages.splice(page ? index.pages.indexOf(page) : 0, 1, ...newPages);
  }

  function groupByPage(messages: ServerMessage[]): Map<Page | undefined, ServerMessage[]> {
    const groups = new Map<Page | undefined, ServerMessage[]>();
    for (const message of messages) {
      const page = index.pages.findLast(({ firstKey }) => compareMessages(firstKey, message) <= 0) ?? index.pages[0];
      if (!groups.get(page)?.push(message)) groups.set(page, [message]);
    }
    return groups;
  }

  async function upsertMessages(messages: ServerMessage[], rangeUpdate: Partial<StoredRange>): Promise<boolean> {
    const changedPages: [Page | undefined, ServerMessage[]][] = [];
    for (const [page, incomingMessages] of groupByPage(messages)) {
      const storedMessages = page ? await readPage(page) : [];
      if (!storedMessages) return upsertMessages(messages, rangeUpdate);
      const mergedMessages = mergeMessages(storedMessages, incomingMessages);
      if (mergedMessages !== storedMessages) changedPages.push([page, mergedMessages]);
    }
    // No await separates these writes, so the pages and the index are stored together.
    for (const [page, mergedMessages] of changedPages) replacePage(page, mergedMessages);
    const hasRangeChanged = 'olderCursor' in rangeUpdate || rangeUpdate.checkpoint !== index.checkpoint;
    Object.assign(index, rangeUpdate);
    if (changedPages.length > 0 || hasRangeChanged) writeIndex();
    return changedPages.length > 0;
  }

  return {
    upsertMessages,
    getRange: () => index,
    getLoadedMessages: () => index.pages.flatMap((page) => page.messages ?? []),
    hasUnloadedPages: () => index.pages.length > 0 && !index.pages[0]!.messages,
    async loadOlderPage() {
      const page = index.pages.findLast(({ messages }) => !messages);
      if (page) page.messages = (await readPage(page)) ?? undefined;
    },
    unloadPages(retainedPageCount) {
      removeOldestPages(index.pages.filter((page) => page.isMemoryOnly).length);
      for (const page of index.pages.slice(0, Math.max(0, index.pages.length - retainedPageCount)))
        delete page.messages;
    },
    evictPages() {
      const storedPages = index.pages.filter((page) => !page.isMemoryOnly);
      const evictedPages = storedPages.slice(0, Math.floor(storedPages.length / 2));
      if (evictedPages.length === 0) return false;
      for (const page of evictedPages) {
        page.isMemoryOnly = true;
        writePage(storage, getPageKey(page), null);
      }
      removeOldestPages(evictedPages.filter((page) => !page.messages).length);
      writeIndex();
      return true;
    },
    async removeMessagesAfter(time) {
      const boundaryPage = index.pages.findLast(({ firstKey }) => firstKey.serverAt <= time);
      const boundaryMessages = boundaryPage && (await readPage(boundaryPage));
      while ((index.pages.at(-1)?.firstKey.serverAt ?? time) > time)
        writePage(storage, getPageKey(index.pages.pop()!), null);
      if (boundaryMessages)
        replacePage(
          boundaryPage,
          boundaryMessages.filter(({ serverAt }) => serverAt <= time),
        );
      writeIndex();
    },
    removeAllPages() {
      removeOldestPages(index.pages.length);
      index.olderCursor = null;
      writeIndex();
    },
  };
}

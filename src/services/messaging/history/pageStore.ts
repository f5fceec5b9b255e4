// One chat's stored messages, sorted, in size-bounded pages. Operations must not overlap: ChatHistory serializes them.
import { addRange, MAX_KEY, MIN_KEY, isKeyBefore, type KeyRange } from '../../../domain/message/keyRanges';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import { mergeMessages, splitIntoPages } from '../../../domain/message/messagePages';
import { compareMessages, getOrderKey } from '../../../domain/message/messageRules';
import { findPartitionIndex } from '../../../utils/binarySearch';
import type { AccountStorage, RowChange } from '../../storage/accountStorage';
import {
  buildPageRows,
  decodePage,
  getIndexKey,
  getPageKeyPrefix,
  getPageRowKeys,
  type ChatIndex,
  type PageReference,
} from './pageRows';

/** Enough for the chats whose rows are in view. */
const MAX_CACHED_PAGE_COUNT = 32;

/** By row key, least recently used first. All chats share one. */
export type PageCache = Map<string, ServerMessage[]>;

export interface PageStore {
  index: Readonly<ChatIndex>;
  getPageRange(pageIndex: number): KeyRange;
  /** The index of the page that holds `key`, or would. */
  findPageIndex(key: MessageOrderKey): number;
  getCachedPage(page: PageReference): ServerMessage[] | undefined;
  /** Resolves to `null` if the row is missing or unreadable. Its range is then a gap. */
  readPage(page: PageReference): Promise<ServerMessage[] | null>;
  /** Bypasses the cache. With `text`, it parses only the pages whose JSON has it. */
  readAllPages(text?: string): Promise<ServerMessage[]>;
  /** Bypasses the cache. `start` is the cursor for the pages before these, or `MIN_KEY` if there are none. */
  readPagesBefore(
    cursor: MessageOrderKey,
    pageCount: number,
  ): Promise<{ messages: ServerMessage[]; start: MessageOrderKey }>;
  /** Stores the messages and `updateIndex`'s changes in one transaction. Resolves to the stored copies of `messages`. */
  upsertMessages(messages: ServerMessage[], updateIndex?: (index: ChatIndex) => void): Promise<ServerMessage[]>;
  /** Turns the page into a gap. */
  evictPage(page: PageReference): void;
  removeAllPages(): void;
}

interface PageStoreOptions {
  storage: AccountStorage;
  cache: PageCache;
  conversationId: string;
  /** Whether the server still has the messages at `key`. */
  isRestorable(key: MessageOrderKey): boolean;
  onPageLost(): void;
}

export async function openPageStore(options: PageStoreOptions): Promise<PageStore> {
  const { storage, cache, conversationId } = options;
  const indexKey = getIndexKey(conversationId);
  const keyPrefix = getPageKeyPrefix(conversationId);
  const getPageKey = ({ id }: PageReference): string => keyPrefix + id;

  async function readIndex(): Promise<ChatIndex> {
    const json = await storage.readRow(indexKey);
    const storedIndex = json === null ? null : storage.parseRow<ChatIndex>(indexKey, json);
    if (storedIndex?.pages && storedIndex.gaps && storedIndex.checkpoints) return storedIndex;
    const pages = [...(json === null ? [] : await storage.readRows(keyPrefix))].flatMap(([key, pageJson]) => {
      const firstMessage = decodePage(storage.parseRow(key, pageJson))?.[0];
      return firstMessage ? { id: Number(key.slice(keyPrefix.length)), firstKey: getOrderKey(firstMessage) } : [];
    });
    if (json !== null) options.onPageLost();
    return {
      pages: pages.sort((left, right) => compareMessages(left.firstKey, right.firstKey)),
      gaps: [],
      checkpoints: {},
    };
  }

  const index = await readIndex();
  let nextPageId = index.pages.reduce((max, { id }) => Math.max(max, id), 0) + 1;

  function cachePage(page: PageReference, messages: ServerMessage[]): ServerMessage[] {
    cache.delete(getPageKey(page));
    cache.set(getPageKey(page), messages);
    if (cache.size > MAX_CACHED_PAGE_COUNT) cache.delete(cache.keys().next().value!);
    return messages;
  }

  function getPageRange(pageIndex: number): KeyRange {
    const start = pageIndex > 0 ? index.pages[pageIndex]!.firstKey : MIN_KEY;
    return { start, end: index.pages[pageIndex + 1]?.firstKey ?? MAX_KEY };
  }

  function findPageIndex(key: MessageOrderKey): number {
    return Math.max(0, findPartitionIndex(index.pages, ({ firstKey }) => !isKeyBefore(key, firstKey)) - 1);
  }

  function removePages(pages: PageReference[]): void {
    index.pages = index.pages.filter((page) => !pages.includes(page));
    pages.forEach((page) => cache.delete(getPageKey(page)));
    storage.discardRows(pages.map(getPageKey).flatMap(getPageRowKeys));
    void storage.writeValue(indexKey, index);
  }

  function replaceWithGap(page: PageReference): void {
    index.gaps = addRange(index.gaps, { ...getPageRange(index.pages.indexOf(page)), start: page.firstKey });
    removePages([page]);
  }

  function parsePage(page: PageReference, json: string | null | undefined): ServerMessage[] | null {
    const messages = json ? decodePage(storage.parseRow(getPageKey(page), json)) : null;
    if (messages) return messages;
    replaceWithGap(page);
    if (json && !options.isRestorable(page.firstKey)) storage.quarantineRow(getPageKey(page), json);
    options.onPageLost();
    return null;
  }

  async function readPage(page: PageReference): Promise<ServerMessage[] | null> {
    const messages = cache.get(getPageKey(page)) ?? parsePage(page, await storage.readRow(getPageKey(page)));
    return messages && cachePage(page, messages);
  }

  function replacePage(page: PageReference | undefined, messages: ServerMessage[]): RowChange[] {
    const parts = splitIntoPages(messages);
    const newPages = parts.map(([firstMessage], offset) => ({
      id: page && offset === 0 ? page.id : nextPageId++,
      firstKey: getOrderKey(firstMessage!),
    }));
    index.pages.splice(page ? index.pages.indexOf(page) : 0, 1, ...newPages);
    return newPages.flatMap((newPage, offset) =>
      buildPageRows(getPageKey(newPage), cachePage(newPage, parts[offset]!)),
    );
  }

  const upsertMessages: PageStore['upsertMessages'] = async (messages, updateIndex) => {
    const groups = new Map<PageReference | undefined, ServerMessage[]>();
    for (const message of messages) {
      const page = index.pages[findPageIndex(message)];
      if (!groups.get(page)?.push(message)) groups.set(page, [message]);
    }
    const merges: { page?: PageReference; stored: ServerMessage[]; merged: ServerMessage[] }[] = [];
    for (const [page, incomingMessages] of groups) {
      const stored = page ? await readPage(page) : [];
      if (!stored) return upsertMessages(messages, updateIndex);
      merges.push({ page, stored, merged: mergeMessages(stored, incomingMessages) });
    }
    const previousIndexJson = JSON.stringify(index);
    const pageRows = merges.flatMap(({ page, stored, merged }) => (merged === stored ? [] : replacePage(page, merged)));
    updateIndex?.(index);
    if (pageRows.length > 0 || JSON.stringify(index) !== previousIndexJson)
      void storage.writeRows([...pageRows, [indexKey, index]]);
    const ids = new Set(messages.map(({ id }) => id));
    return merges.flatMap(({ merged }) => merged.filter(({ id }) => ids.has(id))).sort(compareMessages);
  };

  return {
    index,
    getPageRange,
    findPageIndex,
    readPage,
    upsertMessages,
    getCachedPage: (page) => cache.get(getPageKey(page)),
    async readAllPages(text = '') {
      const rows = index.pages.length > 0 ? await storage.readRows(keyPrefix) : undefined;
      return index.pages.flatMap((page) => {
        const json = rows?.get(getPageKey(page));
        return json && !json.includes(text) ? [] : (parsePage(page, json) ?? []);
      });
    },
    async readPagesBefore(cursor, pageCount) {
      const olderPages = index.pages.filter(({ firstKey }) => isKeyBefore(firstKey, cursor));
      const pages = olderPages.slice(-pageCount);
      const rows = await Promise.all(pages.map((page) => storage.readRow(getPageKey(page))));
      const messages = pages.flatMap((page, offset) => parsePage(page, rows[offset]) ?? []);
      return {
        messages: messages.filter((message) => isKeyBefore(message, cursor)),
        start: olderPages.length > pageCount ? pages[0]!.firstKey : MIN_KEY,
      };
    },
    evictPage: replaceWithGap,
    removeAllPages: () => removePages(index.pages),
  };
}

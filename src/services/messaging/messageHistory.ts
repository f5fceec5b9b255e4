// One conversation's visible messages: a window over its stored pages that grows from the local store or the server.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { toTimestampValue } from '../../domain/common/timestampValue';
import type { ServerMessage } from '../../domain/message/message';
import { RECALL_WINDOW_MS } from '../../domain/message/messageLimits';
import { compareMessages, getMessagesPath, getOrderKey } from '../../domain/message/messageRules';
import type { ReadonlyStore } from '../../types/adapters';
import type { QuerySpec } from '../../types/backend';
import { createSerialQueue } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import type { SyncQuery } from '../sync/checkpointedListener';
import { getSyncStartTime, isMessageVisible, type ChatTables } from './chatTables';
import { isUnreadRangeLoaded, updateSummary } from './conversationSummary';
import { openMessagePageStore, type MessagePageStore, type StoredRange } from './messagePageStore';

export const HISTORY_PAGE_SIZE = 50;
const MIN_WINDOW_MESSAGE_COUNT = 30;

export interface HistoryState {
  /** Oldest first, without hidden and cleared messages. */
  messages: ServerMessage[];
  /** Whether the newest stored pages are in memory. */
  isLoaded: boolean;
  /** Whether this device has fetched the conversation at least once. */
  hasSynced: boolean;
  /** Whether older messages exist on the device or may exist on the server. */
  hasOlder: boolean;
  /** Whether the server may hold older messages that this device does not. */
  hasOlderOnServer: boolean;
}

export interface MessageHistory extends ReadonlyStore<HistoryState> {
  /** Loads the newest stored messages, back to the read marker. */
  loadWindow(): Promise<void>;
  /** Extends the window by one page. Rejects if that needs the server and it is unreachable. */
  loadOlderMessages(): Promise<void>;
  /** Extends the window through the stored pages until it has `messageId`. Resolves to whether it does. */
  loadThroughMessage(messageId: string): Promise<boolean>;
  storeMessages(messages: ServerMessage[], rangeUpdate: Partial<StoredRange>): Promise<void>;
  unloadPages(retainedPageCount: number): Promise<void>;
  evictPages(): Promise<boolean>;
  removeAllMessages(): Promise<void>;
  /**
   * Resolves to the checkpoint from which to sync. A user who rejoins a group cannot read its earlier messages again,
   * so this first removes those that could still have been recalled after the stored checkpoint.
   */
  prepareSync(joinedAt: number): Promise<number | null>;
}

/** The rules deny a message query that lacks the `serverAt` filter. */
export function createMessageQuery(conversationId: string, startTime: number): SyncQuery {
  return { path: getMessagesPath(conversationId), filters: [['serverAt', '>=', toTimestampValue(startTime)]] };
}

export function createPageQuery(query: SyncQuery, cursor: StoredRange['olderCursor']): QuerySpec {
  const startAfter = cursor
    ? { values: [toTimestampValue(cursor.serverAt), cursor.clientSequence], documentId: cursor.id }
    : undefined;
  return {
    ...query,
    order: { fields: ['serverAt', 'clientSequence'], direction: 'desc', startAfter },
    limit: HISTORY_PAGE_SIZE,
  };
}

/** `page` is the result of a page query, newest first. */
export function getOlderCursor(page: ServerMessage[]): StoredRange['olderCursor'] {
  const oldestMessage = page[HISTORY_PAGE_SIZE - 1];
  return oldestMessage ? getOrderKey(oldestMessage) : null;
}

export function createMessageHistory(core: AccountCore, tables: ChatTables, conversationId: string): MessageHistory {
  const store = createStore<HistoryState>(() => ({
    messages: [],
    isLoaded: false,
    hasSynced: false,
    hasOlder: false,
    hasOlderOnServer: false,
  }));
  const pageStorePromise = openMessagePageStore(core.storage, conversationId);
  const runSerially = createSerialQueue();
  /** Changes to messages older than the stored range. They supersede a page that was fetched just before them. */
  const outOfRangeUpdates = new Map<string, ServerMessage>();
  let olderPageRequest: Promise<void> | undefined;

  function withPages<T>(operation: (pages: MessagePageStore) => T | Promise<T>): Promise<T> {
    return runSerially(async () => operation(await pageStorePromise));
  }

  function getVisibleMessages(pages: MessagePageStore): ServerMessage[] {
    return pages.getLoadedMessages().filter((message) => isMessageVisible(tables, message));
  }

  async function publishWindow(pages: MessagePageStore): Promise<void> {
    let messages = getVisibleMessages(pages);
    const isWindowComplete = (): boolean =>
      messages.length >= MIN_WINDOW_MESSAGE_COUNT && isUnreadRangeLoaded(tables, conversationId, messages);
    while (pages.hasUnloadedPages() && !isWindowComplete()) {
      await pages.loadOlderPage();
      messages = getVisibleMessages(pages);
    }
    const { checkpoint, olderCursor } = pages.getRange();
    const hasOlderOnServer = olderCursor !== null && getSyncStartTime(tables, conversationId) !== null;
    const hasOlder = hasOlderOnServer || pages.hasUnloadedPages();
    const previousMessages = store.getState().messages;
    if (shallow(messages, previousMessages)) messages = previousMessages;
    store.setState({ messages, isLoaded: true, hasSynced: checkpoint !== null, hasOlder, hasOlderOnServer });
    if (checkpoint !== null) updateSummary(tables, conversationId, messages);
  }

  function storeMessages(messages: ServerMessage[], rangeUpdate: Partial<StoredRange>): Promise<void> {
    return withPages(async (pages) => {
      const { olderCursor } = { ...pages.getRange(), ...rangeUpdate };
      const hiddenBefore = tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0;
      const messagesInRange: ServerMessage[] = [];
      for (const message of messages.filter(({ serverAt }) => serverAt > hiddenBefore)) {
        if (olderCursor && compareMessages(message, olderCursor) < 0) {
          outOfRangeUpdates.set(message.id, message);
        } else {
          messagesInRange.push(outOfRangeUpdates.get(message.id) ?? message);
          outOfRangeUpdates.delete(message.id);
        }
      }
      const hasChanged = await pages.upsertMessages(messagesInRange, rangeUpdate);
      if (hasChanged || 'olderCursor' in rangeUpdate) await publishWindow(pages);
      const ownMessages = messages.filter(({ senderId }) => senderId === core.userId);
      void tables.outbox.removeRecords(ownMessages.map(({ id }) => id));
    });
  }

  async function loadOlderPage(): Promise<void> {
    const cursor = await withPages(async (pages) => {
      const serverCursor = pages.hasUnloadedPages() ? null : pages.getRange().olderCursor;
      await pages.loadOlderPage();
      await publishWindow(pages);
      return serverCursor;
    });
    const startTime = getSyncStartTime(tables, conversationId);
    if (!cursor || startTime === null) return;
    const query = createPageQuery(createMessageQuery(conversationId, startTime), cursor);
    const page = (await core.backend.getDocuments<ServerMessage>(query)).map(({ value }) => value);
    // An eviction during the request moved the start of the range; storing the page would leave a gap.
    if ((await pageStorePromise).getRange().olderCursor !== cursor) return;
    await storeMessages(page, { olderCursor: getOlderCursor(page) });
  }

  return {
    ...store,
    storeMessages,
    loadWindow: () => withPages(publishWindow),
    loadOlderMessages: () => (olderPageRequest ??= loadOlderPage().finally(() => (olderPageRequest = undefined))),
    loadThroughMessage: (messageId) =>
      withPages(async (pages) => {
        const hasMessage = (): boolean => pages.getLoadedMessages().some(({ id }) => id === messageId);
        while (pages.hasUnloadedPages() && !hasMessage()) await pages.loadOlderPage();
        await publishWindow(pages);
        return hasMessage();
      }),
    unloadPages: (retainedPageCount) =>
      withPages(async (pages) => {
        pages.unloadPages(retainedPageCount);
        if (retainedPageCount > 0) await publishWindow(pages);
        else store.setState({ messages: [], isLoaded: false });
      }),
    prepareSync: (joinedAt) =>
      withPages(async (pages) => {
        const { checkpoint } = pages.getRange();
        if (checkpoint !== null && checkpoint < joinedAt) {
          await pages.removeMessagesAfter(checkpoint - RECALL_WINDOW_MS);
          await pages.upsertMessages([], { checkpoint: joinedAt });
        }
        await publishWindow(pages);
        return pages.getRange().checkpoint;
      }),
    evictPages: () => withPages((pages) => pages.evictPages()),
    removeAllMessages: () =>
      withPages((pages) => {
        pages.removeAllPages();
        return publishWindow(pages);
      }),
  };
}

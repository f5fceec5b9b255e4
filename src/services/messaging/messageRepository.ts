// The one way to read messages. Pages, ranges, unsent messages and unread state are private to it.
import { canAdvance, isKeyBefore, MAX_KEY, MIN_KEY } from '../../domain/message/keyRanges';
import type { Message, MessageOrderKey, ServerMessage, UnsentMessage } from '../../domain/message/message';
import { joinUnsentMessages } from '../../domain/message/messagePages';
import type { MessageWindow, WindowAnchor } from '../../domain/message/messageWindow';
import { getRecordId } from '../../domain/sync/syncedCollections';
import { getAffectedRecords, type RecordView } from '../../stores/recordStore';
import type { Unsubscribe } from '../../types/backend';
import { SYNC_PAGE_SIZE } from '../sync/checkpointedListener';
import { getReadablePeriods, isMessageVisible } from './chatTables';
import { createChatHistory, type ChatHistory } from './history/chatHistory';
import { getUnsyncedPreview, isChatSynced } from './history/chatSummary';
import { createMessageLookup, type MessageLookup } from './history/messageLookup';
import { createMessageWindow } from './history/messageWindow';
import { evictOnePage } from './history/pageEviction';
import { listStoredConversationIds, readPageStatistics, type PageStatistics } from './history/pageRows';
import type { PageCache } from './history/pageStore';
import { createSyncScheduler } from './history/syncScheduler';
import { createWindowLoader, getOpeningKey } from './history/windowLoader';
import type { MessageChangeListener, MessagingContext } from './messagingContext';

/** About 1,500 short messages. */
const BATCH_PAGE_COUNT = 12;

/** Results never include hidden or cleared messages. */
export interface MessageRepository extends MessageLookup {
  /** Has no side effects, so it can be called during a render. */
  openWindow(conversationId: string, anchor: WindowAnchor): MessageWindow;
  /** Loads the stored messages with which the chat opens into memory, so that its next window starts `ready`. */
  preloadChat(conversationId: string, openingKey?: MessageOrderKey): Promise<void>;
  /** What this device has, oldest first, with the unsent messages. */
  readStoredMessages(conversationId: string): Promise<Message[]>;
  /** Passes on the same messages in batches, newest first, so that a long history never blocks the interface. */
  iterateStoredMessages(
    conversationId: string,
    onBatch: (messages: Message[]) => Promise<void>,
    signal: AbortSignal,
  ): Promise<void>;
  listUnsentMessages(conversationId?: string): UnsentMessage[];
  /** Passes on, page by page, the messages that only the server has. It stores none, so no quota limits it. */
  iterateMissingMessages(
    conversationId: string,
    onPage: (page: ServerMessage[]) => void,
    signal: AbortSignal,
  ): Promise<void>;
  hasMissingHistory(conversationId: string): Promise<boolean>;
  /** Stores each page as it arrives, newest first, so a later call continues from there. */
  downloadHistory(conversationId: string, signal: AbortSignal): Promise<void>;
  /** The size and the visible attachments of the stored messages. */
  readStatistics(): Promise<PageStatistics[]>;
  subscribeToMessages(listener: MessageChangeListener): Unsubscribe;
}

export interface RepositoryControls {
  repository: MessageRepository;
  /** The tables must be loaded. */
  observeTables(): void;
  startSync(): void;
  removeClearedMessages(conversationId: string): Promise<void>;
}

export function createMessageRepository(context: MessagingContext): RepositoryControls {
  const { core, tables, outbox, reactions, edits } = context;
  const histories = new Map<string, ChatHistory>();
  const pageCache: PageCache = new Map();
  const listeners = new Set<MessageChangeListener>();
  const scheduler = createSyncScheduler(context, getHistory);
  const isVisible = (message: ServerMessage): boolean => isMessageVisible(tables, message);
  const hasPages = (id: string): boolean => Boolean(tables.summaries.getRecord(id)) || !tables.summaries.isComplete();
  const emitChange: MessageChangeListener = (...change) => listeners.forEach((listener) => listener(...change));

  function getHistory(conversationId: string): ChatHistory {
    const history =
      histories.get(conversationId) ??
      createChatHistory(context, conversationId, pageCache, (messages) => emitChange(conversationId, messages));
    histories.set(conversationId, history);
    return history;
  }

  function subscribeToMessages(listener: MessageChangeListener): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function observeChat(conversationId: string, onChange: (storedMessages: ServerMessage[]) => void): Unsubscribe {
    const subscriptions = [
      subscribeToMessages((changedId, messages) => changedId === conversationId && onChange(messages)),
      scheduler.retainChat(conversationId),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function observeTable<T>(
    table: RecordView<T>,
    getConversationId: (record: T) => string,
    onChange?: (id: string) => void,
  ): void {
    table.subscribe((state, previousState) => {
      for (const conversationId of new Set(getAffectedRecords(state, previousState).map(getConversationId))) {
        emitChange(conversationId, []);
        onChange?.(conversationId);
      }
    });
  }

  function refreshSummary(conversationId: string): void {
    core.runInBackground(`Summarizing conversationId ${conversationId}`, getHistory(conversationId).refreshSummary());
  }

  /** A chat with stored messages must have a summary, or it would not be searched and would miss recalls. */
  async function restoreSummaries(): Promise<void> {
    for (const id of listStoredConversationIds(await core.storage.listKeys()))
      if (!tables.summaries.getRecord(id)) await getHistory(id).refreshSummary();
  }

  const lookup = createMessageLookup(context, pageCache, getHistory, subscribeToMessages);
  const repository: MessageRepository = {
    ...lookup,
    subscribeToMessages,
    listUnsentMessages: outbox.listMessages,
    openWindow: (conversationId, anchor) =>
      createMessageWindow(context, conversationId, anchor, {
        history: getHistory(conversationId),
        lookup,
        observeChat: (onChange) => observeChat(conversationId, onChange),
      }),
    async preloadChat(conversationId, openingKey = getOpeningKey(tables, conversationId)) {
      const { collectMessages } = createWindowLoader(tables, getHistory(conversationId));
      await Promise.all([collectMessages(openingKey, 'older'), collectMessages(openingKey, 'newer')]);
    },
    async readStoredMessages(conversationId) {
      // A message moves from the outbox to the pages, so reading in that order cannot miss it.
      const unsentMessages = outbox.listMessages(conversationId);
      const messages = hasPages(conversationId)
        ? await getHistory(conversationId).withPages((pages) => pages.readAllPages())
        : [];
      return joinUnsentMessages(messages.filter(isVisible), unsentMessages).map(edits.applyPending);
    },
    async iterateStoredMessages(conversationId, onBatch, signal) {
      let unsentMessages = outbox.listMessages(conversationId);
      for (let cursor = MAX_KEY; canAdvance(cursor, 'older') && !signal.aborted; unsentMessages = []) {
        const { messages, start } = hasPages(conversationId)
          ? await getHistory(conversationId).withPages((pages) => pages.readPagesBefore(cursor, BATCH_PAGE_COUNT))
          : { messages: [], start: MIN_KEY };
        await onBatch(joinUnsentMessages(messages.filter(isVisible), unsentMessages).map(edits.applyPending).reverse());
        cursor = start;
      }
    },
    async iterateMissingMessages(conversationId, onPage, signal) {
      const history = getHistory(conversationId);
      for (const gap of isChatSynced(tables, conversationId)
        ? await history.listGaps()
        : getReadablePeriods(tables, conversationId)) {
        for (let { range } = gap; isKeyBefore(range.start, range.end) && !signal.aborted;) {
          const slice = await history.source.fetchSlice(gap, { range, direction: 'older', limit: SYNC_PAGE_SIZE });
          onPage(slice.messages.filter(isVisible));
          range = { ...range, end: slice.range.start };
        }
      }
    },
    async hasMissingHistory(conversationId) {
      if (tables.summaries.getRecord(conversationId)) return (await getHistory(conversationId).listGaps()).length > 0;
      const hasPastPeriod = getReadablePeriods(tables, conversationId).some(({ leftAt }) => leftAt !== null);
      return hasPastPeriod || getUnsyncedPreview(tables, conversationId) !== undefined;
    },
    async downloadHistory(conversationId, signal) {
      for (let cursor = MAX_KEY; canAdvance(cursor, 'older') && !signal.aborted;)
        cursor = (await getHistory(conversationId).loadSlice(cursor, 'older', SYNC_PAGE_SIZE)).range.start;
      emitChange(conversationId, []);
    },
    readStatistics: async () =>
      (await readPageStatistics(core.storage)).map(({ conversationId, bytes, attachments }) => ({
        conversationId,
        bytes,
        attachments: attachments.filter((message) => isMessageVisible(tables, { ...message, conversationId })),
      })),
  };

  core.storage.setEvictionHandler(() => evictOnePage(tables, getHistory));

  return {
    repository,
    observeTables() {
      observeTable(outbox.jobs, ({ payload }) => payload.message.conversationId);
      observeTable(reactions.jobs, ({ payload }) => payload.conversationId);
      observeTable(edits.jobs, ({ payload }) => payload.conversationId);
      observeTable(tables.memberships, ({ conversationId }) => conversationId);
      for (const table of [tables.prefs, tables.readRanges, tables.conversationStates])
        observeTable<{ id: string }>(table, getRecordId);
      observeTable(
        tables.hiddenMessages,
        ({ conversationId }) => conversationId,
        (id) => tables.summaries.getRecord(id) && refreshSummary(id),
      );
      if (!tables.summaries.isComplete()) core.runInBackground('Restoring summaries', restoreSummaries());
    },
    startSync: scheduler.startSync,
    removeClearedMessages: (conversationId) => getHistory(conversationId).removeClearedMessages(),
  };
}

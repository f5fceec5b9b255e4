// One chat's history as slices: from the device where it has them, and from the server in its gaps.
import { getPeriodRange } from '../../../domain/conversation/membershipPeriods';
import {
  addRange,
  getRangeBeyond,
  intersectRanges,
  isInRange,
  isKeyBefore,
  MAX_KEY,
  MIN_KEY,
  subtractRange,
  type Direction,
  type KeyRange,
} from '../../../domain/message/keyRanges';
import type { MessageOrderKey, ServerMessage } from '../../../domain/message/message';
import type { PageRequest } from '../../../domain/message/messageQueries';
import { createSerialQueue } from '../../../utils/scheduling';
import { getReadablePeriods, isMessageVisible, type ReadablePeriod } from '../chatTables';
import type { MessagingContext } from '../messagingContext';
import { readUnreadRange, updateSummary } from './chatSummary';
import { createMessageSource, type MessageSlice, type MessageSource } from './messageSource';
import type { ChatIndex, PageReference } from './pageRows';
import { openPageStore, type PageCache, type PageStore } from './pageStore';

export const HISTORY_PAGE_SIZE = 50;

type SliceOrGap = MessageSlice | { gap: ReadablePeriod };

/** Slices include hidden messages. A cursor must have keys beyond it. */
export interface ChatHistory {
  source: MessageSource;
  /** The slice beyond `cursor`. Resolves to the gap instead if one borders `cursor`. */
  readSlice(cursor: MessageOrderKey, direction: Direction): Promise<SliceOrGap>;
  /** Like `readSlice`, if the result is in memory. */
  getCachedSlice(cursor: MessageOrderKey, direction: Direction): SliceOrGap | undefined;
  /** Like `readSlice`, but fetches and stores a page of the gap. */
  loadSlice(cursor: MessageOrderKey, direction: Direction, limit?: number): Promise<MessageSlice>;
  downloadSlice(period: ReadablePeriod, request: PageRequest): Promise<MessageSlice>;
  /** Oldest first. Each is a period, narrowed to a range that the device lacks. */
  listGaps(): Promise<ReadablePeriod[]>;
  storeMessages(messages: ServerMessage[], updateIndex?: (index: ChatIndex) => void): Promise<ServerMessage[]>;
  downloadMessage(messageId: string): Promise<ServerMessage | null>;
  /** Frees the rows of the messages up to the chat's `hiddenBefore`. */
  removeClearedMessages(): Promise<void>;
  refreshSummary(): Promise<void>;
  withPages<T>(operation: (pages: PageStore) => T | Promise<T>): Promise<T>;
}

export function createChatHistory(
  context: MessagingContext,
  conversationId: string,
  cache: PageCache,
  onStored: (messages: ServerMessage[]) => void,
): ChatHistory {
  const { core, tables, outbox } = context;
  const source = createMessageSource(context, conversationId);
  const runSerially = createSerialQueue();
  const pendingLoads = new Map<string, Promise<MessageSlice>>();
  const getPeriods = (): ReadablePeriod[] => getReadablePeriods(tables, conversationId);
  const isRetained = ({ serverAt }: ServerMessage): boolean =>
    serverAt > (tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0);
  let openedPages: PageStore | undefined;

  function invalidateRevisions(): void {
    const summary = tables.summaries.getRecord(conversationId);
    if (summary) void tables.summaries.putRecords([{ ...summary, revision: -1, historyRevision: undefined }]);
  }

  const withPages: ChatHistory['withPages'] = (operation) =>
    runSerially(async () => {
      openedPages ??= await openPageStore({
        storage: core.storage,
        cache,
        conversationId,
        isRestorable: (key) => getPeriods().some(({ range }) => isInRange(key, range)),
        onPageLost: invalidateRevisions,
      });
      return operation(openedPages);
    });

  function getGaps({ index: { gaps, checkpoints } }: PageStore): ReadablePeriod[] {
    return getPeriods().flatMap((period) => {
      if (!(period.joinedAt in checkpoints)) return period;
      return gaps.flatMap((gap) => intersectRanges(gap, period.range) ?? []).map((range) => ({ ...period, range }));
    });
  }

  function locateSlice(
    pages: PageStore,
    cursor: MessageOrderKey,
    direction: Direction,
  ): { gap: ReadablePeriod } | { page?: PageReference; range: KeyRange } {
    const isOlder = direction === 'older';
    const rangeBeyond = getRangeBeyond(cursor, direction);
    const gaps = getGaps(pages).filter(({ range }) => intersectRanges(range, rangeBeyond));
    const gap = gaps.at(isOlder ? -1 : 0);
    const storedRange = isOlder
      ? { start: gap?.range.end ?? MIN_KEY, end: cursor }
      : { start: cursor, end: gap?.range.start ?? MAX_KEY };
    if (gap && !isKeyBefore(storedRange.start, storedRange.end))
      return { gap: { ...gap, range: intersectRanges(gap.range, rangeBeyond)! } };
    let pageIndex = pages.findPageIndex(cursor);
    if (isOlder && !isKeyBefore(pages.getPageRange(pageIndex).start, cursor)) pageIndex--;
    return { page: pages.index.pages[pageIndex], range: intersectRanges(storedRange, pages.getPageRange(pageIndex))! };
  }

  const toSlice = (messages: ServerMessage[], range: KeyRange): MessageSlice => ({
    range,
    messages: messages.filter((message) => isInRange(message, range)),
  });

  async function readStoredSlice(
    pages: PageStore,
    cursor: MessageOrderKey,
    direction: Direction,
  ): ReturnType<ChatHistory['readSlice']> {
    const location = locateSlice(pages, cursor, direction);
    if ('gap' in location) return location;
    const messages = location.page ? await pages.readPage(location.page) : [];
    return messages ? toSlice(messages, location.range) : readStoredSlice(pages, cursor, direction);
  }

  async function refreshSummary(pages: PageStore, changedMessages: ServerMessage[] = []): Promise<void> {
    const messages = await readUnreadRange(tables, conversationId, (cursor) => readStoredSlice(pages, cursor, 'older'));
    updateSummary(tables, conversationId, messages, changedMessages);
  }

  const storeMessages: ChatHistory['storeMessages'] = (messages, updateIndex) =>
    withPages(async (pages) => {
      const storedMessages = await pages.upsertMessages(messages.filter(isRetained), updateIndex);
      if (storedMessages.length > 0) onStored(storedMessages);
      outbox.jobs.removeJobs(messages.filter(({ senderId }) => senderId === core.userId).map(({ id }) => id));
      await refreshSummary(pages, storedMessages);
      return storedMessages;
    });

  const downloadSlice: ChatHistory['downloadSlice'] = async (period, request) => {
    const confirmedTime = core.clock.getConfirmedTime();
    const { messages, range } = await source.fetchSlice(period, request);
    const storedMessages = await storeMessages(messages, (index) => {
      if (!(period.joinedAt in index.checkpoints)) {
        index.gaps = addRange(index.gaps, getPeriodRange(period));
        index.checkpoints[period.joinedAt] = Math.max(confirmedTime, ...messages.map((item) => item.serverUpdatedAt));
      }
      index.gaps = subtractRange(index.gaps, range);
    });
    return { messages: storedMessages, range };
  };

  const readSlice: ChatHistory['readSlice'] = (cursor, direction) =>
    withPages((pages) => readStoredSlice(pages, cursor, direction));

  return {
    source,
    withPages,
    readSlice,
    storeMessages,
    downloadSlice,
    listGaps: () => withPages(getGaps),
    refreshSummary: () => withPages(refreshSummary),
    async downloadMessage(messageId) {
      const message = await source.fetchMessage(messageId);
      const period = message && getPeriods().find(({ range }) => isInRange(message, range));
      // Only a checkpoint guarantees that a later recall reaches the stored copy.
      const hasCheckpoint = period && (await withPages(({ index }) => period.joinedAt in index.checkpoints));
      return hasCheckpoint ? ((await storeMessages([message]))[0] ?? null) : message;
    },
    removeClearedMessages: () =>
      withPages(async (pages) => {
        const retainedMessages = (await pages.readAllPages()).filter(isRetained);
        pages.removeAllPages();
        await pages.upsertMessages(retainedMessages.filter((message) => isMessageVisible(tables, message)));
        await refreshSummary(pages);
      }),
    getCachedSlice(cursor, direction) {
      const location = openedPages && locateSlice(openedPages, cursor, direction);
      if (!location || 'gap' in location) return location;
      const messages = location.page ? openedPages?.getCachedPage(location.page) : [];
      return messages && toSlice(messages, location.range);
    },
    loadSlice(cursor, direction, limit = HISTORY_PAGE_SIZE) {
      // An open window and the chat's sync request the newest page at the same time.
      const loadKey = JSON.stringify([cursor, direction, getPeriods()]);
      const load =
        pendingLoads.get(loadKey) ??
        readSlice(cursor, direction)
          .then((slice) =>
            'gap' in slice ? downloadSlice(slice.gap, { range: slice.gap.range, direction, limit }) : slice,
          )
          .finally(() => pendingLoads.delete(loadKey));
      pendingLoads.set(loadKey, load);
      return load;
    },
  };
}

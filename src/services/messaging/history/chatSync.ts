// Synchronizes one chat's stored messages, and listens to those of the current membership period.
import { toTimestampValue } from '../../../domain/common/timestampValue';
import { intersectRanges, isKeyBefore, MAX_KEY, toTimeKey } from '../../../domain/message/keyRanges';
import { decodeMessage } from '../../../domain/message/messageDecoder';
import { EDIT_WINDOW_MS, RECALL_WINDOW_MS } from '../../../domain/message/messageLimits';
import { getMessagesPath } from '../../../domain/message/messageRules';
import type { Unsubscribe } from '../../../types/backend';
import { subscribeFromCheckpoint, SYNC_OVERLAP_MS, SYNC_PAGE_SIZE } from '../../sync/checkpointedListener';
import { getReadablePeriods, type ReadablePeriod } from '../chatTables';
import type { MessagingContext } from '../messagingContext';
import type { ChatHistory } from './chatHistory';
import { readUnreadRange } from './chatSummary';

/** A message that is older than a checkpoint by this much can no longer arrive or be recalled after it. */
const SETTLING_TIME_MS = RECALL_WINDOW_MS + SYNC_OVERLAP_MS;

interface ChatSyncEvents {
  onStatusChange(isCurrent: boolean): void;
  /** The caller unsubscribes and tries again later. */
  onError(error: unknown): void;
}

export function startChatSync(
  context: MessagingContext,
  conversationId: string,
  history: ChatHistory,
  { onStatusChange, onError }: ChatSyncEvents,
): Unsubscribe {
  const { core, tables, outbox } = context;
  const confirmedServerTime = core.clock.getConfirmedTime();
  const periods = getReadablePeriods(tables, conversationId);
  const acknowledgedMessages = outbox.listMessages(conversationId).filter(({ state }) => state === 'sent');
  let isActive = true;
  let detachListener: Unsubscribe | undefined;

  const handleError = (error: unknown): void => void (isActive && onError(error));
  const readCheckpoint = ({ joinedAt }: ReadablePeriod): Promise<number | undefined> =>
    history.withPages(({ index }) => index.checkpoints[joinedAt]);

  /** Downloads again the stored messages whose changes no listener will report. */
  async function verifyStoredMessages(period: ReadablePeriod): Promise<void> {
    const { joinedAt, leftAt } = period;
    const startTime = await history.withPages(({ index: { checkpoints, pages } }) => {
      const checkpoint = checkpoints[joinedAt];
      // Without a checkpoint, a period has pages only if its index was unreadable or is of format 1.
      if (checkpoint === undefined)
        return pages.find(({ firstKey }) => firstKey.serverAt >= joinedAt)?.firstKey.serverAt;
      if (leftAt === null || checkpoint > leftAt + SETTLING_TIME_MS) return undefined;
      // The departure ends all editing, so only a device that had not caught up by then can lack an edit.
      return checkpoint < leftAt ? checkpoint - EDIT_WINDOW_MS - SYNC_OVERLAP_MS : leftAt - SETTLING_TIME_MS;
    });
    let range =
      startTime === undefined
        ? undefined
        : intersectRanges(period.range, { start: toTimeKey(startTime), end: MAX_KEY });
    while (range && isActive) {
      const slice = await history.downloadSlice(period, { range, direction: 'newer', limit: SYNC_PAGE_SIZE });
      range = isKeyBefore(slice.range.end, range.end) ? { ...range, start: slice.range.end } : undefined;
      if (!range && leftAt !== null) {
        const checkpoint = Math.max(confirmedServerTime, leftAt);
        await history.storeMessages([], (index) => (index.checkpoints[joinedAt] = checkpoint));
      }
    }
  }

  /** The listener does not deliver a message that was acknowledged before the chat's first checkpoint. */
  async function fetchAcknowledgedMessages(): Promise<void> {
    for (const { id } of acknowledgedMessages.splice(0)) {
      const message = outbox.jobs.getRecord(id) && (await history.source.fetchMessage(id));
      if (message) await history.storeMessages([message]);
    }
  }

  async function reportStatus(isCurrent: boolean): Promise<void> {
    if (isCurrent && isActive) {
      await readUnreadRange(tables, conversationId, (cursor) => history.loadSlice(cursor, 'older'));
      await fetchAcknowledgedMessages();
    }
    if (isActive) onStatusChange(isCurrent);
  }

  async function runSync(): Promise<void> {
    const { historyRevision } = tables.conversationStates.getRecord(conversationId) ?? {};
    const arePastPeriodsSynced = historyRevision === tables.summaries.getRecord(conversationId)?.historyRevision;
    for (const period of periods)
      if (period.leftAt === null || !arePastPeriodsSynced) await verifyStoredMessages(period);
    const period = periods.find(({ leftAt }) => leftAt === null);
    if (!period) return history.refreshSummary().then(() => reportStatus(true));
    if ((await readCheckpoint(period)) === undefined) await history.loadSlice(MAX_KEY, 'older');
    const initialCheckpoint = await readCheckpoint(period);
    if (!isActive) return;
    detachListener = subscribeFromCheckpoint(core, {
      // The rules deny a query that lacks this filter.
      query: {
        path: getMessagesPath(conversationId),
        filters: [['serverAt', '>=', toTimestampValue(period.range.start.serverAt)]],
      },
      checkpoint: initialCheckpoint ?? 0,
      onBatch: ({ documents, checkpoint, isCurrent }) =>
        history
          .storeMessages(documents.map(decodeMessage), (index) => (index.checkpoints[period.joinedAt] = checkpoint))
          .then(() => reportStatus(isCurrent))
          .catch(handleError),
    });
  }

  runSync().catch(handleError);
  return () => {
    isActive = false;
    detachListener?.();
  };
}

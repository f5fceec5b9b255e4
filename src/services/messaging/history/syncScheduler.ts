// Decides which chats sync their messages: the open ones, and changed ones until they have caught up.
import type { Conversation } from '../../../domain/conversation/conversation';
import { isKeyBefore } from '../../../domain/message/keyRanges';
import type { Unsubscribe } from '../../../types/backend';
import { createBatchedTask } from '../../../utils/scheduling';
import { getReadablePeriods } from '../chatTables';
import type { MessagingContext } from '../messagingContext';
import type { ChatHistory } from './chatHistory';
import { getUnreadStartKey, getUnsyncedPreview, isChatSynced } from './chatSummary';
import { startChatSync } from './chatSync';

/** Keeps a listener's set-up out of the frame that opens a chat or shows a message. */
const RECONCILE_DELAY_MS = 40;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_CONCURRENT_CATCH_UPS = 4;
/** A slower catch-up continues, but no longer counts toward the limit, so no chat can stall the others. */
const CATCH_UP_SLOT_MS = 5_000;
/** Listeners stay attached after catching up, so an active chat does not read the sync overlap for each message. */
const MAX_IDLE_SYNC_COUNT = 8;
/** A new device fetches this many recent chats eagerly, so they are readable offline. */
const PREFETCHED_CHAT_COUNT = 15;

interface ActiveSync {
  /** What the sync was started for. It restarts when this changes. */
  scope: string;
  historyRevision?: number;
  isCurrent: boolean;
  startedAt: number;
  unsubscribe: Unsubscribe;
  /** Set while the server is known to have a message that the sync has not delivered. */
  endExpectation?: () => void;
}

export interface SyncScheduler {
  startSync(): void;
  /** Keeps the chat current until the returned function is called. */
  retainChat(conversationId: string): Unsubscribe;
}

export function createSyncScheduler(
  context: MessagingContext,
  getHistory: (conversationId: string) => ChatHistory,
): SyncScheduler {
  const { core, tables, outbox, openChatIds } = context;
  /** In order of last activity. */
  const syncs = new Map<string, ActiveSync>();
  const failures = new Map<string, { delayMs: number; isWaiting: boolean }>();
  const scheduleReconcile = createBatchedTask(reconcileSyncs, RECONCILE_DELAY_MS, core.signal);
  const scheduleSlotCheck = createBatchedTask(reconcileSyncs, CATCH_UP_SLOT_MS, core.signal);
  const getHistoryRevision = (id: string): number | undefined =>
    tables.conversationStates.getRecord(id)?.historyRevision;
  const getScope = (id: string): string => JSON.stringify([getHistoryRevision(id), getReadablePeriods(tables, id)]);
  let isStarted = false;

  function stopSync(conversationId: string): void {
    const sync = syncs.get(conversationId);
    sync?.unsubscribe();
    sync?.endExpectation?.();
    syncs.delete(conversationId);
  }

  function retryAfterBackoff(conversationId: string, error: unknown): void {
    stopSync(conversationId);
    if (!core.connection.isOnline()) return;
    core.reportError(`Syncing conversationId ${conversationId}`, error);
    const previousDelayMs = failures.get(conversationId)?.delayMs ?? 0;
    const failure = {
      delayMs: Math.min(2 * previousDelayMs || MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS),
      isWaiting: true,
    };
    failures.set(conversationId, failure);
    function endBackoff(): void {
      failure.isWaiting = false;
      reconcileSyncs();
    }
    createBatchedTask(endBackoff, failure.delayMs, core.signal)();
    scheduleReconcile();
  }

  function ensureSync(conversationId: string): void {
    if (syncs.has(conversationId) || failures.get(conversationId)?.isWaiting) return;
    if (getReadablePeriods(tables, conversationId).length === 0) return;
    const sync: ActiveSync = {
      scope: getScope(conversationId),
      historyRevision: getHistoryRevision(conversationId),
      isCurrent: false,
      startedAt: performance.now(),
      unsubscribe: startChatSync(context, conversationId, getHistory(conversationId), {
        onError: (error) => retryAfterBackoff(conversationId, error),
        onStatusChange(isCurrent) {
          sync.isCurrent = isCurrent;
          if (isCurrent) failures.delete(conversationId);
          syncs.delete(conversationId);
          syncs.set(conversationId, sync);
          scheduleReconcile();
        },
      }),
    };
    syncs.set(conversationId, sync);
  }

  function needsSync({ id, lastMessage, lastMessageAt }: Conversation, recencyIndex: number): boolean {
    if (tables.summaries.getRecord(id)) return !isChatSynced(tables, id);
    // The first sync delivers the oldest chats first.
    if (!(lastMessage || getHistoryRevision(id)) || !tables.conversations.syncStatus.getState().hasSynced) return false;
    if (recencyIndex < PREFETCHED_CHAT_COUNT || lastMessageAt > core.signedInAt) return true;
    return lastMessage !== null && !isKeyBefore(lastMessage, getUnreadStartKey(tables, id));
  }

  function markRevisionsSynced(conversationId: string, { historyRevision }: ActiveSync): void {
    const summary = tables.summaries.getRecord(conversationId);
    const revision = tables.conversations.getRecord(conversationId)?.revision ?? -1;
    if (summary && (summary.revision !== revision || summary.historyRevision !== historyRevision))
      void tables.summaries.putRecords([{ ...summary, revision, historyRevision }]);
  }

  function reconcileSyncs(): void {
    if (!isStarted || !core.connection.isOnline()) return;
    const acknowledgedIds = outbox.jobs
      .listRecords()
      .flatMap(({ state, payload }) => (state === 'acknowledged' ? payload.message.conversationId : []));
    for (const [id, sync] of syncs) {
      if (sync.scope !== getScope(id)) {
        stopSync(id);
      } else if (acknowledgedIds.includes(id) || getUnsyncedPreview(tables, id)) {
        sync.endExpectation ??= core.connection.expectAnswer('read');
      } else {
        sync.endExpectation?.();
        sync.endExpectation = undefined;
        if (sync.isCurrent) markRevisionsSynced(id, sync);
      }
    }
    const requiredIds = new Set([...openChatIds, ...acknowledgedIds]);
    requiredIds.forEach(ensureSync);

    const holdsSlot = ({ isCurrent, startedAt }: ActiveSync): boolean =>
      !isCurrent && performance.now() - startedAt < CATCH_UP_SLOT_MS;
    const conversations = tables.conversations
      .listRecords()
      .sort((left, right) => right.lastMessageAt - left.lastMessageAt);
    for (const { id } of conversations.filter(needsSync)) {
      if ([...syncs.values()].filter(holdsSlot).length >= MAX_CONCURRENT_CATCH_UPS) {
        scheduleSlotCheck();
        break;
      }
      ensureSync(id);
    }
    const idleIds = [...syncs].flatMap(([id, sync]) =>
      sync.isCurrent && !sync.endExpectation && !requiredIds.has(id) ? id : [],
    );
    idleIds.slice(0, -MAX_IDLE_SYNC_COUNT).forEach(stopSync);
  }

  /** A closed chat's sync starts again if the chat has changed. */
  function stopIdleSyncs(): void {
    [...syncs.keys()].filter((id) => !openChatIds.includes(id) && isChatSynced(tables, id)).forEach(stopSync);
    scheduleReconcile();
  }

  return {
    startSync() {
      isStarted = true;
      const { conversations, memberships, conversationStates, prefs, summaries } = tables;
      const sources = [conversations, conversations.syncStatus, memberships, conversationStates, prefs, summaries];
      for (const source of [...sources, outbox.jobs, core.connection]) source.subscribe(scheduleReconcile);
      core.connection.subscribeToReconnection(stopIdleSyncs);
      core.addCleanup(() => [...syncs.keys()].forEach(stopSync));
      reconcileSyncs();
    },
    retainChat(conversationId) {
      openChatIds.push(conversationId);
      scheduleReconcile();
      return () => {
        openChatIds.splice(openChatIds.indexOf(conversationId), 1);
        scheduleReconcile();
      };
    },
  };
}

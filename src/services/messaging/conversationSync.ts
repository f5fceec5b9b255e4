// Decides which conversations have a message listener: the open ones, and changed ones until they have caught up.
import type { Conversation } from '../../domain/conversation/conversation';
import { compareMessages, isAfterMarker } from '../../domain/message/messageRules';
import type { Unsubscribe } from '../../types/backend';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { hasTableSynced } from '../sync/syncedTable';
import { getSyncStartTime, isMessageVisible, type ChatTables } from './chatTables';
import { isUnreadRangeLoaded } from './conversationSummary';
import { createMessageQuery, type MessageHistory } from './messageHistory';
import { subscribeToMessages } from './messageListener';
import { createStallDetector } from './stallDetector';

const RECONCILE_DELAY_MS = 40;
const ERROR_RETRY_DELAY_MS = 2_000;
const MAX_CONCURRENT_CATCH_UPS = 4;
/** Listeners stay attached after catching up, so an active chat does not read the sync overlap for each message. */
const MAX_IDLE_LISTENER_COUNT = 8;
/** A new device fetches this many recent chats without being asked, so they are readable offline. */
const PREFETCHED_CHAT_COUNT = 15;

interface Listener {
  startTime: number;
  isCurrent: boolean;
  unsubscribe: Unsubscribe;
}

export interface ConversationSync {
  startSync(): void;
  /** Keeps the conversation loaded and current until the returned function is called. */
  retainConversation(conversationId: string): Unsubscribe;
}

export function createConversationSync(
  core: AccountCore,
  tables: ChatTables,
  getHistory: (conversationId: string) => MessageHistory,
): ConversationSync {
  /** In order of last activity. */
  const listeners = new Map<string, Listener>();
  const retainedIds: string[] = [];
  const failedIds = new Set<string>();
  const scheduleReconcile = createBatchedTask(reconcileListeners, RECONCILE_DELAY_MS, core.signal);
  const scheduleRetry = createBatchedTask(retryFailedListeners, ERROR_RETRY_DELAY_MS, core.signal);
  const reportProgress = createStallDetector(restartStalledListener, core.signal);
  let isStarted = false;

  /** Whether the preview or an acknowledgement shows a message that the listener has not delivered. */
  function isBehindServer(conversationId: string): boolean {
    const preview = tables.conversations.getRecord(conversationId)?.lastMessage;
    const stored = tables.summaries.getRecord(conversationId)?.lastMessage;
    if (preview && isMessageVisible(tables, preview) && (!stored || compareMessages(preview, stored) > 0)) return true;
    return tables.outbox
      .listRecords()
      .some((message) => message.conversationId === conversationId && message.state === 'sent');
  }

  function restartStalledListener(conversationId: string): void {
    if (listeners.has(conversationId) && isBehindServer(conversationId)) stopListener(conversationId);
    scheduleReconcile();
  }

  function retryFailedListeners(): void {
    failedIds.clear();
    reconcileListeners();
  }

  function stopListener(conversationId: string): void {
    listeners.get(conversationId)?.unsubscribe();
    listeners.delete(conversationId);
    if (!retainedIds.includes(conversationId)) void getHistory(conversationId).unloadPages(0);
  }

  function startListener(conversationId: string): void {
    const startTime = getSyncStartTime(tables, conversationId);
    if (startTime === null || listeners.has(conversationId) || failedIds.has(conversationId)) return;
    const history = getHistory(conversationId);
    const unsubscribe = subscribeToMessages(core, {
      history,
      query: createMessageQuery(conversationId, startTime),
      joinedAt: tables.memberships.getRecord(conversationId)!.joinedAt,
      hasUnreadRange: () => isUnreadRangeLoaded(tables, conversationId, history.getState().messages),
      onStatusChange(isCurrent) {
        listeners.delete(conversationId);
        listeners.set(conversationId, { startTime, isCurrent, unsubscribe });
        scheduleReconcile();
      },
      onError() {
        stopListener(conversationId);
        failedIds.add(conversationId);
        scheduleRetry();
      },
    });
    listeners.set(conversationId, { startTime, isCurrent: false, unsubscribe });
  }

  function needsSync(conversation: Conversation, recencyIndex: number): boolean {
    const summary = tables.summaries.getRecord(conversation.id);
    if (summary) return summary.revision !== conversation.revision;
    // The first sync delivers the oldest chats first.
    if (!conversation.lastMessage || !hasTableSynced(tables.conversations)) return false;
    const membership = tables.memberships.getRecord(conversation.id);
    return (
      recencyIndex < PREFETCHED_CHAT_COUNT ||
      (membership !== undefined && isAfterMarker(conversation.lastMessage, membership)) ||
      conversation.lastMessageAt > core.signedInAt
    );
  }

  function markRevisionSynced(conversationId: string): void {
    const revision = tables.conversations.getRecord(conversationId)?.revision;
    const summary = tables.summaries.getRecord(conversationId);
    if (summary && revision !== undefined && summary.revision !== revision) {
      void tables.summaries.putRecords([{ ...summary, revision }]);
    }
  }

  function reconcileListeners(): void {
    if (!isStarted || !core.adapters.deviceStatus.getState().isOnline) return;
    for (const [conversationId, listener] of listeners) {
      const isBehind = isBehindServer(conversationId);
      if (listener.startTime !== getSyncStartTime(tables, conversationId)) stopListener(conversationId);
      else if (listener.isCurrent && !isBehind) markRevisionSynced(conversationId);
    }
    const acknowledgedMessages = tables.outbox.listRecords().filter((message) => message.state === 'sent');
    const requiredIds = new Set([...retainedIds, ...acknowledgedMessages.map((message) => message.conversationId)]);
    requiredIds.forEach(startListener);
    // No listener will bring the server's copy of a message that was sent before the user rejoined.
    const unreachableMessages = acknowledgedMessages.filter(({ conversationId, createdAt }) => {
      const listener = listeners.get(conversationId);
      return listener?.isCurrent && createdAt < listener.startTime;
    });
    void tables.outbox.removeRecords(unreachableMessages.map(({ id }) => id));

    const conversations = tables.conversations
      .listRecords()
      .sort((left, right) => right.lastMessageAt - left.lastMessageAt);
    for (const { id } of conversations.filter(needsSync)) {
      if ([...listeners.values()].filter(({ isCurrent }) => !isCurrent).length >= MAX_CONCURRENT_CATCH_UPS) break;
      startListener(id);
    }
    const idleIds = [...listeners.keys()].filter((id) => listeners.get(id)!.isCurrent && !requiredIds.has(id));
    idleIds.slice(0, -MAX_IDLE_LISTENER_COUNT).forEach(stopListener);
    for (const conversationId of listeners.keys()) reportProgress(conversationId, isBehindServer(conversationId));
  }

  return {
    startSync() {
      isStarted = true;
      const { conversations, memberships, conversationStates, prefs, outbox } = tables;
      for (const source of [
        conversations,
        conversations.syncStatus,
        memberships,
        conversationStates,
        prefs,
        outbox,
        core.adapters.deviceStatus,
      ]) {
        core.addCleanup(source.subscribe(scheduleReconcile));
      }
      core.addCleanup(() => listeners.forEach((listener) => listener.unsubscribe()));
      scheduleReconcile();
    },
    retainConversation(conversationId) {
      const history = getHistory(conversationId);
      retainedIds.push(conversationId);
      // The stored messages render before the listener starts.
      void history.loadWindow().then(() => setTimeout(scheduleReconcile));
      return () => {
        retainedIds.splice(retainedIds.indexOf(conversationId), 1);
        if (!retainedIds.includes(conversationId)) void history.unloadPages(1);
        scheduleReconcile();
      };
    },
  };
}

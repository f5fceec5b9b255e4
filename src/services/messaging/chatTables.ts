// The synced and device-only tables behind chats.
import type {
  Conversation,
  ConversationState,
  ConversationSummary,
  Draft,
  LocalChatPrefs,
  Membership,
  ReadMarker,
  Roster,
} from '../../domain/conversation/conversation';
import type { HiddenMessage, OutboxMessage, PendingReaction, ServerMessage } from '../../domain/message/message';
import { isMarkerAhead } from '../../domain/message/messageRules';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable, getRecordId, type RecordTable } from '../storage/recordTable';
import type { SyncQuery } from '../sync/checkpointedListener';
import { createSyncedTable, type SyncedTable } from '../sync/syncedTable';

/** Keyed by conversation id, except `hiddenMessages`, `outbox` and `pendingReactions`, which are keyed by message id. */
export type ChatTables = {
  conversations: SyncedTable<Conversation>;
  memberships: SyncedTable<Membership>;
  conversationStates: SyncedTable<ConversationState>;
  hiddenMessages: SyncedTable<HiddenMessage>;
  rosters: RecordTable<Roster>;
  summaries: RecordTable<ConversationSummary>;
  /** The newest read marker among the other members. */
  peerReadMarkers: RecordTable<ReadMarker & { id: string }>;
  prefs: RecordTable<LocalChatPrefs>;
  drafts: RecordTable<Draft>;
  outbox: RecordTable<OutboxMessage>;
  pendingReactions: RecordTable<PendingReaction>;
};

export function createConversationQuery(userId: string): SyncQuery {
  return { path: 'conversations', filters: [['memberIds', 'array-contains', userId]] };
}

export function createChatTables(core: AccountCore): ChatTables {
  const { storage, userId } = core;
  const createUserTable = <T extends { id: string }>(name: string): SyncedTable<T> =>
    createSyncedTable<T>(core, { name, query: { path: `users/${userId}/${name}` }, getKey: getRecordId });
  const createLocalTable = <T extends { id: string }>(name: string): RecordTable<T> =>
    createRecordTable<T>(storage, name, getRecordId);

  return {
    conversations: createSyncedTable<Conversation>(core, {
      name: 'conversations',
      query: createConversationQuery(userId),
      getKey: getRecordId,
    }),
    memberships: createSyncedTable<Membership>(core, {
      name: 'memberships',
      query: { path: 'members', isCollectionGroup: true, filters: [['userId', '==', userId]] },
      getKey: (membership) => membership.conversationId,
      // The local read marker is ahead of the server's while its write is queued.
      mergeRecord: (remote, { lastReadAt, lastReadSequence, lastReadMessageId }) => {
        const localMarker = { lastReadAt, lastReadSequence, lastReadMessageId };
        return isMarkerAhead(localMarker, remote) ? { ...remote, ...localMarker } : remote;
      },
    }),
    conversationStates: createUserTable('conversationStates'),
    hiddenMessages: createUserTable('hiddenMessages'),
    rosters: createRecordTable<Roster>(storage, 'rosters', (roster) => roster.conversationId),
    summaries: createLocalTable('summaries'),
    peerReadMarkers: createLocalTable('peerReadMarkers'),
    prefs: createLocalTable('chatPrefs'),
    drafts: createLocalTable('drafts'),
    outbox: createLocalTable('outbox'),
    pendingReactions: createLocalTable('pendingReactions'),
  };
}

/** False for a message that was deleted for this user or cleared from this device. */
export function isMessageVisible(
  tables: ChatTables,
  message: Pick<ServerMessage, 'id' | 'conversationId' | 'serverAt'>,
): boolean {
  const hiddenBefore = tables.prefs.getRecord(message.conversationId)?.hiddenBefore ?? 0;
  return (
    message.serverAt > hiddenBefore &&
    tables.hiddenMessages.getRecord(message.id)?.conversationId !== message.conversationId
  );
}

/** The earliest `serverAt` that this device syncs, or `null` if the user is not a current member. */
export function getSyncStartTime(tables: ChatTables, conversationId: string): number | null {
  const membership = tables.memberships.getRecord(conversationId);
  if (!membership || tables.conversationStates.getRecord(conversationId)?.removedAt) return null;
  return Math.max(membership.joinedAt, (tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0) + 1);
}

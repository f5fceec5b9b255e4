// The synced and device-only tables of chats.
import type {
  Conversation,
  ConversationState,
  ConversationSummary,
  Draft,
  LocalChatPrefs,
  Membership,
  Roster,
} from '../../domain/conversation/conversation';
import {
  getPeriodRange,
  listMembershipPeriods,
  type MembershipPeriod,
} from '../../domain/conversation/membershipPeriods';
import { getRangeBeyond, intersectRanges, toTimeKey, type KeyRange } from '../../domain/message/keyRanges';
import type { MessageReference, ServerMessage } from '../../domain/message/message';
import { getRecordId, SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import type { AccountCore } from '../account/accountCore';
import type { RecordTable } from '../storage/recordTable';
import { createSyncedTable, type SyncedTable } from '../sync/syncedTable';

/** Keyed by conversation id, except `hiddenMessages`, which is keyed by message id. */
export interface ChatTables {
  conversations: SyncedTable<Conversation>;
  memberships: SyncedTable<Membership>;
  conversationStates: SyncedTable<ConversationState>;
  hiddenMessages: SyncedTable<MessageReference>;
  rosters: RecordTable<Roster>;
  summaries: RecordTable<ConversationSummary>;
  /** The parts of a chat that another member has read. */
  readRanges: RecordTable<{ id: string; ranges: KeyRange[] }>;
  prefs: RecordTable<LocalChatPrefs>;
  drafts: RecordTable<Draft>;
}

export interface ReadablePeriod extends MembershipPeriod {
  /** The part of the period that was not cleared from this device. */
  range: KeyRange;
}

export function createChatTables(core: AccountCore): ChatTables {
  const derived = { getKey: getRecordId, isRestorable: true, isBucketed: true };
  return {
    conversations: createSyncedTable(core, SYNCED_COLLECTIONS.conversations),
    memberships: createSyncedTable(core, SYNCED_COLLECTIONS.memberships),
    conversationStates: createSyncedTable(core, SYNCED_COLLECTIONS.conversationStates),
    hiddenMessages: createSyncedTable(core, SYNCED_COLLECTIONS.hiddenMessages),
    rosters: core.createTable<Roster>({
      name: 'rosters',
      getKey: (roster) => roster.conversationId,
      isRestorable: true,
    }),
    summaries: core.createTable<ConversationSummary>({ name: 'summaries', ...derived }),
    readRanges: core.createTable<{ id: string; ranges: KeyRange[] }>({ name: 'readRanges', ...derived }),
    prefs: core.createTable<LocalChatPrefs>({ name: 'chatPrefs', getKey: getRecordId }),
    drafts: core.createTable<Draft>({ name: 'drafts', getKey: getRecordId }),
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

export function getCurrentMembership(tables: ChatTables, conversationId: string): Membership | undefined {
  const membership = tables.memberships.getRecord(conversationId);
  const periods = listMembershipPeriods(tables.conversationStates.getRecord(conversationId), membership);
  return periods.at(-1)?.leftAt === null ? membership : undefined;
}

/** What this device can fetch from the server, oldest first. */
export function getReadablePeriods(tables: ChatTables, conversationId: string): ReadablePeriod[] {
  const hiddenBefore = tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0;
  const retainedRange = getRangeBeyond(toTimeKey(hiddenBefore + 1), 'newer');
  const state = tables.conversationStates.getRecord(conversationId);
  return listMembershipPeriods(state, tables.memberships.getRecord(conversationId)).flatMap((period) => {
    const range = intersectRanges(getPeriodRange(period), retainedRange);
    return range ? { ...period, range } : [];
  });
}

// Derives a conversation's unread messages and preview from its stored messages.
import { MAX_BADGE_COUNT } from '../../domain/conversation/conversationLimits';
import type { ServerMessage } from '../../domain/message/message';
import { countsAsUnread, isAfterMarker, toPreviewMessage } from '../../domain/message/messageRules';
import type { ChatTables } from './chatTables';

/** Bounds the history that is loaded to reach the read marker. */
const MAX_UNREAD_RANGE_SIZE = 1_000;

export function getUnreadMessages(
  tables: ChatTables,
  conversationId: string,
  messages: ServerMessage[],
): ServerMessage[] {
  const membership = tables.memberships.getRecord(conversationId);
  if (!membership) return [];
  const { joinedAt, userId } = membership;
  return messages.filter(
    (message) => isAfterMarker(message, membership) && message.serverAt >= joinedAt && countsAsUnread(message, userId),
  );
}

/** Whether `messages`, the newest of the conversation, reach back to the read marker. */
export function isUnreadRangeLoaded(tables: ChatTables, conversationId: string, messages: ServerMessage[]): boolean {
  const membership = tables.memberships.getRecord(conversationId);
  if (!membership || messages.length >= MAX_UNREAD_RANGE_SIZE) return true;
  return messages.length > 0 && !isAfterMarker(messages[0]!, membership);
}

export function countUnreadMessages(tables: ChatTables, conversationId: string): number {
  const summary = tables.summaries.getRecord(conversationId);
  const membership = tables.memberships.getRecord(conversationId);
  if (!summary || !membership) return 0;
  return summary.unreadTimes.filter((serverAt, index) =>
    isAfterMarker({ serverAt, clientSequence: summary.unreadSequences?.[index] ?? 0 }, membership),
  ).length;
}

export function updateSummary(tables: ChatTables, conversationId: string, messages: ServerMessage[]): void {
  const previousSummary = tables.summaries.getRecord(conversationId);
  const lastMessage = messages.at(-1);
  const unreadMessages = getUnreadMessages(tables, conversationId, messages).slice(-(MAX_BADGE_COUNT + 1));
  const summary = {
    id: conversationId,
    revision: previousSummary?.revision ?? -1,
    lastMessage: lastMessage ? toPreviewMessage(lastMessage) : null,
    unreadTimes: unreadMessages.map(({ serverAt }) => serverAt),
    unreadSequences: unreadMessages.map(({ clientSequence }) => clientSequence),
  };
  if (JSON.stringify(summary) !== JSON.stringify(previousSummary)) void tables.summaries.putRecords([summary]);
}

// Derives a conversation's unread messages and preview from its stored messages.
import { MAX_BADGE_COUNT } from '../../types/limits';
import type { ServerMessage } from '../../types/message';
import { countsAsUnread, toPreviewMessage } from '../../utils/messages';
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
  const { lastReadAt, joinedAt, userId } = membership;
  return messages.filter(
    (message) => message.serverAt > lastReadAt && message.serverAt >= joinedAt && countsAsUnread(message, userId),
  );
}

/** Whether `messages`, the newest of the conversation, reach back to the read marker. */
export function isUnreadRangeLoaded(tables: ChatTables, conversationId: string, messages: ServerMessage[]): boolean {
  const lastReadAt = tables.memberships.getRecord(conversationId)?.lastReadAt ?? Infinity;
  return (messages[0]?.serverAt ?? Infinity) <= lastReadAt || messages.length >= MAX_UNREAD_RANGE_SIZE;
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
  };
  if (JSON.stringify(summary) !== JSON.stringify(previousSummary)) void tables.summaries.putRecords([summary]);
}

// The chat state that notifications depend on.
import { isMutedAt } from '../../domain/conversation/conversationRules';
import type { MessageReference, ServerMessage } from '../../domain/message/message';
import { isMessageVisible } from './chatTables';
import { getLastServerMessage } from './history/chatSummary';
import type { MessagingContext } from './messagingContext';

export interface AlertState {
  /** The newest visible message that the server has, with a truncated body. */
  getNewestMessage(conversationId: string): ServerMessage | null;
  /** Whether the chat is muted, or the user left it after `eventTime`. */
  isChatSilenced(conversationId: string, eventTime: number): boolean;
  /** Whether the message is known to be read, recalled or deleted. False if sync has not delivered it yet. */
  isMessageDismissed(message: MessageReference & { serverAt: number }): boolean;
}

export function createAlertState({ core, tables }: MessagingContext): AlertState {
  return {
    getNewestMessage: (conversationId) => getLastServerMessage(tables, conversationId),
    isChatSilenced(conversationId, eventTime) {
      const state = tables.conversationStates.getRecord(conversationId);
      return isMutedAt(state, core.clock.getServerTime()) || (state?.removedAt ?? 0) >= eventTime;
    },
    isMessageDismissed(message) {
      const { id, conversationId, serverAt } = message;
      const preview = getLastServerMessage(tables, conversationId);
      if ((preview?.id === id && preview.kind === 'recalled') || !isMessageVisible(tables, message)) return true;
      if (serverAt <= (tables.memberships.getRecord(conversationId)?.lastReadAt ?? 0)) return true;
      // Covers the recall of a message that is no longer the preview.
      const summary = tables.summaries.getRecord(conversationId);
      return (summary?.lastMessage?.serverAt ?? 0) >= serverAt && !summary?.unreadTimes.includes(serverAt);
    },
  };
}

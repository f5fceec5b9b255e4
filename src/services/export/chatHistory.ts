// Reads a chat's whole history for an export. Nothing is stored, so the device's quota does not limit it.
import type { Chat } from '../../domain/conversation/conversation';
import type { Message, ServerMessage } from '../../domain/message/message';
import { joinUnsentMessages, mergeMessages } from '../../domain/message/messagePages';
import type { AccountClient } from '../account/accountClient';

/** Why a history can lack messages. */
export type HistoryGap = 'unreachable' | 'removedGroup' | 'cleared';

export interface ExportedHistory {
  /** Oldest first, with the unsent messages. */
  messages: Message[];
  gaps: HistoryGap[];
}

export async function readWholeHistory(
  client: AccountClient,
  chat: Chat,
  signal: AbortSignal,
): Promise<ExportedHistory> {
  const { repository } = client.messaging;
  const gaps: HistoryGap[] = [];
  const downloadedMessages: ServerMessage[] = [];
  try {
    await repository.iterateMissingMessages(chat.id, (page) => downloadedMessages.push(...page), signal);
  } catch (error) {
    client.reportError(`Exporting conversationId ${chat.id}`, error);
    gaps.push('unreachable');
  }
  if (chat.isRemovedGroup) gaps.push('removedGroup');
  if (chat.hasClearedHistory) gaps.push('cleared');
  const storedMessages = await repository.readStoredMessages(chat.id);
  const serverMessages = mergeMessages(
    storedMessages.filter((message) => message.serverAt !== null),
    downloadedMessages,
  );
  const messages = joinUnsentMessages(
    serverMessages,
    storedMessages.filter((message) => message.serverAt === null),
  );
  return { messages: messages.filter(({ kind }) => kind !== 'recalled'), gaps };
}

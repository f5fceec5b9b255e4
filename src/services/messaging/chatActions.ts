// What a user can do to a chat or a message.
import { AppError } from '../../domain/common/errors';
import type { Draft, LocalChatPrefs } from '../../domain/conversation/conversation';
import { updateGroupContract, type GroupChange } from '../../domain/conversation/groupCallables';
import type { Message, MessageContent, OutboxMessage } from '../../domain/message/message';
import { recallMessageContract } from '../../domain/message/messageCallables';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { validateText } from '../../utils/text';
import type { AccountCore } from '../account/accountCore';
import type { ChatTables } from './chatTables';
import type { MessageHistory } from './messageHistory';
import type { Outbox } from './outbox';

type ClearHistoryHandler = (conversationId: string) => Promise<void>;

export interface ChatActions {
  sendText(
    conversationId: string,
    text: string,
    options?: Pick<MessageContent, 'replyToMessageId' | 'isForwarded'>,
  ): OutboxMessage;
  /** Queues `contents`, in order, in each conversation. An attachment keeps its object, so nothing is uploaded. */
  sendToChats(conversationIds: string[], contents: MessageContent[]): void;
  saveDraft(conversationId: string, text: string): void;
  /** Stores, with the draft, the message that the next sent message replies to. */
  setReplyTarget(conversationId: string, messageId: string | undefined): void;
  /** Removes the draft's reply target and returns it. */
  takeReplyTarget(conversationId: string): string | undefined;
  /** Delete for me, on all of the user's devices. */
  hideMessage(message: Message): void;
  recallMessage(message: Message): Promise<void>;
  updateGroup(conversationId: string, change: GroupChange): Promise<void>;
  setPinned(conversationId: string, pinned: boolean): void;
  setMuted(conversationId: string, muted: boolean): void;
  /** Removes the chat's messages from this device. Unsent messages stay. */
  clearHistory(conversationId: string): Promise<void>;
  /** Clears the history and hides the chat until its next message. */
  deleteChatLocally(conversationId: string): Promise<void>;
  /** `handler` runs after a chat's messages are removed, and `clearHistory` waits for it. */
  addClearHistoryHandler(handler: ClearHistoryHandler): void;
}

export function createChatActions(
  core: AccountCore,
  tables: ChatTables,
  outbox: Outbox,
  getHistory: (conversationId: string) => MessageHistory,
): ChatActions {
  const clearHistoryHandlers: ClearHistoryHandler[] = [];

  function updatePrefs(id: string, fields: Partial<LocalChatPrefs>): void {
    void tables.prefs.putRecords([{ ...tables.prefs.getRecord(id), ...fields, id }]);
  }

  function updateDraft(id: string, fields: Partial<Draft>): void {
    const draft = { id, text: '', ...tables.drafts.getRecord(id), ...fields };
    void (draft.text || draft.replyToMessageId ? tables.drafts.putRecords([draft]) : tables.drafts.removeRecords([id]));
  }

  function hideMessage({ id, conversationId }: Message): void {
    // An unsent message gets the record too: its write may already be in flight, or committed before a restart.
    void tables.hiddenMessages.putRecords([{ id, conversationId }]);
    core.writeQueue.enqueueWrite(`users/${core.userId}/hiddenMessages/${id}`, { conversationId });
    outbox.discardMessage(id);
  }

  async function clearHistory(conversationId: string): Promise<void> {
    const hiddenBefore = Math.max(
      tables.conversations.getRecord(conversationId)?.lastMessage?.serverAt ?? 0,
      tables.summaries.getRecord(conversationId)?.lastMessage?.serverAt ?? 0,
      tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0,
    );
    updatePrefs(conversationId, { hiddenBefore });
    for (const message of tables.outbox.listRecords()) {
      if (message.conversationId === conversationId && message.state === 'sent') outbox.discardMessage(message.id);
    }
    await getHistory(conversationId).removeAllMessages();
    await Promise.all(clearHistoryHandlers.map((handler) => handler(conversationId)));
  }

  return {
    hideMessage,
    clearHistory,
    sendText(conversationId, text, options) {
      const body = text.trim();
      const validity = validateText(body, MESSAGE_BODY_LIMIT);
      if (validity !== 'valid') {
        throw new AppError(
          `chats.errors.${validity}`,
          `body must have 1 to ${MESSAGE_BODY_LIMIT.maxGraphemes} graphemes`,
        );
      }
      return outbox.enqueueMessage(conversationId, { ...options, kind: 'text', body });
    },
    sendToChats(conversationIds, contents) {
      for (const conversationId of conversationIds) {
        for (const content of contents) outbox.enqueueMessage(conversationId, content);
      }
    },
    saveDraft: (conversationId, text) => updateDraft(conversationId, { text }),
    setReplyTarget: (conversationId, replyToMessageId) => updateDraft(conversationId, { replyToMessageId }),
    takeReplyTarget(conversationId) {
      const messageId = tables.drafts.getRecord(conversationId)?.replyToMessageId;
      if (messageId) updateDraft(conversationId, { replyToMessageId: undefined });
      return messageId;
    },
    recallMessage: ({ conversationId, id }) =>
      core.callFunction(recallMessageContract, { conversationId, messageId: id }),
    updateGroup: (conversationId, change) => core.callFunction(updateGroupContract, { conversationId, change }),
    setPinned: (conversationId, pinned) => updatePrefs(conversationId, { pinned }),
    setMuted(id, muted) {
      void tables.conversationStates.putRecords([{ ...tables.conversationStates.getRecord(id), id, muted }]);
      core.writeQueue.enqueueWrite(`users/${core.userId}/conversationStates/${id}`, { muted });
    },
    async deleteChatLocally(conversationId) {
      updatePrefs(conversationId, { isDeleted: true, pinned: false });
      void tables.drafts.removeRecords([conversationId]);
      await clearHistory(conversationId);
    },
    addClearHistoryHandler(handler) {
      clearHistoryHandlers.push(handler);
    },
  };
}

// What a user can do to a chat or a message.
import { AppError } from '../../domain/common/errors';
import type { Draft, LocalChatPrefs } from '../../domain/conversation/conversation';
import { updateGroupContract, type GroupChange } from '../../domain/conversation/groupCallables';
import type { MessageContent, UnsentMessage } from '../../domain/message/message';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { trimKeepingIndent, validateText } from '../../utils/text';
import type { MessageDeletion } from './messageDeletion';
import type { MessagingContext } from './messagingContext';

/** On iOS, each write of a short row rewrites AsyncStorage's manifest. */
const DRAFT_WRITE_DELAY_MS = 1_000;

type ClearHistoryHandler = (conversationId: string) => Promise<void>;

export interface ChatActions {
  sendText(
    conversationId: string,
    text: string,
    options?: Pick<MessageContent, 'replyToMessageId' | 'isForwarded'>,
  ): UnsentMessage;
  /** Queues `contents`, in order, in each conversation. An attachment keeps its object, so nothing is uploaded. */
  sendToChats(conversationIds: string[], contents: MessageContent[]): void;
  saveDraft(conversationId: string, text: string): void;
  /** Stores, with the draft, the message that the next sent message replies to. */
  setReplyTarget(conversationId: string, messageId: string | undefined): void;
  /** Removes the draft's reply target and returns it. */
  takeReplyTarget(conversationId: string): string | undefined;
  updateGroup(conversationId: string, change: GroupChange): Promise<void>;
  setPinned(conversationId: string, pinned: boolean): void;
  setMuted(conversationId: string, muted: boolean): void;
  /** Removes the chat's messages from this device. Unsent messages stay. */
  clearHistory(conversationId: string): Promise<void>;
  /** Clears the history, discards the failed messages, and hides the chat until its next message. */
  deleteChatLocally(conversationId: string): Promise<void>;
  /** `handler` runs after a chat's messages are removed, and `clearHistory` waits for it. */
  addClearHistoryHandler(handler: ClearHistoryHandler): void;
}

export function createChatActions(
  { core, tables, outbox }: MessagingContext,
  { hideMessage }: MessageDeletion,
  removeClearedMessages: (conversationId: string) => Promise<void>,
): ChatActions {
  const clearHistoryHandlers: ClearHistoryHandler[] = [];

  function updatePrefs(id: string, fields: Partial<LocalChatPrefs>): void {
    void tables.prefs.putRecords([{ ...tables.prefs.getRecord(id), ...fields, id }]);
  }

  function updateDraft(id: string, fields: Partial<Draft>): void {
    const draft = { id, text: '', ...tables.drafts.getRecord(id), ...fields };
    void (draft.text || draft.replyToMessageId
      ? tables.drafts.putRecords([draft], DRAFT_WRITE_DELAY_MS)
      : tables.drafts.removeRecords([id]));
  }

  async function clearHistory(conversationId: string): Promise<void> {
    const hiddenBefore = Math.max(
      tables.conversations.getRecord(conversationId)?.lastMessage?.serverAt ?? 0,
      tables.summaries.getRecord(conversationId)?.lastMessage?.serverAt ?? 0,
      tables.prefs.getRecord(conversationId)?.hiddenBefore ?? 0,
    );
    updatePrefs(conversationId, { hiddenBefore });
    outbox.jobs.removeJobs(
      outbox.listMessages(conversationId).flatMap(({ id, state }) => (state === 'sent' ? id : [])),
    );
    await removeClearedMessages(conversationId);
    await Promise.all(clearHistoryHandlers.map((handler) => handler(conversationId)));
  }

  return {
    clearHistory,
    sendText(conversationId, text, options) {
      const body = trimKeepingIndent(text);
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
    updateGroup: (conversationId, change) => core.callFunction(updateGroupContract, { conversationId, change }),
    setPinned: (conversationId, pinned) => updatePrefs(conversationId, { pinned }),
    setMuted: (id, muted) => tables.conversationStates.writeFields(id, { muted }),
    async deleteChatLocally(conversationId) {
      updatePrefs(conversationId, { isDeleted: true, pinned: false });
      void tables.drafts.removeRecords([conversationId]);
      for (const message of outbox.listMessages(conversationId)) if (message.state === 'failed') hideMessage(message);
      await clearHistory(conversationId);
    },
    addClearHistoryHandler(handler) {
      clearHistoryHandlers.push(handler);
    },
  };
}

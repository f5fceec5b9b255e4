// What a user can do to a chat or a message.
import type { LocalChatPrefs } from '../../domain/conversation/conversation';
import { updateGroupContract, type GroupChange } from '../../domain/conversation/groupCallables';
import { renewAlbums } from '../../domain/media/albums';
import type { MessageContent } from '../../domain/message/message';
import type { DraftActions } from './draftSync';
import type { MessageDeletion } from './messageDeletion';
import type { MessagingContext } from './messagingContext';

type ClearHistoryHandler = (conversationId: string) => Promise<void>;

export interface ChatActions {
  /** Queues `contents`, in order, in each conversation. An attachment keeps its object, so nothing is uploaded. */
  sendToChats(conversationIds: string[], contents: MessageContent[]): void;
  updateGroup(conversationId: string, change: GroupChange): Promise<void>;
  setPinned(conversationId: string, pinned: boolean): void;
  /** Without `durationMs`, a mute has no end. */
  setMuted(conversationId: string, isMuted: boolean, durationMs?: number): void;
  setArchived(conversationId: string, isArchived: boolean): void;
  setMarkedUnread(conversationId: string, isMarkedUnread: boolean): void;
  /** Removes the chat's messages from this device. Unsent messages stay. */
  clearHistory(conversationId: string): Promise<void>;
  /** Clears the history, discards the failed messages, and hides the chat until its next message. */
  deleteChatLocally(conversationId: string): Promise<void>;
  /** `handler` runs after a chat's messages are removed, and `clearHistory` waits for it. */
  addClearHistoryHandler(handler: ClearHistoryHandler): void;
}

export function createChatActions(
  { core, tables, outbox }: MessagingContext,
  { hideMessage, saveDraft, takeReplyTarget }: MessageDeletion & DraftActions,
  removeClearedMessages: (conversationId: string) => Promise<void>,
): ChatActions {
  const clearHistoryHandlers: ClearHistoryHandler[] = [];

  function updatePrefs(id: string, fields: Partial<LocalChatPrefs>): void {
    void tables.prefs.putRecords([{ ...tables.prefs.getRecord(id), ...fields, id }]);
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
    sendToChats(conversationIds, contents) {
      for (const conversationId of conversationIds) {
        for (const content of renewAlbums(contents, core.adapters.generateId))
          outbox.enqueueMessage(conversationId, content);
      }
    },
    updateGroup: (conversationId, change) => core.callFunction(updateGroupContract, { conversationId, change }),
    setPinned: (conversationId, pinned) => updatePrefs(conversationId, { pinned }),
    setMuted(id, isMuted, durationMs) {
      const mutedUntil = isMuted && durationMs ? Math.round(core.clock.getServerTime() + durationMs) : 0;
      tables.conversationStates.writeFields(id, { muted: isMuted && !durationMs, mutedUntil });
    },
    setArchived: (id, isArchived) => tables.conversationStates.writeFields(id, { isArchived }),
    setMarkedUnread: (id, isMarkedUnread) => tables.conversationStates.writeFields(id, { isMarkedUnread }),
    async deleteChatLocally(conversationId) {
      updatePrefs(conversationId, { isDeleted: true, pinned: false });
      takeReplyTarget(conversationId);
      saveDraft(conversationId, '');
      for (const message of outbox.listMessages(conversationId)) if (message.state === 'failed') hideMessage(message);
      await clearHistory(conversationId);
    },
    addClearHistoryHandler(handler) {
      clearHistoryHandlers.push(handler);
    },
  };
}

// Sends and edits typed text: its validation, formatting and mentions.
import { AppError } from '../../domain/common/errors';
import { hasLiteralMarkers } from '../../domain/message/markupEditing';
import { addMentions } from '../../domain/message/mentions';
import type { ContentOptions, FormattedText, Message, UnsentMessage } from '../../domain/message/message';
import { canEditMessage, getFormattedText, type MessageEdit } from '../../domain/message/messageEdits';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { parseMarkup } from '../../domain/message/messageMarkup';
import { splitIntoMessages } from '../../domain/message/messageSplitting';
import type { Unsubscribe } from '../../types/backend';
import { trimKeepingIndent, validateText } from '../../utils/text';
import { getCurrentMembership } from './chatTables';
import type { MessagingContext } from './messagingContext';

export interface TextMessages {
  /** Parses the formatting and the mentions of typed text. */
  composeText(conversationId: string, text: string): FormattedText;
  sendText(conversationId: string, text: string, options?: ContentOptions): UnsentMessage;
  /** Sends a text of any length as several messages. Only the first has `options`. */
  sendLongText(conversationId: string, text: string, options?: ContentOptions): void;
  isMessageEditable(message: Message): boolean;
  /** Replaces the text or the caption. A blank `text` removes a caption. */
  saveEdit(message: Message, text: string): void;
  /** An edit that the server has refused, until `dismissRejectedEdit`. */
  getRejectedEdit(conversationId: string): MessageEdit | undefined;
  dismissRejectedEdit(messageId: string): void;
  subscribeToEdits(listener: () => void): Unsubscribe;
}

function assertValidBody({ body }: FormattedText): void {
  const validity = validateText(body, MESSAGE_BODY_LIMIT);
  if (validity !== 'valid')
    throw new AppError(`chats.errors.${validity}`, `body must have 1 to ${MESSAGE_BODY_LIMIT.maxGraphemes} graphemes`);
}

export function createTextMessages({ core, tables, outbox, edits }: MessagingContext): TextMessages {
  function composeText(conversationId: string, text: string, isLiteral = false): FormattedText {
    const body = trimKeepingIndent(text);
    // Only a group has a roster.
    const profiles = tables.rosters.getRecord(conversationId)?.profiles ?? {};
    const members = tables.conversations.getRecord(conversationId)?.memberIds.flatMap((id) => profiles[id] ?? []);
    return addMentions(isLiteral ? { body } : parseMarkup(body), members ?? []);
  }

  return {
    composeText,
    sendText(conversationId, text, options) {
      const content = composeText(conversationId, text);
      assertValidBody(content);
      return outbox.enqueueMessage(conversationId, { ...options, kind: 'text', ...content });
    },
    sendLongText(conversationId, text, options) {
      splitIntoMessages(composeText(conversationId, text)).forEach((content, index) =>
        outbox.enqueueMessage(conversationId, { ...(index === 0 && options), kind: 'text', ...content }),
      );
    },
    isMessageEditable(message) {
      const { conversationId } = message;
      const { lastDepartureAt, kind, memberIds } = tables.conversations.getRecord(conversationId) ?? {};
      const hasDeletedPeer = kind === 'direct' && memberIds?.length === 1;
      if (hasDeletedPeer || !getCurrentMembership(tables, conversationId)) return false;
      return canEditMessage(message, core.userId, core.clock.getServerTime(), lastDepartureAt);
    },
    saveEdit(message, text) {
      const content = composeText(message.conversationId, text, hasLiteralMarkers(getFormattedText(message)));
      if (message.kind === 'text' || content.body !== '') assertValidBody(content);
      edits.enqueueEdit(message, content);
    },
    getRejectedEdit: (conversationId) =>
      edits.jobs
        .listRecords()
        .find(({ state, payload }) => state === 'rejected' && payload.conversationId === conversationId)?.payload,
    dismissRejectedEdit: (messageId) => edits.jobs.removeJobs([messageId]),
    subscribeToEdits: edits.jobs.subscribe,
  };
}

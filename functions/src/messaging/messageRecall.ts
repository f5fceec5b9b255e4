// Recall: removes a message's content from the message, the conversation's preview and the bucket.
import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { hasAttachment } from '../../../src/domain/media/mediaItems';
import type { ServerMessage } from '../../../src/domain/message/message';
import { RECALL_WINDOW_MS } from '../../../src/domain/message/messageLimits';
import { canRecallMessage, getMessagesPath } from '../../../src/domain/message/messageRules';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { propagateRecall } from '../groups/membershipHistory';
import { releaseObject } from '../media/objectReleases';
import { withdrawSharedNote } from '../sharedNotes/noteLifecycle';

const CONTENT_FIELDS = [
  'body',
  'entities',
  'editedAt',
  'attachment',
  'albumId',
  'albumSize',
  'replyToMessageId',
  'isForwarded',
  'reactions',
];

function buildRecallFields(fieldPrefix: string): Record<string, unknown> {
  return {
    ...Object.fromEntries(CONTENT_FIELDS.map((field) => [fieldPrefix + field, FieldValue.delete()])),
    [`${fieldPrefix}state`]: 'recalled',
  };
}

export async function applyRecall(userId: string, conversationId: string, messageId: string): Promise<void> {
  const messageReference = database.doc(`${getMessagesPath(conversationId)}/${messageId}`);
  const conversationReference = database.doc(`conversations/${conversationId}`);
  const requestTime = Date.now();
  await database.runTransaction(async (transaction) => {
    const conversation = await readDocument<Conversation>(conversationReference.path, transaction);
    const message = await readDocument<ServerMessage>(messageReference.path, transaction);
    if (!conversation || message?.senderId !== userId) {
      throw new AppError('chats.errors.recallDenied', `messageId ${messageId} is not a message of userId ${userId}`);
    }
    if (message.state === 'recalled') return;
    if (!canRecallMessage(message, userId, requestTime)) {
      throw new AppError(
        'chats.errors.recallExpired',
        `messageId ${messageId} has no content newer than ${RECALL_WINDOW_MS} ms`,
      );
    }
    // First, and idempotent: once the card is recalled, a repeated request no longer reaches this line.
    if (message.kind === 'sharedNote') await withdrawSharedNote(messageId, userId, conversation);
    await propagateRecall(transaction, conversation, message.serverAt);
    if (hasAttachment(message)) releaseObject(transaction, message.attachment.objectKey);
    transaction.update(messageReference, { ...buildRecallFields(''), serverUpdatedAt: SERVER_TIME });
    transaction.update(conversationReference, {
      ...(conversation.lastMessage?.id === messageId && buildRecallFields('lastMessage.')),
      pinnedMessages: conversation.pinnedMessages?.filter(({ id }) => id !== messageId),
      revision: FieldValue.increment(1),
      serverUpdatedAt: SERVER_TIME,
    });
  });
}

// Pins and unpins a message. The conversation lists only ids and times, so the message rules still guard the content.
import type { ContactLink } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation, Membership } from '../../../src/domain/conversation/conversation';
import { MAX_PINNED_MESSAGE_COUNT } from '../../../src/domain/conversation/conversationLimits';
import { applyPin } from '../../../src/domain/conversation/conversationRules';
import type { ServerMessage } from '../../../src/domain/message/message';
import { canReferenceMessage, getMessagesPath } from '../../../src/domain/message/messageRules';
import { database, readDocument, SERVER_TIME } from '../common/database';

export async function applyPinChange(
  userId: string,
  { conversationId, messageId, isPinned }: { conversationId: string; messageId: string; isPinned: boolean },
): Promise<void> {
  const reference = database.doc(`conversations/${conversationId}`);
  await database.runTransaction(async (transaction) => {
    const conversation = await readDocument<Conversation>(reference.path, transaction);
    const [membership, message, link] = await Promise.all([
      // Outside the transaction, so that it does not lock the read marker. Any change of members changes `conversation`.
      readDocument<Membership>(`${reference.path}/members/${userId}`),
      readDocument<ServerMessage>(`${getMessagesPath(conversationId)}/${messageId}`, transaction),
      conversation?.kind === 'direct' ? readDocument<ContactLink>(`contactLinks/${conversationId}`) : undefined,
    ]);
    const isReadable = membership && message && message.serverAt >= membership.joinedAt;
    const isBlocked = link !== undefined && link?.state !== 'accepted';
    if (!conversation || !isReadable || isBlocked || (isPinned && !canReferenceMessage(message)))
      throw new AppError('messages.errors.pinRejected', `userId ${userId} cannot pin or unpin messageId ${messageId}`);

    const previousPins = conversation.pinnedMessages ?? [];
    const pinnedMessages = applyPin(previousPins, message, isPinned);
    if (pinnedMessages.length > MAX_PINNED_MESSAGE_COUNT)
      throw new AppError('messages.errors.tooManyPins', `A chat holds at most ${MAX_PINNED_MESSAGE_COUNT} pins`);
    if (pinnedMessages.length !== previousPins.length)
      transaction.update(reference, { pinnedMessages, serverUpdatedAt: SERVER_TIME });
  });
}

// Copies a member's reaction onto its message, where the message sync delivers it.
import { FieldValue } from 'firebase-admin/firestore';
import type { Reaction, ServerMessage } from '../../../src/domain/message/message';
import { getMessagesPath } from '../../../src/domain/message/messageRules';
import { applyReaction, getReactionPath } from '../../../src/domain/message/reactions';
import { database, readDocument, SERVER_TIME } from '../common/database';

/** Reads the current reaction document, so it is safe under unordered, repeated and concurrent calls. */
export async function aggregateReaction(conversationId: string, messageId: string, userId: string): Promise<void> {
  const conversationReference = database.doc(`conversations/${conversationId}`);
  const messageReference = database.doc(`${getMessagesPath(conversationId)}/${messageId}`);
  await database.runTransaction(async (transaction) => {
    const conversation = await transaction.get(conversationReference);
    const message = await readDocument<ServerMessage>(messageReference.path, transaction);
    const reaction = await readDocument<Reaction>(getReactionPath(conversationId, messageId, userId), transaction);
    const emoji = reaction?.emoji ?? null;
    if (!conversation.exists || message?.state !== 'sent' || (message.reactions?.[userId] ?? null) === emoji) return;
    transaction.update(messageReference, {
      reactions: applyReaction(message.reactions, userId, emoji) ?? FieldValue.delete(),
      serverUpdatedAt: SERVER_TIME,
    });
    transaction.update(conversationReference, { revision: FieldValue.increment(1), serverUpdatedAt: SERVER_TIME });
  });
}

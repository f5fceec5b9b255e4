// Copies a member's reaction onto its message, where the message sync delivers it.
import { FieldPath, FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import type { Reaction, ServerEnvelope, UserContent } from '../../../src/domain/message/message';
import { getMessagesPath } from '../../../src/domain/message/messageRules';
import { getReactionPath } from '../../../src/domain/message/reactions';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { hasGrpcStatus, retryOnConflict } from '../common/writeConflicts';

type ReactionTarget = Pick<ServerEnvelope & UserContent, 'state' | 'reactions'>;

/** Deletes a `reactions` map that is empty, or that was written after a concurrent recall. */
async function removeObsoleteAggregate(reference: DocumentReference): Promise<void> {
  const snapshot = await reference.get();
  const { state, reactions } = (snapshot.data() ?? {}) as Partial<ReactionTarget>;
  if (!reactions || (state === 'sent' && Object.keys(reactions).length > 0)) return;
  await reference.update(
    { reactions: FieldValue.delete(), serverUpdatedAt: SERVER_TIME },
    { lastUpdateTime: snapshot.updateTime },
  );
}

/**
 * Safe under unordered, repeated and concurrent calls. The transaction reads, and so locks, only the member's own
 * reaction. Its writes to the shared documents commute, so members do not wait for each other.
 */
export async function aggregateReaction(conversationId: string, messageId: string, userId: string): Promise<void> {
  const conversationReference = database.doc(`conversations/${conversationId}`);
  const messageReference = database.doc(`${getMessagesPath(conversationId)}/${messageId}`);
  try {
    await database.runTransaction(async (transaction) => {
      const reaction = await readDocument<Reaction>(getReactionPath(conversationId, messageId, userId), transaction);
      const message = await readDocument<ReactionTarget>(messageReference.path);
      const emoji = reaction?.emoji ?? null;
      if (message?.state !== 'sent' || (message.reactions?.[userId] ?? null) === emoji) return;
      const field = new FieldPath('reactions', userId);
      transaction.update(conversationReference, { revision: FieldValue.increment(1), serverUpdatedAt: SERVER_TIME });
      transaction.update(messageReference, field, emoji ?? FieldValue.delete(), 'serverUpdatedAt', SERVER_TIME);
    });
  } catch (error) {
    // The conversation was deleted.
    if (!hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) throw error;
  }
  await retryOnConflict(() => removeObsoleteAggregate(messageReference));
}

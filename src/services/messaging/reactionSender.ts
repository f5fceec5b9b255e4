// The user's own reactions: shown at once, persisted until the server has them, and reverted if it denies them.
import { AppError, isPermissionDenied } from '../../domain/common/errors';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { Message, PendingReaction } from '../../domain/message/message';
import { getReactionPath } from '../../domain/message/reactions';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import type { RecordTable } from '../storage/recordTable';

/** How long an acknowledged reaction overrides the message's aggregate. It covers the function's cold start. */
const AGGREGATION_TIMEOUT_MS = 15_000;

export interface ReactionSender {
  startSending(): void;
  /** A `null` `emoji` removes the reaction. Stays pending while offline, and rejects if the rules deny the write. */
  setReaction(message: Message, emoji: string | null): Promise<void>;
}

export function createReactionSender(core: AccountCore, table: RecordTable<PendingReaction>): ReactionSender {
  const { userId } = core;
  const isLatest = (reaction: PendingReaction): boolean => table.getRecord(reaction.id) === reaction;

  function removeReaction(reaction: PendingReaction): void {
    if (isLatest(reaction)) void table.removeRecords([reaction.id]);
  }

  async function writeReaction(reaction: PendingReaction): Promise<void> {
    const path = getReactionPath(reaction.conversationId, reaction.id, userId);
    const fields = { userId, emoji: reaction.emoji, serverUpdatedAt: SERVER_TIMESTAMP };
    try {
      await core.backend.commitWrites([{ path, fields }]);
    } catch (error) {
      if (!isPermissionDenied(error)) return;
      removeReaction(reaction);
      throw new AppError('messages.errors.reactionRejected', `The rules denied the write to ${path}`);
    }
    if (!isLatest(reaction)) return;
    const acknowledgedReaction = { ...reaction, isAcknowledged: true };
    void table.putRecords([acknowledgedReaction]);
    createBatchedTask(() => removeReaction(acknowledgedReaction), AGGREGATION_TIMEOUT_MS, core.signal)();
  }

  return {
    startSending() {
      for (const reaction of table.listRecords()) {
        if (reaction.isAcknowledged) removeReaction(reaction);
        else writeReaction(reaction).catch(console.warn);
      }
    },
    setReaction({ id, conversationId }, emoji) {
      const reaction = { id, conversationId, emoji };
      void table.putRecords([reaction]);
      return writeReaction(reaction);
    },
  };
}

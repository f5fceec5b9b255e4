// The user's own reactions, as jobs: shown at once, and reverted if the server refuses them.
import { AppError } from '../../domain/common/errors';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { MessageReference, Reaction, ServerMessage } from '../../domain/message/message';
import { hasUserContent } from '../../domain/message/messageRules';
import { applyReaction, getReactionPath } from '../../domain/message/reactions';
import type { AccountCore } from '../account/accountCore';
import { commitOrReject } from '../jobs/documentWrites';
import { createOptimisticJobs, type OptimisticJobs } from '../jobs/optimisticJobs';

export type PendingReaction = MessageReference & Pick<Reaction, 'emoji'>;

export interface PendingReactions {
  jobs: OptimisticJobs<PendingReaction>;
  /** A `null` `emoji` removes the reaction. Stays pending while offline, and rejects if the server refuses it. */
  setReaction(message: MessageReference, emoji: string | null): Promise<void>;
  applyPending(message: ServerMessage): ServerMessage;
}

export function createPendingReactions(core: AccountCore): PendingReactions {
  const { backend, userId, sendPause } = core;
  const jobs = createOptimisticJobs<PendingReaction>(core, {
    kind: 'setReaction',
    isReady: sendPause.isReady,
    async runJobs([{ id, conversationId, emoji }]) {
      const fields = { userId, emoji, serverUpdatedAt: SERVER_TIMESTAMP };
      try {
        await commitOrReject(backend, [{ path: getReactionPath(conversationId, id, userId), fields }]);
      } catch (error) {
        await sendPause.assertNotPaused();
        throw error;
      }
    },
  });

  return {
    jobs,
    async setReaction({ id, conversationId }, emoji) {
      if (!(await jobs.submitJob({ id, orderingKey: `reactions/${id}`, payload: { id, conversationId, emoji } })))
        throw new AppError('messages.errors.reactionRejected', `The reaction to messageId ${id} was refused`);
    },
    applyPending(message) {
      const job = jobs.getRecord(message.id);
      if (job?.payload.conversationId !== message.conversationId || job.state === 'rejected') return message;
      if (!hasUserContent(message) || (message.reactions?.[userId] ?? null) === job.payload.emoji) return message;
      return { ...message, reactions: applyReaction(message.reactions, userId, job.payload.emoji) };
    },
  };
}

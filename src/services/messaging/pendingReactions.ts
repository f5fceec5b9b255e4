// The user's own reactions, as jobs: shown at once, and reverted if the server refuses them.
import { AppError } from '../../domain/common/errors';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { MessageReference, Reaction, ServerMessage } from '../../domain/message/message';
import { hasUserContent } from '../../domain/message/messageRules';
import { applyReaction, getReactionPath } from '../../domain/message/reactions';
import { getChangedRecords } from '../../stores/recordStore';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { commitOrReject } from '../jobs/documentWrites';
import { isQueued, type Job, type JobStore } from '../jobs/job';

/** How long an acknowledged reaction overrides the message's aggregate. It covers the function's cold start. */
const AGGREGATION_TIMEOUT_MS = 15_000;

export type PendingReaction = MessageReference & Pick<Reaction, 'emoji'>;

export interface PendingReactions {
  jobs: JobStore<PendingReaction>;
  startSync(): void;
  /** A `null` `emoji` removes the reaction. Stays pending while offline, and rejects if the server refuses it. */
  setReaction(message: MessageReference, emoji: string | null): Promise<void>;
  applyPending(message: ServerMessage): ServerMessage;
}

export function createPendingReactions({ jobs: queue, backend, userId, signal }: AccountCore): PendingReactions {
  const jobs = queue.registerHandler<PendingReaction>({
    kind: 'setReaction',
    retainsOutcome: true,
    getCategory: () => 'change',
    runJobs: ([{ id, conversationId, emoji }]) =>
      commitOrReject(backend, [
        {
          path: getReactionPath(conversationId, id, userId),
          fields: { userId, emoji, serverUpdatedAt: SERVER_TIMESTAMP },
        },
      ]),
  });

  function scheduleRemoval(job: Job<PendingReaction>): void {
    const removeJob = (): void => void (jobs.getRecord(job.id) === job && jobs.removeJobs([job.id]));
    if (!isQueued(job)) createBatchedTask(removeJob, job.state === 'rejected' ? 0 : AGGREGATION_TIMEOUT_MS, signal)();
  }

  return {
    jobs,
    startSync() {
      jobs.listRecords().forEach(scheduleRemoval);
      jobs.subscribe((state, previousState) => getChangedRecords(state, previousState).forEach(scheduleRemoval));
    },
    setReaction({ id, conversationId }, emoji) {
      jobs.enqueueJob({ id, orderingKey: `reactions/${id}`, payload: { id, conversationId, emoji } });
      return new Promise((resolve, reject) => {
        const unsubscribe = jobs.subscribe(({ records }) => {
          const job = records.get(id);
          if (job && isQueued(job)) return;
          unsubscribe();
          if (job?.state !== 'rejected') resolve();
          else reject(new AppError('messages.errors.reactionRejected', `The reaction to messageId ${id} was refused`));
        });
      });
    },
    applyPending(message) {
      const job = jobs.getRecord(message.id);
      if (job?.payload.conversationId !== message.conversationId || job.state === 'rejected') return message;
      if (!hasUserContent(message) || (message.reactions?.[userId] ?? null) === job.payload.emoji) return message;
      return { ...message, reactions: applyReaction(message.reactions, userId, job.payload.emoji) };
    },
  };
}

// The user's edits, as jobs: shown at once, and kept with their text if the server refuses them.
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { FormattedText, Message } from '../../domain/message/message';
import { applyEdit, getEditTime, type MessageEdit } from '../../domain/message/messageEdits';
import { getMessagesPath } from '../../domain/message/messageRules';
import type { AccountCore } from '../account/accountCore';
import { commitOrReject } from '../jobs/documentWrites';
import { isQueued } from '../jobs/job';
import { createOptimisticJobs, type OptimisticJobs } from '../jobs/optimisticJobs';
import type { Outbox } from './outbox';

export interface PendingEdits {
  jobs: OptimisticJobs<MessageEdit>;
  enqueueEdit(message: Message, content: FormattedText): void;
  applyPending<T extends Message>(message: T): T;
}

async function deliverEdit(
  { backend, sendPause }: AccountCore,
  { id, conversationId, ...edit }: MessageEdit,
): Promise<void> {
  const path = `${getMessagesPath(conversationId)}/${id}`;
  const fields = { ...edit, editedAt: toTimestampValue(edit.editedAt), serverUpdatedAt: SERVER_TIMESTAMP };
  try {
    await commitOrReject(backend, [{ path, fields, merge: true }]);
  } catch (error) {
    // The rules also deny a resend after a lost acknowledgement, and an edit that a later edit or a recall has superseded.
    const document = await backend.getDocument<{ state: string; editedAt?: number }>(path);
    if (document?.state === 'recalled' || (document?.editedAt ?? 0) >= edit.editedAt) return;
    await sendPause.assertNotPaused();
    throw error;
  }
}

export function createPendingEdits(core: AccountCore, outbox: Outbox): PendingEdits {
  const jobs = createOptimisticJobs<MessageEdit>(core, {
    kind: 'editMessage',
    keepsRejections: true,
    isReady: core.sendPause.isReady,
    runJobs: ([edit]) => deliverEdit(core, edit),
  });

  /** Returns false if the message may have left the device. */
  function rewriteUnsentMessage(id: string, { body, entities }: FormattedText): boolean {
    const job = outbox.jobs.getRecord(id);
    if (!job || (job.state !== 'rejected' && (outbox.jobs.hasStarted(id) || outbox.jobs.isPreparing(id)))) return false;
    const changes = { body, entities };
    void outbox.jobs.updatePayload(id, { ...job.payload, message: { ...job.payload.message, ...changes } });
    jobs.removeJobs([id]);
    return true;
  }

  return {
    jobs,
    enqueueEdit(message, content) {
      const { id, conversationId } = message;
      if (rewriteUnsentMessage(id, content)) return;
      const previousJob = jobs.getRecord(id);
      const previousTime = Math.max(getEditTime(message), previousJob?.payload.editedAt ?? 0);
      const editedAt = Math.max(Math.round(core.clock.getServerTime()), previousTime + 1);
      const precedingJob = [previousJob, outbox.jobs.getRecord(id)].find((job) => job && isQueued(job));
      jobs.enqueueJob({
        id,
        orderingKey: precedingJob?.orderingKey ?? `edits/${id}`,
        payload: { id, conversationId, body: content.body, entities: content.entities ?? [], editedAt },
      });
    },
    applyPending(message) {
      const job = jobs.getRecord(message.id);
      const isPending = job?.payload.conversationId === message.conversationId && job.state !== 'rejected';
      return isPending ? applyEdit(message, job.payload) : message;
    },
  };
}

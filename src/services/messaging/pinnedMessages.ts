// A chat's pinned messages: the server's list, with the user's queued changes laid over it.
import { AppError, hasErrorReason, isTransientFailure } from '../../domain/common/errors';
import type { PinnedMessage } from '../../domain/conversation/conversation';
import { MAX_PINNED_MESSAGE_COUNT } from '../../domain/conversation/conversationLimits';
import { applyPin } from '../../domain/conversation/conversationRules';
import { isInRange, toTimeKey } from '../../domain/message/keyRanges';
import type { MessageReference } from '../../domain/message/message';
import { pinMessageContract } from '../../domain/message/messageCallables';
import type { AccountCore } from '../account/accountCore';
import { JobRejection } from '../jobs/job';
import { createOptimisticJobs, type OptimisticJobs } from '../jobs/optimisticJobs';
import { getReadablePeriods, isMessageVisible, type ChatTables } from './chatTables';

type PinChange = MessageReference & PinnedMessage & { isPinned: boolean };

export interface PinnedMessages {
  jobs: OptimisticJobs<PinChange>;
  startSync(): void;
  /** Oldest first, without the messages that the user cannot read on this device. */
  listPinnedIds(conversationId: string): string[];
  /** Stays pending while offline, and rejects if the server refuses the change. */
  setMessagePinned(message: MessageReference & PinnedMessage, isPinned: boolean): Promise<void>;
}

export function createPinnedMessages(core: AccountCore, tables: ChatTables): PinnedMessages {
  const getServerPins = (id: string): PinnedMessage[] => tables.conversations.getRecord(id)?.pinnedMessages ?? [];
  const jobs = createOptimisticJobs<PinChange>(core, {
    kind: 'pinMessage',
    runJobs: ([{ id: messageId, conversationId, isPinned }]) =>
      core.callFunction(pinMessageContract, { conversationId, messageId, isPinned }).catch((cause: unknown) => {
        if (isTransientFailure(cause) || hasErrorReason(cause, 'common.errors.offline')) throw cause;
        throw new JobRejection(`The server refused the pin of messageId ${messageId}`, { cause });
      }),
  });

  function listPins(conversationId: string): PinnedMessage[] {
    return jobs
      .listRecords()
      .filter(({ state, payload }) => state !== 'rejected' && payload.conversationId === conversationId)
      .reduce((pins, { payload }) => applyPin(pins, payload, payload.isPinned), getServerPins(conversationId));
  }

  /** A job that stayed would hide another member's next change. */
  function removeAppliedJobs(): void {
    for (const { id, state, payload } of jobs.listRecords()) {
      const isPinned = getServerPins(payload.conversationId).some((pin) => pin.id === id);
      if (state === 'acknowledged' && isPinned === payload.isPinned) jobs.removeJobs([id]);
    }
  }

  return {
    jobs,
    startSync() {
      jobs.startExpiry();
      for (const source of [jobs, tables.conversations]) source.subscribe(removeAppliedJobs);
    },
    listPinnedIds: (conversationId) =>
      listPins(conversationId).flatMap((pin) => {
        const periods = getReadablePeriods(tables, conversationId);
        const isReadable = periods.some(({ range }) => isInRange(toTimeKey(pin.serverAt), range));
        return isReadable && isMessageVisible(tables, { ...pin, conversationId }) ? pin.id : [];
      }),
    async setMessagePinned({ id, conversationId, serverAt }, isPinned) {
      if (isPinned && listPins(conversationId).length >= MAX_PINNED_MESSAGE_COUNT)
        throw new AppError('messages.errors.tooManyPins', `A chat holds at most ${MAX_PINNED_MESSAGE_COUNT} pins`);
      const payload = { id, conversationId, serverAt, isPinned };
      if (!(await jobs.submitJob({ id, orderingKey: `pins/${conversationId}`, payload })))
        throw new AppError('messages.errors.pinRejected', `The pin of messageId ${id} was refused`);
    },
  };
}

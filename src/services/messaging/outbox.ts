// Unsent messages, as jobs: their ordering keys, their uploads and Retry.
import type {
  AttachedContent,
  MessageContent,
  OutgoingMessage,
  SendFailure,
  UnsentMessage,
} from '../../domain/message/message';
import { splitIntoPages } from '../../domain/message/messagePages';
import type { AccountCore } from '../account/accountCore';
import { isQueued, JobRejection, type Job, type JobStore } from '../jobs/job';
import { deliverMessages } from './messageDelivery';

export interface OutboxEntry {
  message: OutgoingMessage;
  /** The cause of a rejection, unless the server refused the message. */
  failure?: SendFailure;
}

/** Ensures that the message's object exists in the media store. It runs again after a restart or Retry. */
export type AttachmentUploader = (message: AttachedContent & { id: string }, signal: AbortSignal) => Promise<void>;

export interface Outbox {
  jobs: JobStore<OutboxEntry>;
  /** By conversation id, the message that the user sent last in this run. */
  lastQueuedIds: ReadonlyMap<string, string>;
  /** In queue order. An unchanged message keeps its identity. */
  listMessages(conversationId?: string): UnsentMessage[];
  /** Shows the message at once, persists it, then sends it. */
  enqueueMessage(conversationId: string, content: MessageContent): UnsentMessage;
  retryMessage(messageId: string): void;
  /** Resolves once the message is acknowledged, rejected or removed, or `signal` aborts. */
  waitUntilSettled(messageId: string, signal: AbortSignal): Promise<void>;
  setAttachmentUploader(uploader: AttachmentUploader): void;
}

function toUnsentMessage({ state, payload: { message, failure } }: Job<OutboxEntry>): UnsentMessage {
  if (state === 'queued' || state === 'acknowledged')
    return { ...message, serverAt: null, state: state === 'queued' ? 'sending' : 'sent' };
  return {
    ...message,
    serverAt: null,
    state: 'failed',
    failure: state === 'timedOut' ? 'timeout' : (failure ?? 'rejected'),
  };
}

const needsUpload = ({ message }: OutboxEntry): boolean => 'attachment' in message;

export function createOutbox(core: AccountCore): Outbox {
  const unsentMessages = new WeakMap<Job<OutboxEntry>, UnsentMessage>();
  const lastQueuedIds = new Map<string, string>();
  let uploadAttachment: AttachmentUploader;
  let lastClientSequence = 0;

  const jobs: JobStore<OutboxEntry> = core.jobs.registerHandler<OutboxEntry>({
    kind: 'sendMessage',
    retainsOutcome: true,
    getCategory: () => 'message',
    isReady: core.sendPause.isReady,
    getBatchSize(entries) {
      const nextUploadIndex = entries.findIndex(needsUpload);
      return splitIntoPages(nextUploadIndex < 0 ? entries : entries.slice(0, nextUploadIndex || 1))[0]!.length;
    },
    async prepareJob({ message }, signal) {
      if (!('attachment' in message)) return;
      await uploadAttachment(message, signal).catch((cause: unknown) => {
        if (signal.aborted || !core.connection.isOnline()) throw cause;
        void jobs.updatePayload(message.id, { message, failure: 'upload' });
        throw new JobRejection(`The upload of messageId ${message.id} failed`, { cause });
      });
    },
    runJobs: (entries) =>
      deliverMessages(
        core,
        entries.map(({ message }) => message),
      ),
  });

  function listJobs(conversationId?: string): Job<OutboxEntry>[] {
    return jobs
      .listRecords()
      .filter(({ payload }) => !conversationId || payload.message.conversationId === conversationId)
      .sort((left, right) => left.sequence - right.sequence);
  }

  function getUnsentMessage(job: Job<OutboxEntry>): UnsentMessage {
    if (!unsentMessages.has(job)) unsentMessages.set(job, toUnsentMessage(job));
    return unsentMessages.get(job)!;
  }

  /** Text typed during an upload takes a second key, so it passes the upload but never an earlier text. */
  function getOrderingKey(entry: OutboxEntry): string {
    const { conversationId } = entry.message;
    if (needsUpload(entry)) return conversationId;
    const queuedJobs = listJobs(conversationId).filter(isQueued);
    const isTextWaiting = queuedJobs.some((job) => job.orderingKey === conversationId && !needsUpload(job.payload));
    const passesUpload = !isTextWaiting && queuedJobs.some(({ id }) => jobs.isPreparing(id));
    return passesUpload ? `${conversationId}/text` : (queuedJobs.at(-1)?.orderingKey ?? conversationId);
  }

  function appendMessage(fields: MessageContent & Pick<OutgoingMessage, 'id' | 'conversationId'>): UnsentMessage {
    for (const { payload } of jobs.listRecords())
      lastClientSequence = Math.max(lastClientSequence, payload.message.clientSequence);
    const createdAt = core.clock.getServerTime();
    const payload = { message: { ...fields, senderId: core.userId, createdAt, clientSequence: ++lastClientSequence } };
    lastQueuedIds.set(fields.conversationId, fields.id);
    jobs.enqueueJob({ id: fields.id, orderingKey: getOrderingKey(payload), payload });
    return getUnsentMessage(jobs.getRecord(fields.id)!);
  }

  return {
    jobs,
    waitUntilSettled: (messageId, signal) =>
      new Promise((resolve) => {
        function checkJob(): void {
          const job = jobs.getRecord(messageId);
          if (job && isQueued(job) && !signal.aborted) return;
          unsubscribe();
          resolve();
        }
        const unsubscribe = jobs.subscribe(checkJob);
        signal.addEventListener('abort', checkJob);
        checkJob();
      }),
    lastQueuedIds,
    listMessages: (conversationId) => listJobs(conversationId).map(getUnsentMessage),
    enqueueMessage: (conversationId, content) =>
      appendMessage({ ...content, conversationId, id: core.adapters.generateId() }),
    retryMessage(messageId) {
      const job = jobs.getRecord(messageId);
      if (job?.state === 'timedOut') jobs.retryJob(messageId);
      if (job?.state === 'rejected') appendMessage(job.payload.message);
    },
    setAttachmentUploader(uploader) {
      uploadAttachment = uploader;
    },
  };
}

// The persistent send queue: ordering, uploads, the send timeout and Retry.
import type { Attachment, MessageContent, OutboxMessage } from '../../domain/message/message';
import { SEND_TIMEOUT_MS } from '../../domain/message/messageLimits';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import type { RecordTable } from '../storage/recordTable';
import { resetConnection } from '../sync/connectionMonitor';
import { createMessageWriter, type DeliveryResult, type MessageWriter } from './messageDelivery';

const REDELIVERY_DELAY_MS = 1_000;

/**
 * Ensures that the message's object exists in the media store and resolves to the attachment to send. It runs again
 * after a restart or Retry. `signal` is aborted on cancellation, on sign-out and when the device goes offline.
 */
export type AttachmentUploader = (message: OutboxMessage, signal: AbortSignal) => Promise<Attachment>;

export interface Outbox {
  startSending(): void;
  /** Shows the message at once, persists it, then sends it. */
  enqueueMessage(conversationId: string, content: MessageContent): OutboxMessage;
  retryMessage(messageId: string): void;
  /** False once the write has been handed to the SDK, which cannot withdraw it. */
  canDiscardMessage(messageId: string): boolean;
  /** Removes an unsent message and aborts its upload. */
  discardMessage(messageId: string): void;
  setAttachmentUploader(uploader: AttachmentUploader): void;
}

export function createOutbox(core: AccountCore, table: RecordTable<OutboxMessage>): Outbox {
  const { deviceStatus } = core.adapters;
  const unpersistedIds = new Set<string>();
  const uploadedIds = new Set<string>();
  /** Text typed during an upload, which does not wait for it. */
  const uploadExemptIds = new Set<string>();
  /** By conversation id: each conversation uploads one attachment at a time. */
  const uploads = new Map<string, { messageId: string; controller: AbortController }>();
  /** The timeout timer of each write that is in flight. */
  const inFlightTimers = new Map<string, ReturnType<typeof setTimeout>>();
  /** By conversation id. */
  const writers = new Map<string, MessageWriter>();
  const scheduleRedelivery = createBatchedTask(flushQueue, REDELIVERY_DELAY_MS, core.signal);
  let uploadAttachment: AttachmentUploader;
  let lastSequence = 0;
  let isStarted = false;

  function updateMessage(messageId: string, fields: Partial<OutboxMessage>): void {
    const message = table.getRecord(messageId);
    if (message) void table.putRecords([{ ...message, ...fields }]);
  }

  function restartTimeout(messageId: string): void {
    clearTimeout(inFlightTimers.get(messageId));
    const markTimedOut = (): void => updateMessage(messageId, { state: 'failed', failure: 'timeout' });
    inFlightTimers.set(messageId, setTimeout(markTimedOut, SEND_TIMEOUT_MS));
  }

  function suspendTransfers(): void {
    inFlightTimers.forEach((timer) => clearTimeout(timer));
    uploads.forEach(({ controller }) => controller.abort());
  }

  async function trackDelivery(message: OutboxMessage, delivery: Promise<DeliveryResult>): Promise<void> {
    restartTimeout(message.id);
    const result = await delivery;
    clearTimeout(inFlightTimers.get(message.id));
    inFlightTimers.delete(message.id);
    if (result === 'unknown') return scheduleRedelivery();
    uploadedIds.delete(message.id);
    uploadExemptIds.delete(message.id);
    updateMessage(
      message.id,
      result === 'sent' ? { state: 'sent', failure: undefined } : { state: 'failed', failure: 'rejected' },
    );
  }

  function sendMessages(messages: OutboxMessage[], conversationId: string): void {
    const writeMessages =
      writers.get(conversationId) ??
      createMessageWriter(core.backend, core.signal, (id) => updateMessage(id, { isAwaitingReadBack: true }));
    writers.set(conversationId, writeMessages);
    writeMessages(messages).forEach((delivery, index) => void trackDelivery(messages[index]!, delivery));
  }

  async function runUpload(message: OutboxMessage): Promise<void> {
    const controller = new AbortController();
    uploads.set(message.conversationId, { messageId: message.id, controller });
    try {
      updateMessage(message.id, { attachment: await uploadAttachment(message, controller.signal) });
      uploadedIds.add(message.id);
    } catch {
      if (!controller.signal.aborted) updateMessage(message.id, { state: 'failed', failure: 'upload' });
    }
    uploads.delete(message.conversationId);
    flushQueue();
  }

  function flushQueue(): void {
    if (!isStarted || core.signal.aborted || !deviceStatus.getState().isOnline) return;
    /** By conversation id: whether later messages wait for an upload only, or for a message that none may pass. */
    const barriers = new Map<string, 'upload' | 'message'>();
    const readyMessages = new Map<string, OutboxMessage[]>();
    const queue = table.listRecords().filter(({ id, state }) => state === 'sending' && !inFlightTimers.has(id));
    for (const message of queue.sort((left, right) => left.clientSequence - right.clientSequence)) {
      const { id, conversationId, attachment } = message;
      const barrier = barriers.get(conversationId);
      if (barrier === 'message' || unpersistedIds.has(id) || (barrier && !attachment && !uploadExemptIds.has(id))) {
        barriers.set(conversationId, 'message');
      } else if (attachment && (barrier || !uploadedIds.has(id))) {
        barriers.set(conversationId, 'upload');
        if (!uploads.has(conversationId)) void runUpload(message);
      } else if (!readyMessages.get(conversationId)?.push(message)) {
        readyMessages.set(conversationId, [message]);
      }
    }
    readyMessages.forEach(sendMessages);
  }

  return {
    startSending() {
      isStarted = true;
      const unsubscribe = deviceStatus.subscribe(({ isOnline }, previousStatus) => {
        if (isOnline === previousStatus.isOnline) return;
        if (!isOnline) return suspendTransfers();
        [...inFlightTimers.keys()].forEach(restartTimeout);
        flushQueue();
      });
      core.addCleanup(unsubscribe);
      core.addCleanup(suspendTransfers);
      flushQueue();
    },
    enqueueMessage(conversationId, content) {
      lastSequence = Math.max(lastSequence, ...table.listRecords().map(({ clientSequence }) => clientSequence)) + 1;
      const message: OutboxMessage = {
        ...content,
        id: core.adapters.generateId(),
        conversationId,
        senderId: core.userId,
        state: 'sending',
        createdAt: core.clock.getServerTime(),
        clientSequence: lastSequence,
        serverAt: null,
      };
      if (uploads.has(conversationId) && !content.attachment) uploadExemptIds.add(message.id);
      unpersistedIds.add(message.id);
      // If the local store rejects the row, the server is the only durable copy available, so the send proceeds.
      void table.putRecords([message]).then(() => {
        unpersistedIds.delete(message.id);
        flushQueue();
      });
      return message;
    },
    retryMessage(messageId) {
      if (table.getRecord(messageId)?.state !== 'failed') return;
      updateMessage(messageId, { state: 'sending', failure: undefined, isAwaitingReadBack: undefined });
      if (inFlightTimers.has(messageId) && deviceStatus.getState().isOnline) {
        restartTimeout(messageId);
        resetConnection(core.backend);
      }
      flushQueue();
    },
    canDiscardMessage: (messageId) => !inFlightTimers.has(messageId) && table.getRecord(messageId)?.state !== 'sent',
    discardMessage(messageId) {
      [...uploads.values()].find((upload) => upload.messageId === messageId)?.controller.abort();
      void table.removeRecords([messageId]);
      flushQueue();
    },
    setAttachmentUploader(uploader) {
      uploadAttachment = uploader;
    },
  };
}

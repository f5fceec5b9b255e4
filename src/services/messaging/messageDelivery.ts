// Writes outbox messages to the server in queue order. Messages that are ready together share a commit.
import { isPermissionDenied } from '../../domain/common/errors';
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { OutboxMessage, ServerMessage } from '../../domain/message/message';
import { splitIntoPages } from '../../domain/message/messagePages';
import { getMessagesPath } from '../../domain/message/messageRules';
import type { Backend, DocumentWrite } from '../../types/backend';
import { createSerialQueue } from '../../utils/scheduling';

/** `unknown`: the server could not be asked, so the message stays queued. */
export type DeliveryResult = 'sent' | 'rejected' | 'unknown';

/** Returns one result for each message. */
export type MessageWriter = (messages: OutboxMessage[]) => Promise<DeliveryResult>[];

function toDocumentWrite({ id, failure, isAwaitingReadBack, ...message }: OutboxMessage): DocumentWrite {
  return {
    path: `${getMessagesPath(message.conversationId)}/${id}`,
    fields: {
      ...message,
      state: 'sent',
      createdAt: toTimestampValue(message.createdAt),
      serverAt: SERVER_TIMESTAMP,
      serverUpdatedAt: SERVER_TIMESTAMP,
    },
  };
}

/** The create-only rule also denies a resend after a lost acknowledgement, so only a read gives the outcome. */
function readDeliveryResult(backend: Backend, path: string, senderId: string): Promise<DeliveryResult> {
  return backend.getDocument<ServerMessage>(path).then(
    (storedMessage) => (storedMessage?.senderId === senderId ? 'sent' : 'rejected'),
    (error: unknown) => (isPermissionDenied(error) ? 'rejected' : 'unknown'),
  );
}

/** A writer serves one conversation: the rules of one commit may look up only 20 documents. */
export function createMessageWriter(
  backend: Backend,
  signal: AbortSignal,
  onWriteDenied: (messageId: string) => void,
): MessageWriter {
  const runSerially = createSerialQueue();

  async function deliverMessage(message: OutboxMessage): Promise<DeliveryResult> {
    const write = toDocumentWrite(message);
    if (!message.isAwaitingReadBack) {
      try {
        await backend.commitWrites([write]);
        return 'sent';
      } catch (error) {
        if (isPermissionDenied(error)) onWriteDenied(message.id);
      }
    }
    return readDeliveryResult(backend, write.path, message.senderId);
  }

  /** Resolves once no later write can overtake the batch. Single writes are therefore pipelined. */
  async function submitBatch(batch: OutboxMessage[]): Promise<Promise<DeliveryResult>[]> {
    if (batch.length > 1 && !signal.aborted && !batch.some((message) => message.isAwaitingReadBack)) {
      try {
        await backend.commitWrites(batch.map(toDocumentWrite));
        return batch.map(async () => 'sent');
      } catch {
        // One duplicate or invalid message denies the whole commit.
      }
    }
    return batch.map(async (message) => (signal.aborted ? 'unknown' : deliverMessage(message)));
  }

  return (messages) =>
    splitIntoPages(messages).flatMap((batch) => {
      const submission = runSerially(() => submitBatch(batch));
      return batch.map(async (_, index) => (await submission)[index]!);
    });
}

// One attempt to write an outbox message to the server.
import { SERVER_TIMESTAMP, toTimestampValue, type Backend } from '../../types/backend';
import { isPermissionDenied } from '../../types/errors';
import type { OutboxMessage, ServerMessage } from '../../types/message';
import { getMessagesPath } from '../../utils/messages';

/** `unknown`: the server could not be asked, so the message stays queued. */
export type DeliveryResult = 'sent' | 'rejected' | 'unknown';

export async function deliverMessage(backend: Backend, message: OutboxMessage): Promise<DeliveryResult> {
  const { id, failure, ...messageFields } = message;
  const path = `${getMessagesPath(message.conversationId)}/${id}`;
  const fields = {
    ...messageFields,
    state: 'sent',
    createdAt: toTimestampValue(message.createdAt),
    serverAt: SERVER_TIMESTAMP,
    serverUpdatedAt: SERVER_TIMESTAMP,
  };
  try {
    await backend.commitWrites([{ path, fields }]);
    return 'sent';
  } catch {
    // The create-only rule also denies a resend after a lost acknowledgement, so only a read gives the outcome.
    return backend.getDocument<ServerMessage>(path).then(
      (storedMessage) => (storedMessage?.senderId === message.senderId ? 'sent' : 'rejected'),
      (error: unknown) => (isPermissionDenied(error) ? 'rejected' : 'unknown'),
    );
  }
}

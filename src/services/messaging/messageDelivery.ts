// Writes outgoing messages to the server. Their client-made ids make a resend idempotent.
import { isPermissionDenied } from '../../domain/common/errors';
import { SERVER_TIMESTAMP, toTimestampValue } from '../../domain/common/timestampValue';
import type { MessageReference, OutgoingMessage } from '../../domain/message/message';
import { getMessagesPath } from '../../domain/message/messageRules';
import type { DocumentWrite } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import { commitOrReject } from '../jobs/documentWrites';

function toDocumentWrite({ id, ...message }: OutgoingMessage): DocumentWrite {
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

/** Rejects while the SDK still holds a write of the message. */
export async function isMessageDelivered(
  core: AccountCore,
  { id, conversationId }: MessageReference,
): Promise<boolean> {
  try {
    const document = await core.backend.getDocument<{ senderId: string }>(`${getMessagesPath(conversationId)}/${id}`);
    return document?.senderId === core.userId;
  } catch (error) {
    if (isPermissionDenied(error)) return false;
    throw error;
  }
}

/** `messages` belong to one conversation: the rules of one commit may look up only 20 documents. */
export async function deliverMessages(core: AccountCore, messages: OutgoingMessage[]): Promise<void> {
  try {
    await commitOrReject(core.backend, messages.map(toDocumentWrite));
  } catch (error) {
    // The create-only rule also denies a resend after a lost acknowledgement, so only a read gives the outcome.
    if (messages.length === 1 && (await isMessageDelivered(core, messages[0]!))) return;
    await core.sendPause.assertNotPaused();
    throw error;
  }
}

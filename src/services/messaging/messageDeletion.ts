// Delete for me. An unsent message is withdrawn, or recalled if its write has already left the device.
import { hasErrorReason } from '../../domain/common/errors';
import type { FormattedText, MessageReference } from '../../domain/message/message';
import { recallMessageContract } from '../../domain/message/messageCallables';
import type { Unsubscribe } from '../../types/backend';
import { isMessageDelivered } from './messageDelivery';
import type { MessagingContext } from './messagingContext';

export interface MessageDeletion {
  /** Hides the message on all of the user's devices. */
  hideMessage(message: MessageReference): void;
  /** Reports a Delete for me on any of the user's devices. */
  subscribeToDeletions(listener: () => void): Unsubscribe;
  /** Needs a connection. */
  recallMessage(message: MessageReference & Partial<FormattedText>): Promise<void>;
  /** The text of a message that this device has recalled since the app started. It is never stored. */
  getRecalledText(messageId: string): FormattedText | undefined;
}

export function createMessageDeletion({ core, tables, outbox, edits }: MessagingContext): MessageDeletion {
  const recalledTexts = new Map<string, FormattedText>();
  const recallMessage: MessageDeletion['recallMessage'] = ({ conversationId, id, body, entities }) => {
    if (body) recalledTexts.set(id, { body, entities });
    return core.callFunction(recallMessageContract, { conversationId, messageId: id });
  };

  const withdrawals = core.jobs.registerHandler<MessageReference>({
    kind: 'withdrawMessage',
    getCategory: () => 'change',
    async runJobs([message]) {
      const showMessage = (): void => void tables.hiddenMessages.removeRecords([message.id]);
      // A write of an earlier process could still commit, and its sender must then be able to recall it.
      if (!(await isMessageDelivered(core, message))) return showMessage();
      try {
        await recallMessage(message);
        tables.hiddenMessages.writeFields(message.id, { conversationId: message.conversationId });
      } catch (error) {
        if (!hasErrorReason(error, 'chats.errors.recallExpired')) throw error;
        // It can no longer be recalled, so its sender must see that it was delivered.
        showMessage();
      }
    },
  });

  return {
    recallMessage,
    getRecalledText: (messageId) => recalledTexts.get(messageId),
    subscribeToDeletions: tables.hiddenMessages.subscribe,
    hideMessage({ id, conversationId }) {
      const job = outbox.jobs.getRecord(id);
      if (!job || job.state === 'acknowledged') {
        tables.hiddenMessages.writeFields(id, { conversationId });
      } else {
        void tables.hiddenMessages.putRecords([{ id, conversationId }]);
        edits.jobs.removeJobs([id]);
        if (outbox.jobs.hasStarted(id))
          withdrawals.enqueueJob({ id, orderingKey: `withdrawals/${id}`, payload: { id, conversationId } });
      }
      outbox.jobs.removeJobs([id]);
    },
  };
}

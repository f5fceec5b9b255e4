// Message functions.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { recallMessageContract } from '../../../src/domain/message/messageCallables';
import { createSessionCallable } from '../common/callable';
import { sendMessagePush } from '../push/pushEvents';
import { FAN_OUT_OPTIONS, vapidPrivateKey } from '../push/webPush';
import { refreshChatNotes } from '../sharedNotes/noteLifecycle';
import { refreshPreview } from './conversationPreview';
import { applyRecall } from './messageRecall';
import { aggregateReaction } from './reactionAggregate';

export const onMessageCreated = onDocumentCreated(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true, ...FAN_OUT_OPTIONS },
  async ({ data, params }) => {
    if (data) await refreshPreview(params.conversationId, data.createTime);
    // Every change of a group's members has a system message.
    if (data?.get('kind') === 'system') await refreshChatNotes(params.conversationId);
    await sendMessagePush(params.conversationId, params.messageId);
  },
);

export const onReactionWritten = onDocumentWritten(
  { document: 'conversations/{conversationId}/messages/{messageId}/reactions/{userId}', retry: true },
  ({ params }) => aggregateReaction(params.conversationId, params.messageId, params.userId),
);

export const recallMessage = createSessionCallable(
  recallMessageContract,
  async ({ conversationId, messageId }, { userId }) => {
    await applyRecall(userId, conversationId, messageId);
    await sendMessagePush(conversationId, messageId);
  },
  { secrets: [vapidPrivateKey] },
);

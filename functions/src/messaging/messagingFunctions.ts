// Message functions.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { recallMessageContract } from '../../../src/types/messagingCallables';
import { createSessionCallable } from '../common/callable';
import { refreshPreview } from './conversationPreview';
import { applyRecall } from './messageRecall';
import { aggregateReaction } from './reactionAggregate';

export const onMessageCreated = onDocumentCreated(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true },
  async ({ data, params }) => {
    if (data) await refreshPreview(params.conversationId, data.createTime);
  },
);

export const onReactionWritten = onDocumentWritten(
  { document: 'conversations/{conversationId}/messages/{messageId}/reactions/{userId}', retry: true },
  ({ params }) => aggregateReaction(params.conversationId, params.messageId, params.userId),
);

export const recallMessage = createSessionCallable(recallMessageContract, ({ conversationId, messageId }, { userId }) =>
  applyRecall(userId, conversationId, messageId),
);

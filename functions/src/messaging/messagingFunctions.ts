// Message functions.
import type { Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { pinMessageContract, recallMessageContract } from '../../../src/domain/message/messageCallables';
import { createSessionCallable } from '../common/callable';
import { sendEditPush, sendMessagePush } from '../push/pushEvents';
import { FAN_OUT_OPTIONS, vapidPrivateKey } from '../push/webPush';
import { refreshChatNotes } from '../sharedNotes/noteLifecycle';
import { refreshPreview } from './conversationPreview';
import { applyPinChange } from './messagePins';
import { sampleChangeRate, sampleMessageRate } from './messageRateLimit';
import { applyRecall } from './messageRecall';
import { aggregateReaction } from './reactionAggregate';

export const onMessageCreated = onDocumentCreated(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true, ...FAN_OUT_OPTIONS },
  async ({ data, params }) => {
    if (data) await refreshPreview(params.conversationId, data.createTime);
    // Every change of a group's members has a system message.
    if (data?.get('kind') === 'system') await refreshChatNotes(params.conversationId);
    // Precedes the push, which a retry after a failure would repeat.
    if (data) await sampleMessageRate(data.get('senderId'));
    await sendMessagePush(params.conversationId, params.messageId);
  },
);

export const onMessageEdited = onDocumentUpdated(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true, ...FAN_OUT_OPTIONS },
  async ({ data, params }) => {
    const [previousTime = 0, editTime = 0] = [data?.before, data?.after].map((snapshot) =>
      (snapshot?.get('editedAt') as Timestamp | undefined)?.toMillis(),
    );
    // Reactions and recalls also update a message.
    if (editTime <= previousTime) return;
    await refreshPreview(params.conversationId, data!.after.updateTime);
    await sampleChangeRate(data!.after.get('senderId'));
    await sendEditPush(params.conversationId, params.messageId);
  },
);

export const onReactionWritten = onDocumentWritten(
  { document: 'conversations/{conversationId}/messages/{messageId}/reactions/{userId}', retry: true },
  async ({ data, params }) => {
    await aggregateReaction(params.conversationId, params.messageId, params.userId);
    // Only functions delete a reaction.
    if (data?.after.exists) await sampleChangeRate(params.userId);
  },
);

export const recallMessage = createSessionCallable(
  recallMessageContract,
  async ({ conversationId, messageId }, { userId }) => {
    await applyRecall(userId, conversationId, messageId);
    await sendMessagePush(conversationId, messageId);
  },
  { secrets: [vapidPrivateKey] },
);

export const pinMessage = createSessionCallable(pinMessageContract, (request, { userId }) =>
  applyPinChange(userId, request),
);

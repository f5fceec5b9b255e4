// Group functions.
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { updateGroupContract } from '../../../src/domain/conversation/groupCallables';
import { createSessionCallable } from '../common/callable';
import { applyGroupChange } from './groupDocuments';

export const updateGroup = createSessionCallable(updateGroupContract, ({ conversationId, change }, { userId }) =>
  applyGroupChange(userId, conversationId, change),
);

export const onConversationDeleted = onDocumentDeleted(
  { document: 'conversations/{conversationId}', retry: true, timeoutSeconds: 540 },
  ({ data }) => data?.ref.firestore.recursiveDelete(data.ref),
);

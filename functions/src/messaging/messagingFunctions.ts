// Message and group functions.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { refreshPreview } from './conversationPreview';

export const onMessageCreated = onDocumentCreated(
  { document: 'conversations/{conversationId}/messages/{messageId}', retry: true },
  async ({ data, params }) => {
    if (data) await refreshPreview(params.conversationId, data.createTime);
  },
);

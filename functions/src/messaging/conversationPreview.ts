// Keeps a conversation's preview equal to its newest message, with one write whatever the member count.
import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import { toPreviewMessage } from '../../../src/domain/message/messageRules';
import { database, SERVER_TIME } from '../common/database';
import { retryOnConflict } from '../common/writeConflicts';

async function writePreview(conversationId: string, commitTime: Timestamp): Promise<void> {
  const reference = database.doc(`conversations/${conversationId}`);
  const conversation = await reference.get();
  // Compares commit times, not serverAt: a message that commits late must still increment the revision.
  const previewReadAt = conversation.get('previewReadAt') as Timestamp | undefined;
  if (!conversation.exists || (previewReadAt && previewReadAt.valueOf() > commitTime.valueOf())) return;

  const result = await reference
    .collection('messages')
    .orderBy('serverAt', 'desc')
    .orderBy('clientSequence', 'desc')
    .limit(1)
    .get();
  const [newestMessage] = result.docs;
  if (!newestMessage) return;
  const fields = {
    lastMessage: { ...toPreviewMessage(newestMessage.data()), id: newestMessage.id },
    lastMessageAt: newestMessage.get('serverAt') as Timestamp,
    previewReadAt: result.readTime,
    revision: FieldValue.increment(1),
    serverUpdatedAt: SERVER_TIME,
  };
  await reference.update(fields, { lastUpdateTime: conversation.updateTime });
}

/** Safe under unordered, repeated and concurrent calls. `commitTime` is when the triggering message was committed. */
export function refreshPreview(conversationId: string, commitTime: Timestamp): Promise<void> {
  return retryOnConflict(() => writePreview(conversationId, commitTime));
}

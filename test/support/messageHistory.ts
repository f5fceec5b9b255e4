// Long histories.
import { database } from './accounts';
import { randomUUID } from 'node:crypto';
import { SERVER_TIME } from '../../functions/src/common/database';
import { refreshPreview } from '../../functions/src/messaging/conversationPreview';

/** `sender` has read the messages, so a new device of theirs fetches only the newest page. */
export async function seedHistory(conversationId: string, sender: { id: string }, bodies: string[], overrides = {}) {
  const batch = database.batch();
  const times = { createdAt: SERVER_TIME, serverAt: SERVER_TIME, serverUpdatedAt: SERVER_TIME };
  const fields = { conversationId, senderId: sender.id, kind: 'text', state: 'sent', ...times };
  bodies.forEach((body, clientSequence) =>
    batch.create(database.doc(`conversations/${conversationId}/messages/${randomUUID()}`), {
      ...fields,
      body,
      clientSequence,
      ...overrides,
    }),
  );
  batch.update(database.doc(`conversations/${conversationId}/members/${sender.id}`), { lastReadAt: SERVER_TIME });
  const [{ writeTime }] = await batch.commit();
  await refreshPreview(conversationId, writeTime);
}

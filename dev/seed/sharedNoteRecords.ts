// Writes a shared note and its card through the Admin SDK.
import { database, SERVER_TIME } from '../../functions/src/common/database';
import { applySharedNoteAction } from '../../functions/src/sharedNotes/noteLifecycle';
import { refreshSharedNote } from '../../functions/src/sharedNotes/noteRefresh';
import type { User } from '../../src/domain/account/user';
import type { NoteText } from '../../src/domain/favorite/favorite';
import { getBodyText, getTitleText } from '../../src/domain/sharedNote/noteDocument';
import { createNoteDocument } from '../../src/domain/sharedNote/noteReplica';
import { encodeSnapshot } from '../../src/domain/sharedNote/noteSnapshot';
import { getUpdatesPath, SNAPSHOT_ID } from '../../src/domain/sharedNote/sharedNote';
import { seedMessage } from './records';

export async function seedSharedNote(conversationId: string, creator: User, note: NoteText): Promise<string> {
  const noteId = await seedMessage(conversationId, creator, note.title, { kind: 'sharedNote' });
  const document = createNoteDocument();
  getTitleText(document).insert(0, note.title);
  getBodyText(document).insert(0, note.bodyMarkdown);
  await database
    .doc(`${getUpdatesPath(noteId)}/${SNAPSHOT_ID}`)
    .set({ update: encodeSnapshot(document), serverUpdatedAt: SERVER_TIME });
  await applySharedNoteAction(creator.id, { conversationId, noteId, action: 'create' });
  await refreshSharedNote(noteId);
  return noteId;
}

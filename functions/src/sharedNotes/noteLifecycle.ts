// Creates, deletes, restores and purges shared notes, and keeps their members equal to their chat's.
import { Timestamp, type DocumentData, type Query, type Transaction } from 'firebase-admin/firestore';
import type { ContactLink } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import type { ServerMessage } from '../../../src/domain/message/message';
import { getMessagesPath } from '../../../src/domain/message/messageRules';
import {
  getSharedNotePath,
  getSharedVersionsPath,
  getUpdatesPath,
  MAX_SHARED_NOTES_PER_CHAT,
  SHARED_NOTE_RETENTION_MS,
  type SharedNote,
} from '../../../src/domain/sharedNote/sharedNote';
import type { SharedNoteAction } from '../../../src/domain/sharedNote/sharedNoteSchemas';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { releaseObject } from '../media/objectReleases';
import { refreshSharedNote } from './noteRefresh';

type NoteOrigin = Pick<SharedNote, 'conversationId' | 'creatorId' | 'memberIds'>;

const PURGED_FIELDS = { title: '', objectKeys: [], deletedAt: null, isPurged: true, serverUpdatedAt: SERVER_TIME };

const queryChatNotes = (conversationId: string): Query =>
  database.collection('sharedNotes').where('conversationId', '==', conversationId);

function buildNoteFields(origin: NoteOrigin): DocumentData {
  return { ...origin, ...PURGED_FIELDS, isPurged: false, revision: 0, droppedClientIds: [], editedAt: SERVER_TIME };
}

async function readWritableConversation(userId: string, conversationId: string): Promise<Conversation> {
  const conversation = await readDocument<Conversation>(`conversations/${conversationId}`);
  const link = conversation?.kind === 'direct' && (await readDocument<ContactLink>(`contactLinks/${conversationId}`));
  if (!conversation?.memberIds.includes(userId) || (link && link.state !== 'accepted'))
    throw new AppError(
      'sharedNotes.errors.readOnly',
      `userId ${userId} cannot write in conversationId ${conversationId}`,
    );
  return conversation;
}

export async function applySharedNoteAction(
  userId: string,
  { conversationId, noteId, action }: { conversationId: string; noteId: string; action: SharedNoteAction },
): Promise<void> {
  const reference = database.doc(getSharedNotePath(noteId));
  if (action === 'refresh') {
    const note = await readDocument<SharedNote>(reference.path);
    return note?.memberIds.includes(userId) ? refreshSharedNote(noteId) : undefined;
  }
  const { ownerId } = await readWritableConversation(userId, conversationId);
  await database.runTransaction(async (transaction) => {
    const note = await readDocument<SharedNote>(reference.path, transaction);
    if (action === 'create' && !note) return createNote(transaction, noteId, { conversationId, creatorId: userId });
    if (note?.conversationId !== conversationId || ![note.creatorId, ownerId].includes(userId))
      throw new AppError('sharedNotes.errors.notCreator', `userId ${userId} cannot ${action} noteId ${noteId}`);
    if (action === 'create' || note.isPurged || (action === 'delete') === (note.deletedAt !== null)) return;
    transaction.update(reference, {
      deletedAt: action === 'delete' ? SERVER_TIME : null,
      serverUpdatedAt: SERVER_TIME,
    });
  });
}

async function createNote(
  transaction: Transaction,
  noteId: string,
  origin: Omit<NoteOrigin, 'memberIds'>,
): Promise<void> {
  // In the transaction, so that a concurrent change of members either precedes the note or finds it.
  const conversation = await readDocument<Conversation>(`conversations/${origin.conversationId}`, transaction);
  const card = await readDocument<ServerMessage>(`${getMessagesPath(origin.conversationId)}/${noteId}`, transaction);
  if (card?.kind !== 'sharedNote' || card.senderId !== origin.creatorId)
    throw new AppError(
      'sharedNotes.errors.notCreator',
      `creatorId ${origin.creatorId} has sent no card for noteId ${noteId}`,
    );
  const noteCount = (await queryChatNotes(origin.conversationId).where('isPurged', '==', false).count().get()).data()
    .count;
  if (noteCount >= MAX_SHARED_NOTES_PER_CHAT)
    throw new AppError('sharedNotes.errors.tooMany', `noteCount must be below ${MAX_SHARED_NOTES_PER_CHAT}`);
  transaction.create(
    database.doc(getSharedNotePath(noteId)),
    buildNoteFields({ ...origin, memberIds: conversation?.memberIds ?? [] }),
  );
}

/** The document stays as a tombstone: devices then remove their copy, and a late `create` is a no-op. */
async function purgeNote(noteId: string, origin?: NoteOrigin): Promise<void> {
  const reference = database.doc(getSharedNotePath(noteId));
  const isPurged = await database.runTransaction(async (transaction) => {
    const note = await readDocument<SharedNote>(reference.path, transaction);
    const versions = await transaction.get(database.collection(getSharedVersionsPath(noteId)).select('objectKeys'));
    const isEligible = origin
      ? !note || (note.creatorId === origin.creatorId && note.conversationId === origin.conversationId)
      : Boolean(note?.deletedAt);
    if (!isEligible) return false;
    const objectKeys = [...(note?.objectKeys ?? []), ...versions.docs.flatMap((version) => version.get('objectKeys'))];
    for (const objectKey of new Set<string>(objectKeys)) releaseObject(transaction, objectKey);
    for (const { ref } of versions.docs) transaction.delete(ref);
    transaction.set(reference, { ...(origin && !note && buildNoteFields(origin)), ...PURGED_FIELDS }, { merge: true });
    return true;
  });
  if (isPurged) await database.recursiveDelete(database.collection(getUpdatesPath(noteId)));
}

/** For the recall of the note's card. */
export function withdrawSharedNote(noteId: string, creatorId: string, { id, memberIds }: Conversation): Promise<void> {
  return purgeNote(noteId, { conversationId: id, creatorId, memberIds });
}

export async function purgeExpiredNotes(currentTime: number): Promise<void> {
  const maxDeletedAt = Timestamp.fromMillis(currentTime - SHARED_NOTE_RETENTION_MS);
  const { docs } = await database.collection('sharedNotes').where('deletedAt', '<=', maxDeletedAt).select().get();
  for (const { id } of docs) await purgeNote(id);
}

export async function refreshChatNotes(conversationId: string): Promise<void> {
  for (const { id } of (await queryChatNotes(conversationId).select().get()).docs) await refreshSharedNote(id);
}

export async function deleteChatNotes(conversationId: string): Promise<void> {
  for (const { ref } of (await queryChatNotes(conversationId).select().get()).docs) await database.recursiveDelete(ref);
}

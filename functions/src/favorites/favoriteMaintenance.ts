// Erases deleted favorites, and keeps a note's attachments when a client without that field rewrites it.
import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit/object';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { FavoriteDocument } from '../../../src/domain/favorite/favorite';
import { MAX_NOTE_ATTACHMENT_COUNT, RETENTION_MS } from '../../../src/domain/favorite/favoriteLimits';
import { isLiveNote, isRestorable } from '../../../src/domain/favorite/favoriteRules';
import { listReferencedAttachments } from '../../../src/domain/favorite/noteReferences';
import type { Attachment } from '../../../src/domain/message/message';
import { database, readDocument, SERVER_TIME } from '../common/database';

const MAX_PURGE_COUNT = 5_000;

async function purgeFavorite(reference: DocumentReference, currentTime: number): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const favorite = await readDocument<FavoriteDocument>(reference.path, transaction);
    // `purgeAt` comes from a device's clock, so the server's own timestamp must agree.
    if (!favorite?.deleted || (isRestorable(favorite) && favorite.serverUpdatedAt! + RETENTION_MS > currentTime))
      return;
    const versions = database.collection(`users/${favorite.ownerId}/noteVersions`).where('noteId', '==', favorite.id);
    for (const { ref } of (await transaction.get(versions.select())).docs) transaction.delete(ref);
    transaction.set(reference, {
      ...pick(favorite, ['ownerId', 'kind', 'deleted', 'writeLog']),
      writeId: randomUUID(),
      baseWriteId: favorite.writeId,
      revision: favorite.revision + 1,
      updatedAt: SERVER_TIME,
      serverUpdatedAt: SERVER_TIME,
    });
  });
}

/** Leaves a tombstone of each favorite whose `purgeAt` has passed, and deletes its versions. */
export async function purgeExpiredFavorites(currentTime: number): Promise<void> {
  const query = database.collection('favorites').where('purgeAt', '<=', currentTime).select().limit(MAX_PURGE_COUNT);
  for (const { ref } of (await query.get()).docs) await purgeFavorite(ref, currentTime);
}

/** Adds those of `attachments` that the note's body refers to. `writeId` stays, so no device's next write is stale. */
export async function restoreAttachments(noteId: string, attachments: Attachment[]): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const note = await readDocument<FavoriteDocument>(`favorites/${noteId}`, transaction);
    if (!note || !isLiveNote(note)) return;
    const restored = listReferencedAttachments({
      ...note,
      attachments: [...(note.attachments ?? []), ...attachments],
    }).slice(0, MAX_NOTE_ATTACHMENT_COUNT);
    if (restored.length === listReferencedAttachments(note).length) return;
    transaction.update(database.doc(`favorites/${noteId}`), {
      attachments: restored,
      objectKeys: restored.map(({ objectKey }) => objectKey),
      serverUpdatedAt: SERVER_TIME,
    });
  });
}

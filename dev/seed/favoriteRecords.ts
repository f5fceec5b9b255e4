// Creates notes and saved messages in the emulator, for the demo data, the tests and the benchmark.
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { database } from '../../functions/src/common/database';
import type { Favorite, Note, NoteContent } from '../../src/domain/favorite/favorite';

export function buildNote(content: NoteContent, updatedAt = Date.now()): Note {
  return { id: randomUUID(), kind: 'note', ...content, isConflictedCopy: false, updatedAt, deleted: false };
}

export function buildFavoriteFields(ownerId: string, { id, updatedAt, ...fields }: Favorite): object {
  const time = Timestamp.fromMillis(updatedAt);
  const versionFields = { writeId: randomUUID(), baseWriteId: null, revision: 1, writeLog: [] };
  const objectKeys = 'attachments' in fields && fields.attachments?.map(({ objectKey }) => objectKey);
  return {
    ...fields,
    ...(objectKeys && { objectKeys }),
    ...versionFields,
    ownerId,
    updatedAt: time,
    serverUpdatedAt: time,
  };
}

/** Resolves to the favorite's id. */
export async function seedFavorite(ownerId: string, favorite: Favorite): Promise<string> {
  await database.doc(`favorites/${favorite.id}`).create(buildFavoriteFields(ownerId, favorite));
  return favorite.id;
}

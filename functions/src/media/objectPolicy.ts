// Who may write or remove a media object.
import { AppError } from '../../../src/domain/common/errors';
import type { UploadRequest } from '../../../src/domain/media/mediaCallables';
import { assertMediaSize, isObjectOwner } from '../../../src/domain/media/mediaLimits';
import { SYNCED_COLLECTIONS } from '../../../src/domain/sync/syncedCollections';
import { database } from '../common/database';
import { toAdminQuery } from '../common/queries';

function assertOwner(userId: string, objectKey: string): void {
  if (!isObjectOwner(userId, objectKey)) {
    throw new AppError('media.errors.notOwner', `objectKey ${objectKey} does not belong to userId ${userId}`);
  }
}

export async function isObjectReferenced(objectKey: string): Promise<boolean> {
  const queries = [
    database.collectionGroup('messages').where('attachment.objectKey', '==', objectKey),
    ...Object.values(SYNCED_COLLECTIONS).flatMap(({ getReferenceQueries }) =>
      (getReferenceQueries?.(objectKey) ?? []).map(toAdminQuery),
    ),
    database.collection('users').where('avatarKey', '==', objectKey),
    database.collection('reports').where('objectKeys', 'array-contains', objectKey),
  ];
  for (const query of queries) {
    if (!(await query.select().limit(1).get()).empty) return true;
  }
  return false;
}

export function authorizeUpload(userId: string, { objectKey, kind, bytes }: UploadRequest): void {
  assertOwner(userId, objectKey);
  assertMediaSize(kind, bytes);
}

export async function authorizeRemoval(userId: string, objectKey: string): Promise<void> {
  assertOwner(userId, objectKey);
  if (await isObjectReferenced(objectKey)) {
    throw new AppError('media.errors.inUse', `objectKey ${objectKey} is referenced by a message, favorite or profile`);
  }
}

// Prompt deletion of an object whose message was recalled. The request is a document, so it outlasts a bucket outage.
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { objectKeySchema } from '../../../src/domain/media/mediaCallables';
import { database } from '../common/database';
import { deleteObject } from './bucket';
import { isObjectReferenced } from './objectPolicy';

export const RELEASES_PATH = 'objectReleases';

/** Call it in the transaction that removes a reference to `objectKey`. */
export function releaseObject(transaction: Transaction, objectKey: string): void {
  // A key of another form is not the app's: the bucket may have other uses.
  if (!objectKeySchema.safeParse(objectKey).success) return;
  transaction.set(database.collection(RELEASES_PATH).doc(), { objectKey });
}

export async function completeRelease(release: DocumentSnapshot): Promise<void> {
  const objectKey: string = release.get('objectKey');
  if (!(await isObjectReferenced(objectKey))) await deleteObject(objectKey);
  await release.ref.delete();
}

/** Covers the releases whose trigger has exhausted its retries. */
export async function completePendingReleases(): Promise<void> {
  for (const release of (await database.collection(RELEASES_PATH).get()).docs) await completeRelease(release);
}

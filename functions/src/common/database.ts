// The Admin SDK's app and Firestore instance, and typed reads.
import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { decodeDocument } from '../../../src/utils/timestamps';

export const adminApp = initializeApp();
export const database = getFirestore(adminApp);
database.settings({ ignoreUndefinedProperties: true });

export const SERVER_TIME = FieldValue.serverTimestamp();

/** Returns the document's fields and `id`, with timestamps as milliseconds. */
export async function readDocument<T>(path: string, transaction?: Transaction): Promise<T | null> {
  const reference = database.doc(path);
  return decodeDocument<T>(await (transaction ? transaction.get(reference) : reference.get()));
}

// The atomic first step of account deletion: after it, the account cannot be used, signed in to or found.
import type { Query } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import { getEmailIndexPath } from '../auth/deviceSessions';
import { checkSignInCode, consumeSignInCode } from '../auth/signInCodes';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { getHandleIndexPath } from '../profiles/profiles';

/** Exists from the closure until the last purge has succeeded. */
export interface AccountDeletion {
  avatarKey: string | null;
  closedAt: number;
}

export const DELETIONS_PATH = 'accountDeletions';

export function createUserQuery(collectionPath: string, userId: string): Query {
  return database.collection(collectionPath).where('userId', '==', userId);
}

export async function assertAccountEmail(userId: string, email: string): Promise<void> {
  if ((await readDocument<{ userId: string }>(getEmailIndexPath(email)))?.userId !== userId) {
    throw new AppError('common.errors.invalidRequest', `email is not the address of userId ${userId}`);
  }
}

export async function closeAccount(userId: string, email: string, code: string): Promise<void> {
  const scope = { email, purpose: 'deletion' } as const;
  await assertAccountEmail(userId, email);
  await checkSignInCode(scope, code);
  const deletion = database.doc(`${DELETIONS_PATH}/${userId}`);
  await database.runTransaction(async (transaction) => {
    // The SDK repeats a transaction whose acknowledgement was lost.
    if ((await transaction.get(deletion)).exists) return;
    const user = await readDocument<User>(`users/${userId}`, transaction);
    const sessions = await transaction.get(createUserQuery('deviceSessions', userId));
    await consumeSignInCode(transaction, scope, code);
    for (const { ref } of sessions.docs) transaction.delete(ref);
    if (user) transaction.delete(database.doc(getHandleIndexPath(user.handle)));
    transaction.delete(database.doc(getEmailIndexPath(email)));
    transaction.create(deletion, { avatarKey: user?.avatarKey ?? null, closedAt: SERVER_TIME });
  });
}

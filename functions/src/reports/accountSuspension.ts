// Suspends and restores accounts for the operator. No deployed function calls this: scripts/suspendAccount.ts does.
import { emailSchema, handleSchema, uuidSchema } from '../../../src/domain/common/inputSchemas';
import { createUserQuery } from '../accountDeletion/accountClosure';
import { getEmailIndexPath, getSuspensionPath, hasAccount } from '../auth/deviceSessions';
import { removeFromLeasedCall } from '../calls/callTransitions';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { getHandleIndexPath } from '../profiles/profiles';

/** `identifier` is a user id, a handle or an e-mail address. */
export async function resolveUserId(identifier: string): Promise<string> {
  if (uuidSchema.safeParse(identifier).success && (await hasAccount(identifier))) return identifier;
  const email = emailSchema.safeParse(identifier).data;
  const handle = handleSchema.safeParse(identifier).data;
  const indexPath = email ? getEmailIndexPath(email) : handle && getHandleIndexPath(handle);
  const entry = indexPath && (await readDocument<{ userId: string }>(indexPath));
  if (!entry) throw new Error(`No account has the user id, handle or e-mail address ${identifier}`);
  return entry.userId;
}

/** Rules and callables require a device session, so deleting the sessions and refusing new ones ends all access. */
export async function suspendAccount(userId: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const results = await Promise.all(
      ['deviceSessions', 'devices'].map((path) => transaction.get(createUserQuery(path, userId))),
    );
    for (const { ref } of results.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.set(database.doc(getSuspensionPath(userId)), { suspendedAt: SERVER_TIME });
  });
  await removeFromLeasedCall(userId);
}

export async function restoreAccount(userId: string): Promise<void> {
  await database.doc(getSuspensionPath(userId)).delete();
}

// Deletes a closed account's data. Every step is idempotent, so a run can be interrupted and repeated.
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { SYNCED_COLLECTIONS } from '../../../src/domain/sync/syncedCollections';
import { purgeFinishedCalls, removeFromLeasedCall } from '../calls/callTransitions';
import { database, readDocument } from '../common/database';
import { toAdminQuery } from '../common/queries';
import { HOUR_MS } from '../common/rateLimit';
import { purgeInvitations } from '../invitations/invitationDocuments';
import { REPORTS_PATH } from '../reports/reportDocuments';
import { createUserQuery, DELETIONS_PATH, type AccountDeletion } from './accountClosure';
import { closeContactLinks, removeFromGroups } from './sharedDocuments';

const DELETE_BATCH_SIZE = 200;

type ObjectRemover = (objectKey: string) => Promise<void>;

async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  if (docs.length === 0) return;
  await docs.reduce((batch, { ref }) => batch.delete(ref), database.batch()).commit();
  await deleteQueryResults(query);
}

/**
 * Has no effect on an account that `closeAccount` has not closed. The Auth user, which holds only `userId`, stays: a
 * device that was offline needs a valid token to observe the deletion of its session and wipe itself.
 */
export async function purgeAccount(userId: string, deleteObject: ObjectRemover): Promise<void> {
  const deletion = await readDocument<AccountDeletion>(`${DELETIONS_PATH}/${userId}`);
  if (!deletion) return;
  // Without a profile, no contact link can be created or accepted.
  await database.runTransaction(async (transaction) => {
    const queries = ['devices', 'deviceSessions', 'handleIndex'].map((path) => createUserQuery(path, userId));
    const results = await Promise.all(queries.map((query) => transaction.get(query)));
    for (const { ref } of results.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.delete(database.doc(`users/${userId}`));
  });
  // The call precedes links: its record needs the direct conversation, which is deleted with its second user.
  await removeFromLeasedCall(userId);
  // Links precede groups: while one is accepted, that contact can add the user to a group.
  await closeContactLinks(userId);
  await removeFromGroups(userId);
  await Promise.all([
    database.recursiveDelete(database.doc(`users/${userId}`)),
    ...Object.values(SYNCED_COLLECTIONS).map(
      ({ isOwned, getQuery }) => isOwned && deleteQueryResults(toAdminQuery(getQuery(userId))),
    ),
    deleteQueryResults(database.collectionGroup('reactions').where('userId', '==', userId)),
    purgeInvitations(userId),
    // Reports about the account stay until they expire.
    deleteQueryResults(database.collection(REPORTS_PATH).where('reporterId', '==', userId)),
    // A call that started before its link was closed expires, and the last purge deletes it.
    purgeFinishedCalls(userId),
  ]);
  // Last, so that an unreachable bucket delays nothing else.
  if (deletion.avatarKey) await deleteObject(deletion.avatarKey);
}

/**
 * Purges each account closed over an hour before `currentTime` once more, then deletes its `AccountDeletion`. This
 * covers a failed trigger, and writes of requests that were in flight at the closure.
 */
export async function completeDeletions(deleteObject: ObjectRemover, currentTime: number): Promise<void> {
  const maxClosedAt = Timestamp.fromMillis(currentTime - HOUR_MS);
  const { docs } = await database.collection(DELETIONS_PATH).where('closedAt', '<=', maxClosedAt).get();
  const errors: unknown[] = [];
  for (const { id, ref } of docs) {
    await purgeAccount(id, deleteObject).then(
      () => ref.delete(),
      (error: unknown) => errors.push(error),
    );
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `purgeAccount failed for ${errors.length} of ${docs.length} accounts`);
}

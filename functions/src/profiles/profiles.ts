// Unique handles, and the copies of a profile in contact links and group rosters.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { PublicProfile, User } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument, SERVER_TIME } from '../common/database';

/** The prefix keeps a handle such as `__a__` from forming a reserved document id. */
export function getHandleIndexPath(handle: string): string {
  return `handleIndex/@${handle}`;
}

export async function readPublicProfile(userId: string, transaction?: Transaction): Promise<PublicProfile | null> {
  const user = await readDocument<User>(`users/${userId}`, transaction);
  return user && { id: user.id, handle: user.handle, displayName: user.displayName, avatarKey: user.avatarKey };
}

export async function writeProfile(userId: string, profile: Pick<User, 'displayName' | 'handle'>): Promise<User> {
  const userPath = `users/${userId}`;
  const handlePath = getHandleIndexPath(profile.handle);
  await database.runTransaction(async (transaction) => {
    const handleEntry = await readDocument<{ userId: string }>(handlePath, transaction);
    if (handleEntry && handleEntry.userId !== userId) {
      throw new AppError('profile.errors.handleTaken', `handle ${profile.handle} belongs to another user`);
    }
    const user = await readDocument<User>(userPath, transaction);
    if (user && user.handle !== profile.handle) transaction.delete(database.doc(getHandleIndexPath(user.handle)));
    const initialFields = user ? {} : { avatarKey: null, language: null, createdAt: SERVER_TIME };
    transaction.set(database.doc(handlePath), { userId });
    transaction.set(
      database.doc(userPath),
      { ...initialFields, ...profile, serverUpdatedAt: SERVER_TIME },
      { merge: true },
    );
  });
  return (await readDocument<User>(userPath))!;
}

export async function writeRosterProfile(group: DocumentReference, profile: PublicProfile): Promise<void> {
  await database
    .batch()
    .update(group.collection('rosters').doc('current'), {
      [`profiles.${profile.id}`]: profile,
      revision: FieldValue.increment(1),
    })
    .update(group, { rosterRevision: FieldValue.increment(1), serverUpdatedAt: SERVER_TIME })
    .commit();
}

async function writeProfileCopies(profile: PublicProfile): Promise<void> {
  const [links, groups] = await Promise.all([
    database.collection('contactLinks').where('userIds', 'array-contains', profile.id).select().get(),
    database
      .collection('conversations')
      .where('memberIds', 'array-contains', profile.id)
      .where('kind', '==', 'group')
      .select()
      .get(),
  ]);
  await Promise.all([
    ...links.docs.map(({ ref }) => ref.update({ [`profiles.${profile.id}`]: profile, serverUpdatedAt: SERVER_TIME })),
    ...groups.docs.map(({ ref }) => writeRosterProfile(ref, profile)),
  ]);
}

/** Triggers are unordered, so this repeats until the profile that it copied is still the stored one. */
export async function propagateProfile(userId: string): Promise<void> {
  const profile = await readPublicProfile(userId);
  if (!profile) return;
  await writeProfileCopies(profile);
  if (!isDeepStrictEqual(profile, await readPublicProfile(userId))) await propagateProfile(userId);
}

// Accounts by e-mail address, and the device sessions that rules and callables require.
import { createHash, randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { SignInResult } from '../../../src/domain/account/accountCallables';
import type { Device, SessionDocument, User } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import { adminApp, database, readDocument, SERVER_TIME } from '../common/database';

/** Unkeyed, so that rotating CODE_HASH_KEY keeps every account reachable. */
export function getEmailIndexPath(email: string): string {
  return `emailIndex/${createHash('sha256').update(email).digest('hex')}`;
}

/** Auth's own e-mail field is not used: a revoked device could still change it. */
function getOrCreateUserId(email: string): Promise<string> {
  const path = getEmailIndexPath(email);
  return database.runTransaction(async (transaction) => {
    const entry = await readDocument<{ userId: string }>(path, transaction);
    if (entry) return entry.userId;
    const userId = randomUUID();
    transaction.create(database.doc(path), { userId });
    return userId;
  });
}

/** Deployments disable sign-up by end users, so a device's sign-in must not be what creates its Auth user. */
async function createAuthUser(userId: string): Promise<void> {
  try {
    await getAuth(adminApp).createUser({ uid: userId });
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/uid-already-exists') throw error;
  }
}

export async function hasAccount(userId: string): Promise<boolean> {
  return !(await database.collection('emailIndex').where('userId', '==', userId).limit(1).get()).empty;
}

export function getSuspensionPath(userId: string): string {
  return `suspensions/${userId}`;
}

export async function isSuspended(userId: string, transaction?: Transaction): Promise<boolean> {
  return (await readDocument(getSuspensionPath(userId), transaction)) !== null;
}

/**
 * Signs the token first, so that a failure leaves no device. `authorizeSession` runs in the transaction that stores the
 * session, and returns further fields for it.
 */
export async function createDeviceSession(
  email: string,
  device: Pick<Device, 'name' | 'platform'>,
  deviceId: string = randomUUID(),
  authorizeSession?: (transaction: Transaction) => Promise<object>,
): Promise<SignInResult> {
  const userId = await getOrCreateUserId(email);
  const [customToken, user] = await Promise.all([
    getAuth(adminApp).createCustomToken(userId, { deviceId }),
    readDocument<User>(`users/${userId}`),
    createAuthUser(userId),
  ]);
  await database.runTransaction(async (transaction) => {
    if (await isSuspended(userId, transaction))
      throw new AppError('safety.errors.suspended', `userId ${userId} is suspended`);
    const sessionFields = await authorizeSession?.(transaction);
    transaction
      .set(database.doc(`deviceSessions/${deviceId}`), { ...sessionFields, userId }, { merge: true })
      .set(database.doc(`devices/${deviceId}`), { ...device, userId, pushToken: null, lastSeenAt: SERVER_TIME });
  });
  return { customToken, user, session: { userId, deviceId, email, signedInAt: Date.now() } };
}

export function updateDeviceSessions(
  userId: string,
  fields: Partial<Record<keyof SessionDocument, unknown>>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const sessions = await transaction.get(database.collection('deviceSessions').where('userId', '==', userId));
    for (const { ref } of sessions.docs) transaction.update(ref, fields);
  });
}

export async function revokeDeviceSession(userId: string, deviceId: string): Promise<void> {
  const device = await readDocument<Device>(`devices/${deviceId}`);
  if (!device) return;
  if (device.userId !== userId) {
    throw new AppError('common.errors.invalidRequest', `deviceId ${deviceId} does not belong to userId ${userId}`);
  }
  await database
    .batch()
    .delete(database.doc(`deviceSessions/${deviceId}`))
    .delete(database.doc(`devices/${deviceId}`))
    .commit();
}

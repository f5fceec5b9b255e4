// Accounts by e-mail address, and the device sessions that rules and callables require.
import { createHash, randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import type { SignInResult } from '../../../src/domain/account/accountCallables';
import type { Device, User } from '../../../src/domain/account/user';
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

export async function createDeviceSession(
  email: string,
  device: Pick<Device, 'name' | 'platform'>,
): Promise<SignInResult> {
  const userId = await getOrCreateUserId(email);
  const deviceId = randomUUID();
  const batch = database
    .batch()
    .create(database.doc(`deviceSessions/${deviceId}`), { userId })
    .create(database.doc(`devices/${deviceId}`), { ...device, userId, pushToken: null, lastSeenAt: SERVER_TIME });
  const [writeResults, customToken, user] = await Promise.all([
    batch.commit(),
    getAuth(adminApp).createCustomToken(userId, { deviceId }),
    readDocument<User>(`users/${userId}`),
    createAuthUser(userId),
  ]);
  return { customToken, user, session: { userId, deviceId, email, signedInAt: writeResults[0]!.writeTime.toMillis() } };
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

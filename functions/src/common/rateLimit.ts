// Fixed-window rate limits, counted in a transaction.
import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument } from './database';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export async function consumeRateLimit(key: string, maxCount: number, windowMs: number): Promise<void> {
  const path = `rateLimits/${key}`;
  await database.runTransaction(async (transaction) => {
    const stored = await readDocument<{ count: number; expiresAt: number }>(path, transaction);
    const { count, expiresAt } =
      stored && stored.expiresAt > Date.now() ? stored : { count: 0, expiresAt: Date.now() + windowMs };
    if (count >= maxCount) {
      throw new AppError('common.errors.rateLimited', `Request count exceeds ${maxCount} per ${windowMs} ms`);
    }
    transaction.set(database.doc(path), { count: count + 1, expiresAt: Timestamp.fromMillis(expiresAt) });
  });
}

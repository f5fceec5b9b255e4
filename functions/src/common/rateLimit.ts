// Fixed-window rate limits, counted in a transaction.
import { Timestamp } from 'firebase-admin/firestore';
import { defineInt } from 'firebase-functions/params';
import { AppError, type ErrorReason } from '../../../src/domain/common/errors';
import { RATE_LIMITS, type RateLimit } from '../../../src/domain/common/rateLimits';
import { database, readDocument } from './database';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const mailsPerHour = defineInt('MAILS_PER_HOUR', { default: 2_000 });

export async function consumeRateLimit(
  key: string,
  maxCount: number,
  windowMs: number,
  reason: ErrorReason = 'common.errors.rateLimited',
): Promise<void> {
  const path = `rateLimits/${key}`;
  await database.runTransaction(async (transaction) => {
    const stored = await readDocument<{ count: number; expiresAt: number }>(path, transaction);
    const { count, expiresAt } =
      stored && stored.expiresAt > Date.now() ? stored : { count: 0, expiresAt: Date.now() + windowMs };
    if (count >= maxCount) {
      throw new AppError(reason, `Request count exceeds ${maxCount} per ${windowMs} ms`);
    }
    transaction.set(database.doc(path), { count: count + 1, expiresAt: Timestamp.fromMillis(expiresAt) });
  });
}

export function consumeAccountLimit(
  name: Exclude<keyof typeof RATE_LIMITS, 'message' | 'change'>,
  userId: string,
): Promise<void> {
  const { maxCount, windowMs, reason }: RateLimit = RATE_LIMITS[name];
  return consumeRateLimit(`${name}_${userId}`, maxCount, windowMs, reason);
}

/** For the whole deployment. Each kind has its own count, so exhausting one does not block the other. */
export function consumeMailLimit(kind: 'code' | 'report'): Promise<void> {
  return consumeRateLimit(`mail_${kind}`, mailsPerHour.value(), HOUR_MS, 'safety.errors.mailLimit');
}

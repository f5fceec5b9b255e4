// Pauses an account's sending past the message or the change limit. The pause is a field of its device sessions, which
// the rules read anyway, so only one write in `SAMPLE_INTERVAL` costs anything more.
import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/common/errors';
import { RATE_LIMITS, type RateLimit } from '../../../src/domain/common/rateLimits';
import { updateDeviceSessions } from '../auth/deviceSessions';
import { database } from '../common/database';
import { consumeRateLimit } from '../common/rateLimit';

const SAMPLE_INTERVAL = 50;

export async function enforceMessageLimit(
  senderId: string,
  currentTime: number,
  { maxCount, windowMs }: RateLimit = RATE_LIMITS.message,
): Promise<void> {
  const windowStart = currentTime - (currentTime % windowMs);
  const result = await database
    .collectionGroup('messages')
    .where('senderId', '==', senderId)
    .where('serverAt', '>=', Timestamp.fromMillis(windowStart))
    .limit(maxCount)
    .count()
    .get();
  if (result.data().count < maxCount) return;
  await updateDeviceSessions(senderId, { sendPausedUntil: Timestamp.fromMillis(windowStart + windowMs) });
}

/** The sample is random, because a sender chooses the ids of their messages. */
export async function sampleMessageRate(senderId: string): Promise<void> {
  if (randomInt(SAMPLE_INTERVAL) === 0) await enforceMessageLimit(senderId, Date.now());
}

/** No query can count edits, since each replaces the previous one, so a sample stands for `SAMPLE_INTERVAL` changes. */
export async function recordChangeSample(
  userId: string,
  currentTime: number,
  { maxCount, windowMs }: RateLimit = RATE_LIMITS.change,
): Promise<void> {
  const windowEnd = currentTime - (currentTime % windowMs) + windowMs;
  await consumeRateLimit(`change_${userId}_${windowEnd}`, maxCount / SAMPLE_INTERVAL, windowMs).catch(
    (error: unknown) => {
      if (!(error instanceof AppError)) throw error;
      return updateDeviceSessions(userId, { sendPausedUntil: Timestamp.fromMillis(windowEnd) });
    },
  );
}

export async function sampleChangeRate(userId: string): Promise<void> {
  if (randomInt(SAMPLE_INTERVAL) === 0) await recordChangeSample(userId, Date.now());
}

// Pauses an account's sending past the message limit. The pause is a field of its device sessions, which the message
// rule reads anyway, so an account below the limit costs no write and one read in `SAMPLE_INTERVAL` messages.
import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { RATE_LIMITS, type RateLimit } from '../../../src/domain/common/rateLimits';
import { updateDeviceSessions } from '../auth/deviceSessions';
import { database } from '../common/database';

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

// One-time sign-in codes: issuing, limits and verification.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { RESEND_COOLDOWN_MS, SIGN_IN_CODE_LENGTH } from '../../../src/domain/account/accountLimits';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument } from '../common/database';
import { DAY_MS } from '../common/rateLimit';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODE_COUNT = 10;

export const codeHashKey = defineSecret('CODE_HASH_KEY');

interface SignInCode {
  codeHash: string;
  attemptCount: number;
  /** When each unused code of the last day was issued; the last entry is the valid code's. */
  issueTimes: number[];
}

export function computeKeyedHash(value: string): string {
  return createHmac('sha256', codeHashKey.value()).update(value).digest('hex');
}

export function getSignInCodePath(email: string): string {
  return `signInCodes/${computeKeyedHash(email)}`;
}

/**
 * Voids an undelivered code, unless a newer one has replaced it. It counts toward the cooldown and the daily limit only
 * if it had an attempt: otherwise a failing SMTP server would allow unlimited attempts.
 */
function voidSignInCode(path: string, codeHash: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const stored = await readDocument<SignInCode>(path, transaction);
    if (stored?.codeHash !== codeHash) return;
    const issueTimes = stored.attemptCount === 0 ? stored.issueTimes.slice(0, -1) : stored.issueTimes;
    transaction.update(database.doc(path), { issueTimes, attemptCount: MAX_ATTEMPT_COUNT });
  });
}

export async function issueSignInCode(email: string, deliverCode: (code: string) => Promise<void>): Promise<void> {
  const reference = database.doc(getSignInCodePath(email));
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = computeKeyedHash(`${email}:${code}`);
  await database.runTransaction(async (transaction) => {
    const stored = await readDocument<SignInCode>(reference.path, transaction);
    const currentTime = Date.now();
    const issueTimes = (stored?.issueTimes ?? []).filter((issueTime) => currentTime - issueTime < DAY_MS);
    if (currentTime - (issueTimes.at(-1) ?? 0) < RESEND_COOLDOWN_MS) {
      throw new AppError('auth.errors.cooldown', `The previous code is less than ${RESEND_COOLDOWN_MS} ms old`);
    }
    if (issueTimes.length >= MAX_DAILY_CODE_COUNT) {
      throw new AppError('auth.errors.dailyLimit', `email has ${MAX_DAILY_CODE_COUNT} unused codes within 24 h`);
    }
    transaction.set(reference, {
      codeHash,
      attemptCount: 0,
      issueTimes: [...issueTimes, currentTime],
      expiresAt: Timestamp.fromMillis(currentTime + DAY_MS),
    });
  });
  try {
    await deliverCode(code);
  } catch (error) {
    await voidSignInCode(reference.path, codeHash);
    throw error;
  }
}

export async function consumeSignInCode(email: string, code: string): Promise<void> {
  const reference = database.doc(getSignInCodePath(email));
  const isMatch = await database.runTransaction(async (transaction) => {
    const stored = await readDocument<SignInCode>(reference.path, transaction);
    if (!stored || Date.now() - (stored.issueTimes.at(-1) ?? 0) > CODE_LIFETIME_MS) {
      throw new AppError('auth.errors.codeExpired', `email has no code newer than ${CODE_LIFETIME_MS} ms`);
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new AppError('auth.errors.tooManyAttempts', `attemptCount reached ${MAX_ATTEMPT_COUNT}`);
    }
    const isEqual = timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(computeKeyedHash(`${email}:${code}`)));
    if (isEqual) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    return isEqual;
  });
  // Thrown outside the transaction, which would otherwise roll back attemptCount.
  if (!isMatch) throw new AppError('auth.errors.codeWrong', 'code does not match codeHash');
}

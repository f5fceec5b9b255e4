// One-time e-mail codes for sign-in and account deletion: issuing, limits and verification.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import type { CodePurpose, IssuedCode } from '../../../src/domain/account/accountCallables';
import {
  CODE_LIFETIME_MS,
  getResendCooldownMs,
  LONG_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '../../../src/domain/account/accountLimits';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument } from '../common/database';
import { DAY_MS } from '../common/rateLimit';

const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODE_COUNT = 10;

export const codeHashKey = defineSecret('CODE_HASH_KEY');

/** Each purpose of an address has its own code and its own limits. */
export interface CodeScope {
  email: string;
  purpose: CodePurpose;
}

interface SignInCode {
  /** `null` after a failed delivery. */
  codeHash: string | null;
  attemptCount: number;
  /** When each unused short code of the last day was issued. */
  issueTimes: number[];
  /** Set if `codeHash` is that of a long code. */
  longCodeIssueTime?: number;
}

export function computeKeyedHash(value: string): string {
  return createHmac('sha256', codeHashKey.value()).update(value).digest('hex');
}

export function computeCodeHash(email: string, code: string): string {
  return computeKeyedHash(`${email}:${code}`);
}

export function getSignInCodePath({ email, purpose }: CodeScope): string {
  return `signInCodes/${computeKeyedHash(purpose === 'signIn' ? email : `${purpose}:${email}`)}`;
}

function describeNewestCode({ issueTimes, longCodeIssueTime }: SignInCode): IssuedCode {
  return {
    codeLength: longCodeIssueTime ? LONG_CODE_LENGTH : SIGN_IN_CODE_LENGTH,
    ageMs: Date.now() - (longCodeIssueTime ?? issueTimes.at(-1) ?? 0),
  };
}

function createExpiryError(): AppError {
  return new AppError('auth.errors.codeExpired', `email has no unused code newer than ${CODE_LIFETIME_MS} ms`);
}

/**
 * Voids an undelivered code, unless a newer one has replaced it. A short code counts toward the cooldown and the daily
 * limit if it had an attempt: otherwise a failing SMTP server would allow unlimited attempts.
 */
function invalidateSignInCode(path: string, codeHash: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const stored = await readDocument<SignInCode>(path, transaction);
    if (stored?.codeHash !== codeHash) return;
    const isUncounted = stored.attemptCount === 0 && !stored.longCodeIssueTime;
    const issueTimes = isUncounted ? stored.issueTimes.slice(0, -1) : stored.issueTimes;
    writeSignInCode(transaction, path, { codeHash: null, attemptCount: 0, issueTimes });
  });
}

function writeSignInCode(transaction: Transaction, path: string, signInCode: SignInCode): void {
  transaction.set(database.doc(path), { ...signInCode, expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS) });
}

/**
 * During a cooldown, delivers nothing and describes the code that is already in the mailbox. Past the daily limit the
 * code is long, so that other people's requests and guesses cannot lock the address's owner out.
 */
export async function issueSignInCode(
  scope: CodeScope,
  deliverCode: (code: string) => Promise<void>,
): Promise<IssuedCode> {
  const path = getSignInCodePath(scope);
  const digits = Array.from({ length: LONG_CODE_LENGTH }, () => randomInt(10)).join('');
  const result = await database.runTransaction(async (transaction): Promise<IssuedCode | { code: string }> => {
    const stored = await readDocument<SignInCode>(path, transaction);
    const newestCode = stored && describeNewestCode(stored);
    if (newestCode && newestCode.ageMs < getResendCooldownMs(newestCode.codeLength)) {
      if (!stored.codeHash) throw new AppError('auth.errors.mailUnavailable', 'An undelivered code is in its cooldown');
      const code = digits.slice(0, newestCode.codeLength);
      // The SDK repeats a transaction whose acknowledgement was lost.
      return stored.codeHash === computeCodeHash(scope.email, code) ? { code } : newestCode;
    }
    const currentTime = Date.now();
    const issueTimes = (stored?.issueTimes ?? []).filter((issueTime) => currentTime - issueTime < DAY_MS);
    const isLong = issueTimes.length >= MAX_DAILY_CODE_COUNT;
    const code = isLong ? digits : digits.slice(0, SIGN_IN_CODE_LENGTH);
    writeSignInCode(transaction, path, {
      codeHash: computeCodeHash(scope.email, code),
      attemptCount: 0,
      ...(isLong ? { issueTimes, longCodeIssueTime: currentTime } : { issueTimes: [...issueTimes, currentTime] }),
    });
    return { code };
  });
  if (!('code' in result)) return result;
  try {
    await deliverCode(result.code);
  } catch (error) {
    await invalidateSignInCode(path, computeCodeHash(scope.email, result.code));
    throw error;
  }
  return { codeLength: result.code.length, ageMs: 0 };
}

/** Counts a wrong attempt, in a transaction of its own. A right code stays valid until `consumeSignInCode`. */
export async function checkSignInCode(scope: CodeScope, code: string): Promise<void> {
  const path = getSignInCodePath(scope);
  const isMatch = await database.runTransaction(async (transaction) => {
    const stored = await readDocument<SignInCode>(path, transaction);
    if (!stored?.codeHash || describeNewestCode(stored).ageMs > CODE_LIFETIME_MS) throw createExpiryError();
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new AppError('auth.errors.tooManyAttempts', `attemptCount reached ${MAX_ATTEMPT_COUNT}`);
    }
    const isEqual = timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(computeCodeHash(scope.email, code)));
    if (!isEqual && !stored.longCodeIssueTime) {
      transaction.update(database.doc(path), { attemptCount: stored.attemptCount + 1 });
    }
    return isEqual;
  });
  // Thrown outside the transaction, which would otherwise roll back attemptCount.
  if (!isMatch) throw new AppError('auth.errors.codeWrong', 'code does not match codeHash');
}

/** Deletes a code that `checkSignInCode` accepted, with the writes that it authorizes. It is the transaction's last read. */
export async function consumeSignInCode(transaction: Transaction, scope: CodeScope, code: string): Promise<void> {
  const path = getSignInCodePath(scope);
  const stored = await readDocument<SignInCode>(path, transaction);
  if (stored?.codeHash !== computeCodeHash(scope.email, code)) throw createExpiryError();
  transaction.delete(database.doc(path));
}

// Exchanges a code for a device session. A device that lost the response can repeat the exchange.
import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { SignInRequest, SignInResult } from '../../../src/domain/account/accountCallables';
import { CODE_LIFETIME_MS } from '../../../src/domain/account/accountLimits';
import { readDocument } from '../common/database';
import { createDeviceSession } from './deviceSessions';
import { checkSignInCode, computeCodeHash, computeKeyedHash, consumeSignInCode } from './signInCodes';

/** Fields of the device session, so that a revocation also ends the right to repeat the exchange. */
interface CodeRedemption {
  codeHash: string;
  redeemedAt: number;
}

/** Every request of one sign-in gets the same version 4 UUID, with any code. */
function deriveDeviceId(email: string, signInId: string): string {
  return computeKeyedHash(`device:${email}:${signInId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}

export async function exchangeCode({
  email,
  code,
  device,
  signInId = randomUUID(),
}: SignInRequest): Promise<SignInResult> {
  const scope = { email, purpose: 'signIn' } as const;
  const deviceId = deriveDeviceId(email, signInId);
  const codeHash = computeCodeHash(email, code);

  async function isRepeatedExchange(transaction?: Transaction): Promise<boolean> {
    const redemption = await readDocument<CodeRedemption>(`deviceSessions/${deviceId}`, transaction);
    return redemption?.codeHash === codeHash && Date.now() - redemption.redeemedAt < CODE_LIFETIME_MS;
  }

  await checkSignInCode(scope, code).catch(async (error: unknown) => {
    if (!(await isRepeatedExchange())) throw error;
  });
  return createDeviceSession(email, device, deviceId, async (transaction) => {
    if (await isRepeatedExchange(transaction)) return {};
    await consumeSignInCode(transaction, scope, code);
    return { codeHash, redeemedAt: Date.now() } satisfies CodeRedemption;
  });
}

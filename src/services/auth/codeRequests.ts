// Requests e-mail codes and signs in with one. The request is stored, so the code step survives a restart.
import {
  requestSignInCodeContract,
  requestDeletionCodeContract,
  verifyCodeContract,
  type CodePurpose,
  type SignInResult,
} from '../../domain/account/accountCallables';
import { CODE_LIFETIME_MS } from '../../domain/account/accountLimits';
import type { Adapters } from '../../types/adapters';
import { CODE_REQUEST_KEY } from './sessionStorage';

const REQUEST_CONTRACTS = { signIn: requestSignInCodeContract, deletion: requestDeletionCodeContract };

export interface SentCode {
  codeLength: number;
  /** Device time. */
  sentAt: number;
}

export interface CodeRequest {
  /** Secret. It lasts until the session starts or ends, so that every retry of a sign-in yields the same device. */
  id: string;
  purpose: CodePurpose;
  email: string;
  /** `null` while there is no code to enter. */
  sentCode: SentCode | null;
}

export async function readCodeRequest(adapters: Adapters, purpose: CodePurpose): Promise<CodeRequest> {
  const json = await adapters.keyValueStore.getItem(CODE_REQUEST_KEY).catch(() => null);
  const stored = json ? (JSON.parse(json) as CodeRequest) : null;
  if (stored?.purpose !== purpose) return { id: adapters.generateId(), purpose, email: '', sentCode: null };
  const hasExpired = adapters.getDeviceTime() - (stored.sentCode?.sentAt ?? 0) > CODE_LIFETIME_MS;
  return hasExpired ? { ...stored, sentCode: null } : stored;
}

/** Never rejects: without the row, only a restart loses the code step. */
export function writeCodeRequest({ keyValueStore, reportError }: Adapters, request: CodeRequest): Promise<void> {
  return keyValueStore
    .writeEntries([[CODE_REQUEST_KEY, JSON.stringify(request)]])
    .catch((error: unknown) => reportError('writeCodeRequest', error));
}

export async function sendCodeRequest(
  adapters: Adapters,
  request: CodeRequest,
  language: string,
): Promise<CodeRequest> {
  const { purpose, email } = request;
  const { codeLength, ageMs } = await adapters.backend.callFunction(REQUEST_CONTRACTS[purpose], { email, language });
  return { ...request, sentCode: { codeLength, sentAt: adapters.getDeviceTime() - ageMs } };
}

export async function verifySignInCode(
  adapters: Adapters,
  { id, email }: CodeRequest,
  code: string,
): Promise<SignInResult> {
  const device = await adapters.describeDevice();
  return adapters.backend.callFunction(verifyCodeContract, { email, code, device, signInId: id });
}

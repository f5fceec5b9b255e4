// Sign-in and device session functions.
import { defineInt } from 'firebase-functions/params';
import {
  getSignOutReasonContract,
  requestSignInCodeContract,
  revokeDeviceContract,
  verifyCodeContract,
} from '../../../src/domain/account/accountCallables';
import { AppError } from '../../../src/domain/common/errors';
import { hangUpDevice } from '../calls/callTransitions';
import { createPublicCallable, createSessionCallable } from '../common/callable';
import { consumeMailLimit, consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { smtpUrl } from '../common/smtp';
import { getClientNetwork } from './clientNetwork';
import { sendCodeEmail } from './codeEmail';
import { exchangeCode } from './codeSignIn';
import { hasAccount, isSuspended, revokeDeviceSession } from './deviceSessions';
import { codeHashKey, computeKeyedHash, issueSignInCode } from './signInCodes';

const codeRequestsPerIpPerHour = defineInt('CODE_REQUESTS_PER_IP_PER_HOUR', { default: 30 });

export const requestCode = createPublicCallable(
  requestSignInCodeContract,
  async ({ email, language }, { rawRequest }) => {
    const network = getClientNetwork(rawRequest);
    await consumeRateLimit(`requestCode_${computeKeyedHash(network)}`, codeRequestsPerIpPerHour.value(), HOUR_MS);
    await consumeMailLimit('code');
    const scope = { email, purpose: 'signIn' } as const;
    return issueSignInCode(scope, (code) => sendCodeEmail(scope, code, language));
  },
  { secrets: [codeHashKey, smtpUrl] },
);

export const verifyCode = createPublicCallable(verifyCodeContract, exchangeCode, { secrets: [codeHashKey] });

export const getSignOutReason = createPublicCallable(getSignOutReasonContract, async (_request, { auth }) => {
  if (!auth) throw new AppError('common.errors.signedOut', 'The request has no ID token');
  if (await isSuspended(auth.uid)) return 'suspended';
  return (await hasAccount(auth.uid)) ? 'revoked' : 'accountDeleted';
});

export const revokeDevice = createSessionCallable(revokeDeviceContract, async ({ deviceId }, { userId }) => {
  await revokeDeviceSession(userId, deviceId);
  await hangUpDevice({ userId, deviceId });
});

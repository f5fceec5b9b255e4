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
import { consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { getClientNetwork } from './clientNetwork';
import { sendCodeEmail, smtpUrl } from './codeEmail';
import { exchangeCode } from './codeSignIn';
import { hasAccount, revokeDeviceSession } from './deviceSessions';
import { codeHashKey, computeKeyedHash, issueSignInCode } from './signInCodes';

const codeRequestsPerIpPerHour = defineInt('CODE_REQUESTS_PER_IP_PER_HOUR', { default: 30 });

export const requestCode = createPublicCallable(
  requestSignInCodeContract,
  async ({ email, language }, { rawRequest }) => {
    const network = getClientNetwork(rawRequest);
    await consumeRateLimit(`requestCode_${computeKeyedHash(network)}`, codeRequestsPerIpPerHour.value(), HOUR_MS);
    const scope = { email, purpose: 'signIn' } as const;
    return issueSignInCode(scope, (code) => sendCodeEmail(scope, code, language));
  },
  { secrets: [codeHashKey, smtpUrl] },
);

export const verifyCode = createPublicCallable(verifyCodeContract, exchangeCode, { secrets: [codeHashKey] });

export const getSignOutReason = createPublicCallable(getSignOutReasonContract, async (_request, { auth }) => {
  if (!auth) throw new AppError('common.errors.signedOut', 'The request has no ID token');
  return (await hasAccount(auth.uid)) ? 'revoked' : 'accountDeleted';
});

export const revokeDevice = createSessionCallable(revokeDeviceContract, async ({ deviceId }, { userId }) => {
  await revokeDeviceSession(userId, deviceId);
  await hangUpDevice({ userId, deviceId });
});

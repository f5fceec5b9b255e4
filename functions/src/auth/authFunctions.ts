// Sign-in and device session functions.
import { defineInt } from 'firebase-functions/params';
import {
  requestCodeContract,
  revokeDeviceContract,
  verifyCodeContract,
} from '../../../src/domain/account/accountCallables';
import { createPublicCallable, createSessionCallable } from '../common/callable';
import { consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { getClientNetwork } from './clientNetwork';
import { sendCodeEmail, smtpUrl } from './codeEmail';
import { createDeviceSession, revokeDeviceSession } from './deviceSessions';
import { codeHashKey, computeKeyedHash, consumeSignInCode, issueSignInCode } from './signInCodes';

const codeRequestsPerIpPerHour = defineInt('CODE_REQUESTS_PER_IP_PER_HOUR', { default: 30 });

export const requestCode = createPublicCallable(
  requestCodeContract,
  async ({ email, language }, { rawRequest }) => {
    const network = getClientNetwork(rawRequest);
    await consumeRateLimit(`requestCode_${computeKeyedHash(network)}`, codeRequestsPerIpPerHour.value(), HOUR_MS);
    await issueSignInCode(email, (code) => sendCodeEmail(email, code, language));
  },
  { secrets: [codeHashKey, smtpUrl] },
);

export const verifyCode = createPublicCallable(
  verifyCodeContract,
  async ({ email, code, device }) => {
    await consumeSignInCode(email, code);
    return createDeviceSession(email, device);
  },
  { secrets: [codeHashKey] },
);

export const revokeDevice = createSessionCallable(revokeDeviceContract, ({ deviceId }, { userId }) =>
  revokeDeviceSession(userId, deviceId),
);

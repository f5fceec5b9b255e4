// Limits of profiles and sign-in.
import { createNameLimit } from '../common/textLimit';

export const DISPLAY_NAME_LIMIT = createNameLimit(40);
export const SIGN_IN_CODE_LENGTH = 6;
/** 66 bits, so it needs no attempt limit. */
export const LONG_CODE_LENGTH = 20;
export const CODE_LIFETIME_MS = 10 * 60_000;
const RESEND_COOLDOWN_MS = 30_000;

/** No request can cancel a long code before it expires. */
export function getResendCooldownMs(codeLength: number): number {
  return codeLength === LONG_CODE_LENGTH ? CODE_LIFETIME_MS : RESEND_COOLDOWN_MS;
}

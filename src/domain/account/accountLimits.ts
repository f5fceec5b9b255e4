// Limits of profiles and sign-in.
import { createNameLimit } from '../common/textLimit';

export const DISPLAY_NAME_LIMIT = createNameLimit(40);
export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_COOLDOWN_MS = 30_000;

// Limits shared by the app and the functions. firestore.rules mirrors the UTF-16 caps.

export interface TextLimit {
  maxGraphemes: number;
  /** Security rules cannot count graphemes, so they enforce this cap instead. */
  maxCodeUnits: number;
}

const createNameLimit = (maxGraphemes: number): TextLimit => ({ maxGraphemes, maxCodeUnits: maxGraphemes * 16 });
const createBodyLimit = (maxGraphemes: number): TextLimit => ({ maxGraphemes, maxCodeUnits: maxGraphemes * 4 });

export const DISPLAY_NAME_LIMIT = createNameLimit(40);
export const GROUP_TITLE_LIMIT = createNameLimit(30);
export const NOTE_TITLE_LIMIT = createNameLimit(100);
export const MESSAGE_BODY_LIMIT = createBodyLimit(4_000);
export const NOTE_BODY_LIMIT = createBodyLimit(20_000);

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_COOLDOWN_MS = 30_000;
export const SEND_TIMEOUT_MS = 15_000;
export const RECALL_WINDOW_MS = 120_000;
export const MIN_GROUP_MEMBER_COUNT = 3;
export const MAX_GROUP_MEMBER_COUNT = 200;
/** Higher unread counts are shown as "99+". */
export const MAX_BADGE_COUNT = 99;

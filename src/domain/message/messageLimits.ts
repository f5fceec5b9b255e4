// Limits of messages.
import { createBodyLimit } from '../common/textLimit';

export const MESSAGE_BODY_LIMIT = createBodyLimit(4_000);
export const SEND_TIMEOUT_MS = 15_000;
export const RECALL_WINDOW_MS = 120_000;
export const EDIT_WINDOW_MS = 24 * 3_600_000;
export const MAX_ENTITY_COUNT = 200;

// Limits of notes.
import { createBodyLimit, createNameLimit } from '../common/textLimit';

export const NOTE_TITLE_LIMIT = createNameLimit(100);
export const NOTE_BODY_LIMIT = createBodyLimit(20_000);
/** firestore.rules mirrors this. */
export const MAX_NOTE_ATTACHMENT_COUNT = 100;
/** How long a deleted favorite and an earlier version of a note can be restored. */
export const RETENTION_MS = 30 * 86_400_000;

// Limits of notes.
import { createBodyLimit, createNameLimit } from '../common/textLimit';

export const NOTE_TITLE_LIMIT = createNameLimit(100);
export const NOTE_BODY_LIMIT = createBodyLimit(20_000);

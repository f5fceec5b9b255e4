// Length limits of user text. firestore.rules mirrors the UTF-16 caps.
import type { TextLimit } from '../../utils/text';

export const createNameLimit = (maxGraphemes: number): TextLimit => ({ maxGraphemes, maxCodeUnits: maxGraphemes * 16 });
export const createBodyLimit = (maxGraphemes: number): TextLimit => ({ maxGraphemes, maxCodeUnits: maxGraphemes * 4 });

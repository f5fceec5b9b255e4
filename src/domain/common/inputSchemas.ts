// Validation and normalization of typed input, shared by forms and functions.
import { z } from 'zod/v3';
import { extractDigits, normalizeIdentifier, validateText, type TextLimit } from '../../utils/text';
import { DISPLAY_NAME_LIMIT, LONG_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '../account/accountLimits';
import { GROUP_TITLE_LIMIT } from '../conversation/conversationLimits';

/** RFC 5322's dot-atom at a domain name. Zod's own pattern refuses `&`, `=` and Punycode top-level domains. */
const EMAIL_PATTERN = /^(?!\.|.*\.[.@])[\w.!#$%&'*+/=?^`{|}~-]+@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

function createTextSchema(limit: TextLimit): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => validateText(text, limit) === 'valid', `must have 1 to ${limit.maxGraphemes} graphemes`);
}

/** Blank text becomes the empty string. */
export function createOptionalTextSchema(limit: TextLimit): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => validateText(text, limit) !== 'tooLong', `must have at most ${limit.maxGraphemes} graphemes`)
    .transform((text) => (validateText(text, limit) === 'blank' ? '' : text));
}

export const uuidSchema = z.string().uuid();
export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const emailSchema = z.string().transform(normalizeIdentifier).pipe(z.string().max(254).regex(EMAIL_PATTERN));
export const signInCodeSchema = z
  .string()
  .transform(extractDigits)
  .refine(
    (code) => [SIGN_IN_CODE_LENGTH, LONG_CODE_LENGTH].includes(code.length),
    `must have ${SIGN_IN_CODE_LENGTH} or ${LONG_CODE_LENGTH} digits`,
  );
export const handleSchema = z
  .string()
  .transform((input) => normalizeIdentifier(input).replace(/^@/, ''))
  .pipe(z.string().regex(/^[a-z0-9_]{3,20}$/));
export const displayNameSchema = createTextSchema(DISPLAY_NAME_LIMIT);
export const groupTitleSchema = createTextSchema(GROUP_TITLE_LIMIT);

// Validation and normalization of typed input, shared by forms and functions.
import { z } from 'zod/v3';
import { normalizeIdentifier, validateText, type TextLimit } from '../../utils/text';
import { DISPLAY_NAME_LIMIT, SIGN_IN_CODE_LENGTH } from '../account/accountLimits';
import { GROUP_TITLE_LIMIT } from '../conversation/conversationLimits';

function createTextSchema(limit: TextLimit): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => validateText(text, limit) === 'valid', `must have 1 to ${limit.maxGraphemes} graphemes`);
}

export function normalizeSignInCode(input: string): string {
  return normalizeIdentifier(input).replace(/\D/g, '');
}

export const uuidSchema = z.string().uuid();
export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const emailSchema = z.string().transform(normalizeIdentifier).pipe(z.string().max(254).email());
export const signInCodeSchema = z.string().transform(normalizeSignInCode).pipe(z.string().length(SIGN_IN_CODE_LENGTH));
export const handleSchema = z
  .string()
  .transform((input) => normalizeIdentifier(input).replace(/^@/, ''))
  .pipe(z.string().regex(/^[a-z0-9_]{3,20}$/));
export const displayNameSchema = createTextSchema(DISPLAY_NAME_LIMIT);
export const groupTitleSchema = createTextSchema(GROUP_TITLE_LIMIT);

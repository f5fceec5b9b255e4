// Sends a sign-in or account deletion code over SMTP.
import { error as logError } from 'firebase-functions/logger';
import { LONG_CODE_LENGTH } from '../../../src/domain/account/accountLimits';
import { AppError } from '../../../src/domain/common/errors';
import { matchLanguage } from '../../../src/i18n/languages';
import { loadLocale } from '../../../src/i18n/localeLoader';
import { createTranslator } from '../../../src/i18n/translator';
import { sendTextMail } from '../common/smtp';
import type { CodeScope } from './signInCodes';

/** The permanent RFC 3463 statuses about the recipient. A server also refuses relaying and senders at RCPT TO. */
const RECIPIENT_FAULT_PATTERN = /^5\d\d[ -]5\.(1\.([1236]|10)|2\.[12])\b/;
const TEXT_SECTIONS = { signIn: 'auth', deletion: 'account.deletion' } as const;

export async function sendCodeEmail({ email, purpose }: CodeScope, digits: string, language: string): Promise<void> {
  const t = await loadLocale(createTranslator(), matchLanguage([language]));
  const code = digits.length === LONG_CODE_LENGTH ? digits.replace(/\d{4}\B/g, '$& ') : digits;
  const section = TEXT_SECTIONS[purpose];
  try {
    await sendTextMail(email, t(`${section}.emailSubject`, { code }), t(`${section}.emailBody`, { code }));
  } catch (error) {
    const { command, response = '' } = error as { command?: string; response?: string };
    if (command === 'RCPT TO' && RECIPIENT_FAULT_PATTERN.test(response)) {
      throw new AppError('auth.errors.emailFailed', 'The SMTP server rejected the recipient');
    }
    logError('sendMail failed for the server at SMTP_URL', error);
    throw new AppError('auth.errors.mailUnavailable', 'The SMTP server did not accept the message');
  }
}

// Sends a sign-in or account deletion code over SMTP.
import { withTimeout } from 'es-toolkit/promise';
import { error as logError } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { LONG_CODE_LENGTH } from '../../../src/domain/account/accountLimits';
import { AppError } from '../../../src/domain/common/errors';
import { matchLanguage } from '../../../src/i18n/languages';
import { loadLocale } from '../../../src/i18n/localeLoader';
import { createTranslator } from '../../../src/i18n/translator';
import type { CodeScope } from './signInCodes';

const SMTP_STEP_TIMEOUT_MS = 10_000;
/** Below the app's 30 s and the function's 60 s, so that the code is voided and the caller learns the cause. */
export const DELIVERY_TIMEOUT_MS = 20_000;
/** The permanent RFC 3463 statuses about the recipient. A server also refuses relaying and senders at RCPT TO. */
const RECIPIENT_FAULT_PATTERN = /^5\d\d[ -]5\.(1\.([1236]|10)|2\.[12])\b/;
const TEXT_SECTIONS = { signIn: 'auth', deletion: 'account.deletion' } as const;

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

export async function sendCodeEmail({ email, purpose }: CodeScope, digits: string, language: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const t = await loadLocale(createTranslator(), matchLanguage([language]));
  const code = digits.length === LONG_CODE_LENGTH ? digits.replace(/\d{4}\B/g, '$& ') : digits;
  const sendMail = (): Promise<unknown> =>
    createTransport({
      url: smtpUrl.value(),
      connectionTimeout: SMTP_STEP_TIMEOUT_MS,
      socketTimeout: SMTP_STEP_TIMEOUT_MS,
    }).sendMail({
      from: mailFrom.value(),
      to: { name: '', address: email },
      subject: t(`${TEXT_SECTIONS[purpose]}.emailSubject`, { code }),
      text: t(`${TEXT_SECTIONS[purpose]}.emailBody`, { code }),
    });
  try {
    await withTimeout(sendMail, DELIVERY_TIMEOUT_MS);
  } catch (error) {
    const { command, response = '' } = error as { command?: string; response?: string };
    if (command === 'RCPT TO' && RECIPIENT_FAULT_PATTERN.test(response)) {
      throw new AppError('auth.errors.emailFailed', 'The SMTP server rejected the recipient');
    }
    logError('sendMail failed for the server at SMTP_URL', error);
    throw new AppError('auth.errors.mailUnavailable', 'The SMTP server did not accept the message');
  }
}

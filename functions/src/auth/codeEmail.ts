// Sends the sign-in code over SMTP.
import { error as logError } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { AppError } from '../../../src/domain/common/errors';
import { matchLanguage } from '../../../src/i18n/languages';
import { loadLocale } from '../../../src/i18n/localeLoader';
import { createTranslator } from '../../../src/i18n/translator';

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

export async function sendCodeEmail(email: string, code: string, language: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const t = await loadLocale(createTranslator(), matchLanguage([language]));
  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: mailFrom.value(),
      to: { name: '', address: email },
      subject: t('auth.emailSubject', { code }),
      text: t('auth.emailBody', { code }),
    });
  } catch (error) {
    logError('sendMail failed for the server at SMTP_URL', error);
    throw new AppError('auth.errors.emailFailed', 'The SMTP server did not accept the message');
  }
}

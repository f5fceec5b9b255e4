// Sends plain-text mail through the operator's SMTP server.
import { withTimeout } from 'es-toolkit/promise';
import { defineSecret, defineString } from 'firebase-functions/params';

const SMTP_STEP_TIMEOUT_MS = 10_000;
/** Below the app's 30 s and the function's 60 s, so that a code is invalidated and the caller receives the cause. */
export const DELIVERY_TIMEOUT_MS = 20_000;

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

export async function sendTextMail(address: string, subject: string, text: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl.value(),
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });
  const mail = { from: mailFrom.value(), to: { name: '', address }, subject, text };
  await withTimeout(() => transport.sendMail(mail), DELIVERY_TIMEOUT_MS);
}

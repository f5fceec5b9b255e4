// Mails a stored report to the operator.
import { defineString, projectID } from 'firebase-functions/params';
import type { PublicProfile } from '../../../src/domain/account/user';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { consumeMailLimit } from '../common/rateLimit';
import { sendTextMail } from '../common/smtp';
import { REPORTS_PATH, type Report } from './reportDocuments';

const reportEmail = defineString('REPORT_EMAIL', { description: 'The address that receives users’ reports' });

function formatAccount(userId: string, profile: PublicProfile | null): string {
  return `${profile ? `${JSON.stringify(profile.displayName)} @${profile.handle}` : 'no profile'}, userId ${userId}`;
}

/** Users' text is quoted as JSON, so it cannot imitate another line. */
function formatReport(report: Report): string {
  const { subject, reason, comment, details, objectKeys, reportedUserId } = report;
  const fields = Object.entries({ ...subject, reason, comment, ...details, objectKeys }).filter(([, value]) => value);
  return [
    `Reported account: ${formatAccount(reportedUserId, report.reportedUser)}`,
    `Reporter: ${formatAccount(report.reporterId, report.reporter)}`,
    '',
    ...fields.map(([name, value]) => `${name}: ${JSON.stringify(value)}`),
    '',
    'To suspend the reported account:',
    `npm run suspend -- --project ${projectID.value()} ${reportedUserId}`,
  ].join('\n');
}

export async function mailReport(reportId: string): Promise<void> {
  const reference = database.doc(`${REPORTS_PATH}/${reportId}`);
  const report = await readDocument<Report & { mailedAt?: number }>(reference.path);
  if (!report || report.mailedAt) return;
  await consumeMailLimit('report');
  const subjectLine = `Tern report: ${report.subject.kind}, ${report.reason} (${reportId})`;
  await sendTextMail(reportEmail.value(), subjectLine, formatReport(report));
  await reference.update({ mailedAt: SERVER_TIME });
}

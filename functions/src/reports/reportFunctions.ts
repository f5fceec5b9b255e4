// Report functions.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { submitReportContract } from '../../../src/domain/report/reportCallables';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit } from '../common/rateLimit';
import { smtpUrl } from '../common/smtp';
import { REPORTS_PATH, storeReport } from './reportDocuments';
import { mailReport } from './reportEmail';

export const submitReport = createSessionCallable(submitReportContract, async (request, { userId }) => {
  await consumeAccountLimit('submitReport', userId);
  await storeReport(userId, request);
});

/** Its retries carry a report through an SMTP outage and past the mail limit. */
export const onReportCreated = onDocumentCreated(
  { document: `${REPORTS_PATH}/{reportId}`, retry: true, secrets: [smtpUrl] },
  ({ params }) => mailReport(params.reportId),
);

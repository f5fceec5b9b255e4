// The contract of the function that reports a message, a person or a group to the operator.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { createOptionalTextSchema, documentIdSchema, uuidSchema } from '../common/inputSchemas';
import { createBodyLimit } from '../common/textLimit';

export const REPORT_REASONS = ['spam', 'harassment', 'harmful', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const REPORT_COMMENT_LIMIT = createBodyLimit(1_000);

const reportSubjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), conversationId: documentIdSchema, messageId: documentIdSchema }),
  z.object({ kind: z.literal('user'), userId: uuidSchema }),
  z.object({ kind: z.literal('group'), conversationId: uuidSchema }),
]);
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

const reportRequestSchema = z.object({
  /** The client chooses it, so a repeated request yields one report. */
  reportId: uuidSchema,
  subject: reportSubjectSchema,
  reason: z.enum(REPORT_REASONS),
  comment: createOptionalTextSchema(REPORT_COMMENT_LIMIT),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const submitReportContract = defineCallable()('submitReport', reportRequestSchema);

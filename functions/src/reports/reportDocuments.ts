// Stores a report. Its evidence is copied from the server's documents, so a reporter cannot forge it.
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type { PublicProfile } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation, ConversationState, Membership } from '../../../src/domain/conversation/conversation';
import { getPeriodRange, listMembershipPeriods } from '../../../src/domain/conversation/membershipPeriods';
import { hasAttachment } from '../../../src/domain/media/mediaItems';
import { isInRange } from '../../../src/domain/message/keyRanges';
import { decodeMessage } from '../../../src/domain/message/messageDecoder';
import { getMessagesPath, hasUserContent } from '../../../src/domain/message/messageRules';
import type { ReportRequest, ReportSubject } from '../../../src/domain/report/reportCallables';
import { database, readDocument } from '../common/database';
import { DAY_MS } from '../common/rateLimit';
import { hasGrpcStatus } from '../common/writeConflicts';
import { readPublicProfile } from '../profiles/profiles';

export const REPORTS_PATH = 'reports';
const RETENTION_MS = 90 * DAY_MS;

interface Evidence {
  /** The message's sender, the person, or the group's owner. */
  reportedUserId: string;
  /** The message's attachment, the person's avatar or the group's photo. The report keeps it in the bucket. */
  objectKey: string | null;
  details: Record<string, string | number | undefined>;
}

export interface Report extends Omit<ReportRequest, 'reportId'>, Evidence {
  id: string;
  reporterId: string;
  reporter: PublicProfile | null;
  /** `null` for a deleted account. */
  reportedUser: PublicProfile | null;
}

async function readMessageEvidence(
  userId: string,
  conversationId: string,
  messageId: string,
): Promise<Evidence | null> {
  const [document, state, membership] = await Promise.all([
    readDocument<object>(`${getMessagesPath(conversationId)}/${messageId}`),
    readDocument<ConversationState>(`users/${userId}/conversationStates/${conversationId}`),
    readDocument<Membership>(`conversations/${conversationId}/members/${userId}`),
  ]);
  const message = document && decodeMessage(document);
  const ranges = listMembershipPeriods(state, membership ?? undefined).map(getPeriodRange);
  if (!message || !hasUserContent(message) || !ranges.some((range) => isInRange(message, range))) return null;
  const attachment = hasAttachment(message) ? message.attachment : undefined;
  return {
    reportedUserId: message.senderId,
    objectKey: attachment?.objectKey ?? null,
    details: { sentAt: new Date(message.serverAt).toISOString(), text: message.body, fileName: attachment?.fileName },
  };
}

async function readEvidence(userId: string, subject: ReportSubject): Promise<Evidence | null> {
  if (subject.kind === 'message') return readMessageEvidence(userId, subject.conversationId, subject.messageId);
  if (subject.kind === 'user') {
    const profile = await readPublicProfile(subject.userId);
    return profile && { reportedUserId: profile.id, objectKey: profile.avatarKey, details: {} };
  }
  // Only members, former members and holders of its link know a group's id.
  const group = await readDocument<Conversation>(`conversations/${subject.conversationId}`);
  if (!group?.ownerId) return null;
  const details = { title: group.title!, description: group.description, memberCount: group.memberIds.length };
  return { reportedUserId: group.ownerId, objectKey: group.photoKey ?? null, details };
}

export async function storeReport(reporterId: string, { reportId, ...request }: ReportRequest): Promise<void> {
  const evidence = await readEvidence(reporterId, request.subject);
  if (!evidence)
    throw new AppError(
      'safety.errors.subjectMissing',
      `reporterId ${reporterId} cannot read the ${request.subject.kind}`,
    );
  const [reporter, reportedUser] = await Promise.all([
    readPublicProfile(reporterId),
    readPublicProfile(evidence.reportedUserId),
  ]);
  const report: Omit<Report, 'id'> = { ...request, ...evidence, reporterId, reporter, reportedUser };
  await database
    .doc(`${REPORTS_PATH}/${reportId}`)
    .create({ ...report, expiresAt: Timestamp.fromMillis(Date.now() + RETENTION_MS) })
    .catch((error: unknown) => {
      if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    });
}

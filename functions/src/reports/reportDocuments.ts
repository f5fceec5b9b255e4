// Stores a report. Its evidence is copied from the server's documents, so a reporter cannot forge it.
import { compact } from 'es-toolkit/array';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type { PublicProfile } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation, ConversationState, Membership } from '../../../src/domain/conversation/conversation';
import { getPeriodRange, listMembershipPeriods } from '../../../src/domain/conversation/membershipPeriods';
import { getAlbumId } from '../../../src/domain/media/albums';
import { hasAttachment } from '../../../src/domain/media/mediaItems';
import { MAX_ALBUM_SIZE } from '../../../src/domain/media/mediaLimits';
import { isInRange } from '../../../src/domain/message/keyRanges';
import type { ServerMessage } from '../../../src/domain/message/message';
import { decodeMessage } from '../../../src/domain/message/messageDecoder';
import { getMessageBody, getMessagesPath, hasUserContent } from '../../../src/domain/message/messageRules';
import type { ReportRequest, ReportSubject } from '../../../src/domain/report/reportCallables';
import { decodeDocument } from '../../../src/utils/timestamps';
import { database, readDocument } from '../common/database';
import { DAY_MS } from '../common/rateLimit';
import { hasGrpcStatus } from '../common/writeConflicts';
import { readPublicProfile } from '../profiles/profiles';

export const REPORTS_PATH = 'reports';
const RETENTION_MS = 90 * DAY_MS;

interface Evidence {
  /** The message's sender, the person, or the group's owner. */
  reportedUserId: string;
  /** The message's attachments, the person's avatar or the group's photo. The report keeps them in the bucket. */
  objectKeys: string[];
  details: Record<string, string | number | undefined>;
}

export interface Report extends Omit<ReportRequest, 'reportId'>, Evidence {
  id: string;
  reporterId: string;
  reporter: PublicProfile | null;
  /** `null` for a deleted account. */
  reportedUser: PublicProfile | null;
}

/** The reporter sees an album as one message. */
async function readAlbumMessages(message: ServerMessage): Promise<ServerMessage[]> {
  const albumId = getAlbumId(message);
  if (!albumId) return [];
  const query = database.collection(getMessagesPath(message.conversationId)).where('albumId', '==', albumId);
  return (await query.limit(MAX_ALBUM_SIZE).get()).docs
    .map((snapshot) => decodeMessage(decodeDocument<object>(snapshot)!))
    .filter(({ id, senderId }) => id !== message.id && senderId === message.senderId);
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
  const isReadable = (candidate: ServerMessage): boolean => ranges.some((range) => isInRange(candidate, range));
  if (!message || !hasUserContent(message) || !isReadable(message)) return null;
  const messages = [message, ...(await readAlbumMessages(message)).filter(isReadable)];
  const attachment = hasAttachment(message) ? message.attachment : undefined;
  return {
    reportedUserId: message.senderId,
    objectKeys: messages.flatMap((entry) => (hasAttachment(entry) ? entry.attachment.objectKey : [])),
    details: {
      sentAt: new Date(message.serverAt).toISOString(),
      text: compact(messages.map(getMessageBody)).join('\n'),
      fileName: attachment?.fileName,
    },
  };
}

async function readEvidence(userId: string, subject: ReportSubject): Promise<Evidence | null> {
  if (subject.kind === 'message') return readMessageEvidence(userId, subject.conversationId, subject.messageId);
  if (subject.kind === 'user') {
    const profile = await readPublicProfile(subject.userId);
    return profile && { reportedUserId: profile.id, objectKeys: compact([profile.avatarKey]), details: {} };
  }
  // Only members, former members and holders of its link know a group's id.
  const group = await readDocument<Conversation>(`conversations/${subject.conversationId}`);
  if (!group?.ownerId) return null;
  const details = { title: group.title!, description: group.description, memberCount: group.memberIds.length };
  return { reportedUserId: group.ownerId, objectKeys: compact([group.photoKey]), details };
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

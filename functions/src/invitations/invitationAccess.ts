// The actions that a token authorizes: preview its target, join the group, and withdraw a join request.
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT, MIN_GROUP_MEMBER_COUNT } from '../../../src/domain/conversation/conversationLimits';
import {
  MAX_JOIN_REQUEST_COUNT,
  type GroupPreview,
  type InvitationAction,
  type InvitationPreview,
  type JoinStatus,
} from '../../../src/domain/invitation/invitationCallables';
import { isSuspended } from '../auth/deviceSessions';
import { database, readDocument } from '../common/database';
import { writeGroupChange } from '../groups/groupDocuments';
import { updateState, wasRemovedByOwner } from '../groups/membershipHistory';
import { readPublicProfile } from '../profiles/profiles';
import { sendJoinRequestPush } from '../push/pushEvents';
import {
  findInvitation,
  getInvitationReference,
  removeRequesters,
  withdrawJoinRequest,
  writeInvitation,
  type Invitation,
} from './invitationDocuments';

/** Every join writes the group's document, and many users can scan one QR code at once. */
const JOIN_OPTIONS = { maxAttempts: 10 };

const createInvalidLinkError = (): AppError =>
  new AppError('invitations.errors.invalidLink', 'token has no active invitation');

function getJoinStatus({ memberIds }: Conversation, invitation: Invitation, userId: string): JoinStatus {
  if (memberIds.includes(userId)) return 'member';
  // The owner cannot reduce a group below the minimum, so could not remove an unapproved member from a smaller one.
  const needsApproval = invitation.requiresApproval || memberIds.length < MIN_GROUP_MEMBER_COUNT;
  if (needsApproval && invitation.requesterIds.includes(userId)) return 'requested';
  if (memberIds.length >= MAX_GROUP_MEMBER_COUNT) return 'full';
  return needsApproval ? 'needsApproval' : 'open';
}

async function readGroupAccess(foundInvitation: Invitation, userId: string, transaction?: Transaction) {
  const { targetId: conversationId, tokenHash } = foundInvitation;
  const group = await readDocument<Conversation>(`conversations/${conversationId}`, transaction);
  const [invitation, isRemoved, isOwnerSuspended] = await Promise.all([
    // Read again, so that a concurrent reset either precedes the join or follows it.
    transaction ? readDocument<Invitation>(getInvitationReference(foundInvitation).path, transaction) : foundInvitation,
    wasRemovedByOwner(userId, conversationId, transaction),
    group && isSuspended(group.ownerId!),
  ]);
  if (!group || invitation?.tokenHash !== tokenHash || isOwnerSuspended) throw createInvalidLinkError();
  const preview: GroupPreview = {
    kind: 'group',
    conversationId,
    title: group.title!,
    description: group.description ?? '',
    photoKey: group.photoKey ?? null,
    memberCount: group.memberIds.length,
    status: isRemoved ? 'removed' : getJoinStatus(group, invitation, userId),
  };
  return { group, invitation, preview };
}

async function joinGroup(
  transaction: Transaction,
  foundInvitation: Invitation,
  userId: string,
): Promise<GroupPreview & { isNewRequest?: true }> {
  const { group, invitation, preview } = await readGroupAccess(foundInvitation, userId, transaction);
  if (preview.status === 'open') {
    await writeGroupChange(transaction, group, {
      userId,
      conversationId: group.id,
      change: { action: 'admit', userId },
    });
    writeInvitation(transaction, invitation, removeRequesters(invitation, [userId]));
    return { ...preview, status: 'member', memberCount: preview.memberCount + 1 };
  }
  if (preview.status !== 'needsApproval') return preview;
  if (invitation.requesterIds.length >= MAX_JOIN_REQUEST_COUNT)
    throw new AppError('invitations.errors.tooManyRequests', `requesterIds has ${MAX_JOIN_REQUEST_COUNT} entries`);
  if (!(await readPublicProfile(userId, transaction)))
    throw new AppError('contacts.errors.accountMissing', `userId ${userId} has no profile`);
  writeInvitation(transaction, invitation, { ...invitation, requesterIds: [...invitation.requesterIds, userId] });
  updateState(transaction, group.ownerId!, group.id, { isMarkedUnread: true });
  return { ...preview, status: 'requested', isNewRequest: true };
}

export async function applyInvitationAction(
  userId: string,
  token: string,
  action: InvitationAction,
): Promise<InvitationPreview> {
  const invitation = await findInvitation(token);
  if (!invitation) throw createInvalidLinkError();
  const { kind, targetId } = invitation;
  if (kind === 'user') {
    const [profile, isTargetSuspended] = await Promise.all([readPublicProfile(targetId), isSuspended(targetId)]);
    if (!profile || isTargetSuspended) throw createInvalidLinkError();
    return { kind, profile };
  }
  if (action === 'join') {
    const { isNewRequest, ...preview } = await database.runTransaction(
      (transaction) => joinGroup(transaction, invitation, userId),
      JOIN_OPTIONS,
    );
    if (isNewRequest) await sendJoinRequestPush(targetId);
    return preview;
  }
  if (action === 'withdraw') await withdrawJoinRequest(getInvitationReference(invitation), userId);
  return (await readGroupAccess(action === 'withdraw' ? removeRequesters(invitation, [userId]) : invitation, userId))
    .preview;
}

// What the owner of a link can do: create, reset or disable it, and answer join requests.
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import type { InvitationChange, InvitationLink } from '../../../src/domain/invitation/invitationCallables';
import { database, readDocument } from '../common/database';
import { writeGroupChange } from '../groups/groupDocuments';
import { readPublicProfile } from '../profiles/profiles';
import {
  buildInvitation,
  getInvitationReference,
  removeRequesters,
  writeInvitation,
  type Invitation,
  type InvitationTarget,
} from './invitationDocuments';

function transitionInvitation(
  target: InvitationTarget,
  invitation: Invitation | null,
  change: InvitationChange,
): Invitation | null {
  switch (change.action) {
    case 'read':
      return invitation;
    case 'create':
      return invitation ?? buildInvitation(target);
    case 'reset':
      return buildInvitation(target, invitation?.requiresApproval);
    case 'disable':
      return null;
    case 'setApproval':
      return invitation && { ...invitation, requiresApproval: change.requiresApproval };
    case 'approve':
    case 'decline':
      return invitation && removeRequesters(invitation, [change.userId]);
  }
}

/** A `null` `conversationId` selects the personal link of `userId`. */
export async function applyInvitationChange(
  userId: string,
  conversationId: string | null,
  change: InvitationChange,
): Promise<InvitationLink | null> {
  const target: InvitationTarget = { kind: conversationId ? 'group' : 'user', targetId: conversationId ?? userId };
  const invitation = await database.runTransaction(async (transaction) => {
    const group = conversationId
      ? await readDocument<Conversation>(`conversations/${conversationId}`, transaction)
      : null;
    if (conversationId && group?.ownerId !== userId)
      throw new AppError('groups.errors.notOwner', `userId ${userId} does not own conversationId ${conversationId}`);
    const storedInvitation = await readDocument<Invitation>(getInvitationReference(target).path, transaction);
    if (change.action === 'approve' && group && !group.memberIds.includes(change.userId)) {
      if (!storedInvitation?.requesterIds.includes(change.userId))
        throw new AppError('contacts.errors.requestGone', `userId ${change.userId} is not in requesterIds`);
      const admission = { action: 'admit', userId: change.userId } as const;
      await writeGroupChange(transaction, group, { userId, conversationId: group.id, change: admission });
    }
    const changedInvitation = transitionInvitation(target, storedInvitation, change);
    // The owner may have added a requester as a contact.
    const result = changedInvitation && removeRequesters(changedInvitation, group?.memberIds ?? []);
    writeInvitation(transaction, storedInvitation, result);
    return result;
  });
  if (!invitation) return null;
  const { token, requiresApproval, requesterIds } = invitation;
  const profiles = await Promise.all(requesterIds.map((requesterId) => readPublicProfile(requesterId)));
  return { token, requiresApproval, requesters: profiles.filter((profile) => profile !== null) };
}

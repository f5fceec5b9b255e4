// Invitation links, created and used without an app.
import './emulatorEnvironment';
import { applyInvitationAction } from '../../functions/src/invitations/invitationAccess';
import { applyInvitationChange } from '../../functions/src/invitations/invitationManagement';

/** Resolves to the token of the group's link or, without `groupId`, of the owner's personal link. */
export async function createInvitationToken(owner, groupId = null, { requiresApproval = false } = {}) {
  const { token } = await applyInvitationChange(owner.id, groupId, { action: 'create' });
  if (requiresApproval) await applyInvitationChange(owner.id, groupId, { action: 'setApproval', requiresApproval });
  return token;
}

export const joinWithToken = (account, token) => applyInvitationAction(account.id, token, 'join');
export const viewInvitation = (account, token) => applyInvitationAction(account.id, token, 'view');

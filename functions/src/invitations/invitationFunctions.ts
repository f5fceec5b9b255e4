// Invitation functions. A token travels in request bodies only, and no error message contains it.
import { openInvitationContract, updateInvitationContract } from '../../../src/domain/invitation/invitationCallables';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit } from '../common/rateLimit';
import { applyInvitationAction } from './invitationAccess';
import { applyInvitationChange } from './invitationManagement';

export const updateInvitation = createSessionCallable(
  updateInvitationContract,
  ({ conversationId, change }, { userId }) => applyInvitationChange(userId, conversationId, change),
);

export const openInvitation = createSessionCallable(openInvitationContract, async ({ token, action }, { userId }) => {
  await consumeAccountLimit('openInvitation', userId);
  return applyInvitationAction(userId, token, action);
});

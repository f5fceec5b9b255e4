// Invitation functions. A token travels in request bodies only, and no error message contains it.
import { openInvitationContract, updateInvitationContract } from '../../../src/domain/invitation/invitationCallables';
import { createKeyedSerialQueue } from '../../../src/utils/scheduling';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit } from '../common/rateLimit';
import { vapidPrivateKey } from '../push/webPush';
import { applyInvitationAction } from './invitationAccess';
import { applyInvitationChange } from './invitationManagement';

/** Concurrent joins of one group abort each other's transactions, so an instance runs them serially. */
const runSerially = createKeyedSerialQueue();

export const updateInvitation = createSessionCallable(
  updateInvitationContract,
  ({ conversationId, change }, { userId }) => applyInvitationChange(userId, conversationId, change),
);

export const openInvitation = createSessionCallable(
  openInvitationContract,
  async ({ token, action }, { userId }) => {
    await consumeAccountLimit('openInvitation', userId);
    const applyAction = () => applyInvitationAction(userId, token, action);
    return action === 'view' ? applyAction() : runSerially(token, applyAction);
  },
  { secrets: [vapidPrivateKey] },
);

// Group functions.
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { updateGroupContract } from '../../../src/domain/conversation/groupCallables';
import {
  readFormerMessagesContract,
  restoreMembershipPeriodsContract,
} from '../../../src/domain/conversation/historyCallables';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit } from '../common/rateLimit';
import { getInvitationReference } from '../invitations/invitationDocuments';
import { deleteChatNotes } from '../sharedNotes/noteLifecycle';
import { readPastPeriodMessages } from './formerMessages';
import { applyGroupChange } from './groupDocuments';
import { propagateGroupRemoval, restorePeriods } from './membershipHistory';

export const updateGroup = createSessionCallable(
  updateGroupContract,
  async ({ conversationId, change }, { userId }) => {
    if (change.action === 'create') await consumeAccountLimit('createGroup', userId);
    await applyGroupChange(userId, conversationId, change);
  },
);

export const readFormerMessages = createSessionCallable(
  readFormerMessagesContract,
  ({ conversationId, selection }, { userId }) => readPastPeriodMessages(userId, conversationId, selection),
);

export const restoreMembershipPeriods = createSessionCallable(
  restoreMembershipPeriodsContract,
  ({ conversationId }, { userId }) => restorePeriods(userId, conversationId),
);

export const onConversationDeleted = onDocumentDeleted(
  { document: 'conversations/{conversationId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    await propagateGroupRemoval(params.conversationId);
    await getInvitationReference({ kind: 'group', targetId: params.conversationId }).delete();
    await deleteChatNotes(params.conversationId);
    await data?.ref.firestore.recursiveDelete(data.ref);
  },
);

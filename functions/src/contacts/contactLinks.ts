// Applies a contact action, and creates the direct conversation at the first acceptance.
import type { ContactAction } from '../../../src/domain/account/accountCallables';
import { getContactLinkId } from '../../../src/domain/account/contactLinks';
import { AppError } from '../../../src/domain/common/errors';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { buildConversationFields, buildMembershipFields } from '../messaging/conversationDocuments';
import { readPublicProfile } from '../profiles/profiles';
import { transitionLink, type LinkStatus } from './linkTransition';

export async function applyContactAction(userId: string, peerId: string, action: ContactAction): Promise<void> {
  if (peerId === userId) throw new AppError('contacts.errors.cannotAdd', `peerId must differ from userId ${userId}`);
  const linkId = getContactLinkId(userId, peerId);
  const reference = database.doc(`contactLinks/${linkId}`);
  const userIds = [userId, peerId];
  const initialStatus: LinkStatus = {
    state: 'cancelled',
    requesterId: userId,
    addresseeId: peerId,
    blockerIds: [],
    wasAccepted: false,
  };

  await database.runTransaction(async (transaction) => {
    const link = await readDocument<LinkStatus>(reference.path, transaction);
    const [profile, peerProfile] = await Promise.all(userIds.map((id) => readPublicProfile(id, transaction)));
    if (!profile || !peerProfile) {
      throw new AppError('contacts.errors.accountMissing', `userId ${profile ? peerId : userId} has no profile`);
    }
    const changes = transitionLink(link ?? initialStatus, userId, peerId, action);
    if (!changes) return;

    const initialFields = link ? {} : { ...initialStatus, userIds, createdAt: SERVER_TIME };
    const profiles = { [userId]: profile, [peerId]: peerProfile };
    transaction.set(
      reference,
      { ...initialFields, ...changes, profiles, serverUpdatedAt: SERVER_TIME },
      { merge: true },
    );
    if (changes.wasAccepted && !link?.wasAccepted) {
      const conversation = database.doc(`conversations/${linkId}`);
      transaction.create(conversation, buildConversationFields('direct', userIds));
      for (const memberId of userIds) {
        transaction.create(
          conversation.collection('members').doc(memberId),
          buildMembershipFields(linkId, 'direct', memberId),
        );
      }
    }
  });
}

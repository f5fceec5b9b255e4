// Applies a group change to the conversation, memberships, roster and system messages in one transaction.
import { randomUUID } from 'node:crypto';
import { difference, keyBy } from 'es-toolkit/array';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getContactLinkId } from '../../../src/domain/account/contactLinks';
import type { ContactLink, PublicProfile } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation, ConversationState, Membership } from '../../../src/domain/conversation/conversation';
import type { GroupChange } from '../../../src/domain/conversation/groupCallables';
import { removeFromCall } from '../calls/callTransitions';
import { database, readDocument, SERVER_TIME } from '../common/database';
import {
  buildConversationFields,
  buildMembershipFields,
  createServerMessage,
} from '../messaging/conversationDocuments';
import { readPublicProfile } from '../profiles/profiles';
import { transitionGroup, type GroupCommand } from './groupTransition';
import { getStateReference, recordDeparture, updateState } from './membershipHistory';

/** Resolves to the profiles of the owner and of `contactIds`. */
async function readContactProfiles(
  transaction: Transaction,
  ownerId: string,
  contactIds: string[],
): Promise<PublicProfile[]> {
  if (contactIds.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...contactIds.map((id) => database.doc(`contactLinks/${getContactLinkId(ownerId, id)}`)),
  );
  return snapshots.flatMap((snapshot, index) => {
    const link = snapshot.data() as ContactLink | undefined;
    if (link?.state !== 'accepted') {
      throw new AppError(
        'groups.errors.notContact',
        `userId ${contactIds[index]} has no accepted link to ownerId ${ownerId}`,
      );
    }
    return Object.values(link.profiles);
  });
}

async function readAdmittedProfile(transaction: Transaction, userId: string): Promise<PublicProfile> {
  const profile = await readPublicProfile(userId, transaction);
  if (!profile) throw new AppError('contacts.errors.accountMissing', `userId ${userId} has no profile`);
  return profile;
}

/** onConversationDeleted may still run for a removed group, and would delete a new group with the same id. */
async function assertNotFormerMember(transaction: Transaction, userId: string, conversationId: string): Promise<void> {
  const state = await readDocument<ConversationState>(getStateReference(userId, conversationId).path, transaction);
  if (state?.removedAt) {
    throw new AppError('groups.errors.notMember', `userId ${userId} has left conversationId ${conversationId}`);
  }
}

/** `group` was read in `transaction`, which has no write yet. Resolves to the member who departs, if any. */
export async function writeGroupChange(
  transaction: Transaction,
  group: Conversation | null,
  { userId, conversationId, change }: { userId: string; conversationId: string; change: GroupCommand },
): Promise<string | undefined> {
  const reference = database.doc(`conversations/${conversationId}`);
  const members = reference.collection('members');
  const { title, photoKey, description, ownerId, memberIds, events } = transitionGroup(group, userId, change);
  if (events.length === 0) return undefined;
  if (!group) await assertNotFormerMember(transaction, userId, conversationId);
  const addedIds = difference(memberIds, group?.memberIds ?? []);
  const addedProfiles =
    change.action === 'admit'
      ? [await readAdmittedProfile(transaction, change.userId)]
      : await readContactProfiles(transaction, userId, difference(addedIds, [userId]));
  // A change removes at most one member.
  const [departingId] = difference(group?.memberIds ?? [], memberIds);
  const membership = departingId && (await readDocument<Membership>(members.doc(departingId).path, transaction));

  const departureFields = group && membership && recordDeparture(transaction, group, membership);
  if (departingId) transaction.delete(members.doc(departingId));
  // onConversationDeleted removes the messages.
  if (memberIds.length === 0) {
    transaction.delete(reference);
    return departingId;
  }

  if (!group) transaction.create(reference, { ...buildConversationFields('group', memberIds), tracksPeriods: true });
  else if (ownerId !== group.ownerId) {
    transaction.update(members.doc(ownerId!), { role: 'owner', serverUpdatedAt: SERVER_TIME });
    if (!departingId) transaction.update(members.doc(userId), { role: 'member', serverUpdatedAt: SERVER_TIME });
  }
  for (const memberId of addedIds) {
    transaction.set(
      members.doc(memberId),
      buildMembershipFields(conversationId, 'group', memberId, memberId === ownerId ? 'owner' : 'member'),
    );
    updateState(transaction, memberId, conversationId, {
      removedAt: null,
      hasAllPeriods: !group || group.tracksPeriods,
    });
  }
  const revision = FieldValue.increment(addedIds.length > 0 ? 1 : 0);
  if (addedIds.length > 0) {
    const profiles = keyBy(addedProfiles, ({ id }) => id);
    transaction.set(
      reference.collection('rosters').doc('current'),
      { conversationId, profiles, revision },
      { merge: true },
    );
  }
  transaction.update(reference, {
    ...departureFields,
    title,
    photoKey,
    description,
    ownerId,
    memberIds,
    rosterRevision: revision,
  });
  events.forEach((systemEvent, index) =>
    createServerMessage(
      transaction,
      { id: randomUUID(), conversationId, senderId: userId, kind: 'system', systemEvent },
      index,
    ),
  );
  return departingId;
}

export async function applyGroupChange(userId: string, conversationId: string, change: GroupChange): Promise<void> {
  const [callId, departingId] = await database.runTransaction(async (transaction) => {
    const group = await readDocument<Conversation>(`conversations/${conversationId}`, transaction);
    return [group?.activeCallId, await writeGroupChange(transaction, group, { userId, conversationId, change })];
  });
  // If this fails, the member's next renewal removes them.
  if (callId && departingId) await removeFromCall(callId, departingId);
}

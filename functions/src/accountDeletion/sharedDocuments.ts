// Removes a closed account from the links, chats and groups that it shares with other users.
import { union } from 'es-toolkit/array';
import { limitAsync } from 'es-toolkit/promise';
import { FieldValue } from 'firebase-admin/firestore';
import { getPeerProfile, isDeletedProfile } from '../../../src/domain/account/contactLinks';
import type { ContactLink, PublicProfile } from '../../../src/domain/account/user';
import type { Roster } from '../../../src/domain/conversation/conversation';
import { english } from '../../../src/i18n/english';
import { database, readDocument, SERVER_TIME } from '../common/database';
import { applyGroupChange } from '../groups/groupDocuments';
import { writeRosterProfile } from '../profiles/profiles';

const MAX_CONCURRENT_CHATS = 10;

function buildDeletedProfile(id: string): PublicProfile {
  return { id, handle: '', displayName: english.account.deletedName, avatarKey: null };
}

function closeLink(userId: string, linkId: string): Promise<void> {
  const reference = database.doc(`contactLinks/${linkId}`);
  const conversation = database.doc(`conversations/${linkId}`);
  return database.runTransaction(async (transaction) => {
    const link = await readDocument<ContactLink>(reference.path, transaction);
    if (!link) return;
    // No reader remains. onConversationDeleted removes the messages.
    if (isDeletedProfile(getPeerProfile(link, userId))) return void transaction.delete(reference).delete(conversation);

    transaction.update(reference, {
      state: 'cancelled',
      blockerIds: [],
      [`profiles.${userId}`]: buildDeletedProfile(userId),
      serverUpdatedAt: SERVER_TIME,
    });
    if (!link.wasAccepted) return;
    transaction
      .update(conversation, { memberIds: FieldValue.arrayRemove(userId), serverUpdatedAt: SERVER_TIME })
      .delete(conversation.collection('members').doc(userId))
      .delete(conversation.collection('typingStates').doc(userId));
  });
}

async function removeFromGroup(userId: string, conversationId: string): Promise<void> {
  const group = database.doc(`conversations/${conversationId}`);
  const profile = (await readDocument<Roster>(`${group.path}/rosters/current`))?.profiles[userId];
  if (!profile) return;
  if (!isDeletedProfile(profile)) await writeRosterProfile(group, buildDeletedProfile(userId));
  await group.collection('typingStates').doc(userId).delete();
  await applyGroupChange(userId, conversationId, { action: 'leave' });
}

export async function closeContactLinks(userId: string): Promise<void> {
  const links = await database.collection('contactLinks').where('userIds', 'array-contains', userId).select().get();
  const closeWithLimit = limitAsync(closeLink, MAX_CONCURRENT_CHATS);
  await Promise.all(links.docs.map(({ id }) => closeWithLimit(userId, id)));
}

/** A roster also lists former members, whose groups are found through `conversationStates`. */
export async function removeFromGroups(userId: string): Promise<void> {
  const [conversations, states] = await Promise.all([
    database.collection('conversations').where('memberIds', 'array-contains', userId).select().get(),
    database.collection(`users/${userId}/conversationStates`).select().get(),
  ]);
  const conversationIds = union(
    conversations.docs.map(({ id }) => id),
    states.docs.map(({ id }) => id),
  );
  const removeWithLimit = limitAsync(removeFromGroup, MAX_CONCURRENT_CHATS);
  await Promise.all(conversationIds.map((id) => removeWithLimit(userId, id)));
}

// Fetches the top of the chat list on a new device. The first sync delivers the oldest chats first.
import { conversationSchema } from '../../domain/sync/documentSchemas';
import { SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import type { ContactService } from '../contacts/contactService';
import type { MessagingContext } from './messagingContext';

export const RECENT_CHAT_COUNT = 12;

/** Resolves to their ids. It stores only the records that the sync has not, since those are at least as new. */
export async function fetchRecentChats(
  { core, tables }: MessagingContext,
  contacts: ContactService,
): Promise<string[]> {
  const { backend, userId } = core;
  const documents = await backend.getDocuments<object>({
    ...SYNCED_COLLECTIONS.conversations.getQuery(userId),
    order: { fields: ['lastMessageAt'], direction: 'desc' },
    limit: RECENT_CHAT_COUNT,
  });
  // The sync of so small an account is as fast.
  if (documents.length < RECENT_CHAT_COUNT) return [];
  const conversations = documents.flatMap(({ value }) => conversationSchema.safeParse(value).data ?? []);
  void tables.conversations.putRecords(conversations.filter(({ id }) => !tables.conversations.getRecord(id)));
  await Promise.all(
    conversations.flatMap(({ id, kind }) => [
      tables.memberships.fetchMissingRecord(id, `conversations/${id}/members/${userId}`),
      kind === 'direct' && contacts.fetchMissingLink(id),
    ]),
  );
  return conversations.map(({ id }) => id);
}

// Fetches the top of the chat list on a new device. The first sync delivers the oldest chats first.
import type { ContactLink } from '../../domain/account/user';
import type { Conversation, ConversationKind, Membership, Roster } from '../../domain/conversation/conversation';
import { createBatchedTask } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { createConversationQuery } from './chatTables';

export const RECENT_CHAT_COUNT = 12;
const FETCH_TIMEOUT_MS = 3_000;

interface RecentChats {
  conversations: Conversation[];
  links: ContactLink[];
  rosters: Roster[];
  memberships: Membership[];
}

async function fetchDocuments({ backend, userId }: AccountCore): Promise<RecentChats | null> {
  async function getExistingDocuments<T>(paths: string[]): Promise<T[]> {
    return (await Promise.all(paths.map((path) => backend.getDocument<T>(path)))).filter((value) => value !== null);
  }

  const documents = await backend.getDocuments<Conversation>({
    ...createConversationQuery(userId),
    order: { fields: ['lastMessageAt'], direction: 'desc' },
    limit: RECENT_CHAT_COUNT,
  });
  if (documents.length < RECENT_CHAT_COUNT) return null;
  const conversations = documents.map(({ value }) => value);
  const filterByKind = (kind: ConversationKind): Conversation[] => conversations.filter((item) => item.kind === kind);
  const [links, rosters, memberships] = await Promise.all([
    getExistingDocuments<ContactLink>(filterByKind('direct').map(({ id }) => `contactLinks/${id}`)),
    getExistingDocuments<Roster>(filterByKind('group').map(({ id }) => `conversations/${id}/rosters/current`)),
    getExistingDocuments<Membership>(conversations.map(({ id }) => `conversations/${id}/members/${userId}`)),
  ]);
  return { conversations, links, rosters, memberships };
}

/** Resolves to `null` after a failure or `FETCH_TIMEOUT_MS`, and for an account so small that its sync is as fast. */
export function fetchRecentChats(core: AccountCore): Promise<RecentChats | null> {
  return new Promise((resolve) => {
    const abandonFetch = (): void => resolve(null);
    createBatchedTask(abandonFetch, FETCH_TIMEOUT_MS, core.signal)();
    fetchDocuments(core).then(resolve, abandonFetch);
  });
}

// The initial fields of conversations and memberships, and messages that the server authors.
import { FieldValue, Timestamp, type DocumentData, type Transaction } from 'firebase-admin/firestore';
import type { ConversationKind, Membership } from '../../../src/domain/conversation/conversation';
import type { ServerContent, ServerMessage } from '../../../src/domain/message/message';
import { getMessagesPath } from '../../../src/domain/message/messageRules';
import { database, SERVER_TIME } from '../common/database';

export function buildConversationFields(kind: ConversationKind, memberIds: string[]): DocumentData {
  return {
    kind,
    memberIds,
    title: null,
    ownerId: null,
    lastMessage: null,
    lastMessageAt: SERVER_TIME,
    revision: 0,
    rosterRevision: 0,
    createdAt: SERVER_TIME,
    serverUpdatedAt: SERVER_TIME,
  };
}

export function buildMembershipFields(
  conversationId: string,
  conversationKind: ConversationKind,
  userId: string,
  role: Membership['role'] = 'member',
): DocumentData {
  return {
    conversationId,
    conversationKind,
    userId,
    role,
    joinedAt: SERVER_TIME,
    lastReadMessageId: null,
    lastReadAt: Timestamp.fromMillis(0),
    serverUpdatedAt: SERVER_TIME,
  };
}

type ServerAuthoredMessage = Pick<ServerMessage, 'id' | 'conversationId' | 'senderId'> & ServerContent;

/** Creates a system or call message and makes it the preview. `clientSequence` orders those of one transaction. */
export function createServerMessage(
  transaction: Transaction,
  { id, ...content }: ServerAuthoredMessage,
  clientSequence = 0,
): void {
  const fields = {
    ...content,
    clientSequence,
    state: 'sent',
    createdAt: SERVER_TIME,
    serverAt: SERVER_TIME,
    serverUpdatedAt: SERVER_TIME,
  };
  transaction.create(database.doc(`${getMessagesPath(content.conversationId)}/${id}`), fields);
  transaction.update(database.doc(`conversations/${content.conversationId}`), {
    lastMessage: { ...fields, id },
    lastMessageAt: SERVER_TIME,
    revision: FieldValue.increment(1),
    serverUpdatedAt: SERVER_TIME,
  });
}

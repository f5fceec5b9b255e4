// Alice's view of a server in memory, with helpers that seed it.
import { randomUUID } from 'node:crypto';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { createMemoryBackend } from '../fakes/memoryBackend';

const createProfile = (handle, displayName) => ({ id: randomUUID(), handle, displayName, avatarKey: null });
export const ALICE = createProfile('alice', 'Alice Moreau');
export const BOB = createProfile('bob', 'Bob Tanaka');
export const CAROL = createProfile('carol', 'Carol Singh');
export const SESSION = {
  userId: ALICE.id,
  deviceId: randomUUID(),
  email: 'alice@example.test',
  signedInAt: Date.now(),
};

export function createTestServer() {
  const backend = createMemoryBackend(ALICE.id);
  backend.setDocument(`deviceSessions/${SESSION.deviceId}`, { userId: ALICE.id });

  function seedConversation(id: string, fields: object) {
    const conversation = {
      kind: 'direct',
      title: null,
      ownerId: null,
      lastMessage: null,
      lastMessageAt: 1,
      createdAt: 1,
      revision: 0,
      rosterRevision: 0,
      ...fields,
    };
    backend.setDocument(`conversations/${id}`, conversation);
    backend.setDocument(`conversations/${id}/members/${ALICE.id}`, {
      conversationId: id,
      conversationKind: conversation.kind,
      userId: ALICE.id,
      role: 'member',
      joinedAt: 1,
      lastReadMessageId: null,
      lastReadAt: 0,
    });
  }

  /** Returns the id of the link and of the direct conversation. */
  function seedContact(peer, state = 'accepted') {
    const id = getContactLinkId(ALICE.id, peer.id);
    const userIds = [ALICE.id, peer.id];
    backend.setDocument(`contactLinks/${id}`, {
      userIds,
      requesterId: peer.id,
      addresseeId: ALICE.id,
      state,
      blockerIds: [],
      wasAccepted: state === 'accepted',
      profiles: { [ALICE.id]: ALICE, [peer.id]: peer },
      createdAt: 1,
    });
    if (state === 'accepted') seedConversation(id, { memberIds: userIds });
    return id;
  }

  function seedMessage(conversationId: string, sender, fields: { serverAt?: number } & Record<string, unknown>) {
    const time = fields.serverAt ?? Date.now();
    const { revision } = backend.documents.get(`conversations/${conversationId}`);
    const message = {
      id: randomUUID(),
      conversationId,
      senderId: sender.id,
      kind: 'text',
      state: 'sent',
      clientSequence: revision,
      createdAt: time,
      serverAt: time,
      serverUpdatedAt: time,
      ...fields,
    };
    backend.setDocument(`conversations/${conversationId}/messages/${message.id}`, message);
    backend.setDocument(`conversations/${conversationId}`, {
      lastMessage: message,
      lastMessageAt: time,
      revision: revision + 1,
    });
    return message;
  }

  /** Messages from Bob, a minute apart, that ended an hour ago. Alice has read all but the last `unreadCount`. */
  function seedHistory(conversationId: string, messageCount: number, { unreadCount = 0, getBody = String } = {}) {
    const startTime = Date.now() - (messageCount + 60) * 60_000;
    const messages = Array.from({ length: messageCount }, (_, index) =>
      seedMessage(conversationId, BOB, { body: getBody(index), serverAt: startTime + index * 60_000 }),
    );
    const { serverAt = 0, clientSequence } = messages.at(-unreadCount - 1) ?? {};
    backend.setDocument(`conversations/${conversationId}/members/${ALICE.id}`, {
      lastReadAt: serverAt,
      lastReadSequence: clientSequence,
    });
    return messages;
  }

  return { ...backend, seedConversation, seedContact, seedMessage, seedHistory };
}

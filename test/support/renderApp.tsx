// Renders the whole app under a phone preset, on in-memory adapters.
import { randomUUID } from 'node:crypto';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { createApp } from '../../App';
import { writeStoredSession } from '../../src/services/auth/sessionStorage';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createMemoryBackend } from '../fakes/memoryBackend';

configure({ asyncUtilTimeout: 30_000 });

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

let releaseLock;
// Losing the instance lock disposes the account client and its timers.
export const stopApp = () => act(async () => releaseLock?.());
afterEach(stopApp);

/** Alice's view of the server. Seed it, then pass it to `renderApp`. */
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
      revision: 0,
      rosterRevision: 0,
      ...fields,
    };
    backend.setDocument(`conversations/${id}`, conversation);
    backend.setDocument(`conversations/${id}/members/${ALICE.id}`, {
      conversationId: id,
      userId: ALICE.id,
      joinedAt: 1,
      lastReadAt: 0,
    });
  }

  /** Returns the id of the link and of the direct conversation. */
  function seedContact(peer, state = 'accepted') {
    const id = getContactLinkId(ALICE.id, peer.id);
    const userIds = [ALICE.id, peer.id];
    const profiles = { [ALICE.id]: ALICE, [peer.id]: peer };
    backend.setDocument(`contactLinks/${id}`, {
      userIds,
      requesterId: peer.id,
      addresseeId: ALICE.id,
      state,
      blockerIds: [],
      wasAccepted: state === 'accepted',
      profiles,
    });
    if (state === 'accepted') seedConversation(id, { memberIds: userIds });
    return id;
  }

  function seedMessage(conversationId: string, sender, fields: object) {
    const time = Date.now();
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

  return { ...backend, seedConversation, seedContact, seedMessage };
}

export async function renderApp(
  server = createTestServer(),
  { isSignedIn = true, adapters: adapterOverrides = {} } = {},
) {
  const instanceLock = {
    requestLock(onChange) {
      releaseLock = () => onChange(false);
      onChange(true);
    },
  };
  const adapters = { ...createFakeAdapters(), backend: server, instanceLock, ...adapterOverrides };
  if (isSignedIn) {
    server.setDocument(`users/${ALICE.id}`, { ...ALICE, language: null, createdAt: 1 });
    await writeStoredSession(adapters, { ...SESSION, signedInAt: Date.now() });
  }
  const App = createApp(adapters);
  render(<App />);
  await (isSignedIn ? screen.findAllByRole('tab') : screen.findByLabelText('E-mail address'));
  return { adapters, user: userEvent.setup() };
}

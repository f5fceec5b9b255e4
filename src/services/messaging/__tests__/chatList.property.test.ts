import fc from 'fast-check';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { ALICE, BOB, CAROL, createTestServer } from '../../../../test/support/memoryServer';

const GROUP_ID = 'group';
const SETTLING_TIME_MS = 500;

const OPERATIONS = {
  receive: ({ server, id }) => server.seedMessage(id, BOB, { body: 'incoming' }),
  send: ({ messaging, id }) => messaging.sendText(id, 'outgoing'),
  edit: ({ messaging, lastMessage }) => lastMessage?.senderId === ALICE.id && messaging.saveEdit(lastMessage, 'edited'),
  hide: ({ server, id, lastMessage }) =>
    lastMessage && server.setDocument(`users/${ALICE.id}/hiddenMessages/${lastMessage.id}`, { conversationId: id }),
  pinMessage: ({ messaging, lastMessage, flag }) =>
    lastMessage?.serverAt && messaging.setMessagePinned(lastMessage, flag),
  read: ({ messaging, id }) => messaging.markChatRead(id),
  draft: ({ messaging, id, flag }) => messaging.saveDraft(id, flag ? 'draft' : ''),
  pin: ({ messaging, id, flag }) => messaging.setPinned(id, flag),
  mute: ({ messaging, id, flag }) => messaging.setMuted(id, flag, 1.5 * SETTLING_TIME_MS),
  nickname: ({ messaging, flag }) => messaging.nicknames.setNickname(BOB.id, flag ? 'Bobby' : ''),
  rename: ({ server, flag }) => server.seedContact({ ...CAROL, displayName: `Carol ${flag}` }, 'blocked'),
  clear: ({ messaging, id }) => messaging.deleteChatLocally(id),
  connect: ({ device, flag }) => device.setOnline(flag),
};

afterEach(() => jest.useRealTimers());

test('rebuilding the affected chats gives the same list as rebuilding all', async () => {
  const server = createTestServer();
  const ids = [server.seedContact(BOB), server.seedContact(CAROL), GROUP_ID];
  const profiles = Object.fromEntries([ALICE, BOB, CAROL].map((profile) => [profile.id, profile]));
  server.setDocument(`conversations/${GROUP_ID}/rosters/current`, { conversationId: GROUP_ID, revision: 1, profiles });
  server.seedConversation(GROUP_ID, {
    kind: 'group',
    title: 'Group',
    memberIds: Object.keys(profiles),
    rosterRevision: 1,
  });
  jest.useFakeTimers({ advanceTimers: true });
  const device = await startMemoryDevice(server);
  const { messaging } = device.client;
  messaging.repository.openWindow(ids[0], { kind: 'newest' }).subscribe(() => {});

  const step = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.constantFrom(...ids), fc.boolean());
  for (const [name, id, flag] of fc.sample(step, { numRuns: 300, seed: 23 })) {
    const lastMessage = device.getChat(id)?.lastMessage;
    OPERATIONS[name]({ server, device, messaging, id, flag, lastMessage });
    await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
    const incrementalState = messaging.chatList.getState();
    messaging.chatList.rebuildList();
    expect({ name, ...incrementalState }).toEqual({ name, ...messaging.chatList.getState() });
  }
});

import { uniqBy } from 'es-toolkit/array';
import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { applySkinTone, createEmojiCatalog } from '../../src/domain/emoji/emojiCatalog';
import { getReactionPath } from '../../src/domain/message/reactions';
import { buildImageAttachment } from '../support/attachmentFixture';
import { setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const DIRECT_ID = getContactLinkId(USER_IDS.owner, USER_IDS.member);
const JOINED_AT = new Date(10_000);
const serverUpdatedAt = serverTimestamp();
const getTypingPath = (conversationId, userId = USER_IDS.owner) =>
  `conversations/${conversationId}/typingStates/${userId}`;

const writeReaction =
  (conversationId, messageId, overrides = {}, userId = USER_IDS.owner) =>
  (database) =>
    setDoc(doc(database, getReactionPath(conversationId, messageId, userId)), {
      userId,
      emoji: '👍',
      serverUpdatedAt,
      ...overrides,
    });
const writeTypingState =
  (conversationId, overrides = {}, userId = USER_IDS.owner) =>
  (database) =>
    setDoc(doc(database, getTypingPath(conversationId, userId)), { userId, serverUpdatedAt, ...overrides });
const createMessage = (fields) => (database) =>
  setDoc(doc(database, `conversations/group/messages/${randomUUID()}`), {
    conversationId: 'group',
    senderId: USER_IDS.owner,
    state: 'sent',
    createdAt: new Date(),
    clientSequence: 1,
    serverAt: serverTimestamp(),
    serverUpdatedAt,
    ...fields,
  });

function buildConversation(id, conversationKind) {
  const message = { kind: 'text', state: 'sent', serverAt: JOINED_AT };
  const membership = { conversationKind, joinedAt: JOINED_AT };
  return {
    [`conversations/${id}/members/${USER_IDS.owner}`]: membership,
    [`conversations/${id}/members/${USER_IDS.member}`]: membership,
    [`conversations/${id}/messages/text`]: message,
    [`conversations/${id}/messages/beforeJoining`]: { ...message, serverAt: new Date(9_999) },
    [`conversations/${id}/messages/recalled`]: { ...message, state: 'recalled' },
    [`conversations/${id}/messages/system`]: { ...message, kind: 'system' },
  };
}

beforeAll(() => seedDocuments({ ...buildConversation('group', 'group'), ...buildConversation(DIRECT_ID, 'direct') }));
beforeEach(() =>
  seedDocuments({
    [`contactLinks/${DIRECT_ID}`]: { state: 'accepted' },
    [getTypingPath(DIRECT_ID)]: { userId: USER_IDS.owner, serverUpdatedAt: JOINED_AT },
  }),
);

test.each([
  ['group', 'group'],
  ['direct chat', DIRECT_ID],
])('in a %s, only its owner writes a reaction', async (_, id) => {
  expect(await getAllowedRoles(writeReaction(id, 'text'))).toEqual(['owner']);
  expect(await getAllowedRoles(writeReaction(id, 'text', { emoji: null }))).toEqual(['owner']);
  expect(await isAllowed('nonMember', writeReaction(id, 'text', {}, USER_IDS.nonMember))).toBe(false);
  for (const operation of [getDoc, deleteDoc]) {
    expect(
      await getAllowedRoles((database) => operation(doc(database, getReactionPath(id, 'text', USER_IDS.owner)))),
    ).toEqual([]);
  }
});

test('the rules accept the emoji that the app offers', async () => {
  const allEmojis = createEmojiCatalog().entries.flatMap((entry) => [entry.emoji, applySkinTone(entry, '🏽')]);
  // One for each Unicode block and length.
  const emojis = uniqBy(allEmojis, (emoji) => `${emoji.codePointAt(0) >> 8} ${emoji.length}`);
  const results = await Promise.all(
    emojis.map((emoji) => isAllowed('owner', writeReaction('group', 'text', { emoji }))),
  );
  expect(emojis.filter((_, index) => !results[index])).toEqual([]);
});

test.each([
  ['text', { emoji: 'text' }],
  ['text', { emoji: '👍👍' }],
  ['text', { emoji: '👍 ok' }],
  ['text', { userId: USER_IDS.member }],
  ['text', { count: 2 }],
  ['text', { serverUpdatedAt: JOINED_AT }],
  ['beforeJoining', {}],
  ['recalled', {}],
  ['system', {}],
  ['missing', {}],
])('denies a reaction to message %s with %j', async (messageId, overrides) => {
  expect(await isAllowed('owner', writeReaction('group', messageId, overrides))).toBe(false);
});

test('a client cannot write the reaction aggregate', async () => {
  const reactions = { [USER_IDS.member]: '👍' };
  expect(await isAllowed('owner', createMessage({ kind: 'text', body: 'hi' }))).toBe(true);
  expect(await isAllowed('owner', createMessage({ kind: 'text', body: 'hi', reactions }))).toBe(false);
  const mergeAggregate = (database) =>
    setDoc(doc(database, 'conversations/group/messages/text'), { reactions }, { merge: true });
  expect(await getAllowedRoles(mergeAggregate)).toEqual([]);
});

test('only its owner writes a typing state, not twice in a row, and only the pair reads it', async () => {
  expect(await getAllowedRoles(writeTypingState(DIRECT_ID))).toEqual(['owner']);
  await seedDocuments({ [getTypingPath(DIRECT_ID)]: { serverUpdatedAt: new Date(Date.now() + 60_000) } });
  expect(await isAllowed('owner', writeTypingState(DIRECT_ID))).toBe(false);
  expect(await isAllowed('member', writeTypingState(DIRECT_ID, {}, USER_IDS.member))).toBe(true);
  expect(await isAllowed('nonMember', writeTypingState(DIRECT_ID, {}, USER_IDS.nonMember))).toBe(false);
  expect(await getAllowedRoles((database) => getDoc(doc(database, getTypingPath(DIRECT_ID))))).toEqual([
    'owner',
    'member',
  ]);
  expect(
    await getAllowedRoles((database) => getDocs(collection(database, `conversations/${DIRECT_ID}/typingStates`))),
  ).toEqual([]);
});

test('denies a typing state in a group, or with other fields', async () => {
  expect(await isAllowed('owner', writeTypingState('group'))).toBe(false);
  for (const overrides of [{ text: 'draft' }, { userId: USER_IDS.member }, { serverUpdatedAt: new Date(2e12) }])
    expect(await isAllowed('owner', writeTypingState(DIRECT_ID, overrides))).toBe(false);
});

test('a blocked link stops reactions and typing states', async () => {
  await seedDocuments({ [`contactLinks/${DIRECT_ID}`]: { state: 'blocked' } });
  expect(await getAllowedRoles(writeReaction(DIRECT_ID, 'text'))).toEqual([]);
  expect(await getAllowedRoles(writeTypingState(DIRECT_ID))).toEqual([]);
});

test.each([
  ['0f'.repeat(16), true],
  ['0'.repeat(33), false],
  ['xyz', false],
])('a voice message with waveform %s is allowed: %s', async (waveform, expectedResult) => {
  const attachment = { ...buildImageAttachment(USER_IDS.owner), durationMs: 1_000, waveform };
  expect(await isAllowed('owner', createMessage({ kind: 'voice', attachment }))).toBe(expectedResult);
});

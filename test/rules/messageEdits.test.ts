import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { MAX_ENTITY_COUNT } from '../../src/domain/message/messageLimits';
import { buildImageAttachment } from '../support/attachmentFixture';
import { DIRECT_IDS, getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const STATE_PATH = `users/${USER_IDS.owner}/conversationStates/group`;
const ENTITY = { type: 'bold', offset: 0, length: 2 };
const IMAGE = { kind: 'image', attachment: buildImageAttachment(USER_IDS.owner) };
const DRAFT = { text: 'Hi', replyToMessageId: null, updatedAt: 1 };
const getPastDate = (hourCount) => new Date(Date.now() - hourCount * 3_600_000);
const mergeFields = (path, fields) => (database) =>
  setDoc(doc(database, path), { serverUpdatedAt: serverTimestamp(), ...fields }, { merge: true });

function buildConversation(id, conversationKind, fields = {}) {
  const membership = { conversationKind, joinedAt: getPastDate(100) };
  return {
    [`conversations/${id}`]: { memberIds: [USER_IDS.owner, USER_IDS.member], ...fields },
    [`conversations/${id}/members/${USER_IDS.owner}`]: membership,
    [`conversations/${id}/members/${USER_IDS.member}`]: membership,
  };
}

/** Seeds a message that the owner sent 23 hours ago, and resolves to the write that edits it. */
async function prepareEdit(conversationId, messageFields = {}, editFields = {}) {
  const path = `conversations/${conversationId}/messages/${randomUUID()}`;
  const message = { senderId: USER_IDS.owner, kind: 'text', body: 'teh', state: 'sent', serverAt: getPastDate(23) };
  await seedDocuments({ [path]: { ...message, ...messageFields } });
  return mergeFields(path, { body: 'the', entities: [ENTITY], editedAt: new Date(5_000), ...editFields });
}

beforeAll(() =>
  seedDocuments({
    ...buildConversation('group', 'group'),
    ...buildConversation('departure', 'group', { lastDepartureAt: getPastDate(2) }),
    ...buildConversation(DIRECT_IDS.accepted, 'direct'),
    ...buildConversation(DIRECT_IDS.blocked, 'direct'),
    [`contactLinks/${DIRECT_IDS.accepted}`]: { state: 'accepted' },
    [`contactLinks/${DIRECT_IDS.blocked}`]: { state: 'blocked' },
  }),
);

test.each([
  ['a group message', 'group', {}, {}],
  ['a direct message', DIRECT_IDS.accepted, { editedAt: new Date(4_999) }, {}],
  ['a message sent after the last departure', 'departure', { serverAt: getPastDate(1) }, {}],
  ['a caption', 'group', IMAGE, { body: '', entities: [] }],
])('only its sender edits %s', async (_, conversationId, messageFields, editFields) => {
  expect(await getAllowedRoles(await prepareEdit(conversationId, messageFields, editFields))).toEqual(['owner']);
});

test.each([
  ['across a block', DIRECT_IDS.blocked, {}, {}],
  ['of a message that a former member can read', 'departure', {}, {}],
  ['by a former member', 'left', {}, {}],
  ['after 24 hours', 'group', { serverAt: getPastDate(24.1) }, {}],
  ['that is not later than the last edit', 'group', { editedAt: new Date(5_000) }, {}],
  ['of a recalled message', 'group', { state: 'recalled' }, {}],
  ['of a forwarded message', 'group', { isForwarded: true }, {}],
  ['of a system message', 'group', { kind: 'system' }, {}],
  ['of a voice message', 'group', { ...IMAGE, kind: 'voice' }, {}],
  ['to a blank text', 'group', {}, { body: ' ' }],
  ['to a caption over the cap', 'group', IMAGE, { body: 'x'.repeat(16_001) }],
  ['with too many entities', 'group', {}, { entities: Array(MAX_ENTITY_COUNT + 1).fill(ENTITY) }],
  ['with an editedAt that is not a timestamp', 'group', {}, { editedAt: 5_000 }],
  ['that changes the reply target', 'group', {}, { replyToMessageId: 'other' }],
  ['that changes serverAt', 'group', {}, { serverAt: serverTimestamp() }],
])('denies an edit %s', async (_, conversationId, messageFields, editFields) => {
  expect(await isAllowed('owner', await prepareEdit(conversationId, messageFields, editFields))).toBe(false);
});

test.each([
  ['entities', { entities: Array(MAX_ENTITY_COUNT).fill(ENTITY) }, true],
  ['a caption', { ...IMAGE, entities: [ENTITY] }, true],
  ['entities that are not a list', { entities: 'bold' }, false],
  ['a caption that is not a string', { ...IMAGE, body: 7 }, false],
  ['editedAt', { editedAt: new Date() }, false],
])('a new message with %s', async (_, fields, expectedResult) => {
  const envelope = { conversationId: 'group', senderId: USER_IDS.owner, state: 'sent', clientSequence: 1 };
  const message = {
    ...envelope,
    kind: 'text',
    body: 'hi',
    createdAt: new Date(),
    serverAt: serverTimestamp(),
    ...fields,
  };
  expect(await isAllowed('owner', mergeFields(`conversations/group/messages/${randomUUID()}`, message))).toBe(
    expectedResult,
  );
});

test('only its owner writes a draft or a mark, and no client writes a pin', async () => {
  for (const fields of [{ draft: DRAFT }, { isArchived: true }, { isMarkedUnread: true }, { mutedUntil: Date.now() }])
    expect(await getAllowedRoles(mergeFields(STATE_PATH, fields))).toEqual(['owner']);
  expect(await getAllowedRoles(mergeFields('conversations/group', { pinnedMessages: [] }))).toEqual([]);
});

test.each([
  ['a draft over the cap', { draft: { ...DRAFT, text: 'x'.repeat(16_001) } }],
  ['a draft with another field', { draft: { ...DRAFT, other: 1 } }],
  ['a reply target that is not an id', { draft: { ...DRAFT, replyToMessageId: 'a/b' } }],
  ['isArchived that is not a boolean', { isArchived: 1 }],
  ['isMarkedUnread that is not a boolean', { isMarkedUnread: 'yes' }],
  ['a negative mutedUntil', { mutedUntil: -1 }],
])('denies %s', async (_, fields) => {
  expect(await isAllowed('owner', mergeFields(STATE_PATH, fields))).toBe(false);
});

test.each([
  [-1, false],
  [1, true],
])(
  'with sendPausedUntil %i hours ago, edits, reactions and note updates are allowed: %s',
  async (hourCount, expectedResult) => {
    const { owner: userId } = USER_IDS;
    await seedDocuments({
      [`deviceSessions/${getDeviceId('owner')}`]: { userId, sendPausedUntil: getPastDate(hourCount) },
      'conversations/group/messages/target': { kind: 'text', state: 'sent', serverAt: getPastDate(1) },
      'sharedNotes/note': { conversationId: 'group', memberIds: [userId], deletedAt: null, isPurged: false },
    });
    for (const writeChange of [
      await prepareEdit('group'),
      mergeFields(`conversations/group/messages/target/reactions/${userId}`, { userId, emoji: '👍' }),
      mergeFields(`sharedNotes/note/updates/${randomUUID()}`, { authorId: userId, clientId: 1, update: 'AAAA' }),
    ])
      expect(await isAllowed('owner', writeChange)).toBe(expectedResult);
  },
);

import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit/object';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { DIRECT_IDS, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles, commitRawFields } = setUpRulesEnvironment();
const JOINED_AT = new Date(10_000);
const MEMBERS = ['owner', 'member'];
const OWN_MEMBERSHIP = `conversations/group/members/${USER_IDS.owner}`;
const serverUpdatedAt = serverTimestamp();
const readPath = (path) => (database) => getDoc(doc(database, path));
const mergeFields = (path, fields) => (database) => setDoc(doc(database, path), fields, { merge: true });
const listMessages = (id, startTime) => (database) =>
  getDocs(query(collection(database, `conversations/${id}/messages`), where('serverAt', '>=', startTime)));

const getMessageReference = (database, conversationId, messageId = randomUUID()) =>
  doc(database, `conversations/${conversationId}/messages/${messageId}`);
const buildMessage = (conversationId, overrides) => ({
  conversationId,
  senderId: USER_IDS.owner,
  kind: 'text',
  body: 'hi',
  state: 'sent',
  createdAt: new Date(),
  clientSequence: 1,
  serverAt: serverTimestamp(),
  serverUpdatedAt,
  ...overrides,
});
const createMessage = (conversationId, overrides?, messageId?) => (database) =>
  setDoc(getMessageReference(database, conversationId, messageId), buildMessage(conversationId, overrides));
const createOwnMessage = (conversationId) => (database, role) =>
  createMessage(conversationId, { senderId: USER_IDS[role] ?? USER_IDS.owner })(database);

function buildConversation(id, conversationKind, roles = MEMBERS) {
  const memberIds = roles.map((role) => USER_IDS[role]);
  return {
    [`conversations/${id}`]: { memberIds, ownerId: USER_IDS.owner, title: 'Title' },
    [`conversations/${id}/rosters/current`]: { profiles: {} },
    [`conversations/${id}/messages/earlier`]: { senderId: 'other', serverAt: new Date(9_999) },
    [`conversations/${id}/messages/later`]: { senderId: USER_IDS.owner, serverAt: JOINED_AT },
    ...Object.fromEntries(
      memberIds.map((userId) => [
        `conversations/${id}/members/${userId}`,
        { userId, conversationKind, role: 'member', joinedAt: JOINED_AT, lastReadAt: JOINED_AT, lastReadSequence: 5 },
      ]),
    ),
  };
}

beforeAll(() =>
  seedDocuments({
    ...buildConversation('group', 'group'),
    ...buildConversation('afterRemoval', 'group', ['owner']),
    ...buildConversation(DIRECT_IDS.accepted, 'direct'),
    ...buildConversation(DIRECT_IDS.blocked, 'direct'),
    [`contactLinks/${DIRECT_IDS.accepted}`]: { state: 'accepted' },
    [`contactLinks/${DIRECT_IDS.blocked}`]: { state: 'blocked' },
  }),
);

test.each([
  ['conversations/group', { title: 'Renamed', serverUpdatedAt }],
  ['conversations/group/rosters/current', { profiles: {} }],
  ['conversations/group/messages/later', { state: 'recalled', serverUpdatedAt }],
])('members read %s, and no client changes or deletes it', async (path, fields) => {
  expect(await getAllowedRoles(readPath(path))).toEqual(MEMBERS);
  expect(await getAllowedRoles(mergeFields(path, fields))).toEqual([]);
  expect(await getAllowedRoles((database) => deleteDoc(doc(database, path)))).toEqual([]);
});

describe('memberships', () => {
  const marker = { lastReadMessageId: 'later', lastReadAt: JOINED_AT, lastReadSequence: 6, serverUpdatedAt };

  test('members read one, and only its user moves the read marker', async () => {
    expect(await getAllowedRoles(readPath(OWN_MEMBERSHIP))).toEqual(MEMBERS);
    expect(await getAllowedRoles(mergeFields(OWN_MEMBERSHIP, marker))).toEqual(['owner']);
  });

  test('a marker moves to a later commit with a lower sequence', async () => {
    const path = `conversations/${DIRECT_IDS.accepted}/members/${USER_IDS.owner}`;
    const laterMarker = { ...marker, lastReadAt: new Date(20_000), lastReadSequence: 1 };
    expect(await getAllowedRoles(mergeFields(path, laterMarker))).toEqual(['owner']);
  });

  test('a collection group query returns only the caller’s own', async () => {
    expect(
      await getAllowedRoles((database) =>
        getDocs(query(collectionGroup(database, 'members'), where('userId', '==', USER_IDS.owner))),
      ),
    ).toEqual(['owner']);
    expect(await getAllowedRoles((database) => getDocs(collectionGroup(database, 'members')))).toEqual([]);
  });

  test.each([
    ['role', { role: 'owner' }],
    ['joinedAt', { joinedAt: new Date(0) }],
    ['an earlier marker', { lastReadAt: new Date(0) }],
    ['an earlier marker within one commit', { lastReadSequence: 4 }],
    ['a sequence that is not an integer', { lastReadAt: new Date(30_000), lastReadSequence: '6' }],
    ['a future marker', { lastReadAt: new Date(Date.now() + 3_600_000) }],
    ['an extra field', { extraField: 1 }],
  ])('no client writes %s', async (_name, fields) => {
    expect(await getAllowedRoles(mergeFields(OWN_MEMBERSHIP, { ...marker, ...fields }))).toEqual([]);
  });

  test('no client joins, leaves or takes ownership directly', async () => {
    expect(await getAllowedRoles(mergeFields(`conversations/group/members/${USER_IDS.nonMember}`, marker))).toEqual([]);
    expect(await getAllowedRoles((database) => deleteDoc(doc(database, OWN_MEMBERSHIP)))).toEqual([]);
    expect(
      await getAllowedRoles(mergeFields('conversations/group', { ownerId: USER_IDS.member, serverUpdatedAt })),
    ).toEqual([]);
  });
});

describe('messages', () => {
  test.each([
    ['group', MEMBERS],
    [DIRECT_IDS.accepted, MEMBERS],
    [DIRECT_IDS.blocked, []],
    ['afterRemoval', ['owner']],
  ])('the senders in conversation %s are %j', async (conversationId, expectedRoles) => {
    expect(await getAllowedRoles(createOwnMessage(conversationId))).toEqual(expectedRoles);
  });

  test('only the owner sends with the owner’s senderId, and only once per id', async () => {
    const createWithFixedId = createMessage('group', {}, randomUUID());
    expect(await getAllowedRoles(createWithFixedId)).toEqual(['owner']);
    expect(await isAllowed('owner', createWithFixedId)).toBe(false);
  });

  test.each([
    ['a forged serverAt', { serverAt: new Date() }],
    ['a forged serverUpdatedAt', { serverUpdatedAt: new Date() }],
    ['kind system', { kind: 'system' }],
    ['kind call', { kind: 'call' }],
    ['a systemEvent', { systemEvent: { type: 'left' } }],
    ['state read', { state: 'read' }],
    ['another conversationId', { conversationId: DIRECT_IDS.accepted }],
    ['a blank body', { body: ' \n' }],
    ['a body over the cap', { body: 'x'.repeat(16_001) }],
    ['a body that is not a string', { body: 7 }],
    ['an extra field', { extraField: 1 }],
  ])('a message with %s is denied', async (_name, overrides) => {
    expect(await isAllowed('owner', createMessage('group', overrides))).toBe(false);
  });

  test('a shared commit is allowed only if every message has the caller’s senderId', async () => {
    const commitMessages = (senderIds) => (database) => {
      const batch = writeBatch(database);
      for (const senderId of senderIds)
        batch.set(getMessageReference(database, DIRECT_IDS.accepted), buildMessage(DIRECT_IDS.accepted, { senderId }));
      return batch.commit();
    };
    expect(await getAllowedRoles(commitMessages([USER_IDS.owner, USER_IDS.owner]))).toEqual(['owner']);
    expect(await getAllowedRoles(commitMessages([USER_IDS.owner, USER_IDS.member]))).toEqual([]);
  });

  test('a body of 4,000 emoji with skin tones is allowed', async () => {
    expect(await isAllowed('owner', createMessage('group', { body: '👍🏽'.repeat(4_000) }))).toBe(true);
  });

  test('a new member reads nothing from before joinedAt', async () => {
    expect(await getAllowedRoles(readPath('conversations/group/messages/earlier'))).toEqual([]);
    expect(await getAllowedRoles(listMessages('group', new Date(9_999)))).toEqual([]);
    expect(await getAllowedRoles(listMessages('group', JOINED_AT))).toEqual(MEMBERS);
  });

  test('only its two users read a direct chat, across a block too', async () => {
    const listMembers = (database) => getDocs(collection(database, `conversations/${DIRECT_IDS.blocked}/members`));
    expect(await getAllowedRoles(listMessages(DIRECT_IDS.blocked, JOINED_AT))).toEqual(MEMBERS);
    expect(await getAllowedRoles(listMembers)).toEqual(MEMBERS);
  });

  test('a group whose id is a user’s id gives that user no access', async () => {
    await seedDocuments(buildConversation(USER_IDS.nonMember, 'group'));
    expect(await getAllowedRoles(listMessages(USER_IDS.nonMember, JOINED_AT))).toEqual(MEMBERS);
    expect(await getAllowedRoles(createOwnMessage(USER_IDS.nonMember))).toEqual(MEMBERS);
  });

  test('nobody sends in a direct chat that has no link, or a pending one', async () => {
    const id = `${USER_IDS.owner}_${USER_IDS.nonMember}`;
    expect(await getAllowedRoles(createOwnMessage(id))).toEqual([]);
    await seedDocuments({ [`contactLinks/${id}`]: { state: 'pending' } });
    expect(await getAllowedRoles(createOwnMessage(id))).toEqual([]);
  });

  test('a removed member reads nothing', async () => {
    for (const suffix of ['', '/messages/later', '/rosters/current']) {
      expect(await getAllowedRoles(readPath(`conversations/afterRemoval${suffix}`))).toEqual(['owner']);
    }
    expect(await getAllowedRoles(listMessages('afterRemoval', JOINED_AT))).toEqual(['owner']);
  });
});

test('only a user lists their recent conversations', async () => {
  const listRecentConversations =
    (...filters) =>
    (database) =>
      getDocs(query(collection(database, 'conversations'), ...filters, orderBy('lastMessageAt', 'desc')));
  expect(await getAllowedRoles(listRecentConversations())).toEqual([]);
  expect(await getAllowedRoles(listRecentConversations(where('memberIds', 'array-contains', USER_IDS.owner)))).toEqual([
    'owner',
  ]);
});

test.each([
  ['9007199254740991', 200],
  ['9007199254740995', 403],
  ['-1', 403],
])('a message with the integer clientSequence %s gets status %i', async (integerValue, expectedStatus) => {
  const { createdAt, serverAt, serverUpdatedAt, clientSequence, ...textFields } = buildMessage('group');
  const fields = {
    ...mapValues(textFields, (stringValue) => ({ stringValue })),
    createdAt: { timestampValue: createdAt },
    clientSequence: { integerValue },
  };
  expect(
    await commitRawFields(`conversations/group/messages/${randomUUID()}`, fields, ['serverAt', 'serverUpdatedAt']),
  ).toBe(expectedStatus);
});

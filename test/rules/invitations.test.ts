import { randomUUID } from 'node:crypto';
import { collection, doc, getDoc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { buildImageAttachment } from '../support/attachmentFixture';
import { DIRECT_IDS, getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const STATE_PATH = `users/${USER_IDS.owner}/conversationStates/direct`;
const SESSION_PATH = `deviceSessions/${getDeviceId('owner')}`;
const SERVER_ONLY_PATHS = [`invitations/user_${USER_IDS.owner}`, 'reports/report', `suspensions/${USER_IDS.owner}`];
const mergeFields = (path, fields) => (database) =>
  setDoc(doc(database, path), { serverUpdatedAt: serverTimestamp(), ...fields }, { merge: true });

beforeAll(() =>
  seedDocuments({
    'conversations/group': { ownerId: USER_IDS.owner, memberIds: [USER_IDS.owner, USER_IDS.member] },
    [`conversations/${DIRECT_IDS.accepted}/members/${USER_IDS.owner}`]: {
      conversationKind: 'direct',
      joinedAt: new Date(0),
    },
    [`contactLinks/${DIRECT_IDS.accepted}`]: { state: 'accepted' },
    ...Object.fromEntries(
      SERVER_ONLY_PATHS.map((path) => [path, { targetId: USER_IDS.owner, reporterId: USER_IDS.owner }]),
    ),
  }),
);

test.each(SERVER_ONLY_PATHS.map((path) => [path.split('/')[0], path]))(
  'no client reads, lists or writes %s',
  async (name, path) => {
    expect(await getAllowedRoles((database) => getDoc(doc(database, path)))).toEqual([]);
    expect(await getAllowedRoles((database) => getDocs(collection(database, name)))).toEqual([]);
    for (const targetPath of [path, `${name}/new`])
      expect(await getAllowedRoles(mergeFields(targetPath, { token: 'a' }))).toEqual([]);
  },
);

test.each([
  ['conversations/group', { photoKey: null }],
  ['conversations/group', { description: 'Mine' }],
  ['conversations/group', { joinRequestCount: 0 }],
  ['conversations/group', { ownerId: USER_IDS.member }],
  [`conversations/group/members/${USER_IDS.nonMember}`, { userId: USER_IDS.nonMember, role: 'member' }],
  [SESSION_PATH, { sendPausedUntil: new Date(0) }],
])('no client writes the server’s fields, case %#', async (path, fields) => {
  expect(await getAllowedRoles(mergeFields(path, fields))).toEqual([]);
});

test('only its owner reads and writes a nickname, which is a bounded string', async () => {
  expect(await getAllowedRoles(mergeFields(STATE_PATH, { nickname: 'Dad' }))).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDoc(doc(database, STATE_PATH)))).toEqual(['owner']);
  for (const nickname of ['x'.repeat(641), 1])
    expect(await isAllowed('owner', mergeFields(STATE_PATH, { nickname }))).toBe(false);
});

test.each([
  [3_600_000, false],
  [-60_000, true],
])('with sendPausedUntil %i ms ahead, sending is allowed: %s', async (offsetMs, expectedResult) => {
  await seedDocuments({ [SESSION_PATH]: { userId: USER_IDS.owner, sendPausedUntil: new Date(Date.now() + offsetMs) } });
  // It has every optional field, so it is the nearest to the limit of 1,000 evaluated expressions.
  const writeMessage = mergeFields(`conversations/${DIRECT_IDS.accepted}/messages/${randomUUID()}`, {
    conversationId: DIRECT_IDS.accepted,
    senderId: USER_IDS.owner,
    kind: 'file',
    attachment: {
      ...buildImageAttachment(USER_IDS.owner),
      video: { width: 4, height: 3 },
      durationMs: 5,
      preview: 'AAAA',
    },
    albumId: randomUUID(),
    albumSize: 2,
    entities: [],
    isForwarded: true,
    replyToMessageId: randomUUID(),
    body: 'Hello',
    state: 'sent',
    clientSequence: 1,
    createdAt: new Date(),
    serverAt: serverTimestamp(),
  });
  expect(await isAllowed('owner', writeMessage)).toBe(expectedResult);
});

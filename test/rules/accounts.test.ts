import { collection, deleteDoc, doc, getDoc, getDocs, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const USER = `users/${USER_IDS.owner}`;
const STATE = `${USER}/conversationStates/chat`;
const HIDDEN = `${USER}/hiddenMessages/message`;
const DEVICE = `devices/${getDeviceId('owner')}`;
const SERVER_ONLY_PATHS = [
  'signInCodes/a',
  'emailIndex/a',
  'handleIndex/a',
  'rateLimits/a',
  'objectReleases/a',
  'unknown/a',
];
const serverUpdatedAt = serverTimestamp();
const mergeFields = (path, fields) => (database) => setDoc(doc(database, path), fields, { merge: true });

beforeAll(() =>
  seedDocuments({
    [USER]: { handle: 'owner', displayName: 'Owner', avatarKey: null, language: null },
    [STATE]: { muted: false },
    [HIDDEN]: { conversationId: 'chat' },
    [DEVICE]: { userId: USER_IDS.owner, name: 'Laptop', pushToken: null },
    'devices/second': { userId: USER_IDS.owner, name: 'Phone', pushToken: null },
    'contactLinks/link': { userIds: [USER_IDS.owner, USER_IDS.member], state: 'pending' },
    ...Object.fromEntries(SERVER_ONLY_PATHS.map((path) => [path, { userId: USER_IDS.owner }])),
  }),
);

describe.each([
  ['user', USER, ['owner', 'member', 'nonMember'], { displayName: 'New', serverUpdatedAt }, ['owner']],
  ['conversation state', STATE, ['owner'], { muted: true, serverUpdatedAt }, ['owner']],
  ['hidden message', HIDDEN, ['owner'], { conversationId: 'chat', serverUpdatedAt }, ['owner']],
  ['device', DEVICE, ['owner'], { name: 'Renamed', lastSeenAt: serverTimestamp() }, ['owner']],
  ['the owner’s other device', 'devices/second', ['owner'], { lastSeenAt: serverTimestamp() }, []],
  ['device session', `deviceSessions/${getDeviceId('owner')}`, ['owner'], { userId: USER_IDS.owner }, []],
  ['revoked device session', `deviceSessions/${getDeviceId('revoked')}`, ['revoked'], { userId: USER_IDS.owner }, []],
  ['contact link', 'contactLinks/link', ['owner', 'member'], { state: 'accepted', serverUpdatedAt }, []],
  ...SERVER_ONLY_PATHS.map((path) => [path, path, [], { userId: USER_IDS.owner }, []]),
])('%s', (_name, path, expectedReaders, fields, expectedWriters) => {
  test('has the expected readers and writers, and no client deletes it', async () => {
    expect(await getAllowedRoles((database) => getDoc(doc(database, path)))).toEqual(expectedReaders);
    expect(await getAllowedRoles(mergeFields(path, fields))).toEqual(expectedWriters);
    expect(await isAllowed('owner', mergeFields(path, { ...fields, extraField: 1 }))).toBe(false);
    expect(await getAllowedRoles((database) => deleteDoc(doc(database, path)))).toEqual([]);
  });
});

test.each([
  ['handle', USER, { handle: 'admin', serverUpdatedAt }],
  ['role', USER, { role: 'admin', serverUpdatedAt }],
  ['a blank displayName', USER, { displayName: ' ', serverUpdatedAt }],
  ['an invisible displayName', USER, { displayName: '\u200b\u3164', serverUpdatedAt }],
  ['an oversized displayName', USER, { displayName: 'x'.repeat(641), serverUpdatedAt }],
  ['another user’s avatarKey', USER, { avatarKey: `${USER_IDS.member}/${USER_IDS.member}`, serverUpdatedAt }],
  ['an unknown language', USER, { language: 'xx', serverUpdatedAt }],
  ['a forged serverUpdatedAt', USER, { displayName: 'New', serverUpdatedAt: new Date(0) }],
  ['removedAt', STATE, { muted: true, removedAt: null, serverUpdatedAt }],
  ['a device’s userId', DEVICE, { userId: USER_IDS.member, lastSeenAt: serverTimestamp() }],
  ['a forged lastSeenAt', DEVICE, { lastSeenAt: new Date(0) }],
])('the owner cannot write %s', async (_name, path, fields) => {
  expect(await isAllowed('owner', mergeFields(path, fields))).toBe(false);
});

test('queries return only the caller’s own documents', async () => {
  const listDocuments =
    (path, ...filters) =>
    (database) =>
      getDocs(query(collection(database, path), ...filters));
  for (const path of ['users', 'devices', 'contactLinks', 'deviceSessions'])
    expect(await getAllowedRoles(listDocuments(path))).toEqual([]);
  expect(await getAllowedRoles(listDocuments('devices', where('userId', '==', USER_IDS.owner)))).toEqual(['owner']);
  expect(
    await getAllowedRoles(listDocuments('contactLinks', where('userIds', 'array-contains', USER_IDS.owner))),
  ).toEqual(['owner']);
});

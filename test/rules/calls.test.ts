import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { DIRECT_IDS, getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const MEMBER_ROLES = ['owner', 'member'];
const buildCall = (roles) => ({
  conversationId: 'group',
  participantIds: roles.map((role) => USER_IDS[role]),
  busyUserIds: roles.map((role) => USER_IDS[role]),
  deviceIds: roles.map(getDeviceId),
});
const CALL = buildCall(MEMBER_ROLES);
const buildSignal = (role) => ({
  senderDeviceId: getDeviceId(role),
  senderEndpointId: randomUUID(),
  recipientDeviceId: getDeviceId('owner'),
  recipientEndpointId: randomUUID(),
  kind: 'candidate',
  sequence: 0,
  payload: 'v=0',
});

beforeAll(() =>
  seedDocuments({
    [`conversations/group/members/${USER_IDS.owner}`]: { conversationKind: 'group' },
    [`conversations/group/members/${USER_IDS.member}`]: { conversationKind: 'group' },
    [`conversations/${DIRECT_IDS.blocked}/members/${USER_IDS.member}`]: { conversationKind: 'direct' },
    [`contactLinks/${DIRECT_IDS.blocked}`]: { state: 'blocked' },
  }),
);

async function seedCall(fields = {}) {
  const path = `calls/${randomUUID()}`;
  await seedDocuments({ [path]: { ...CALL, ...fields }, [`${path}/signals/first`]: buildSignal('member') });
  return path;
}

const createSignal =
  (path, fields = {}, idRole = undefined) =>
  (database, role) =>
    setDoc(doc(database, `${path}/signals/${getDeviceId(idRole ?? role)}_${randomUUID()}`), {
      ...buildSignal(role),
      ...fields,
    });

test('only the members of its chat read a call, and only the recipient reads a signal', async () => {
  const path = await seedCall(buildCall(['owner']));
  const listSignals =
    (...filters) =>
    (database) =>
      getDocs(query(collection(database, `${path}/signals`), ...filters));
  expect(await getAllowedRoles((database) => getDoc(doc(database, path)))).toEqual(MEMBER_ROLES);
  expect(await getAllowedRoles(listSignals(where('recipientDeviceId', '==', getDeviceId('owner'))))).toEqual(['owner']);
  expect(await getAllowedRoles(listSignals())).toEqual([]);
});

test.each(['participantIds', 'busyUserIds'])('a user lists only their own calls by %s', async (field) => {
  const filter = where(field, 'array-contains', USER_IDS.owner);
  expect(await getAllowedRoles((database) => getDocs(query(collection(database, 'calls'), filter)))).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDocs(collection(database, 'calls')))).toEqual([]);
});

test.each([
  ['create a call', (database) => setDoc(doc(database, `calls/${randomUUID()}`), CALL)],
  ['update a call', (database, path) => updateDoc(doc(database, path), { state: 'ended' })],
  [
    'update a participant',
    (database, path) => updateDoc(doc(database, path), { [`participants.${USER_IDS.owner}.isMuted`]: true }),
  ],
  ['delete a call', (database, path) => deleteDoc(doc(database, path))],
  [
    'set a group’s call',
    (database) => setDoc(doc(database, 'conversations/group'), { activeCallId: 'any' }, { merge: true }),
  ],
  ['update a signal', (database, path) => updateDoc(doc(database, `${path}/signals/first`), { payload: 'v=1' })],
  ['delete a signal', (database, path) => deleteDoc(doc(database, `${path}/signals/first`))],
  ['read a lease', (database) => getDoc(doc(database, `callLeases/${USER_IDS.owner}`))],
  ['write a lease', (database) => setDoc(doc(database, `callLeases/${USER_IDS.owner}`), { callId: 'any' })],
  ['delete a lease', (database) => deleteDoc(doc(database, `callLeases/${USER_IDS.owner}`))],
])('no client can %s', async (_, runOperation) => {
  const path = await seedCall();
  expect(await getAllowedRoles((database) => runOperation(database, path))).toEqual([]);
});

test.each([
  ['a candidate between its devices', {}, {}, MEMBER_ROLES],
  ['no candidate from a member who has not joined', buildCall(['owner']), {}, ['owner']],
  ['the first offer of a member who is joining', buildCall(['owner']), { kind: 'offer' }, MEMBER_ROLES],
  ['no later offer from that member', buildCall(['owner']), { kind: 'offer', sequence: 1 }, ['owner']],
  [
    'no offer across a block',
    { ...buildCall(['owner']), conversationId: DIRECT_IDS.blocked },
    { kind: 'offer' },
    ['owner'],
  ],
  ['nothing from a revoked device', { deviceIds: ['owner', 'revoked'].map(getDeviceId) }, {}, ['owner']],
  ['nothing for a device that has left', buildCall(['member']), {}, []],
  ['nothing once it has ended', { deviceIds: [] }, { kind: 'offer' }, []],
])('a call takes %s', async (_, callFields, signalFields, expectedRoles) => {
  expect(await getAllowedRoles(createSignal(await seedCall(callFields), signalFields))).toEqual(expectedRoles);
});

test.each([
  ['a payload at the cap', { payload: 'a'.repeat(32_000) }, true],
  ['a payload over the cap', { payload: 'a'.repeat(32_001) }, false],
  ['the other device as sender', { senderDeviceId: getDeviceId('owner') }, false],
  ['an invalid sender endpoint', { senderEndpointId: 'any' }, false],
  ['an invalid recipient endpoint', { recipientEndpointId: 1 }, false],
  ['an unknown kind', { kind: 'bye' }, false],
  ['a non-integer sequence', { sequence: '1' }, false],
  ['an extra field', { state: 'ended' }, false],
])('validates a signal with %s', async (_, fields, expectedResult) => {
  expect(await isAllowed('member', createSignal(await seedCall(), fields))).toBe(expectedResult);
});

test('a device cannot occupy the id of another device’s signal', async () => {
  expect(await getAllowedRoles(createSignal(await seedCall(), {}, 'owner'))).toEqual(['owner']);
});

test('only its owner reads and writes the link from a call to a note', async () => {
  const path = `users/${USER_IDS.owner}/callNotes/${randomUUID()}`;
  const writeLink = (fields) => (database) =>
    setDoc(doc(database, path), { noteId: randomUUID(), serverUpdatedAt: serverTimestamp(), ...fields });
  expect(await getAllowedRoles(writeLink({}))).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDoc(doc(database, path)))).toEqual(['owner']);
  for (const fields of [{ noteId: 'any' }, { title: '' }, { serverUpdatedAt: new Date(0) }]) {
    expect(await isAllowed('owner', writeLink(fields))).toBe(false);
  }
});

import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const PARTICIPANT_ROLES = ['owner', 'member'];
const CALL = {
  participantIds: [USER_IDS.owner, USER_IDS.member],
  callerDeviceId: getDeviceId('owner'),
  calleeDeviceId: getDeviceId('member'),
  state: 'connected',
};
const buildSignal = (role) => ({ senderDeviceId: getDeviceId(role), kind: 'offer', sequence: 0, payload: 'v=0' });

async function seedCall(fields = {}) {
  const path = `calls/${randomUUID()}`;
  await seedDocuments({ [path]: { ...CALL, ...fields }, [`${path}/signals/first`]: buildSignal('owner') });
  return path;
}

const createSignal =
  (path, fields = {}) =>
  (database, role) =>
    setDoc(doc(database, `${path}/signals/${randomUUID()}`), { ...buildSignal(role), ...fields });

test('only the participants read a call and its signals', async () => {
  const path = await seedCall();
  expect(await getAllowedRoles((database) => getDoc(doc(database, path)))).toEqual(PARTICIPANT_ROLES);
  expect(await getAllowedRoles((database) => getDocs(collection(database, `${path}/signals`)))).toEqual(
    PARTICIPANT_ROLES,
  );
});

test('a user lists only their own calls', async () => {
  const filter = where('participantIds', 'array-contains', USER_IDS.owner);
  expect(await getAllowedRoles((database) => getDocs(query(collection(database, 'calls'), filter)))).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDocs(collection(database, 'calls')))).toEqual([]);
});

test.each([
  ['create a call', (database) => setDoc(doc(database, `calls/${randomUUID()}`), CALL)],
  ['update a call', (database, path) => updateDoc(doc(database, path), { state: 'ended' })],
  ['delete a call', (database, path) => deleteDoc(doc(database, path))],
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
  [{ state: 'connected' }, PARTICIPANT_ROLES],
  [{ state: 'calling', calleeDeviceId: null }, ['owner']],
  [{ state: 'ringing', calleeDeviceId: null }, ['owner']],
  [{ calleeDeviceId: 'second-device' }, ['owner']],
  [{ callerDeviceId: getDeviceId('revoked') }, ['member']],
  ...['ended', 'missed', 'declined', 'failed'].map((state) => [{ state }, []]),
])('a call with %j takes signals from %j', async (fields, expectedRoles) => {
  expect(await getAllowedRoles(createSignal(await seedCall(fields)))).toEqual(expectedRoles);
});

test.each([
  ['a payload at the cap', { payload: 'a'.repeat(32_000) }, true],
  ['a payload over the cap', { payload: 'a'.repeat(32_001) }, false],
  ['the other device as sender', { senderDeviceId: getDeviceId('member') }, false],
  ['an unknown kind', { kind: 'bye' }, false],
  ['a non-integer sequence', { sequence: '1' }, false],
  ['an extra field', { state: 'ended' }, false],
])('validates a signal with %s', async (_, fields, expectedResult) => {
  expect(await isAllowed('owner', createSignal(await seedCall(), fields))).toBe(expectedResult);
});

import { collection, doc, getDoc, getDocs, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, getAllowedRoles } = setUpRulesEnvironment();
const getStatePath = (conversationId) => `users/${USER_IDS.owner}/conversationStates/${conversationId}`;
const mergeState = (conversationId, fields) => (database) =>
  setDoc(
    doc(database, getStatePath(conversationId)),
    { muted: true, serverUpdatedAt: serverTimestamp(), ...fields },
    { merge: true },
  );

beforeAll(() =>
  seedDocuments({
    [getStatePath('left')]: { removedAt: new Date(2_000), pastPeriods: { 1000: new Date(2_000) } },
    'conversations/left/messages/later': { senderId: 'other', serverAt: new Date(3_000) },
  }),
);

test('only its user reads a membership period, and can still mute the chat', async () => {
  expect(await getAllowedRoles((database) => getDoc(doc(database, getStatePath('left'))))).toEqual(['owner']);
  expect(await getAllowedRoles(mergeState('left', {}))).toEqual(['owner']);
});

test.each([
  { pastPeriods: { 0: new Date() } },
  { removedAt: null },
  { hasAllPeriods: false },
  { historyRevision: 9 },
  { isGroupRemoved: true },
])('no client writes %j', async (fields) => {
  for (const conversationId of ['left', 'neverJoined'])
    expect(await getAllowedRoles(mergeState(conversationId, fields))).toEqual([]);
});

test('a former member cannot query the messages directly', async () => {
  const listMessages = (database) =>
    getDocs(query(collection(database, 'conversations/left/messages'), where('serverAt', '>=', new Date(1_000))));
  expect(await getAllowedRoles(listMessages)).toEqual([]);
});

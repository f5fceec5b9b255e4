import { randomUUID } from 'node:crypto';
import {
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MAX_ALBUM_SIZE, MAX_INLINE_PREVIEW_LENGTH, MEDIA_LIMITS } from '../../src/domain/media/mediaLimits';
import { setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const generateKey = (role) => `${USER_IDS[role]}/${randomUUID()}`;

beforeAll(() => {
  const membership = { conversationKind: 'group', joinedAt: Timestamp.fromMillis(1) };
  return seedDocuments({
    [`conversations/group/members/${USER_IDS.owner}`]: membership,
    [`conversations/group/members/${USER_IDS.member}`]: membership,
    [`users/${USER_IDS.owner}`]: { displayName: 'Owner', avatarKey: null, language: null },
  });
});

const sendAttachment =
  (kind, fields, messageFields = {}) =>
  (database) =>
    setDoc(doc(database, `conversations/group/messages/${randomUUID()}`), {
      conversationId: 'group',
      senderId: USER_IDS.owner,
      kind,
      state: 'sent',
      clientSequence: 1,
      createdAt: Timestamp.now(),
      serverAt: serverTimestamp(),
      serverUpdatedAt: serverTimestamp(),
      ...messageFields,
      attachment: {
        id: randomUUID(),
        objectKey: generateKey('owner'),
        mime: 'image/png',
        bytes: 1,
        fileName: 'a',
        ...fields,
      },
    });

const setAvatarKey = (avatarKey) => (database) =>
  updateDoc(doc(database, `users/${USER_IDS.owner}`), { avatarKey, serverUpdatedAt: serverTimestamp() });

test('only the sender can write an attachment message', async () => {
  expect(await getAllowedRoles(sendAttachment('file', {}))).toEqual(['owner']);
});

test.each(['image', 'file', 'voice'])('the size limit of kind %s is inclusive', async (kind) => {
  const { maxBytes } = MEDIA_LIMITS[kind];
  const results = [];
  for (const bytes of [-1, 0, maxBytes, maxBytes + 1])
    results.push(await isAllowed('owner', sendAttachment(kind, { bytes })));
  expect(results).toEqual([false, true, true, false]);
});

test.each([{ objectKey: '../a' }, { localPath: '/a' }, { width: 0 }, { height: 1.5 }, { fileName: 7 }])(
  'denies an attachment with %j',
  async (fields) => {
    expect(await isAllowed('owner', sendAttachment('image', fields))).toBe(false);
  },
);

const VIDEO_FIELDS = {
  video: { width: 1_920, height: 1_080 },
  durationMs: 5,
  preview: 'A'.repeat(MAX_INLINE_PREVIEW_LENGTH),
};
const ALBUM_FIELDS = { albumId: randomUUID(), albumSize: MAX_ALBUM_SIZE };

test('only the sender can write a video with a poster, in an album', async () => {
  expect(await getAllowedRoles(sendAttachment('file', VIDEO_FIELDS, { ...ALBUM_FIELDS, body: 'Pier' }))).toEqual([
    'owner',
  ]);
});

test.each([
  ['a long preview', 'file', { preview: `${VIDEO_FIELDS.preview}A` }, {}],
  ['a preview that is no string', 'image', { preview: 7 }, {}],
  ['a video of kind image', 'image', VIDEO_FIELDS, {}],
  ['a video without a height', 'file', { video: { width: 1, location: 1 } }, {}],
  ['a video with another field', 'file', { video: { width: 1, height: 1, location: 1 } }, {}],
  ['a video of width 0', 'file', { video: { width: 0, height: 1 } }, {}],
  ['an albumId that is no UUID', 'image', {}, { ...ALBUM_FIELDS, albumId: 'a' }],
  ['an albumId alone', 'image', {}, { albumId: randomUUID() }],
  ['an albumSize alone', 'image', {}, { albumSize: 2 }],
  ['an album above the limit', 'image', {}, { ...ALBUM_FIELDS, albumSize: MAX_ALBUM_SIZE + 1 }],
])('denies %s', async (_, kind, fields, messageFields) => {
  expect(await isAllowed('owner', sendAttachment(kind, fields, messageFields))).toBe(false);
});

test("allows a forward of another user's object", async () => {
  expect(await isAllowed('owner', sendAttachment('file', { objectKey: generateKey('member') }))).toBe(true);
});

test('a profile takes only an avatar that its own user uploaded', async () => {
  expect(await getAllowedRoles(setAvatarKey(generateKey('owner')))).toEqual(['owner']);
  expect(await isAllowed('owner', setAvatarKey(generateKey('member')))).toBe(false);
});

test('no client can search messages by object key or read the cleanup cursor', async () => {
  const filter = where('attachment.objectKey', '>', '');
  expect(await getAllowedRoles((database) => getDocs(query(collectionGroup(database, 'messages'), filter)))).toEqual(
    [],
  );
  expect(await getAllowedRoles((database) => getDoc(doc(database, 'maintenance/mediaCleanup')))).toEqual([]);
});

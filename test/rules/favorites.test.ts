import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT } from '../../src/domain/favorite/favoriteLimits';
import { buildImageAttachment } from '../support/attachmentFixture';
import { setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, isAllowed, getAllowedRoles } = setUpRulesEnvironment();
const SOURCE = { conversationId: 'chat', chatTitle: 'Trip', senderName: 'Bob', sentAt: 1 };
const MESSAGE_FIELDS = { kind: 'message', bodyMarkdown: 'Hello' };
const FILE_FIELDS = { kind: 'file', attachment: buildImageAttachment(USER_IDS.member), attachmentKind: 'image' };

const buildVersion = (fields) => ({
  ownerId: USER_IDS.owner,
  kind: 'note',
  deleted: false,
  updatedAt: new Date(),
  serverUpdatedAt: serverTimestamp(),
  writeId: randomUUID(),
  baseWriteId: null,
  revision: 1,
  writeLog: [],
  ...fields,
});
const buildNote = (fields) => buildVersion({ title: '', bodyMarkdown: 'Milk', isConflictedCopy: false, ...fields });
const createWrite = (id, fields) => (database) => setDoc(doc(database, 'favorites', id), fields);
const createRead = (id) => (database) => getDoc(doc(database, 'favorites', id));

function createSavedItemWrite(fields, idPrefix = USER_IDS.owner) {
  const sourceMessageId = randomUUID();
  return createWrite(`${idPrefix}_${sourceMessageId}`, buildVersion({ sourceMessageId, source: SOURCE, ...fields }));
}

async function seedNote() {
  const [id, note] = [randomUUID(), buildNote()];
  await seedDocuments({ [`favorites/${id}`]: note });
  return { id, nextVersion: { baseWriteId: note.writeId, revision: 2 } };
}

test('only the owner reads and lists favorites', async () => {
  const { id } = await seedNote();
  const listOwned = (database) =>
    getDocs(query(collection(database, 'favorites'), where('ownerId', '==', USER_IDS.owner)));
  expect(await getAllowedRoles(createRead(id))).toEqual(['owner']);
  expect(await getAllowedRoles(listOwned)).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDocs(collection(database, 'favorites')))).toEqual([]);
});

test('a missing document does not reveal which messages another user has saved', async () => {
  expect(await getAllowedRoles(createRead(`${USER_IDS.owner}_${randomUUID()}`))).toEqual(['owner']);
  expect(await getAllowedRoles(createRead(randomUUID()))).toEqual(['owner', 'member', 'nonMember']);
});

test('only the owner creates and updates, and no client deletes a document', async () => {
  const { id, nextVersion } = await seedNote();
  expect(await getAllowedRoles(createWrite(randomUUID(), buildNote()))).toEqual(['owner']);
  expect(await getAllowedRoles(createSavedItemWrite(MESSAGE_FIELDS))).toEqual(['owner']);
  expect(await getAllowedRoles(createSavedItemWrite(FILE_FIELDS))).toEqual(['owner']);
  expect(await getAllowedRoles(createWrite(id, buildNote(nextVersion)))).toEqual(['owner']);
  expect(await getAllowedRoles((database) => deleteDoc(doc(database, 'favorites', id)))).toEqual([]);
});

test.each([
  ['another owner', { ownerId: USER_IDS.member }],
  ['a stale baseWriteId', { baseWriteId: randomUUID() }],
  ['no baseWriteId', { baseWriteId: null }],
  ['a skipped revision', { revision: 3 }],
])('denies everyone an update with %s', async (_description, fields) => {
  const { id, nextVersion } = await seedNote();
  expect(await getAllowedRoles(createWrite(id, buildNote({ ...nextVersion, ...fields })))).toEqual([]);
});

test('a deleted favorite without purgeAt keeps neither text nor attachment', async () => {
  const { id, nextVersion } = await seedNote();
  expect(await isAllowed('owner', createWrite(id, buildNote({ ...nextVersion, deleted: true })))).toBe(false);
  expect(await isAllowed('owner', createSavedItemWrite({ ...FILE_FIELDS, deleted: true }))).toBe(false);
  expect(await isAllowed('owner', createWrite(id, buildVersion({ ...nextVersion, deleted: true })))).toBe(true);
});

test('accepts a note at every cap', async () => {
  const note = buildNote({
    title: 'ก'.repeat(NOTE_TITLE_LIMIT.maxCodeUnits),
    bodyMarkdown: 'ก'.repeat(NOTE_BODY_LIMIT.maxCodeUnits),
    writeLog: Array(10).fill(`${randomUUID()}/${randomUUID()}`),
  });
  expect(await isAllowed('owner', createWrite(randomUUID(), note))).toBe(true);
});

test.each([
  ['a title over the cap', { title: 'a'.repeat(NOTE_TITLE_LIMIT.maxCodeUnits + 1) }],
  ['a body over the cap', { bodyMarkdown: 'a'.repeat(NOTE_BODY_LIMIT.maxCodeUnits + 1) }],
  ['a body of another type', { bodyMarkdown: 7 }],
  ['an unknown field', { role: 'admin' }],
  ['an attachment', { attachment: FILE_FIELDS.attachment }],
  ['an unknown kind', { kind: 'drawing' }],
  ['a client serverUpdatedAt', { serverUpdatedAt: new Date() }],
  ['a numeric updatedAt', { updatedAt: 1 }],
  ['an oversized writeLog', { writeLog: ['a'.repeat(731)] }],
])('denies a note with %s', async (_description, fields) => {
  expect(await isAllowed('owner', createWrite(randomUUID(), buildNote(fields)))).toBe(false);
});

test.each([
  ['the id prefix of another user', MESSAGE_FIELDS, USER_IDS.member],
  ['another sourceMessageId', { ...MESSAGE_FIELDS, sourceMessageId: randomUUID() }, USER_IDS.owner],
  ['an unknown source field', { ...MESSAGE_FIELDS, source: { ...SOURCE, extra: 1 } }, USER_IDS.owner],
  ['a long caption', { ...FILE_FIELDS, caption: 'a'.repeat(16_001) }, USER_IDS.owner],
  ['a caption without a file', { ...MESSAGE_FIELDS, caption: 'a' }, USER_IDS.owner],
  ['a malformed attachment', { ...FILE_FIELDS, attachment: { objectKey: 'key' } }, USER_IDS.owner],
])('denies a saved item with %s', async (_description, fields, idPrefix) => {
  expect(await isAllowed('owner', createSavedItemWrite(fields, idPrefix))).toBe(false);
});

test('only the owner saves a video with its poster and caption', async () => {
  const attachment = { ...FILE_FIELDS.attachment, video: { width: 16, height: 9 }, durationMs: 5, preview: 'AAAA' };
  const fields = { ...FILE_FIELDS, attachment, attachmentKind: 'file', caption: 'Waves', deleted: true, purgeAt: 1 };
  expect(await getAllowedRoles(createSavedItemWrite(fields))).toEqual(['owner']);
});

const buildAttachmentFields = (count) => ({
  attachments: Array(count).fill(FILE_FIELDS.attachment),
  objectKeys: Array(count).fill(FILE_FIELDS.attachment.objectKey),
});
const CONFLICT = { noteId: randomUUID(), deviceId: randomUUID(), base: { title: '', bodyMarkdown: 'Base' } };

test('only the owner writes attachments, pins, conflict links and Recently deleted', async () => {
  const note = buildNote({
    ...buildAttachmentFields(100),
    isPinned: true,
    conflict: CONFLICT,
    deleted: true,
    purgeAt: 1,
  });
  expect(await getAllowedRoles(createWrite(randomUUID(), note))).toEqual(['owner']);
  expect(await getAllowedRoles(createSavedItemWrite({ ...FILE_FIELDS, deleted: true, purgeAt: 1 }))).toEqual(['owner']);
});

test.each([
  ['101 attachments', buildAttachmentFields(101)],
  ['attachments that cleanup cannot see', { attachments: [FILE_FIELDS.attachment] }],
  ['a malformed object key', { ...buildAttachmentFields(1), objectKeys: ['key'] }],
  ['a pin of another type', { isPinned: 1 }],
  ['purgeAt while it is not deleted', { purgeAt: 1 }],
  ['an unknown conflict field', { conflict: { ...CONFLICT, extra: 1 } }],
])('denies a note with %s', async (_description, fields) => {
  expect(await isAllowed('owner', createWrite(randomUUID(), buildNote(fields)))).toBe(false);
});

test("only the owner reads and writes a note's versions", async () => {
  const path = `users/${USER_IDS.owner}/noteVersions`;
  const version = {
    noteId: randomUUID(),
    title: '',
    bodyMarkdown: 'Milk',
    savedAt: 1,
    expiresAt: new Date(),
    ...buildAttachmentFields(1),
  };
  const createVersionWrite = (fields) => (database) =>
    setDoc(doc(database, path, randomUUID()), { ...version, ...fields });
  expect(await getAllowedRoles(createVersionWrite())).toEqual(['owner']);
  expect(await getAllowedRoles((database) => getDocs(collection(database, path)))).toEqual(['owner']);
  for (const fields of [
    { role: 'admin' },
    { expiresAt: null },
    { bodyMarkdown: 'a'.repeat(NOTE_BODY_LIMIT.maxCodeUnits + 1) },
  ])
    expect(await isAllowed('owner', createVersionWrite(fields))).toBe(false);
});

import {
  createAccount,
  createContactPair,
  createGroup,
  database,
  readDocument,
  seedContactLink,
} from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { SERVER_TIME } from '../../functions/src/common/database';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { isObjectReferenced } from '../../functions/src/media/objectPolicy';
import { applySharedNoteAction, purgeExpiredNotes } from '../../functions/src/sharedNotes/noteLifecycle';
import { refreshSharedNote } from '../../functions/src/sharedNotes/noteRefresh';
import { applyBodyEdits } from '../../src/domain/favorite/noteSource';
import { decodeSnapshot } from '../../src/domain/sharedNote/noteSnapshot';
import { SHARED_NOTE_RETENTION_MS } from '../../src/domain/sharedNote/sharedNote';
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const BODY = '- [ ] Tent\nCode 4711';

async function shareNote(conversationId, accounts, content = {}) {
  const devices = await Promise.all(accounts.map((account) => startDevice(account)));
  const initialContent = { title: 'Trip', bodyMarkdown: BODY, attachments: [], ...content };
  const noteId = await devices[0].client.sharedNotes.createNote(conversationId, initialContent);
  const getNote = (device) => device.client.sharedNotes.getNote(noteId);
  const waitForBody = (expectedBody, targets = devices) =>
    waitUntil(() =>
      expect(targets.map((device) => getNote(device).bodyMarkdown)).toEqual(targets.map(() => expectedBody)),
    );
  const replaceText = (device, text, insert) =>
    device.client.sharedNotes.editNote(noteId, (body) => [
      { from: body.indexOf(text), to: body.indexOf(text) + text.length, insert },
    ]);
  await waitForBody(initialContent.bodyMarkdown);
  return { devices, noteId, getNote, waitForBody, replaceText };
}

test('offline edits survive a restart and merge across concurrent compactions, and an open note gets them as edits', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  const { devices, noteId, getNote, waitForBody, replaceText } = await shareNote(groupId, [alice, bob, carol]);
  const [author, offlineMember, reader] = devices;
  let editorText = BODY;
  const source = await new Promise((resolve, reject) => reader.client.sharedNotes.openNote(noteId, resolve, reject));
  source.subscribe((edits) => (editorText = applyBodyEdits(editorText, edits)));
  offlineMember.setOnline(false);
  for (const device of [author, offlineMember])
    await device.client.sharedNotes.editNote(noteId, () => [{ from: 3, to: 4, insert: 'x' }]);
  await replaceText(offlineMember, 'Tent', 'Tent and pegs');
  await replaceText(author, 'Code', 'Gate code');
  await offlineMember.restartApp();
  await waitForBody('- [x] Tent and pegs\nCode 4711', [offlineMember]);
  await waitForBody('- [x] Tent\nGate code 4711', [reader]);
  offlineMember.setOnline(true);
  await Promise.all([refreshSharedNote(noteId, 1), refreshSharedNote(noteId, 1)]);

  await waitForBody('- [x] Tent and pegs\nGate code 4711');
  expect(editorText).toBe(getNote(reader).bodyMarkdown);
  expect([alice.id, bob.id]).toContain(getNote(reader).tickAuthorIds[3]);
  await waitUntil(() =>
    expect([author, reader].map((device) => getNote(device).hasUnseenChanges)).toEqual([true, false]),
  );
  expect(offlineMember.client.favorites.listFavorites()).toEqual([]);
});

test('a version restores erased text, which a later member can read nowhere', async () => {
  const [{ alice, bob, groupId }, dave] = await Promise.all([createGroup(), createAccount('Dave')]);
  await seedContactLink(alice, dave);
  const { devices, noteId, waitForBody, replaceText } = await shareNote(groupId, [alice, bob]);
  await replaceText(devices[1], '\nCode 4711', '');
  await waitForBody('- [ ] Tent');
  await applyGroupChange(alice.id, groupId, { action: 'add', userIds: [dave.id] });
  const newMember = await startDevice(dave);
  await waitForBody('- [ ] Tent', [newMember]);

  expect(await devices[0].client.sharedNotes.fetchVersions(noteId)).toMatchObject([
    { bodyMarkdown: BODY, editorId: bob.id },
  ]);
  expect(await newMember.client.sharedNotes.fetchVersions(noteId)).toEqual([]);
  const updates = await newMember.client.backend.getDocuments({ path: `sharedNotes/${noteId}/updates`, limit: 100 });
  expect(updates.map(({ value }) => Buffer.concat(decodeSnapshot(value.update)).includes('4711'))).toEqual([false]);
});

test.each(['left', 'blocked'])(
  'unsent edits of a member who has %s become one private note, and the copy stays read-only',
  async (cause) => {
    const { alice, bob, groupId, directId } = await createGroup();
    const { devices, getNote, waitForBody, replaceText } = await shareNote(cause === 'left' ? groupId : directId, [
      alice,
      bob,
    ]);
    const [, device] = devices;
    device.setOnline(false);
    await replaceText(device, 'Tent', 'Big tent');
    await device.restartApp();
    await replaceText(device, '4711', '4712');
    await (cause === 'left'
      ? applyGroupChange(bob.id, groupId, { action: 'leave' })
      : applyContactAction(bob.id, alice.id, 'block'));
    device.setOnline(true);

    await waitUntil(() => expect(device.client.jobs.countUnsyncedJobs()).toEqual({ message: 0, note: 0, change: 0 }));
    expect(device.client.favorites.listFavorites()).toMatchObject([
      { title: 'Trip', bodyMarkdown: '- [ ] Big tent\nCode 4712' },
    ]);
    await waitUntil(() => expect(getNote(device)).toMatchObject({ isReadOnly: true, isDownloaded: true }));
    await expect(replaceText(device, 'Code', '')).rejects.toMatchObject({ reason: 'sharedNotes.errors.readOnly' });

    await (cause === 'left'
      ? applyGroupChange(alice.id, groupId, { action: 'add', userIds: [bob.id] })
      : applyContactAction(bob.id, alice.id, 'unblock'));
    await waitUntil(() => replaceText(device, 'Code', 'PIN'));
    await waitForBody('- [ ] Tent\nPIN 4711');
  },
);

test('a malformed update is dropped and reported, and editing continues', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const { devices, noteId, waitForBody, replaceText } = await shareNote(conversationId, [alice, bob]);
  devices[0].client.sharedNotes.openNote(noteId, jest.fn(), jest.fn());
  const reference = database.doc(`sharedNotes/${noteId}/updates/${randomUUID()}`);
  await reference.set({ authorId: bob.id, clientId: 7, update: 'AQID', serverUpdatedAt: SERVER_TIME });
  await waitUntil(async () => expect((await reference.get()).exists).toBe(false));
  expect((await readDocument(`sharedNotes/${noteId}`)).droppedClientIds).toEqual([7]);
  await replaceText(devices[0], 'Tent', 'Tarp');
  await replaceText(devices[1], '4711', '1234');
  await waitForBody('- [ ] Tarp\nCode 1234');
});

test('recalling the card withdraws the note from the server and from every device', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  const { devices, noteId, getNote } = await shareNote(groupId, [alice, bob, carol]);
  await waitUntil(() => expect(devices[2].getChat(groupId).unreadCount).toBe(1));
  await applyGroupChange(carol.id, groupId, { action: 'leave' });
  await waitUntil(async () => expect((await readDocument(`sharedNotes/${noteId}`)).memberIds).toHaveLength(2));
  await devices[0].client.messaging.recallMessage({ id: noteId, conversationId: groupId });
  for (const device of devices) {
    await waitUntil(() => expect(device.adapters.keyValueStore.dumpRows()).not.toMatch(/Trip|Code 4711|noteReplicas/));
    expect(getNote(device)).toBeUndefined();
  }
  expect(await database.doc(`sharedNotes/${noteId}`).listCollections()).toEqual([]);
});

test('deleting an unsent card shares nothing, and keeps the text as a private note', async () => {
  const { alice, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  const { sharedNotes, messaging, favorites } = device.client;
  device.setOnline(false);
  const noteId = await sharedNotes.createNote(conversationId, { title: 'Trip', bodyMarkdown: BODY, attachments: [] });
  messaging.hideMessage({ id: noteId, conversationId });
  device.setOnline(true);
  await waitUntil(() => expect(favorites.listFavorites()).toMatchObject([{ title: 'Trip', bodyMarkdown: BODY }]));
  expect(sharedNotes.listNotes()).toEqual([]);
  expect((await database.doc(`sharedNotes/${noteId}`).get()).exists).toBe(false);
});

test('its creator or the group’s owner deletes a note, which keeps its files and can be restored for 30 days', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  const attachment = {
    id: randomUUID(),
    objectKey: `${carol.id}/${randomUUID()}`,
    mime: 'text/plain',
    bytes: 1,
    fileName: 'map.txt',
  };
  memoryObjects.set(attachment.objectKey, new Blob(['m']));
  const content = { bodyMarkdown: `[map.txt](attachment:${attachment.id})`, attachments: [attachment] };
  const { devices, noteId, getNote } = await shareNote(groupId, [bob, alice], content);
  const [creator, owner] = devices;
  const request = { conversationId: groupId, noteId, action: 'delete' };
  await expect(applySharedNoteAction(carol.id, request)).rejects.toMatchObject({
    reason: 'sharedNotes.errors.notCreator',
  });
  owner.client.sharedNotes.setDeleted(noteId, true);
  await waitUntil(() => expect(getNote(creator)).toMatchObject({ deletedAt: expect.any(Number), isReadOnly: true }));
  await purgeExpiredNotes(Date.now() + SHARED_NOTE_RETENTION_MS - 60_000);
  creator.client.sharedNotes.setDeleted(noteId, false);
  await waitUntil(() => expect(getNote(owner)).toMatchObject({ ...content, deletedAt: null }));

  await applySharedNoteAction(bob.id, request);
  expect(await isObjectReferenced(attachment.objectKey)).toBe(true);
  await purgeExpiredNotes(Date.now() + SHARED_NOTE_RETENTION_MS + 60_000);
  expect(await isObjectReferenced(attachment.objectKey)).toBe(false);
  await waitUntil(() => expect(getNote(owner)).toBeUndefined());
});

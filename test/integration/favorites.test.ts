import { createAccount, createContactPair, database, seedMessage } from '../support/accounts';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { buildImageAttachment } from '../support/attachmentFixture';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const DAY_MS = 86_400_000;
const NAMES = { chatTitle: 'Bob Tanaka', senderName: 'Bob Tanaka' };
const listFavorites = (device) => device.client.favorites.listFavorites();
const editNote = (device, id, bodyMarkdown) =>
  device.client.favorites.updateNote(id, (note) => ({ ...note, bodyMarkdown }));

async function waitUntilListed(devices, expectedFavorites) {
  for (const device of devices) await waitUntil(() => expect(listFavorites(device)).toMatchObject(expectedFavorites));
}

async function syncDevice(device) {
  device.setOnline(true);
  await waitUntil(() => expect(device.client.jobs.countUnsyncedJobs()).toMatchObject({ note: 0, change: 0 }));
}

/** Two offline devices that have one note. The clock of the second is a day slow. */
async function startOfflineDevices() {
  const account = await createAccount();
  const noteId = await seedFavorite(account.id, buildNote({ title: 'Plan', bodyMarkdown: 'base' }));
  const slowClock = { adapters: { getDeviceTime: () => Date.now() - DAY_MS } };
  const devices = await Promise.all([startDevice(account), startDevice(account, slowClock)]);
  await waitUntilListed(devices, [{ id: noteId }]);
  devices.forEach((device) => device.setOnline(false));
  return { devices, noteId };
}

test('creates, edits and deletes offline, across a restart, and another device restores', async () => {
  const { devices, noteId } = await startOfflineDevices();
  const [device] = devices;
  const newId = await device.client.favorites.createNote({ title: 'New', bodyMarkdown: 'first' });
  await editNote(device, newId, 'second');
  await device.client.favorites.deleteFavorite(noteId);
  await device.restartApp();
  expect(device.client.jobs.countUnsyncedJobs().note).toBe(1);

  await Promise.all(devices.map(syncDevice));
  await waitUntilListed(devices, [{ id: newId, bodyMarkdown: 'second' }]);
  await devices[1].client.favorites.restoreFavorite(noteId);
  await waitUntilListed(devices, [{ id: noteId, bodyMarkdown: 'base' }, { id: newId }]);
});

describe.each([[[0, 1]], [[1, 0]]])('reconnecting in the order %j', (deviceIndexes) => {
  test('keeps the newer edit and one conflicted copy, although its clock is a day slow', async () => {
    const { devices, noteId } = await startOfflineDevices();
    await editNote(devices[0], noteId, 'older');
    const [{ updatedAt }] = listFavorites(devices[0]);
    await waitUntil(() => expect(devices[1].client.clock.getServerTime()).toBeGreaterThan(updatedAt));
    await editNote(devices[1], noteId, 'newer');

    for (const index of deviceIndexes) await syncDevice(devices[index]);
    await waitUntilListed(devices, [
      { id: noteId, bodyMarkdown: 'newer', isConflictedCopy: false },
      { title: 'Plan', bodyMarkdown: 'older', isConflictedCopy: true },
    ]);
  });

  test('keeps an edit that is concurrent with a deletion', async () => {
    const { devices, noteId } = await startOfflineDevices();
    await editNote(devices[0], noteId, 'edited');
    await devices[1].client.favorites.deleteFavorite(noteId);

    for (const index of deviceIndexes) await syncDevice(devices[index]);
    await waitUntilListed(devices, [{ id: noteId, bodyMarkdown: 'edited' }]);
  });
});

test('resends an unacknowledged save after a restart without a conflicted copy', async () => {
  let dropsAcknowledgements = true;
  const wrapBackend = (backend) => ({
    ...backend,
    async commitWrites(writes) {
      await backend.commitWrites(writes);
      if (!dropsAcknowledgements || !writes[0].path.startsWith('favorites/')) return;
      dropsAcknowledgements = false;
      await new Promise(() => undefined);
    },
  });
  const device = await startDevice(await createAccount(), { wrapBackend });
  const noteId = await device.client.favorites.createNote({ title: '', bodyMarkdown: 'first' });
  await waitUntil(() => expect(dropsAcknowledgements).toBe(false));
  await editNote(device, noteId, 'second');
  await device.restartApp();

  await syncDevice(device);
  expect(listFavorites(device)).toMatchObject([{ id: noteId, bodyMarkdown: 'second', revision: 2 }]);
});

async function receiveMessage(buildFields = () => ({})) {
  const { alice, bob, conversationId } = await createContactPair();
  await seedMessage(conversationId, bob, 'Gate code 4711', buildFields(bob));
  const device = await startDevice(alice);
  const getMessages = device.openConversation(conversationId);
  await waitUntil(() => expect(getMessages()).toHaveLength(1));
  return { alice, bob, device, getMessages, message: getMessages()[0] };
}

test('keeps one copy of a message saved on two devices, after a recall and a cleared history', async () => {
  const { alice, bob, device, getMessages, message } = await receiveMessage();
  const [secondDevice, sender] = await Promise.all([startDevice(alice), startDevice(bob)]);
  secondDevice.setOnline(false);
  expect(await secondDevice.client.favorites.saveMessage(message, NAMES)).toBe(true);
  expect(await device.client.favorites.saveMessage(message, NAMES)).toBe(true);
  expect(await device.client.favorites.saveMessage(message, NAMES)).toBe(false);
  await Promise.all([device, secondDevice].map(syncDevice));

  await sender.client.messaging.recallMessage(message);
  await waitUntil(() => expect(getMessages()[0].state).toBe('recalled'));
  await device.client.messaging.clearHistory(message.conversationId);
  await device.restartApp();
  await waitUntilListed([device, secondDevice], [{ kind: 'message', bodyMarkdown: 'Gate code 4711', source: NAMES }]);
});

test('references the object of a saved image until the favorite is erased, and again once it is saved again', async () => {
  const { device, message } = await receiveMessage(({ id }) => ({
    kind: 'image',
    attachment: buildImageAttachment(id),
  }));
  const { favorites, messaging } = device.client;
  async function expectReferences(expectedAttachments) {
    await syncDevice(device);
    const { docs } = await database
      .collection('favorites')
      .where('attachment.objectKey', '==', message.attachment.objectKey)
      .get();
    expect(docs.map((document) => document.get('attachment'))).toEqual(expectedAttachments);
    expect(await favorites.listAttachments()).toEqual(expectedAttachments);
  }

  await favorites.saveMessage(message, NAMES);
  await messaging.clearHistory(message.conversationId);
  await expectReferences([message.attachment]);
  await favorites.eraseFavorites([listFavorites(device)[0].id]);
  await expectReferences([]);
  await favorites.saveMessage(message, NAMES);
  await expectReferences([message.attachment]);
});

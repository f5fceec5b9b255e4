import { createAccount, database } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit/object';
import { purgeExpiredFavorites } from '../../functions/src/favorites/favoriteMaintenance';
import { isObjectReferenced } from '../../functions/src/media/objectPolicy';
import { RETENTION_MS } from '../../src/domain/favorite/favoriteLimits';
import { formatAttachmentLink } from '../../src/domain/favorite/noteReferences';
import { toMediaItem } from '../../src/domain/media/mediaItems';
import { createFile, listFilePaths, loadLibrary } from '../support/mediaDevices';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

async function syncDevice(device) {
  device.setOnline(true);
  await waitUntil(() => {
    expect(device.client.jobs.countUnsyncedJobs()).toMatchObject({ note: 0, change: 0 });
    expect(device.client.favorites.history.listUnsentVersions()).toEqual([]);
  });
}

const isRetainedByCleanup = ({ objectKey }) => isObjectReferenced(objectKey);

async function createOfflineNote() {
  const account = await createAccount();
  const device = await startDevice(account);
  device.setOnline(false);
  const attachment = await (await loadLibrary(device)).storeAttachment(createFile());
  const content = { title: 'Soup', bodyMarkdown: formatAttachmentLink(attachment), attachments: [attachment] };
  return { account, device, attachment, noteId: await device.client.favorites.createNote(content) };
}

test("a note's file and a file added to Favorites outlast a restart offline and both cleanups", async () => {
  const { account, device, attachment } = await createOfflineNote();
  const ownFile = await (await loadLibrary(device)).storeAttachment(createFile('own.pdf'));
  await device.client.favorites.saveFile(ownFile, account.displayName);
  await device.restartApp();
  await (await loadLibrary(device)).removeUnreferencedFiles();
  expect(listFilePaths(device)).toHaveLength(2);

  await syncDevice(device);
  const otherLibrary = await loadLibrary(await startDevice(account));
  for (const item of [attachment, ownFile].map(toMediaItem)) {
    expect(await isRetainedByCleanup(item.attachment)).toBe(true);
    await otherLibrary.downloadAttachment(item);
    expect(otherLibrary.getAttachmentState(item).status).toBe('stored');
  }
});

test('a version keeps a removed file, and the purge erases a deleted note and its versions only after 30 days', async () => {
  const { device, attachment, noteId } = await createOfflineNote();
  const { favorites } = device.client;
  await favorites.replaceNote(noteId, { title: 'Soup', bodyMarkdown: 'No file' });
  await favorites.deleteFavorite(noteId);
  await syncDevice(device);
  // As a device whose clock has a large negative skew would write it.
  await database.doc(`favorites/${noteId}`).update({ purgeAt: 1 });
  await purgeExpiredFavorites(1);
  expect(await favorites.history.listVersions(noteId)).toMatchObject({
    versions: [{ attachments: [attachment] }],
    isComplete: true,
  });
  expect((await database.doc(`favorites/${noteId}`).get()).get('bodyMarkdown')).toBe('No file');
  expect(await isRetainedByCleanup(attachment)).toBe(true);

  await database.doc(`favorites/${noteId}`).update({ serverUpdatedAt: new Date(0) });
  await purgeExpiredFavorites(RETENTION_MS);
  await waitUntil(() => expect(favorites.listDeletedFavorites()).toEqual([]));
  expect((await favorites.history.listVersions(noteId)).versions).toEqual([]);
  expect(await isRetainedByCleanup(attachment)).toBe(false);
});

test('a note that version 1.0.0 rewrites keeps its attachments and its writeId', async () => {
  const { device, attachment, noteId } = await createOfflineNote();
  await syncDevice(device);
  const reference = database.doc(`favorites/${noteId}`);
  const fields = omit((await reference.get()).data(), ['attachments', 'objectKeys']);
  const writeId = randomUUID();
  await reference.set({ ...fields, title: 'Edited', writeId, baseWriteId: fields.writeId, revision: 2 });
  await waitUntil(() =>
    expect(device.client.favorites.getNote(noteId)).toMatchObject({
      title: 'Edited',
      writeId,
      attachments: [attachment],
    }),
  );
  expect(await isRetainedByCleanup(attachment)).toBe(true);
});

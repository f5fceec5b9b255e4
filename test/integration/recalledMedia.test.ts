import { addresses } from '../support/emulatorEnvironment';
import { createDiskMediaStore } from '../../dev/media/diskMediaStore';
import { RELEASES_PATH } from '../../functions/src/media/objectReleases';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { createFakeMediaAdapters } from '../fakes/fakeMediaAdapters';
import { createContactPair, database, seedMessage } from '../support/accounts';
import { buildImageAttachment } from '../support/attachmentFixture';
import { waitUntil } from '../support/waitUntil';

async function uploadPhoto() {
  const { alice, bob, conversationId } = await createContactPair();
  const attachment = buildImageAttachment(alice.id);
  const { objectKey } = attachment;
  const backend = { getAuthenticatedUserId: async () => alice.id };
  const store = createDiskMediaStore(addresses, backend, createFakeMediaAdapters().mediaDevice.putContent);
  await store.upload(
    { objectKey, kind: 'image', content: new Blob(['pixels']) },
    () => undefined,
    new AbortController().signal,
  );
  const releases = database.collection(RELEASES_PATH).where('objectKey', '==', objectKey);
  return {
    alice,
    bob,
    attachment,
    sendPhoto: (sender) => seedMessage(conversationId, sender, undefined, { kind: 'image', attachment }),
    downloadPhoto: async () => (await fetch(await store.downloadUrl(objectKey))).text(),
    async recallPhoto(sender, messageId) {
      await applyRecall(sender.id, conversationId, messageId);
      await waitUntil(async () => expect((await releases.get()).size).toBe(0));
    },
  };
}

test('a recall deletes the object', async () => {
  const { alice, sendPhoto, recallPhoto, downloadPhoto } = await uploadPhoto();
  await recallPhoto(alice, await sendPhoto(alice));
  await expect(downloadPhoto()).rejects.toMatchObject({ reason: 'media.errors.notFound' });
});

test('a forward keeps the object until it is recalled too', async () => {
  const { alice, bob, sendPhoto, recallPhoto, downloadPhoto } = await uploadPhoto();
  const [originalId, forwardId] = [await sendPhoto(alice), await sendPhoto(bob)];
  await recallPhoto(alice, originalId);
  expect(await downloadPhoto()).toBe('pixels');
  await recallPhoto(bob, forwardId);
  await expect(downloadPhoto()).rejects.toMatchObject({ reason: 'media.errors.notFound' });
});

test('a favorite keeps the object', async () => {
  const { alice, attachment, sendPhoto, recallPhoto, downloadPhoto } = await uploadPhoto();
  await database.collection('favorites').add({ attachment });
  await recallPhoto(alice, await sendPhoto(alice));
  expect(await downloadPhoto()).toBe('pixels');
});

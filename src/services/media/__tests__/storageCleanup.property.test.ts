import fc from 'fast-check';
import { memoryObjects } from '../../../../test/fakes/fakeMediaAdapters';
import { ALICE, BOB, CAROL, createTestServer } from '../../../../test/support/memoryServer';
import { DAY_MS, startDeviceWithMessages, uploadImage } from '../../../../test/support/storedMedia';
import { waitUntil } from '../../../../test/support/waitUntil';
import { formatAttachmentLink } from '../../../domain/favorite/noteReferences';

const GROUP_ID = 'group';
const chatIndexes = fc.subarray([0, 1, 2], { minLength: 1 });
const fileArbitrary = fc.record({
  chatIndexes,
  referrer: fc.constantFrom('none', 'none', 'favorite', 'note', 'unsent'),
  isLost: fc.boolean(),
});
const manualCleanup = fc.record({
  name: fc.constantFrom('chats', 'shared', 'objects', 'cache', 'history'),
  chatIndexes,
});

const setAgeInDays = (device, dayCount) =>
  jest.spyOn(device.client.clock, 'getServerTime').mockImplementation(() => Date.now() + dayCount * DAY_MS);
const sendImage = (server, conversationId, attachment) =>
  server.seedMessage(conversationId, BOB, { kind: 'image', attachment });

test('no cleanup removes the only copy of a file, or one that a note, a favorite or an unsent message needs', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fileArbitrary, { minLength: 4, maxLength: 10 }),
      fc.constantFrom({ maxBytes: 0 }, { maxUnusedDays: 7 }),
      fc.array(manualCleanup, { maxLength: 4 }),
      async (fileCases, limit, cleanups) => {
        const server = createTestServer();
        const chatIds = [server.seedContact(BOB), server.seedContact(CAROL), GROUP_ID];
        server.seedConversation(GROUP_ID, { kind: 'group', title: 'Hiking', memberIds: [ALICE.id, BOB.id] });
        const files = fileCases.map((file) => {
          const attachment = uploadImage();
          return {
            ...file,
            attachment,
            messages: file.chatIndexes.map((index) => sendImage(server, chatIds[index], attachment)),
          };
        });
        const { device, library, hasFile } = await startDeviceWithMessages(
          server,
          files.flatMap(({ messages }) => messages),
        );
        const { messaging, favorites } = device.client;
        // A stalled upload holds back its chat's later messages too.
        device.adapters.mediaStore.upload = () => new Promise(() => undefined);
        await library.sendFiles(chatIds[0], [
          { kind: 'file', fileName: 'new.txt', mime: '', content: new Blob(['new']) },
        ]);
        const [{ attachment: newAttachment }] = device.listUnsentMessages();
        for (const { referrer, attachment, messages } of files) {
          await library.downloadAttachment(messages[0]);
          if (referrer === 'favorite')
            await favorites.saveMessage(messages[0], { chatTitle: 'Bob', senderName: 'Bob' });
          if (referrer === 'note')
            await favorites.createNote({
              title: '',
              bodyMarkdown: formatAttachmentLink(attachment),
              attachments: [attachment],
            });
          if (referrer === 'unsent') messaging.enqueueMessage(chatIds[0], { kind: 'image', attachment });
        }
        server.setDocument(`users/${ALICE.id}/conversationStates/${GROUP_ID}`, {
          isGroupRemoved: true,
          removedAt: Date.now() + 1,
          title: 'Hiking',
        });
        await waitUntil(() => expect(device.getChat(GROUP_ID).isRemovedGroup).toBe(true));
        const isNeeded = (file) => file.referrer !== 'none' || file.chatIndexes.includes(2);

        for (const cleanup of cleanups) {
          const ids = cleanup.chatIndexes.map((index) => chatIds[index]);
          if (cleanup.name === 'objects')
            await library.clearObjects(
              [newAttachment, ...files.map(({ attachment }) => attachment)].map(({ objectKey }) => objectKey),
            );
          else if (cleanup.name === 'cache') await library.clearCacheFiles();
          else if (cleanup.name === 'history') await messaging.clearHistory(chatIds[cleanup.chatIndexes[0] % 2]);
          else await library.clearMedia(ids, cleanup.name === 'shared');
        }
        // Only the automatic cleanup queries the server, so only it can detect that the bucket has lost an object.
        const lostFiles = files.filter(({ isLost, attachment }) => isLost && hasFile(attachment));
        lostFiles.forEach(({ attachment }) => memoryObjects.delete(attachment.objectKey));
        setAgeInDays(device, 8);
        library.preferences.updateStorageSettings(limit);
        await library.enforceStorageLimits();

        expect(hasFile(newAttachment)).toBe(true);
        expect(files.map(({ attachment }) => hasFile(attachment))).toEqual(
          files.map((file) => isNeeded(file) || lostFiles.includes(file)),
        );
        await device.client.disposeClient();
      },
    ),
    { numRuns: 25, endOnFailure: true },
  ));

async function startWithImages(imageCount) {
  const server = createTestServer();
  const chatIds = [BOB, CAROL].map((peer) => server.seedContact(peer));
  const messages = Array.from({ length: imageCount }, () =>
    sendImage(server, chatIds[0], uploadImage('a.png', 100_000)),
  );
  const forward = sendImage(server, chatIds[1], messages[0].attachment);
  const context = await startDeviceWithMessages(server, [...messages, forward]);
  return {
    ...context,
    chatIds,
    messages,
    listPresence: () => messages.map(({ attachment }) => context.hasFile(attachment)),
  };
}

test('the limits are off by default, then remove the least recently used files and none in use', async () => {
  const { device, library, messages, listPresence } = await startWithImages(4);
  for (const [dayCount, index] of [2, 0, 3, 1].entries()) {
    setAgeInDays(device, dayCount);
    await library.loadAttachment(messages[index]);
  }
  for (const [settings, expectedPresence] of [
    [{}, [true, true, true, true]],
    [{ maxUnusedDays: 2.5 }, [true, true, false, true]],
    [{ maxBytes: 250_000 }, [false, true, false, true]],
    [{ maxBytes: 0 }, [false, true, false, false]],
  ]) {
    library.preferences.updateStorageSettings(settings);
    await library.enforceStorageLimits();
    expect(listPresence()).toEqual(expectedPresence);
  }
});

test('a forwarded image counts as shared in both chats, and is removed only with both', async () => {
  const { library, chatIds, messages, listPresence } = await startWithImages(2);
  await Promise.all(messages.map(library.downloadAttachment));
  expect(await library.measureUsage()).toMatchObject({
    sharedBytes: 100_000,
    chats: [100_000, 0].map((clearableMediaBytes) => ({ clearableMediaBytes, sharedBytes: 100_000 })),
  });
  for (const chatId of chatIds) await library.clearMedia([chatId]);
  expect(listPresence()).toEqual([true, false]);
  await library.clearMedia(chatIds);
  expect(listPresence()).toEqual([false, false]);
});

test('after a restart, neither a cleared image nor any with automatic download off is fetched', async () => {
  const { device, library, messages, listPresence } = await startWithImages(2);
  await library.downloadAttachment(messages[0]);
  await library.clearObjects([messages[0].attachment.objectKey]);
  library.preferences.updateStorageSettings({ downloadsAutomatically: false });
  await device.restartApp();
  const { loadAttachment, preferences } = await device.client.media.loadLibrary();
  await Promise.all(messages.map(loadAttachment));
  expect(listPresence()).toEqual([false, false]);
  preferences.updateStorageSettings({ downloadsAutomatically: true });
  await Promise.all(messages.map(loadAttachment));
  expect(listPresence()).toEqual([false, true]);
});

import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { generatePng } from '../../../../test/support/generatedImages';
import { BOB, createTestServer, SESSION } from '../../../../test/support/memoryServer';
import { AppError } from '../../../domain/common/errors';
import { SEND_TIMEOUT_MS } from '../../../domain/message/messageLimits';
import { createAccountClient } from '../../account/accountClient';
import { TRANSFER_STALL_TIMEOUT_MS } from '../../media/transfers';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const createPendingPromise = () => new Promise(() => {});
const FILE = { kind: 'file', fileName: 'scan.pdf', mime: 'application/pdf', content: new Blob(['content']) };
let client;
afterEach(() => client.disposeClient());

async function startClient() {
  const server = createTestServer();
  const chatId = server.seedContact(BOB);
  const backend = { ...server };
  const adapters = { ...createFakeAdapters(), backend };
  client = await createAccountClient(adapters, { ...SESSION, signedInAt: Date.now() });
  client.startSync();
  await advanceTime(100);
  const listDelivered = () =>
    [...server.documents].flatMap(([path, value]) => (path.includes('/messages/') ? value : []));
  return {
    server,
    backend,
    adapters,
    chatId,
    listDelivered,
    ...client.messaging,
    listUnsent: client.messaging.repository.listUnsentMessages,
  };
}

test('a message without an acknowledgement fails after 15 s, and is still sent before later ones', async () => {
  const { server, backend, chatId, sendText, listUnsent, listDelivered } = await startClient();
  backend.commitWrites = createPendingPromise;
  sendText(chatId, 'first');
  await advanceTime(SEND_TIMEOUT_MS - 1);
  expect(listUnsent()).toMatchObject([{ state: 'sending' }]);
  await advanceTime(2);
  expect(listUnsent()).toMatchObject([{ state: 'failed', failure: 'timeout' }]);
  backend.commitWrites = server.commitWrites;
  sendText(chatId, 'second');
  await advanceTime(1_000);
  expect(listDelivered()).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

test('a host that does not answer means offline, and sending resumes within a second of its return', async () => {
  const { server, backend, chatId, sendText, listUnsent, listDelivered } = await startClient();
  const pendingCommits = [];
  backend.commitWrites = (writes) =>
    new Promise((resolve) => pendingCommits.push(() => resolve(server.commitWrites(writes))));
  backend.probeHost = (signal) => new Promise((resolve) => signal.addEventListener('abort', () => resolve(false)));
  sendText(chatId, 'first');
  await advanceTime(11_000);
  expect(client.connection.getState()).toBe('offline');
  sendText(chatId, 'second');
  await advanceTime(600_000);
  expect(listUnsent()).toMatchObject([{ state: 'sending' }, { state: 'sending' }]);

  Object.assign(backend, server, { setNetworkEnabled: async (isEnabled) => isEnabled && pendingCommits.shift()?.() });
  await advanceTime(1_000);
  expect(listDelivered()).toMatchObject([{ body: 'first' }, { body: 'second' }]);
});

test('returning to the app keeps streams that answer', async () => {
  const { backend, adapters } = await startClient();
  backend.setNetworkEnabled = jest.fn(async () => undefined);
  for (const isForeground of [false, true]) adapters.deviceStatus.setState({ isForeground, isFocused: isForeground });
  await advanceTime(30_000);
  expect(backend.setNetworkEnabled).not.toHaveBeenCalled();
});

test('a read that a stream replacement interrupts is repeated', async () => {
  const { backend } = await startClient();
  backend.getDocument = jest.fn().mockRejectedValueOnce({ code: 'unavailable' }).mockResolvedValue({ id: 'document' });
  expect(await client.backend.getDocument('collection/document')).toEqual({ id: 'document' });
});

test('a stalled upload fails after 30 s without progress, and the text queued after it is sent', async () => {
  const { adapters, chatId, sendText, retryMessage, listUnsent, listDelivered } = await startClient();
  const upload = jest.spyOn(adapters.mediaStore, 'upload').mockImplementationOnce(createPendingPromise);
  adapters.deviceStatus.setState({ isOnline: false });
  await (await client.media.loadLibrary()).sendFiles(chatId, [FILE]);
  sendText(chatId, 'text');
  adapters.deviceStatus.setState({ isOnline: true });
  await advanceTime(20_000);
  const [, onProgress, signal] = upload.mock.calls[0];
  onProgress(1);
  await advanceTime(TRANSFER_STALL_TIMEOUT_MS - 1);
  expect(listDelivered()).toEqual([]);
  await advanceTime(100);
  expect([signal.aborted, listUnsent()[0].failure]).toEqual([true, 'upload']);
  retryMessage(listUnsent()[0].id);
  await advanceTime(100);
  expect(listDelivered()).toMatchObject([{ body: 'text' }, { kind: 'file' }]);
});

test('Cancel frees the queue at once, whichever step of the upload hangs', async () => {
  const { adapters, chatId, sendText, listUnsent, listDelivered } = await startClient();
  adapters.loadMediaStore = createPendingPromise;
  adapters.deviceStatus.setState({ isOnline: false });
  const library = await client.media.loadLibrary();
  await library.sendFiles(chatId, [FILE]);
  sendText(chatId, 'text');
  adapters.deviceStatus.setState({ isOnline: true });
  await advanceTime(100);
  void library.cancelUpload(listUnsent()[0].id);
  await advanceTime(100);
  expect(listDelivered()).toMatchObject([{ body: 'text' }]);
});

test('a failed avatar download is repeated, and a stalled avatar upload fails', async () => {
  const { adapters } = await startClient();
  const library = await client.media.loadLibrary();
  await adapters.mediaStore.upload({ objectKey: 'user/avatar', content: new Blob([generatePng()]) }, () => {});
  jest.spyOn(adapters.mediaStore, 'downloadUrl').mockRejectedValueOnce(new Error('503'));
  const onUri = jest.fn();
  library.subscribeToAvatar('user/avatar', onUri);
  await advanceTime(2_100);
  expect(onUri).toHaveBeenCalledTimes(1);

  adapters.mediaStore.upload = createPendingPromise;
  const result = library.uploadAvatarObject('user/avatar').catch((error) => error);
  await advanceTime(TRANSFER_STALL_TIMEOUT_MS + 1);
  expect(await result).toMatchObject({ reason: 'media.errors.uploadFailed' });
});

test('a rejected message keeps its position and marks its chat, which can then be deleted', async () => {
  const { server, backend, chatId, sendText, repository, chatList, deleteChatLocally } = await startClient();
  backend.commitWrites = jest.fn(server.commitWrites).mockRejectedValueOnce({ code: 'permission-denied' });
  sendText(chatId, 'rejected');
  await advanceTime(1_000);
  server.seedMessage(chatId, BOB, { body: 'newer' });
  await advanceTime(1_000);
  expect(await repository.readStoredMessages(chatId)).toMatchObject([{ failure: 'rejected' }, { body: 'newer' }]);
  expect(chatList.getState().listedChats).toMatchObject([{ hasFailedMessage: true, lastMessage: { body: 'newer' } }]);
  await deleteChatLocally(chatId);
  await advanceTime(1_000);
  expect(chatList.getState().listedChats).toEqual([]);
});

test('a deleted unsent message that was delivered too long ago to recall is shown again', async () => {
  const { server, backend, chatId, sendText, hideMessage, repository } = await startClient();
  server.callables.recallMessage = () => Promise.reject(new AppError('chats.errors.recallExpired', 'expired'));
  backend.commitWrites = createPendingPromise;
  const message = sendText(chatId, 'delivered');
  await advanceTime(100);
  server.seedMessage(chatId, { id: client.userId }, { id: message.id, body: 'delivered' });
  hideMessage(message);
  await advanceTime(1_000);
  expect(await repository.readStoredMessages(chatId)).toMatchObject([{ body: 'delivered', state: 'sent' }]);
});

test('a marker on the user’s own message is sent at once when an earlier message of the peer commits late', async () => {
  const { server, chatId, sendText, repository, markMessageRead, listDelivered } = await startClient();
  const readServerMarkerId = () =>
    server.documents.get(`conversations/${chatId}/members/${SESSION.userId}`).lastReadMessageId;
  const unsubscribe = repository.openWindow(chatId, { kind: 'newest' }).subscribe(() => undefined);
  await advanceTime(1_000);
  sendText(chatId, 'own');
  await advanceTime(1_000);
  const [ownMessage] = listDelivered();
  markMessageRead(ownMessage);
  await advanceTime(5_000);
  expect(readServerMarkerId()).not.toBe(ownMessage.id);

  server.seedMessage(chatId, BOB, { body: 'late', serverAt: ownMessage.serverAt - 1 });
  await advanceTime(1_000);
  expect(readServerMarkerId()).toBe(ownMessage.id);
  unsubscribe();
});

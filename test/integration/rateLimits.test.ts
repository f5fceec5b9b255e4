import { createContactPair, createGroup, database, readDocument, seedMessage } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { consumeMailLimit, DAY_MS } from '../../functions/src/common/rateLimit';
import { enforceMessageLimit, recordChangeSample } from '../../functions/src/messaging/messageRateLimit';
import { RATE_LIMITS } from '../../src/domain/common/rateLimits';
import { openInvitationContract } from '../../src/domain/invitation/invitationCallables';
import { submitReportContract } from '../../src/domain/report/reportCallables';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(() => {
  jest.restoreAllMocks();
  return stopAllDevices();
});

test('calls, group creation, link lookups and reports are refused at their limits', async () => {
  const { alice, bob, carol } = await createGroup();
  const { calls, messaging, callFunction } = (await startDevice(alice)).client;
  const report = { reportId: randomUUID(), subject: { kind: 'user', userId: bob.id }, reason: 'spam', comment: '' };
  const creation = { action: 'create', title: 'Trip', userIds: [bob.id, carol.id] };
  for (const [name, reason, sendRequest] of [
    ['startCall', 'safety.errors.callLimit', () => calls.startCall(bob.id)],
    ['createGroup', 'safety.errors.groupLimit', () => messaging.updateGroup(randomUUID(), creation)],
    [
      'openInvitation',
      'common.errors.rateLimited',
      () => callFunction(openInvitationContract, { token: 'a', action: 'view' }),
    ],
    ['submitReport', 'common.errors.rateLimited', () => callFunction(submitReportContract, report)],
  ]) {
    await database
      .doc(`rateLimits/${name}_${alice.id}`)
      .set({ count: RATE_LIMITS[name].maxCount, expiresAt: new Date(Date.now() + DAY_MS) });
    await expect(sendRequest()).rejects.toMatchObject({ reason });
  }
});

test('mail is refused at MAILS_PER_HOUR', async () => {
  await consumeMailLimit('code');
  jest.replaceProperty(process.env, 'MAILS_PER_HOUR', '1');
  await expect(consumeMailLimit('code')).rejects.toMatchObject({ reason: 'safety.errors.mailLimit' });
});

test('at the message limit, only that account is paused, and its next message waits instead of failing', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const [device, bobDevice] = await Promise.all([startDevice(alice), startDevice(bob)]);
  const limit = { maxCount: 2, windowMs: 36_500 * DAY_MS };
  for (const sender of [alice, bob, alice]) await seedMessage(conversationId, sender, 'Hello');
  for (const { id } of [alice, bob]) await enforceMessageLimit(id, Date.now(), limit);
  const sessions = await Promise.all(
    [device, bobDevice].map(({ client }) => readDocument(`deviceSessions/${client.deviceId}`)),
  );
  expect(sessions.map(({ sendPausedUntil }) => sendPausedUntil)).toEqual([limit.windowMs, undefined]);

  device.client.messaging.sendText(conversationId, 'One more');
  await waitUntil(() => expect(device.client.sendPause.store.getState().isPaused).toBe(true));
  expect(device.listUnsentMessages()).toMatchObject([{ body: 'One more', state: 'sending' }]);
});

test('a backlog of 500 offline messages stays queued during a pause, and arrives whole and in order', async () => {
  const { alice, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  const { messaging, deviceId } = device.client;
  const session = database.doc(`deviceSessions/${deviceId}`);
  const expectedBodies = Array.from({ length: 500 }, (_, index) => `Message ${index}`);
  device.setOnline(false);
  for (const body of expectedBodies) messaging.sendText(conversationId, body);
  const pauseEndTime = Date.now() + 3_000;
  await session.update({ sendPausedUntil: new Date(pauseEndTime) });
  device.setOnline(true);

  await waitUntil(() => expect(device.listUnsentMessages().some(({ state }) => state !== 'sent')).toBe(false), 50_000);
  const { docs } = await database
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('serverAt')
    .orderBy('clientSequence')
    .get();
  expect(docs.map((message) => message.get('body'))).toEqual(expectedBodies);
  expect(docs[0].get('serverAt').toMillis()).toBeGreaterThanOrEqual(pauseEndTime);
  await enforceMessageLimit(alice.id, Date.now());
  expect((await readDocument(session.path)).sendPausedUntil).toBe(pauseEndTime);
});

test('past the change limit, an edit, a reaction and a note update wait for the end of the pause', async () => {
  const { alice, conversationId } = await createContactPair();
  const messageId = await seedMessage(conversationId, alice, 'Helo');
  const { messaging, sharedNotes, favorites, deviceId } = (await startDevice(alice)).client;
  const noteId = await sharedNotes.createNote(conversationId, { title: '', bodyMarkdown: 'Tent', attachments: [] });
  await waitUntil(() => expect(sharedNotes.hasUnsentEdits(noteId)).toBe(false));
  const message = await messaging.repository.getMessage(conversationId, messageId);
  // A window of this length started at the epoch.
  const pauseEndTime = Date.now() + 4_000;
  const pauseTimes = [];
  for (let sampleIndex = 0; sampleIndex < 2; sampleIndex++) {
    await recordChangeSample(alice.id, pauseEndTime - 1, { maxCount: 50, windowMs: pauseEndTime });
    pauseTimes.push((await readDocument(`deviceSessions/${deviceId}`)).sendPausedUntil);
  }
  expect(pauseTimes).toEqual([undefined, pauseEndTime]);

  const readWriteTime = async (path, isWritten) =>
    waitUntil(async () => {
      const { docs } = await database.collection(path).orderBy('serverUpdatedAt').get();
      expect(isWritten(docs)).toBe(true);
      return docs.at(-1).get('serverUpdatedAt').toMillis();
    });
  const updatesPath = `sharedNotes/${noteId}/updates`;
  const updateCount = (await database.collection(updatesPath).get()).size;
  messaging.saveEdit(message, 'Hello');
  const [editTime, reactionTime, updateTime] = await Promise.all([
    readWriteTime(`conversations/${conversationId}/messages`, (docs) => docs.at(-1).get('body') === 'Hello'),
    readWriteTime(`conversations/${conversationId}/messages/${messageId}/reactions`, (docs) => docs.length > 0),
    readWriteTime(updatesPath, (docs) => docs.length > updateCount),
    messaging.setReaction(message, '👍'),
    sharedNotes.editNote(noteId, () => [{ from: 4, to: 4, insert: 's' }]),
  ]);
  expect(Math.min(editTime, reactionTime, updateTime)).toBeGreaterThanOrEqual(pauseEndTime);
  expect([sharedNotes.getNote(noteId).bodyMarkdown, favorites.listFavorites()]).toEqual(['Tents', []]);
});

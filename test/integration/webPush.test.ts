// The push functions against a mock push service. They run in this process, since the emulator has no VAPID keys.
import {
  createAccount,
  createContactPair,
  createGroup,
  database,
  readDocument,
  seedMessage,
} from '../support/accounts';
import { createDeviceSession } from '../../functions/src/auth/deviceSessions';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import {
  sendCallPush,
  sendEditPush,
  sendJoinRequestPush,
  sendMessagePush,
  sendRequestPush,
} from '../../functions/src/push/pushEvents';
import { loadPushAgent, MAX_SOCKET_COUNT, postPayload } from '../../functions/src/push/webPush';
import spanish from '../../src/i18n/locales/es/strings';
import { buildImageAttachment } from '../support/attachmentFixture';
import { createInvitationToken, joinWithToken } from '../support/invitations';
import { startPushServer } from '../support/pushServer';
import { sendCallRequest } from '../support/calls';
import { randomUUID } from 'node:crypto';

// Node loads these ES modules itself, so the test runs them untransformed.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
for (const name of ['web-push', 'request-filtering-agent'])
  jest.doMock(name, () => requireWithNode(name), { virtual: true });

let server;
const vapidKeys = requireWithNode('web-push').generateVAPIDKeys();

beforeEach(async () => {
  server = await startPushServer();
  Object.assign(process.env, { VAPID_PUBLIC_KEY: vapidKeys.publicKey, VAPID_PRIVATE_KEY: vapidKeys.privateKey });
});

afterEach(() => {
  process.env.VAPID_PUBLIC_KEY = '';
  server.closeServer();
});

async function subscribeDevice(account, preferences = {}) {
  const { deviceId } = (await createDeviceSession(account.email, { name: 'Laptop', platform: 'desktop' })).session;
  const registration = { token: JSON.stringify(server.subscription), language: 'en', showsPreviews: true };
  await database.doc(`devices/${deviceId}`).update({ pushToken: JSON.stringify({ ...registration, ...preferences }) });
  return deviceId;
}

const takePayloads = () =>
  Object.fromEntries(server.requests.splice(0).map(({ payload }) => [payload.deviceId, payload]));

test('encrypts a message for each device in its own format, updates it after an edit and dismisses it after a recall', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  const [previewDeviceId, privateDeviceId] = await Promise.all([
    subscribeDevice(bob),
    subscribeDevice(bob, { language: 'es', showsPreviews: false }),
    subscribeDevice(alice),
    subscribeDevice(carol),
    database.doc(`users/${carol.id}/conversationStates/${groupId}`).set({ muted: true }),
  ]);
  const messageId = await seedMessage(groupId, alice, 'Summit at 9 ⛰️');
  await sendMessagePush(groupId, messageId, server.agent);

  const { headers } = server.requests[0];
  expect(headers.authorization).toMatch(new RegExp(`^vapid t=.+, k=${vapidKeys.publicKey}$`));
  expect(server.requests).toHaveLength(2);
  expect(takePayloads()).toMatchObject({
    [previewDeviceId]: { notification: { eventId: messageId, title: 'Hiking', body: 'Alice Moreau: Summit at 9 ⛰️' } },
    [privateDeviceId]: { notification: { title: 'Tern', body: spanish.notifications.newMessage } },
  });

  await database.doc(`users/${carol.id}/conversationStates/${groupId}`).set({ mutedUntil: Date.now() + 3_600_000 });
  await database.doc(`conversations/${groupId}/messages/${messageId}`).update({ body: 'Summit at 10' });
  await sendEditPush(groupId, messageId, server.agent);
  expect(server.requests.map((request) => request.headers.topic === headers.topic)).toEqual([false, false]);
  expect(takePayloads()[previewDeviceId]).toMatchObject({
    type: 'update',
    notification: { body: 'Alice Moreau: Summit at 10' },
  });

  await applyRecall(alice.id, groupId, messageId);
  await sendMessagePush(groupId, messageId, server.agent);
  expect(server.requests[0].headers.topic).toBe(headers.topic);
  expect(takePayloads()[previewDeviceId]).toEqual({ type: 'dismiss', eventId: messageId, deviceId: previewDeviceId });

  const earlierMessageId = await seedMessage(groupId, alice, 'Before Bob joined', { serverAt: new Date(1_000) });
  await sendMessagePush(groupId, earlierMessageId, server.agent);
  expect(server.requests).toEqual([]);
});

test('a recall request that is repeated long after the recall sends no dismissal', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await subscribeDevice(bob);
  const recallFields = { state: 'recalled', serverUpdatedAt: new Date(Date.now() - 600_000) };
  const messageId = await seedMessage(conversationId, alice, 'hi', recallFields);
  await applyRecall(alice.id, conversationId, messageId);
  await sendMessagePush(conversationId, messageId, server.agent);
  expect(server.requests).toEqual([]);
});

test('of the messages of one commit, pushes only those after the read marker', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await subscribeDevice(bob);
  const serverAt = new Date();
  await database
    .doc(`conversations/${conversationId}/members/${bob.id}`)
    .update({ lastReadAt: serverAt, lastReadSequence: 0 });
  for (const [clientSequence, body] of ['read', 'unread'].entries()) {
    const messageId = await seedMessage(conversationId, alice, body, { serverAt, clientSequence });
    await sendMessagePush(conversationId, messageId, server.agent);
  }
  expect(server.requests.map(({ payload }) => payload.notification.body)).toEqual(['unread']);
});

test('pushes a call until it stops ringing, and a contact request once', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await Promise.all([subscribeDevice(bob), subscribeDevice(alice)]);
  const link = await readDocument(`contactLinks/${conversationId}`);
  async function sendVersions(sendPush, versions) {
    for (const [index, after] of versions.entries())
      await sendPush({ before: versions[index - 1] ?? null, after }, server.agent);
  }
  const callId = randomUUID();
  const callVersions = [await sendCallRequest(alice, { action: 'start', callId, calleeId: bob.id })];
  for (const action of ['ring', 'join', 'renew', 'hangUp'])
    callVersions.push(await sendCallRequest(bob, { action, callId }));
  await sendVersions(sendCallPush, callVersions);
  await sendVersions(
    sendRequestPush,
    ['pending', 'pending', 'declined'].map((state) => ({ ...link, state })),
  );
  expect(server.requests).toMatchObject([
    { headers: { ttl: '45' }, payload: { notification: { title: 'Alice Moreau', body: 'Incoming voice call' } } },
    { payload: { type: 'dismiss', eventId: callId } },
    { payload: { notification: { title: 'Alice Moreau', body: 'New contact request' } } },
  ]);
});

test('names a sender and a caller by the recipient’s nickname, and pushes a join request to the owner', async () => {
  const [{ alice, bob, carol, groupId, directId }, dana] = await Promise.all([createGroup(), createAccount('Dana')]);
  await joinWithToken(dana, await createInvitationToken(alice, groupId, { requiresApproval: true }));
  const [aliceDeviceId, bobDeviceId, carolDeviceId] = await Promise.all(
    [alice, bob, carol].map((account) => subscribeDevice(account)),
  );
  await database.doc(`users/${bob.id}/conversationStates/${directId}`).set({ nickname: 'Ali' }, { merge: true });

  await sendMessagePush(groupId, await seedMessage(groupId, alice, 'hi'), server.agent);
  expect(takePayloads()).toMatchObject({
    [bobDeviceId]: { notification: { body: 'Ali: hi' } },
    [carolDeviceId]: { notification: { body: 'Alice Moreau: hi' } },
  });
  await sendCallPush(
    { before: null, after: await sendCallRequest(alice, { action: 'start', calleeId: bob.id }) },
    server.agent,
  );
  expect(takePayloads()[bobDeviceId].notification.title).toBe('Ali');
  await sendJoinRequestPush(groupId, server.agent);
  expect(server.requests).toMatchObject([
    { payload: { deviceId: aliceDeviceId, notification: { title: 'Hiking', body: '1 person wants to join' } } },
  ]);
});

test('pushes a group call only to the members whom it rings', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  await Promise.all([alice, bob, carol].map((account) => subscribeDevice(account)));
  const call = await sendCallRequest(alice, { action: 'startInGroup', conversationId: groupId, calleeIds: [bob.id] });
  const joinedCall = await sendCallRequest(carol, { action: 'join', callId: call.id });
  await sendCallPush({ before: null, after: call }, server.agent);
  await sendCallPush({ before: call, after: joinedCall }, server.agent);
  expect(server.requests).toMatchObject([
    { payload: { notification: { title: 'Hiking', body: 'Incoming group call' } } },
  ]);
});

test('sends nothing without VAPID keys, keeps a subscription after a server error, and drops an expired one', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const deviceId = await subscribeDevice(bob);
  const messageId = await seedMessage(conversationId, alice, 'hi');
  async function sendAndReadToken(statusCode) {
    server.statusCode = statusCode;
    await sendMessagePush(conversationId, messageId, server.agent);
    return (await readDocument(`devices/${deviceId}`)).pushToken;
  }
  process.env.VAPID_PUBLIC_KEY = '';
  await sendAndReadToken(201);
  expect(server.connectionCount).toBe(0);
  process.env.VAPID_PUBLIC_KEY = vapidKeys.publicKey;
  expect(await sendAndReadToken(503)).not.toBeNull();
  expect(await sendAndReadToken(410)).toBeNull();
});

test('the default agent does not connect to the mock on loopback', async () => {
  for (const host of ['127.0.0.1', 'localhost']) {
    const subscription = { ...server.subscription, endpoint: `https://${host}:${server.port}/subscription` };
    await expect(postPayload(subscription, { type: 'dismiss', eventId: 'event', deviceId: 'device' })).rejects.toThrow(
      'private IP address',
    );
  }
  expect(server.connectionCount).toBe(0);
});

test('a fan-out shares a bounded pool of sockets, and repeats a request whose socket was closed', async () => {
  const agent = await loadPushAgent();
  const connection = jest.spyOn(agent, 'createConnection').mockImplementation(server.agent.createConnection);
  const postOnce = () => postPayload(server.subscription, { type: 'dismiss', eventId: 'event', deviceId: 'device' });
  try {
    await Promise.all(Array.from({ length: 100 }, postOnce));
    await postOnce();
    expect(server.connectionCount).toBeLessThanOrEqual(MAX_SOCKET_COUNT);
    server.resetCount = 1;
    await postOnce();
    expect(server.requests).toHaveLength(102);
  } finally {
    agent.destroy();
    connection.mockRestore();
  }
});

test('a push for Safari always has a notification to show', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  // `server.agent` connects to the mock, whatever the host.
  const token = JSON.stringify({ ...server.subscription, endpoint: 'https://mock.push.apple.com/subscription' });
  await subscribeDevice(bob, { token });
  const messageId = await seedMessage(conversationId, alice, 'Wrong chat');
  await sendMessagePush(conversationId, messageId, server.agent);
  await applyRecall(alice.id, conversationId, messageId);
  await sendMessagePush(conversationId, messageId, server.agent);
  expect(server.requests.map(({ payload }) => payload)).toMatchObject([
    { requiresNotification: true, notification: { body: 'Wrong chat' } },
    { type: 'dismiss', replacement: { conversationId, title: 'Tern', body: 'Message recalled' } },
  ]);
});

test('pushes only the first message of an album', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  await subscribeDevice(bob);
  const fields = { kind: 'image', albumId: randomUUID(), albumSize: 3 };
  for (const caption of ['The pier', undefined, undefined]) {
    const messageId = await seedMessage(conversationId, alice, caption, {
      ...fields,
      attachment: buildImageAttachment(alice.id),
    });
    await sendMessagePush(conversationId, messageId, server.agent);
  }
  expect(server.requests.map(({ payload }) => payload.notification.body)).toEqual(['Album of 3 · The pier']);
});

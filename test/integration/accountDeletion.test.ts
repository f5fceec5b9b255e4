import {
  createAccount,
  createContactPair,
  createGroup,
  database,
  readDocument,
  seedMessage,
} from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { buildNote, seedFavorite } from '../../dev/seed/favoriteRecords';
import { seedAccount } from '../../dev/seed/records';
import { closeAccount } from '../../functions/src/accountDeletion/accountClosure';
import { completeDeletions, purgeAccount } from '../../functions/src/accountDeletion/accountPurge';
import { createDeviceSession, getEmailIndexPath } from '../../functions/src/auth/deviceSessions';
import { issueSignInCode } from '../../functions/src/auth/signInCodes';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { createSessionController } from '../../src/services/auth/sessionController';
import { deleteAccountContract, requestDeletionCodeContract } from '../../src/domain/account/accountCallables';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createNodeBackend, startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { sendCallRequest } from '../support/calls';

afterEach(() => {
  jest.restoreAllMocks();
  return stopAllDevices();
});

async function issueCode({ email }, purpose = 'deletion') {
  let issuedCode;
  await issueSignInCode({ email, purpose }, async (code) => void (issuedCode = code));
  return issuedCode;
}
const closeWithCode = async (account) => closeAccount(account.id, account.email, await issueCode(account));

/**
 * A device whose only listener is that of its session; the browser test covers the others. Over gRPC, denied listeners
 * make the emulator fail commits and leave sockets open.
 */
async function signInWithoutSync({ email }) {
  const adapters = { ...createFakeAdapters(), backend: createNodeBackend() };
  const session = createSessionController(adapters);
  await session.completeSignIn(await createDeviceSession(email, await adapters.describeDevice()));
  const { client } = session.store.getState();
  jest.spyOn(client, 'startSync').mockReturnValue(undefined);
  return { adapters, session, client };
}

async function listExistingPaths(paths) {
  const snapshots = await database.getAll(...paths.map((path) => database.doc(path)));
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

test('refuses a sign-in code, a wrong code, another account’s code and a direct write', async () => {
  const { alice, bob } = await createContactPair();
  const { client } = await startDevice(alice);
  const expectRefusal = (request, reason) =>
    expect(client.callFunction(deleteAccountContract, request)).rejects.toMatchObject({ reason });

  await expectRefusal({ email: alice.email, code: await issueCode(alice, 'signIn') }, 'auth.errors.codeExpired');
  const wrongCode = (await issueCode(alice)) === '000000' ? '000001' : '000000';
  await expectRefusal({ email: alice.email, code: wrongCode }, 'auth.errors.codeWrong');
  await expectRefusal({ email: bob.email, code: await issueCode(bob) }, 'common.errors.invalidRequest');
  await expect(
    client.callFunction(requestDeletionCodeContract, { email: bob.email, language: 'en' }),
  ).rejects.toMatchObject({ reason: 'common.errors.invalidRequest' });
  const path = `accountDeletions/${alice.id}`;
  const denial = { code: 'permission-denied' };
  await expect(client.backend.getDocument(path)).rejects.toMatchObject(denial);
  await expect(client.backend.commitWrites([{ path, fields: { avatarKey: null } }])).rejects.toMatchObject(denial);

  await purgeAccount(alice.id, jest.fn());
  const userPaths = [`users/${alice.id}`, `users/${bob.id}`];
  expect(await listExistingPaths(userPaths)).toEqual(userPaths);
});

test('deletes the account’s data, signs out its devices, transfers its group and keeps contacts’ chats', async () => {
  const [{ alice, bob, carol, groupId, directId }, requester] = await Promise.all([createGroup(), createAccount()]);
  const formerGroupId = randomUUID();
  await applyGroupChange(alice.id, formerGroupId, { action: 'create', title: 'Old', userIds: [bob.id, carol.id] });
  await applyGroupChange(alice.id, formerGroupId, { action: 'leave' });
  await applyContactAction(requester.id, alice.id, 'request');
  const messageId = await seedMessage(directId, alice, 'Goodbye');
  const reactionsPath = `conversations/${directId}/messages/${messageId}/reactions`;
  const seededDocuments = {
    [`${reactionsPath}/${alice.id}`]: { userId: alice.id, emoji: '👍' },
    [`conversations/${directId}/typingStates/${alice.id}`]: {},
    [`conversations/${groupId}/typingStates/${alice.id}`]: {},
    [`users/${alice.id}/hiddenMessages/${messageId}`]: { conversationId: directId },
    [`calls/${randomUUID()}`]: { participantIds: [alice.id, bob.id], state: 'ended' },
  };
  await Promise.all(Object.entries(seededDocuments).map(([path, fields]) => database.doc(path).set(fields)));
  await database.doc(`${reactionsPath}/${bob.id}`).set({ userId: bob.id, emoji: '👍' });
  const [aliceNoteId, bobNoteId] = await Promise.all(
    [alice, bob].map(({ id }) => seedFavorite(id, buildNote({ title: 'Note', bodyMarkdown: '' }))),
  );
  const [bobDevice, ...aliceDevices] = await Promise.all([startDevice(bob), ...[alice, alice].map(signInWithoutSync)]);
  const deletedPaths = [
    ...Object.keys(seededDocuments),
    ...aliceDevices.flatMap(({ client }) => [`devices/${client.deviceId}`, `deviceSessions/${client.deviceId}`]),
    ...[directId, groupId].map((id) => `conversations/${id}/members/${alice.id}`),
    `users/${alice.id}`,
    `users/${alice.id}/conversationStates/${groupId}`,
    `favorites/${aliceNoteId}`,
    `handleIndex/@${alice.handle}`,
    getEmailIndexPath(alice.email),
  ];
  expect(await listExistingPaths(deletedPaths)).toEqual(deletedPaths);

  await aliceDevices[0].client.callFunction(deleteAccountContract, {
    email: alice.email,
    code: await issueCode(alice),
  });
  await waitUntil(async () => expect(await listExistingPaths(deletedPaths)).toEqual([]));
  for (const device of aliceDevices) {
    await device.session.connectClient();
    await waitUntil(() => expect(device.session.store.getState().status).toBe('signedOut'));
    expect((await device.adapters.keyValueStore.getKeys()).join()).not.toContain(alice.id);
  }
  const retainedPaths = [`favorites/${bobNoteId}`, `${reactionsPath}/${bob.id}`];
  expect(await listExistingPaths(retainedPaths)).toEqual(retainedPaths);
  expect(await readDocument(`conversations/${groupId}`)).toMatchObject({
    ownerId: bob.id,
    memberIds: [bob.id, carol.id],
  });
  for (const path of [
    ...[groupId, formerGroupId].map((id) => `conversations/${id}/rosters/current`),
    ...[bob, requester].map(({ id }) => `contactLinks/${getContactLinkId(alice.id, id)}`),
  ]) {
    const expectedProfile = { displayName: 'Deleted account', handle: '', avatarKey: null };
    expect(await readDocument(path)).toMatchObject({ profiles: { [alice.id]: expectedProfile } });
  }

  const getMessages = bobDevice.openConversation(directId);
  await waitUntil(() =>
    expect(bobDevice.getChat(directId)).toMatchObject({ title: 'Deleted account', isListed: true }),
  );
  await waitUntil(() => expect(getMessages()).toMatchObject([{ body: 'Goodbye' }]));
  const { sendText } = bobDevice.client.messaging;
  const { id } = sendText(directId, 'Hello?');
  await waitUntil(() => expect(bobDevice.listUnsentMessages()).toMatchObject([{ id, failure: 'rejected' }]));

  const newAccount = await seedAccount({ email: alice.email, handle: alice.handle, displayName: 'New Alice' });
  await purgeAccount(alice.id, jest.fn());
  expect(newAccount.id).not.toBe(alice.id);
  expect(await readDocument(`handleIndex/@${alice.handle}`)).toMatchObject({ userId: newAccount.id });
});

test('the scheduled run completes an interrupted purge and repeats no system message', async () => {
  const { alice, bob, groupId } = await createGroup();
  const avatarKey = `${alice.id}/${randomUUID()}`;
  const deletionPath = `accountDeletions/${alice.id}`;
  await database.doc(`users/${alice.id}`).update({ avatarKey });
  await closeWithCode(alice);
  await database.doc(deletionPath).update({ closedAt: Timestamp.fromMillis(0) });
  const deleteObject = jest.fn().mockRejectedValueOnce(new Error('The bucket is unreachable'));
  jest.spyOn(database, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));

  for (const expectedCallCount of [0, 1]) {
    await expect(completeDeletions(deleteObject, Date.now())).rejects.toThrow('purgeAccount failed for 1 of 1');
    expect(deleteObject).toHaveBeenCalledTimes(expectedCallCount);
  }
  await completeDeletions(deleteObject, Date.now());
  expect(deleteObject.mock.calls).toEqual([[avatarKey], [avatarKey]]);
  expect(await readDocument(deletionPath)).toBeNull();
  expect(await readDocument(`conversations/${groupId}/members/${bob.id}`)).toMatchObject({ role: 'owner' });
  const { docs } = await database.collection(`conversations/${groupId}/messages`).get();
  expect(docs.map((message) => message.get('systemEvent.type')).sort()).toEqual(['created', 'left', 'ownerChanged']);
});

test('a direct chat and its live call are deleted with the second user', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const conversationPath = `conversations/${conversationId}`;
  const messagePath = `${conversationPath}/messages/${await seedMessage(conversationId, alice, 'Hello')}`;
  const { id: callId } = await sendCallRequest(alice, { action: 'start', calleeId: bob.id });
  await sendCallRequest(bob, { action: 'join', callId });
  await Promise.all([alice, bob].map(closeWithCode));
  const callPaths = [`calls/${callId}`, `callLeases/${alice.id}`, `callLeases/${bob.id}`];
  const paths = [`contactLinks/${conversationId}`, conversationPath, messagePath, ...callPaths];
  await waitUntil(async () => expect(await listExistingPaths(paths)).toEqual([]));
});

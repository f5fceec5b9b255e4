import { createAccount, createGroup, database, readDocument, seedMessage } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { seedSharedNote } from '../../dev/seed/sharedNoteRecords';
import { purgeAccount } from '../../functions/src/accountDeletion/accountPurge';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { applyInvitationAction } from '../../functions/src/invitations/invitationAccess';
import { applyInvitationChange } from '../../functions/src/invitations/invitationManagement';
import { isObjectReferenced } from '../../functions/src/media/objectPolicy';
import { storeReport } from '../../functions/src/reports/reportDocuments';
import { updateGroupContract } from '../../src/domain/conversation/groupCallables';
import { openInvitationContract, updateInvitationContract } from '../../src/domain/invitation/invitationCallables';
import { createInvitationToken, joinWithToken, viewInvitation } from '../support/invitations';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const readGroup = (groupId) => readDocument(`conversations/${groupId}`);
const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });
const INVALID_LINK = 'invitations.errors.invalidLink';

test('a non-contact joins once, and gets the roster, the shared notes and only later messages', async () => {
  const [{ alice, groupId }, dana] = await Promise.all([createGroup(), createAccount('Dana')]);
  const noteId = await seedSharedNote(groupId, alice, { title: 'Packing', bodyMarkdown: '- [ ] Tent' });
  const token = await createInvitationToken(alice, groupId);
  expect(token).toMatch(/^[0-9a-f]{32}$/);
  const device = await startDevice(dana);
  const { callFunction } = device.client;
  await expectRefusal(
    callFunction(updateGroupContract, { conversationId: groupId, change: { action: 'admit', userId: dana.id } }),
    'common.errors.invalidRequest',
  );
  expect(await callFunction(openInvitationContract, { token, action: 'view' })).toEqual({
    kind: 'group',
    conversationId: groupId,
    title: 'Hiking',
    description: '',
    photoKey: null,
    memberCount: 3,
    status: 'open',
  });
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++)
    expect(await callFunction(openInvitationContract, { token, action: 'join' })).toMatchObject({
      status: 'member',
      memberCount: 4,
    });
  await seedMessage(groupId, alice, 'Welcome');

  const getMessages = device.openConversation(groupId);
  await waitUntil(() =>
    expect(getMessages()).toMatchObject([
      { senderId: dana.id, systemEvent: { type: 'added', targetIds: [dana.id] } },
      { body: 'Welcome' },
    ]),
  );
  await waitUntil(() => expect(Object.keys(device.getChat(groupId).profiles)).toHaveLength(4));
  await waitUntil(async () => expect((await readDocument(`sharedNotes/${noteId}`)).memberIds).toContain(dana.id));
  await expectRefusal(
    callFunction(updateInvitationContract, { conversationId: groupId, change: { action: 'read' } }),
    'groups.errors.notOwner',
  );
});

test('a reset, disabled or unknown link is refused', async () => {
  const [{ alice, groupId }, dana] = await Promise.all([createGroup(), createAccount()]);
  for (const targetId of [groupId, null]) {
    const oldToken = await createInvitationToken(alice, targetId);
    expect(await createInvitationToken(alice, targetId)).toBe(oldToken);
    const { token } = await applyInvitationChange(alice.id, targetId, { action: 'reset' });
    await expectRefusal(joinWithToken(dana, oldToken), INVALID_LINK);
    expect(await viewInvitation(dana, token)).toMatchObject(
      targetId ? { status: 'open' } : { profile: { id: alice.id } },
    );
    await applyInvitationChange(alice.id, targetId, { action: 'disable' });
    await expectRefusal(joinWithToken(dana, token), INVALID_LINK);
  }
  await expectRefusal(viewInvitation(dana, ''), INVALID_LINK);
});

test('a member who left can return with the link, and a removed one only through the owner', async () => {
  const [{ alice, bob, groupId }, dana] = await Promise.all([createGroup(), createAccount()]);
  await joinWithToken(dana, await createInvitationToken(alice, groupId));
  await applyGroupChange(alice.id, groupId, { action: 'remove', userId: bob.id });
  await applyGroupChange(bob.id, groupId, { action: 'leave' });
  const { token } = await applyInvitationChange(alice.id, groupId, { action: 'reset' });
  expect(await joinWithToken(bob, token)).toMatchObject({ status: 'removed' });
  expect((await readGroup(groupId)).memberIds).not.toContain(bob.id);

  await applyGroupChange(alice.id, groupId, { action: 'add', userIds: [bob.id] });
  await applyGroupChange(bob.id, groupId, { action: 'leave' });
  expect(await joinWithToken(bob, token)).toMatchObject({ status: 'member' });

  for (const { id } of [bob, dana]) await applyGroupChange(id, groupId, { action: 'leave' });
  expect(await joinWithToken(dana, token)).toMatchObject({ status: 'requested', memberCount: 2 });
});

test('of three concurrent joins at 199 members, one succeeds', async () => {
  const [{ alice, groupId }, ...invitees] = await Promise.all([
    createGroup(),
    createAccount(),
    createAccount(),
    createAccount(),
  ]);
  const memberIds = FieldValue.arrayUnion(...Array.from({ length: 196 }, () => randomUUID()));
  await database.doc(`conversations/${groupId}`).update({ memberIds });
  const token = await createInvitationToken(alice, groupId);
  const previews = await Promise.all(invitees.map((invitee) => joinWithToken(invitee, token)));
  expect(previews.map(({ status }) => status).sort()).toEqual(['full', 'full', 'member']);
  expect((await readGroup(groupId)).memberIds).toHaveLength(200);
});

test('with approval, only a current request that the owner approves leads to membership', async () => {
  const [{ alice, bob, groupId }, dana, erin, frank] = await Promise.all([
    createGroup(),
    ...['Dana', 'Erin', 'Frank'].map((name) => createAccount(name)),
  ]);
  const token = await createInvitationToken(alice, groupId, { requiresApproval: true });
  const answerRequest = (owner, action, { id }) => applyInvitationChange(owner.id, groupId, { action, userId: id });
  for (const invitee of [dana, dana, erin, frank])
    expect(await joinWithToken(invitee, token)).toMatchObject({ status: 'requested' });
  expect(await readGroup(groupId)).toMatchObject({ joinRequestCount: 3, memberIds: { length: 3 } });
  expect(await readDocument(`users/${alice.id}/conversationStates/${groupId}`)).toMatchObject({ isMarkedUnread: true });

  expect(await applyInvitationAction(frank.id, token, 'withdraw')).toMatchObject({ status: 'needsApproval' });
  await expectRefusal(answerRequest(alice, 'approve', frank), 'contacts.errors.requestGone');
  await expectRefusal(answerRequest(bob, 'approve', dana), 'groups.errors.notOwner');
  expect((await answerRequest(alice, 'decline', erin)).requesters).toMatchObject([{ displayName: 'Dana' }]);
  await answerRequest(alice, 'approve', dana);
  const group = await readGroup(groupId);
  expect([group.joinRequestCount, group.memberIds.slice(3)]).toEqual([0, [dana.id]]);
});

test('only the owner sets the photo and description, and a handover moves every right', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  const photoKey = `${alice.id}/${randomUUID()}`;
  const changeGroup = ({ id }, change) => applyGroupChange(id, groupId, change);
  await expectRefusal(changeGroup(bob, { action: 'setDescription', description: 'Mine' }), 'groups.errors.notOwner');
  await expectRefusal(
    changeGroup(alice, { action: 'setPhoto', photoKey: `${bob.id}/${randomUUID()}` }),
    'media.errors.notOwner',
  );
  await expectRefusal(changeGroup(alice, { action: 'transfer', userId: randomUUID() }), 'groups.errors.memberMissing');
  await changeGroup(alice, { action: 'setPhoto', photoKey });
  await changeGroup(alice, { action: 'setDescription', description: 'Saturdays' });
  await changeGroup(alice, { action: 'transfer', userId: carol.id });
  expect(await readGroup(groupId)).toMatchObject({ ownerId: carol.id, photoKey, description: 'Saturdays' });
  expect(await isObjectReferenced(photoKey)).toBe(true);
  const owners = await database.collection(`conversations/${groupId}/members`).where('role', '==', 'owner').get();
  expect(owners.docs.map(({ id }) => id)).toEqual([carol.id]);
  await expectRefusal(createInvitationToken(alice, groupId), 'groups.errors.notOwner');

  await changeGroup(carol, { action: 'setPhoto', photoKey: null });
  expect(await isObjectReferenced(photoKey)).toBe(false);
  await createInvitationToken(carol, groupId);
  for (const member of [carol, alice, bob]) await changeGroup(member, { action: 'leave' });
  await waitUntil(async () => expect(await readDocument(`invitations/group_${groupId}`)).toBeNull());
});

test('a nickname that is set offline reaches the user’s other device, in every chat, and no other user', async () => {
  const { alice, bob, groupId, directId } = await createGroup();
  const [device, secondDevice, bobDevice] = await Promise.all(
    [alice, alice, bob].map((account) => startDevice(account)),
  );
  const getNames = ({ getChat }) => [directId, groupId].map((id) => getChat(id).profiles[bob.id].displayName);
  device.setOnline(false);
  device.client.messaging.nicknames.setNickname(bob.id, 'Dad');
  await waitUntil(() =>
    expect(device.getChat(directId)).toMatchObject({ title: 'Dad', peer: { publicName: 'Bob Tanaka' } }),
  );
  device.setOnline(true);
  await waitUntil(() => expect(getNames(secondDevice)).toEqual(['Dad', 'Dad']));
  await waitUntil(() => expect(getNames(bobDevice)).toEqual(['Bob Tanaka', 'Bob Tanaka']));
  secondDevice.client.messaging.nicknames.setNickname(bob.id, '');
  await waitUntil(() => expect(getNames(device)).toEqual(['Bob Tanaka', 'Bob Tanaka']));
});

test('account deletion removes the personal link, join requests and reports', async () => {
  const [{ alice, groupId }, dana] = await Promise.all([createGroup(), createAccount()]);
  await createInvitationToken(dana);
  await joinWithToken(dana, await createInvitationToken(alice, groupId, { requiresApproval: true }));
  const reportId = randomUUID();
  await storeReport(dana.id, { reportId, subject: { kind: 'user', userId: alice.id }, reason: 'spam', comment: '' });
  await database.doc(`accountDeletions/${dana.id}`).set({ avatarKey: null, closedAt: new Date() });
  await purgeAccount(dana.id, jest.fn());
  for (const path of [`invitations/user_${dana.id}`, `reports/${reportId}`])
    expect(await readDocument(path)).toBeNull();
  expect(await readDocument(`invitations/group_${groupId}`)).toMatchObject({ requesterIds: [] });
  expect(await readGroup(groupId)).toMatchObject({ joinRequestCount: 0 });
});

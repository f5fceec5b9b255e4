import { createAccount, createGroup, database, readDocument, seedContactLink, seedMessage } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const readGroup = (groupId) => readDocument(`conversations/${groupId}`);

async function seedContacts(owner, contactCount) {
  const batch = database.batch();
  const userIds = Array.from({ length: contactCount }, () => randomUUID());
  for (const id of userIds) {
    batch.set(database.doc(`contactLinks/${getContactLinkId(owner.id, id)}`), {
      state: 'accepted',
      profiles: { [id]: { id, handle: 'member', displayName: 'Member', avatarKey: null } },
    });
  }
  await batch.commit();
  return userIds;
}

/** The update time of every document that belongs to the group or to its members' views of it. */
async function readUpdateTimes(groupId) {
  const reference = database.doc(`conversations/${groupId}`);
  const conversation = await reference.get();
  const children = await Promise.all((await reference.listCollections()).map((collection) => collection.get()));
  const states = await database.getAll(
    ...conversation.get('memberIds').map((id) => database.doc(`users/${id}/conversationStates/${groupId}`)),
  );
  return new Map(
    [conversation, ...children.flatMap(({ docs }) => docs), ...states].map(({ ref, updateTime }) => [
      ref.path,
      updateTime.valueOf(),
    ]),
  );
}

test('a repeated create request makes one group, with members in the order picked', async () => {
  const { alice, bob, carol } = await createGroup();
  const { messaging } = (await startDevice(alice)).client;
  const groupId = randomUUID();
  const change = { action: 'create', title: ' Trip ', userIds: [carol.id, bob.id] };
  await Promise.all([messaging.updateGroup(groupId, change), messaging.updateGroup(groupId, change)]);
  expect(await readGroup(groupId)).toMatchObject({
    title: 'Trip',
    ownerId: alice.id,
    memberIds: [alice.id, carol.id, bob.id],
  });
  expect((await database.collection(`conversations/${groupId}/messages`).get()).size).toBe(1);
});

test('every refusal names its cause and changes nothing', async () => {
  const [{ alice, bob, carol, groupId }, nonContact] = await Promise.all([createGroup(), createAccount()]);
  const [owner, member, nonMember] = await Promise.all([alice, bob, nonContact].map((account) => startDevice(account)));
  const expectedUpdateTimes = await readUpdateTimes(groupId);
  const newGroupId = randomUUID();
  const cases = [
    [owner, groupId, { action: 'remove', userId: carol.id }, 'groups.errors.tooFew'],
    [owner, groupId, { action: 'add', userIds: [nonContact.id] }, 'groups.errors.notContact'],
    [owner, groupId, { action: 'rename', title: 'x'.repeat(31) }, 'common.errors.invalidRequest'],
    [owner, newGroupId, { action: 'create', title: 'Pair', userIds: [bob.id, bob.id] }, 'groups.errors.tooFew'],
    [member, groupId, { action: 'rename', title: 'Other' }, 'groups.errors.notOwner'],
    [member, groupId, { action: 'remove', userId: alice.id }, 'groups.errors.notOwner'],
    [nonMember, groupId, { action: 'create', title: 'Other', userIds: [alice.id, bob.id] }, 'groups.errors.notMember'],
  ];
  for (const [device, conversationId, change, reason] of cases) {
    await expect(device.client.messaging.updateGroup(conversationId, change)).rejects.toMatchObject({ reason });
  }
  // The trigger of the first system message may still update the conversation's preview.
  const updateTimes = await readUpdateTimes(groupId);
  for (const times of [updateTimes, expectedUpdateTimes]) times.delete(`conversations/${groupId}`);
  expect(updateTimes).toEqual(expectedUpdateTimes);
  expect(await readGroup(groupId)).toMatchObject({
    title: 'Hiking',
    ownerId: alice.id,
    memberIds: [alice.id, bob.id, carol.id],
  });
  expect(await readGroup(newGroupId)).toBeNull();
});

test('of two concurrent adds at 199 members, one succeeds', async () => {
  const { alice, groupId } = await createGroup();
  const [firstId, secondId, ...userIds] = await seedContacts(alice, 198);
  await applyGroupChange(alice.id, groupId, { action: 'add', userIds });
  const results = await Promise.allSettled(
    [firstId, secondId].map((id) => applyGroupChange(alice.id, groupId, { action: 'add', userIds: [id] })),
  );
  expect(results.flatMap((result) => result.reason?.message ?? [])).toEqual([
    'memberCount must be between 3 and 200, received 201',
  ]);
  expect((await readGroup(groupId)).memberIds).toHaveLength(200);
  expect((await database.collection(`conversations/${groupId}/members`).get()).size).toBe(200);
});

test('when the owner and the next owner leave at once, the remaining member owns the group', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  await Promise.all([alice, bob].map(({ id }) => applyGroupChange(id, groupId, { action: 'leave' })));
  expect(await readGroup(groupId)).toMatchObject({ ownerId: carol.id, memberIds: [carol.id] });
  expect(await readDocument(`conversations/${groupId}/members/${carol.id}`)).toMatchObject({ role: 'owner' });
});

test('an empty group is removed with its messages, and a repeated create request does not restore it', async () => {
  const { alice, bob, carol, groupId } = await createGroup();
  await seedMessage(groupId, bob, 'Last message');
  for (const { id } of [alice, bob, carol]) await applyGroupChange(id, groupId, { action: 'leave' });
  await expect(
    applyGroupChange(alice.id, groupId, { action: 'create', title: 'Hiking', userIds: [bob.id, carol.id] }),
  ).rejects.toMatchObject({ reason: 'groups.errors.notMember' });
  expect(await readGroup(groupId)).toBeNull();
  await waitUntil(async () => expect(await database.doc(`conversations/${groupId}`).listCollections()).toHaveLength(0));
});

test('a new member gets messages from joinedAt, and a removed member keeps a read-only copy', async () => {
  const [{ alice, bob, groupId }, dave] = await Promise.all([createGroup(), createAccount('Dave')]);
  await seedContactLink(alice, dave);
  const [bobDevice, daveDevice] = await Promise.all([startDevice(bob), startDevice(dave)]);
  const [getBobMessages, getDaveMessages] = [bobDevice, daveDevice].map((device) => device.openConversation(groupId));
  const getContents = (messages) => messages.map((message) => message.body ?? message.systemEvent.type);

  await seedMessage(groupId, alice, 'before');
  await applyGroupChange(alice.id, groupId, { action: 'add', userIds: [dave.id] });
  await waitUntil(() => expect(getContents(getBobMessages())).toEqual(['created', 'before', 'added']));
  await applyGroupChange(alice.id, groupId, { action: 'remove', userId: bob.id });
  await waitUntil(() => expect(bobDevice.getChat(groupId)).toMatchObject({ isMember: false, isListed: true }));
  await seedMessage(groupId, alice, 'after');

  await waitUntil(() => expect(getContents(getDaveMessages())).toEqual(['added', 'removed', 'after']));
  await bobDevice.restartApp();
  const storedMessages = await bobDevice.client.messaging.repository.readStoredMessages(groupId);
  expect(storedMessages.flatMap(({ body }) => body ?? [])).toEqual(['before']);
});

test.each([3, 200])('one message costs two writes in a group of %i members', async (memberCount) => {
  const { alice, groupId } = await createGroup();
  await applyGroupChange(alice.id, groupId, { action: 'add', userIds: await seedContacts(alice, memberCount - 3) });
  const device = await startDevice(alice);
  const previousTimes = await readUpdateTimes(groupId);
  const { id } = device.client.messaging.sendText(groupId, 'Hello');
  await waitUntil(async () => expect((await readGroup(groupId)).lastMessage.id).toBe(id));
  const writtenPaths = [...(await readUpdateTimes(groupId))]
    .filter(([path, time]) => previousTimes.get(path) !== time)
    .map(([path]) => path);
  expect(writtenPaths).toEqual([`conversations/${groupId}`, `conversations/${groupId}/messages/${id}`]);
});

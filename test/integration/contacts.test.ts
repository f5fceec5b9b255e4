import { createAccount, createGroup, database, readDocument } from '../support/accounts';
import { Timestamp } from 'firebase-admin/firestore';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

test('finds a handle as people type it, and crossed requests become accepted', async () => {
  const [alice, bob] = await Promise.all([createAccount(), createAccount('Bob')]);
  const [aliceDevice, bobDevice] = await Promise.all([startDevice(alice), startDevice(bob)]);
  expect(await aliceDevice.client.contacts.findUser(` ＠${bob.handle.toUpperCase()} `)).toEqual({
    id: bob.id,
    handle: bob.handle,
    displayName: 'Bob',
    avatarKey: null,
  });
  expect(await aliceDevice.client.contacts.findUser(bob.handle.slice(0, -1))).toBeNull();
  await Promise.all([
    aliceDevice.client.contacts.updateLink(bob.id, 'request'),
    bobDevice.client.contacts.updateLink(alice.id, 'request'),
  ]);
  expect(await readDocument(`contactLinks/${getContactLinkId(alice.id, bob.id)}`)).toMatchObject({ state: 'accepted' });
});

test('searches and requests are rate-limited', async () => {
  const [alice, bob] = await Promise.all([createAccount(), createAccount()]);
  const { contacts } = (await startDevice(alice)).client;
  const expiresAt = Timestamp.fromMillis(Date.now() + 600_000);
  await database.doc(`rateLimits/findUser_${alice.id}`).set({ count: 199, expiresAt });
  await database.doc(`rateLimits/contactRequest_${alice.id}`).set({ count: 50, expiresAt });
  expect(await contacts.findUser(bob.handle)).toMatchObject({ id: bob.id });
  await expect(contacts.findUser(bob.handle)).rejects.toMatchObject({ reason: 'common.errors.rateLimited' });
  await expect(contacts.updateLink(bob.id, 'request')).rejects.toMatchObject({ reason: 'common.errors.rateLimited' });
});

test('a block stops delivery both ways but not in groups, and an unblock resends nothing', async () => {
  const { alice, bob, groupId, directId } = await createGroup();
  const devices = await Promise.all([startDevice(alice), startDevice(bob)]);
  const [getDirectMessages, getGroupMessages] = [directId, groupId].map((id) => devices[0].openConversation(id));
  await devices[0].client.contacts.updateLink(bob.id, 'block');
  await devices[1].client.contacts.updateLink(alice.id, 'unblock');
  for (const { client } of devices) {
    const { id } = client.messaging.sendText(directId, 'blocked');
    await waitUntil(() =>
      expect(client.messaging.repository.listUnsentMessages()).toMatchObject([{ id, failure: 'rejected' }]),
    );
  }
  devices[1].client.messaging.sendText(groupId, 'in the group');
  await waitUntil(() => expect(getGroupMessages().at(-1).body).toBe('in the group'));

  await devices[0].client.contacts.updateLink(bob.id, 'unblock');
  await devices[1].restartApp();
  devices[1].client.messaging.sendText(directId, 'unblocked');
  await waitUntil(() => expect(getDirectMessages().map(({ body }) => body)).toEqual(['unblocked']));
});

test('a new name reaches contacts and group members without a restart', async () => {
  const { alice, bob, groupId, directId } = await createGroup();
  const [aliceDevice, bobDevice] = await Promise.all([startDevice(alice), startDevice(bob)]);
  aliceDevice.client.profile.updateProfile({ displayName: 'Alicia' });
  await waitUntil(() => expect(bobDevice.getChat(directId).title).toBe('Alicia'));
  await waitUntil(() => expect(bobDevice.getChat(groupId).profiles[alice.id].displayName).toBe('Alicia'));
});

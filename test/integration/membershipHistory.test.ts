import { createAccount, createGroup, database, readDocument, seedContactLink, seedMessage } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { aggregateReaction } from '../../functions/src/messaging/reactionAggregate';
import { SERVER_TIME } from '../../functions/src/common/database';
import {
  readFormerMessagesContract,
  restoreMembershipPeriodsContract,
} from '../../src/domain/conversation/historyCallables';
import { getDeliveryState, MAX_KEY, MIN_KEY } from '../../src/domain/message/keyRanges';
import { getReactionPath } from '../../src/domain/message/reactions';
import { createTranslator } from '../../src/i18n/translator';
import { buildExportArchive } from '../../src/services/export/accountExport';
import { readExport } from '../support/archives';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const listContents = (messages) =>
  messages.map((message) => message.body ?? message.systemEvent?.type ?? message.state);

async function createGroupOfFour() {
  const [group, dave] = await Promise.all([createGroup(), createAccount('Dave')]);
  const { alice, groupId } = group;
  await seedContactLink(alice, dave);
  const addMember = ({ id }) => applyGroupChange(alice.id, groupId, { action: 'add', userIds: [id] });
  const leaveGroup = ({ id }) => applyGroupChange(id, groupId, { action: 'leave' });
  return { ...group, dave, addMember, leaveGroup, postMessage: (body) => seedMessage(groupId, alice, body) };
}

test('every device of a user shows the messages of each of their periods, and no others', async () => {
  const { bob, groupId, addMember, leaveGroup, postMessage } = await createGroupOfFour();
  const device = await startDevice(bob);
  const getMessages = device.openConversation(groupId);
  await postMessage('first period');
  await waitUntil(() => expect(getMessages()).toHaveLength(2));
  await leaveGroup(bob);
  const absenceId = await postMessage('during the absence');
  await addMember(bob);
  const secondPeriodId = await postMessage('second period');
  const expectedContents = ['created', 'first period', 'left', 'added', 'second period'];
  await waitUntil(() => expect(listContents(getMessages())).toEqual(expectedContents));

  await leaveGroup(bob);
  await postMessage('afterwards');
  const newDevice = await startDevice(bob);
  await waitUntil(() =>
    expect(newDevice.getChat(groupId)).toMatchObject({ title: 'Hiking', isListed: true, isMember: false }),
  );
  const { client } = newDevice;
  const archive = await buildExportArchive(client, { t: createTranslator().t, signal: client.signal, onProgress() {} });
  expect((await readExport(client, archive))['chats/Hiking.txt'].match(/Alice Moreau: .*/g)).toEqual([
    'Alice Moreau: first period',
    'Alice Moreau: second period',
  ]);
  expect(await client.messaging.repository.getMessage(groupId, secondPeriodId)).toMatchObject({
    body: 'second period',
  });
  expect(await client.messaging.repository.getMessage(groupId, absenceId)).toBeNull();
  expect(listContents(await newDevice.scrollThroughHistory(groupId))).toEqual([...expectedContents, 'left']);
});

test.each(['before', 'after'])(
  'a recall %s a removal clears the text from the former member’s device',
  async (order) => {
    const { alice, bob, dave, groupId, addMember, postMessage } = await createGroupOfFour();
    await addMember(dave);
    const device = await startDevice(bob);
    const messageId = await postMessage('secret text');
    await waitUntil(() => expect(device.getChat(groupId).unreadCount).toBe(1));
    await device.stopApp();
    if (order === 'before') await applyRecall(alice.id, groupId, messageId);
    await applyGroupChange(alice.id, groupId, { action: 'remove', userId: bob.id });
    await device.restartApp();
    await waitUntil(() => expect(device.getChat(groupId).lastMessage.systemEvent.type).toBe('removed'));
    await applyRecall(alice.id, groupId, messageId);

    await waitUntil(() => expect(device.adapters.keyValueStore.dumpRows()).not.toContain('secret text'));
    expect(listContents(await device.scrollThroughHistory(groupId))).toEqual([
      'created',
      'added',
      'recalled',
      'removed',
    ]);
  },
);

test('the function serves a former member no later message or reaction, and a non-member nothing', async () => {
  const { alice, bob, carol, dave, groupId, leaveGroup, postMessage } = await createGroupOfFour();
  const messageId = await postMessage('earlier');
  async function addReaction({ id }) {
    await database
      .doc(getReactionPath(groupId, messageId, id))
      .set({ userId: id, emoji: '👍', serverUpdatedAt: SERVER_TIME });
    await aggregateReaction(groupId, messageId, id);
  }
  await addReaction(alice);
  await leaveGroup(bob);
  await addReaction(carol);
  await postMessage('later');
  const [formerMember, nonMember] = await Promise.all([startDevice(bob), startDevice(dave)]);
  const readMessages = ({ client }, selection) =>
    client.callFunction(readFormerMessagesContract, { conversationId: groupId, selection });
  const wholeHistory = { range: { start: MIN_KEY, end: MAX_KEY }, direction: 'newer', limit: 50 };

  const { documents } = await readMessages(formerMember, wholeHistory);
  expect([listContents(documents), documents[1].reactions]).toEqual([
    ['created', 'earlier', 'left'],
    { [alice.id]: '👍' },
  ]);
  await nonMember.client.callFunction(restoreMembershipPeriodsContract, { conversationId: groupId });
  await expect(readMessages(nonMember, wholeHistory)).rejects.toMatchObject({ reason: 'groups.errors.notMember' });
  expect(await readMessages(nonMember, { messageId })).toEqual({ documents: [], profiles: {} });
});

test('a device keeps its copy of a group that is removed after the user has left', async () => {
  const { alice, bob, carol, groupId, leaveGroup, postMessage } = await createGroupOfFour();
  await postMessage('only copy');
  await leaveGroup(bob);
  const device = await startDevice(bob);
  await waitUntil(() => expect(device.getChat(groupId).lastMessage).not.toBeNull());
  for (const member of [alice, carol]) await leaveGroup(member);
  await waitUntil(() => expect(device.getChat(groupId)).toMatchObject({ isRemovedGroup: true, isListed: true }));
  await device.restartApp();
  expect(listContents(await device.scrollThroughHistory(groupId))).toEqual(['created', 'only copy', 'left']);
});

test('a message is Read only through a member who was there to see it', async () => {
  const { alice, bob, dave, groupId, addMember, postMessage } = await createGroupOfFour();
  await postMessage('before Dave');
  await addMember(dave);
  await postMessage('after Dave');
  const [sender, earlyMember, lateMember] = await Promise.all(
    [alice, bob, dave].map((account) => startDevice(account)),
  );
  const messageWindow = sender.openWindow(groupId);
  const listTexts = () => messageWindow.getState().messages.filter(({ kind }) => kind === 'text');
  const listStates = () => listTexts().map((message) => getDeliveryState(message, messageWindow.getState().readRanges));
  await waitUntil(() => expect(listStates()).toEqual(['sent', 'sent']));
  for (const device of [sender, lateMember]) device.client.messaging.markMessageRead(listTexts()[1]);
  await waitUntil(() => expect(listStates()).toEqual(['sent', 'read']));
  earlyMember.client.messaging.markMessageRead(listTexts()[0]);
  await waitUntil(() => expect(listStates()).toEqual(['read', 'read']));
});

test('a repeated create request with another name and members is refused with a notice', async () => {
  const { alice, bob, carol, dave } = await createGroupOfFour();
  const groupId = randomUUID();
  await applyGroupChange(alice.id, groupId, { action: 'create', title: 'First', userIds: [bob.id, carol.id] });
  await expect(
    applyGroupChange(alice.id, groupId, { action: 'create', title: 'Second', userIds: [bob.id, dave.id] }),
  ).rejects.toMatchObject({ reason: 'groups.errors.alreadyCreated' });
  expect((await readDocument(`conversations/${groupId}`)).title).toBe('First');
});

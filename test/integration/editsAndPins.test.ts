import {
  createAccount,
  createContactPair,
  createGroup,
  readDocument,
  seedContactLink,
  seedMessage,
} from '../support/accounts';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { applyPinChange } from '../../functions/src/messaging/messagePins';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { buildImageAttachment } from '../support/attachmentFixture';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

const readMessage = (conversationId, id) => readDocument(`conversations/${conversationId}/messages/${id}`);
const seedAndRead = async (conversationId, ...fields) =>
  readMessage(conversationId, await seedMessage(conversationId, ...fields));
const waitForPreview = (device, conversationId, body) =>
  waitUntil(() => expect(device.getChat(conversationId).lastMessage.body).toBe(body));

test('an edit that waited offline does not replace a later one, and a recall removes every edited field', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const message = await seedAndRead(conversationId, alice, 'teh', {
    kind: 'image',
    attachment: buildImageAttachment(alice.id),
  });
  const [phone, laptop, peer] = await Promise.all([alice, alice, bob].map((account) => startDevice(account)));
  await waitForPreview(phone, conversationId, 'teh');
  phone.setOnline(false);
  phone.client.messaging.saveEdit(message, 'older');
  const { editedAt } = await waitUntil(() => {
    expect(phone.getChat(conversationId).lastMessage.body).toBe('older');
    return phone.getChat(conversationId).lastMessage;
  });
  await phone.restartApp();
  await waitForPreview(phone, conversationId, 'older');

  await waitUntil(() => expect(laptop.client.clock.getServerTime()).toBeGreaterThan(editedAt));
  laptop.client.messaging.saveEdit(message, '**newer**');
  await waitForPreview(peer, conversationId, 'newer');
  phone.setOnline(true);
  await waitUntil(() => expect(phone.client.jobs.countUnsyncedJobs().change).toBe(0));
  await waitForPreview(phone, conversationId, 'newer');
  expect(await readMessage(conversationId, message.id)).toMatchObject({ body: 'newer', entities: [{ type: 'bold' }] });

  await applyRecall(alice.id, conversationId, message.id);
  const documents = [
    await readMessage(conversationId, message.id),
    await readDocument(`conversations/${conversationId}`),
  ];
  expect(JSON.stringify(documents)).not.toMatch(/newer|entities|editedAt/);
});

test('a message that has not left the device is sent as edited, and an edit across a block keeps its text', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const device = await startDevice(alice);
  const { messaging } = device.client;
  const getMessages = device.openConversation(conversationId);
  device.setOnline(false);
  messaging.saveEdit(messaging.sendText(conversationId, '**teh**'), 'the');
  device.setOnline(true);
  await waitUntil(() =>
    expect(getMessages().map(({ body, entities, editedAt }) => ({ body, entities, editedAt }))).toEqual([
      { body: 'the' },
    ]),
  );

  await applyContactAction(bob.id, alice.id, 'block');
  messaging.saveEdit(getMessages()[0], 'blocked');
  await waitUntil(() => expect(messaging.getRejectedEdit(conversationId)).toMatchObject({ body: 'blocked' }));
  expect(getMessages()).toMatchObject([{ body: 'the' }]);
  await expect(messaging.setMessagePinned(getMessages()[0], true)).rejects.toMatchObject({
    reason: 'messages.errors.pinRejected',
  });
});

test('a former member gets an edit from before the departure, and none after it', async () => {
  const { alice, bob, groupId } = await createGroup();
  const message = await seedAndRead(groupId, alice, 'first');
  const [sender, member] = await Promise.all([startDevice(alice), startDevice(bob)]);
  const readStoredBody = async () =>
    (await member.client.messaging.repository.readStoredMessages(groupId)).find(({ id }) => id === message.id)?.body;
  await waitUntil(async () => expect(await readStoredBody()).toBe('first'));
  await member.stopApp();
  sender.client.messaging.saveEdit(message, 'second');
  await waitUntil(async () => expect((await readMessage(groupId, message.id)).body).toBe('second'));

  await applyGroupChange(bob.id, groupId, { action: 'leave' });
  await waitUntil(() => expect(sender.client.messaging.isMessageEditable(message)).toBe(false));
  sender.client.messaging.saveEdit(message, 'secret');
  await waitUntil(() => expect(sender.client.messaging.getRejectedEdit(groupId)).toBeDefined());
  await member.restartApp();
  await waitUntil(async () => expect(await readStoredBody()).toBe('second'));
});

test('a pin survives an offline restart, is hidden from a later member, and ends with a recall', async () => {
  const [{ alice, bob, groupId }, dave] = await Promise.all([createGroup(), createAccount()]);
  const earlyMessage = await seedAndRead(groupId, alice, 'early');
  const device = await startDevice(bob);
  const waitForPins = ({ getChat }, ids) => waitUntil(() => expect(getChat(groupId).pinnedMessageIds).toEqual(ids));
  const readPinIds = async () => (await readDocument(`conversations/${groupId}`)).pinnedMessages?.map(({ id }) => id);
  device.setOnline(false);
  void device.client.messaging.setMessagePinned(earlyMessage, true);
  await device.restartApp();
  await waitForPins(device, [earlyMessage.id]);
  device.setOnline(true);
  await waitUntil(async () => expect(await readPinIds()).toEqual([earlyMessage.id]));

  const unpinAsDave = () =>
    applyPinChange(dave.id, { conversationId: groupId, messageId: earlyMessage.id, isPinned: false });
  await expect(unpinAsDave()).rejects.toMatchObject({ reason: 'messages.errors.pinRejected' });
  await seedContactLink(alice, dave);
  await applyGroupChange(alice.id, groupId, { action: 'add', userIds: [dave.id] });
  await expect(unpinAsDave()).rejects.toMatchObject({ reason: 'messages.errors.pinRejected' });
  const messageId = await seedMessage(groupId, alice, 'late');
  await applyPinChange(dave.id, { conversationId: groupId, messageId, isPinned: true });
  await waitForPins(await startDevice(dave), [messageId]);
  await waitForPins(device, [earlyMessage.id, messageId]);
  await applyRecall(alice.id, groupId, messageId);
  await waitForPins(device, [earlyMessage.id]);
});

import { Timestamp } from 'firebase-admin/firestore';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { aggregateReaction } from '../../functions/src/messaging/reactionAggregate';
import { getReactionPath } from '../../src/domain/message/reactions';
import { createContactPair, createGroup, database, readDocument, seedMessage } from '../support/accounts';
import { createOperationCounter } from '../support/operationCounter';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

afterEach(stopAllDevices);

test('the aggregate follows concurrent reactions, a deleted reaction document and a recall', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const messageId = await seedMessage(conversationId, alice, 'Lunch?');
  const readReactions = async () =>
    (await readDocument(`conversations/${conversationId}/messages/${messageId}`)).reactions;
  const getReference = (user) => database.doc(getReactionPath(conversationId, messageId, user.id));

  await Promise.all([alice, bob].map((user) => getReference(user).set({ userId: user.id, emoji: '👍' })));
  await waitUntil(async () => expect(await readReactions()).toEqual({ [alice.id]: '👍', [bob.id]: '👍' }));
  await getReference(bob).delete();
  await waitUntil(async () => expect(await readReactions()).toEqual({ [alice.id]: '👍' }));

  await applyRecall(alice.id, conversationId, messageId);
  await aggregateReaction(conversationId, messageId, alice.id);
  expect(await readReactions()).toBeUndefined();
});

test('a reaction across a blocked link is reverted and reported', async () => {
  const { alice, bob, conversationId } = await createContactPair();
  const id = await seedMessage(conversationId, bob, 'Lunch?');
  await applyContactAction(bob.id, alice.id, 'block');
  const device = await startDevice(alice);
  const getMessages = device.openConversation(conversationId);
  await waitUntil(() => expect(getMessages()).toHaveLength(1));
  const result = device.client.messaging.setReaction({ id, conversationId }, '👍');
  expect(getMessages()[0].reactions).toEqual({ [alice.id]: '👍' });
  await expect(result).rejects.toMatchObject({ reason: 'messages.errors.reactionRejected' });
  expect(getMessages()[0].reactions).toBeUndefined();
});

test('a quote lookup reads stored pages, reads an old message from the server once, and respects joinedAt', async () => {
  const { alice, bob, groupId: conversationId } = await createGroup();
  await database
    .doc(`conversations/${conversationId}/members/${alice.id}`)
    .update({ joinedAt: Timestamp.fromMillis(2_000) });
  const storedId = await seedMessage(conversationId, bob, 'stored');
  const { counts, wrapBackend } = createOperationCounter();
  const device = await startDevice(alice, {
    wrapBackend: (backend) => ({
      ...backend,
      getDocument: (path) => (path.includes('/messages/') ? wrapBackend(backend) : backend).getDocument(path),
    }),
  });
  const findMessage = (id) => device.client.messaging.repository.getMessage(conversationId, id);
  await device.openWindow(conversationId).loadAnchor();
  expect(await findMessage(storedId)).toMatchObject({ body: 'stored' });
  await applyRecall(bob.id, conversationId, storedId);
  await waitUntil(async () => expect(await findMessage(storedId)).toMatchObject({ state: 'recalled' }));
  expect(counts.readCount).toBe(0);

  const [deniedId, oldId] = await Promise.all(
    [1_000, 3_000]
      .map(Timestamp.fromMillis)
      .map((time) => seedMessage(conversationId, bob, 'old', { serverAt: time, serverUpdatedAt: time })),
  );
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    expect(await findMessage(oldId)).toMatchObject({ body: 'old' });
    expect(await findMessage(deniedId)).toBeNull();
  }
  expect(counts.readCount).toBe(2);
});

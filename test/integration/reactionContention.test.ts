// The emulator runs triggers one at a time, so these tests call the aggregation directly.
import { createContactPair, database, readDocument, seedMessage } from '../support/accounts';
import { randomUUID } from 'node:crypto';
import { applyRecall } from '../../functions/src/messaging/messageRecall';
import { aggregateReaction } from '../../functions/src/messaging/reactionAggregate';
import { getReactionPath } from '../../src/domain/message/reactions';

const userIds = Array.from({ length: 20 }, () => randomUUID());

async function createMessage() {
  const { alice, conversationId } = await createContactPair();
  const messageId = await seedMessage(conversationId, alice, 'Lunch?');
  return {
    async writeReactions(emoji) {
      const batch = database.batch();
      for (const userId of userIds) {
        batch.set(database.doc(getReactionPath(conversationId, messageId, userId)), { userId, emoji });
      }
      await batch.commit();
    },
    aggregateAll: () => Promise.all(userIds.map((userId) => aggregateReaction(conversationId, messageId, userId))),
    recallMessage: () => applyRecall(alice.id, conversationId, messageId),
    readReactions: async () => (await readDocument(`conversations/${conversationId}/messages/${messageId}`)).reactions,
  };
}

test('20 concurrent reactions all apply, and their concurrent removal leaves no map', async () => {
  const { writeReactions, aggregateAll, readReactions } = await createMessage();
  await writeReactions('👍');
  await aggregateAll();
  expect(await readReactions()).toEqual(Object.fromEntries(userIds.map((userId) => [userId, '👍'])));
  await writeReactions(null);
  await aggregateAll();
  expect(await readReactions()).toBeUndefined();
});

test('a recall among concurrent reactions leaves none', async () => {
  const { writeReactions, aggregateAll, recallMessage, readReactions } = await createMessage();
  await writeReactions('👍');
  await Promise.all([aggregateAll(), recallMessage()]);
  expect(await readReactions()).toBeUndefined();
});

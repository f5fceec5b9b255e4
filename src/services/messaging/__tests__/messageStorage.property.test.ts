import fc from 'fast-check';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { compareMessages } from '../../../domain/message/messageRules';
import { createAccountClient } from '../../account/accountClient';
import { createAccountStorage } from '../../storage/accountStorage';
import { openMessagePageStore } from '../messagePageStore';

const createMessage = (index, body, fields = {}) => ({
  id: `m${index}`,
  conversationId: 'chat',
  senderId: 'peer',
  kind: 'text',
  state: 'sent',
  body,
  clientSequence: index,
  createdAt: 1,
  serverAt: 1 + Math.floor(index / 3),
  serverUpdatedAt: 1,
  ...fields,
});

test('any batches of duplicated, reordered and recalled messages reopen as one sorted copy of each', async () => {
  const arrival = fc.record({ index: fc.nat(60), isRecalled: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(arrival, { maxLength: 25, size: 'max' }), { maxLength: 8 }), async (batches) => {
      const storage = createAccountStorage(createMemoryKeyValueStore(), 'user');
      const expectedMessages = new Map();
      for (const batch of batches) {
        const messages = batch.map(({ index, isRecalled }) =>
          isRecalled && index % 4 === 0
            ? createMessage(index, undefined, { state: 'recalled' })
            : createMessage(index, 'x'.repeat(9_000)),
        );
        await (await openMessagePageStore(storage, 'chat')).upsertMessages(messages, { checkpoint: 1 });
        for (const message of messages) {
          if (expectedMessages.get(message.id)?.state !== 'recalled') expectedMessages.set(message.id, message);
        }
      }
      const pages = await openMessagePageStore(storage, 'chat');
      while (pages.hasUnloadedPages()) await pages.loadOlderPage();
      expect(pages.getLoadedMessages()).toEqual([...expectedMessages.values()].sort(compareMessages));
    }),
    { numRuns: 40 },
  );
});

test('1,000 messages of 4,000 Thai characters in a 6 MB store: the chat opens after a restart and the outbox is intact', async () => {
  const adapters = { ...createFakeAdapters(), backend: createMemoryBackend('user') };
  Object.assign(adapters.keyValueStore.limits, { maxRowBytes: 2 * 1_048_576, maxTotalBytes: 6 * 1_048_576 });
  const session = { userId: 'user', deviceId: 'device', email: 'user@example.test', signedInAt: 1 };
  const client = await createAccountClient(adapters, session);
  client.messaging.sendText('chat', 'unsent');
  for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
    const messages = Array.from({ length: 50 }, (_, offset) =>
      createMessage(batchIndex * 50 + offset, 'ก'.repeat(4_000)),
    );
    await client.messaging.getHistory('chat').storeMessages(messages, { checkpoint: 1 });
    expect(await client.storage.writeValue('flushMarker', batchIndex)).toBe(true);
  }
  await client.disposeClient();

  const { messaging, disposeClient } = await createAccountClient(adapters, session);
  await messaging.getHistory('chat').loadWindow();
  expect(messaging.getHistory('chat').getState().messages.at(-1).id).toBe('m999');
  expect(messaging.tables.outbox.listRecords()).toMatchObject([{ body: 'unsent', state: 'sending' }]);
  await disposeClient();
});

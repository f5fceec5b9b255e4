import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { BOB, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { readWholeHistory } from '../chatHistory';
import { formatJson, generateMessageJson, MESSAGE_BATCH_SIZE } from '../exportFormat';

test('downloaded pages fill the gaps between stored messages, and replace the older copies', async () => {
  const server = createTestServer();
  const id = server.seedContact(BOB);
  server.seedHistory(id, 700, { getBody: (index) => `${index} ${'x'.repeat(1_000)}` });
  const { client } = await startMemoryDevice(server);
  const { repository } = client.messaging;
  await waitUntil(async () => expect(await repository.readStoredMessages(id)).not.toEqual([]));
  const { messages } = await readWholeHistory(client, { id }, client.signal);
  expect(messages.map(({ body }) => parseInt(body))).toEqual([...Array(700).keys()]);

  await repository.downloadHistory(id, client.signal);
  const expectedMessages = messages.with(399, { ...messages[399], body: 'Edited', editedAt: 1 });
  jest.spyOn(repository, 'iterateMissingMessages').mockImplementation(async (_, onPage) => {
    [expectedMessages.slice(300, 400), [], expectedMessages.slice(5, 300)].forEach(onPage);
  });
  expect((await readWholeHistory(client, { id }, client.signal)).messages).toEqual(expectedMessages);
});

test.each([1, MESSAGE_BATCH_SIZE, 2 * MESSAGE_BATCH_SIZE + 1])(
  'the JSON of %d messages is the same in parts',
  (count) => {
    const messages = Array.from({ length: count }, (_, index) => ({ id: index, text: '\n  ]\n}', entities: [{}] }));
    expect([...generateMessageJson({ title: 'A' }, messages)].join('')).toBe(formatJson({ title: 'A', messages }));
  },
);

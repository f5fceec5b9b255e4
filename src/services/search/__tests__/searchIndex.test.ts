import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { BOB, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createSearchIndex } from '../searchIndex';

test('a long history is searchable from its newest messages, then whole, and follows an edit', async () => {
  const server = createTestServer();
  const id = server.seedContact(BOB);
  const expectedIds = server
    .seedHistory(id, 400, { getBody: (index) => `${index} ${'x'.repeat(3_000)}` })
    .map((message) => message.id)
    .reverse();
  const device = await startMemoryDevice(server);
  await device.client.messaging.repository.downloadHistory(id, new AbortController().signal);
  const index = createSearchIndex(device.client, id);
  const listIds = () => index.getState().messages.map(({ item }) => item.id);
  const publishedIds = [];
  index.subscribe(() => publishedIds.push(listIds()));
  device.client.addCleanup(index.startIndexing());
  await waitUntil(() => expect(index.getState().status).toBe('ready'));
  expect(listIds()).toEqual(expectedIds);
  expect([publishedIds[0][0], publishedIds[0].length < 400]).toEqual([expectedIds[0], true]);

  device.openWindow(id);
  server.setDocument(`conversations/${id}/messages/${expectedIds[399]}`, { body: 'Edited', editedAt: 1 });
  await waitUntil(() => expect(index.getState().messages[399].foldedText).toBe('edited'));
});

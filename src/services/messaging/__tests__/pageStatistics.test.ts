import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { createAccountStorage } from '../../storage/accountStorage';
import { readPageStatistics, writePage } from '../pageStatistics';

const createPage = (objectKey) => [{ id: objectKey, conversationId: 'chat', serverAt: 1, attachment: { objectKey } }];

test('the attachments of stored pages are found with and without a statistics row', async () => {
  const storage = createAccountStorage(createMemoryKeyValueStore(), 'user');
  await storage.writeValue('messages/chat/pages/1', createPage('first'));
  writePage(storage, 'messages/chat/pages/2', createPage('second'));
  writePage(storage, 'messages/chat/pages/3', createPage('removed'));
  writePage(storage, 'messages/chat/pages/3', null);

  expect(await readPageStatistics(storage, await storage.listKeys())).toMatchObject([
    { conversationId: 'chat', attachments: [{ objectKey: 'first' }] },
    { conversationId: 'chat', attachments: [{ objectKey: 'second' }] },
  ]);
});

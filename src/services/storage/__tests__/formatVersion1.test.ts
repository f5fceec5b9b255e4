import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { createAccountClient } from '../../account/accountClient';
import { readStoredSession } from '../../auth/sessionStorage';

const MESSAGE = { conversationId: 'chat', senderId: 'user', kind: 'text', createdAt: 5, clientSequence: 1 };

/** Rows as version 1 stores them. Never edit them: a new format needs a migration that keeps this test passing. */
const VERSION_1_ROWS = {
  'tern/v1/session': { userId: 'user', deviceId: 'device', email: 'user@example.test', signedInAt: 1 },
  'tern/v1/accounts/user/outbox/unsent': { ...MESSAGE, id: 'unsent', body: 'Unsent', state: 'sending', serverAt: null },
  'tern/v1/accounts/user/drafts/chat': { id: 'chat', text: 'Draft' },
  'tern/v1/accounts/user/chatPrefs/chat': { id: 'chat', pinned: true, hiddenBefore: 2 },
  'tern/v1/accounts/user/messages/chat/index': {
    checkpoint: 5,
    olderCursor: null,
    pages: [{ id: 1, firstKey: { serverAt: 5, clientSequence: 1, id: 'stored' } }],
  },
  'tern/v1/accounts/user/messages/chat/pages/1': [
    { ...MESSAGE, id: 'stored', body: 'Stored', state: 'sent', serverAt: 5, serverUpdatedAt: 5 },
  ],
  'tern/v1/accounts/user/favoriteEdits/note': {
    id: 'note',
    editId: 'edit',
    baseWriteId: null,
    version: {
      id: 'note',
      kind: 'note',
      title: 'List',
      bodyMarkdown: '- [ ] Milk',
      isConflictedCopy: false,
      updatedAt: 5,
      deleted: false,
    },
  },
};

test('a version 1 local store opens with its messages, outbox, drafts and unsynced notes', async () => {
  const adapters = { ...createFakeAdapters(), backend: createMemoryBackend('user') };
  await adapters.keyValueStore.writeEntries(
    Object.entries(VERSION_1_ROWS).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { messaging, favorites, disposeClient } = await createAccountClient(
    adapters,
    await readStoredSession(adapters),
  );
  await favorites.loadFavorites();

  expect(await messaging.repository.getMessage('chat', 'stored')).toMatchObject({ body: 'Stored' });
  expect(messaging.repository.listUnsentMessages()).toMatchObject([{ body: 'Unsent', state: 'sending' }]);
  expect(messaging.drafts.getRecord('chat').text).toBe('Draft');
  expect(favorites.listFavorites()).toMatchObject([{ title: 'List', bodyMarkdown: '- [ ] Milk' }]);
  await disposeClient();
});

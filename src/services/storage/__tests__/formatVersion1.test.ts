import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { compareMessages } from '../../../domain/message/messageRules';
import { createAccountClient } from '../../account/accountClient';
import { readStoredSession } from '../../auth/sessionStorage';
import { openMessagePageStore } from '../../messaging/messagePageStore';
import { createAccountStorage } from '../accountStorage';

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

test('a version 1 local store opens with its messages, outbox, drafts, settings and unsynced notes', async () => {
  const adapters = { ...createFakeAdapters(), backend: createMemoryBackend('user') };
  await adapters.keyValueStore.writeEntries(
    Object.entries(VERSION_1_ROWS).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const { messaging, favorites, disposeClient } = await createAccountClient(
    adapters,
    await readStoredSession(adapters),
  );
  await Promise.all([messaging.getHistory('chat').loadWindow(), favorites.loadFavorites()]);

  expect(messaging.getHistory('chat').getState().messages).toMatchObject([{ body: 'Stored' }]);
  expect(messaging.tables.outbox.listRecords()).toMatchObject([{ body: 'Unsent', state: 'sending' }]);
  expect(messaging.tables.drafts.getRecord('chat').text).toBe('Draft');
  expect(messaging.tables.prefs.getRecord('chat').pinned).toBe(true);
  expect(favorites.listFavorites()).toMatchObject([{ title: 'List', bodyMarkdown: '- [ ] Milk' }]);
  await disposeClient();
});

test('a stored cursor without a clientSequence follows every message of its serverAt', async () => {
  const storage = createAccountStorage(createFakeAdapters().keyValueStore, 'user');
  await storage.writeValue('messages/chat/index', { checkpoint: 5, olderCursor: { serverAt: 5, id: 'a' }, pages: [] });
  const { olderCursor } = (await openMessagePageStore(storage, 'chat')).getRange();

  expect(compareMessages({ serverAt: 5, clientSequence: 9, id: 'z' }, olderCursor)).toBeLessThan(0);
  expect(compareMessages({ serverAt: 6, clientSequence: 0, id: 'a' }, olderCursor)).toBeGreaterThan(0);
});

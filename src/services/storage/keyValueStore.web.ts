// KeyValueStore on IndexedDB, for desktop. AsyncStorage in a browser holds only 5 MB.
import { attempt } from 'es-toolkit/util/attempt';
import { createStore, get, keys, promisifyRequest, type UseStore } from 'idb-keyval';
import type { KeyValueStore, StoreEntry } from '../../types/adapters';

const JOURNAL_KEY = 'tern/exitJournal';

export function createKeyValueStore(): KeyValueStore {
  const withStore = createStore('tern', 'entries');
  let sharedReadStore: Promise<IDBObjectStore> | undefined;
  void navigator.storage.persist();

  /** Reads that start together share a transaction, which costs more than a small read. A start makes about 40. */
  const withReadStore: UseStore = (mode, read) => {
    if (!sharedReadStore) queueMicrotask(() => (sharedReadStore = undefined));
    return (sharedReadStore ??= withStore(mode, (store) => store)).then(read);
  };

  return {
    getItem: async (key) => (await get<string>(key, withReadStore)) ?? null,
    getKeys: () => keys<string>(withStore),
    getEntries: (keyPrefix) =>
      withReadStore('readonly', async (store) => {
        const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
        const [entryKeys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<string[]>(store.getAll(range)),
        ]);
        return values.map((value, index): [string, string] => [entryKeys[index] as string, value]);
      }),
    writeEntries(entries) {
      // A later read must see this write.
      sharedReadStore = undefined;
      return withStore('readwrite', (store) => {
        for (const [key, value] of entries) {
          if (value === null) store.delete(key);
          else store.put(value, key);
        }
        store.transaction.commit();
        return promisifyRequest(store.transaction);
      });
    },
    exitJournal: {
      readEntries: () => attempt(() => JSON.parse(localStorage.getItem(JOURNAL_KEY) ?? '[]') as StoreEntry[])[1] ?? [],
      recordEntries(entries) {
        // The removal comes first, so that no older journal remains if the new one exceeds the quota.
        localStorage.removeItem(JOURNAL_KEY);
        if (entries.length > 0) localStorage.setItem(JOURNAL_KEY, JSON.stringify(entries));
      },
    },
  };
}

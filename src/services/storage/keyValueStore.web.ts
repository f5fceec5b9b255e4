// KeyValueStore on IndexedDB, for desktop. AsyncStorage in a browser holds only 5 MB.
import { createStore, get, keys, promisifyRequest } from 'idb-keyval';
import type { KeyValueStore } from '../../types/adapters';

const JOURNAL_KEY = 'tern/exitJournal';

export function createKeyValueStore(): KeyValueStore {
  const withStore = createStore('tern', 'entries');
  void navigator.storage.persist();
  let isUnloading = false;
  window.addEventListener('pagehide', () => (isUnloading = true), { capture: true });
  window.addEventListener('pageshow', () => (isUnloading = false));

  const writeEntries: KeyValueStore['writeEntries'] = (entries) => {
    if (!isUnloading) localStorage.removeItem(JOURNAL_KEY);
    return withStore('readwrite', (store) => {
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  };

  return {
    getItem: async (key) => (await get<string>(key, withStore)) ?? null,
    getKeys: () => keys<string>(withStore),
    getEntries: (keyPrefix) =>
      withStore('readonly', async (store) => {
        const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
        const [entryKeys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<string[]>(store.getAll(range)),
        ]);
        return values.map((value, index): [string, string] => [entryKeys[index] as string, value]);
      }),
    writeEntries,
    exitJournal: {
      recordEntries(entries) {
        try {
          localStorage.setItem(JOURNAL_KEY, JSON.stringify(entries));
        } catch (error) {
          console.warn(`Writing ${entries.length} entries to ${JOURNAL_KEY} failed`, error);
        }
      },
      async replayEntries() {
        const json = localStorage.getItem(JOURNAL_KEY);
        // A full disk must not prevent the start.
        if (json) await writeEntries(JSON.parse(json)).catch(console.warn);
      },
    },
  };
}

// KeyValueStore on IndexedDB, for desktop. AsyncStorage in a browser holds only 5 MB.
import { createStore, get, keys, promisifyRequest } from 'idb-keyval';
import type { KeyValueStore } from '../../types/adapters';

export function createKeyValueStore(): KeyValueStore {
  const withStore = createStore('tern', 'entries');
  void navigator.storage.persist();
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
    writeEntries: (entries) =>
      withStore('readwrite', (store) => {
        for (const [key, value] of entries) {
          if (value === null) store.delete(key);
          else store.put(value, key);
        }
        // An explicit commit completes even when the window closes next.
        store.transaction.commit();
        return promisifyRequest(store.transaction);
      }),
  };
}

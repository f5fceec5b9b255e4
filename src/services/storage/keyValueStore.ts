// KeyValueStore on AsyncStorage, for phones.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../types/adapters';

function hasValue(entry: readonly [string, string | null]): entry is [string, string] {
  return entry[1] !== null;
}

export function createKeyValueStore(): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    getKeys: () => AsyncStorage.getAllKeys(),
    async getEntries(keyPrefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).filter(hasValue);
    },
    async writeEntries(entries) {
      // Removals go first, so that they free space even when the database is full.
      const removedKeys = entries.filter((entry) => !hasValue(entry)).map(([key]) => key);
      if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
      if (removedKeys.length < entries.length) await AsyncStorage.multiSet(entries.filter(hasValue));
    },
  };
}

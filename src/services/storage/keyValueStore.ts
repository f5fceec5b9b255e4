// KeyValueStore on AsyncStorage, for phones.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../types/adapters';

function hasValue(entry: readonly [string, string | null]): entry is [string, string] {
  return entry[1] !== null;
}

export function createKeyValueStore(): KeyValueStore {
  // The tables load together, and share one listing until it resolves or a write follows it.
  let keyListing: Promise<readonly string[]> | undefined;
  const getKeys = (): Promise<readonly string[]> =>
    (keyListing ??= AsyncStorage.getAllKeys().finally(() => (keyListing = undefined)));

  return {
    getKeys,
    getItem: (key) => AsyncStorage.getItem(key),
    async getEntries(keyPrefix) {
      const keys = (await getKeys()).filter((key) => key.startsWith(keyPrefix));
      return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).filter(hasValue);
    },
    async writeEntries(entries) {
      keyListing = undefined;
      // Removals go last, so a crash between the two calls cannot lose a value that moves to another key.
      const removedKeys = entries.filter((entry) => !hasValue(entry)).map(([key]) => key);
      if (removedKeys.length < entries.length) await AsyncStorage.multiSet(entries.filter(hasValue));
      if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
    },
  };
}

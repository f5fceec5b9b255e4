// KeyValueStore in memory, with adjustable quota faults.
import type { KeyValueStore } from '../../src/types/adapters';

export function createMemoryKeyValueStore() {
  let rows = new Map<string, string>();
  const limits = {
    rejectsWrites: false,
    errorMessage: 'QuotaExceededError',
    maxRowBytes: Infinity,
    maxTotalBytes: Infinity,
  };

  function exceedsQuota(values: string[]) {
    if (limits.maxRowBytes === Infinity && limits.maxTotalBytes === Infinity) return false;
    const sizes = values.map((value) => Buffer.byteLength(value));
    return (
      sizes.some((size) => size > limits.maxRowBytes) ||
      sizes.reduce((sum, size) => sum + size, 0) > limits.maxTotalBytes
    );
  }

  const store: KeyValueStore = {
    getItem: async (key) => rows.get(key) ?? null,
    getKeys: async () => [...rows.keys()],
    getEntries: async (keyPrefix) =>
      [...rows].filter(([key]) => key.startsWith(keyPrefix)).sort(([left], [right]) => (left < right ? -1 : 1)),
    async writeEntries(entries) {
      const nextRows = new Map(rows);
      for (const [key, value] of entries) {
        if (value === null) nextRows.delete(key);
        else nextRows.set(key, value);
      }
      if (limits.rejectsWrites || exceedsQuota([...nextRows.values()])) throw new Error(limits.errorMessage);
      rows = nextRows;
    },
  };
  return {
    ...store,
    limits,
    dumpRows: () => JSON.stringify([...rows]),
    measureBytes: () => Buffer.byteLength([...rows.values()].join('')),
    /** Cuts one of the matching rows in half, and returns its key. */
    truncateRow(keyPattern: RegExp, selector = 0) {
      const keys = [...rows.keys()].filter((key) => keyPattern.test(key));
      const key = keys[selector % keys.length];
      if (key) rows.set(key, rows.get(key).slice(0, Math.ceil(rows.get(key).length / 2)));
      return key;
    },
  };
}

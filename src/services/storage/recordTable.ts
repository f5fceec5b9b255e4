// A zustand store of records, each persisted in its own row.
import { applyRecordChanges, createRecordStore, type RecordState } from '../../stores/recordStore';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountStorage } from './accountStorage';

export interface RecordTable<T> extends ReadonlyStore<RecordState<T>> {
  name: string;
  /** Must resolve before the first change. */
  loadRecords(): Promise<void>;
  getRecord(key: string): T | undefined;
  listRecords(): T[];
  /** The table's rows as they are stored, without reading the store. */
  serializeRows(): [key: string, json: string][];
  /** Updates the store at once. The result is that of `AccountStorage.writeValue`. */
  putRecords(records: T[]): Promise<boolean>;
  removeRecords(keys: string[]): Promise<boolean>;
}

export function getRecordId(record: { id: string }): string {
  return record.id;
}

export function createRecordTable<T>(
  storage: AccountStorage,
  name: string,
  getKey: (record: T) => string,
): RecordTable<T> {
  const store = createRecordStore<T>();

  async function applyChanges(changes: [string, T | null][]): Promise<boolean> {
    if (changes.length === 0) return true;
    const results = changes.map(([key, record]) => storage.writeValue(`${name}/${key}`, record));
    store.setState((state) => applyRecordChanges(state, changes));
    return results[0]!;
  }

  return {
    ...store,
    name,
    async loadRecords() {
      const records = [...(await storage.readRows(`${name}/`)).values()].map((json) => JSON.parse(json) as T);
      store.setState({ records: new Map(records.map((record) => [getKey(record), record])) });
    },
    getRecord: (key) => store.getState().records.get(key),
    listRecords: () => [...store.getState().records.values()],
    serializeRows: () =>
      [...store.getState().records].map(([key, record]) => [`${name}/${key}`, JSON.stringify(record)]),
    putRecords: (records) => applyChanges(records.map((record) => [getKey(record), record])),
    removeRecords: (keys) =>
      applyChanges(keys.filter((key) => store.getState().records.has(key)).map((key) => [key, null])),
  };
}

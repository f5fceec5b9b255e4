// A zustand store of records that are persisted in rows.
import { applyRecordChanges, createRecordStore, type RecordView } from '../../stores/recordStore';
import type { AccountStorage, RowChange } from './accountStorage';

const BUCKET_COUNT = 16;

export interface RecordTable<T> extends RecordView<T> {
  name: string;
  /** Must resolve before the first change. */
  loadRecords(): Promise<void>;
  /** False if a row was unreadable when the table loaded. */
  isComplete(): boolean;
  /** The table's rows as they are stored, without reading the store. */
  serializeRows(): [key: string, json: string][];
  /** Updates the store at once. The result is that of `AccountStorage.writeRows`. */
  putRecords(records: T[], delayMs?: number): Promise<boolean>;
  removeRecords(keys: string[]): Promise<boolean>;
}

export interface TableOptions<T> {
  name: string;
  getKey(record: T): string;
  /** Sync restores the records, so an unreadable row is removed. Otherwise it is quarantined. */
  isRestorable?: boolean;
  /** The records share `BUCKET_COUNT` rows. Reading a row costs far more than parsing a small record. */
  isBucketed?: boolean;
}

function getBucketIndex(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index += 4) hash += key.charCodeAt(index);
  return hash % BUCKET_COUNT;
}

export function createRecordTable<T>(storage: AccountStorage, options: TableOptions<T>): RecordTable<T> {
  const { name, getKey, isRestorable, isBucketed } = options;
  const store = createRecordStore<T>();
  const keyPrefix = isBucketed ? `${name}/#` : `${name}/`;
  let isComplete = true;

  function buildRows(records: ReadonlyMap<string, T>, keys: string[]): RowChange[] {
    if (!isBucketed) return keys.map((key) => [keyPrefix + key, records.get(key) ?? null]);
    const buckets = new Map(keys.map((key): [number, T[]] => [getBucketIndex(key), []]));
    for (const [key, record] of records) buckets.get(getBucketIndex(key))?.push(record);
    return [...buckets].map(([index, bucket]) => [keyPrefix + index, bucket.length > 0 ? bucket : null]);
  }

  async function applyChanges(changes: [string, T | null][], delayMs?: number): Promise<boolean> {
    if (changes.length === 0) return true;
    const state = applyRecordChanges(store.getState(), changes);
    const changedKeys = changes.map(([key]) => key);
    const result = storage.writeRows(buildRows(state.records, changedKeys), delayMs);
    store.setState(state);
    return result;
  }

  function parseRecords(rowKey: string, json: string): T[] | null {
    const records = [storage.parseRow<T | T[]>(rowKey, json)].flat() as T[];
    return records.every((record) => record && typeof getKey(record) === 'string') ? records : null;
  }

  return {
    ...store,
    name,
    async loadRecords() {
      const records = new Map<string, T>();
      for (const [rowKey, json] of await storage.readRows(keyPrefix)) {
        const rowRecords = parseRecords(rowKey, json);
        for (const record of rowRecords ?? []) records.set(getKey(record), record);
        if (rowRecords) continue;
        isComplete = false;
        if (isRestorable) void storage.writeValue(rowKey, null);
        else storage.quarantineRow(rowKey, json);
      }
      // In the same transaction as the removal, so the records are fetched again even after a crash.
      if (!isComplete && isRestorable) void storage.writeValue(getCheckpointKey(name), null);
      store.setState({ records });
    },
    isComplete: () => isComplete,
    getRecord: (key) => store.getState().records.get(key),
    listRecords: () => [...store.getState().records.values()],
    serializeRows() {
      const { records } = store.getState();
      return buildRows(records, [...records.keys()]).map(([key, value]) => [key, JSON.stringify(value)]);
    },
    putRecords: (records, delayMs) =>
      applyChanges(
        records.map((record) => [getKey(record), record]),
        delayMs,
      ),
    removeRecords: (keys) =>
      applyChanges(keys.filter((key) => store.getState().records.has(key)).map((key) => [key, null])),
  };
}

/** The row with the server time up to which a synced table is complete. */
export function getCheckpointKey(tableName: string): string {
  return `checkpoints/${tableName}`;
}

// State and pure updates of a set of keyed records.
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface RecordState<T> {
  records: ReadonlyMap<string, T>;
}

export function createRecordStore<T>(): StoreApi<RecordState<T>> {
  return createStore<RecordState<T>>(() => ({ records: new Map() }));
}

/** A `null` record removes its key. */
export function applyRecordChanges<T>(state: RecordState<T>, changes: [string, T | null][]): RecordState<T> {
  const records = new Map(state.records);
  for (const [key, record] of changes) {
    if (record === null) records.delete(key);
    else records.set(key, record);
  }
  return { records };
}

export function getChangedRecords<T>(state: RecordState<T>, previousState: RecordState<T>): T[] {
  return [...state.records]
    .filter(([key, record]) => previousState.records.get(key) !== record)
    .map(([, record]) => record);
}

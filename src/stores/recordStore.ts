// State and pure updates of a set of keyed records.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReadonlyStore } from '../types/adapters';

export interface RecordState<T> {
  records: ReadonlyMap<string, T>;
}

/** Read-only access to records, which is all that the interface gets. */
export interface RecordView<T> extends ReadonlyStore<RecordState<T>> {
  getRecord(key: string): T | undefined;
  listRecords(): T[];
}

export interface SyncedRecordView<T> extends RecordView<T> {
  /** `hasSynced`: caught up once in this run, or stored from an earlier one. `isCurrent`: caught up now. */
  syncStatus: ReadonlyStore<{ hasSynced: boolean; isCurrent: boolean }>;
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
  const changedRecords: T[] = [];
  state.records.forEach((record, key) => previousState.records.get(key) !== record && changedRecords.push(record));
  return changedRecords;
}

/** The new and the previous version of each record that was added, changed or removed. */
export function getAffectedRecords<T>(state: RecordState<T>, previousState: RecordState<T>): T[] {
  return [...getChangedRecords(state, previousState), ...getChangedRecords(previousState, state)];
}

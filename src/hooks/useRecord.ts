// One record of a table.
import { useStore } from 'zustand';
import type { RecordState } from '../stores/recordStore';
import type { ReadonlyStore } from '../types/adapters';

export function useRecord<T>(table: ReadonlyStore<RecordState<T>>, key: string): T | undefined {
  return useStore(table, (state) => state.records.get(key));
}

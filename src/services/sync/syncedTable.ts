// A RecordTable that mirrors a server query.
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable, type RecordTable } from '../storage/recordTable';
import { subscribeFromCheckpoint, type SyncQuery } from './checkpointedListener';

export interface SyncedTable<T> extends RecordTable<T> {
  /** `hasSynced`: caught up once in this run, or stored from an earlier one. `isCurrent`: caught up now. */
  syncStatus: ReadonlyStore<{ hasSynced: boolean; isCurrent: boolean }>;
  /** Stores the server's documents, merged with the local records. */
  storeDocuments(documents: T[]): void;
  /** Later calls do nothing. */
  startSync(): void;
}

export interface SyncedTableOptions<T> {
  name: string;
  query: SyncQuery;
  getKey(record: T): string;
  /** Chooses what to store when the key exists locally. The default is the remote record. */
  mergeRecord?(remoteRecord: T, localRecord: T): T;
}

export function hasTableSynced({ syncStatus }: Pick<SyncedTable<unknown>, 'syncStatus'>): boolean {
  return syncStatus.getState().hasSynced;
}

export function createSyncedTable<T>(core: AccountCore, options: SyncedTableOptions<T>): SyncedTable<T> {
  const { name, query, getKey, mergeRecord } = options;
  const table = createRecordTable(core.storage, name, getKey);
  const syncStatus = createStore(() => ({ hasSynced: false, isCurrent: false }));
  const checkpointKey = `checkpoints/${name}`;
  let storedCheckpoint = 0;
  let isStarted = false;

  function mergeWithLocal(remoteRecord: T): T {
    const localRecord = table.getRecord(getKey(remoteRecord));
    return localRecord && mergeRecord ? mergeRecord(remoteRecord, localRecord) : remoteRecord;
  }

  const storeDocuments = (documents: T[]): void => void table.putRecords(documents.map(mergeWithLocal));

  return {
    ...table,
    syncStatus,
    storeDocuments,
    async loadRecords() {
      const [checkpoint] = await Promise.all([core.storage.readValue<number>(checkpointKey), table.loadRecords()]);
      storedCheckpoint = checkpoint ?? 0;
      syncStatus.setState({ hasSynced: storedCheckpoint > 0 });
    },
    startSync() {
      if (isStarted) return;
      isStarted = true;
      const unsubscribe = subscribeFromCheckpoint<T>({
        backend: core.backend,
        query,
        checkpoint: storedCheckpoint,
        confirmedServerTime: core.clock.getConfirmedTime(),
        onBatch({ documents, checkpoint, isCurrent }) {
          storeDocuments(documents);
          if (checkpoint !== storedCheckpoint) void core.storage.writeValue(checkpointKey, checkpoint);
          storedCheckpoint = checkpoint;
          syncStatus.setState(({ hasSynced }) => ({ hasSynced: hasSynced || isCurrent, isCurrent }));
        },
      });
      core.addCleanup(unsubscribe);
    },
  };
}

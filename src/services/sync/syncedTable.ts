// A RecordTable that mirrors a declared collection.
import { chunk } from 'es-toolkit/array/chunk';
import { once } from 'es-toolkit/function/once';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';
import type { SyncedCollection } from '../../domain/sync/syncedCollections';
import type { SyncedRecordView } from '../../stores/recordStore';
import { createSerialQueue, createTimeSlicer } from '../../utils/scheduling';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable, getCheckpointKey, type RecordTable } from '../storage/recordTable';
import { subscribeFromCheckpoint, type SyncBatch } from './checkpointedListener';

const DOCUMENTS_PER_STEP = 25;

export interface SyncedTable<T> extends RecordTable<T>, SyncedRecordView<T> {
  /** Decodes the server's documents, and stores them merged with the local records. */
  storeDocuments(documents: object[]): void;
  /** Changes a document that the user owns: at once on this device, and on the server through the job queue. */
  writeFields(id: string, fields: Partial<T>, delayMs?: number): void;
  /** Fetches one document ahead of the first sync. */
  fetchMissingRecord(key: string, path: string): Promise<void>;
  startSync(): void;
}

/** The account client loads the table, unless it has large records, and starts its sync. */
export function createSyncedTable<T>(core: AccountCore, collection: SyncedCollection<T>): SyncedTable<T> {
  const { storage, documentWrites } = core;
  const { name, getKey, mergeRecord, hasLargeRecords } = collection;
  const query = collection.getQuery(core.userId);
  const table = createRecordTable(storage, { name, getKey, isRestorable: true, isBucketed: !hasLargeRecords });
  const syncStatus = createStore(() => ({ hasSynced: false, isCurrent: false }));
  const undecodedKeyPrefix = `undecoded/${name}/`;
  let storedCheckpoint = 0;

  function decodeRecord(document: object): T[] {
    const { data: record, error } = collection.getSchema().safeParse(document);
    if (record === undefined) {
      // The checkpoint moves past the document, so it is kept for a release that can decode it.
      const documentKey = getKey(document as T);
      core.reportError(`Decoding ${name}/${documentKey}`, error);
      void storage.writeValue(undecodedKeyPrefix + documentKey, document);
    }
    return record === undefined ? [] : [record];
  }

  function mergeWithLocal(record: T): T[] {
    const key = getKey(record);
    const localRecord = table.getRecord(key);
    const mergedRecord = {
      ...(localRecord && mergeRecord ? mergeRecord(record, localRecord) : record),
      ...documentWrites.getPendingFields(`${query.path}/${key}`),
    };
    return isEqual(mergedRecord, localRecord) ? [] : [mergedRecord];
  }

  const storeRecords = (records: T[]): void => void table.putRecords(records.flatMap(mergeWithLocal));
  const storeDocuments = (documents: object[]): void => storeRecords(documents.flatMap(decodeRecord));

  /** Decodes in time slices, then stores the records and their checkpoint together. */
  async function storeBatch({ documents, checkpoint, isCurrent }: SyncBatch): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    const records: T[] = [];
    for (const stepDocuments of chunk(documents, DOCUMENTS_PER_STEP)) {
      records.push(...stepDocuments.flatMap(decodeRecord));
      await yieldIfDue();
    }
    if (core.signal.aborted) return;
    storeRecords(records);
    if (checkpoint !== storedCheckpoint) void storage.writeValue(getCheckpointKey(name), checkpoint);
    storedCheckpoint = checkpoint;
    if (isCurrent !== syncStatus.getState().isCurrent)
      syncStatus.setState(({ hasSynced }) => ({ hasSynced: hasSynced || isCurrent, isCurrent }));
  }

  function attachListener(): () => void {
    const runSerially = createSerialQueue();
    return subscribeFromCheckpoint(core, {
      query,
      checkpoint: storedCheckpoint,
      onBatch: (batch) =>
        core.runInBackground(
          `Storing a batch of ${name}`,
          runSerially(() => storeBatch(batch)),
        ),
    });
  }

  async function retryUndecodedDocuments(): Promise<void> {
    for (const [rowKey, json] of await storage.readRows(undecodedKeyPrefix)) {
      const document = storage.parseRow<{ serverUpdatedAt: number }>(rowKey, json);
      const record = table.getRecord(rowKey.slice(undecodedKeyPrefix.length)) as typeof document | undefined;
      const isSuperseded = !document || (record?.serverUpdatedAt ?? 0) > document.serverUpdatedAt;
      if (!isSuperseded && !collection.getSchema().safeParse(document).success) continue;
      if (!isSuperseded) storeDocuments([document]);
      void storage.writeValue(rowKey, null);
    }
  }

  const syncedTable: SyncedTable<T> = {
    ...table,
    syncStatus,
    storeDocuments,
    async loadRecords() {
      const [checkpoint] = await Promise.all([storage.readValue(getCheckpointKey(name)), table.loadRecords()]);
      storedCheckpoint = table.isComplete() && typeof checkpoint === 'number' ? checkpoint : 0;
      syncStatus.setState({ hasSynced: Boolean(checkpoint) || !table.isComplete() });
    },
    writeFields(id, fields, delayMs) {
      void table.putRecords([{ ...table.getRecord(id), ...fields, id } as T]);
      documentWrites.enqueueWrite(`${query.path}/${id}`, fields, delayMs);
    },
    async fetchMissingRecord(key, path) {
      const document = !table.getRecord(key) && (await core.backend.getDocument<object>(path));
      if (document && !table.getRecord(key)) storeDocuments([document]);
    },
    startSync: once(() => {
      core.addCleanup(attachListener());
      core.runInBackground(`Decoding the stored documents of ${name}`, retryUndecodedDocuments());
    }),
  };
  core.tables.push({
    table: collection.isSyncedOnDemand ? omit(syncedTable, ['startSync', 'syncStatus']) : syncedTable,
    isLoadedOnDemand: hasLargeRecords,
  });
  return syncedTable;
}

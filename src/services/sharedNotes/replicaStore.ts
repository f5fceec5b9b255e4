// A note's Yjs state on the device: a snapshot, and a log of the updates since, so that a keystroke writes little.
import { fromByteArray } from 'base64-js';
import type * as Y from 'yjs';
import { encodeSnapshot, splitSnapshot } from '../../domain/sharedNote/noteSnapshot';
import type { AccountStorage } from '../storage/accountStorage';
import { getReplicaKeys } from './sharedNoteContext';

const MAX_LOG_ENTRY_COUNT = 200;
const MAX_LOGGED_UPDATE_BYTES = 2_000;

export interface ReplicaProgress {
  /** The replica has every update that is older than this server time by the sync overlap. */
  checkpoint: number;
  /** The Yjs clients with which this device has edited. */
  ownClientIds: number[];
  /** `SharedNote.droppedClientIds` when the replica was last built from the server. */
  droppedClientIds: number[];
  /** It has edits that the server refused, so later edits could depend on text that no other device has. */
  isDiverged: boolean;
}

export interface ReplicaStore {
  progress: Readonly<ReplicaProgress>;
  isEmpty(): boolean;
  getSnapshotLength(): number;
  /** For `createReplicaLoader`. */
  listUpdates(): string[];
  updateProgress(changes: Partial<ReplicaProgress>): void;
  /** `document` includes `update`. */
  appendUpdate(update: Uint8Array, document: Y.Doc): void;
  replaceSnapshot(snapshot: string): void;
}

export async function openReplicaStore(storage: AccountStorage, noteId: string): Promise<ReplicaStore> {
  const [snapshotKey, logKey] = getReplicaKeys(noteId);
  const [storedSnapshot, storedLog] = await Promise.all([
    storage.readValue<string>(snapshotKey),
    storage.readValue<{ progress: ReplicaProgress; updates: string[] }>(logKey),
  ]);
  // The rows are written together, so one without the other is damage, and the server's state replaces both.
  const isIntact = storedSnapshot !== null && storedLog !== null;
  const log = isIntact
    ? storedLog
    : { progress: { checkpoint: 0, ownClientIds: [], droppedClientIds: [], isDiverged: false }, updates: [] };
  let snapshot = isIntact ? storedSnapshot : undefined;

  function replaceSnapshot(newSnapshot: string): void {
    snapshot = newSnapshot;
    log.updates = [];
    void storage.writeRows([
      [snapshotKey, snapshot],
      [logKey, log],
    ]);
  }

  return {
    progress: log.progress,
    replaceSnapshot,
    isEmpty: () => snapshot === undefined,
    getSnapshotLength: () => snapshot?.length ?? 0,
    listUpdates: () => (snapshot ? [...splitSnapshot(snapshot), ...log.updates] : []),
    updateProgress(changes) {
      Object.assign(log.progress, changes);
      void storage.writeValue(logKey, log);
    },
    appendUpdate(update, document) {
      if (log.updates.length >= MAX_LOG_ENTRY_COUNT || update.length > MAX_LOGGED_UPDATE_BYTES)
        return replaceSnapshot(encodeSnapshot(document));
      log.updates.push(fromByteArray(update));
      void storage.writeValue(logKey, log);
    },
  };
}

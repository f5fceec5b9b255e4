// One account's rows in the KeyValueStore: namespaced, written in order, and retried while the store rejects writes.
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore, ReadonlyStore } from '../../types/adapters';
import { createSerialQueue } from '../../utils/scheduling';

const SCHEMA_VERSION = 1;
const WRITE_RETRY_DELAY_MS = 1_000;
export const STORAGE_KEY_PREFIX = `tern/v${SCHEMA_VERSION}/`;
export const ACCOUNTS_KEY_PREFIX = `${STORAGE_KEY_PREFIX}accounts/`;

export interface AccountStorage {
  status: ReadonlyStore<{ isWriteFailing: boolean }>;
  readValue<T>(key: string): Promise<T | null>;
  listKeys(): Promise<Set<string>>;
  /** The JSON text of every row under `keyPrefix`. */
  readRows(keyPrefix: string): Promise<Map<string, string>>;
  /**
   * `null` removes the row. Reads see the value at once. Values written in one synchronous run are stored together,
   * and never before earlier ones. Resolves to `false` if the store rejected the write, which is then retried.
   */
  writeValue(key: string, value: unknown): Promise<boolean>;
  /** `evictCache` runs after a rejected write and resolves to whether it removed anything. */
  setEvictionHandler(evictCache: () => Promise<boolean>): void;
  /** Copies the pending values to the store's exit journal. */
  journalPendingRows(): void;
  /** Stores the pending values and ignores later writes. */
  closeStorage(): Promise<void>;
}

/** The UTF-8 size of the rows, without the account's key prefix. */
export function measureRowBytes(rows: [key: string, json: string][]): number {
  return new TextEncoder().encode(rows.flat().join('')).length;
}

export function createAccountStorage(keyValueStore: KeyValueStore, userId: string): AccountStorage {
  const accountPrefix = `${ACCOUNTS_KEY_PREFIX}${userId}/`;
  const status = createStore(() => ({ isWriteFailing: false }));
  const pendingRows = new Map<string, string | null>();
  const runSerially = createSerialQueue();
  let evictCache = async (): Promise<boolean> => false;
  let nextFlush: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function getPendingEntries(): [string, string | null][] {
    return [...pendingRows].map(([key, json]) => [accountPrefix + key, json]);
  }

  async function mergePendingRows(
    keyPrefix: string,
    entries: Promise<[string, string][]>,
  ): Promise<Map<string, string>> {
    const rowsPendingAtStart = [...pendingRows];
    const rows = new Map((await entries).map(([key, json]) => [key.slice(accountPrefix.length), json]));
    for (const [key, json] of [...rowsPendingAtStart, ...pendingRows]) {
      if (json === null) rows.delete(key);
      else if (key.startsWith(keyPrefix)) rows.set(key, json);
    }
    return rows;
  }

  async function writePendingRows(): Promise<boolean> {
    const rows = [...pendingRows];
    if (rows.length === 0) return true;
    try {
      await keyValueStore.writeEntries(getPendingEntries());
    } catch {
      return !isClosed && (await evictCache()) && writePendingRows();
    }
    for (const [key, json] of rows) {
      if (pendingRows.get(key) === json) pendingRows.delete(key);
    }
    return true;
  }

  function scheduleFlush(): Promise<boolean> {
    nextFlush ??= runSerially(async () => {
      nextFlush = undefined;
      clearTimeout(retryTimer);
      const isStored = await writePendingRows();
      if (status.getState().isWriteFailing === isStored) status.setState({ isWriteFailing: !isStored });
      if (!isStored && !isClosed) retryTimer = setTimeout(scheduleFlush, WRITE_RETRY_DELAY_MS);
      return isStored;
    });
    return nextFlush;
  }

  return {
    status,
    async readValue<T>(key: string) {
      const json = pendingRows.has(key) ? pendingRows.get(key) : await keyValueStore.getItem(accountPrefix + key);
      return json ? (JSON.parse(json) as T) : null;
    },
    readRows: (keyPrefix) => mergePendingRows(keyPrefix, keyValueStore.getEntries(accountPrefix + keyPrefix)),
    async listKeys() {
      const entries = keyValueStore
        .getKeys()
        .then((keys) => keys.filter((key) => key.startsWith(accountPrefix)).map((key): [string, string] => [key, '']));
      return new Set((await mergePendingRows('', entries)).keys());
    },
    async writeValue(key, value) {
      if (isClosed) return false;
      pendingRows.set(key, value === null ? null : JSON.stringify(value));
      return scheduleFlush();
    },
    setEvictionHandler(handler) {
      evictCache = handler;
    },
    journalPendingRows() {
      if (pendingRows.size > 0) keyValueStore.exitJournal?.recordEntries(getPendingEntries());
    },
    async closeStorage() {
      isClosed = true;
      await scheduleFlush();
    },
  };
}

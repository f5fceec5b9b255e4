// One account's rows in the KeyValueStore: namespaced, written in order, and retried while the store rejects writes.
import { sumBy } from 'es-toolkit/math/sumBy';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreAdapters, StoreEntry } from '../../types/adapters';
import { createSerialQueue } from '../../utils/scheduling';
import { isQuotaError } from '../../utils/storageErrors';

const WRITE_RETRY_DELAY_MS = 1_000;
export const STORAGE_KEY_PREFIX = 'tern/v1/';
export const ACCOUNTS_KEY_PREFIX = `${STORAGE_KEY_PREFIX}accounts/`;
export const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** A `null` value removes the row. */
export type RowChange = [key: string, value: unknown];

export interface StorageStatus {
  isWriteFailing: boolean;
  /** Set when a row that sync cannot restore was unreadable, until the user dismisses the notice. */
  hasUnreadableWork: boolean;
}

export interface AccountStorage {
  status: StoreApi<StorageStatus>;
  readRow(key: string): Promise<string | null>;
  /** Resolves to `null` for a missing row and for one that is not JSON. */
  readValue<T>(key: string): Promise<T | null>;
  /** Returns `null`, and reports the error, if `json` is invalid. */
  parseRow<T>(key: string, json: string): T | null;
  listKeys(): Promise<Set<string>>;
  /** The JSON text of every row under `keyPrefix`. */
  readRows(keyPrefix: string): Promise<Map<string, string>>;
  /**
   * One transaction, which is never stored before an earlier one. Reads see it at once. Resolves to `false` if the
   * store rejected it; it is then retried. With `delayMs`, it is stored with the next write or after that time.
   */
  writeRows(changes: RowChange[], delayMs?: number): Promise<boolean>;
  writeValue(key: string, value: unknown): Promise<boolean>;
  /** Removes rows that the app tolerates losing alone, so their space can be freed while other writes do not fit. */
  discardRows(keys: string[]): void;
  /** Moves the text of an unreadable row under `UNREADABLE_KEY_PREFIX`, where the export finds it. */
  quarantineRow(key: string, json: string): void;
  /** `evictRows` runs after a quota error, and discards a few rows if it can. */
  setEvictionHandler(evictRows: () => Promise<void>): void;
  /** For when the process may end: starts the pending writes, and copies them to the store's exit journal. */
  prepareForExit(): void;
  /** Stores the pending values and ignores later writes. */
  closeStorage(): Promise<void>;
}

/** The UTF-8 size of the rows, without the account's key prefix. */
export function measureRowBytes(rows: StoreEntry[]): number {
  const encoder = new TextEncoder();
  const texts = rows.flat().filter((text) => text !== null);
  // One buffer takes half the time of one for each row. A UTF-16 unit is at most three bytes.
  const buffer = new Uint8Array(3 * texts.reduce((maxLength, { length }) => Math.max(maxLength, length), 0));
  return sumBy(texts, (text) => encoder.encodeInto(text, buffer).written);
}

export function createAccountStorage(
  { keyValueStore, reportError }: Pick<CoreAdapters, 'keyValueStore' | 'reportError'>,
  userId: string,
): AccountStorage {
  const { exitJournal } = keyValueStore;
  const accountPrefix = `${ACCOUNTS_KEY_PREFIX}${userId}/`;
  const addPrefix = (rows: Iterable<StoreEntry>): StoreEntry[] =>
    [...rows].map(([key, json]) => [accountPrefix + key, json]);
  const removePrefix = <Value>(entries: [string, Value][]): [string, Value][] =>
    entries
      .filter(([key]) => key.startsWith(accountPrefix))
      .map(([key, json]) => [key.slice(accountPrefix.length), json]);

  const status = createStore<StorageStatus>(() => ({ isWriteFailing: false, hasUnreadableWork: false }));
  const pendingRows = new Map(removePrefix(exitJournal?.readEntries() ?? []));
  const discardedKeys = new Set<string>();
  const runSerially = createSerialQueue();
  let evictRows = async (): Promise<void> => undefined;
  /** Since the last successful write. */
  let evictedBytes = 0;
  let nextFlush: Promise<boolean> | undefined;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let hasJournal = pendingRows.size > 0;
  let isClosed = false;

  function recordJournal(): void {
    hasJournal = pendingRows.size > 0;
    try {
      exitJournal?.recordEntries(addPrefix(pendingRows));
    } catch (error) {
      reportError(`Journaling ${pendingRows.size} rows`, error);
    }
  }

  async function mergePendingRows(
    keyPrefix: string,
    entries: Promise<[string, string][]>,
  ): Promise<Map<string, string>> {
    const rowsPendingAtStart = [...pendingRows];
    const rows = new Map(removePrefix(await entries));
    for (const [key, json] of [...rowsPendingAtStart, ...pendingRows]) {
      if (json === null) rows.delete(key);
      else if (key.startsWith(keyPrefix)) rows.set(key, json);
    }
    return rows;
  }

  async function storeRows(rows: StoreEntry[]): Promise<void> {
    await keyValueStore.writeEntries(addPrefix(rows));
    for (const [key, json] of rows) {
      if (pendingRows.get(key) !== json) continue;
      pendingRows.delete(key);
      discardedKeys.delete(key);
    }
  }

  /** Once it has freed the size of the pending rows, the cause is outside the app and more eviction would not help. */
  async function freeSpace(): Promise<boolean> {
    if (discardedKeys.size === 0 && !isClosed && evictedBytes < measureRowBytes([...pendingRows])) await evictRows();
    if (discardedKeys.size === 0) return false;
    const removals = [...discardedKeys].map((key): StoreEntry => [key, null]);
    const readStoredEntry = async ([key]: StoreEntry): Promise<StoreEntry> => [
      key,
      await keyValueStore.getItem(accountPrefix + key),
    ];
    const freedBytes = measureRowBytes(await Promise.all(removals.map(readStoredEntry)));
    await storeRows(removals);
    evictedBytes += freedBytes;
    return true;
  }

  async function storePendingRows(): Promise<void> {
    try {
      if (pendingRows.size > 0) await storeRows([...pendingRows]);
      evictedBytes = 0;
    } catch (error) {
      if (!isQuotaError(error) || !(await freeSpace())) throw error;
      await storePendingRows();
    }
  }

  async function flushRows(): Promise<boolean> {
    clearTimeout(flushTimer);
    nextFlush = flushTimer = undefined;
    // A journal is replayed over the stored rows, so it must never be older than they are.
    if (hasJournal) recordJournal();
    const { isWriteFailing } = status.getState();
    try {
      await storePendingRows();
    } catch (error) {
      if (!isWriteFailing) reportError(`Storing ${pendingRows.size} rows`, error);
      status.setState({ isWriteFailing: true });
      if (!isClosed) flushTimer ??= setTimeout(scheduleFlush, WRITE_RETRY_DELAY_MS);
      return false;
    }
    if (hasJournal) recordJournal();
    if (isWriteFailing) status.setState({ isWriteFailing: false });
    return true;
  }

  function scheduleFlush(): Promise<boolean> {
    return (nextFlush ??= runSerially(flushRows));
  }

  async function writeRows(changes: RowChange[], delayMs?: number): Promise<boolean> {
    if (isClosed) return false;
    for (const [key, value] of changes) {
      pendingRows.set(key, value === null ? null : JSON.stringify(value));
      discardedKeys.delete(key);
    }
    if (delayMs === undefined) return scheduleFlush();
    flushTimer ??= setTimeout(scheduleFlush, delayMs);
    return true;
  }

  function parseRow<T>(key: string, json: string): T | null {
    try {
      return JSON.parse(json) as T;
    } catch {
      // The parser's message quotes the row, which is the user's text.
      reportError(`Reading row ${key}`, new SyntaxError(`${json.length} characters are not valid JSON`));
      return null;
    }
  }

  async function readRow(key: string): Promise<string | null> {
    const pendingJson = pendingRows.get(key);
    return pendingJson === undefined ? keyValueStore.getItem(accountPrefix + key) : pendingJson;
  }

  if (hasJournal) void scheduleFlush();

  return {
    status,
    readRow,
    parseRow,
    writeRows,
    writeValue: (key, value) => writeRows([[key, value]]),
    async readValue<T>(key: string) {
      const json = await readRow(key);
      return json ? parseRow<T>(key, json) : null;
    },
    readRows: (keyPrefix) => mergePendingRows(keyPrefix, keyValueStore.getEntries(accountPrefix + keyPrefix)),
    async listKeys() {
      const entries = keyValueStore.getKeys().then((keys) => keys.map((key): [string, string] => [key, '']));
      return new Set((await mergePendingRows('', entries)).keys());
    },
    discardRows(keys) {
      void writeRows(keys.map((key) => [key, null]));
      for (const key of keys) if (pendingRows.get(key) === null) discardedKeys.add(key);
    },
    quarantineRow(key, json) {
      void writeRows([
        [UNREADABLE_KEY_PREFIX + key, json],
        [key, null],
      ]);
      status.setState({ hasUnreadableWork: true });
    },
    setEvictionHandler(handler) {
      evictRows = handler;
    },
    prepareForExit() {
      if (pendingRows.size === 0) return;
      recordJournal();
      void scheduleFlush();
    },
    async closeStorage() {
      isClosed = true;
      if (!(await scheduleFlush())) recordJournal();
    },
  };
}

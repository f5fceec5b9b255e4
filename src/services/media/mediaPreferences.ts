// What this device remembers about its media: the storage settings, and when each file was last used.
import { createStore } from 'zustand/vanilla';
import type { StorageSettings } from '../../domain/media/storedMedia';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';

const SETTINGS_KEY = 'storageSettings';
const USE_KEY_PREFIX = 'mediaUsedAt/';
const USE_RESOLUTION_MS = 60_000;
const USE_WRITE_DELAY_MS = 1_000;
/** The time of a file that the user has cleared. */
const CLEARED_TIME = 0;

export interface MediaPreferences {
  storageSettings: ReadonlyStore<StorageSettings>;
  updateStorageSettings(changes: Partial<StorageSettings>): void;
  /** Server time. */
  getLastUseTime(objectKey: string): number | undefined;
  recordUse(objectKey: string): void;
  /** Keeps recording a use, as for a video that plays, until the returned function is called. */
  holdInUse(objectKey: string): Unsubscribe;
  wasCleared(objectKey: string): boolean;
  recordClearing(objectKeys: string[]): void;
  removeUseRecords(matchesKey: (objectKey: string) => boolean): void;
}

export async function loadMediaPreferences({ storage, clock }: AccountCore): Promise<MediaPreferences> {
  const [storedSettings, rows] = await Promise.all([
    storage.readValue<Partial<StorageSettings>>(SETTINGS_KEY),
    storage.readRows(USE_KEY_PREFIX),
  ]);
  const storageSettings = createStore<StorageSettings>(() => ({
    maxBytes: null,
    maxUnusedDays: null,
    downloadsAutomatically: true,
    ...storedSettings,
  }));
  // Sixteen rows, by the last digit of the object key: one row would outgrow Android's limit.
  const shards = new Map(
    [...rows].map(([key, json]) => [key, storage.parseRow<Record<string, number>>(key, json) ?? {}]),
  );
  const getRowKey = (objectKey: string): string => USE_KEY_PREFIX + objectKey.slice(-1);
  const getLastUseTime = (objectKey: string): number | undefined => shards.get(getRowKey(objectKey))?.[objectKey];

  function writeTimes(objectKeys: string[], time: number | null, delayMs?: number): void {
    for (const objectKey of objectKeys) {
      const shard = shards.get(getRowKey(objectKey)) ?? {};
      shards.set(getRowKey(objectKey), shard);
      if (time === null) delete shard[objectKey];
      else shard[objectKey] = time;
    }
    for (const key of new Set(objectKeys.map(getRowKey))) void storage.writeRows([[key, shards.get(key)]], delayMs);
  }

  function recordUse(objectKey: string): void {
    const time = Math.round(clock.getServerTime());
    if (time - (getLastUseTime(objectKey) ?? 0) >= USE_RESOLUTION_MS) writeTimes([objectKey], time, USE_WRITE_DELAY_MS);
  }

  return {
    storageSettings,
    getLastUseTime,
    updateStorageSettings(changes) {
      storageSettings.setState(changes);
      void storage.writeValue(SETTINGS_KEY, storageSettings.getState());
    },
    recordUse,
    holdInUse(objectKey) {
      recordUse(objectKey);
      const timer = setInterval(() => recordUse(objectKey), USE_RESOLUTION_MS);
      return () => clearInterval(timer);
    },
    wasCleared: (objectKey) => getLastUseTime(objectKey) === CLEARED_TIME,
    recordClearing: (objectKeys) => writeTimes(objectKeys, CLEARED_TIME),
    removeUseRecords: (matchesKey) => writeTimes([...shards.values()].flatMap(Object.keys).filter(matchesKey), null),
  };
}

// This device's persisted media state: the storage settings, and when each file was last used.
import { createStore } from 'zustand/vanilla';
import type { StorageSettings } from '../../domain/media/storedMedia';
import type { ReadonlyStore } from '../../types/adapters';
import type { Unsubscribe } from '../../types/backend';
import type { AccountCore } from '../account/accountCore';
import { createRecordTable } from '../storage/recordTable';

const SETTINGS_KEY = 'storageSettings';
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
  const uses = createRecordTable<{ objectKey: string; usedAt: number }>(storage, {
    name: 'mediaUses',
    getKey: ({ objectKey }) => objectKey,
    isBucketed: true,
    isRestorable: true,
  });
  const [storedSettings] = await Promise.all([
    storage.readValue<Partial<StorageSettings>>(SETTINGS_KEY),
    uses.loadRecords(),
  ]);
  const storageSettings = createStore<StorageSettings>(() => ({
    maxBytes: null,
    maxUnusedDays: null,
    downloadsAutomatically: true,
    ...storedSettings,
  }));
  const getLastUseTime = (objectKey: string): number | undefined => uses.getRecord(objectKey)?.usedAt;

  function recordUse(objectKey: string): void {
    const time = Math.round(clock.getServerTime());
    if (time - (getLastUseTime(objectKey) ?? 0) >= USE_RESOLUTION_MS)
      void uses.putRecords([{ objectKey, usedAt: time }], USE_WRITE_DELAY_MS);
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
    recordClearing: (objectKeys) =>
      void uses.putRecords(objectKeys.map((objectKey) => ({ objectKey, usedAt: CLEARED_TIME }))),
    removeUseRecords: (matchesKey) => void uses.removeRecords([...uses.getState().records.keys()].filter(matchesKey)),
  };
}

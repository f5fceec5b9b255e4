// The appearance settings. They belong to the device, so they outlast a sign-out.
import { createStore } from 'zustand/vanilla';
import type { AppearanceSettings } from '../../domain/account/appearance';
import type { KeyValueStore, ReadonlyStore } from '../../types/adapters';
import { reportError } from '../platform/errorReporter';
import { STORAGE_KEY_PREFIX } from '../storage/accountStorage';

const STORAGE_KEY = `${STORAGE_KEY_PREFIX}appearance`;
const DEFAULT_SETTINGS: AppearanceSettings = { colorScheme: 'system', background: 'sky' };

export interface AppearanceService {
  store: ReadonlyStore<{ settings: AppearanceSettings; isLoaded: boolean }>;
  /** Applies at once. Rejects if the store rejects the write. */
  updateSettings(changes: Partial<AppearanceSettings>): Promise<void>;
}

export function createAppearanceService(keyValueStore: KeyValueStore): AppearanceService {
  const store = createStore(() => ({ settings: DEFAULT_SETTINGS, isLoaded: false }));
  keyValueStore
    .getItem(STORAGE_KEY)
    .then((json) => json && store.setState({ settings: JSON.parse(json) as AppearanceSettings }))
    .catch((error: unknown) => reportError(`getItem for ${STORAGE_KEY}`, error))
    .finally(() => store.setState({ isLoaded: true }));
  return {
    store,
    updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      store.setState({ settings });
      return keyValueStore.writeEntries([[STORAGE_KEY, JSON.stringify(settings)]]);
    },
  };
}

// Everything that an entry point passes to createApp.
import type { StoreApi } from 'zustand/vanilla';
import type { AppearanceSettings } from '../domain/account/appearance';
import type { Device } from '../domain/account/user';
import type { CallAdapters } from '../domain/call/call';
import type { Backend } from './backend';
import type { MediaAdapters } from './media';
import type { NotificationAdapters } from './notifications';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  getKeys(): Promise<readonly string[]>;
  /** A `null` value removes its key. The other values are stored all together or not at all. */
  writeEntries(entries: [key: string, value: string | null][]): Promise<void>;
  /** On desktop, where closing a window aborts its unfinished writes. */
  exitJournal?: {
    /** Synchronous. The next `writeEntries` of a running app discards the journal. */
    recordEntries(entries: [key: string, value: string | null][]): void;
    /** Requires the instance lock. */
    replayEntries(): Promise<void>;
  };
}

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
  /** In the foreground and, on desktop, the focused window. */
  isFocused: boolean;
}

/** Grants one window at a time the use of the local store. */
export interface InstanceLock {
  /** A handover waits for `onChange(false)`, which must store everything. */
  requestLock(onChange: (isHeld: boolean) => Promise<void>): void;
  takeOverLock(): Promise<void>;
  /** Until `signal` aborts, `hasUnsavedWorkElsewhere` is true in the other windows. */
  reportUnsavedWork(signal: AbortSignal): void;
  hasUnsavedWorkElsewhere(): Promise<boolean>;
}

export interface AppShellState {
  isInstalled: boolean;
  /** Set while the browser offers its install dialog. */
  promptInstall: (() => Promise<void>) | null;
  /** Set once a new version has been downloaded. Restarts the app. */
  activateUpdate: (() => void) | null;
  /** Restarts the app to load its code again. Rejects, and does not restart, if the host is unreachable. */
  reloadCode(): Promise<void>;
}

export type CreateAppShell = (restartApp: () => Promise<void>) => ReadonlyStore<AppShellState>;

export type ApplySystemTheme = (colorScheme: AppearanceSettings['colorScheme'], titleBarColor: string) => void;

export interface CoreAdapters {
  backend: Backend;
  keyValueStore: KeyValueStore;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  instanceLock: InstanceLock;
  describeDevice(): Promise<Pick<Device, 'name' | 'platform'>>;
  generateId(): string;
  /** The device clock, which may be skewed. */
  getDeviceTime(): number;
}

export type Adapters = CoreAdapters & MediaAdapters & CallAdapters & NotificationAdapters;

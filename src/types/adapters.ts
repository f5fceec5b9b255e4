// Everything that an entry point passes to createApp.
import type { StoreApi } from 'zustand/vanilla';
import type { AppearanceSettings } from '../domain/account/appearance';
import type { Device } from '../domain/account/user';
import type { Backend } from './backend';
import type { CallAdapters } from './calls';
import type { MediaAdapters } from './media';
import type { NotificationAdapters } from './notifications';

export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A `null` value removes its key. */
export type StoreEntry = [key: string, value: string | null];

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  getKeys(): Promise<readonly string[]>;
  /** The values are stored all together or not at all, and the removals no earlier. */
  writeEntries(entries: StoreEntry[]): Promise<void>;
  /** On desktop, where closing a window aborts its unfinished writes. Synchronous. */
  exitJournal?: {
    readEntries(): StoreEntry[];
    /** Replaces the journal. */
    recordEntries(entries: StoreEntry[]): void;
  };
}

/** Receives every error that no screen shows. `operation` names what failed. */
export type ErrorReporter = (operation: string, cause: unknown) => void;

export interface DeviceStatus {
  /** Whether there is a network. Only an account's `ConnectionState` tracks whether the server answers. */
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

/** Setting `token` opens that invitation, as soon as an account with a profile is signed in. */
export type PendingInvitation = StoreApi<{ token?: string }>;

export type CreatePendingInvitation = (adapters: CoreAdapters) => PendingInvitation;

/** The addresses of this deployment's operator. */
export interface OperatorSettings {
  /** The desktop app's URL, with a trailing slash. Invitation links start with it. */
  appUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
  supportEmail?: string;
}

export type ApplySystemTheme = (colorScheme: AppearanceSettings['colorScheme'], titleBarColor: string) => void;

export interface CoreAdapters {
  backend: Backend;
  operator: OperatorSettings;
  keyValueStore: KeyValueStore;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  instanceLock: InstanceLock;
  describeDevice(): Promise<Pick<Device, 'name' | 'platform'>>;
  reportError: ErrorReporter;
  generateId(): string;
  /** The device clock, which may be skewed. */
  getDeviceTime(): number;
}

export type Adapters = CoreAdapters & MediaAdapters & CallAdapters & NotificationAdapters;

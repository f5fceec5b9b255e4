// The call on this device, and the call that the account has on another.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalCall } from '../domain/call/localCall';
import type { ReadonlyStore } from '../types/adapters';
import type { AudioActivity } from '../types/calls';

export interface CallControls {
  /** Separate from the call, because it changes several times a second. */
  activity: ReadonlyStore<AudioActivity>;
  /** Rejects with an `AppError`, and the call keeps ringing. */
  acceptCall(): Promise<void>;
  /** Cancels, declines or hangs up. */
  leaveCall(): void;
  setMuted(isMuted: boolean): void;
  selectOutput(outputId: string): Promise<void>;
  selectMicrophone(microphoneId: string): void;
  setMinimized(isMinimized: boolean): void;
  /** Removes an ended call from the store before its delay is over. */
  dismissCall(): void;
}

/** `call.phase` is `incoming` exactly while this device rings. */
export type CallStoreState = { call: null; controls: null } | { call: LocalCall; controls: CallControls };

export type RemoteCall = Pick<LocalCall, 'id' | 'subject' | 'connectedAt'>;

export interface CallStores {
  store: StoreApi<CallStoreState>;
  remoteCall: StoreApi<RemoteCall | null>;
}

export function createCallStores(): CallStores {
  return {
    store: createStore<CallStoreState>(() => ({ call: null, controls: null })),
    remoteCall: createStore<RemoteCall | null>(() => null),
  };
}

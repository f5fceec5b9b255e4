// The infrastructure that all of one account's services share.
import type { DeviceSession } from '../../domain/account/user';
import { AppError } from '../../domain/common/errors';
import type { Adapters } from '../../types/adapters';
import type { Backend } from '../../types/backend';
import { createAccountStorage, type AccountStorage } from '../storage/accountStorage';
import { createServerClock, type ServerClock } from '../sync/serverClock';
import { createWriteQueue, type WriteQueue } from '../sync/writeQueue';

export interface AccountCore extends DeviceSession {
  adapters: Adapters;
  backend: Backend;
  storage: AccountStorage;
  clock: ServerClock;
  writeQueue: WriteQueue;
  /** Aborted when the account client is disposed. */
  signal: AbortSignal;
  addCleanup(cleanup: () => void): void;
  /** Like `backend.callFunction`, but rejects at once while offline. */
  callFunction: Backend['callFunction'];
}

export interface AccountService {
  /** Every screen but the chat list waits for it, so large or rarely used data loads on demand instead. */
  loadLocalState?(): Promise<unknown>;
  /** Attaches listeners and resumes queued work. Runs after the first paint, offline too. */
  startSync?(): void;
  /** Counts the user's changes that exist only on this device. */
  countUnsyncedItems?(): number;
}

export function createAccountCore(adapters: Adapters, session: DeviceSession, signal: AbortSignal): AccountCore {
  const { backend } = adapters;
  const storage = createAccountStorage(adapters.keyValueStore, session.userId);
  return {
    ...session,
    adapters,
    backend,
    storage,
    signal,
    clock: createServerClock(adapters, storage, session),
    writeQueue: createWriteQueue(backend, storage, signal),
    addCleanup: (cleanup) => (signal.aborted ? cleanup() : signal.addEventListener('abort', () => cleanup())),
    async callFunction(contract, request) {
      if (!adapters.deviceStatus.getState().isOnline) {
        throw new AppError('common.errors.offline', `${contract.name} requires isOnline to be true`);
      }
      return backend.callFunction(contract, request);
    },
  };
}

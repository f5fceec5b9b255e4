// The infrastructure that all of one account's services share.
import type { DeviceSession } from '../../domain/account/user';
import { AppError } from '../../domain/common/errors';
import type { Adapters, ErrorReporter } from '../../types/adapters';
import type { Backend } from '../../types/backend';
import { createDocumentWrites, type DocumentWrites } from '../jobs/documentWrites';
import { createJobQueue, type JobQueue } from '../jobs/jobQueue';
import { createSendPause, type SendPause } from '../jobs/sendPause';
import { createAccountStorage, type AccountStorage } from '../storage/accountStorage';
import { createRecordTable, type RecordTable, type TableOptions } from '../storage/recordTable';
import { createConnectionState, type ConnectionState } from '../sync/connectionState';
import { createMonitoredBackend } from '../sync/monitoredBackend';
import { createServerClock, type ServerClock } from '../sync/serverClock';
import type { SyncedRecordView } from '../../stores/recordStore';

export interface RegisteredTable {
  table: Pick<RecordTable<unknown>, 'name' | 'loadRecords' | 'serializeRows'> &
    Partial<Pick<SyncedRecordView<unknown>, 'syncStatus'> & { startSync(): void }>;
  /** Its own service loads it and starts its sync. */
  isLoadedOnDemand?: boolean;
}

export interface AccountCore extends DeviceSession {
  adapters: Adapters;
  /** Its reads survive a replacement of the streams, and reject with an `AppError` when the server is unreachable. */
  backend: Backend;
  connection: ConnectionState;
  storage: AccountStorage;
  tables: RegisteredTable[];
  /** A table that is loaded with the account client. Must be called while the client is being built. */
  createTable<T>(options: TableOptions<T>): RecordTable<T>;
  clock: ServerClock;
  jobs: JobQueue;
  documentWrites: DocumentWrites;
  sendPause: SendPause;
  /** Aborted when the account client is disposed. */
  signal: AbortSignal;
  addCleanup(cleanup: () => void): void;
  /** Ignores errors after the disposal, which interrupts every operation. */
  reportError: ErrorReporter;
  /** Reports the rejection of a task that nothing waits for. */
  runInBackground(operation: string, task: Promise<unknown>): void;
  /** Like `backend.callFunction`, but rejects at once while offline. */
  callFunction: Backend['callFunction'];
}

export interface AccountService {
  /** Runs once the tables are loaded, before the client is returned. */
  observeTables?(): void;
  /** Attaches listeners. Runs after the first paint, offline too. */
  startSync?(): void;
  /** Like `startSync`, for large documents. Their listeners follow those of the chat list. */
  startBulkSync?(): void;
}

export function createAccountCore(adapters: Adapters, session: DeviceSession, signal: AbortSignal): AccountCore {
  const storage = createAccountStorage(adapters, session.userId);
  const connection = createConnectionState(adapters, signal);
  const backend = createMonitoredBackend(adapters, connection, signal);
  const tables: RegisteredTable[] = [];

  function reportError(operation: string, cause: unknown): void {
    if (!signal.aborted) adapters.reportError(operation, cause);
  }

  function createTable<T>(options: TableOptions<T>): RecordTable<T> {
    const table = createRecordTable(storage, options);
    tables.push({ table });
    return table;
  }

  const jobs = createJobQueue({ createTable, connection, signal, reportError });
  const clock = createServerClock({ ...adapters, backend, reportError }, storage, session);
  return {
    ...session,
    adapters,
    backend,
    connection,
    storage,
    tables,
    createTable,
    jobs,
    signal,
    reportError,
    clock,
    sendPause: createSendPause({ backend, clock, jobs, signal, deviceId: session.deviceId }),
    documentWrites: createDocumentWrites(jobs, backend),
    addCleanup: (cleanup) => (signal.aborted ? cleanup() : signal.addEventListener('abort', () => cleanup())),
    runInBackground: (operation, task) => void task.catch((error: unknown) => reportError(operation, error)),
    async callFunction(contract, request) {
      if (!connection.isOnline()) throw new AppError('common.errors.offline', `${contract.name} needs a connection`);
      return backend.callFunction(contract, request);
    },
  };
}

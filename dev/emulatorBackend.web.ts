// The desktop app's Backend on the emulators, through emulatorWorker.ts.
import { startWorkerBackend } from '../src/services/backend/workerBackend';
import type { Backend } from '../src/types/backend';
import type { ServiceAddresses } from './ports';

export function createEmulatorBackend(addresses: ServiceAddresses): Promise<Backend> {
  return startWorkerBackend(addresses);
}

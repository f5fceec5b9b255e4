// Connects the desktop app to the configured Firebase project, through productionWorker.ts.
import type { FirebaseOptions } from 'firebase/app';
import type { Backend } from '../../types/backend';
import { startWorkerBackend } from './workerBackend';

export function createProductionBackend(options: FirebaseOptions): Promise<Backend> {
  return startWorkerBackend(options);
}

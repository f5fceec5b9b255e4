// The app's Backend on the emulators.
import { listAuthPersistences } from '../src/config/authPersistence';
import { createFirebaseBackend } from '../src/services/backend/firebaseBackend';
import type { Backend } from '../src/types/backend';
import { connectToEmulators } from './emulatorConnection';
import type { ServiceAddresses } from './ports';

export function createBackend(addresses: ServiceAddresses): Backend {
  return createFirebaseBackend(connectToEmulators(addresses, listAuthPersistences()));
}

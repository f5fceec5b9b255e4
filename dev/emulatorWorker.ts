// The worker that runs the Firebase SDK for the desktop app on the emulators.
import { indexedDBLocalPersistence } from 'firebase/auth';
import { hostBackend } from '../src/services/backend/backendHost';
import { createFirebaseBackend } from '../src/services/backend/firebaseBackend';
import { connectToEmulators } from './emulatorConnection';
import type { ServiceAddresses } from './ports';

declare const self: Worker;

hostBackend(self, (addresses: ServiceAddresses) =>
  createFirebaseBackend(connectToEmulators(addresses, indexedDBLocalPersistence)),
);

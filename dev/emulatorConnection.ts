// Points the Firebase SDK at the emulators.
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { initializeFirebase, type FirebaseConnection } from '../src/config/firebase';
import { EMULATOR_PROJECT_ID, type ServiceAddresses } from './ports';

export function connectToEmulators(
  { host, ports }: ServiceAddresses,
  persistence: Persistence | Persistence[],
  appName?: string,
): FirebaseConnection {
  const connection = initializeFirebase({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
  return { ...connection, probeUrl: `http://${host}:${ports.firestore}/` };
}

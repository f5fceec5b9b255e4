// A device in Node: the real client services on the emulators, with in-memory storage.
import { addresses } from './emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { connectToEmulators } from '../../dev/emulatorConnection';
import { createDeviceSession } from '../../functions/src/auth/deviceSessions';
import type { AccountClient } from '../../src/services/account/accountClient';
import { createSessionController, type SessionController } from '../../src/services/auth/sessionController';
import { createFirebaseBackend } from '../../src/services/backend/firebaseBackend';
import { createLazyBackend } from '../../src/services/backend/lazyBackend';
import type { Adapters } from '../../src/types/adapters';
import type { Backend } from '../../src/types/backend';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { addStreamWatchdog } from './streamWatchdog';
import { waitUntil } from './waitUntil';
import { createClientViews } from './clientViews';

setLogLevel('silent');

export function createNodeBackend(firestorePort = addresses.ports.firestore): Backend {
  const deviceAddresses = { ...addresses, ports: { ...addresses.ports, firestore: firestorePort } };
  return createLazyBackend(
    async () =>
      addStreamWatchdog(createFirebaseBackend(connectToEmulators(deviceAddresses, inMemoryPersistence, randomUUID()))),
    console.error,
  );
}

interface TestDeviceOptions {
  /** Injects faults or counts operations. Applied again after each restart. */
  wrapBackend?(backend: Backend): Backend;
  adapters?: Partial<Adapters>;
  firestorePort?: number;
}

const runningDevices = new Set<{ stopApp(): Promise<void> }>();

/** Signs `account` in on a new device. Call `stopAllDevices` in `afterEach`. */
export async function startDevice(account: { email: string }, options: TestDeviceOptions = {}) {
  const signInResult = await createDeviceSession(account.email, { name: 'Test device', platform: 'desktop' });
  const adapters = { ...createFakeAdapters(), ...options.adapters } as ReturnType<typeof createFakeAdapters>;
  const createBackend = () => (options.wrapBackend ?? ((backend) => backend))(createNodeBackend(options.firestorePort));
  let backend = createBackend();

  const device = {
    adapters,
    session: createSessionController({ ...adapters, backend }) as SessionController,
    get client(): AccountClient {
      return device.session.store.getState().client!;
    },
    setOnline: (isOnline: boolean) => adapters.deviceStatus.setState({ isOnline }),
    /** Ends the process: the SDK's pending writes are lost, the local store is kept. */
    async stopApp() {
      if (!runningDevices.delete(device)) return;
      await device.client?.disposeClient();
      await backend.signOut();
    },
    async restartApp() {
      await device.stopApp();
      backend = createBackend();
      await backend.signIn(signInResult.customToken);
      device.session = createSessionController({ ...adapters, backend });
      runningDevices.add(device);
      await waitUntil(() => device.client.userId);
      await device.session.connectClient();
    },
    ...createClientViews(() => device.client),
  };

  runningDevices.add(device);
  await device.session.completeSignIn(signInResult);
  await device.session.connectClient();
  await waitUntil(() => {
    if (!device.client.messaging.chatList.getState().hasSynced) throw new Error('chatList.hasSynced is false');
  });
  return device;
}

export async function stopAllDevices() {
  await Promise.all([...runningDevices].map((device) => device.stopApp()));
}

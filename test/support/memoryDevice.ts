// Alice's device on a server in memory, for tests that need more history than the emulator's triggers can take.
import { createAccountClient } from '../../src/services/account/accountClient';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createClientViews } from './clientViews';
import { SESSION } from './memoryServer';
import { createOperationCounter } from './operationCounter';
import { waitUntil } from './waitUntil';

const clients = [];
afterEach(() => Promise.all(clients.splice(0).map((client) => client.disposeClient())));

export async function startMemoryDevice(server, adapters = createFakeAdapters()) {
  const { counts, wrapBackend } = createOperationCounter();
  const device = {
    ...createClientViews(() => device.client),
    adapters,
    counts,
    client: undefined,
    setOnline: (isOnline: boolean) => adapters.deviceStatus.setState({ isOnline }),
    async restartApp(whileStopped?: () => unknown) {
      await device.client?.disposeClient();
      await whileStopped?.();
      device.client = await createAccountClient({ ...adapters, backend: wrapBackend(server) }, SESSION);
      clients.push(device.client);
      device.client.startSync();
    },
  };
  await device.restartApp();
  await waitUntil(() => expect(device.client.messaging.chatList.getState().hasSynced).toBe(true));
  return device;
}

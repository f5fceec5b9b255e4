// Devices with the real favorites service on a simulated server. A test decides when each request, response and
// snapshot arrives. The server enforces the base-version rule of firestore.rules. Requires Jest's fake timers.
import { randomUUID } from 'node:crypto';
import { createAccountCore } from '../../src/services/account/accountCore';
import { createFavoriteService } from '../../src/services/favorites/favoriteService';
import { createFakeAdapters } from './fakeAdapters';
import { createMemoryBackend } from './memoryBackend';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

export function createFavoriteNetwork() {
  const userId = randomUUID();
  const server = createMemoryBackend(userId);
  const faults = { rejectsCommits: false };
  const devices = [];
  const noteVersions = [];

  async function commitWrites(writes) {
    const isStale = ({ path, fields }) => (server.documents.get(path)?.writeId ?? null) !== fields.baseWriteId;
    if (faults.rejectsCommits || writes.some(isStale)) throw new Error('permission-denied');
    await server.commitWrites(writes);
  }

  async function addDevice() {
    const adapters = createFakeAdapters();
    const session = { userId, deviceId: randomUUID(), email: 'user@example.test', signedInAt: Date.now() };
    let packets = [];
    let snapshots = [];
    let stopApp;

    const sendRequest = (handleRequest) =>
      new Promise((resolve, reject) =>
        packets.push(() =>
          handleRequest().then(
            (result) => packets.push(() => resolve(result)),
            (error) => packets.push(() => reject(error)),
          ),
        ),
      );
    const backend = {
      ...server,
      commitWrites: async (writes) =>
        writes[0].path.includes('/noteVersions/')
          ? noteVersions.push(writes[0].fields)
          : sendRequest(() => commitWrites(writes)),
      getDocument: (path) => sendRequest(() => server.getDocument(path)),
      subscribeToQuery: (query, onUpdate) =>
        server.subscribeToQuery(query, (update) => snapshots.push(() => onUpdate(update))),
    };

    /** Resolves to whether anything was delivered. */
    async function deliverNext(queue) {
      if (!adapters.deviceStatus.getState().isOnline || queue.length === 0) return false;
      queue.shift()();
      await flushPromises();
      return true;
    }

    const device = {
      adapters,
      favorites: undefined as ReturnType<typeof createFavoriteService>,
      setOnline: (isOnline: boolean) => adapters.deviceStatus.setState({ isOnline }),
      deliverPacket: () => deliverNext(packets),
      deliverSnapshot: () => deliverNext(snapshots),
      /** Loses every request and response in transit. */
      async restartApp() {
        await stopApp?.();
        [packets, snapshots] = [[], []];
        const controller = new AbortController();
        const core = createAccountCore({ ...adapters, backend }, session, controller.signal);
        stopApp = () => {
          controller.abort();
          return core.storage.closeStorage();
        };
        device.favorites = createFavoriteService(core);
        device.jobs = core.jobs;
        await Promise.all(core.tables.map(({ table, isLoadedOnDemand }) => isLoadedOnDemand || table.loadRecords()));
        core.jobs.startRunning();
        device.favorites.startBulkSync();
        await flushPromises();
      },
    };
    await device.restartApp();
    devices.push(device);
    return device;
  }

  async function deliverAll() {
    await flushPromises();
    for (const device of devices) {
      if ((await device.deliverPacket()) || (await device.deliverSnapshot())) return deliverAll();
    }
  }

  /** Devices that all have one synced note. */
  async function seedSharedNote(deviceCount: number, bodyMarkdown = 'base') {
    while (devices.length < deviceCount) await addDevice();
    const noteId = await devices[0].favorites.createNote({ title: 'Shared', bodyMarkdown });
    await deliverAll();
    return { devices, noteId };
  }

  return { server, noteVersions, faults, addDevice, deliverAll, seedSharedNote };
}

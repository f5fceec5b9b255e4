import { database } from '../support/accounts';
import { createAccountClient } from '../../src/services/account/accountClient';
import { readStoredSession } from '../../src/services/auth/sessionStorage';
import { memoryObjects } from '../fakes/fakeMediaAdapters';
import { createMemoryBackend } from '../fakes/memoryBackend';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createClientViews } from '../support/clientViews';
import { loadFormat1Fixture } from '../support/format1Fixture';
import { listFilePaths } from '../support/mediaDevices';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { subscribeToRecentCalls } from '../../src/services/calls/callQueries';
import { purgeFinishedCalls } from '../../functions/src/calls/callTransitions';

let device;
afterEach(() => Promise.all([device?.stopApp(), stopAllDevices()]).then(() => (device = undefined)));

const listIds = (records) => records.map(({ id }) => id);
const listMembershipIds = ({ serverMessageIds, messageIds, earlierPeriodMessageIds }) =>
  serverMessageIds.length === 0
    ? messageIds
    : serverMessageIds.filter((id) => [...messageIds, ...earlierPeriodMessageIds].includes(id));
/** Release 1.0.0 did not show a user the message about their own departure. */
const omitDepartures = (messages, expectedIds) =>
  messages.filter(({ id, kind }) => kind !== 'system' || expectedIds.includes(id));

async function assertOpensWhole(client, expected) {
  const views = createClientViews(() => client);
  for (const { id, chat, draft, messages, unsentMessages } of Object.values(expected.chats)) {
    expect(views.getChat(id)).toMatchObject(chat);
    expect(await views.scrollThroughHistory(id)).toMatchObject(
      messages.map((message) => (message.state === 'recalled' ? { ...message, kind: 'recalled' } : message)),
    );
    expect(views.listUnsentMessages(id)).toMatchObject(
      unsentMessages.map(({ isAwaitingReadBack, ...message }) =>
        isAwaitingReadBack ? { ...message, state: 'failed' } : message,
      ),
    );
    expect(client.messaging.drafts.getRecord(id) ?? null).toEqual(draft && expect.objectContaining(draft));
  }
  await client.favorites.loadFavorites();
  expect(client.favorites.listFavorites()).toMatchObject(expected.favorites);
}

test('a device of release 1.0.0 opens whole while offline', async () => {
  const { expected, adapters, startApp } = await loadFormat1Fixture();
  const expectedPaths = listFilePaths({ adapters });
  device = await startApp({ isOnline: false });
  await assertOpensWhole(device.client, expected);
  await (await device.client.media.loadLibrary()).removeUnreferencedFiles();
  expect(listFilePaths(device)).toEqual(expectedPaths);
  expect(adapters.reportedErrors).toEqual([]);
});

test('it opens whole after a migration that stops at any write, or halfway through one', async () => {
  const { expected, adapters } = await loadFormat1Fixture();
  adapters.deviceStatus.setState({ isOnline: false });
  const session = await readStoredSession(adapters);
  const format1Entries = await adapters.keyValueStore.getEntries('');
  const finalStates = new Set();

  async function openStore(keyValueStore) {
    const client = await createAccountClient(
      { ...adapters, keyValueStore, backend: createMemoryBackend(session.userId) },
      session,
    );
    await assertOpensWhole(client, expected);
    await client.disposeClient();
  }

  for (let maxStepCount = 0, wasInterrupted = true; wasInterrupted; maxStepCount++) {
    const store = createMemoryKeyValueStore();
    await store.writeEntries(format1Entries);
    let stepCount = 0;
    // Like AsyncStorage, which stores the values and the removals in two steps.
    async function writeEntries(entries) {
      for (const step of [entries.filter(([, value]) => value), entries.filter(([, value]) => !value)]) {
        if (step.length > 0 && ++stepCount > maxStepCount) throw new Error('The process has ended');
        await store.writeEntries(step);
      }
    }
    await openStore({ ...store, writeEntries });
    wasInterrupted = stepCount > maxStepCount;
    await openStore(store);
    finalStates.add(JSON.stringify(await store.getEntries('')));
  }
  expect(finalStates.size).toBe(1);
});

test('its queued work reaches the server once, and it receives what it lacks, with its earlier periods', async () => {
  const { expected, startApp } = await loadFormat1Fixture();
  device = await startApp();
  device.client.messaging.retryMessage(expected.chats.cleared.unsentMessages[0].id);

  for (const { id, afterSync } of Object.values(expected.chats)) {
    device.openWindow(id);
    await waitUntil(async () => {
      const [messages, expectedIds] = [await device.scrollThroughHistory(id), listMembershipIds(afterSync)];
      expect(listIds(omitDepartures(messages, expectedIds))).toEqual(expectedIds);
      expect(device.getChat(id).unreadCount).toBe(afterSync.unreadCount);
      expect(device.listUnsentMessages(id)).toMatchObject(
        afterSync.rejectedMessageIds.map((messageId) => ({ id: messageId, failure: 'rejected' })),
      );
    });
    const { docs } = await database.collection(`conversations/${id}/messages`).get();
    expect(listIds(docs)).toEqual([...afterSync.serverMessageIds].sort());
  }
  for (const [path, fields] of Object.entries(expected.afterSync.documents)) {
    await waitUntil(async () => expect((await database.doc(path).get()).data()).toMatchObject(fields));
  }
  expect([...memoryObjects.keys()]).toEqual(expect.arrayContaining(expected.afterSync.objectKeys));

  const { leftGroup, removedGroup } = expected.chats;
  await waitUntil(() => expect(device.getChat(removedGroup.id).isRemovedGroup).toBe(true));
  const newDevice = await startDevice(expected.accounts.alice);
  await waitUntil(async () =>
    expect(listIds(await newDevice.scrollThroughHistory(leftGroup.id))).toEqual(
      expect.arrayContaining(listIds(leftGroup.messages)),
    ),
  );
});

test('a call of format 1 is in Recent calls, and is deleted with an account', async () => {
  const { expected, startApp } = await loadFormat1Fixture();
  device = await startApp();
  const onCalls = jest.fn();
  device.client.addCleanup(subscribeToRecentCalls(device.client, onCalls));
  await waitUntil(() => expect(onCalls.mock.lastCall[0]).toHaveLength(1));
  const [[call]] = onCalls.mock.lastCall;
  expect(call).toMatchObject({ kind: 'direct', state: 'ended', durationSec: 1, busyUserIds: [] });
  expect(Object.values(call.participants)).toMatchObject([{ status: 'left' }, { status: 'left' }]);

  await purgeFinishedCalls(expected.accounts.alice.id);
  await waitUntil(() => expect(onCalls).toHaveBeenLastCalledWith([]));
});

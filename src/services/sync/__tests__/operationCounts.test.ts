import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { ALICE, BOB, CAROL, createTestServer } from '../../../../test/support/memoryServer';
import { getDeliveryState } from '../../../domain/message/keyRanges';
import { SYNC_OVERLAP_MS } from '../checkpointedListener';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

jest.useFakeTimers({ advanceTimers: true, doNotFake: ['queueMicrotask', 'nextTick'] });
const advanceTime = (durationMs = 2_000) => jest.advanceTimersByTimeAsync(durationMs);

/** Alice's device, with a synced chat with Bob. */
async function startSubject(adapters = createFakeAdapters()) {
  // Every test then starts with a new clock measurement.
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  const server = createTestServer();
  const id = server.seedContact(BOB);
  server.seedHistory(id, 1);
  const [listenedPaths, deliveredBodies] = [[], []];
  function subscribeToQuery(query, onUpdate) {
    listenedPaths.push(query.path);
    const unsubscribe = server.subscribeToQuery(query, (update) => {
      deliveredBodies.push(...update.changedDocuments.flatMap(({ value }) => value.body ?? []));
      onUpdate(update);
    });
    return () => unsubscribe() && listenedPaths.splice(listenedPaths.indexOf(query.path), 1);
  }
  const device = await startMemoryDevice({ ...server, subscribeToQuery }, adapters);
  await advanceTime();
  return {
    server,
    id,
    device,
    takeDeliveredBodies: () => deliveredBodies.splice(0),
    countListeners: (name) => listenedPaths.filter((path) => path.endsWith(`/${name}`)).length,
    setForeground: (isForeground) => adapters.deviceStatus.setState({ isForeground, isFocused: isForeground }),
    getServerMarker: () => server.documents.get(`conversations/${id}/members/${ALICE.id}`).lastReadMessageId,
    moveMarker(user, { serverAt, clientSequence }) {
      const membership = server.documents.get(`conversations/${id}/members/${ALICE.id}`);
      const marker = { lastReadAt: serverAt, lastReadSequence: clientSequence, serverUpdatedAt: Date.now() };
      server.setDocument(`conversations/${id}/members/${user.id}`, { ...membership, ...marker, userId: user.id });
    },
  };
}

test('a backlog that was older than the overlap at its sync is not read again, and a late commit still is', async () => {
  const { server, id, device, takeDeliveredBodies } = await startSubject();
  await device.restartApp(async () => {
    server.seedMessage(id, BOB, { body: 'backlog' });
    await advanceTime(2 * SYNC_OVERLAP_MS);
  });
  await advanceTime();
  // The marker's timestamp gives the device the server time.
  device.client.messaging.markChatRead(id);
  await advanceTime();
  expect(takeDeliveredBodies()).toEqual(['backlog']);

  const serverAt = Date.now() - SYNC_OVERLAP_MS + MINUTE_MS;
  await device.restartApp(() => server.seedMessage(id, BOB, { body: 'late', serverAt }));
  await advanceTime();
  expect(takeDeliveredBodies()).toEqual(['late']);
});

test.each([HOUR_MS, -HOUR_MS])('a device clock that jumps by %i ms does not raise a lower bound', async (jumpMs) => {
  let offsetMs = 0;
  const { device } = await startSubject({ ...createFakeAdapters(), getDeviceTime: () => Date.now() + offsetMs });
  const bounds = [];
  device.client.clock.subscribeToLowerBound((time) => bounds.push(time));
  const subscriptionTime = Date.now();
  await advanceTime(4 * MINUTE_MS);
  offsetMs = jumpMs;
  device.client.clock.recordTimestamp(Date.now());
  expect(bounds.filter((time) => time > subscriptionTime)).toEqual([]);
});

test('after a suspension, a reconnection has no settled message to bill and no listener of a closed chat', async () => {
  const { server, id, device, setForeground, countListeners, takeDeliveredBodies } = await startSubject();
  const getMessages = device.openConversation(id);
  server.seedMessage(server.seedContact(CAROL), CAROL, { body: 'closed' });
  server.seedMessage(id, BOB, { body: 'settled' });
  await advanceTime(2 * SYNC_OVERLAP_MS);
  server.seedMessage(id, BOB, { body: 'recent' });
  await advanceTime();
  const { readCount } = device.counts;
  [false, true, false].forEach(setForeground);
  await advanceTime();
  expect([device.counts.readCount, countListeners('messages')]).toEqual([readCount, 2]);

  takeDeliveredBodies();
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
  setForeground(true);
  server.seedMessage(id, BOB, { body: 'new' });
  await advanceTime();
  expect([takeDeliveredBodies(), countListeners('messages')]).toEqual([['recent', 'new'], 1]);
  expect([getMessages().length, device.client.isCurrent()]).toEqual([4, true]);
});

test('read markers have a listener only while a visible window has an own message that is not read', async () => {
  const { id, device, setForeground, countListeners, moveMarker } = await startSubject();
  const messageWindow = device.openWindow(id);
  const getLastMessage = () => messageWindow.getState().messages.at(-1);
  const listenerCounts = [];
  for (const performAction of [
    () => undefined,
    () => device.client.messaging.sendText(id, 'hi'),
    () => setForeground(false),
    () => setForeground(true),
    () => moveMarker(BOB, getLastMessage()),
  ]) {
    performAction();
    await advanceTime();
    listenerCounts.push(countListeners('members'));
  }
  expect(listenerCounts).toEqual([0, 1, 0, 1, 0]);
  expect(getDeliveryState(getLastMessage(), messageWindow.getState().readRanges)).toBe('read');
});

describe('a marker that passes only own messages', () => {
  async function startWithDeferredMarker() {
    const subject = await startSubject();
    const message = subject.server.seedMessage(subject.id, ALICE, { body: 'own' });
    await advanceTime();
    subject.device.client.messaging.markChatRead(subject.id);
    await subject.device.restartApp();
    await advanceTime(30 * MINUTE_MS);
    expect(subject.getServerMarker()).toBeNull();
    subject.device.counts.writeCount = 0;
    return { ...subject, message };
  }

  test('shares the write of the next marker, which a loss of focus sends at once', async () => {
    const { server, id, device, setForeground, getServerMarker } = await startWithDeferredMarker();
    const answer = server.seedMessage(id, BOB, { body: 'answer' });
    await advanceTime();
    device.client.messaging.markChatRead(id);
    setForeground(false);
    await advanceTime(1);
    expect([getServerMarker(), device.counts.writeCount]).toEqual([answer.id, 1]);
  });

  test('is written when another member’s message commits behind it', async () => {
    const { server, id, message, getServerMarker } = await startWithDeferredMarker();
    server.seedMessage(id, BOB, { body: 'late', serverAt: message.serverAt - 1 });
    await advanceTime();
    expect(getServerMarker()).toBe(message.id);
  });

  test.each([false, true])('is written after a day, unless it is superseded: %s', async (isSuperseded) => {
    const { server, id, device, message, moveMarker, getServerMarker } = await startWithDeferredMarker();
    if (isSuperseded) moveMarker(ALICE, server.seedMessage(id, BOB, { body: 'answer' }));
    await advanceTime();
    await device.restartApp(() => advanceTime(24 * HOUR_MS));
    await advanceTime();
    expect(getServerMarker()).toBe(isSuperseded ? null : message.id);
  });
});

test('a running device measures the clock once an hour', async () => {
  const { device } = await startSubject();
  Object.assign(device.counts, { readCount: 0, writeCount: 0 });
  await advanceTime(3.5 * HOUR_MS);
  expect(device.counts).toEqual({ readCount: 3, writeCount: 3 });
});

test('a start reads the profile only if its revision has changed', async () => {
  const { server, device } = await startSubject();
  const readCounts = [];
  for (const revision of [0, 0, 1, 1]) {
    await device.restartApp(() =>
      server.setDocument(`users/${ALICE.id}`, { ...ALICE, displayName: `Name ${revision}` }),
    );
    await advanceTime();
    device.counts.readCount = 0;
    device.client.profile.syncProfile(revision);
    await advanceTime();
    readCounts.push(device.counts.readCount);
    expect(device.client.profile.store.getState().user.displayName).toBe(`Name ${revision}`);
  }
  expect(readCounts).toEqual([1, 0, 1, 0]);
});

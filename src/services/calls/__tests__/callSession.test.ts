import { randomUUID } from 'node:crypto';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { addCallServer } from '../../../../test/fakes/memoryCallServer';
import { getCallSummary } from '../../../domain/call/call';
import { CONFIRMATION_TIMEOUT_MS, MEDIA_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '../../../domain/call/sessionState';
import { createCallStores } from '../../../stores/callStore';
import { createConnectionState } from '../../sync/connectionState';
import { createCallSession } from '../callSession';
import { openSignalInbox } from '../signalChannel';

const [CALLER, CALLEE, MEMBER] = [1, 2, 3].map(() => ({ userId: randomUUID(), deviceId: randomUUID() }));
const OTHER_DEVICE = { ...CALLEE, deviceId: randomUUID() };
const GROUP_START = { action: 'startInGroup', conversationId: randomUUID(), calleeIds: [CALLEE.userId] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The callee's session. The others send no signals, so the media connects only through `reportState`. */
function createSession(startRequest = { action: 'start', calleeId: CALLEE.userId }) {
  const adapters = createFakeAdapters();
  const backend = createMemoryBackend(CALLEE.userId);
  const applyRequest = addCallServer(backend, CALLEE);
  const call = applyRequest({ ...startRequest, callId: randomUUID() }, CALLER);
  const applyAction = (action, actor, fields) => applyRequest({ ...fields, action, callId: call.id }, actor);
  const { store } = createCallStores();
  const connection = createConnectionState(adapters, new AbortController().signal);
  const clock = { getServerTime: () => Date.now() };
  const core = { ...CALLEE, adapters, backend, connection, clock, callFunction: backend.callFunction };
  const audio = adapters.callAudio;
  const onEnd = (request) => request && applyRequest(request, CALLEE);
  const session = createCallSession({ core, store, audio, call, subject: {}, microphoneId: 'default', onEnd });
  return {
    ...{ session, adapters, backend, audio, applyAction },
    getCall: () => store.getState().call,
    getControls: () => store.getState().controls,
    getRecord: () => backend.documents.get(`calls/${call.id}`),
    renewPeriodically: (actor) => setInterval(() => applyAction('renew', actor), 10_000),
  };
}

function startRinging(startRequest) {
  const context = createSession(startRequest);
  context.session.dispatchEvent({ type: 'invited' });
  return context;
}

async function acceptCall(startRequest) {
  const context = startRinging(startRequest);
  await context.getControls().acceptCall();
  return { ...context, media: context.audio.openedMedia[0] };
}

test.each([true, false])('rings for exactly 45 s when isOnline is %s', async (isOnline) => {
  const { adapters, audio, getCall } = startRinging();
  adapters.deviceStatus.setState({ isOnline });
  await jest.advanceTimersByTimeAsync(44_999);
  expect(getCall().phase).toBe('incoming');
  await jest.advanceTimersByTimeAsync(1);
  expect([getCall(), audio.playingTones.size, jest.getTimerCount()]).toEqual([null, 0, 0]);
});

test('stops ringing when the server hangs', async () => {
  const { backend, getCall } = startRinging();
  backend.callables.transitionCall.mockReturnValue(new Promise(() => undefined));
  await jest.advanceTimersByTimeAsync(50_000);
  expect(getCall()).toBeNull();
});

test('has no timer and records no duration when no audio path is found', async () => {
  const { media, getCall, getRecord, renewPeriodically } = await acceptCall();
  renewPeriodically(CALLER);
  await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS - 1);
  expect(getCall()).toMatchObject({ phase: 'connecting', connectedAt: null });
  await jest.advanceTimersByTimeAsync(1);
  expect(getCall()).toMatchObject({ end: { reason: 'failed' }, connectedAt: null });
  expect([getCallSummary(getRecord()), media.isOpen]).toEqual([{ outcome: 'failed', durationSec: 0 }, false]);
});

test('survives short interruptions, fails after a long one, and does not count its silence', async () => {
  const { media, getCall, getRecord, renewPeriodically } = await acceptCall();
  renewPeriodically(CALLER);
  for (let index = 0; index < 10; index++) {
    media.reportState('connected');
    media.reportState('disconnected');
    await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS - 1);
    expect(getCall().phase).toBe('reconnecting');
  }
  await jest.advanceTimersByTimeAsync(1);
  expect([getCall().end.reason, getCallSummary(getRecord())]).toEqual([
    'failed',
    { outcome: 'failed', durationSec: 179 },
  ]);
});

test('records a peer’s hang-up at the time that the peer reports', async () => {
  const { media, getCall, getRecord } = await acceptCall();
  media.reportState('connected');
  const departure = { action: 'hangUp', leftAt: Date.now() + 18_000 };
  await jest.advanceTimersByTimeAsync(21_000);
  media.options.onEvent({ type: 'peerDeparted', endpointId: media.listPeers()[0].endpointId, departure });
  expect(getCall().end).toMatchObject({ reason: 'ended', endedAt: departure.leftAt });
  expect(getCallSummary(getRecord())).toEqual({ outcome: 'ended', durationSec: 18 });
});

test.each([
  ['ends a direct call without blaming this device', undefined, MEDIA_TIMEOUT_MS, { end: { reason: 'peerLost' } }],
  ['leaves this device in a group call', GROUP_START, 60_000, { phase: 'waiting' }],
])('a killed peer %s', async (_, startRequest, elapsedMs, expectedCall) => {
  const { media, getCall } = await acceptCall(startRequest);
  media.reportState('connected');
  await jest.advanceTimersByTimeAsync(5_000);
  media.reportState('disconnected');
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(getCall()).toMatchObject(expectedCall);
});

test.each([
  [0, OTHER_DEVICE, { end: { reason: 'transferFailed' } }],
  [1, CALLEE, { isTransferredIn: true }],
])('a transfer times out with audio from %i of 2 members', async (connectedCount, expectedActor, expectedCall) => {
  const { session, audio, applyAction, getCall, getRecord } = createSession(GROUP_START);
  [MEMBER, OTHER_DEVICE].forEach((actor) => applyAction('join', actor));
  const media = await audio.openMedia();
  await session.enterCall(media, { action: 'transfer', callId: getRecord().id, endpointId: randomUUID() });
  for (const { endpointId } of media.listPeers().slice(0, connectedCount)) {
    media.options.onEvent({ type: 'peerStateChanged', endpointId, state: 'connected' });
  }
  await jest.advanceTimersByTimeAsync(TRANSFER_TIMEOUT_MS);
  const { endpoint, nextEndpoint } = getRecord().participants[CALLEE.userId];
  expect([endpoint.deviceId, nextEndpoint]).toEqual([expectedActor.deviceId, null]);
  expect(getCall()).toMatchObject(expectedCall);
});

test.each([true, false])('a transfer sends nothing until the old device confirms isMuted %s', async (isMuted) => {
  const { session, audio, applyAction, getCall, getRecord } = createSession();
  applyAction('join', OTHER_DEVICE);
  applyAction('renew', OTHER_DEVICE, { isMuted: !isMuted });
  const media = await audio.openMedia();
  await session.enterCall(media, { action: 'transfer', callId: getRecord().id, endpointId: randomUUID() });
  media.reportState('connected');
  await jest.advanceTimersByTimeAsync(CONFIRMATION_TIMEOUT_MS - 1);
  expect([media.isMuted, getCall().isTransferredIn]).toEqual([true, false]);
  applyAction('confirmTransfer', OTHER_DEVICE, { isMuted });
  await jest.advanceTimersByTimeAsync(0);
  expect([media.isMuted, getCall().isTransferredIn]).toEqual([isMuted, true]);
});

test('confirms its mute state to the target of a transfer', async () => {
  const { applyAction, getRecord } = await acceptCall();
  applyAction('transfer', OTHER_DEVICE);
  await jest.advanceTimersByTimeAsync(0);
  expect(getRecord().participants[CALLEE.userId].nextEndpoint.startsMuted).toBe(false);
});

test('reports a mute that happened offline once the server is back', async () => {
  const { adapters, getControls, getRecord } = await acceptCall();
  adapters.deviceStatus.setState({ isOnline: false });
  getControls().setMuted(true);
  await jest.advanceTimersByTimeAsync(1_000);
  adapters.deviceStatus.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(getRecord().participants[CALLEE.userId].isMuted).toBe(true);
});

test('keeps ringing with the microphone released when the request to join cannot be sent', async () => {
  const { adapters, audio, getCall, getControls } = startRinging();
  adapters.deviceStatus.setState({ isOnline: false });
  await expect(getControls().acceptCall()).rejects.toMatchObject({ reason: 'calls.errors.offline' });
  expect([getCall().phase, audio.openedMedia[0].isOpen]).toEqual(['incoming', false]);
});

test('releases a microphone that opens after the call has ended', async () => {
  const { audio, getCall, getControls } = startRinging();
  const acceptance = getControls().acceptCall();
  getControls().leaveCall();
  await acceptance;
  expect([getCall(), audio.openedMedia[0].isOpen]).toEqual([null, false]);
});

test('delivers the signals of one peer once and in sequence', async () => {
  const backend = createMemoryBackend(CALLEE.userId);
  const inbox = openSignalInbox({ backend, deviceId: CALLEE.deviceId }, 'call', 'own');
  const address = { recipientDeviceId: CALLEE.deviceId, recipientEndpointId: 'own', senderEndpointId: 'peer' };
  const receivedSequences = [];
  inbox
    .openChannel({ ...CALLER, endpointId: 'peer' })
    .setSignalHandler(({ sequence }) => receivedSequences.push(sequence));
  backend.setDocument('calls/call/signals/other', { ...address, senderDeviceId: MEMBER.deviceId, sequence: 3 });
  for (const sequence of [2, 0, 0, 1, 4]) {
    backend.setDocument(`calls/call/signals/${sequence}`, { ...address, senderDeviceId: CALLER.deviceId, sequence });
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(receivedSequences).toEqual([0, 1, 2]);
});

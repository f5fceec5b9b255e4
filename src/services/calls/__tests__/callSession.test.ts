import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createFakeAdapters } from '../../../../test/fakes/fakeAdapters';
import { createMemoryBackend } from '../../../../test/fakes/memoryBackend';
import { applyCallAction, createCallRecord } from '../../../domain/call/callStateMachine';
import { createConnectionState } from '../../sync/connectionState';
import { createCallSession, MEDIA_TIMEOUT_MS } from '../callSession';
import { openSignalChannel } from '../signalChannel';

const CALLER = { userId: 'alice', deviceId: 'alice-device' };
const CALLEE = { userId: 'bob', deviceId: 'bob-device' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The callee's session. The caller sends no signals, so the media connects only through `reportState`. */
function startRingingSession() {
  const adapters = createFakeAdapters();
  const backend = createMemoryBackend(CALLEE.userId);
  const store = createStore(() => ({ call: null, controls: null }));
  let call = createCallRecord({ ...CALLER, callId: randomUUID(), calleeId: CALLEE.userId }, Date.now());
  function applyAction(action, actor) {
    call = applyCallAction(call, action, actor, Date.now());
    backend.setDocument(`calls/${call.id}`, call);
    return { call, iceServers: [] };
  }
  backend.callables.transitionCall = ({ action }) => applyAction(action, CALLEE);
  const connection = createConnectionState(adapters, new AbortController().signal);
  const core = {
    ...CALLEE,
    adapters,
    backend,
    connection,
    callFunction: backend.callFunction,
    clock: { getServerTime: Date.now },
  };
  const onExit = jest.fn();
  const audio = adapters.callAudio;
  const session = createCallSession({ core, store, audio, initialCall: call, peer: {}, onExit });
  session.startRinging();
  return { session, adapters, audio, applyAction, onExit, getCall: () => store.getState().call };
}

test.each([true, false])('rings for exactly 45 s when isOnline is %s', async (isOnline) => {
  const { adapters, audio, getCall } = startRingingSession();
  adapters.deviceStatus.setState({ isOnline });
  await jest.advanceTimersByTimeAsync(44_999);
  expect(getCall().phase).toBe('incoming');
  await jest.advanceTimersByTimeAsync(1);
  expect([getCall(), audio.playingTones.size, jest.getTimerCount()]).toEqual([null, 0, 0]);
});

test('fails when the media never connects', async () => {
  const { session, audio, getCall, onExit } = startRingingSession();
  await session.acceptCall();
  await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS);
  expect(getCall().summary.outcome).toBe('failed');
  expect(onExit).toHaveBeenCalledWith(expect.any(Promise), 'fail');
  expect(audio.openedMedia[0].isOpen).toBe(false);
});

test('renews its lease, survives short media interruptions and fails after a long one', async () => {
  const { session, audio, getCall, applyAction } = startRingingSession();
  await session.acceptCall();
  const [media] = audio.openedMedia;
  for (let index = 0; index < 10; index++) {
    applyAction('renew', CALLER);
    media.reportState('connected');
    media.reportState('disconnected');
    await jest.advanceTimersByTimeAsync(MEDIA_TIMEOUT_MS - 1);
    expect(getCall().phase).toBe('reconnecting');
  }
  await jest.advanceTimersByTimeAsync(1);
  expect(getCall().summary).toEqual({ outcome: 'failed', durationSec: 199 });
});

test('keeps ringing with the microphone released when accept cannot be sent', async () => {
  const { session, adapters, audio, getCall } = startRingingSession();
  adapters.deviceStatus.setState({ isOnline: false });
  await expect(session.acceptCall()).rejects.toMatchObject({ reason: 'calls.errors.offline' });
  expect([getCall().phase, audio.openedMedia[0].isOpen]).toEqual(['incoming', false]);
});

test('releases a microphone that opens after the call has ended', async () => {
  const { session, audio, getCall } = startRingingSession();
  const acceptance = session.acceptCall();
  session.leaveCall();
  await acceptance;
  expect([getCall(), audio.openedMedia[0].isOpen]).toEqual([null, false]);
});

test('delivers the signals of the other device once and in sequence', async () => {
  const backend = createMemoryBackend(CALLEE.userId);
  const channel = openSignalChannel({ backend, deviceId: CALLEE.deviceId }, 'call', jest.fn());
  const receivedSequences = [];
  channel.setSignalHandler(({ sequence }) => receivedSequences.push(sequence));
  for (const sequence of [2, 0, 0, 1, 4]) {
    channel.sendSignal({ kind: 'candidate', payload: '' });
    backend.setDocument(`calls/call/signals/${sequence}`, { senderDeviceId: CALLER.deviceId, sequence });
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(receivedSequences).toEqual([0, 1, 2]);
});

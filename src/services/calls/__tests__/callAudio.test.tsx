import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform, Vibration } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { createStore } from 'zustand/vanilla';
import { RING_TIMEOUT_MS } from '../../../domain/call/callLimits';
import { callAudio } from '../callAudio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() }, RTCPeerConnection: jest.fn() }));
// The library's JavaScript runs, so the tests see the arguments that its native module would get.
jest.mock('react-native-incall-manager', () => {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  jest.requireActual('react-native').NativeModules.InCallManager = nativeModule;
  return jest.requireActual('react-native-incall-manager');
});
const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
beforeEach(() => jest.clearAllMocks());

const IS_ANDROID = Platform.OS === 'android';
const TURN_SERVERS = [{ urls: ['turn:turn.test'] }];
const nativeManager = NativeModules.InCallManager;
const sumDurations = (pattern) => pattern.reduce((total, durationMs) => total + durationMs);
let openMedia;
afterEach(() => openMedia?.end());

async function startMedia({ isOfferer = true, isContact = true, iceServers = [] } = {}) {
  const track = { enabled: true, stop: jest.fn() };
  const microphone = { getAudioTracks: () => [track], release: jest.fn() };
  const dataChannel = { readyState: 'open', send: jest.fn() };
  const applyDescription = async ({ type }) =>
    (connection.signalingState = type === 'answer' ? 'stable' : 'have-offer');
  const connection = {
    signalingState: 'stable',
    ...Object.fromEntries(['addTrack', 'setConfiguration', 'close'].map((name) => [name, jest.fn()])),
    createDataChannel: () => dataChannel,
    createOffer: async ({ iceRestart }) => ({ type: 'offer', sdp: iceRestart ? 'restarted' : 'initial' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'initial' }),
    setLocalDescription: jest.fn(applyDescription),
    setRemoteDescription: jest.fn(applyDescription),
  };
  mediaDevices.getUserMedia.mockResolvedValue(microphone);
  RTCPeerConnection.mockImplementation(() => connection);
  const sentSignals = [];
  const channel = {
    sendSignal: ({ kind, payload }) => {
      const { sdp, candidates } = JSON.parse(payload);
      sentSignals.push([kind, sdp, ...candidates.map(({ candidate }) => candidate)].join(':'));
    },
    setSignalHandler: jest.fn(),
  };
  const peers = [{ endpointId: 'peer', userId: 'bob', isOfferer }];
  const configuration = createStore(() => ({ peers, iceServers, microphoneId: 'default' }));
  const listeners = { onEvent: jest.fn(), onActivity: jest.fn() };
  const media = (openMedia = await callAudio.openMedia('default'));
  media.start({
    ...listeners,
    getConfiguration: configuration.getState,
    subscribeToConfiguration: configuration.subscribe,
    subscribeToNetworkChange: () => jest.fn(),
    openChannel: () => channel,
    isContact: () => isContact,
  });
  const [[handleSignal]] = channel.setSignalHandler.mock.calls;
  const receiveSignal = (kind) => handleSignal({ kind, payload: JSON.stringify({ sdp: 'remote', candidates: [] }) });
  const dropConnection = () => Object.assign(connection, { connectionState: 'disconnected' }).onconnectionstatechange();
  const nativeObjects = { track, microphone, connection, dataChannel };
  return { ...nativeObjects, ...listeners, media, configuration, sentSignals, receiveSignal, dropConnection };
}

test('opens neither the microphone nor the audio session without the permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  await expect(callAudio.openMedia('default')).rejects.toMatchObject({ reason: 'calls.errors.microphoneDenied' });
  for (const method of [mediaDevices.getUserMedia, nativeManager.start]) expect(method).not.toHaveBeenCalled();
});

test('switches between the loudspeaker and automatic routing in one audio mode, and releases the native objects', async () => {
  const { media, track, microphone, connection } = await startMedia();
  media.mute(true);
  for (const outputId of ['loudspeaker', 'default']) await media.speaker(outputId);
  media.end();
  expect(requestPermission.mock.calls).toEqual(IS_ANDROID ? [['android.permission.BLUETOOTH_CONNECT']] : []);
  expect(nativeManager.start.mock.calls).toEqual([['audio', true, '']]);
  expect(nativeManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);
  expect(nativeManager.stopProximitySensor).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);
  expect([track.enabled, setAudioModeAsync.mock.calls]).toEqual([false, []]);
  for (const method of [track.stop, microphone.release, connection.close, nativeManager.stop]) {
    expect(method).toHaveBeenCalledTimes(1);
  }
});

test('sends and plays nothing while another call has the audio focus', async () => {
  const { track, connection, onActivity } = await startMedia();
  const remoteTrack = { enabled: true };
  connection.ontrack({ track: remoteTrack });
  for (const [eventText, isInterrupted] of [
    ['AUDIOFOCUS_LOSS_TRANSIENT', true],
    ['AUDIOFOCUS_GAIN', false],
  ]) {
    DeviceEventEmitter.emit('onAudioFocusChange', { eventText });
    expect([track.enabled, remoteTrack.enabled]).toEqual([!isInterrupted, !isInterrupted]);
    expect(onActivity).toHaveBeenLastCalledWith({ isInterrupted });
  }
});

test.each([
  [false, TURN_SERVERS, 'relay'],
  [true, TURN_SERVERS, 'all'],
  [false, [{ urls: ['stun:turn.test'] }], 'all'],
])('with isContact %s, waits for %j and gathers %s addresses', async (isContact, iceServers, expectedPolicy) => {
  const { connection, configuration, sentSignals } = await startMedia({ isContact, iceServers: null });
  await waitFor(() => expect(sentSignals).toEqual(['offer:initial']));
  expect(connection.setLocalDescription).not.toHaveBeenCalled();
  configuration.setState({ iceServers });
  await waitFor(() => expect(connection.setLocalDescription).toHaveBeenCalled());
  expect(connection.setConfiguration.mock.calls).toMatchObject([[{ iceServers, iceTransportPolicy: expectedPolicy }]]);
});

test('exchanges departures over the data channel, and closes it only after the delivery', async () => {
  const { media, connection, dataChannel, onEvent } = await startMedia();
  const departure = { action: 'hangUp', leftAt: 18_000 };
  dataChannel.onmessage({ data: JSON.stringify(departure) });
  await waitFor(() => expect(onEvent).toHaveBeenCalledWith({ type: 'peerDeparted', endpointId: 'peer', departure }));
  media.end(departure);
  expect([dataChannel.send.mock.calls, connection.close.mock.calls]).toEqual([[[JSON.stringify(departure)]], []]);
  await waitFor(() => expect(connection.close).toHaveBeenCalled(), { timeout: 30_000 });
});

test('the offerer restarts ICE once, after its outstanding offer is answered', async () => {
  const { sentSignals, receiveSignal, dropConnection } = await startMedia();
  dropConnection();
  receiveSignal('restart');
  receiveSignal('answer');
  await waitFor(() => expect(sentSignals).toEqual(['offer:initial', 'offer:restarted']));
});

test('the answerer requests a restart instead of offering', async () => {
  const { sentSignals, receiveSignal, dropConnection } = await startMedia({ isOfferer: false });
  receiveSignal('offer');
  dropConnection();
  await waitFor(() => expect(sentSignals).toEqual(['answer:initial', 'restart:']));
});

test('sends an answer and its usable candidates as one signal', async () => {
  const { connection, sentSignals, receiveSignal } = await startMedia({ isOfferer: false });
  const gatherCandidate = (candidate) => connection.onicecandidate({ candidate: { toJSON: () => ({ candidate }) } });
  connection.setLocalDescription.mockImplementation(async () =>
    ['ipv4', 'tcptype active', 'ipv6'].forEach(gatherCandidate),
  );
  receiveSignal('offer');
  await waitFor(() => expect(sentSignals).toHaveLength(1));
  gatherCandidate('relay');
  await waitFor(() => expect(sentSignals).toEqual(['answer:initial:ipv4:ipv6', 'candidate::relay']));
});

test('a rejected description fails the connection', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { connection, receiveSignal, onEvent } = await startMedia({ isOfferer: false });
  connection.setRemoteDescription.mockRejectedValue(new Error('Invalid SDP'));
  receiveSignal('offer');
  await waitFor(() => expect(onEvent).toHaveBeenCalledWith(expect.objectContaining({ state: 'failed' })));
});

test('reports a microphone that disconnects and has no replacement', async () => {
  const { track, sentSignals, onEvent } = await startMedia();
  await waitFor(() => expect(sentSignals).toHaveLength(1));
  mediaDevices.getUserMedia.mockRejectedValue(new Error('No device'));
  Object.assign(track, { readyState: 'ended' }).onended();
  await waitFor(() => expect(onEvent).toHaveBeenCalledWith({ type: 'microphoneLost' }));
});

if (IS_ANDROID) {
  test('rings through the system, no longer than a call rings', () => {
    for (const tone of ['ringtone', 'ringback']) callAudio.playTone(tone)();
    const [[ringtone, timeoutSec, pattern]] = nativeManager.startRingtoneWithVibration.mock.calls;
    expect([ringtone, timeoutSec, sumDurations(pattern)]).toEqual(['_DEFAULT_', 45, RING_TIMEOUT_MS]);
    for (const name of ['stopRingtone', 'startRingback', 'stopRingback'])
      expect(nativeManager[name]).toHaveBeenCalledTimes(1);
  });
} else {
  test('a ring loops, survives an audio session that cannot activate, and vibrates no longer than a call rings', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
    const player = createAudioPlayer();
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    createAudioPlayer.mockReturnValueOnce(player);
    const stopTone = callAudio.playTone('ringtone');
    const [pattern, repeats] = vibrate.mock.lastCall;
    expect([sumDurations(pattern), repeats]).toEqual([RING_TIMEOUT_MS, undefined]);
    expect([player.loop, player.release.mock.calls]).toEqual([true, []]);
    stopTone();
    expect(player.release).toHaveBeenCalledTimes(1);
  });
}

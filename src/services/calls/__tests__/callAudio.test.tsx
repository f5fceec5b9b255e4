import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { RING_TIMEOUT_MS } from '../../../domain/call/callStateMachine';
import { callAudio } from '../callAudio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() }, RTCPeerConnection: jest.fn() }));
beforeEach(() => jest.clearAllMocks());

async function startMedia(isCaller) {
  const track = { enabled: true, stop: jest.fn() };
  const microphone = { getAudioTracks: () => [track], release: jest.fn() };
  const applyDescription = async ({ type }) =>
    (connection.signalingState = type === 'answer' ? 'stable' : 'have-offer');
  const connection = {
    signalingState: 'stable',
    ...Object.fromEntries(
      ['addEventListener', 'addTrack', 'setConfiguration', 'close'].map((name) => [name, jest.fn()]),
    ),
    createOffer: async ({ iceRestart }) => ({ type: 'offer', sdp: iceRestart ? 'restarted' : 'initial' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'initial' }),
    setLocalDescription: applyDescription,
    setRemoteDescription: jest.fn(applyDescription),
  };
  mediaDevices.getUserMedia.mockResolvedValue(microphone);
  RTCPeerConnection.mockImplementation(() => connection);
  const sentSignals = [];
  const channel = {
    sendSignal: ({ kind, payload }) => sentSignals.push(`${kind}:${payload}`),
    setSignalHandler: jest.fn(),
  };
  const onStateChange = jest.fn();
  const media = await callAudio.openMedia();
  media.start({ isCaller, channel, onStateChange, getIceServers: () => [], subscribeToNetworkChange: () => jest.fn() });
  const [[receiveSignal]] = channel.setSignalHandler.mock.calls;
  const dropConnection = () => Object.assign(connection, { connectionState: 'disconnected' }).onconnectionstatechange();
  return { media, track, microphone, connection, sentSignals, receiveSignal, dropConnection, onStateChange };
}

test('does not open the microphone without the permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });
  await expect(callAudio.openMedia()).rejects.toMatchObject({ reason: 'calls.errors.microphoneDenied' });
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

test('routes to the earpiece, then the loudspeaker, and releases the native objects', async () => {
  const { media, track, microphone, connection } = await startMedia(true);
  media.mute(true);
  await media.speaker('loudspeaker');
  media.end();
  expect(setAudioModeAsync.mock.calls.flat()).toMatchObject([
    { allowsRecording: true, shouldRouteThroughEarpiece: true },
    { allowsRecording: true, shouldRouteThroughEarpiece: false },
    { allowsRecording: false, shouldRouteThroughEarpiece: false },
  ]);
  expect(track.enabled).toBe(false);
  for (const method of [track.stop, microphone.release, connection.close]) expect(method).toHaveBeenCalledTimes(1);
});

test('the caller restarts ICE once, after its outstanding offer is answered', async () => {
  const { sentSignals, receiveSignal, dropConnection } = await startMedia(true);
  dropConnection();
  receiveSignal({ kind: 'restart', payload: '' });
  receiveSignal({ kind: 'answer', payload: 'initial' });
  await waitFor(() => expect(sentSignals).toEqual(['offer:initial', 'offer:restarted']));
});

test('the callee requests a restart instead of offering', async () => {
  const { sentSignals, receiveSignal, dropConnection } = await startMedia(false);
  receiveSignal({ kind: 'offer', payload: 'initial' });
  dropConnection();
  await waitFor(() => expect(sentSignals).toEqual(['answer:initial', 'restart:']));
});

test('a rejected description fails the media', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { connection, receiveSignal, onStateChange } = await startMedia(false);
  connection.setRemoteDescription.mockRejectedValue(new Error('Invalid SDP'));
  receiveSignal({ kind: 'offer', payload: '' });
  await waitFor(() => expect(onStateChange).toHaveBeenCalledWith('failed'));
});

test('a microphone that disconnects fails the media', async () => {
  const { track, sentSignals, onStateChange } = await startMedia(true);
  await waitFor(() => expect(sentSignals).toHaveLength(1));
  track.onended();
  expect(onStateChange).toHaveBeenCalledWith('failed');
});

test('loops a tone until it is stopped', () => {
  const stopTone = callAudio.playTone('ringback');
  const player = createAudioPlayer.mock.results[0].value;
  expect([player.loop, player.play.mock.calls.length, player.release.mock.calls.length]).toEqual([true, 1, 0]);
  stopTone();
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a ring survives an audio session that cannot activate, and vibrates no longer than a call rings', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  const player = createAudioPlayer();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  createAudioPlayer.mockReturnValueOnce(player);
  callAudio.playTone('ringtone')();
  const [pattern, repeats] = vibrate.mock.lastCall;
  expect([pattern.reduce((total, durationMs) => total + durationMs), repeats]).toEqual([RING_TIMEOUT_MS, undefined]);
  expect(player.release).toHaveBeenCalledTimes(1);
});

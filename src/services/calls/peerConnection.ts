// The WebRTC connection to one peer. Only one side creates offers, so offers never collide.
import type { CallDeparture } from '../../domain/call/call';
import { departureSchema } from '../../domain/call/callCallables';
import type { CallMediaOptions, CallPeer, CallSignal, PeerConnectionState, WebRtcPlatform } from '../../types/calls';
import { createSerialQueue } from '../../utils/scheduling';
import { reportError } from '../platform/errorReporter';
import { createSignalBatcher, type SignalContent } from './signalBatcher';

/** Closing a connection discards what its data channel has not yet delivered. */
const DEPARTURE_DELIVERY_MS = 1_000;

export interface PeerConnection {
  peer: CallPeer;
  /** Resolves to nothing unless it is connected. */
  readStats(): Promise<RTCStatsReport | undefined>;
  replaceMicrophone(microphone: MediaStream): void;
  setPlaybackEnabled(isEnabled: boolean): void;
  restartIce(): void;
  closeConnection(departure?: CallDeparture): void;
}

function buildConfiguration({ getConfiguration, isContact }: CallMediaOptions, { userId }: CallPeer): RTCConfiguration {
  const { iceServers } = getConfiguration();
  const mayHaveRelay = iceServers?.some(({ urls }) => urls.some((url) => url.startsWith('turn'))) ?? true;
  return {
    // Copied, because react-native-webrtc modifies the entries.
    iceServers: iceServers?.map((server) => ({ ...server })) ?? [],
    iceTransportPolicy: mayHaveRelay && !isContact(userId) ? 'relay' : 'all',
    bundlePolicy: 'max-bundle',
  };
}

function waitForIceServers({ getConfiguration, subscribeToConfiguration }: CallMediaOptions): Promise<void> {
  return new Promise((resolve) => {
    if (getConfiguration().iceServers) return resolve();
    const unsubscribe = subscribeToConfiguration(() => {
      if (!getConfiguration().iceServers) return;
      unsubscribe();
      resolve();
    });
  });
}

export function openPeerConnection(
  platform: WebRtcPlatform,
  options: CallMediaOptions,
  peer: CallPeer,
  microphone: MediaStream,
): PeerConnection {
  const { endpointId, isOfferer } = peer;
  const channel = options.openChannel(peer);
  const { startSignal, addCandidate, flushSignal } = createSignalBatcher(channel);
  const connection = platform.createConnection(buildConfiguration(options, peer));
  const sender = connection.addTrack(microphone.getAudioTracks()[0]!, microphone);
  const departureChannel = connection.createDataChannel('departure', { negotiated: true, id: 0 });
  const runSerially = createSerialQueue();
  const reportState = (state: PeerConnectionState): void =>
    options.onEvent({ type: 'peerStateChanged', endpointId, state });
  let playback: { track: MediaStreamTrack; stopPlayback?(): void } | undefined;
  let isClosed = false;
  let isRestartPending = false;

  function enqueueStep(runStep: () => Promise<void>): void {
    runSerially(() => (isClosed ? undefined : runStep())).catch((error: unknown) => {
      if (isClosed) return;
      reportError(`WebRTC negotiation in signalingState ${connection.signalingState}`, error);
      reportState('failed');
    });
  }

  /** A description has no address, so it need not wait for the ICE servers. Applying it starts the gathering. */
  async function sendDescription(kind: 'offer' | 'answer', description: RTCSessionDescriptionInit): Promise<void> {
    startSignal(kind, description.sdp);
    if (!options.getConfiguration().iceServers) flushSignal();
    await waitForIceServers(options);
    // At every negotiation, because TURN credentials are short-lived.
    connection.setConfiguration(buildConfiguration(options, peer));
    await connection.setLocalDescription(description);
  }

  async function restartIce(): Promise<void> {
    if (!isOfferer) return startSignal('restart');
    // One offer is outstanding at a time, so each answer matches the local description.
    isRestartPending = connection.signalingState !== 'stable';
    if (!isRestartPending) await sendDescription('offer', await connection.createOffer({ iceRestart: true }));
  }

  async function handleSignal({ kind, payload }: CallSignal): Promise<void> {
    const { sdp, candidates } = JSON.parse(payload) as SignalContent;
    if (kind === 'offer' || kind === 'answer') await connection.setRemoteDescription({ type: kind, sdp });
    if (kind === 'offer') await sendDescription('answer', await connection.createAnswer());
    // One unusable candidate does not prevent a connection through the others.
    await Promise.allSettled(candidates.map((candidate) => connection.addIceCandidate(candidate)));
    if (isOfferer && (kind === 'restart' || (kind === 'answer' && isRestartPending))) await restartIce();
  }

  function setPlaybackEnabled(isEnabled: boolean): void {
    if (playback) playback.track.enabled = isEnabled;
  }

  connection.ontrack = ({ track }) => {
    if (!isClosed) playback ??= { track, stopPlayback: platform.playTrack?.(track) };
  };
  connection.onicecandidate = ({ candidate }) => {
    if (candidate) addCandidate(candidate.toJSON());
  };
  connection.onconnectionstatechange = () => {
    const state = connection.connectionState;
    if (isClosed) return;
    if (state === 'connected') reportState('connected');
    if (state !== 'disconnected' && state !== 'failed') return;
    reportState('disconnected');
    enqueueStep(restartIce);
  };
  departureChannel.onmessage = ({ data }: MessageEvent<string>) =>
    enqueueStep(async () =>
      options.onEvent({ type: 'peerDeparted', endpointId, departure: departureSchema.parse(JSON.parse(data)) }),
    );
  if (isOfferer) enqueueStep(async () => sendDescription('offer', await connection.createOffer({})));
  channel.setSignalHandler((signal) => enqueueStep(() => handleSignal(signal)));

  return {
    peer,
    setPlaybackEnabled,
    readStats: async () => (connection.connectionState === 'connected' ? connection.getStats() : undefined),
    replaceMicrophone: (stream) => enqueueStep(() => sender.replaceTrack(stream.getAudioTracks()[0]!)),
    restartIce: () => enqueueStep(restartIce),
    closeConnection(departure) {
      isClosed = true;
      setPlaybackEnabled(false);
      playback?.stopPlayback?.();
      if (!departure || departureChannel.readyState !== 'open') return connection.close();
      departureChannel.send(JSON.stringify(departure));
      setTimeout(() => connection.close(), DEPARTURE_DELIVERY_MS);
    },
  };
}

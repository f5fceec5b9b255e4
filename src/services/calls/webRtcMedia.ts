// CallMedia on WebRTC, for phones and desktop: one microphone, and a connection to each peer.
import { DEFAULT_DEVICE_ID } from '../../domain/call/localCall';
import { AppError } from '../../domain/common/errors';
import type { CallMedia, CallMediaOptions, WebRtcPlatform } from '../../types/calls';
import { createSerialQueue } from '../../utils/scheduling';
import { reportError } from '../platform/errorReporter';
import { analyzeSamples, SAMPLE_WINDOW_SIZE, toAudioSample, type AudioSample } from './audioStats';
import { openPeerConnection, type PeerConnection } from './peerConnection';

const STATS_INTERVAL_MS = 500;

interface Microphone {
  stream: MediaStream;
  microphoneId: string;
}

async function openMicrophoneOrDefault(platform: WebRtcPlatform, microphoneId: string): Promise<Microphone> {
  try {
    return { stream: await platform.openMicrophone(microphoneId), microphoneId };
  } catch (error) {
    if (microphoneId === DEFAULT_DEVICE_ID) throw error;
    return openMicrophoneOrDefault(platform, DEFAULT_DEVICE_ID);
  }
}

/** Returns a function that stops the reports. */
function reportActivity(connections: Map<string, PeerConnection>, { onActivity }: CallMediaOptions): () => void {
  const histories = new WeakMap<PeerConnection, AudioSample[]>();

  async function analyzeConnection(connection: PeerConnection) {
    // A connection can close during the read.
    const report = await connection.readStats().catch(() => undefined);
    const samples = report ? [...(histories.get(connection) ?? []), toAudioSample(report)] : [];
    histories.set(connection, samples.slice(1 - SAMPLE_WINDOW_SIZE));
    return { ...analyzeSamples(samples), userId: connection.peer.userId };
  }

  const timer = setInterval(async () => {
    const results = await Promise.all([...connections.values()].map(analyzeConnection));
    onActivity({
      isLocalUserSpeaking: results.some(({ isLocalSpeaking }) => isLocalSpeaking),
      speakingUserIds: results.flatMap(({ isPeerSpeaking, userId }) => (isPeerSpeaking ? userId : [])),
      weakUserIds: results.flatMap(({ isWeak, userId }) => (isWeak ? userId : [])),
    });
  }, STATS_INTERVAL_MS);
  return () => clearInterval(timer);
}

export async function openWebRtcMedia(platform: WebRtcPlatform, microphoneId: string): Promise<CallMedia> {
  /** By endpoint id. */
  const connections = new Map<string, PeerConnection>();
  const runSerially = createSerialQueue();
  const status = { isMuted: false, isInterrupted: false, hasEnded: false };
  let microphone = await openMicrophoneOrDefault(platform, microphoneId);
  let startOptions: CallMediaOptions | undefined;
  const getTrack = (): MediaStreamTrack => microphone.stream.getAudioTracks()[0]!;

  function updateStatus(changes: Partial<typeof status> = {}): void {
    const { isMuted, isInterrupted } = Object.assign(status, changes);
    getTrack().enabled = !isMuted && !isInterrupted;
    connections.forEach((connection) => connection.setPlaybackEnabled(!isInterrupted));
  }

  /** Opens the selected microphone, or the default one if that was unplugged. */
  async function reconcileMicrophone(options: CallMediaOptions): Promise<void> {
    const selectedId = options.getConfiguration().microphoneId;
    if (status.hasEnded) return;
    if (selectedId !== microphone.microphoneId || getTrack().readyState === 'ended') {
      const replacement = await openMicrophoneOrDefault(platform, selectedId);
      platform.closeMicrophone((status.hasEnded ? replacement : microphone).stream);
      if (status.hasEnded) return;
      microphone = replacement;
      updateStatus();
      connections.forEach((connection) => connection.replaceMicrophone(replacement.stream));
      if (replacement.microphoneId !== selectedId) options.onEvent({ type: 'microphoneReset' });
    }
    getTrack().onended = () => applyConfiguration(options);
  }

  function applyConfiguration(options: CallMediaOptions): void {
    runSerially(() => reconcileMicrophone(options)).catch(() => options.onEvent({ type: 'microphoneLost' }));
    const { peers } = options.getConfiguration();
    for (const [endpointId, connection] of connections) {
      if (peers.some((peer) => peer.endpointId === endpointId)) continue;
      connections.delete(endpointId);
      connection.closeConnection();
    }
    for (const peer of peers.filter(({ endpointId }) => !connections.has(endpointId))) {
      try {
        connections.set(peer.endpointId, openPeerConnection(platform, options, peer, microphone.stream));
      } catch (error) {
        reportError('createConnection with ICE_SERVER_URLS', error);
        options.onEvent({ type: 'peerStateChanged', endpointId: peer.endpointId, state: 'failed' });
      }
    }
  }

  const cleanups = [
    platform.startSession({
      onAppClosing: () => startOptions?.onEvent({ type: 'appClosing' }),
      onInterruption(isInterrupted) {
        updateStatus({ isInterrupted });
        startOptions?.onActivity({ isInterrupted });
      },
    }),
  ];

  return {
    start(options) {
      startOptions = options;
      cleanups.push(
        options.subscribeToConfiguration(() => applyConfiguration(options)),
        options.subscribeToNetworkChange(() => connections.forEach((connection) => connection.restartIce())),
        reportActivity(connections, options),
      );
      applyConfiguration(options);
    },
    mute: (isMuted) => updateStatus({ isMuted }),
    speaker: (outputId) =>
      platform.selectOutput(outputId).catch((error: unknown) => {
        throw new AppError('calls.errors.outputUnavailable', `outputId ${outputId} was rejected: ${String(error)}`);
      }),
    end(departure) {
      status.hasEnded = true;
      connections.forEach((connection) => connection.closeConnection(departure));
      platform.closeMicrophone(microphone.stream);
      cleanups.forEach((cleanup) => cleanup());
    },
  };
}

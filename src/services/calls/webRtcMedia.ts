// CallMedia on WebRTC, for phones and desktop. Only the caller creates offers, so offers never collide.
import type { CallMedia, CallMediaOptions, CallSignal } from '../../domain/call/call';
import { AppError } from '../../domain/common/errors';
import { createSerialQueue } from '../../utils/scheduling';
import { reportError } from '../platform/errorReporter';

/** What differs between react-native-webrtc and a browser. */
export interface WebRtcPlatform {
  microphone: MediaStream;
  /** The connection plays the remote audio. */
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  selectOutput(outputId: string): Promise<void>;
  releaseAudio(): void;
}

/** Returns a function that closes the connection. */
function openConnection(platform: WebRtcPlatform, options: CallMediaOptions): () => void {
  const { isCaller, channel, onStateChange } = options;
  const getConfiguration = (): RTCConfiguration => ({ iceServers: options.getIceServers() });
  const connection = platform.createConnection(getConfiguration());
  const runSerially = createSerialQueue();
  let isClosed = false;
  let isRestartPending = false;

  function enqueueStep(runStep: () => Promise<void>): void {
    runSerially(() => (isClosed ? undefined : runStep())).catch((error: unknown) => {
      if (isClosed) return;
      reportError(`WebRTC negotiation in signalingState ${connection.signalingState}`, error);
      onStateChange('failed');
    });
  }

  /** Sent before it is applied, so that it precedes its candidates. */
  async function sendDescription(kind: 'offer' | 'answer', description: RTCSessionDescriptionInit): Promise<void> {
    channel.sendSignal({ kind, payload: description.sdp ?? '' });
    await connection.setLocalDescription(description);
  }

  async function restartIce(): Promise<void> {
    if (!isCaller) return channel.sendSignal({ kind: 'restart', payload: '' });
    // One offer is outstanding at a time, so each answer matches the local description.
    isRestartPending = connection.signalingState !== 'stable';
    if (isRestartPending) return;
    // TURN credentials are short-lived.
    connection.setConfiguration(getConfiguration());
    await sendDescription('offer', await connection.createOffer({ iceRestart: true }));
  }

  async function handleSignal({ kind, payload }: CallSignal): Promise<void> {
    if (kind === 'candidate') {
      // One unusable candidate does not prevent a connection through the others.
      await connection.addIceCandidate(JSON.parse(payload) as RTCIceCandidateInit).catch(() => undefined);
    } else if (kind === 'offer') {
      if (connection.remoteDescription) connection.setConfiguration(getConfiguration());
      await connection.setRemoteDescription({ type: kind, sdp: payload });
      await sendDescription('answer', await connection.createAnswer());
    } else if (kind === 'answer') {
      await connection.setRemoteDescription({ type: kind, sdp: payload });
      if (isRestartPending) await restartIce();
    } else if (isCaller) await restartIce();
  }

  connection.onicecandidate = ({ candidate }) => {
    if (candidate) channel.sendSignal({ kind: 'candidate', payload: JSON.stringify(candidate) });
  };
  connection.onconnectionstatechange = () => {
    const state = connection.connectionState;
    if (isClosed) return;
    if (state === 'connected') onStateChange('connected');
    if (state !== 'disconnected' && state !== 'failed') return;
    onStateChange('disconnected');
    enqueueStep(restartIce);
  };

  enqueueStep(async () => {
    for (const track of platform.microphone.getAudioTracks()) {
      // The microphone was unplugged, or its permission was revoked.
      track.onended = () => onStateChange('failed');
      connection.addTrack(track, platform.microphone);
    }
    if (isCaller) await sendDescription('offer', await connection.createOffer({}));
  });
  channel.setSignalHandler((signal) => enqueueStep(() => handleSignal(signal)));
  const unsubscribe = options.subscribeToNetworkChange(() => enqueueStep(restartIce));

  return () => {
    isClosed = true;
    unsubscribe();
    connection.close();
  };
}

export function createWebRtcMedia(platform: WebRtcPlatform): CallMedia {
  const tracks = platform.microphone.getAudioTracks();
  let closeConnection: (() => void) | undefined;
  return {
    start(options) {
      try {
        closeConnection = openConnection(platform, options);
      } catch (error) {
        reportError('createConnection with ICE_SERVER_URLS', error);
        options.onStateChange('failed');
      }
    },
    mute(isMuted) {
      for (const track of tracks) track.enabled = !isMuted;
    },
    speaker: (outputId) =>
      platform.selectOutput(outputId).catch((error: unknown) => {
        throw new AppError('calls.errors.outputUnavailable', `outputId ${outputId} was rejected: ${String(error)}`);
      }),
    end() {
      for (const track of tracks) track.stop();
      closeConnection?.();
      platform.releaseAudio();
    },
  };
}

// Call audio on phones: react-native-webrtc carries it; expo-audio has the permission, the routing and the tones.
import { range, sum } from 'es-toolkit/math';
import { createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { mediaDevices, RTCPeerConnection as NativePeerConnection } from 'react-native-webrtc';
import { DEFAULT_OUTPUT_ID, LOUDSPEAKER_OUTPUT_ID, type CallAudio } from '../../domain/call/call';
import { RING_TIMEOUT_MS } from '../../domain/call/callStateMachine';
import { AppError } from '../../domain/common/errors';
import { reportError } from '../platform/errorReporter';
import { TONE_SOURCES } from './toneSources';
import { createWebRtcMedia } from './webRtcMedia';

const VIBRATION_CYCLE_MS = [800, 2_200];
/** Finite, because Android would continue a repeating pattern while the app is suspended. */
const VIBRATION_PATTERN_MS = [
  0,
  ...range(0, RING_TIMEOUT_MS, sum(VIBRATION_CYCLE_MS)).flatMap(() => VIBRATION_CYCLE_MS),
];

/** A `null` output restores the mode outside calls. */
function setAudioRoute(outputId: string | null): Promise<void> {
  const isInCall = outputId !== null;
  return setAudioModeAsync({
    allowsRecording: isInCall,
    playsInSilentMode: isInCall,
    shouldPlayInBackground: isInCall,
    interruptionMode: isInCall ? 'doNotMix' : 'mixWithOthers',
    shouldRouteThroughEarpiece: isInCall && outputId !== LOUDSPEAKER_OUTPUT_ID,
  });
}

function requestAudioRoute(outputId: string | null): void {
  setAudioRoute(outputId).catch((error: unknown) => reportError(`setAudioRoute(${outputId})`, error));
}

export const callAudio: CallAudio = {
  async openMedia() {
    const { granted, status } = await requestRecordingPermissionsAsync();
    if (!granted) throw new AppError('calls.errors.microphoneDenied', `The recording permission is ${status}`);
    // react-native-webrtc enables echo cancellation, noise suppression and gain control by default.
    const microphone = await mediaDevices.getUserMedia({ audio: true }).catch((error: unknown) => {
      throw new AppError('calls.errors.microphoneUnavailable', `getUserMedia failed: ${String(error)}`);
    });
    let selectedOutputId = DEFAULT_OUTPUT_ID;
    requestAudioRoute(selectedOutputId);

    // The library implements the part of the DOM interfaces that webRtcMedia uses, under its own types.
    return createWebRtcMedia({
      microphone: microphone as unknown as MediaStream,
      createConnection({ iceServers }) {
        const connection = new NativePeerConnection({ iceServers }) as unknown as RTCPeerConnection;
        // On iOS, WebRTC reconfigures the audio session when its audio starts.
        connection.addEventListener('connectionstatechange', () => {
          const hasCustomRoute = selectedOutputId !== DEFAULT_OUTPUT_ID;
          if (connection.connectionState === 'connected' && hasCustomRoute) requestAudioRoute(selectedOutputId);
        });
        return connection;
      },
      async selectOutput(outputId) {
        await setAudioRoute(outputId);
        selectedOutputId = outputId;
      },
      releaseAudio() {
        microphone.release();
        requestAudioRoute(null);
      },
    });
  },

  playTone(tone) {
    if (tone === 'ringtone') {
      // The mode outside calls follows the silent switch.
      requestAudioRoute(null);
      Vibration.vibrate(VIBRATION_PATTERN_MS);
    }
    // Otherwise pausing the player deactivates the iOS audio session that WebRTC is using.
    const player = createAudioPlayer(TONE_SOURCES[tone], { keepAudioSessionActive: true });
    player.loop = true;
    try {
      player.play();
    } catch (error) {
      // iOS cannot activate the audio session during a cellular call, for example. The call proceeds without its tone.
      reportError(`playTone(${tone})`, error);
    }
    return () => {
      Vibration.cancel();
      player.pause();
      player.remove();
      player.release();
    };
  },
};

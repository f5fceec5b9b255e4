// Call audio on desktop: the browser's WebRTC, permission prompt and audio elements.
import { DEFAULT_OUTPUT_ID, type CallAudio } from '../../domain/call/call';
import { AppError } from '../../domain/common/errors';
import { TONE_SOURCES } from './toneSources';
import { createWebRtcMedia } from './webRtcMedia';

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true },
    });
  } catch (error) {
    const isDenied = (error as Error).name === 'NotAllowedError';
    const reason = isDenied ? 'calls.errors.microphoneDenied' : 'calls.errors.microphoneUnavailable';
    throw new AppError(reason, `getUserMedia failed: ${String(error)}`);
  }
}

export const callAudio: CallAudio = {
  async openMedia() {
    const microphone = await openMicrophone();
    const remoteAudio = Object.assign(new Audio(), { autoplay: true });
    return createWebRtcMedia({
      microphone,
      createConnection(configuration) {
        const connection = new RTCPeerConnection(configuration);
        connection.ontrack = ({ track }) => (remoteAudio.srcObject = new MediaStream([track]));
        return connection;
      },
      selectOutput: async (outputId) => remoteAudio.setSinkId(outputId === DEFAULT_OUTPUT_ID ? '' : outputId),
      releaseAudio: () => (remoteAudio.srcObject = null),
    });
  },

  playTone(tone) {
    const player = Object.assign(new Audio(String(TONE_SOURCES[tone])), { loop: true });
    // The autoplay policy blocks sound until the user has interacted with the page; the prompt still appears.
    player.play().catch(() => undefined);
    return () => {
      // Unloads the tone, so that a media key cannot resume it.
      player.removeAttribute('src');
      player.load();
    };
  },
};

// Call audio on desktop: the browser's WebRTC, permission prompt and audio elements.
import { DEFAULT_DEVICE_ID } from '../../domain/call/localCall';
import { AppError } from '../../domain/common/errors';
import type { CallAudio, WebRtcPlatform } from '../../types/calls';
import { reportError } from '../platform/errorReporter';
import { TONE_SOURCES } from './toneSources';
import { openWebRtcMedia } from './webRtcMedia';

async function openMicrophone(microphoneId: string): Promise<MediaStream> {
  const deviceId = microphoneId === DEFAULT_DEVICE_ID ? undefined : { exact: microphoneId };
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: { deviceId, echoCancellation: true, noiseSuppression: true, autoGainControl: true },
    });
  } catch (error) {
    const isDenied = (error as Error).name === 'NotAllowedError';
    const reason = isDenied ? 'calls.errors.microphoneDenied' : 'calls.errors.microphoneUnavailable';
    throw new AppError(reason, `getUserMedia failed: ${String(error)}`);
  }
}

function createBrowserPlatform(): WebRtcPlatform {
  const players = new Set<HTMLAudioElement>();
  let sinkId = '';
  return {
    openMicrophone,
    closeMicrophone: (microphone) => microphone.getTracks().forEach((track) => track.stop()),
    createConnection: (configuration) => new RTCPeerConnection(configuration),
    playTrack(track) {
      const player: HTMLAudioElement = Object.assign(new Audio(), {
        autoplay: true,
        srcObject: new MediaStream([track]),
      });
      if (sinkId) player.setSinkId(sinkId).catch((error: unknown) => reportError(`setSinkId(${sinkId})`, error));
      players.add(player);
      return () => {
        players.delete(player);
        player.srcObject = null;
      };
    },
    async selectOutput(outputId) {
      const selectedId = outputId === DEFAULT_DEVICE_ID ? '' : outputId;
      // The extra element validates the id while there is no peer.
      await Promise.all([new Audio(), ...players].map((player) => player.setSinkId(selectedId)));
      sinkId = selectedId;
    },
    startSession({ onAppClosing }) {
      window.addEventListener('pagehide', onAppClosing);
      return () => window.removeEventListener('pagehide', onAppClosing);
    },
  };
}

export const callAudio: CallAudio = {
  openMedia: (microphoneId) => openWebRtcMedia(createBrowserPlatform(), microphoneId),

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

// Call audio in memory. Its CallMedia connects after a delay; `reportState('failed')` makes it fail.
import type { CallAudio, CallMediaState } from '../../src/domain/call/call';
import { AppError } from '../../src/domain/common/errors';

function createFakeCallMedia(connectDelayMs: number) {
  let timer;
  const media = {
    options: undefined,
    isOpen: true,
    isMuted: false,
    outputId: 'default',
    reportState: (state: CallMediaState) => media.options.onStateChange(state),
    start(options) {
      media.options = options;
      const { isCaller, channel } = options;
      if (isCaller) channel.sendSignal({ kind: 'offer', payload: 'sdp' });
      channel.setSignalHandler(({ kind }) => {
        if (kind === 'offer') channel.sendSignal({ kind: 'answer', payload: 'sdp' });
        timer = setTimeout(() => media.reportState('connected'), connectDelayMs);
      });
    },
    mute: (isMuted) => void (media.isMuted = isMuted),
    speaker: async (outputId) => void (media.outputId = outputId),
    end() {
      clearTimeout(timer);
      media.isOpen = false;
    },
  };
  return media;
}

export function createFakeCallAdapters() {
  const callAudio = {
    isMicrophoneGranted: true,
    connectDelayMs: 10,
    openedMedia: [],
    playingTones: new Set(),
    async openMedia() {
      if (!callAudio.isMicrophoneGranted) {
        throw new AppError('calls.errors.microphoneDenied', 'isMicrophoneGranted is false');
      }
      callAudio.openedMedia.push(createFakeCallMedia(callAudio.connectDelayMs));
      return callAudio.openedMedia.at(-1);
    },
    playTone(tone) {
      callAudio.playingTones.add(tone);
      return () => callAudio.playingTones.delete(tone);
    },
  };
  return { callAudio, loadCallAudio: async (): Promise<CallAudio> => callAudio };
}

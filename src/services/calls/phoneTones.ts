// The ringtone and the ringback tone on phones.
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RING_TIMEOUT_MS } from '../../domain/call/callLimits';
import type { CallTone } from '../../types/calls';
import { reportError } from '../platform/errorReporter';
import { TONE_SOURCES } from './toneSources';

const VIBRATION_CYCLE_MS = [800, 2_200];
/** Finite, because a repeating pattern would continue while the app is suspended. */
const VIBRATION_PATTERN_MS = [
  0,
  ...range(0, RING_TIMEOUT_MS, sum(VIBRATION_CYCLE_MS)).flatMap(() => VIBRATION_CYCLE_MS),
];

/** The user's own ringtone, at the ring volume and subject to the ringer mode. Ringback follows the call's route. */
function playAndroidTone(tone: CallTone): () => void {
  if (tone === 'ringback') {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  }
  InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_MS / 1_000);
  return () => InCallManager.stopRingtone();
}

/** On iOS, InCallManager reads its default tones from outside the app's sandbox, so the bundled ones are used. */
function playIosTone(tone: CallTone): () => void {
  if (tone === 'ringtone') {
    const mode = { allowsRecording: false, playsInSilentMode: false, interruptionMode: 'mixWithOthers' } as const;
    setAudioModeAsync(mode).catch((error: unknown) => reportError('setAudioModeAsync for the ringtone', error));
    Vibration.vibrate(VIBRATION_PATTERN_MS);
  }
  // Otherwise pausing the player deactivates the audio session that WebRTC is using.
  const player = createAudioPlayer(TONE_SOURCES[tone], { keepAudioSessionActive: true });
  player.loop = true;
  try {
    player.play();
  } catch (error) {
    // The audio session cannot be activated during a cellular call, for example. The call proceeds without its tone.
    reportError(`playTone(${tone})`, error);
  }
  return () => {
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
}

export const playPhoneTone = Platform.OS === 'android' ? playAndroidTone : playIosTone;

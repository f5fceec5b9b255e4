// The audio session of voice messages. During a call, the call owns the session.
import { setAudioModeAsync } from 'expo-audio';
import { AppError } from '../../domain/common/errors';
import type { CallService } from '../calls/callService';

export async function setVoiceAudioMode(calls: CallService, allowsRecording: boolean): Promise<void> {
  if (calls.store.getState().call) {
    throw new AppError('messages.errors.inCall', 'setVoiceAudioMode requires calls.store.call to be null');
  }
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'doNotMix',
  });
}

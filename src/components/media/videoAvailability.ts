// When a video player may exist.
import { Platform } from 'react-native';

/** A phone's player acquires the audio session, which would end a call's microphone input. */
export function canUseVideoPlayer({ call }: { call: unknown }): boolean {
  return Platform.OS === 'web' || !call;
}

// Keeps the screen on, since auto-lock stops a recording and a playback.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Returns a function that releases the lock. Browsers refuse one in a hidden window, which is not an error. */
export function acquireScreenWakeLock(): () => void {
  const tag = `voice-${++lockCount}`;
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
}

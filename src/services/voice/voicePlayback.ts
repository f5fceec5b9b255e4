// Plays one voice message at a time, and reports its position in `MediaLibrary.voicePlayback`.
import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { AppError } from '../../domain/common/errors';
import type { MediaItem } from '../../types/media';
import type { CallService } from '../calls/callService';
import type { MediaLibrary } from '../media/mediaLibrary';
import { acquireScreenWakeLock } from './screenWakeLock';
import { setVoiceAudioMode } from './voiceAudioMode';

const STATUS_INTERVAL_MS = 100;

/** Makes `item` the current voice message, which stops any other. */
export function seekVoiceMessage({ voicePlayback }: MediaLibrary, item: MediaItem, positionMs: number): void {
  const { itemId, controls } = voicePlayback.getState();
  if (itemId === item.id) controls?.seekPlayer(positionMs);
  else controls?.stopPlayer();
  voicePlayback.setState({ itemId: item.id, positionMs });
}

/** Resolves at the end of the audio, at a pause by the system, or when `signal` is aborted. */
function runPlayer({ voicePlayback }: MediaLibrary, uri: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const seekPlayer = (positionMs: number): Promise<void> => player.seekTo(positionMs / 1_000, 0, 0).catch(reject);
    const releaseWakeLock = acquireScreenWakeLock();
    const failPlayback = (cause: unknown): void =>
      reject(new AppError('messages.errors.unplayable', `Playback of ${uri} failed: ${cause}`));
    let phase: 'loading' | 'starting' | 'playing' = 'loading';

    function handleStatus({ error, isLoaded, didJustFinish, playing, currentTime }: AudioStatus): void {
      if (error) return failPlayback(error);
      if (didJustFinish) {
        voicePlayback.setState({ positionMs: 0 });
        resolve();
      } else if (phase === 'loading' && isLoaded) {
        phase = 'starting';
        // On iOS, play() throws if the audio session cannot activate.
        seekPlayer(voicePlayback.getState().positionMs)
          .then(() => signal.aborted || player.play())
          .catch(failPlayback);
      } else if (playing) {
        phase = 'playing';
        voicePlayback.setState({ positionMs: currentTime * 1_000 });
      } else if (phase === 'playing' && !player.playing && !player.isBuffering) {
        resolve();
      }
    }

    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    voicePlayback.setState(({ controls }) => ({ controls: { ...controls!, seekPlayer } }));
    signal.addEventListener('abort', () => {
      releaseWakeLock();
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      resolve();
    });
  });
}

/** Downloads `item` if necessary, and resolves when its playback stops. A failed download is in the file's state. */
export async function playVoiceMessage(library: MediaLibrary, calls: CallService, item: MediaItem): Promise<void> {
  const { voicePlayback } = library;
  voicePlayback.getState().controls?.stopPlayer();
  if (voicePlayback.getState().itemId !== item.id) seekVoiceMessage(library, item, 0);
  const controller = new AbortController();
  const isStored = (): boolean => library.getAttachmentState(item)?.status === 'stored';
  const subscriptions = [calls.store.subscribe(stopPlayer)];

  function stopPlayer(): void {
    if (controller.signal.aborted) return;
    controller.abort();
    voicePlayback.setState({ controls: undefined });
  }

  // Until the player exists, a seek only changes the stored position, where playback will start.
  voicePlayback.setState({ controls: { stopPlayer, seekPlayer: () => undefined } });
  try {
    await setVoiceAudioMode(calls, false);
    if (!isStored()) await library.downloadAttachment(item);
    const state = library.getAttachmentState(item);
    if (controller.signal.aborted || state?.status !== 'stored') return;
    // A recall or a deletion removes the file.
    subscriptions.push(library.fileStates.subscribe(() => isStored() || stopPlayer()));
    await runPlayer(library, state.uri, controller.signal);
  } finally {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopPlayer();
  }
}

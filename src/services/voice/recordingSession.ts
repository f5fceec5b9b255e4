// One voice recording, from the permission request until it is sent or discarded.
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/common/errors';
import type { ReadonlyStore } from '../../types/adapters';
import { createSerialQueue } from '../../utils/scheduling';
import { encodeWaveform } from '../../utils/waveform';
import type { AccountClient } from '../account/accountClient';
import { acquireScreenWakeLock } from './screenWakeLock';
import { setVoiceAudioMode } from './voiceAudioMode';

export const MAX_VOICE_DURATION_MS = 5 * 60_000;
const METERING_INTERVAL_MS = 100;

/** AAC in MP4 on phones. On desktop, `MediaDevice.readRecording` converts the browser's format. */
export const VOICE_RECORDER_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface RecordingProgress {
  /** `stopped`: by the time limit, a call or the system. The audio so far can still be sent. */
  phase: 'starting' | 'recording' | 'stopped';
  durationMs: number;
}

/** The operations run one at a time, in call order. */
interface RecordingSession extends ReadonlyStore<RecordingProgress> {
  startCapture(): Promise<void>;
  stopCapture(): Promise<void>;
  /** Queues the voice message. After a rejection, the recording is kept for another attempt. */
  submitRecording(conversationId: string): Promise<void>;
  /** Releases the microphone and the temporary file. */
  closeSession(): Promise<void>;
}

export function createRecordingSession(
  { adapters, calls, media, messaging }: AccountClient,
  recorder: AudioRecorder,
): RecordingSession {
  const store = createStore<RecordingProgress>(() => ({ phase: 'starting', durationMs: 0 }));
  const runSerially = createSerialQueue();
  const decibels: number[] = [];
  let meteringTimer: ReturnType<typeof setInterval> | undefined;
  let releaseWakeLock: (() => void) | undefined;
  let uri: string | null = null;

  function readMeter(): void {
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
    decibels.push(metering);
    store.setState(({ durationMs }) => ({ durationMs: Math.max(durationMs, durationMillis) }));
    if (!isRecording || durationMillis >= MAX_VOICE_DURATION_MS || calls.store.getState().call) {
      runSerially(stopCapture).catch((error: unknown) => adapters.reportError('stopCapture', error));
    }
  }

  async function startCapture(): Promise<void> {
    media.store.getState().library?.voicePlayback.getState().controls?.stopPlayer();
    // A browser prompts in prepareToRecordAsync, whose error also distinguishes a denial from a missing microphone.
    if (Platform.OS !== 'web' && !(await requestRecordingPermissionsAsync()).granted) {
      throw new AppError('messages.errors.microphoneDenied', 'The recording permission is not granted');
    }
    await setVoiceAudioMode(calls, true);
    await recorder.prepareToRecordAsync().catch((error: Error) => {
      const isDenied = error.name === 'NotAllowedError';
      const reason = isDenied ? 'messages.errors.microphoneDenied' : 'calls.errors.microphoneUnavailable';
      throw new AppError(reason, `prepareToRecordAsync failed: ${error.message}`);
    });
    recorder.record();
    // Phones name the file now, and a browser after stop().
    uri = recorder.uri;
    meteringTimer = setInterval(readMeter, METERING_INTERVAL_MS);
    releaseWakeLock = acquireScreenWakeLock();
    store.setState({ phase: 'recording' });
  }

  async function stopCapture(): Promise<void> {
    if (store.getState().phase !== 'recording') return;
    clearInterval(meteringTimer);
    releaseWakeLock?.();
    store.setState({ phase: 'stopped' });
    try {
      // If a browser's microphone was unplugged, its recorder has ended and stop() would never resolve.
      if (Platform.OS !== 'web' || recorder.isRecording) await recorder.stop();
      uri ??= recorder.uri;
    } finally {
      if (!calls.store.getState().call) await setVoiceAudioMode(calls, false);
    }
  }

  async function submitRecording(conversationId: string): Promise<void> {
    await stopCapture();
    if (!uri) throw new AppError('calls.errors.microphoneUnavailable', 'recorder.uri is null after the capture');
    const library = await media.loadLibrary();
    const [refusal] = await library.sendFiles(conversationId, [
      {
        ...(await library.device.readRecording(uri!)),
        kind: 'voice',
        durationMs: store.getState().durationMs,
        waveform: encodeWaveform(decibels),
        replyToMessageId: messaging.drafts.getRecord(conversationId)?.replyToMessageId,
      },
    ]);
    if (refusal) throw refusal.error;
    messaging.setReplyTarget(conversationId, undefined);
  }

  async function closeSession(): Promise<void> {
    // On phones, unmounting releases the recorder, which stops it and makes stop() reject.
    await stopCapture().catch(() => undefined);
    if (uri) (await media.loadLibrary()).device.releaseRecording(uri);
  }

  return {
    ...store,
    startCapture: () => runSerially(startCapture),
    stopCapture: () => runSerially(stopCapture),
    submitRecording: (conversationId) => runSerially(() => submitRecording(conversationId)),
    closeSession: () => runSerially(closeSession),
  };
}

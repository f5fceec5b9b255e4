// Replaces the composer while a voice message is recorded. Mounting it starts the recording.
import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS, MAX_FONT_SCALE } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasErrorReason } from '../../domain/common/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { buildMicrophonePrompt } from '../../hooks/useCallStarter';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useOverlays } from '../../hooks/useOverlays';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { getErrorText } from '../../i18n/translator';
import {
  createRecordingSession,
  MAX_VOICE_DURATION_MS,
  VOICE_RECORDER_OPTIONS,
} from '../../services/voice/recordingSession';
import { formatCallDuration } from '../../utils/callDuration';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';
import { useInitialFocus } from '../common/screenFocus';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

/** Send has the position of Record, so a double press must not send. */
const MIN_VOICE_DURATION_MS = 600;
const PHASE_LABELS = {
  starting: 'common.loading',
  recording: 'messages.voice.recording',
  stopped: 'messages.voice.stopped',
} as const;

interface RecordingBarProps {
  conversationId: string;
  onOpenChange(isOpen: boolean): void;
}

export function RecordingBar({ conversationId, onOpenChange }: RecordingBarProps): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const { reportError } = client.adapters;
  const isFocused = useIsScreenVisible();
  const { inputFill, inputBorder } = usePalette();
  const { requestConfirmation, showToast } = useOverlays();
  const { runAction, isPending, errorText } = useAsyncAction();
  const recorder = useAudioRecorder(VOICE_RECORDER_OPTIONS);
  const [session] = useState(() => createRecordingSession(client, recorder));
  const { phase, durationMs } = useStore(session);
  const statusRef = useInitialFocus(isFocused);
  const canSend = durationMs >= MIN_VOICE_DURATION_MS && !isPending;

  const handleStartError = useEffectEvent((error: unknown) => {
    const title = getErrorText(error, t);
    onOpenChange(false);
    if (!hasErrorReason(error, 'messages.errors.microphoneDenied')) return showToast({ title, isError: true });
    requestConfirmation({ ...buildMicrophonePrompt(t, () => onOpenChange(true)), title });
  });
  useEffect(() => {
    let isMounted = true;
    session.startCapture().catch((error: unknown) => isMounted && handleStartError(error));
    return () => {
      isMounted = false;
      session.closeSession().catch((error: unknown) => reportError('closeSession', error));
    };
  }, [session, reportError]);
  useEffect(() => {
    if (!isFocused) session.stopCapture().catch((error: unknown) => reportError('stopCapture', error));
  }, [session, isFocused, reportError]);
  const closeBar = (): void => onOpenChange(false);
  const discardPrompt = {
    title: t('messages.voice.discardTitle'),
    body: t('messages.voice.discardBody'),
    confirmLabel: t('messages.voice.discard'),
  };
  useUnsavedWork(canSend, { ...discardPrompt, isLostOnTabChange: true, onDiscard: closeBar });

  const sendRecording = (): Promise<void> => runAction(() => session.submitRecording(conversationId).then(closeBar));
  const keyboardProps = {
    onKeyDown(event: KeyboardEvent) {
      if (event.repeat) return;
      if (event.key === 'Enter' && canSend && !(event.target instanceof HTMLButtonElement)) void sendRecording();
      if (event.key !== 'Escape' || isPending) return;
      event.preventDefault();
      if (canSend) requestConfirmation({ ...discardPrompt, icon: 'trash-outline', onConfirm: closeBar });
      else closeBar();
    },
  };

  return (
    <>
      {errorText !== undefined && <InlineBanner isError icon="alert-circle-outline" text={errorText} />}
      <View {...keyboardProps} testID="recording-bar" style={styles.bar}>
        <IconButton icon="trash-outline" tone="destructive" label={t('common.cancel')} onPress={closeBar} />
        <View
          ref={statusRef}
          tabIndex={-1}
          style={[styles.status, { backgroundColor: inputFill, borderColor: inputBorder }]}
        >
          <ThemedIcon name="ellipse" size={12} tone={phase === 'recording' ? 'destructive' : 'secondary'} />
          <ThemedText role="timer" variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE.bar} style={styles.timer}>
            {formatCallDuration(Math.floor(durationMs / 1_000))}
          </ThemedText>
          <ThemedText
            aria-live="polite"
            variant="help"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            tone="secondary"
            numberOfLines={1}
            style={styles.label}
          >
            {t(durationMs >= MAX_VOICE_DURATION_MS ? 'messages.voice.limitReached' : PHASE_LABELS[phase])}
          </ThemedText>
        </View>
        <IconButton
          suppressesDoubleTap
          variant="primary"
          icon="send"
          label={t('chats.send')}
          disabled={!canSend}
          onPress={sendRecording}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS.card,
  },
  timer: { fontVariant: ['tabular-nums'] },
  label: { flex: 1 },
});

// A voice message: Play or Pause, the waveform and the time. Play downloads it first if necessary.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useOverlays } from '../../hooks/useOverlays';
import { playVoiceMessage, seekVoiceMessage } from '../../services/voice/voicePlayback';
import { formatCallDuration } from '../../utils/callDuration';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import type { LoadedAttachmentProps } from '../media/mediaProps';
import { TransferProgress } from '../media/TransferProgress';
import { useAttachmentStatus } from '../media/useAttachmentStatus';
import { WaveformSlider } from './WaveformSlider';

const CONTROL_GAP = 12;

export function VoiceAttachment(props: LoadedAttachmentProps): ReactNode {
  const { library, item, tone = 'primary', onLongPress } = props;
  const { t } = useTranslation();
  const { calls } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const { transfer, detailText } = useAttachmentStatus(props);
  const hasFailed = useStore(library.fileStates, () => library.getAttachmentState(item)?.status === 'failed');
  const playback = useStore(library.voicePlayback, (state) => (state.itemId === item.id ? state : undefined));
  const { positionMs = 0, controls } = playback ?? {};
  const accentTone = tone === 'inverse' ? tone : 'accent';
  const [position, duration] = [positionMs, item.attachment.durationMs ?? 0].map((timeMs) =>
    formatCallDuration(Math.round(timeMs / 1_000)),
  );
  const progressText = t('messages.voice.progress', { position, duration });

  return (
    <View testID="voice-message" role="group" aria-label={t('chats.kinds.voice')} style={styles.container}>
      <View style={styles.row}>
        <IconButton
          variant={tone === 'inverse' ? 'opaque' : 'primary'}
          icon={controls ? 'pause' : 'play'}
          label={t(controls ? 'messages.voice.pause' : 'messages.voice.play')}
          onPress={() => runWithErrorToast(controls?.stopPlayer ?? (() => playVoiceMessage(library, calls, item)))}
          onLongPress={onLongPress}
        />
        <WaveformSlider
          attachment={item.attachment}
          positionMs={positionMs}
          valueText={progressText}
          tone={accentTone}
          onSeek={(targetMs) => seekVoiceMessage(library, item, targetMs)}
          onLongPress={onLongPress}
        />
        {transfer?.onCancel && (
          <IconButton icon="close" tone={accentTone} label={t('common.cancel')} onPress={transfer.onCancel} />
        )}
      </View>
      <ThemedText variant="caption" tone={tone} style={styles.time}>
        {controls || positionMs > 0 ? progressText : duration}
        {(transfer || hasFailed) && ` · ${detailText}`}
      </ThemedText>
      {transfer && <TransferProgress transfer={transfer} tone={accentTone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 4, paddingLeft: 4, paddingRight: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: CONTROL_GAP },
  time: { paddingLeft: LAYOUT.touchTarget + CONTROL_GAP, fontVariant: ['tabular-nums'] },
});

// The call screen, from Calling to Ended.
import type { ReactNode } from 'react';
import { MAX_FONT_SCALE } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { AudioDeviceButtons } from './AudioDeviceButtons';
import { HangUpButton, MuteButton, NotesButton } from './CallActionButtons';
import { CallScreenLayout } from './CallScreenLayout';
import type { CallViewProps } from './callViewProps';
import { ParticipantTiles } from './ParticipantTiles';
import { useAudioWarning } from './useAudioWarning';

export function OngoingCallView({ endReason, ...props }: CallViewProps & { endReason?: string }): ReactNode {
  const { call, controls } = props;
  const { t } = useAppTranslation();
  const outputSelection = useAsyncAction();
  const warning = useAudioWarning(props) ?? (call.isMicrophoneReset ? t('calls.microphoneReset') : undefined);
  const hasEnded = call.phase === 'ended';
  const closeView = (): void => (hasEnded ? controls.dismissCall() : controls.setMinimized(true));
  const header = (
    <>
      <IconButton
        icon={hasEnded ? 'close' : 'chevron-down'}
        iconSize={26}
        tone="inverse"
        label={t(hasEnded ? 'common.close' : 'calls.minimize')}
        onPress={closeView}
      />
      <ThemedText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE.bar} tone="inverse">
        {t(call.kind === 'group' ? 'calls.groupTitle' : 'calls.title')}
      </ThemedText>
    </>
  );

  return (
    <CallScreenLayout
      call={call}
      notice={hasEnded ? endReason : (outputSelection.errorText ?? warning)}
      header={header}
      tiles={call.kind === 'group' && !hasEnded && <ParticipantTiles {...props} />}
      onClose={closeView}
    >
      <MuteButton {...props} />
      <AudioDeviceButtons
        {...props}
        onSelectOutput={(outputId) => outputSelection.runAction(() => controls.selectOutput(outputId))}
      />
      <NotesButton {...props} />
      <HangUpButton {...props} />
    </CallScreenLayout>
  );
}

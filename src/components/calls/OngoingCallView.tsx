// The call screen, from Calling to Ended.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { CallControlButton } from './CallControlButton';
import { CallScreenLayout } from './CallScreenLayout';
import type { CallViewProps } from './callViewProps';
import { SpeakerButton } from './SpeakerButton';

export function OngoingCallView({ call, controls, endReason }: CallViewProps & { endReason?: string }): ReactNode {
  const { t } = useAppTranslation();
  const outputSelection = useAsyncAction();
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
      <ThemedText variant="strong" tone="inverse">
        {t('calls.title')}
      </ThemedText>
    </>
  );

  return (
    <CallScreenLayout
      call={call}
      notice={hasEnded ? endReason : outputSelection.errorText}
      header={header}
      onClose={closeView}
    >
      <CallControlButton
        label={t('calls.mute')}
        icon={call.isMuted ? 'mic-off' : 'mic-outline'}
        isOn={call.isMuted}
        disabled={hasEnded}
        onPress={() => controls.setMuted(!call.isMuted)}
      />
      <SpeakerButton
        outputId={call.outputId}
        disabled={hasEnded}
        onSelect={(outputId) => outputSelection.runAction(() => controls.selectOutput(outputId))}
      />
      <CallControlButton variant="hangUp" label={t('calls.hangUp')} disabled={hasEnded} onPress={controls.leaveCall} />
    </CallScreenLayout>
  );
}

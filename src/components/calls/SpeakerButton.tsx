// Switches between the earpiece and the loudspeaker, on phones.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { DEFAULT_OUTPUT_ID, LOUDSPEAKER_OUTPUT_ID } from '../../domain/call/call';
import { CallControlButton } from './CallControlButton';
import type { SpeakerButtonProps } from './callViewProps';

export function SpeakerButton({ outputId, disabled, onSelect }: SpeakerButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const isOn = outputId === LOUDSPEAKER_OUTPUT_ID;
  return (
    <CallControlButton
      label={t('calls.speaker')}
      icon={isOn ? 'volume-high' : 'volume-high-outline'}
      isOn={isOn}
      disabled={disabled}
      onPress={() => onSelect(isOn ? DEFAULT_OUTPUT_ID : LOUDSPEAKER_OUTPUT_ID)}
    />
  );
}

// Switches the loudspeaker on and off, on phones. The system chooses among the earpiece and headsets.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { DEFAULT_DEVICE_ID, LOUDSPEAKER_OUTPUT_ID } from '../../domain/call/localCall';
import { CallControlButton } from './CallControlButton';
import type { AudioDeviceButtonsProps } from './callViewProps';

export function AudioDeviceButtons({ call, onSelectOutput }: AudioDeviceButtonsProps): ReactNode {
  const { t } = useAppTranslation();
  const isOn = call.outputId === LOUDSPEAKER_OUTPUT_ID;
  return (
    <CallControlButton
      label={t('calls.speaker')}
      icon={isOn ? 'volume-high' : 'volume-high-outline'}
      isOn={isOn}
      disabled={call.phase === 'ended'}
      onPress={() => onSelectOutput(isOn ? DEFAULT_DEVICE_ID : LOUDSPEAKER_OUTPUT_ID)}
    />
  );
}
